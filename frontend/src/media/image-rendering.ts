import type { LocalImage } from '@rentlark/app-core'
import { JPEG_QUALITY, planImageOutput, type ImageEdit } from '@rentlark/app-core/media'

/** Decodes any format that the browser can show, with its EXIF orientation applied. */
export const decodeImage = async (file: Blob): Promise<HTMLImageElement> => {
  const image = new Image()
  image.src = URL.createObjectURL(file)
  await image.decode().finally(() => URL.revokeObjectURL(image.src))
  return image
}

/** Draws straight at the output size, because Safari refuses a canvas as large as a camera's image. */
export const drawImage = (
  canvas: HTMLCanvasElement,
  image: HTMLImageElement,
  { rotationDegrees, crop }: ImageEdit,
): void => {
  const { naturalWidth: width, naturalHeight: height } = image
  const rotatedSize = rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width }
  const { region, outputSize } = planImageOutput(rotatedSize, crop)
  const context = Object.assign(canvas, outputSize).getContext('2d')
  if (!context) {
    throw new Error(`canvas of ${outputSize.width}x${outputSize.height} has no 2D context`)
  }
  // JPEG has no transparency, and would show transparent pixels as black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, outputSize.width, outputSize.height)
  context.imageSmoothingQuality = 'high'
  context.scale(outputSize.width / region.width, outputSize.height / region.height)
  context.translate(rotatedSize.width / 2 - region.x, rotatedSize.height / 2 - region.y)
  context.rotate((rotationDegrees * Math.PI) / 180)
  context.drawImage(image, -width / 2, -height / 2, width, height)
}

export const encodeImage = async (image: HTMLImageElement, edit: ImageEdit): Promise<LocalImage> => {
  const canvas = document.createElement('canvas')
  drawImage(canvas, image, edit)
  const file = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY))
  if (!file) {
    throw new Error(`canvas of ${canvas.width}x${canvas.height} could not be encoded`)
  }
  return { file, uri: URL.createObjectURL(file) }
}
