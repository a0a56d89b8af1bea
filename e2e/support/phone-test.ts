import type { BrowserContextOptions, Page } from '@playwright/test'
import { buildRoutePath, ROUTE_PATHS, type Route } from '@rentlark/contract'
import type { TestMember, TestServer, TestUser } from '@rentlark/dev/testing'
import { createPhoneStorageState, servePhoneExport } from './app-hosts'
import { runAppServer } from './app-server'
import { baseTest } from './base-test'

export { expect } from '@playwright/test'

interface PhoneFixtures {
  /** Starts the app as `user` on a phone of its own, from a link to `route`. The default is the user's start screen. */
  openPage: (user: TestUser | TestMember, route?: Route, options?: BrowserContextOptions) => Promise<Page>
}

interface PhoneWorkerFixtures {
  /** The origin that serves the export of dev/mobile. */
  appUrl: string
  server: TestServer
}

/** Tests of the phone app in Chromium, against the real server. The `page` fixture is signed out. */
export const test = baseTest.extend<PhoneFixtures, PhoneWorkerFixtures>({
  appUrl: [
    async ({ browserName: _browserName }, use) => {
      const host = await servePhoneExport()
      await use(host.url)
      host.stop()
    },
    { scope: 'worker' },
  ],
  server: [
    ({ appUrl, cardProcessor }, use) => {
      const config = { allowedOrigins: [appUrl], redirectUris: [appUrl + ROUTE_PATHS.signInCallback] }
      return runAppServer({ config, createAdapters: () => ({ cardProcessor }) }, use)
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  storageState: ({ appUrl, server }, use) => use(createPhoneStorageState(appUrl, server.url)),
  openPage: ({ appUrl, server, createContext }, use) =>
    use(async (user, route, options) => {
      const storageState = createPhoneStorageState(appUrl, server.url, user.token)
      const page = await (await createContext({ storageState, ...options })).newPage()
      await page.goto(route ? buildRoutePath(route, 'business' in user ? user.business.id : undefined) : '/')
      return page
    }),
})
