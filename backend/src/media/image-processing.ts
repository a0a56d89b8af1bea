import { ApiError } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import pLimit from 'p-limit'
import type { Sharp, SharpOptions } from 'sharp'
import type { ImageFiles } from './media-files'

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff])
const THUMBNAIL_SIDE_PIXELS = 560
const JPEG_QUALITY = 82
// A baseline JPEG shrinks while it decodes. A progressive one is held in memory at its full size.
const MAX_BASELINE_PIXEL_COUNT = 120_000_000
const MAX_PROGRESSIVE_PIXEL_COUNT = 13_000_000
const MAX_CONCURRENT_DECODE_COUNT = 1

const limitConcurrency = pLimit(MAX_CONCURRENT_DECODE_COUNT)

/** libvips loads on the first upload, and runs with no cache and one thread per image, to bound the server's memory. */
const openImage = async (content: Buffer, options?: SharpOptions): Promise<Sharp> => {
  const { default: sharp } = await import('sharp')
  sharp.cache(false)
  sharp.concurrency(1)
  return sharp(content, options)
}

const refuseContent = (): never => {
  throw new ApiError('unsupported_media_type', 'file is not a readable JPEG')
}

/** sharp writes no metadata by default. Optimised coding would buffer the whole image, and double the memory in use. */
const encodeImage = (image: Sharp, sidePixels: number): Promise<Buffer> =>
  image
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer()

/** Returns an uploaded JPEG upright, without metadata and within the size limit, together with its thumbnail. */
export const processImage = async (content: Buffer): Promise<ImageFiles> => {
  // This check keeps untrusted input away from the decoders of other formats.
  if (!JPEG_SIGNATURE.equals(content.subarray(0, JPEG_SIGNATURE.length))) {
    refuseContent()
  }
  // Some phone cameras write files that decode with a warning, which the default `failOn` refuses.
  const image = await openImage(content, { autoOrient: true, failOn: 'error', limitInputPixels: false })
  const { width, height, isProgressive } = await image.metadata().catch(refuseContent)
  const maxPixelCount = isProgressive ? MAX_PROGRESSIVE_PIXEL_COUNT : MAX_BASELINE_PIXEL_COUNT
  if (width * height > maxPixelCount) {
    throw new ApiError('payload_too_large', `image of ${width}x${height} exceeds the limit of ${maxPixelCount} pixels`)
  }
  return limitConcurrency(async () => {
    const full = await encodeImage(image, LIMITS.imageSidePixels).catch(refuseContent)
    return { full, thumbnail: await encodeImage(await openImage(full), THUMBNAIL_SIDE_PIXELS) }
  })
}
