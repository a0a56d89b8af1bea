import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import { createWebAppRouter } from '@rentlark/backend/middlewares/web-app'
import { WEB_APP_DIRECTORY } from '@rentlark/backend/paths'
import type { Adapters } from '@rentlark/backend/server'
import { createManager, startTestServer } from '@rentlark/dev/testing'
import { waitForServiceWorker } from '../support/web-actions'
import { expect, test as webTest } from '../support/web-test'

let releaseNumber = 1

/** Serves the web app with a service worker script that changes with `releaseNumber`. */
const createAdapters = (config: Parameters<typeof createWebAppRouter>[0]): Partial<Adapters> => {
  const webApp = createWebAppRouter(config)
  return {
    webApp: async (request, response, next) =>
      request.path === '/sw.js'
        ? response.type('js').send(`// ${releaseNumber}\n${await readFile(join(WEB_APP_DIRECTORY, 'sw.js'))}`)
        : webApp(request, response, next),
  }
}

/** Chromium sometimes restarts a worker that is stopping, which postpones the activation until it stops again. */
const stopRestartedWorkers = async (page: Page) => {
  const devTools = await page.context().newCDPSession(page)
  const stoppedVersionIds = new Set<string>()
  devTools.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
    for (const { versionId, runningStatus } of versions) {
      if (runningStatus === 'stopping') {
        stoppedVersionIds.add(versionId)
      } else if (runningStatus === 'running' && stoppedVersionIds.delete(versionId)) {
        void devTools.send('ServiceWorker.stopWorker', { versionId })
      }
    }
  })
  await devTools.send('ServiceWorker.enable')
}

const test = webTest.extend({
  server: [
    // Playwright reads a fixture's dependencies from this pattern, and ESLint refuses an empty one.
    async ({ browserName: _browserName }, use) => {
      const server = await startTestServer({ createAdapters })
      await use(server)
      await server.stop()
    },
    { scope: 'worker' },
  ],
})

test.use({ serviceWorkers: 'allow' })

test('applies a new release at the next navigation, and keeps the text typed in another tab', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server)
  const formPage = await openPage(manager, { name: 'newService' })
  await waitForServiceWorker(formPage)
  await formPage.getByLabel('Name').fill('Delivery')
  const listPage = await formPage.context().newPage()
  await listPage.goto(`/b/${manager.business.id}/services`)
  await expect(listPage.getByText('Offer extras')).toBeVisible()
  const getWaitingState = () => listPage.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state)

  releaseNumber += 1
  await listPage.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()))
  await expect.poll(getWaitingState).toBe('installed')
  await stopRestartedWorkers(listPage)
  await Promise.all([listPage.waitForEvent('load'), listPage.getByRole('link', { name: 'Dashboard' }).click()])
  expect(await getWaitingState()).toBeUndefined()

  await expect(formPage.getByLabel('Name')).toHaveValue('Delivery')
  await formPage.getByLabel('Price').fill('45')
  await Promise.all([formPage.waitForEvent('load'), formPage.getByRole('button', { name: 'Save' }).click()])
  await expect(formPage.getByRole('row', { name: 'Delivery' })).toBeVisible()
})
