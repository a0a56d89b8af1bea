import { createClient, createConfirmedBooking, createIssuedInvoice, createItem } from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import {
  createVanBusiness,
  expectVanSettled,
  followAction,
  inspectAtPickup,
  inspectFlatOffline,
  pickUpOffline,
  readAgreementTexts,
  remindTenant,
  returnVan,
  signOutVan,
  submitDialog,
} from '../support/handovers'
import { createVehicleBooking } from '../support/reports'
import { addWalkInClient } from '../support/walk-in'
import { expectAccessible, selectOption, waitForServiceWorker } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('Vehicles: a walk-in is signed out, and returns two days late, over the mileage allowance, with a dent', async ({
  server,
  openPage,
}) => {
  test.slow()
  const { manager, rental } = await createVanBusiness(server)
  const page = await openPage(manager, { name: 'newBooking', query: rental })
  await addWalkInClient(page, { name: 'Wanda Walker' })
  await page.getByRole('button', { name: 'Save and confirm' }).click()

  await signOutVan(page, async (name) => name === 'signature' && expectAccessible(page))
  await returnVan(page, async (name) => name === 'charges' && expectAccessible(page))

  await expectVanSettled(manager)
})

test('a van is paid for at pickup, breaks down, and has its mileage proposed after the swap', async ({
  server,
  openPage,
}) => {
  const { manager, rental } = await createVanBusiness(server)
  const { today } = await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  const business = { manager, client: await createClient(server, manager), item: await manager.getItem(rental) }
  const { id: bookingId } = await createConfirmedBooking(business, { start: today, end: addDays(today, 3) })
  await createItem(manager, { name: 'Spare van' })
  const page = await openPage(manager, { name: 'pickupBooking', bookingId, query: { step: 'start' } })

  await followAction(page, 'Create invoice')
  await submitDialog(page, 'Issue')
  await followAction(page, 'Record payment')
  await submitDialog(page, 'Record payment')
  expect((await manager.listInvoices()).data).toMatchObject([{ status: 'paid', total: 15_000 }])
  await business.client.createIncident({
    body: { bookingId, type: 'damage', occurredAt: Date.now(), description: 'The clutch has failed' },
  })
  await followAction(page, 'Start')
  await followAction(page, 'Done')

  await followAction(page, 'Damage')
  await followAction(page, 'Swap item')
  await selectOption(page, 'Replacement', 'Spare van')
  await followAction(page, 'Swap item')
  await followAction(page, '#1001')
  await followAction(page, 'Inspect')
  await followAction(page, 'Mark all OK')
  await page.getByRole('textbox', { name: 'Odometer' }).fill('48400')
  await followAction(page, 'Send report')

  await expect
    .poll(async () => (await manager.getHandover({ bookingId })).proposedCharges)
    .toMatchObject([{ kind: 'usage', itemId: rental.itemId, amount: 2500 }])
})

test('an early return settles its usage charge, credit note and refund, and then a later charge', async ({
  server,
  openPage,
}) => {
  test.slow()
  const { manager, rental } = await createVanBusiness(server)
  await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  const business = { manager, client: await createClient(server, manager), item: await manager.getItem(rental) }
  const { id: bookingId } = await createConfirmedBooking(business, {
    start: rental.start,
    end: addDays(rental.start, 9),
  })
  const { id: invoiceId } = await createIssuedInvoice(manager, { bookingId })
  await manager.createPayment({ body: { invoiceId, amount: 45_000, method: 'cash' } })
  await manager.startBooking({ bookingId })
  const page = await openPage(manager, { name: 'returnBooking', bookingId }, { viewport: NARROW_VIEWPORT })
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click()
  const amountField = page.getByRole('textbox', { name: 'Amount' })

  await inspectAtPickup(page, '48900')
  await clickButton('Continue')
  await clickButton('Complete')
  await page.getByText('The days used').click()
  await submitDialog(page, 'Complete')
  await expect(page.getByRole('region', { name: 'Final bill' })).toBeVisible()
  await clickButton('Review charges')
  await expect(page.getByText('700 used, 500 included')).toBeVisible()
  await clickButton('Accept')
  await expect(page.getByRole('button', { name: 'Accept' })).toBeHidden()
  await clickButton('Continue')
  await clickButton('Issue credit note')
  await submitDialog(page, 'Issue')
  await clickButton('Refund payment')
  await expect(amountField).toHaveValue('150.00')
  await submitDialog(page, 'Refund')
  await expect(page.getByText('Everything is settled')).toBeVisible()

  await manager.createCharge({ bookingId, body: { kind: 'toll', label: 'Bridge', amount: 850 } })
  await page.reload()
  await clickButton('Issue final invoice')
  await submitDialog(page, 'Issue')
  await clickButton('Record payment')
  await expect(amountField).toHaveValue('8.50')
  await submitDialog(page, 'Record payment')
  await expect(page.getByText('Everything is settled')).toBeVisible()
})

test('a pickup is inspected and signed offline, and Start waits for the connection', async ({ server, openPage }) => {
  const { manager, bookingId } = await createVehicleBooking(server)
  const { today } = manager.business
  await manager.updateBooking({ bookingId, body: { start: today, end: today } })
  const page = await openPage(manager, { name: 'home' }, { viewport: NARROW_VIEWPORT, serviceWorkers: 'allow' })
  await expect(page.getByRole('link', { name: 'Guided pickup' })).toBeVisible()
  await waitForServiceWorker(page)

  await pickUpOffline(page, manager, bookingId, () => page.reload())
})

test('a pickup of two vans takes a reading of each, resumes from the booking, and is signed by typing', async ({
  server,
  openPage,
}) => {
  const { manager, item, bookingId } = await createVehicleBooking(server)
  const secondItem = await createItem(manager, { name: 'Luton van' })
  await manager.updateBooking({ bookingId, body: { items: [{ itemId: item.id }, { itemId: secondItem.id }] } })
  const page = await openPage(manager, { name: 'pickupBooking', bookingId })
  const inspectButtons = page.getByRole('button', { name: 'Inspect', exact: true })

  await inspectButtons.first().click()
  await inspectAtPickup(page, '48300')
  await expect(inspectButtons).toHaveCount(1)
  await page.getByRole('button', { name: 'Back' }).click()
  await followAction(page, 'Continue pickup')
  await inspectButtons.click()
  await inspectAtPickup(page, '7100')
  await page.getByRole('checkbox', { name: 'Type my name instead of drawing' }).press('Space')
  await page.getByRole('textbox', { name: 'Type your full name to sign' }).fill('Carl T. Client')
  await page.keyboard.press('Enter')

  await expect
    .poll(() => readAgreementTexts(manager, bookingId))
    .toEqual([
      expect.stringMatching(/pickup: Transit van.*48,300.*pickup: Luton van.*7,100.*Carl T\. Client signed by typing/),
    ])
})

test('Property: a tenant is reminded, and submits an inspection while offline', async ({ server, openPage }) => {
  const { manager, client } = await remindTenant(server)
  const dashboard = await openPage(manager)
  await dashboard.getByRole('link', { name: 'Overdue inspections' }).click()
  await expect(dashboard.getByRole('row', { name: 'Carl Client' })).toContainText('Inspection overdue')
  const page = await openPage(client, { name: 'home' }, { viewport: NARROW_VIEWPORT, serviceWorkers: 'allow' })
  await expect(page.getByText('Please check Garden flat')).toBeVisible()
  await waitForServiceWorker(page)

  await inspectFlatOffline(page, manager)
})
