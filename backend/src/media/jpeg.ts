import sharp, { type Metadata, type Sharp } from 'sharp'
import type { ImageFiles } from './media-files'

const JPEG_QUALITY = 82

// No cache and one thread per image bound the memory.
sharp.cache(false)
sharp.concurrency(1)
// Untrusted input reaches no decoder of another format.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({ operation: ['VipsForeignLoadJpeg'] })

/** Some phone cameras write files that decode with a warning, which the default `failOn` refuses. */
const openUpload = (filePath: string): Sharp =>
  sharp(filePath, { autoOrient: true, failOn: 'error', limitInputPixels: false })

/** sharp writes no metadata by default. Optimised coding would buffer the whole image, and double the memory in use. */
const encodeImage = (image: Sharp, sidePixels: number): Promise<Buffer> =>
  image
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer()

/** Returns null if the file is not a JPEG. */
export const readJpegHeader = ({
  filePath,
}: {
  filePath: string
}): Promise<Pick<Metadata, 'width' | 'height' | 'isProgressive'> | null> =>
  openUpload(filePath)
    .metadata()
    .then(({ width, height, isProgressive }) => ({ width, height, isProgressive }))
    .catch(() => null)

/** Returns null if the image data is damaged. */
export const resizeJpeg = async ({
  filePath,
  sidePixels,
}: {
  filePath: string
  sidePixels: Record<keyof ImageFiles, number>
}): Promise<ImageFiles | null> => {
  const full = await encodeImage(openUpload(filePath), sidePixels.full).catch(() => null)
  return full && { full, thumbnail: await encodeImage(sharp(full), sidePixels.thumbnail) }
}
