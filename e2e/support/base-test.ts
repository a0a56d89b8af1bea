import { expect, test, type BrowserContext, type BrowserContextOptions } from '@playwright/test'
import { startFakeCardProcessor, type FakeCardProcessor } from '@rentlark/dev/card-processor'
import { collectBrowserErrors } from './browser-errors'

interface BaseFixtures {
  /** The console errors and uncaught exceptions so far. Any that remain at the end fail the test. */
  browserErrors: string[]
  /** Opens a browser profile of its own, which is closed after the test. */
  createContext: (options?: BrowserContextOptions) => Promise<BrowserContext>
}

interface BaseWorkerFixtures {
  /** A file that sets this to false runs on a server of its own. */
  hasCardProcessor: boolean
  cardProcessor: FakeCardProcessor | null
}

/** The fixtures that the tests of both apps share. */
export const baseTest = test.extend<BaseFixtures, BaseWorkerFixtures>({
  hasCardProcessor: [true, { scope: 'worker', option: true }],
  cardProcessor: [
    async ({ hasCardProcessor }, use) => {
      const cardProcessor = hasCardProcessor ? await startFakeCardProcessor() : null
      await use(cardProcessor)
      await cardProcessor?.stop()
    },
    { scope: 'worker' },
  ],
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
