import { createTaxedRental } from '@rentlark/dev/testing'
import { expect, test } from '../support/phone-test'

test('a manager collects a deposit, credits two days and refunds them', async ({ server, openPage }) => {
  const { manager, bookingId, invoiceId } = await createTaxedRental(server)
  await manager.createPayment({ body: { invoiceId, amount: 36_000, method: 'transfer' } })
  await manager.updateBooking({ bookingId, body: { end: '2131-03-08' } })
  const page = await openPage(manager, { name: 'booking', bookingId })
  const dialog = page.getByRole('dialog')
  const amountField = dialog.getByRole('textbox', { name: 'Amount' })

  await page.getByRole('button', { name: 'Collect' }).click()
  await dialog.getByRole('radio', { name: 'Card terminal' }).click()
  await dialog.getByRole('button', { name: 'Collect' }).click()
  await expect(page.getByRole('region', { name: 'Deposit' })).toContainText('$300.00 held')

  await page.getByRole('button', { name: 'Create credit note' }).click()
  await expect(dialog).toContainText('Issue a credit note for $120.00?')
  await dialog.getByRole('button', { name: 'Issue' }).click()
  await expect(page.getByRole('region', { name: 'Credit note CN-0001' })).toContainText('VAT 20%-$20.00')

  await page.getByRole('region', { name: 'Refund due' }).getByRole('button', { name: 'Refund' }).click()
  await expect(amountField).toHaveValue('120.00')
  await amountField.fill('120.01')
  await dialog.getByRole('button', { name: 'Refund' }).click()
  await expect(dialog).toContainText('At most $120.00 of this payment can be refunded.')
  await amountField.fill('120')
  await dialog.getByRole('button', { name: 'Refund' }).click()
  await page.getByRole('link', { name: /INV-0001.*Paid/ }).click()

  await expect(page.getByRole('region', { name: 'Refunds' })).toContainText('$120.00')
  expect(await manager.getInvoice({ invoiceId })).toMatchObject({ credited: 12_000, paid: 24_000, balance: 0 })
})
