import type { BrowserContext, ConsoleMessage } from '@playwright/test'

// Chromium logs every failed request, including the refusals and outages that tests cause and the apps handle.
const isHandledRequestFailure = (message: ConsoleMessage): boolean =>
  /^Failed to load resource: net::/.test(message.text()) ||
  (/^Failed to load resource: .* status of (4\d\d|50[23])/.test(message.text()) &&
    message.location().url.includes('/api/'))

/** Appends each console error and uncaught exception of the pages of `context` to `errors`. */
export const collectBrowserErrors = (context: BrowserContext, errors: string[]): void => {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message))
  context.on('console', (message) => {
    if (message.type() === 'error' && !isHandledRequestFailure(message)) {
      errors.push(`${message.text()} (${message.location().url})`)
    }
  })
}
