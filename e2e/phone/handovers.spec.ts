import {
  createVanBusiness,
  expectVanSettled,
  followAction,
  inspectFlatOffline,
  pickUpOffline,
  remindTenant,
  returnVan,
  signOutVan,
} from '../support/handovers'
import { getText, restartApp } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'
import { createVehicleBooking } from '../support/reports'
import { addWalkInClient } from '../support/walk-in'

test('Vehicles: a walk-in is signed out, and returns two days late, over the mileage allowance, with a dent', async ({
  server,
  openPage,
}) => {
  test.slow()
  const { manager, rental } = await createVanBusiness(server)
  const page = await openPage(manager, { name: 'newBooking', query: rental })
  await addWalkInClient(page, { name: 'Wanda Walker' })
  await page.getByRole('button', { name: 'Save and confirm' }).click()

  await signOutVan(page)
  await returnVan(page)

  await expectVanSettled(manager)
})

test('a pickup is inspected and signed offline, and Start waits for the connection', async ({ server, openPage }) => {
  const { manager, bookingId } = await createVehicleBooking(server)
  const { today } = manager.business
  await manager.updateBooking({ bookingId, body: { start: today, end: today } })
  const page = await openPage(manager)
  await expect(page.getByRole('button', { name: 'Guided pickup' })).toBeVisible()

  await pickUpOffline(page, manager, bookingId, async () => {
    await restartApp(page)
    await followAction(page, 'Guided pickup')
  })
})

test('Property: a tenant is reminded, and submits an inspection while offline', async ({ server, openPage }) => {
  const { manager, client } = await remindTenant(server)
  const page = await openPage(client)
  await expect(getText(page, 'Please check Garden flat')).toBeVisible()

  await inspectFlatOffline(page, manager)
})
