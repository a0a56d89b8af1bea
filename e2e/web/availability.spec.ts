import type { Locator } from '@playwright/test'
import {
  createClient,
  createConfirmedBooking,
  createItem,
  createManager,
  createTestBusiness,
} from '@rentlark/dev/testing'
import { expectAccessible, fillDate } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

const matchDay = (dayOfMarch: number, state: string): RegExp =>
  new RegExp(` (${dayOfMarch} Mar|Mar ${dayOfMarch},) 2131, ${state}`)

test('opens New booking from free days by two clicks, a drag and the keyboard', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  const booking = await createConfirmedBooking(business, { start: '2131-03-08', end: '2131-03-11' })
  const page = await openPage(
    business.manager,
    { name: 'availability', query: { start: '2131-03-01' } },
    { timezoneId: 'America/Los_Angeles' },
  )
  const getDay = (dayOfMarch: number): Locator => page.getByRole('gridcell', { name: matchDay(dayOfMarch, 'Free') })
  const expectPresets = async (start: string, end: string): Promise<void> => {
    await expect(page).toHaveURL(new RegExp(`bookings/new\\?itemId=${business.item.id}&start=${start}&end=${end}$`))
    await page.goBack()
  }
  await expect(page.getByRole('link', { name: 'Carl Client Confirmed' })).toHaveAttribute(
    'href',
    new RegExp(booking.id),
  )

  await getDay(6).click()
  await getDay(12).click()
  await expectPresets('2131-03-06', '2131-03-08')

  await getDay(13).dragTo(getDay(11))
  await expectPresets('2131-03-11', '2131-03-14')

  await getDay(1).focus()
  for (const key of ['ArrowRight', 'Enter', 'ArrowRight', 'Enter']) {
    await page.keyboard.press(key)
  }
  await expectPresets('2131-03-02', '2131-03-04')

  await page.getByRole('button', { name: 'Later dates' }).click()
  await expect(page).toHaveURL(/start=2131-03-22&end=2131-04-11/)
})

test('renders only the visible part of a year of 70 items, and pages as it scrolls', async ({ server, openPage }) => {
  const manager = await createManager(server)
  await Promise.all(Array.from({ length: 70 }, (_, index) => createItem(manager, { name: `Van ${index + 1}` })))
  const page = await openPage(manager, { name: 'availability', query: { start: '2131-01-01', end: '2131-12-31' } })
  await page.getByRole('gridcell').first().hover()

  await expect(async () => {
    await page.mouse.wheel(20_000, 20_000)
    await expect(page.getByRole('rowheader', { name: /Van 70/ })).toBeInViewport({ timeout: 500 })
  }).toPass({ timeout: 30_000 })

  await expect(page.getByRole('columnheader', { name: /31 Dec|Dec 31/ })).toBeInViewport()
  expect(await page.getByRole('gridcell').count()).toBeLessThan(1000)
})

test("shows a client the booked days without the other client's name, and requests free ones", async ({
  server,
  openPage,
}) => {
  const business = await createTestBusiness(server)
  await createConfirmedBooking(business)
  const client = await createClient(server, business.manager, { name: 'Olga Other' })
  const page = await openPage(
    client,
    { name: 'browse', query: { start: '2131-03-03', end: '2131-03-06' } },
    { viewport: NARROW_VIEWPORT },
  )
  await expect(page.getByText('Partly booked')).toBeVisible()
  await expectAccessible(page)

  await page.getByRole('link', { name: 'See free dates' }).click()
  await expect(page.getByRole('button', { name: matchDay(3, 'Booked') })).toBeDisabled()
  await expect(page.getByRole('button', { name: matchDay(4, 'Free') })).toBeEnabled()
  await expect(page.getByText('Carl')).toHaveCount(0)
  await page.goBack()
  await fillDate(page, 'Pickup', '2131-03-14')

  await expect(page.getByText('150.00 for 3 days')).toBeVisible()
  await expect(page.getByRole('link', { name: 'Request booking' })).toHaveAttribute(
    'href',
    /start=2131-03-14&end=2131-03-17&itemId=/,
  )
})
