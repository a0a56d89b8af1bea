import {
  createBooking,
  createClient,
  createConfirmedBooking,
  createItem,
  createTestBusiness,
} from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import { expectAccessible, fillDate, selectOption } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('acceptance check 4: an overlapping booking is refused, and moves to the next free dates', async ({
  server,
  openPage,
}) => {
  const business = await createTestBusiness(server)
  await createConfirmedBooking(business, { start: '2131-03-01', end: '2131-03-05' })
  const { id: bookingId } = await createBooking(business, { start: '2131-03-04', end: '2131-03-06' })
  const page = await openPage(business.manager, { name: 'booking', bookingId })
  const currentStep = page.locator('[aria-current="step"]')
  const confirmButton = page.getByRole('button', { name: 'Confirm' })

  await confirmButton.click()

  await expect(page.getByText('This item is already booked for those dates.')).toBeVisible()
  await expect(page.getByText('Transit van is already booked: Mar 4, 2131')).toBeVisible()
  await expect(page.getByRole('link', { name: 'Open booking #1001' })).toBeVisible()
  await expect(currentStep).toContainText('Requested')

  await page.getByRole('button', { name: 'Move to Mar 5 – Mar 7, 2131' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Move to' }).click()
  await expect(page.getByRole('region', { name: 'Rental' })).toContainText('Mar 5 – Mar 7, 2131')
  await page.context().setOffline(true)
  await expect(confirmButton).toBeDisabled()
  await page.context().setOffline(false)
  await confirmButton.click()
  await expect(currentStep).toContainText('Confirmed')
})

test('a saved form sends nothing more while the next page downloads', async ({ server, openPage }) => {
  const { manager, client, item } = await createTestBusiness(server)
  const query = { clientId: client.membershipId, itemId: item.id }
  const page = await openPage(manager, { name: 'newBooking', query })
  await expect(page.getByRole('group', { name: 'Start date' })).toBeVisible()
  let resumeDownloads
  const downloadsResumed = new Promise((resolve) => (resumeDownloads = resolve))
  await page.route(/Booking[^/]*\.js$/, (route) => downloadsResumed.then(() => route.continue()))

  await page.getByRole('button', { name: 'Save as request' }).click()
  await expect(page.getByText('Booking saved')).toBeVisible()
  await page.getByRole('button', { name: 'Save as request' }).click()
  await page.getByRole('button', { name: 'Save and confirm' }).click()
  resumeDownloads()

  await expect(page.locator('[aria-current="step"]')).toContainText('Requested')
  expect((await manager.listBookings({})).data).toHaveLength(1)
})

test('acceptance check 5: a 3-day booking with a per-day service shows a subtotal of 180.00', async ({
  server,
  openPage,
}) => {
  const { manager } = await createTestBusiness(server)
  await manager.createService({ body: { name: 'Insurance', price: 1000, per: 'day' } })
  const page = await openPage(manager, { name: 'bookings' })
  const price = page.getByRole('region', { name: 'Price' })
  await page.getByRole('link', { name: 'New booking' }).click()
  await page.getByRole('button', { name: 'Save and confirm' }).click()
  await expect(page.getByRole('combobox', { name: 'Item' })).toHaveAccessibleDescription('This is required.')

  await selectOption(page, 'Client', 'Carl Client')
  await fillDate(page, 'Start date', '2131-03-01')
  await fillDate(page, 'End date', '2131-03-04')
  await selectOption(page, 'Item', 'Transit van')
  await page.getByRole('checkbox', { name: 'Insurance' }).check()

  await expect(price).toContainText('Subtotal$180.00')
  await page.getByRole('button', { name: 'Save and confirm' }).click()
  await expect(page.locator('[aria-current="step"]')).toContainText('Confirmed')
  await expect(price).toContainText('Subtotal$180.00')
})

test("acceptance check 11: Call opens the dialler with the client's number", async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  await createConfirmedBooking(business)
  const page = await openPage(business.manager, { name: 'bookings' })

  await page.getByRole('link', { name: '#1001' }).click()

  await expect(page.getByRole('link', { name: 'Call' })).toHaveAttribute('href', 'tel:+12025550143')
  await expect(page.getByRole('link', { name: 'Email' })).toHaveAttribute(
    'href',
    `mailto:${business.client.user.email}`,
  )
})

test('keeps dates and day counts across daylight saving, with the browser in another time zone', async ({
  server,
  openPage,
}) => {
  const { manager, client, item } = await createTestBusiness(server, { timeZone: 'Europe/Berlin' })
  const query = { clientId: client.membershipId, itemId: item.id }
  const page = await openPage(manager, { name: 'newBooking', query }, { timezoneId: 'America/Los_Angeles' })

  for (const [start, end, expectedText] of [
    ['2027-03-27', '2027-03-29', /Mar 27 – Mar 29, 2027\s*2 days/],
    ['2027-10-31', '2027-11-01', /Oct 31 – Nov 1, 2027\s*1 day/],
  ] as const) {
    await fillDate(page, 'Start date', start)
    await fillDate(page, 'End date', end)
    await page.getByRole('button', { name: /^Save( as request)?$/ }).click()
    await expect(page.getByRole('region', { name: 'Rental' })).toContainText(expectedText)
    expect((await manager.listBookings({})).data).toMatchObject([{ start, end, status: 'requested' }])
    await page.getByRole('link', { name: 'Edit' }).click()
  }
})

test("a client resolves a conflict in a request of several items, without seeing the other client's booking", async ({
  server,
  openPage,
}) => {
  const business = await createTestBusiness(server)
  const { start, end, itemId } = await createConfirmedBooking(business)
  await createItem(business.manager, { name: 'Luton van', dailyRate: 7000 })
  await createItem(business.manager, { name: 'Blanket', category: 'Extras', dailyRate: 100, stockQuantity: 50 })
  const client = await createClient(server, business.manager, { name: 'Olga Other' })
  const page = await openPage(
    client,
    { name: 'newBooking', query: { start, end, itemId } },
    { viewport: NARROW_VIEWPORT },
  )
  await expect(page.getByText('Transit van is already booked')).toBeVisible()
  await expect(page.getByRole('main')).not.toContainText('Carl Client')

  await page.getByRole('button', { name: 'Use Luton van instead' }).click()
  await page.getByRole('button', { name: 'Add items' }).click()
  await page.getByRole('checkbox', { name: 'Transit van Not free for these dates' }).check()
  await page.getByRole('checkbox', { name: 'Blanket 50 available' }).check()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Done' }).click()
  await page.getByLabel('Quantity').last().fill('12')
  await page.getByRole('button', { name: 'Remove Transit van' }).click()
  await expect(page.getByRole('region', { name: 'Price' })).toContainText('Subtotal$246.00')
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Send request' }).click()

  await expect(page.getByText('Waiting for Harbour Hire to confirm')).toBeVisible()
  await expect(page.getByRole('region', { name: 'Rental' }).getByRole('link')).toHaveText(['Luton van', '12 × Blanket'])
})

test('a client requests a change, and the manager approves it from the dashboard', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  await business.manager.createService({ body: { name: 'Delivery', price: 2500, per: 'booking' } })
  await createConfirmedBooking(business)
  const clientPage = await openPage(business.client, { name: 'home' }, { viewport: NARROW_VIEWPORT })
  const bookingLink = clientPage
    .getByRole('region', { name: 'Upcoming bookings' })
    .getByRole('link', { name: 'Transit van' })
  await expect(bookingLink).toBeVisible()

  await bookingLink.click()
  await clientPage.getByRole('link', { name: 'Request a change' }).click()
  await fillDate(clientPage, 'End date', '2131-03-06')
  await clientPage.getByRole('checkbox', { name: 'Delivery' }).check()
  await expect(clientPage.getByRole('region', { name: 'Price' })).toContainText('Price difference+$125.00')
  await clientPage.getByRole('button', { name: 'Send request' }).click()
  await expect(clientPage.getByRole('button', { name: 'Withdraw request' })).toBeVisible()

  const page = await openPage(business.manager, { name: 'home' })
  await page.getByRole('link', { name: 'Change requests 1' }).click()
  await page.getByRole('link', { name: '#1001' }).click()
  await expect(page.getByRole('group', { name: 'Now' })).toContainText('Mar 1 – Mar 4, 2131')
  await expect(page.getByRole('group', { name: 'Requested' })).toContainText('Mar 1 – Mar 6, 2131')
  await page.getByRole('button', { name: 'Approve change' }).click()
  await expect(page.getByRole('region', { name: 'Price' })).toContainText('Subtotal$275.00')
})

test('the dashboard starts a pickup, and an early Complete offers to shorten the booking', async ({
  server,
  openPage,
}) => {
  const business = await createTestBusiness(server)
  const { today } = business.manager.business
  const { id: bookingId } = await createConfirmedBooking(business, { start: today, end: addDays(today, 5) })
  const page = await openPage(business.manager, { name: 'home' })
  await expect(page.getByRole('link', { name: 'Pickups today: 1' })).toBeVisible()

  await page.getByRole('button', { name: 'Start' }).click()
  await expect(page.getByRole('link', { name: 'Pickups today: 0' })).toBeVisible()
  await page.getByRole('navigation').getByRole('link', { name: 'Bookings' }).click()
  await page.getByRole('link', { name: '#1001' }).click()
  await page.getByRole('button', { name: 'Complete' }).click()
  await page.getByRole('radio', { name: 'The days used' }).check()
  await page.getByRole('dialog').getByRole('button', { name: 'Complete' }).click()

  await expect(page.getByRole('region', { name: 'Price' })).toContainText('Subtotal$50.00')
  expect(await business.manager.getBooking({ bookingId })).toMatchObject({ status: 'completed' })
})
