import { expect, type Page, type Request, type ViewportSize } from '@playwright/test'
import { ROUTE_PATHS } from '@rentlark/contract'
import type { AppName } from './catalogue'

const SETTLE_TIMEOUT_MS = 60_000

export const COLOR_SCHEMES = ['light', 'dark'] as const

export type ColorScheme = (typeof COLOR_SCHEMES)[number]

export interface ScreenDriver {
  /** Opens `path`, and waits until its content has loaded. The app is loaded only once. */
  openPath: (path: string) => Promise<void>
  setViewport: (viewport: ViewportSize) => Promise<void>
  setColorScheme: (colorScheme: ColorScheme) => Promise<void>
  /** Waits until no request is in progress, no spinner is shown and the document has stopped changing. */
  waitUntilSettled: () => Promise<void>
}

/** Runs in the browser. Resolves to the document's size after the next frames, or to null while it shows a spinner. */
const measureLoadedDocument = async (): Promise<number | null> => {
  await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })))
  const spinners = document.querySelectorAll(
    '[role="progressbar"]:not([aria-valuenow], [aria-hidden="true"] *), .MuiSkeleton-root',
  )
  const isLoading = [...spinners].some((spinner) => spinner.checkVisibility({ visibilityProperty: true }))
  return isLoading || !document.body.innerText.trim() ? null : document.body.innerHTML.length
}

export const createScreenDriver = (page: Page, app: AppName): ScreenDriver => {
  const pendingRequests = new Set<Request>()
  let currentColorScheme: ColorScheme = 'light'
  page.on('request', (request) => request.url().startsWith('http') && pendingRequests.add(request))
  page.on('requestfinished', (request) => pendingRequests.delete(request))
  page.on('requestfailed', (request) => pendingRequests.delete(request))

  const waitUntilSettled = async (): Promise<void> => {
    let previousSize: number | null = null
    const isSettled = async (): Promise<boolean> => {
      const size = pendingRequests.size === 0 ? await page.evaluate(measureLoadedDocument) : null
      const isUnchanged = size !== null && size === previousSize
      previousSize = size
      return isUnchanged && pendingRequests.size === 0
    }
    await expect
      .poll(isSettled, { message: `${page.url()} finishes loading`, intervals: [60], timeout: SETTLE_TIMEOUT_MS })
      .toBe(true)
  }

  const changeLocation = (path: string): Promise<void> =>
    page.evaluate((url) => {
      history.replaceState(history.state, '', url)
      dispatchEvent(new PopStateEvent('popstate'))
    }, path)

  return {
    waitUntilSettled,
    openPath: async (path) => {
      if (!page.url().startsWith('http') || (app === 'phone' && path.startsWith(ROUTE_PATHS.signIn))) {
        await page.goto(path)
      } else if (app === 'phone') {
        // Welcome starts a new stack, which unmounts the earlier screens.
        await changeLocation(ROUTE_PATHS.welcome)
        await page.evaluate(measureLoadedDocument)
        await changeLocation(path)
      } else {
        await changeLocation(path)
      }
      await waitUntilSettled()
    },
    setColorScheme: async (colorScheme) => {
      if (colorScheme !== currentColorScheme) {
        currentColorScheme = colorScheme
        await page.emulateMedia({ colorScheme })
        await waitUntilSettled()
      }
    },
    setViewport: async (viewport) => {
      const { width, height } = page.viewportSize() ?? {}
      if (width !== viewport.width || height !== viewport.height) {
        await page.setViewportSize(viewport)
        await waitUntilSettled()
      }
    },
  }
}
