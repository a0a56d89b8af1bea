import type { PaymentIntent } from '@rentlark/contract'

export type PaymentResult = 'succeeded' | 'declined' | 'cancelled'

/** Takes card payments for one business. */
export interface PaymentGateway {
  createIntent: (invoiceId: string) => Promise<PaymentIntent>
  /** Shows the payment sheet once, and returns the result that the server confirms. Can be repeated after a failure. */
  confirm: (intentId: string) => Promise<PaymentResult>
  /** Returns, once, the id of the invoice's intent whose sheet unloaded the app. `confirm` continues that intent. */
  takeInterruptedIntent?: (invoiceId: string) => string | null
}
