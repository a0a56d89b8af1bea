import { createConfirmedBooking, createTestBusiness } from '@rentlark/dev/testing'
import { getText, selectOption } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('a manager sets a weekly rate and a tax rate, and adds a cleaning charge to a booking', async ({
  server,
  openPage,
}) => {
  const business = await createTestBusiness(server)
  const { manager, item } = business
  await manager.createTaxRate({ body: { name: 'VAT', percent: 20 } })
  const itemPage = await openPage(manager, { name: 'editItem', itemId: item.id })

  await selectOption(itemPage, 'Tax rate', 'VAT 20%')
  await itemPage.getByRole('button', { name: 'Weekly, monthly or flat rate' }).click()
  await itemPage.getByRole('textbox', { name: 'Weekly rate' }).fill('200')
  await itemPage.getByRole('button', { name: 'Save' }).click()
  await expect(getText(itemPage, 'Item saved')).toBeVisible()

  const { id: bookingId } = await createConfirmedBooking(business, { end: '2131-03-10' })
  const page = await openPage(manager, { name: 'booking', bookingId })
  const price = page.getByRole('region', { name: 'Price', exact: true })
  await expect(price).toContainText('1 week + 2 days')
  await page.getByRole('button', { name: 'Add charge' }).click()
  await selectOption(page, 'Type', 'Cleaning')
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.50')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('region', { name: 'Charges' })).toContainText('Cleaning$12.50')
  await expect(price).toContainText('Subtotal$300.00Charges$12.50VAT 20%$60.00on $300.00Total$372.50')
})
