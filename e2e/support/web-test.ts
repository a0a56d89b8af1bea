import type { BrowserContextOptions, Page } from '@playwright/test'
import { createWebAppRouter } from '@rentlark/backend/middlewares/web-app'
import { buildRoutePath, type Route } from '@rentlark/contract'
import type { TestMember, TestServer, TestUser } from '@rentlark/dev/testing'
import { createWebStorageState } from './app-hosts'
import { runAppServer } from './app-server'
import { baseTest } from './base-test'

export { expect } from '@playwright/test'

export const NARROW_VIEWPORT = { width: 360, height: 740 }

interface WebFixtures {
  /** Opens `route` as `user`, in a browser profile of its own. The default route is the user's start page. */
  openPage: (user: TestUser | TestMember, route?: Route, options?: BrowserContextOptions) => Promise<Page>
}

/** Tests of the built web app, which the real server serves. The `page` fixture is signed out. */
export const test = baseTest.extend<WebFixtures, { server: TestServer }>({
  server: [
    ({ cardProcessor }, use) =>
      runAppServer({ createAdapters: (config) => ({ cardProcessor, webApp: createWebAppRouter(config) }) }, use),
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  openPage: ({ server, createContext }, use) =>
    use(async (user, route, options) => {
      const context = await createContext({ storageState: createWebStorageState(server.url, user.token), ...options })
      const page = await context.newPage()
      await page.goto(route ? buildRoutePath(route, 'business' in user ? user.business.id : undefined) : '/')
      return page
    }),
})
