import { createCheckoutGateway, type BusinessApi, type PaymentGateway } from '@rentlark/app-core/api'
import type { InMemoryCardProcessor } from './in-memory-card-processor'

/**
 * A `PaymentGateway` that shows no sheet and pays at once, so the amount decides the result: one that ends in 02 is
 * declined, 03 is cancelled, and 04 succeeds late. `processor` is the card processor behind `api`.
 */
export const createFakePaymentGateway = (
  api: BusinessApi,
  processor: Pick<InMemoryCardProcessor, 'submitCheckout'>,
): PaymentGateway =>
  createCheckoutGateway(api, {
    app: 'phone',
    open: async (_checkoutUrl, { intentId }) => {
      processor.submitCheckout(intentId, 'pay')
      return 'returned'
    },
  })
