import { createConfirmedBooking, createManager, createTestBusiness } from '@rentlark/dev/testing'
import { fillDate, getText } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('adds a stocked item, and opens it', async ({ server, openPage }) => {
  const page = await openPage(await createManager(server, { industryAddon: 'events' }), { name: 'items' })

  await page.getByRole('button', { name: 'Add item' }).click()
  await page.getByRole('button', { name: 'Weekly, monthly or flat rate' }).click()
  const entries = {
    Name: 'Folding chair',
    Category: 'Seating',
    'Flat rate': '1.50',
    Colour: 'White',
    'Units in stock': '200',
  }
  for (const [name, text] of Object.entries(entries)) {
    await page.getByRole('textbox', { name }).fill(text)
  }
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByRole('link', { name: /Folding chair.*200 in stock/ }).click()

  await expect(page.getByRole('region', { name: 'Folding chair' })).toContainText(/Seating.*1\.50.*White.*200/)
  await expect(page.getByRole('region', { name: 'Certificates and service' })).toHaveCount(0)
  await page.getByRole('button', { name: 'More actions' }).click()
  await expect(page.getByRole('menuitem', { name: 'Add certificate' })).toBeVisible()
})

test('books the days between two taps on the timeline, up to the next booking', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  await createConfirmedBooking(business, { start: '2131-03-04', end: '2131-03-06' })
  const page = await openPage(business.manager, { name: 'availability', query: { start: '2131-03-01' } })
  await expect(page.getByRole('link', { name: /Carl Client · Confirmed/ })).toBeVisible()

  await page.getByRole('button', { name: / (2 Mar|Mar 2,) 2131, Free/ }).click()
  await page.getByRole('button', { name: / (7 Mar|Mar 7,) 2131, Free/ }).click()

  await expect(page.getByRole('heading', { name: 'New booking' })).toBeVisible()
  await expect(getText(page, /100\.00/).first()).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveCount(0)
})

test('leads a client from Browse to a request for free dates', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  await createConfirmedBooking(business)
  const page = await openPage(business.client, { name: 'browse', query: { start: '2131-03-03', end: '2131-03-06' } })
  await expect(getText(page, 'Partly booked')).toBeVisible()

  await fillDate(page, 'Pickup', '2131-03-04')
  await page.getByRole('button', { name: 'Request booking' }).click()

  await expect(page.getByRole('heading', { name: 'Request booking' })).toBeVisible()
  await expect(getText(page, /150\.00/).first()).toBeVisible()
})
