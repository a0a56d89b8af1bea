import { readFile } from 'node:fs/promises'
import { createBooking, createIssuedInvoice, extractPdfText } from '@rentlark/dev/testing'
import { createRentedVan } from '../support/item-page'
import { getText, openDrawerEntry } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('an overdue service warns at Confirm, and leaves Compliance once it is recorded', async ({ server, openPage }) => {
  const business = await createRentedVan(server)
  await createBooking(business)
  const page = await openPage(business.manager, { name: 'item', itemId: business.itemId })
  const dialog = page.getByRole('dialog')
  await page.getByRole('button', { name: 'Add service interval' }).click()
  await dialog.getByRole('textbox', { name: 'Interval (Odometer)' }).fill('10000')
  await dialog.getByRole('textbox', { name: 'Next due at' }).fill('50000')
  await dialog.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('region', { name: 'Certificates and service' })).toContainText('Overdue')

  await page.getByRole('region', { name: 'Next bookings' }).getByRole('link').click()
  await page.getByRole('button', { name: 'Confirm' }).click()
  await expect(dialog).toContainText('Service · Due at 50,000 · Odometer now 50,400')
  await dialog.getByRole('button', { name: 'Confirm anyway' }).click()
  await expect(getText(page, 'Booking confirmed').first()).toBeVisible()

  await page.goto('/')
  await openDrawerEntry(page, 'Compliance')
  await page.getByRole('radio', { name: 'Items' }).click()
  await page.getByRole('link', { name: 'Transit van' }).click()
  await page.getByRole('button', { name: 'Record service' }).click()
  await dialog.getByRole('button', { name: 'Save' }).click()
  await expect(getText(page, 'Due at 60,400')).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(getText(page, 'No certificate or service is overdue')).toBeVisible()
})

test("a client gets an invoice's PDF, and reaches the report actions from the item", async ({ server, openPage }) => {
  const { manager, client, bookingId, itemId } = await createRentedVan(server)
  const { id: invoiceId } = await createIssuedInvoice(manager, { bookingId })
  const page = await openPage(client, { name: 'invoice', invoiceId })

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Open PDF' }).click(),
  ])

  expect(download.suggestedFilename()).toBe('Invoice-INV-0001.pdf')
  expect(await extractPdfText(await readFile(await download.path()))).toContain('Total $150.00')

  await page.goto(`/b/${client.business.id}/items/${itemId}`)
  await page
    .getByRole('region', { name: 'Your current booking' })
    .getByRole('button', { name: 'Report incident' })
    .click()
  await expect(page.getByRole('heading', { name: 'Report incident' })).toBeVisible()
})
