import type { Page } from '@playwright/test'
import { createConfirmedBooking, createKeyCaller, createTestBusiness } from '@rentlark/dev/testing'
import { expectAccessible, selectOption } from '../support/web-actions'
import { expect, test } from '../support/web-test'

const revokeCredential = async (page: Page, name: string): Promise<void> => {
  await page.getByRole('button', { name: `More actions for ${name}` }).click()
  await page.getByRole('menuitem', { name: 'Revoke' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click()
}

test('shows a new API key once, and revokes it', async ({ server, openPage }) => {
  const { manager } = await createTestBusiness(server)
  const page = await openPage(
    manager,
    { name: 'businessSettings', query: { section: 'api' } },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  )

  await page.getByRole('button', { name: 'Create key' }).click()
  await page.getByRole('dialog').getByLabel('Name').fill('Website')
  await page.getByRole('dialog').getByRole('button', { name: 'Create key' }).click()
  await page.getByRole('group', { name: 'API key' }).getByRole('button', { name: 'Copy' }).click()
  await expect(page.getByText('Copied')).toBeVisible()
  const secret = await page.evaluate(() => navigator.clipboard.readText())
  const url = await page.getByRole('group', { name: 'Address of this business' }).getByRole('code').innerText()
  const fetchStatus = async (): Promise<number> =>
    (await fetch(url, { headers: { Authorization: `Bearer ${secret}` } })).status
  expect(await fetchStatus()).toBe(200)
  await expectAccessible(page)

  await page.reload()
  await expect(page.getByText(`Ends in ${secret.slice(-4)}`)).toBeVisible()
  await expect(page.getByText(secret)).toHaveCount(0)

  await revokeCredential(page, 'Website')
  await expect(page.getByText('No program has access yet.')).toBeVisible()
  expect(await fetchStatus()).toBe(401)
})

test("creates and revokes an item's calendar feed", async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  await createConfirmedBooking(business)
  const page = await openPage(business.manager, { name: 'businessSettings', query: { section: 'calendar' } })

  await page.getByRole('button', { name: 'Create feed' }).click()
  await selectOption(page, 'Item (optional)', 'Transit van')
  await page.getByRole('dialog').getByRole('button', { name: 'Create feed' }).click()
  const url = await page.getByRole('group', { name: 'Feed address' }).getByRole('code').innerText()
  expect(await (await fetch(url)).text()).toContain('DTSTART;VALUE=DATE:21310301')

  await revokeCredential(page, 'Harbour Hire')
  await expect(page.getByText('Feed revoked')).toBeVisible()
  await expect(page.getByText(url)).toHaveCount(0)
  expect((await fetch(url)).status).toBe(404)
})

test("filters the audit log, and opens a record's history, which a client does not see", async ({
  server,
  openPage,
}) => {
  const { manager, client, item } = await createTestBusiness(server)
  await (await createKeyCaller(server, manager, 'write')).updateItem({ itemId: item.id, body: { dailyRate: 7050 } })
  const page = await openPage(manager, { name: 'businessSettings', query: { section: 'audit' } })
  const expectedEntries = [
    /^Website \(API key\) changed the item Transit vanDaily rate: \$50\.00 → \$70\.50/,
    /^Maria Manager created the item Transit van/,
  ]

  await page.getByRole('link', { name: 'Search and filter' }).click()
  await page.getByRole('main').getByRole('searchbox').fill('transit')
  await expect(page.getByRole('main').getByRole('listitem')).toHaveText(expectedEntries)
  await selectOption(page, 'Action', 'Created')
  await expect(page.getByRole('main').getByRole('listitem')).toHaveText(expectedEntries.slice(1))

  await page.getByRole('link', { name: 'Transit van' }).click()
  await expect(page.getByRole('region', { name: 'History' }).getByRole('listitem')).toHaveText(expectedEntries)

  const clientPage = await openPage(client, { name: 'item', itemId: item.id })
  await expect(clientPage.getByRole('heading', { name: 'Transit van' })).toBeVisible()
  await expect(clientPage.getByRole('region', { name: 'History' })).toHaveCount(0)
})
