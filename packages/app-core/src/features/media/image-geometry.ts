import { LIMITS } from '@rentlark/domain'

/** At this quality, even an image of pure noise at the largest size stays below `LIMITS.imageBytes`. */
export const JPEG_QUALITY = 0.8

const MIN_CROP_FRACTION = 0.15

export interface Size {
  width: number
  height: number
}

export interface Rectangle extends Size {
  x: number
  y: number
}

/** A crop is a rectangle in fractions of the image's sides. */
export const FULL_CROP: Rectangle = { x: 0, y: 0, width: 1, height: 1 }

/** A clockwise rotation by a multiple of 90 degrees, and then a crop. */
export interface ImageEdit {
  rotationDegrees: number
  crop: Rectangle
}

export const INITIAL_EDIT: ImageEdit = { rotationDegrees: 0, crop: FULL_CROP }

export const rotateEdit = ({ rotationDegrees, crop }: ImageEdit): ImageEdit => ({
  rotationDegrees: (rotationDegrees + 90) % 360,
  crop: { x: 1 - crop.y - crop.height, y: crop.x, width: crop.height, height: crop.width },
})

/** The edges of one axis that a drag moves. */
export type CropEdges = 'start' | 'end' | 'both'

const clampValue = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max)

/** Scales `size` to fit inside `bounds`, keeping its aspect ratio. */
export const fitSize = ({ width, height }: Size, bounds: Size, maxScale = Infinity): Size => {
  const scale = Math.min(bounds.width / width, bounds.height / height, maxScale)
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}

/** Returns the whole pixels of an image that `crop` covers, and the size at which they are uploaded. */
export const planImageOutput = (imageSize: Size, crop: Rectangle): { region: Rectangle; outputSize: Size } => {
  const x = clampValue(Math.round(crop.x * imageSize.width), 0, imageSize.width - 1)
  const y = clampValue(Math.round(crop.y * imageSize.height), 0, imageSize.height - 1)
  const region = {
    x,
    y,
    width: clampValue(Math.round(crop.width * imageSize.width), 1, imageSize.width - x),
    height: clampValue(Math.round(crop.height * imageSize.height), 1, imageSize.height - y),
  }
  return { region, outputSize: fitSize(region, { width: LIMITS.imageSidePixels, height: LIMITS.imageSidePixels }, 1) }
}

const dragInterval = (start: number, length: number, edges: CropEdges, distance: number): [number, number] => {
  if (edges === 'both') {
    return [clampValue(start + distance, 0, 1 - length), length]
  }
  if (edges === 'end') {
    return [start, clampValue(length + distance, MIN_CROP_FRACTION, 1 - start)]
  }
  const nextStart = clampValue(start + distance, 0, start + length - MIN_CROP_FRACTION)
  return [nextStart, start + length - nextStart]
}

/** Moves `edges` of `crop` by `distance`, in fractions of the image's sides. The crop stays inside the image. */
export const dragCrop = (
  crop: Rectangle,
  edges: Record<'x' | 'y', CropEdges>,
  distance: Record<'x' | 'y', number>,
): Rectangle => {
  const [x, width] = dragInterval(crop.x, crop.width, edges.x, distance.x)
  const [y, height] = dragInterval(crop.y, crop.height, edges.y, distance.y)
  return { x, y, width, height }
}
