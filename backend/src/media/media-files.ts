import { mkdir, open, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Readable } from 'node:stream'

const IMAGE_SIZES = ['full', 'thumbnail'] as const

type ImageSize = (typeof IMAGE_SIZES)[number]

export type ImageFiles = Record<ImageSize, Uint8Array>

/** The first two characters of `key` name a subdirectory, which keeps directories small. */
const buildFilePath = (mediaDirectory: string, key: string, size: ImageSize): string =>
  join(mediaDirectory, key.slice(0, 2), `${key}.${size}.jpg`)

/** Makes the entries of `directory` durable. Windows cannot flush a directory, and journals its entries. */
const flushDirectory = async (directory: string): Promise<void> => {
  if (process.platform !== 'win32') {
    const handle = await open(directory)
    await handle.sync().finally(() => handle.close())
  }
}

/** Resolves once the files would survive a power loss. */
export const writeImageFiles = async (mediaDirectory: string, key: string, files: ImageFiles): Promise<void> => {
  const subdirectory = dirname(buildFilePath(mediaDirectory, key, 'full'))
  await mkdir(subdirectory, { recursive: true, mode: 0o750 })
  await Promise.all(
    IMAGE_SIZES.map((size) =>
      writeFile(buildFilePath(mediaDirectory, key, size), files[size], { flush: true, mode: 0o640 }),
    ),
  )
  await Promise.all([subdirectory, mediaDirectory].map(flushDirectory))
}

/** Opens the file first, so that a failure is reported before the response starts. */
export const openImageFile = async (mediaDirectory: string, key: string, size: ImageSize): Promise<Readable> =>
  (await open(buildFilePath(mediaDirectory, key, size))).createReadStream()

export const deleteImageFiles = async (mediaDirectory: string, key: string): Promise<void> => {
  await Promise.all(IMAGE_SIZES.map((size) => rm(buildFilePath(mediaDirectory, key, size), { force: true })))
}
