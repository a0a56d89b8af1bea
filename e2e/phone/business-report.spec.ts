import { getText, openDrawerEntry } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'
import { createTradingBusiness } from '../support/trading-business'

test('a manager opens the records behind the headline figures, and searches from the header', async ({
  server,
  openPage,
}) => {
  const page = await openPage((await createTradingBusiness(server)).manager)
  const goBack = () => page.getByRole('button', { name: 'Back' }).click()

  await openDrawerEntry(page, 'Reports')
  await page.getByRole('link', { name: 'Revenue: $100.00' }).click()
  await expect(getText(page, 'Total: $100.00 net, $20.00 tax')).toBeVisible()
  await expect(page.getByRole('listitem')).toContainText(['$150.00', '-$50.00'])
  await goBack()
  await page.getByRole('link', { name: 'Payments received: $70.00' }).click()
  await expect(page.getByRole('listitem').filter({ hasText: 'Carl Client' })).toContainText('$70.00')
  await goBack()

  await page.getByRole('button', { name: 'Search everything' }).click()
  await page.getByRole('searchbox').fill('inv-1')
  await expect(page.getByRole('region', { name: 'Invoices' })).toContainText('INV-0001')
  await page.getByRole('searchbox').fill('202-555-0143')
  await page
    .getByRole('region', { name: 'Clients' })
    .getByRole('link', { name: /Carl Client/ })
    .click()
  await expect(page.getByRole('heading', { name: 'Carl Client' })).toBeVisible()
  await goBack()
  await expect(page.getByRole('searchbox')).toHaveValue('202-555-0143')
})
