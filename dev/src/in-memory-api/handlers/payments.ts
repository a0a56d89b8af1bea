import { ApiError, PHONE_CHECKOUT_RETURN_URI, type Payment } from '@rentlark/contract'
import {
  applyPayment,
  assertPayable,
  assertReportedPayment,
  getCheckoutAmount,
  PAYMENT_STATUS_BY_CHECKOUT,
  type CheckoutStatus,
} from '@rentlark/domain'
import type { Handlers, MemberContext } from '../handler'
import { createPage, getRecord, insertRecord, listRecords, requireValue } from '../records'

const insertPendingPayment = (
  context: MemberContext,
  fields: Pick<Payment, 'invoiceId' | 'amount' | 'method'> & Partial<Payment>,
): Payment => {
  const invoice = getRecord(context, 'invoices', fields.invoiceId)
  const { number, bookingId, clientId, clientName } = invoice
  assertPayable(invoice, fields.amount)
  return insertRecord(context, 'payments', {
    invoiceNumber: number ?? '',
    bookingId,
    clientId,
    clientName,
    status: 'pending',
    providerRef: null,
    reference: '',
    checkoutStatus: null,
    refunded: 0,
    reversalReason: null,
    paymentDate: context.today,
    at: context.now,
    ...fields,
  })
}

const receivePayment = (context: MemberContext, payment: Payment): Payment => {
  const invoice = getRecord(context, 'invoices', payment.invoiceId)
  Object.assign(invoice, applyPayment(invoice, payment.amount))
  payment.status = 'succeeded'
  return payment
}

/** Asks the processor for the status of a pending checkout, and records a final one. */
const resolveCheckout = async (
  context: MemberContext,
  intentId: string,
  method: 'getCheckoutStatus' | 'cancelCheckout',
): Promise<{ result: CheckoutStatus }> => {
  const payment = getRecord(context, 'payments', intentId)
  if (payment.checkoutStatus === 'pending' && payment.providerRef) {
    payment.checkoutStatus = await context.processor[method]({ providerRef: payment.providerRef })
    payment.status = PAYMENT_STATUS_BY_CHECKOUT[payment.checkoutStatus]
    if (payment.status === 'succeeded') {
      receivePayment(context, payment)
    }
  }
  return { result: requireValue(payment.checkoutStatus ?? undefined, `intentId ${intentId}`) }
}

const findPendingCheckout = ({ store }: MemberContext, invoiceId: string): Payment | undefined =>
  store.payments.find((payment) => payment.invoiceId === invoiceId && payment.checkoutStatus === 'pending')

export const cancelPendingCheckout = async (context: MemberContext, invoiceId: string): Promise<void> => {
  const checkout = findPendingCheckout(context, invoiceId)
  if (checkout) {
    await resolveCheckout(context, checkout.id, 'cancelCheckout')
  }
}

const decidePayment = async (context: MemberContext, paymentId: string, isReceived: boolean): Promise<Payment> => {
  const payment = getRecord(context, 'payments', paymentId)
  assertReportedPayment(payment)
  if (!isReceived) {
    payment.status = 'failed'
    return payment
  }
  await cancelPendingCheckout(context, payment.invoiceId)
  return receivePayment(context, payment)
}

export const paymentHandlers: Handlers = {
  listPayments: (context, { query }) => createPage(listRecords(context, 'payments'), query),
  getPayment: (context, { paymentId }) => getRecord(context, 'payments', paymentId),
  createPayment: (context, { body }) => {
    const isClient = context.membership.role === 'client'
    if (isClient && body.method !== 'transfer') {
      throw new ApiError('forbidden', `role client may not create a payment with method ${body.method}`)
    }
    const payment = insertPendingPayment(context, body)
    return isClient ? payment : decidePayment(context, payment.id, true)
  },
  confirmPayment: (context, { paymentId }) => decidePayment(context, paymentId, true),
  rejectPayment: (context, { paymentId }) => decidePayment(context, paymentId, false),
  createPaymentIntent: async (context, { body: { invoiceId } }) => {
    const amount = getCheckoutAmount(getRecord(context, 'invoices', invoiceId))
    const payment =
      findPendingCheckout(context, invoiceId) ??
      insertPendingPayment(context, { invoiceId, amount, method: 'card', checkoutStatus: 'pending' })
    const { providerRef, checkoutUrl } = await context.processor.createCheckout({
      paymentId: payment.id,
      amount,
      currency: context.business.currency,
      description: payment.invoiceNumber,
      returnUrl: PHONE_CHECKOUT_RETURN_URI,
    })
    payment.providerRef = providerRef
    return { id: payment.id, amount, checkoutUrl }
  },
  confirmPaymentIntent: (context, { intentId }) => resolveCheckout(context, intentId, 'getCheckoutStatus'),
  cancelPaymentIntent: (context, { intentId }) => resolveCheckout(context, intentId, 'cancelCheckout'),
}
