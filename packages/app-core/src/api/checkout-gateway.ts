import type { PaymentIntentInput } from '@rentlark/contract'
import type { CheckoutStatus } from '@rentlark/domain'
import type { BusinessApi } from './business-api'
import type { PaymentGateway } from './payment-gateway'

const POLL_INTERVAL_MS = 1000
const MAX_POLL_COUNT = 15

/** `returned`: the processor sent the payer to the return URL. `closed`: the payer left the sheet. */
export type SheetExit = 'returned' | 'closed'

export interface Checkout {
  invoiceId: string
  intentId: string
}

/** Shows the card processor's checkout page. */
export interface PaymentSheet {
  app: NonNullable<PaymentIntentInput['app']>
  /** Never resolves if the page replaces the app. */
  open: (checkoutUrl: string, checkout: Checkout) => Promise<SheetExit>
  /** Returns, once, the invoice's checkout whose page replaced the app. */
  takeInterruptedCheckout?: (invoiceId: string) => (Checkout & { exit: SheetExit }) | null
}

const pollCheckout = async (api: BusinessApi, intentId: string): Promise<CheckoutStatus> => {
  for (let pollCount = 1; ; pollCount++) {
    const { result } = await api.confirmPaymentIntent({ intentId })
    if (result !== 'pending' || pollCount === MAX_POLL_COUNT) {
      return result
    }
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
  }
}

/** The `PaymentGateway` of a real server. Only the server, which asks the processor, decides the result. */
export const createCheckoutGateway = (api: BusinessApi, sheet: PaymentSheet): PaymentGateway => {
  const exitGetters = new Map<string, () => Promise<SheetExit>>()

  return {
    createIntent: async (invoiceId) => {
      const intent = await api.createPaymentIntent({ body: { invoiceId, app: sheet.app } })
      exitGetters.set(intent.id, () => sheet.open(intent.checkoutUrl, { invoiceId, intentId: intent.id }))
      return intent
    },
    confirm: async (intentId) => {
      const exit = (await exitGetters.get(intentId)?.()) ?? 'returned'
      exitGetters.set(intentId, async () => exit)
      const status = exit === 'returned' ? await pollCheckout(api, intentId) : 'pending'
      // A cancellation reports a charge that completed first as succeeded.
      const result = status === 'pending' ? (await api.cancelPaymentIntent({ intentId })).result : status
      if (result === 'pending') {
        throw new Error(`intentId ${intentId} is still pending after its cancellation`)
      }
      return result
    },
    takeInterruptedIntent: (invoiceId) => {
      const checkout = sheet.takeInterruptedCheckout?.(invoiceId)
      if (checkout) {
        exitGetters.set(checkout.intentId, async () => checkout.exit)
      }
      return checkout?.intentId ?? null
    },
  }
}
