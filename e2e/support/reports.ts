import { expect, type Page } from '@playwright/test'
import {
  createClient,
  createConfirmedBooking,
  createItem,
  createManager,
  type TestMember,
  type TestServer,
} from '@rentlark/dev/testing'
import { addPhotos, readImageSizes } from './photos'

// The steps of incident and inspection tests that are the same in both apps.

/** Creates a Vehicles business with one confirmed booking of a van whose odometer reads 48,200. */
export const createVehicleBooking = async (server: TestServer) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  const business = {
    manager,
    client: await createClient(server, manager),
    item: await createItem(manager, { attrs: { odometer: '48200' } }),
  }
  return { ...business, bookingId: (await createConfirmedBooking(business)).id }
}

export const sendDamageReport = async (page: Page): Promise<void> => {
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Dent in the rear door')
  await page.getByRole('button', { name: 'Send report' }).click()
}

/** Returns the image sizes of each of the business's incidents. */
export const listIncidentPhotos = async (manager: TestMember): Promise<string[][]> =>
  Promise.all((await manager.listIncidents()).data.map(({ imageKeys }) => readImageSizes(manager, imageKeys)))

/** Fills in the open inspection form of `createVehicleBooking`, correcting a reading that is too low. */
export const sendInspection = async (page: Page): Promise<void> => {
  const sendButton = page.getByRole('button', { name: 'Send report' })
  const odometer = page.getByRole('textbox', { name: 'Odometer' })
  await page.getByRole('radiogroup', { name: 'Glass' }).getByRole('radio', { name: 'Issue' }).click()
  await sendButton.click()
  await expect(page.getByText('This is required.')).toHaveCount(7)
  await page.getByRole('button', { name: 'Mark the rest OK' }).click()
  await expect(page.getByText('This is required.')).toHaveCount(0)
  await addPhotos(page)

  await odometer.fill('4895')
  await sendButton.click()
  await expect(page.getByRole('dialog')).toContainText('This reading is 4,895, and the one before was 48,200.')
  await page.getByRole('button', { name: 'Check again' }).click()
  await odometer.fill('48,950')
  await sendButton.click()
  await expect(page.getByRole('heading', { name: 'Regular inspection' })).toBeVisible()
}

/** Reviews and closes the incident that is open on a manager's `page`. */
export const closeIncident = async (page: Page, reply: string): Promise<void> => {
  await page.getByRole('button', { name: 'Start review' }).click()
  await page.getByRole('button', { name: 'Close incident' }).click()
  await page.getByRole('textbox', { name: 'Reply' }).fill(reply)
  await page.getByRole('dialog').getByRole('button', { name: 'Close incident' }).click()
  await expect(page.getByRole('region', { name: 'Reply from Harbour Hire' })).toContainText(reply)
}
