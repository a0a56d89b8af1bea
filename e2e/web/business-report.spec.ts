import { text } from 'node:stream/consumers'
import { createTradingBusiness } from '../support/trading-business'
import { expectAccessible, selectOption } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('a manager reads the reports, exports a table and opens the records behind its figures', async ({
  server,
  openPage,
}) => {
  const page = await openPage((await createTradingBusiness(server)).manager)
  const getPanel = (name: string) => page.getByRole('region', { name })
  const openFigure = (panel: string, row: RegExp, amount: string) =>
    getPanel(panel).getByRole('row', { name: row }).getByRole('link', { name: amount }).click()

  await page.getByRole('link', { name: 'Reports', exact: true }).click()
  await expect(getPanel('Key figures').getByRole('link')).toContainText([
    '$100.00',
    '$70.00',
    '$20.00',
    '1 idle item',
    '$50.00',
    '$300.00',
  ])
  await expect(getPanel('Idle items').getByRole('link')).toHaveText('Transit van')
  await expect(getPanel('Revenue by category').getByRole('img')).toContainText('Vans')

  const download = page.waitForEvent('download')
  await getPanel('Tax by rate').getByRole('button', { name: 'Export CSV' }).click()
  expect(await text(await (await download).createReadStream())).toContain('VAT,20,100.00,20.00,120.00')

  await openFigure('Tax by rate', /VAT 20%/, '$20.00')
  await expect(page.getByText('Total: $100.00 net, $20.00 tax')).toBeVisible()
  await expect(page.getByRole('row', { name: /Transit van/ })).toContainText([
    /INV-0001.*\$150\.00/,
    /CN-0001.*-\$50\.00/,
  ])
  await page.goBack()

  for (const [panel, row, amount] of [
    ['Revenue by month', /Total/, '$70.00'],
    ['Unpaid invoices by age', /Not overdue/, '$50.00'],
    ['Deposits held', /Not started/, '$300.00'],
  ] as const) {
    await openFigure(panel, row, amount)
    await expect(page.getByRole('row', { name: /Carl Client/ })).toContainText(amount)
    await page.goBack()
  }

  await page.setViewportSize(NARROW_VIEWPORT)
  await selectOption(page, 'Period', 'Last year')
  await expect(page).toHaveURL(/period=last_year$/)
  await page.getByLabel('From', { exact: true }).fill('2020-01-01')
  await page.getByLabel('To', { exact: true }).fill('2019-12-31')
  await expect(page.getByText('The end cannot be before the start.')).toBeVisible()
  await page.getByLabel('To', { exact: true }).fill('2020-12-31')
  await expect(page).toHaveURL(/from=2020-01-01&to=2020-12-31$/)
  await page.reload()
  await expect(page.getByText('Nothing was invoiced or paid in this period.')).toBeVisible()
  await expectAccessible(page)
})
