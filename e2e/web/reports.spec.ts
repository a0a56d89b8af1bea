import { createTestImage, uploadTestImage } from '@rentlark/dev/testing'
import sharp from 'sharp'
import { addPhotos, choosePhotos } from '../support/photos'
import {
  closeIncident,
  createVehicleBooking,
  listIncidentPhotos,
  sendDamageReport,
  sendInspection,
} from '../support/reports'
import { expectAccessible, waitForServiceWorker } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('acceptance check 9: an offline damage report arrives once with both photos, across a reload, a second tab and a lost response', async ({
  server,
  openPage,
}) => {
  const { manager, client } = await createVehicleBooking(server)
  const page = await openPage(client, { name: 'newIncident' }, { viewport: NARROW_VIEWPORT, serviceWorkers: 'allow' })
  const context = page.context()
  await expect(page.getByRole('combobox', { name: 'Booking' })).toContainText('Transit van')
  await waitForServiceWorker(page)

  await context.setOffline(true)
  await addPhotos(page, 2)
  await expectAccessible(page)
  await sendDamageReport(page)
  await expect(page.getByRole('region', { name: 'Not sent yet' })).toContainText('Waiting for connection')
  await page.reload()
  await page.getByRole('link', { name: '1 upload is waiting to be sent' }).click()
  await expect(page.getByRole('heading', { name: 'Uploads' })).toBeVisible()
  await expectAccessible(page)
  const secondTab = await context.newPage()
  await secondTab.goto(page.url())
  await expect(secondTab.getByRole('region', { name: 'Not sent yet' })).toContainText('2 photos')
  expect(await listIncidentPhotos(manager)).toEqual([])

  let lostResponseStatus: number | undefined
  await context.route(
    '**/api/businesses/*/incidents',
    async (route) => {
      lostResponseStatus = (await route.fetch()).status()
      await route.abort()
    },
    { times: 1 },
  )
  await context.setOffline(false)

  await expect(page.getByText('Everything has been sent.')).toBeVisible()
  await expect(secondTab.getByText('Everything has been sent.')).toBeVisible()
  expect(lostResponseStatus).toBe(201)
  expect(await listIncidentPhotos(manager)).toEqual([['320x240', '321x240']])
})

test('orients, resizes, crops and converts photos before they are uploaded', async ({ server, openPage }) => {
  const { manager, client } = await createVehicleBooking(server)
  const page = await openPage(client, { name: 'newIncident' })
  const getCropDialog = (number: number) => page.getByRole('dialog', { name: `Crop photo ${number} of 3` })

  await choosePhotos(page, [
    await createTestImage({ width: 4000, height: 3000, orientation: 6 }),
    Buffer.from('not an image'),
    await createTestImage({ format: 'png', background: 'transparent', width: 400, height: 200 }),
  ])
  await getCropDialog(1).getByRole('button', { name: 'Use photo' }).click()
  await expect(getCropDialog(2)).toContainText('This file cannot be opened as a photo.')
  await getCropDialog(2).getByRole('button', { name: 'Cancel' }).click()
  await getCropDialog(3).getByRole('button', { name: 'Rotate' }).click()
  await getCropDialog(3).getByRole('button', { name: 'Crop handle' }).first().press('Control+ArrowDown')
  await expectAccessible(page)
  await getCropDialog(3).getByRole('button', { name: 'Use photo' }).click()
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalHeight', 2000)
  await sendDamageReport(page)

  await expect(page.getByRole('heading', { name: 'Damage report' })).toBeVisible()
  expect(await listIncidentPhotos(manager)).toEqual([['1500x2000', '100x300']])
  const key = (await manager.listIncidents()).data[0]!.imageKeys[1]!
  const { channels } = await sharp(await manager.getMedia({ key })).stats()
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255])
})

test('keeps the input when the device cannot store a report, and the draft when the server refuses it', async ({
  server,
  openPage,
}) => {
  const { manager, client } = await createVehicleBooking(server)
  const page = await openPage(client, { name: 'newIncident' })
  await page.route('**/api/media?*', (route) => route.fulfill({ status: 413, body: 'Too large' }), { times: 1 })
  await addPhotos(page, 2)
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype
    IDBObjectStore.prototype.put = function (value, key) {
      if (this.name !== 'images') {
        return put.call(this, value, key)
      }
      IDBObjectStore.prototype.put = put
      throw new DOMException('storage is full', 'QuotaExceededError')
    }
  })

  await sendDamageReport(page)
  await expect(page.getByText('This could not be saved on your device.')).toBeVisible()
  await page.getByRole('button', { name: 'Send report' }).click()
  await expect(page.getByRole('region', { name: 'Not sent yet' })).toContainText('A photo is too large for the server.')
  await page.getByRole('link', { name: 'Edit' }).click()
  await expect(page.getByRole('textbox', { name: 'What happened?' })).toHaveValue('Dent in the rear door')
  await page.getByRole('button', { name: 'Remove Photo 1' }).click()
  await page.getByRole('button', { name: 'Send report' }).click()

  await expect(page.getByText('Incident report sent')).toBeVisible()
  await expect(page.getByRole('link', { name: /1 upload/ })).toBeHidden()
  expect(await listIncidentPhotos(manager)).toEqual([['321x240']])
})

test('a manager zooms an incident’s photo, and closes the incident with a reply', async ({ server, openPage }) => {
  const { manager, client, bookingId } = await createVehicleBooking(server)
  const { id: incidentId } = await client.createIncident({
    body: {
      bookingId,
      type: 'accident',
      occurredAt: 0,
      description: 'Reversed into a post',
      imageKeys: [await uploadTestImage(client)],
    },
  })
  const page = await openPage(manager, { name: 'incidents', query: { status: 'open' } })

  await page.getByRole('link', { name: 'Accident' }).click()
  await page.getByRole('button', { name: 'photo 1 of 1' }).click()
  await page.getByRole('button', { name: 'Zoom in' }).click()
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled()
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toBeHidden()
  await closeIncident(page, 'Covered by insurance.')

  expect(await client.getIncident({ incidentId })).toMatchObject({
    status: 'closed',
    resolution: 'Covered by insurance.',
  })
})

test('a client’s inspection updates the meter, and a manager reviews it', async ({ server, openPage }) => {
  const { manager, client, item, bookingId } = await createVehicleBooking(server)
  const clientPage = await openPage(
    client,
    { name: 'newInspection', query: { bookingId } },
    { viewport: NARROW_VIEWPORT },
  )
  await expect(clientPage.getByText('Last reading: 48,200')).toBeVisible()

  await sendInspection(clientPage)

  expect((await manager.getItem({ itemId: item.id })).attrs).toEqual({ odometer: '48950' })
  const managerPage = await openPage(manager, { name: 'inspections', query: { hasIssue: 'true', reviewed: 'false' } })
  await managerPage.getByRole('link', { name: 'Regular inspection' }).click()
  await expect(managerPage.getByRole('region', { name: 'Details' })).toContainText('Before: 48,200')
  await managerPage.getByRole('button', { name: 'Mark as reviewed' }).click()
  await expect(managerPage.getByText('Not reviewed')).toBeHidden()
})
