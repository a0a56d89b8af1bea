import { ApiError } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import pLimit from 'p-limit'
import type { Context } from '../context'
import type { ImageFiles } from './media-files'

const SIDE_PIXELS = { full: LIMITS.imageSidePixels, thumbnail: 560 }
// A baseline JPEG shrinks while it decodes. A progressive one is held in memory at its full size.
const MAX_BASELINE_PIXEL_COUNT = 120_000_000
const MAX_PROGRESSIVE_PIXEL_COUNT = 13_000_000
const MAX_CONCURRENT_DECODE_COUNT = 1

const limitConcurrency = pLimit(MAX_CONCURRENT_DECODE_COUNT)

const refuseContent = (): never => {
  throw new ApiError('unsupported_media_type', 'file is not a readable JPEG')
}

/** Returns an uploaded JPEG upright, without metadata and within the size limit, together with its thumbnail. */
export const processImage = async ({ workers }: Context, filePath: string): Promise<ImageFiles> => {
  const { runTask } = workers.rendering
  const { width, height, isProgressive } = (await runTask('readJpegHeader', { filePath })) ?? refuseContent()
  const maxPixelCount = isProgressive ? MAX_PROGRESSIVE_PIXEL_COUNT : MAX_BASELINE_PIXEL_COUNT
  if (width * height > maxPixelCount) {
    throw new ApiError('payload_too_large', `image of ${width}x${height} exceeds the limit of ${maxPixelCount} pixels`)
  }
  return (await limitConcurrency(() => runTask('resizeJpeg', { filePath, sidePixels: SIDE_PIXELS }))) ?? refuseContent()
}
