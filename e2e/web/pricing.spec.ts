import { createConfirmedBooking, createTestBusiness } from '@rentlark/dev/testing'
import { expectAccessible, fillDate, selectOption } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test('a tax rate, a season and a weekly rate give a client the same price in Browse and in the request', async ({
  server,
  openPage,
}) => {
  const { manager, client, item } = await createTestBusiness(server)
  const page = await openPage(manager, { name: 'businessSettings', query: { section: 'tax' } })
  const dialog = page.getByRole('dialog')

  await page.getByRole('button', { name: 'Add tax rate' }).click()
  await dialog.getByLabel('Name').fill('VAT')
  await dialog.getByLabel('Percentage').fill('20%')
  await dialog.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('region', { name: 'Tax rates' })).toContainText('VAT20%Default')

  await page.getByRole('tab', { name: 'Seasons' }).click()
  await page.getByRole('button', { name: 'Add season' }).click()
  await dialog.getByLabel('Name').fill('Low season')
  await fillDate(page, 'First day', '2131-03-01')
  await fillDate(page, 'Last day', '2131-03-31')
  await dialog.getByText('Lower').click()
  await dialog.getByLabel('Percentage').fill('10')
  await dialog.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('region', { name: 'Seasons' })).toContainText('Low season-10%')

  const itemPage = await openPage(manager, { name: 'editItem', itemId: item.id })
  await itemPage.getByRole('button', { name: 'Weekly, monthly or flat rate' }).click()
  await itemPage.getByLabel('Weekly rate').fill('200')
  await itemPage.getByRole('button', { name: 'Save' }).click()
  await expect(itemPage.getByText('Plus VAT 20%')).toBeVisible()

  const clientPage = await openPage(client, { name: 'browse', query: { start: '2131-03-01', end: '2131-03-10' } })
  await expect(clientPage.getByText('$324.00 for 9 days, incl. tax')).toBeVisible()
  await clientPage.getByRole('link', { name: 'Request booking' }).click()
  await expect(clientPage.getByRole('region', { name: 'Price' }).getByRole('row')).toHaveText([
    'Transit van1 week + 2 days · $200.00/week, $50.00/day$300.00',
    'Low seasonTransit van · -10% of $300.00-$30.00',
    'Subtotal$270.00',
    'VAT 20%$54.00',
    'Total$324.00',
  ])
  await expect(clientPage.getByRole('button', { name: 'Discount' })).toHaveCount(0)
})

test('a manager agrees a price, gives a discount, and charges for an incident', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const { id: bookingId } = await createConfirmedBooking(business)
  await manager.createIncident({
    body: { bookingId, type: 'damage', occurredAt: server.clock.getTime(), description: 'Dent in the rear door' },
  })
  const page = await openPage(manager, { name: 'editBooking', bookingId })
  const dialog = page.getByRole('dialog')
  const priceRows = page.getByRole('region', { name: 'Price', exact: true }).getByRole('row')

  await page.getByRole('button', { name: 'Discount' }).click()
  await page.getByRole('button', { name: 'Agreed price' }).click()
  await page.getByLabel('Agreed price').fill('120')
  await selectOption(page, 'Discount type', 'Fixed amount')
  await page.getByLabel('Discount (optional)').fill('15.50')
  await expect(priceRows).toHaveText([
    'Transit vanAgreed price$120.00',
    /^Discount.*-\$15\.50$/,
    'Subtotal$104.50',
    /-\$45\.50$/,
  ])
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Save' }).click()

  await page.getByRole('region', { name: 'Incidents' }).getByRole('listitem').getByRole('link').click()
  await page.getByRole('button', { name: 'Add damage charge' }).click()
  await dialog.getByLabel('Amount').fill('300')
  await dialog.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('region', { name: 'Charges' })).toContainText('Damage$300.00')
  await page.goBack()
  await expect(priceRows.last()).toHaveText('Total$404.50')

  await page.getByRole('button', { name: 'More actions for Damage' }).click()
  await page.getByRole('menuitem', { name: 'Remove' }).click()
  await dialog.getByRole('button', { name: 'Remove' }).click()
  await expect(priceRows.last()).toHaveText('Subtotal$104.50')
})
