// Draws the phone app's icons and splash image from the logo.
import { fileURLToPath } from 'node:url'
import { LOGO_PATH, LOGO_SIZE, PALETTES } from '@rentlark/app-core'
import sharp from 'sharp'

const IMAGE_SIZE = 1024
const { header, accent } = PALETTES.dark

/** `logoScale` is the logo's share of the image's width. */
const IMAGES = [
  { fileName: 'icon.png', logoScale: 0.68, isOpaque: true },
  // Android can mask an adaptive icon down to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', logoScale: 0.46, isOpaque: false },
  { fileName: 'splash-icon.png', logoScale: 0.8, isOpaque: false },
]

for (const { fileName, logoScale, isOpaque } of IMAGES) {
  const viewSize = LOGO_SIZE / logoScale
  const offset = (LOGO_SIZE - viewSize) / 2
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${offset} ${offset} ${viewSize} ${viewSize}">
      <path d="${LOGO_PATH}" fill="${accent}" fill-rule="evenodd"/>
    </svg>`
  await sharp(Buffer.from(svg.trim()))
    .flatten(isOpaque && { background: header })
    .toFile(fileURLToPath(new URL(`../../../mobile/assets/${fileName}`, import.meta.url)))
}
