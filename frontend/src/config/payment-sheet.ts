import type { Checkout, PaymentSheet, SheetExit } from '@rentlark/app-core/api'

const STORAGE_KEY = 'rentlark:checkout'
// Long enough that a second tap during a slow navigation does not cancel the payment.
const NAVIGATION_TIMEOUT_MS = 10_000

type StoredCheckout = Checkout & { exit: SheetExit }

/** Returns the checkout for which this tab left the app. */
export const readStoredCheckout = (): StoredCheckout | null => JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null')

export const storeCheckout = (checkout: StoredCheckout): void =>
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(checkout))

/**
 * Resolves when the user is back in this document: restored by Back, or using it after a navigation that they stopped
 * or that an installed app showed in an overlay.
 */
const waitForUserReturn = (): Promise<void> =>
  new Promise((resolve) => {
    const controller = new AbortController()
    const listenForEvent = (name: string): void =>
      addEventListener(name, () => controller.abort(), { signal: controller.signal })
    controller.signal.addEventListener('abort', () => resolve())
    addEventListener('pageshow', ({ persisted }) => persisted && controller.abort(), { signal: controller.signal })
    setTimeout(() => ['pointerdown', 'keydown'].forEach(listenForEvent), NAVIGATION_TIMEOUT_MS)
  })

/**
 * Opens the checkout in the app's own tab. A popup can be blocked or cut off by the processor's opener policy, and a
 * frame can be refused.
 */
export const paymentSheet: PaymentSheet = {
  app: 'web',
  open: async (checkoutUrl, checkout) => {
    // The return page overwrites `exit`, so any other way back into the app counts as closing the sheet.
    storeCheckout({ ...checkout, exit: 'closed' })
    location.assign(checkoutUrl)
    await waitForUserReturn()
    sessionStorage.removeItem(STORAGE_KEY)
    return 'closed'
  },
  takeInterruptedCheckout: (invoiceId) => {
    const checkout = readStoredCheckout()
    if (checkout?.invoiceId !== invoiceId) {
      return null
    }
    sessionStorage.removeItem(STORAGE_KEY)
    return checkout
  },
}
