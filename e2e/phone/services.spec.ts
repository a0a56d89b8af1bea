import { createManager } from '@rentlark/dev/testing'
import { getText, openDrawerEntry } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('adds, edits and deletes a service, and the list shows each change', async ({ server, openPage }) => {
  const page = await openPage(await createManager(server))
  await openDrawerEntry(page, 'Services')
  await expect(getText(page, 'Offer extras such as delivery')).toBeVisible()

  await page.getByRole('button', { name: 'Add service' }).click()
  await page.getByRole('textbox', { name: 'Price' }).fill('12.5')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('alert')).toHaveCount(1)
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused()
  await page.getByRole('textbox', { name: 'Name' }).fill('Child seat')
  await page.getByRole('radio', { name: 'Per day' }).click()
  await page.getByRole('button', { name: 'Save' }).click()

  await page.getByRole('link', { name: 'Child seat $12.50 Per day' }).click()
  await page.getByRole('textbox', { name: 'Price' }).fill('15')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('link', { name: 'Child seat $15.00 Per day' })).toBeVisible()

  await page.getByRole('button', { name: 'More actions: Child seat' }).click()
  await page.getByRole('menuitem', { name: 'Delete' }).click()
  await page.getByRole('dialog', { name: 'Delete Child seat?' }).getByRole('button', { name: 'Delete' }).click()
  await expect(page.getByRole('status')).toContainText('Service deleted')
  await expect(getText(page, 'Offer extras such as delivery')).toBeVisible()
})

test('asks before typed text is lost, also after a failed save', async ({ server, openPage }) => {
  const page = await openPage(await createManager(server), { name: 'services' })
  await page.getByRole('button', { name: 'Add service' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Delivery')

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Delivery')

  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('alert')).toHaveText('This is required.')
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Discard' }).click()
  await expect(page.getByRole('heading', { name: 'Services' })).toBeVisible()
})

test('pages on scroll, and searches, filters and sorts on the server', async ({ server, openPage }) => {
  const manager = await createManager(server)
  for (let number = 10; number < 50; number++) {
    await manager.createService({
      body: { name: `Extra ${number}`, price: number * 100, per: number % 10 === 0 ? 'day' : 'booking' },
    })
  }
  const page = await openPage(manager, { name: 'services' })
  const rows = page.getByRole('link')

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded()
    expect(await rows.last().textContent()).toContain('Extra 49')
  }).toPass({ intervals: [100] })

  await page.getByRole('button', { name: 'Filters' }).click()
  await page.getByRole('checkbox', { name: 'Per day' }).click()
  await page.getByRole('radio', { name: 'Price' }).click()
  await page.getByRole('radio', { name: 'Price, ascending' }).click()
  await page.getByRole('button', { name: 'Done' }).click()
  await expect(rows).toHaveText([/Extra 40/, /Extra 30/, /Extra 20/, /Extra 10/])

  await page.getByRole('searchbox').fill('extra 31')
  await expect(getText(page, 'Nothing matches your search or filters.')).toBeVisible()
  await page.getByRole('checkbox', { name: 'Remove Per day' }).click()
  await expect(rows).toHaveText([/Extra 31/])
})
