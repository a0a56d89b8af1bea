import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { ViewportSize } from '@playwright/test'
import sharp from 'sharp'
import { listScreens, type AppName } from '../screens/catalogue'
import { VIEWERS, type DataState } from '../screens/data-states'
import { createScreenDriver } from '../screens/screen-driver'
import type { CaptureEnvironment } from './environment'

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../docs/images', import.meta.url))
const HEIGHT = 800
const MARGIN = 24
const BACKGROUND = '#d5dddc'
const VIEWPORTS: Record<AppName, ViewportSize> = {
  web: { width: 1280, height: HEIGHT },
  phone: { width: 380, height: HEIGHT },
}

type Frame = [app: AppName, screenName: string]

/** The screens of each image, from left to right. */
const DOC_IMAGES: Record<string, Frame[]> = {
  overview: [
    ['web', 'manager-home'],
    ['phone', 'client-browse'],
  ],
  availability: [['web', 'manager-availability']],
  booking: [
    ['web', 'manager-booking-active'],
    ['phone', 'manager-pickupBooking-inspection'],
  ],
  client: [
    ['phone', 'client-home'],
    ['phone', 'client-browse'],
    ['phone', 'client-booking-active'],
    ['phone', 'client-invoice'],
  ],
}

const captureFrame = async (
  environment: CaptureEnvironment,
  state: DataState,
  [app, screenName]: Frame,
): Promise<Buffer> => {
  const screen = VIEWERS.flatMap((viewer) => listScreens(app, viewer, state)).find(({ name }) => name === screenName)
  if (!screen?.path) {
    throw new Error(`app ${app} has no screen named ${screenName}`)
  }
  const page = await environment.createPage(app, state.users[screen.viewer]?.token, {
    viewport: VIEWPORTS[app],
    locale: 'en-GB',
  })
  await createScreenDriver(page, app).openPath(screen.path)
  const image = await page.screenshot({ animations: 'disabled' })
  await page.context().close()
  const { width, height } = VIEWPORTS[app]
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="14"/></svg>`
  return sharp(image)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer()
}

/** Rewrites docs/images. */
export const captureDocImages = async (environment: CaptureEnvironment, state: DataState): Promise<void> => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  for (const [name, frames] of Object.entries(DOC_IMAGES)) {
    const overlays = []
    let left = MARGIN
    for (const frame of frames) {
      overlays.push({ input: await captureFrame(environment, state, frame), left, top: MARGIN })
      left += VIEWPORTS[frame[0]].width + MARGIN
    }
    const path = join(OUTPUT_DIRECTORY, `${name}.webp`)
    await sharp({ create: { width: left, height: HEIGHT + 2 * MARGIN, channels: 3, background: BACKGROUND } })
      .composite(overlays)
      .webp({ quality: 90, smartSubsample: true })
      .toFile(path)
    console.log(path)
  }
}
