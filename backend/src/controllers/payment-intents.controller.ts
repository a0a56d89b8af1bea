import { requireRow } from '../errors'
import type { StagedHandler } from '../routes/handler'
import { resolveCheckout } from '../services/checkout-results.service'
import { openCheckout } from '../services/checkouts.service'
import { loadInvoice } from '../services/invoices.service'
import { loadPayment } from '../services/payments.service'

// Each step around a processor call commits by itself, so the last stage only stores the response.

export const createPaymentIntent: StagedHandler<'createPaymentIntent'> = async (context, { body, http }) => {
  // An invoice that the caller may not read is 404, also on a server with no processor.
  await loadInvoice(context, body.invoiceId)
  const { allowedOrigins, publicUrl } = context.config
  const returnOrigin = allowedOrigins.find((origin) => origin === http.request.get('Origin')) ?? publicUrl
  const intent = await openCheckout(context, { ...body, returnOrigin })
  return async () => intent
}

const createResultHandler =
  (operation: 'read' | 'cancel'): StagedHandler<'confirmPaymentIntent' | 'cancelPaymentIntent'> =>
  async (context, { params: { intentId } }) => {
    const cardPayments = [await loadPayment(context, intentId)].filter(({ checkoutStatus }) => checkoutStatus !== null)
    const result = await resolveCheckout(context, requireRow(cardPayments, `intentId ${intentId}`), operation)
    return async () => ({ result })
  }

export const confirmPaymentIntent = createResultHandler('read')

export const cancelPaymentIntent = createResultHandler('cancel')
