import { CHECKOUT_LIFETIME_MS, PAYMENT_STATUS_BY_CHECKOUT, type CheckoutStatus } from '@rentlark/domain'
import { getTableColumns, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { prepareSelect } from '../db/rows'
import { runTransaction, TransactionRestart } from '../db/transaction'
import type { InvoiceRow } from '../models/invoices.model'
import { payments, type PaymentRow } from '../models/payments.model'
import { createProcessorClient } from '../payment/processor-client'
import { matchIds } from './item-usage.service'
import { finalizePayment, lockPayment, receivePayment } from './payments.service'

type FinalStatus = Exclude<CheckoutStatus, 'pending'>

const AUDIT_ACTION_BY_STATUS = { succeeded: 'confirmed', declined: 'rejected', cancelled: 'cancelled' } as const

const selectPendingCheckouts = prepareSelect('select_pending_checkouts', {
  table: payments,
  columns: getTableColumns(payments),
  where: [matchIds(payments.invoiceId, sql.placeholder('invoiceIds')), sql`${payments.checkoutStatus} = 'pending'`],
})

export const listPendingCheckouts = ({ db }: BusinessContext, invoiceIds: string[]): Promise<PaymentRow[]> =>
  selectPendingCheckouts(db, { invoiceIds })

/** Stores `checkoutStatus`, unless another request stored a final status first. Returns the stored status. */
const recordCheckoutResult = (
  context: BusinessContext,
  pendingPayment: PaymentRow,
  checkoutStatus: FinalStatus,
): Promise<CheckoutStatus> =>
  // The result is the processor's action: the caller is not its audit actor, and is notified like anyone else.
  runTransaction<BusinessContext, CheckoutStatus>({ ...context, membership: null }, async (transaction) => {
    const { invoice, payment } = await lockPayment(transaction, pendingPayment)
    if (payment.checkoutStatus && payment.checkoutStatus !== 'pending') {
      return payment.checkoutStatus
    }
    const update = { checkoutStatus, status: PAYMENT_STATUS_BY_CHECKOUT[checkoutStatus] }
    await finalizePayment(transaction, payment, update, AUDIT_ACTION_BY_STATUS[checkoutStatus])
    if (checkoutStatus === 'succeeded') {
      await receivePayment(transaction, invoice, payment)
    }
    return checkoutStatus
  })

/** Cancels a pending payment that has no `providerRef`, whose checkout nobody can have opened. Returns it as it then is. */
const cancelUnopenedCheckout = (context: BusinessContext, unopenedPayment: PaymentRow): Promise<PaymentRow> =>
  runTransaction(context, async (transaction) => {
    const { payment } = await lockPayment(transaction, unopenedPayment)
    return payment.checkoutStatus === 'pending' && payment.providerRef === null
      ? finalizePayment(transaction, payment, { checkoutStatus: 'cancelled', status: 'failed' }, 'cancelled')
      : payment
  })

/**
 * Reads or cancels the checkout of a card payment at the processor, and stores a final result. An expired checkout is
 * always cancelled. `context` must have no open transaction.
 */
export const resolveCheckout = async (
  context: BusinessContext,
  payment: PaymentRow,
  operation: 'read' | 'cancel',
): Promise<CheckoutStatus> => {
  const { businessId, providerRef, checkoutStatus } = payment
  if (checkoutStatus && checkoutStatus !== 'pending') {
    return checkoutStatus
  }
  const isExpired = context.now >= payment.at + CHECKOUT_LIFETIME_MS
  const shouldCancel = operation === 'cancel' || isExpired
  if (providerRef === null) {
    return shouldCancel ? resolveCheckout(context, await cancelUnopenedCheckout(context, payment), 'cancel') : 'pending'
  }
  // The invoice could otherwise never be paid or voided once the operator has removed the processor.
  if (isExpired && !context.cardProcessor) {
    context.logger.warn('expired checkout was cancelled with no card processor to verify it', { providerRef })
    return recordCheckoutResult(context, payment, 'cancelled')
  }
  const { cancelCheckout, getCheckoutStatus } = createProcessorClient(context)
  const status = await (shouldCancel ? cancelCheckout : getCheckoutStatus)({ businessId, providerRef })
  return status === 'pending' ? status : recordCheckoutResult(context, payment, status)
}

/**
 * Must precede any change of a locked invoice's balance, after that change is validated. If a checkout is pending, the
 * transaction restarts once it is resolved, so the change is validated again against a charge that completed first.
 */
export const cancelPendingCheckout = async (
  context: BusinessContext,
  ...invoices: Pick<InvoiceRow, 'id'>[]
): Promise<void> => {
  const pendingPayments = await listPendingCheckouts(
    context,
    invoices.map(({ id }) => id),
  )
  if (pendingPayments.length > 0) {
    throw new TransactionRestart(`paymentId ${pendingPayments.map(({ id }) => id).join()} is pending`, (db) =>
      Promise.all(pendingPayments.map((payment) => resolveCheckout({ ...context, db }, payment, 'cancel'))),
    )
  }
}
