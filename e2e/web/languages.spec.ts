import type { Page } from '@playwright/test'
import { createManager } from '@rentlark/dev/testing'
import { waitForServiceWorker } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test.use({ serviceWorkers: 'allow' })

const listLanguageFiles = (text: string): string[] => [...new Set(text.match(/language\.[a-z]{2}\.[\w-]+\.js/g))].sort()

const listCachedLanguageFiles = async (page: Page): Promise<string[]> =>
  listLanguageFiles(
    await page.evaluate(async () => {
      const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()))
      return requests
        .flat()
        .map(({ url }) => url)
        .join()
    }),
  )

test('caches only the active language, and reloads offline in it with its date picker', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server, {}, { language: 'fr' })
  const page = await openPage(manager, { name: 'services' })
  await expect(page.getByText('Proposez des options')).toBeVisible()
  await waitForServiceWorker(page)
  const releaseFiles = listLanguageFiles(await (await page.request.get('/sw.js')).text())
  await expect
    .poll(() => listCachedLanguageFiles(page))
    .toEqual(releaseFiles.filter((name) => name.startsWith('language.fr.')))

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache')
  await page.context().setOffline(true)
  await page.goto(`/b/${manager.business.id}/bookings/new`)

  await expect(page.getByRole('heading', { name: 'Nouvelle réservation' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Choisir la date' }).first()).toBeVisible()
})
