import type { LocalImage } from '@rentlark/app-core'
import { JPEG_QUALITY, planImageOutput, type ImageEdit, type Size } from '@rentlark/app-core/media'
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator'

/** Writes the edited picture at `sourceUri` to the cache directory, as a JPEG within the upload limits. */
export const encodeImage = async (
  sourceUri: string,
  { rotationDegrees, crop }: ImageEdit,
): Promise<LocalImage & Size> => {
  const context = ImageManipulator.manipulate(sourceUri)
  let uprightImage: ImageRef | undefined
  let outputImage: ImageRef | undefined
  try {
    // The size comes from the decoded image, because a picker may report it without the EXIF orientation.
    uprightImage = await (rotationDegrees ? context.rotate(rotationDegrees) : context).renderAsync()
    const {
      region: { x, y, width, height },
      outputSize,
    } = planImageOutput(uprightImage, crop)
    outputImage = await context.crop({ originX: x, originY: y, width, height }).resize(outputSize).renderAsync()
    const { uri } = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    return { ...outputSize, uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } }
  } finally {
    // Each holds a native bitmap of tens of megabytes.
    uprightImage?.release()
    outputImage?.release()
    context.release()
  }
}
