import type { Page } from '@playwright/test'
import { createBooking, createInvoicedBusiness, createTestBusiness } from '@rentlark/dev/testing'
import { getText } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

const openPaymentSheet = async (page: Page) => {
  const sheet = page.waitForEvent('popup')
  await page.getByRole('button', { name: 'Pay', exact: true }).click()
  return sheet
}

test('acceptance check 6: a card payment of 180.00 pays the invoice, and the manager sees it', async ({
  server,
  openPage,
}) => {
  const { manager, client } = await createInvoicedBusiness(server)
  const page = await openPage(client, { name: 'invoices' })

  await page.getByRole('link', { name: 'INV-0001' }).click()
  const sheet = await openPaymentSheet(page)
  await sheet.getByRole('button', { name: 'Pay now' }).click()

  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible()
  await expect(getText(page, '$180.00')).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(getText(page, 'Paid', { exact: true })).toBeVisible()

  const managerPage = await openPage(manager, { name: 'payments' })
  await expect(
    managerPage.getByRole('link', { name: /Carl Client.*\$180\.00.*INV-0001 · Card.*Received/ }),
  ).toBeVisible()
})

test('acceptance check 7: a declined card shows an error, and the invoice stays issued', async ({
  server,
  openPage,
}) => {
  const { client, invoice, invoiceId } = await createInvoicedBusiness(server, 18_002)
  const page = await openPage(client, { name: 'invoice', invoiceId })

  await (await openPaymentSheet(page)).close()
  await expect(getText(page, 'The payment was cancelled')).toBeVisible()
  await (await openPaymentSheet(page)).getByRole('button', { name: 'Pay now' }).click()

  await expect(page.getByRole('alert').getByText('The card was declined')).toBeVisible()
  await expect(getText(page, 'Issued', { exact: true })).toBeVisible()
  expect(await client.getInvoice({ invoiceId })).toEqual(invoice)

  await page.context().setOffline(true)
  await expect(page.getByRole('button', { name: 'Pay', exact: true })).toBeDisabled()
  await expect(page.getByRole('region', { name: 'Balance due' })).toContainText('Not available while offline.')
})

test('a manager issues a draft and records a part payment', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  const draft = await business.manager.createInvoice({ body: { bookingId: (await createBooking(business)).id } })
  const page = await openPage(business.manager, { name: 'invoice', invoiceId: draft.id })
  const dialog = page.getByRole('dialog')

  await page.getByRole('button', { name: 'Issue' }).click()
  await dialog.getByRole('button', { name: 'Issue' }).click()
  await page.getByRole('button', { name: 'Record payment' }).click()
  await dialog.getByRole('textbox', { name: 'Amount' }).fill('49.99')
  await dialog.getByRole('button', { name: 'Record payment' }).click()

  await expect(page.getByRole('region', { name: 'Balance due' })).toContainText('$100.01')
  await expect(getText(page, 'Part paid')).toBeVisible()
})
