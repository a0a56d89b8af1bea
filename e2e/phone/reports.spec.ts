import type { Page } from '@playwright/test'
import { createTestBusiness, createTestImage } from '@rentlark/dev/testing'
import sharp from 'sharp'
import { getText, openDrawerEntry, restartApp } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'
import { addPhotos, choosePhotos } from '../support/photos'
import {
  closeIncident,
  createVehicleBooking,
  listIncidentPhotos,
  sendDamageReport,
  sendInspection,
} from '../support/reports'

/** Returns a live list of the kinds of device, `video` or `audio`, that the app has requested. */
const recordDeviceRequests = async (page: Page): Promise<Set<string>> => {
  const deviceKinds = new Set<string>()
  await page.exposeFunction('recordDeviceKind', (kind: string) => void deviceKinds.add(kind))
  await page.evaluate(() => {
    const { getUserMedia } = MediaDevices.prototype
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      await Reflect.get(window, 'recordDeviceKind')(constraints?.audio ? 'audio' : 'video')
      return getUserMedia.call(this, constraints)
    }
  })
  return deviceKinds
}

test('acceptance check 8: with the camera denied, document upload offers the gallery and never requests the microphone', async ({
  server,
  openPage,
}) => {
  const { manager, client } = await createTestBusiness(server)
  const page = await openPage(client, { name: 'newDocument', query: { type: 'proof_of_address' } }, { permissions: [] })
  const deviceKinds = await recordDeviceRequests(page)

  await page.getByRole('button', { name: 'Take photo' }).click()
  const explanation = page.getByRole('alert').filter({ hasText: 'Camera access is off' })
  await expect(explanation.getByRole('button', { name: 'Choose from gallery' })).toBeVisible()
  await addPhotos(page)
  await page.getByRole('button', { name: /^Upload/ }).click()

  await expect(page.getByRole('status')).toContainText('Document sent')
  expect((await manager.listDocuments()).data).toMatchObject([
    { type: 'proof_of_address', imageKeys: [expect.any(String)] },
  ])
  expect([...deviceKinds]).toEqual(['video'])
})

test('acceptance check 9: an offline damage report arrives once with both photos, across a restart between them', async ({
  server,
  openPage,
}) => {
  const { manager, client } = await createVehicleBooking(server)
  const page = await openPage(client)
  await expect(getText(page, 'Transit van').first()).toBeVisible()

  await page.context().setOffline(true)
  await openDrawerEntry(page, 'Incidents')
  await page.getByRole('button', { name: 'Report incident' }).click()
  await addPhotos(page, 2)
  await sendDamageReport(page)
  await expect(page.getByRole('region', { name: 'Not sent yet' })).toContainText('Waiting for connection')
  await restartApp(page)
  await page.getByRole('button', { name: '1 upload is waiting to be sent' }).click()
  expect(await listIncidentPhotos(manager)).toEqual([])

  const imageIndexes: (string | undefined)[] = []
  await page.route('**/api/media?*', async (route) => {
    // The first request for the second photo gets no answer.
    if (imageIndexes.push(route.request().headers()['idempotency-key']?.at(-1)) !== 2) {
      await route.continue()
    }
  })
  await page.context().setOffline(false)
  await expect.poll(() => imageIndexes).toEqual(['0', '1'])
  await expect(page.getByRole('progressbar', { name: 'Sending' })).toBeVisible()
  await restartApp(page)

  await expect.poll(() => listIncidentPhotos(manager)).toEqual([['320x240', '321x240']])
  expect(imageIndexes).toEqual(['0', '1', '1'])
})

test('a manager takes a photo, crops another, pages through both, and closes the incident', async ({
  server,
  openPage,
}) => {
  const { manager, bookingId } = await createVehicleBooking(server)
  const page = await openPage(manager, { name: 'newIncident', query: { bookingId } }, { permissions: ['camera'] })
  const deviceKinds = await recordDeviceRequests(page)

  await page.getByRole('button', { name: 'Take photo' }).click()
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4)
  await page.getByRole('button', { name: 'Shutter' }).click()
  await page.getByRole('button', { name: 'Use photo' }).click()
  // At this width, one pixel of the image is one pixel of the screen.
  await choosePhotos(page, [await createTestImage({ width: 326, height: 200 })])
  await page.getByTestId('crop-handle-start-start').hover()
  const handle = (await page.getByTestId('crop-handle-start-start').boundingBox())!
  await page.mouse.down()
  await page.mouse.move(handle.x + handle.width / 2 + 126, handle.y + handle.height / 2 + 50, { steps: 4 })
  await page.mouse.up()
  await page.getByRole('button', { name: 'Rotate' }).click()
  await page.getByRole('button', { name: 'Use photo' }).click()
  await sendDamageReport(page)

  await page.getByRole('button', { name: 'photo 1 of 2' }).click()
  await page.getByRole('button', { name: 'Next photo' }).click()
  await page.getByRole('dialog', { name: '2 of 2' }).getByRole('button', { name: 'Close' }).click()
  await closeIncident(page, 'Repaired in the workshop.')
  expect(await listIncidentPhotos(manager)).toEqual([['640x480', '150x200']])
  expect([...deviceKinds]).toEqual(['video'])
})

test('puts a transparent picture on white', async ({ server, openPage }) => {
  const { manager, bookingId } = await createVehicleBooking(server)
  const page = await openPage(manager, { name: 'newIncident', query: { bookingId } })
  const redTopHalf = Buffer.from('<svg width="63" height="64"><rect width="63" height="32" fill="red"/></svg>')

  await choosePhotos(page, [await sharp(redTopHalf).png().toBuffer()])
  await page.getByRole('button', { name: 'Use photo' }).click()
  await sendDamageReport(page)

  await expect.poll(() => listIncidentPhotos(manager)).toEqual([['63x64']])
  const key = (await manager.listIncidents()).data[0]!.imageKeys[0]!
  const pixels = await sharp(await manager.getMedia({ key }))
    .raw()
    .toBuffer()
  const cornerChannels = [...pixels.subarray(0, 3), ...pixels.subarray(-3)].map((value) => Math.round(value / 255))
  expect(cornerChannels).toEqual([1, 0, 0, 1, 1, 1])
})

test('a client’s inspection updates the meter', async ({ server, openPage }) => {
  const { manager, client, item } = await createVehicleBooking(server)
  const page = await openPage(client, { name: 'newInspection' })
  await expect(getText(page, 'Last reading: 48,200')).toBeVisible()

  await sendInspection(page)

  await expect(getText(page, '1 issue')).toBeVisible()
  expect((await manager.getItem({ itemId: item.id })).attrs).toEqual({ odometer: '48950' })
})
