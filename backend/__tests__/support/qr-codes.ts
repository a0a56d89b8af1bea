import { inflateSync } from 'node:zlib'
import jsQR from 'jsqr'

const PIXELS_PER_MODULE = 4
const QUIET_ZONE_MODULE_COUNT = 4
const IMAGE_SIDE = 80 * PIXELS_PER_MODULE

const toPixels = (moduleCount: number) => (moduleCount + QUIET_ZONE_MODULE_COUNT) * PIXELS_PER_MODULE

/** Paints the rectangles of a PDF's first filled path, which are in modules, and scans the image. */
export const decodeFirstQrCode = (pdf: ArrayBuffer) => {
  const streams = [
    ...Buffer.from(pdf)
      .toString('latin1')
      .matchAll(/\nstream\n(.*?)\nendstream/gs),
  ]
  const operators = streams
    .map(([, stream]) => inflateSync(Buffer.from(stream!, 'latin1')).toString('latin1'))
    .join('\n')
  const [path = ''] = /(\d+ \d+ \d+ 1 re\n)+/.exec(operators) ?? []
  const pixels = new Uint8ClampedArray(IMAGE_SIDE * IMAGE_SIDE * 4).fill(255)
  for (const rectangle of path.trim().split('\n')) {
    const [left = 0, top = 0, width = 0] = rectangle.split(' ').map(Number)
    for (let row = toPixels(top); row < toPixels(top + 1); row++) {
      pixels.fill(0, (row * IMAGE_SIDE + toPixels(left)) * 4, (row * IMAGE_SIDE + toPixels(left + width)) * 4)
    }
  }
  return jsQR(pixels, IMAGE_SIDE, IMAGE_SIDE)?.data
}
