import { randomUUID } from 'node:crypto'
import { ApiError, buildRoutePath, type PaymentIntent, type PaymentIntentInput } from '@rentlark/contract'
import { getCheckoutAmount } from '@rentlark/domain'
import { eq } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { runTransaction } from '../db/transaction'
import { payments, type PaymentRow } from '../models/payments.model'
import type { CardProcessor } from '../payment/card-processor'
import { createProcessorClient } from '../payment/processor-client'
import { listPendingCheckouts, resolveCheckout } from './checkout-results.service'
import { lockInvoice } from './invoices.service'
import { insertPayment, lockPayment } from './payments.service'

const MAX_ATTEMPT_COUNT = 3

export interface CheckoutRequest extends PaymentIntentInput {
  /** The origin that serves the `checkoutReturn` page. */
  returnOrigin: string
}

/** Returns the invoice's pending card payment, and commits one first if it has none. */
const reservePayment = (
  context: BusinessContext,
  { invoiceId, app, returnOrigin }: CheckoutRequest,
): Promise<PaymentRow> =>
  runTransaction(context, async (transaction) => {
    const invoice = await lockInvoice(transaction, invoiceId)
    const amount = getCheckoutAmount(invoice)
    const id = randomUUID()
    const query = { businessId: invoice.businessId, invoiceId, intentId: id, app }
    return (
      (await listPendingCheckouts(transaction, [invoiceId]))[0] ??
      insertPayment(transaction, invoice, {
        id,
        amount,
        method: 'card',
        status: 'pending',
        checkoutStatus: 'pending',
        returnUrl: returnOrigin + buildRoutePath({ name: 'checkoutReturn', query }),
      })
    )
  })

/** Creates the payment's checkout and returns its URL. Returns null if the payment became final meanwhile. */
const createCheckout = async (
  context: BusinessContext,
  processor: CardProcessor,
  reservedPayment: PaymentRow,
): Promise<string | null> => {
  const { business, config } = context
  const checkout = await processor.createCheckout({
    businessId: business.id,
    paymentId: reservedPayment.id,
    amount: reservedPayment.amount,
    currency: business.currency,
    description: `${business.name}, ${reservedPayment.invoiceNumber}`,
    returnUrl: reservedPayment.returnUrl ?? config.publicUrl,
  })
  const { providerRef, checkoutStatus, checkoutUrl } = await runTransaction(context, async (transaction) => {
    const { payment } = await lockPayment(transaction, reservedPayment)
    if (payment.checkoutStatus !== 'pending' || payment.providerRef !== null) {
      return payment
    }
    // The checkout's lifetime starts now, also if an earlier attempt reserved the payment.
    await transaction.db
      .update(payments)
      .set({ ...checkout, at: context.now })
      .where(eq(payments.id, payment.id))
    return { ...payment, ...checkout }
  })
  if (providerRef === null) {
    // No caller has this checkout's URL, so a failure to cancel it, which the client logs, cannot lead to a charge.
    await processor
      .cancelCheckout({ businessId: business.id, providerRef: checkout.providerRef })
      .catch(() => undefined)
  }
  return checkoutStatus === 'pending' ? checkoutUrl : null
}

/** Returns the invoice's pending checkout, or a new one. `context` must have no open transaction. */
export const openCheckout = async (context: BusinessContext, input: CheckoutRequest): Promise<PaymentIntent> => {
  const processor = createProcessorClient(context)
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const payment = await reservePayment(context, input)
    const isPending = (await resolveCheckout(context, payment, 'read')) === 'pending'
    const checkoutUrl = isPending && (payment.checkoutUrl ?? (await createCheckout(context, processor, payment)))
    if (checkoutUrl) {
      return { id: payment.id, amount: payment.amount, checkoutUrl }
    }
  }
  throw new ApiError(
    'service_unavailable',
    `concurrent requests cancelled each checkout of invoiceId ${input.invoiceId}`,
  )
}
