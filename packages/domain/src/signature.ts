/** The coordinate space of a drawn signature. */
export const SIGNATURE_BOX = { width: 600, height: 280 } as const

export const MAX_SIGNATURE_POINT_COUNT = 10_000

/** In units of `SIGNATURE_BOX`. */
const MIN_POINT_DISTANCE = 3
const MIN_SIGNATURE_LENGTH = 40

/** Integer coordinates inside `SIGNATURE_BOX`. */
export type SignaturePoint = [x: number, y: number]

export type SignatureStroke = SignaturePoint[]

const measureDistance = ([x1, y1]: SignaturePoint, [x2, y2]: SignaturePoint): number => Math.hypot(x2 - x1, y2 - y1)

/** Converts a position on a pad of `padWidth` pixels. A position outside the pad moves to its edge. */
export const toSignaturePoint = (position: { x: number; y: number }, padWidth: number): SignaturePoint => {
  const scaleCoordinate = (value: number, limit: number): number =>
    Math.min(limit, Math.max(0, Math.round((value * SIGNATURE_BOX.width) / padWidth)))
  return [scaleCoordinate(position.x, SIGNATURE_BOX.width), scaleCoordinate(position.y, SIGNATURE_BOX.height)]
}

/** Returns `stroke` itself if `point` is too close to its last point to be visible. */
export const appendStrokePoint = (stroke: SignatureStroke, point: SignaturePoint): SignatureStroke => {
  const lastPoint = stroke.at(-1)
  return lastPoint && measureDistance(lastPoint, point) < MIN_POINT_DISTANCE ? stroke : [...stroke, point]
}

/** Whether `strokes` are longer than an accidental tap. */
export const isSignatureDrawn = (strokes: SignatureStroke[]): boolean =>
  strokes
    .flatMap((stroke) => stroke.map((point, index) => measureDistance(stroke[index - 1] ?? point, point)))
    .reduce((length, distance) => length + distance, 0) >= MIN_SIGNATURE_LENGTH

/** Each point is the control point of a curve between two midpoints. With round caps, a single point draws a dot. */
const buildStrokePath = (stroke: SignatureStroke): string =>
  stroke
    .map(([x, y], index) => {
      const next = stroke[index + 1]
      const segment = next ? `Q${x} ${y} ${(x + next[0]) / 2} ${(y + next[1]) / 2}` : `L${x} ${y}`
      return index === 0 ? `M${x} ${y}${segment}` : segment
    })
    .join('')

/** Returns smoothed SVG path data, for both apps and the PDF. */
export const buildSignaturePath = (strokes: SignatureStroke[]): string => strokes.map(buildStrokePath).join('')
