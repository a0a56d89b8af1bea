import { chromium, type BrowserContextOptions, type Page } from '@playwright/test'
import { createWebAppRouter } from '@rentlark/backend/middlewares/web-app'
import { startAccountProvider } from '@rentlark/dev/account-provider'
import { startFakeCardProcessor } from '@rentlark/dev/card-processor'
import { findFreePort, startTestServer, type TestServer } from '@rentlark/dev/testing'
import type { AppName } from '../screens/catalogue'
import { createPhoneStorageState, createWebStorageState, servePhoneExport } from '../support/app-hosts'
import { CHROMIUM_ARGUMENTS, findChromium } from '../support/chromium'

export interface CaptureEnvironment {
  server: TestServer
  /** Opens a blank page in a browser profile of its own. Without `token`, the app is signed out. */
  createPage: (app: AppName, token: string | undefined, options: BrowserContextOptions) => Promise<Page>
  stop: () => Promise<void>
}

/** Starts Chromium, and a server on a temporary database for the builds of both apps. */
export const startCaptureEnvironment = async (): Promise<CaptureEnvironment> => {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS })
  const phoneHost = await servePhoneExport()
  const port = await findFreePort()
  const provider = await startAccountProvider({ serverUrl: `http://127.0.0.1:${port}`, logins: [] })
  const cardProcessor = await startFakeCardProcessor()
  const server = await startTestServer({
    port,
    config: { provider: provider.config, allowedOrigins: [phoneHost.url] },
    createAdapters: (config) => ({ cardProcessor, webApp: createWebAppRouter(config) }),
  })

  return {
    server,
    createPage: async (app, token, options) => {
      const appOptions =
        app === 'web'
          ? { baseURL: server.url, storageState: createWebStorageState(server.url, token) }
          : {
              baseURL: phoneHost.url,
              storageState: createPhoneStorageState(phoneHost.url, server.url, token),
              isMobile: true,
              hasTouch: true,
            }
      const context = await browser.newContext({
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
        ...appOptions,
        ...options,
      })
      return context.newPage()
    },
    stop: async () => {
      await browser.close()
      await Promise.all([server.stop(), provider.stop(), cardProcessor.stop(), phoneHost.stop()])
    },
  }
}
