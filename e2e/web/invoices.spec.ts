import { createBooking, createInvoicedBusiness, createTestBusiness } from '@rentlark/dev/testing'
import { fillDate, selectOption } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test('a manager creates a draft, sets its due date, issues it and voids it', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  await createBooking(business)
  const page = await openPage(business.manager, { name: 'invoices' })
  const dialog = page.getByRole('dialog')

  await page.getByRole('button', { name: 'Create invoice' }).click()
  await selectOption(dialog, 'Booking', /Transit van/)
  await dialog.getByRole('button', { name: 'Create draft' }).click()
  await expect(page.getByRole('row', { name: 'Transit van 3 days × $50.00 $150.00' })).toBeVisible()

  await page.getByRole('button', { name: 'Change due date' }).click()
  await fillDate(dialog, 'Due date', '2020-01-15')
  await dialog.getByRole('button', { name: 'Save' }).click()
  await page.getByRole('button', { name: 'Issue' }).click()
  await dialog.getByRole('button', { name: 'Issue' }).click()
  await expect(page.getByRole('heading', { name: 'Invoice INV-0001' })).toBeVisible()
  await expect(page.getByText('Overdue: was due Jan 15, 2020')).toBeVisible()

  await page.getByRole('button', { name: 'More actions' }).click()
  await page.getByRole('menuitem', { name: 'Void invoice' }).click()
  await dialog.getByRole('button', { name: 'Void invoice' }).click()
  await expect(page.getByText('This invoice is void')).toBeVisible()

  await page.goBack()
  await page.reload()
  await expect(page.getByRole('row', { name: /INV-0001.*Carl Client.*Void.*\$150\.00/ })).toBeVisible()
})

test('stores a payment typed as 12,50 in German as 1250 minor units', async ({ server, openPage }) => {
  const { manager, invoiceId } = await createInvoicedBusiness(server, 18_000, { currency: 'EUR' })
  await manager.updateAccount({ body: { language: 'de' } })
  const page = await openPage(manager, { name: 'invoice', invoiceId })
  const dialog = page.getByRole('dialog')
  const amountField = dialog.getByRole('textbox', { name: 'Betrag' })

  await page.getByRole('button', { name: 'Zahlung erfassen' }).click()
  await expect(amountField).toHaveValue('180,00')
  await amountField.fill('1.250,00')
  await amountField.press('Enter')
  await expect(amountField).toHaveAccessibleDescription(/180,00\s€/)
  await amountField.fill('12,50')
  await amountField.press('Enter')

  await expect(page.getByRole('region', { name: 'Offener Betrag' })).toContainText('167,50 €')
  expect((await manager.listPayments({ query: {} })).data).toMatchObject([{ amount: 1250, method: 'cash' }])
})
