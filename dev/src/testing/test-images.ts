import sharp from 'sharp'
import type { TestMember } from './test-users'

export interface TestImageOptions {
  width?: number
  height?: number
  /** A CSS colour. */
  background?: string
  format?: 'jpeg' | 'png' | 'webp'
  /** The EXIF orientation, from 1 to 8. */
  orientation?: number
}

/** Returns a single-colour image, by default a small JPEG. */
export const createTestImage = ({
  width = 320,
  height = 240,
  background = '#0f766e',
  format = 'jpeg',
  orientation,
}: TestImageOptions = {}): Promise<Buffer> => {
  const image = sharp({ create: { width, height, channels: 4, background } }).toFormat(format)
  return (orientation ? image.withMetadata({ orientation }) : image).toBuffer()
}

/** Uploads `content`, or a small JPEG, as `member`. Returns the media key. */
export const uploadTestImage = async (member: TestMember, content?: Buffer): Promise<string> => {
  const file = new Blob([new Uint8Array(content ?? (await createTestImage()))], { type: 'image/jpeg' })
  return (await member.uploadMedia({ query: { businessId: member.business.id }, file })).key
}

/** Overwrites the dimensions in the JPEG's frame header, which starts with `marker`. */
export const declareDimensions = (jpeg: Buffer, marker: number, sidePixels: number): Buffer => {
  const offset = jpeg.indexOf(Buffer.from([0xff, marker]))
  jpeg.writeUInt16BE(sidePixels, offset + 5)
  jpeg.writeUInt16BE(sidePixels, offset + 7)
  return jpeg
}
