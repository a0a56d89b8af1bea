import { createTaxedRental } from '@rentlark/dev/testing'
import { fillDate, selectOption } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test('an extension and a cleaning charge are billed as the difference, which the deposit settles', async ({
  server,
  openPage,
}) => {
  const { manager, bookingId } = await createTaxedRental(server)
  const page = await openPage(manager, { name: 'booking', bookingId })
  const dialog = page.getByRole('dialog')
  const deposit = page.getByRole('region', { name: 'Deposit' })
  const bookingLink = page.getByRole('region', { name: /^Invoice INV/ }).getByRole('link', { name: /^#\d+$/ })
  const expectRows = async (...names: (string | RegExp)[]) => {
    for (const name of names) {
      await expect(page.getByRole('row', { name })).toBeVisible()
    }
  }
  const submitAmount = async (name: string, expectedAmount: string) => {
    await page.getByRole('button', { name, exact: true }).click()
    await expect(dialog.getByRole('textbox', { name: 'Amount' })).toHaveValue(expectedAmount)
    await dialog.getByRole('button', { name, exact: true }).click()
    await expect(dialog).toBeHidden()
  }

  await submitAmount('Collect', '300.00')
  await page.getByRole('region', { name: 'Invoices' }).getByRole('link', { name: 'INV-0001' }).click()
  await submitAmount('Record payment', '360.00')
  await expectRows(/1 week \+ 2 days.* \$300\.00$/, 'VAT 20% $60.00', 'Total $360.00', 'Balance $0.00')

  await bookingLink.click()
  await page.getByRole('link', { name: 'Edit', exact: true }).click()
  await fillDate(page, 'End', '2131-03-13')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await page.getByRole('button', { name: 'Add charge' }).click()
  await selectOption(dialog, 'Type', 'Cleaning')
  await dialog.getByRole('textbox', { name: 'Amount' }).fill('15')
  await dialog.getByRole('button', { name: 'Save' }).click()
  await expectRows('Invoiced $360.00', 'Paid $360.00', 'Not yet invoiced $138.00', 'Deposit held $300.00')

  await page.getByRole('button', { name: 'Create invoice' }).click()
  await page.getByRole('button', { name: 'Issue' }).click()
  await dialog.getByRole('button', { name: 'Issue' }).click()
  await expect(page.getByRole('heading', { name: 'Invoice INV-0002' })).toBeVisible()
  await expectRows(
    /less \$300\.00 already invoiced \$100\.00$/,
    /^Cleaning.* \$15\.00$/,
    'VAT 20% $23.00',
    'Total $138.00',
  )

  await bookingLink.click()
  await submitAmount('Apply', '138.00')
  await expect(deposit).toContainText('$162.00 held')
  await submitAmount('Refund', '162.00')
  await expect(deposit).toContainText('No deposit is held any more')
  await expectRows('Invoiced $498.00', 'Paid $498.00')
  expect(await manager.getBooking({ bookingId })).toMatchObject({
    unbilledAmount: 0,
    depositBalance: 0,
    openInvoices: [],
  })
})

test('a manager reverses a mistaken payment, and the client finds the credit note', async ({ server, openPage }) => {
  const { manager, client, bookingId, invoiceId } = await createTaxedRental(server)
  await manager.createPayment({ body: { invoiceId, amount: 36_000, method: 'cash' } })
  await manager.updateBooking({ bookingId, body: { end: '2131-03-08' } })
  await manager.createCreditNote({ body: { bookingId } })
  const page = await openPage(manager, { name: 'home' })

  await page.getByRole('link', { name: /Refunds due/ }).click()
  await page.getByRole('link', { name: 'INV-0001' }).click()
  await expect(page.getByRole('region', { name: 'Refund due' })).toContainText('$120.00')
  await page.getByRole('button', { name: 'More actions for Cash' }).click()
  await page.getByRole('menuitem', { name: 'Reverse payment' }).click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('Paid by another client')
  await page.getByRole('button', { name: 'Reverse', exact: true }).click()
  await expect(page.getByRole('region', { name: 'Balance due' })).toContainText('$240.00')

  const clientPage = await openPage(client, { name: 'invoices' })
  await clientPage.getByRole('link', { name: 'CN-0001' }).click()
  await expect(clientPage.getByRole('row', { name: 'Total -$120.00' })).toBeVisible()
  await expect(clientPage.getByRole('region', { name: 'Taken off' })).toContainText('INV-0001')
})
