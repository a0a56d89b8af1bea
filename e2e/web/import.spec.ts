import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { createManager } from '@rentlark/dev/testing'
import { expectAccessible, selectOption } from '../support/web-actions'
import { expect, test } from '../support/web-test'

const buildFile = (sawRate: string): string =>
  [
    'Stock list;;;',
    'Product;Tariff;Qty;Supplier',
    'Excavator;1.200;2;Acme',
    'Drill;15;6;Acme',
    `Saw;${sawRate};3;Bolt & Co`,
  ].join('\r\n')

const chooseFile = async (page: Page, buttonName: string, content: string): Promise<void> => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ])
  await chooser.setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(content) })
}

test('imports a spreadsheet through the wizard, and exports a filtered list', async ({ server, openPage }) => {
  test.slow()
  const page = await openPage(await createManager(server), { name: 'items' })
  await page.getByRole('link', { name: 'Import items' }).click()
  await expect(page.getByRole('button', { name: 'Download template' })).toBeVisible()

  await chooseFile(page, 'Choose file', buildFile('ask'))
  await selectOption(page, 'Import column B as', 'Daily rate')
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled()
  await expectAccessible(page)
  await page.getByLabel('Category for all rows').fill('Tools')
  await page.getByRole('button', { name: 'Continue' }).click()

  await page.getByRole('radio', { name: '1200 Decimal comma' }).click()
  await expect(page.getByRole('row', { name: 'Excavator' })).toContainText('$1,200.00')
  await expect(page.getByRole('region', { name: 'Problems' })).toContainText('Row 5, column B (Tariff)')
  await expectAccessible(page)

  await chooseFile(page, 'Choose corrected file', buildFile('20'))
  await expect(page.getByText('3 will be added.')).toBeVisible()
  await expect(page.getByText('Columns that are not imported: Supplier')).toBeVisible()
  await page.getByRole('button', { name: 'Import items' }).click()
  await expect(page.getByRole('heading', { name: 'Import complete' })).toBeVisible()
  await expectAccessible(page)

  await page.getByRole('link', { name: 'View items' }).click()
  await expect(page.getByRole('row', { name: 'Saw' })).toContainText('$20.00')
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('exca')
  await expect(page.getByRole('row', { name: 'Saw' })).toBeHidden()
  await page.getByRole('button', { name: 'More actions' }).click()
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('menuitem', { name: 'Export these results as CSV' }).click(),
  ])

  expect(download.suggestedFilename()).toMatch(/^Items-[\d-]{10}\.csv$/)
  expect((await readFile(await download.path(), 'utf8')).trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^Excavator,Tools,1200\.00,,0\.00,2,Available,/),
  ])
})

test('approves imported clients on request', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'importClients' })

  await chooseFile(page, 'Choose file', 'Customer,Mobile\nAoife Byrne,087 123 4567')
  await page.getByRole('checkbox', { name: 'Approve these clients' }).check()
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByRole('button', { name: 'Import clients' }).click()

  await expect(page.getByRole('heading', { name: 'Import complete' })).toBeVisible()
  expect((await manager.listMemberships({ query: { role: 'client' } })).data).toMatchObject([
    { name: 'Aoife Byrne', onboarding: 'approved' },
  ])
})
