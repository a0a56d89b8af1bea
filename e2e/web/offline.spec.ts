import type { Page } from '@playwright/test'
import { createManager } from '@rentlark/dev/testing'
import { waitForServiceWorker } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test.use({ serviceWorkers: 'allow' })

/** Returns the text that the app has stored in idb-keyval's default store. */
const readStoredText = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
    const database = await getResult(indexedDB.open('keyval-store'))
    return String(await getResult(database.transaction('keyval').objectStore('keyval').getAll()))
  })

test('reloads offline with a cached list under the banner, and saves after reconnecting', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server)
  await manager.createService({ body: { name: 'Child seat', price: 800, per: 'day' } })
  const page = await openPage(manager, { name: 'services' })
  const banner = page.getByText('Offline', { exact: true })
  await waitForServiceWorker(page)
  await expect.poll(() => readStoredText(page)).toContain('Child seat')

  await page.context().setOffline(true)
  await page.reload()
  await expect(banner).toBeVisible()
  await expect(page.getByRole('row', { name: 'Child seat Per day $8.00' })).toBeVisible()

  await page.getByRole('link', { name: 'Add service' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Delivery')
  await page.getByLabel('Price').fill('45')
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled()
  await expect(page.getByText('Not available while offline.')).toBeVisible()

  await page.context().setOffline(false)
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('row', { name: 'Delivery Per booking $45.00' })).toBeVisible()
  await expect(banner).toBeHidden()
})

test('has an installable manifest, and keeps the API out of the service worker', async ({ server, openPage }) => {
  const page = await openPage(await createManager(server), { name: 'services' })
  await waitForServiceWorker(page)
  const devTools = await page.context().newCDPSession(page)

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors')
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])

  const response = await page.goto('/api/health')
  expect(response?.fromServiceWorker()).toBe(false)
  expect(await response?.json()).toEqual({ status: 'ok' })
})
