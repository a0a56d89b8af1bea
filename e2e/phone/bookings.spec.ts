import { createBooking, createConfirmedBooking, createItem, createTestBusiness } from '@rentlark/dev/testing'
import { captureOpenedUrl, fillDate, getText, selectOption } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('acceptance check 4: an overlapping booking is refused, and takes a free item instead', async ({
  server,
  openPage,
}) => {
  const business = await createTestBusiness(server)
  await createItem(business.manager, { name: 'Luton van' })
  await createConfirmedBooking(business, { start: '2131-03-01', end: '2131-03-05' })
  await createBooking(business, { start: '2131-03-04', end: '2131-03-06' })
  const page = await openPage(business.manager)
  await page.getByRole('link', { name: 'Booking requests' }).click()
  await page.getByRole('link', { name: '#1002' }).click()

  await page.getByRole('button', { name: 'Confirm' }).click()

  await expect(getText(page, 'This item is already booked for those dates.')).toBeVisible()
  await expect(getText(page, '#1001 · Carl Client · Mar 1 – Mar 5, 2131')).toBeVisible()
  await expect(page.getByRole('group', { name: 'Requested' })).toBeVisible()

  await page.getByRole('button', { name: 'Use Luton van instead' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Use Luton van instead' }).click()
  await expect(page.getByRole('region', { name: 'Rental' })).toContainText('Luton van')
  await page.getByRole('button', { name: 'Confirm' }).click()
  await expect(page.getByRole('group', { name: 'Confirmed' })).toBeVisible()
})

test('acceptance check 5: a 3-day booking with a per-day service shows a subtotal of 180.00', async ({
  server,
  openPage,
}) => {
  const { manager } = await createTestBusiness(server)
  await manager.createService({ body: { name: 'Insurance', price: 1000, per: 'day' } })
  const page = await openPage(manager)
  await page.getByRole('button', { name: 'New booking' }).click()

  await selectOption(page, 'Client', 'Carl Client')
  await selectOption(page, 'Item', 'Transit van')
  await fillDate(page, 'Start date', '2131-03-01')
  await expect(page.getByRole('combobox', { name: 'End date' })).toContainText('Mar 2, 2131')
  await fillDate(page, 'End date', '2131-03-04')
  await page.getByRole('checkbox', { name: 'Insurance' }).click()
  await expect(page.getByRole('region', { name: 'Price' })).toContainText('Subtotal$180.00')
  await page.getByRole('button', { name: 'Save and confirm' }).click()

  await expect(page.getByRole('group', { name: 'Confirmed' })).toBeVisible()
  await expect(page.getByRole('region', { name: 'Price' })).toContainText('Subtotal$180.00')
})

test("acceptance check 11: Call opens the dialler with the client's number", async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  const { id: bookingId } = await createConfirmedBooking(business)
  const page = await openPage(business.manager, { name: 'booking', bookingId })

  expect(await captureOpenedUrl(page.getByRole('button', { name: 'Call' }))).toBe('tel:+12025550143')
})

test('a client requests a change, and sees the reason of its rejection', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  const { id: bookingId } = await createConfirmedBooking(business)
  const page = await openPage(business.client)

  await page.getByRole('link', { name: 'Transit van' }).click()
  await page.getByRole('button', { name: 'Request a change' }).click()
  await expect(page.getByRole('button', { name: 'Send request' })).toBeDisabled()
  await fillDate(page, 'End date', '2131-03-06')
  await page.getByRole('button', { name: 'Send request' }).click()
  await expect(page.getByRole('region', { name: 'Requested change' })).toContainText('Price difference+$100.00')

  const managerPage = await openPage(business.manager, { name: 'booking', bookingId })
  await managerPage.getByRole('button', { name: 'Reject' }).click()
  await managerPage.getByRole('textbox', { name: 'Reason' }).fill('The van is due for a service.')
  await managerPage.getByRole('button', { name: 'Reject change' }).click()
  await expect(getText(managerPage, 'Change rejected')).toBeVisible()

  const reopenedPage = await openPage(business.client, { name: 'booking', bookingId })
  await expect(getText(reopenedPage, 'The van is due for a service.')).toBeVisible()
})
