import { expect, test, type BrowserContext, type BrowserContextOptions } from '@playwright/test'
import { collectBrowserErrors } from './browser-errors'

interface BaseFixtures {
  /** The console errors and uncaught exceptions so far. Any that remain at the end fail the test. */
  browserErrors: string[]
  /** Opens a browser profile of its own, which is closed after the test. */
  createContext: (options?: BrowserContextOptions) => Promise<BrowserContext>
}

/** The fixtures that the tests of both apps share. */
export const baseTest = test.extend<BaseFixtures>({
  browserErrors: [
    async ({ context }, use) => {
      const errors: string[] = []
      collectBrowserErrors(context, errors)
      await use(errors)
      expect(errors, 'console errors and uncaught exceptions').toEqual([])
    },
    { auto: true },
  ],
  createContext: async ({ browser, browserErrors }, use) => {
    const contexts: BrowserContext[] = []
    await use(async (options) => {
      const context = await browser.newContext(options)
      collectBrowserErrors(context, browserErrors)
      contexts.push(context)
      return context
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})
