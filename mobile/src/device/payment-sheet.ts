import type { PaymentSheet } from '@rentlark/app-core/api'
import { ROUTE_PATHS } from '@rentlark/contract'
import { createURL } from 'expo-linking'
import { openAuthSessionAsync } from 'expo-web-browser'

/** Opens the checkout in the system browser's sheet, which closes when the return page opens the app's link. */
export const paymentSheet: PaymentSheet = {
  app: 'phone',
  open: async (checkoutUrl) => {
    const returnLink = createURL(ROUTE_PATHS.checkoutReturn.slice(1))
    // Unless the session is ephemeral, iOS first asks whether the app may use the site "to sign in".
    const { type } = await openAuthSessionAsync(checkoutUrl, returnLink, { preferEphemeralSession: true })
    return type === 'success' ? 'returned' : 'closed'
  },
}
