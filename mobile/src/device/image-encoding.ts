import type { LocalImage } from '@rentlark/app-core'
import { fitSize, JPEG_QUALITY, planImageOutput, type ImageEdit, type Size } from '@rentlark/app-core/media'
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator'
import { hasTransparency, removeTransparency } from './transparency'

const JPEG_URI_PATTERN = /\.jpe?g$/i
const PROBE_SIDE_PIXELS = 64
/** Limits the number of pixels that `removeTransparency` processes on the JavaScript thread. */
const TRANSPARENT_SIDE_PIXELS = 1200

/** `transform` gets the size of the decoded image, because a picker may report it without the EXIF orientation. */
const transformImage = async (
  context: ImageManipulatorContext,
  transform: (size: Size) => ImageManipulatorContext,
  options: SaveOptions,
): Promise<ImageResult> => {
  let inputImage: ImageRef | undefined
  let outputImage: ImageRef | undefined
  try {
    inputImage = await context.renderAsync()
    outputImage = await transform(inputImage).renderAsync()
    return await outputImage.saveAsync(options)
  } finally {
    // Each holds a native bitmap of tens of megabytes.
    inputImage?.release()
    outputImage?.release()
    context.release()
  }
}

const readAsPng = async (sourceUri: string, maxSidePixels: number): Promise<string> => {
  const context = ImageManipulator.manipulate(sourceUri)
  const { base64 = '' } = await transformImage(
    context,
    (size) => context.resize(fitSize(size, { width: maxSidePixels, height: maxSidePixels }, 1)),
    { format: SaveFormat.PNG, base64: true },
  )
  return base64
}

/**
 * Returns the URI of the picture on a white background, or `sourceUri` if it has no transparency.
 * Android's JPEG encoder makes transparent pixels black, and expo-image-manipulator sets a background only on the web.
 */
export const flattenImage = async (sourceUri: string): Promise<string> =>
  !JPEG_URI_PATTERN.test(sourceUri) && hasTransparency(await readAsPng(sourceUri, PROBE_SIDE_PIXELS))
    ? removeTransparency(await readAsPng(sourceUri, TRANSPARENT_SIDE_PIXELS))
    : sourceUri

/** Writes the edited picture to the cache directory, as a JPEG within the upload limits. See `flattenImage`. */
export const encodeImage = async (
  opaqueUri: string,
  { rotationDegrees, crop }: ImageEdit,
): Promise<LocalImage & Size> => {
  const context = ImageManipulator.manipulate(opaqueUri)
  const cropImage = (size: Size): ImageManipulatorContext => {
    const { region, outputSize } = planImageOutput(size, crop)
    const { x, y, ...regionSize } = region
    return context.crop({ originX: x, originY: y, ...regionSize }).resize(outputSize)
  }
  const { uri, width, height } = await transformImage(
    rotationDegrees ? context.rotate(rotationDegrees) : context,
    cropImage,
    { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
  )
  return { uri, width, height, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } }
}
