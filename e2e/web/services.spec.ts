import type { Locator, Page } from '@playwright/test'
import { createManager, type TestMember } from '@rentlark/dev/testing'
import { selectOption } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

const createServices = async (manager: TestMember): Promise<void> => {
  await manager.createService({ body: { name: 'Child seat', price: 800, per: 'day' } })
  await manager.createService({ body: { name: 'Delivery', price: 4500, per: 'booking' } })
  await manager.createService({ body: { name: 'Insurance', price: 1500, per: 'day' } })
}

const getNameLinks = (page: Page): Locator => page.getByRole('grid').getByRole('link')

test('adds, edits and deletes a service, and shows invalid input beside its field', async ({ server, openPage }) => {
  const page = await openPage(await createManager(server), { name: 'services' })
  await expect(page.getByText('Offer extras such as delivery, insurance or cleaning.')).toBeVisible()
  await page.getByRole('link', { name: 'Add service' }).click()

  await page.getByLabel('Price').fill('ten')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByLabel('Name')).toHaveAccessibleDescription('This is required.')
  await expect(page.getByLabel('Name')).toBeFocused()
  await expect(page.getByLabel('Price')).toHaveAccessibleDescription(/^Enter a number/)
  await expect(page.getByLabel('Price')).toHaveValue('ten')

  await page.getByLabel('Name').fill('Insurance')
  await page.getByLabel('Price').fill('1,234.5')
  await page.getByRole('radio', { name: 'Per day' }).check()
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('row', { name: 'Insurance Per day $1,234.50' })).toBeVisible()

  await page.getByRole('gridcell', { name: 'Per day' }).click()
  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('1234.50')
  await page.getByLabel('Price').fill('12')
  await page.getByLabel('Price').press('Enter')
  await expect(page.getByRole('row', { name: 'Insurance Per day $12.00' })).toBeVisible()

  await page.getByRole('button', { name: 'More actions for Insurance' }).click()
  await page.getByRole('menuitem', { name: 'Delete' }).click()
  await page.getByRole('dialog', { name: 'Delete Insurance?' }).getByRole('button', { name: 'Delete' }).click()
  await expect(page.getByText('Service deleted')).toBeVisible()
  await expect(page.getByText('Offer extras such as delivery, insurance or cleaning.')).toBeVisible()
})

test('keeps the filter, order and search in the URL across Back and reload', async ({ server, openPage }) => {
  const manager = await createManager(server)
  await createServices(manager)
  const page = await openPage(manager, { name: 'services' })
  await expect(getNameLinks(page)).toHaveText(['Child seat', 'Delivery', 'Insurance'])

  await page.getByRole('radio', { name: 'Per day' }).check()
  await page.getByRole('columnheader', { name: 'Name' }).click()
  await expect(getNameLinks(page)).toHaveText(['Insurance', 'Child seat'])
  await page.getByRole('searchbox').fill('seat')
  await expect(page).toHaveURL(/\/services\?per=day&sort=-name&search=seat$/)

  await page.getByRole('link', { name: 'Child seat' }).click()
  await expect(page.getByRole('heading', { name: 'Edit service' })).toBeVisible()
  await page.goBack()
  await expect(page.getByRole('searchbox')).toHaveValue('seat')
  await page.reload()
  await expect(page.getByRole('radio', { name: 'Per day' })).toBeChecked()
  await expect(getNameLinks(page)).toHaveText(['Child seat'])

  await page.getByRole('searchbox').fill('marquee')
  await page.getByRole('button', { name: 'Clear filters' }).click()
  await expect(getNameLinks(page)).toHaveText(['Insurance', 'Delivery', 'Child seat'])
  await expect(page.getByRole('searchbox')).toHaveValue('')

  await expect(page.getByRole('columnheader', { name: 'Name' })).toHaveAttribute('aria-sort', 'descending')
  await page.getByRole('link', { name: 'Insurance' }).press('ArrowDown')
  await page.keyboard.press('ArrowRight')
  await expect(page.getByRole('gridcell', { name: 'Per booking' })).toBeFocused()
  await page.keyboard.press('Enter')
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Delivery')
})

test('pages past 100 rows, and returns to the same page with Back', async ({ server, openPage }) => {
  const manager = await createManager(server)
  for (let number = 101; number <= 222; number++) {
    await manager.createService({ body: { name: `Service ${number}`, price: 100, per: 'day' } })
  }
  const page = await openPage(manager, { name: 'services' })

  for (const range of ['31 to 60', '61 to 90', '91 to 120', '121 to 122']) {
    await page.getByRole('button', { name: 'Next page' }).click()
    await expect(page.getByText(`Rows ${range}`)).toBeVisible()
  }
  await expect(page.getByRole('button', { name: 'Next page' })).toBeDisabled()
  await page.getByRole('link', { name: 'Service 222' }).click()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(getNameLinks(page)).toHaveText(['Service 221', 'Service 222'])
})

test('filters and sorts from a sheet on a narrow screen', async ({ server, openPage }) => {
  const manager = await createManager(server)
  await createServices(manager)
  const page = await openPage(manager, { name: 'services' }, { viewport: NARROW_VIEWPORT })

  await page.getByRole('button', { name: 'Filters' }).click()
  await page.getByRole('radio', { name: 'Per day' }).check()
  await selectOption(page, 'Sort by', 'Price, descending')
  await page.getByRole('button', { name: 'Done' }).click()

  await expect(page.getByRole('main').getByRole('listitem').getByRole('link')).toHaveText(['Insurance', 'Child seat'])
})
