import type { Size } from '@rentlark/app-core/media'
import { fromByteArray, toByteArray } from 'base64-js'
import PNG from 'png-js'

const OPAQUE = 255
const BMP_HEADER_LENGTH = 54

const decodePng = (base64: string): Size & { rgba: Uint8Array } => {
  const png = new PNG(toByteArray(base64))
  const rgba = new Uint8Array(png.width * png.height * 4)
  png.copyToImageData(rgba, png.decodePixelsSync())
  return { width: png.width, height: png.height, rgba }
}

export const hasTransparency = (pngBase64: string): boolean =>
  decodePng(pngBase64).rgba.some((value, index) => index % 4 === 3 && value < OPAQUE)

/** Returns a 24-bit BMP file whose pixels are still to be written, bottom row first, in BGR order. */
const createBmp = ({ width, height }: Size, rowLength: number): Uint8Array => {
  const bytes = new Uint8Array(BMP_HEADER_LENGTH + rowLength * height)
  const header = new DataView(bytes.buffer)
  header.setUint16(0, 0x424d) // Signature "BM"
  header.setUint32(2, bytes.length, true)
  header.setUint32(10, BMP_HEADER_LENGTH, true)
  header.setUint32(14, 40, true) // Length of BITMAPINFOHEADER
  header.setInt32(18, width, true)
  header.setInt32(22, height, true)
  header.setUint16(26, 1, true) // Plane count
  header.setUint16(28, 24, true) // Bits per pixel
  return bytes
}

/** Returns a data URI of the PNG on a white background. It is a BMP, because compressing in JavaScript is slow. */
export const removeTransparency = (pngBase64: string): string => {
  const { width, height, rgba } = decodePng(pngBase64)
  const rowLength = Math.ceil((width * 3) / 4) * 4
  const bytes = createBmp({ width, height }, rowLength)
  for (let y = 0; y < height; y++) {
    let target = BMP_HEADER_LENGTH + (height - 1 - y) * rowLength
    for (let source = y * width * 4; source < (y + 1) * width * 4; source += 4) {
      const opacity = (rgba[source + 3] ?? 0) / OPAQUE
      for (let channel = 2; channel >= 0; channel--) {
        bytes[target++] = OPAQUE - (OPAQUE - (rgba[source + channel] ?? 0)) * opacity
      }
    }
  }
  return `data:image/bmp;base64,${fromByteArray(bytes)}`
}
