import { ApiError } from '@rentlark/contract'
import { and, eq, isNull, lt, or } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { runTransaction } from '../db/transaction'
import type { PaymentRow } from '../models/payments.model'
import { refunds, type RefundRow } from '../models/refunds.model'
import { createProcessorClient } from '../payment/processor-client'
import { loadPayment, lockPayment } from './payments.service'
import { applyRefund, auditRefund, insertRefund, loadRefund, type NewRefund } from './refunds.service'

/** After this time, the replica that started a call is considered to have crashed. */
const CALL_LEASE_MS = 10 * 60_000

/** Commits a pending refund, or returns the refund that an earlier request with the same `requestKey` committed. */
export const reserveCardRefund = (
  context: BusinessContext,
  payment: PaymentRow,
  fields: NewRefund,
): Promise<RefundRow> =>
  runTransaction(context, async (transaction) => {
    const lockedPayment = await lockPayment(transaction, payment)
    const [earlierRefund] = fields.requestKey
      ? await transaction.db
          .select()
          .from(refunds)
          .where(and(eq(refunds.paymentId, payment.id), eq(refunds.requestKey, fields.requestKey)))
      : []
    const refund = earlierRefund ?? (await insertRefund(transaction, lockedPayment, fields))
    if (!context.cardProcessor) {
      throw new ApiError('card_payments_unavailable', `paymentId ${payment.id} has no card processor to refund it`)
    }
    return refund
  })

const updatePendingRefund = async (
  { db }: BusinessContext,
  { id }: RefundRow,
  update: Partial<typeof refunds.$inferInsert>,
  condition?: ReturnType<typeof or>,
): Promise<RefundRow | undefined> => {
  const [refund] = await db
    .update(refunds)
    .set(update)
    .where(and(eq(refunds.id, id), eq(refunds.status, 'pending'), condition))
    .returning()
  return refund
}

/** Returns the processor's reference, or null after a failure, which the processor client logs. */
const requestRefund = async (
  context: BusinessContext,
  { providerRef }: PaymentRow,
  { id: refundId, businessId, amount }: RefundRow,
): Promise<string | null> =>
  context.cardProcessor && providerRef
    ? createProcessorClient(context)
        .createRefund({ businessId, providerRef, refundId, amount })
        .then(
          (result) => result.providerRef,
          () => null,
        )
    : null

/**
 * Sends a pending refund to the processor, unless another call is in flight, and returns it as it then is. After a
 * failure it has `statusOnFailure`. `context` must have no open transaction.
 */
export const sendCardRefund = async (
  context: BusinessContext,
  refund: RefundRow,
  statusOnFailure: 'pending' | 'cancelled' = 'pending',
): Promise<RefundRow> => {
  const { now, today } = context
  const isIdle = or(isNull(refunds.callStartedAt), lt(refunds.callStartedAt, now - CALL_LEASE_MS))
  if (await updatePendingRefund(context, refund, { callStartedAt: now }, isIdle)) {
    const payment = await loadPayment(context, refund.paymentId)
    const providerRef = await requestRefund(context, payment, refund)
    await runTransaction(context, async (transaction) => {
      const lockedPayment = await lockPayment(transaction, payment)
      const savedRefund = await updatePendingRefund(transaction, refund, {
        callStartedAt: null,
        ...(providerRef
          ? { status: 'succeeded', providerRef, refundDate: today, at: now }
          : { status: statusOnFailure }),
      })
      if (savedRefund?.status === 'succeeded') {
        await applyRefund(transaction, lockedPayment, savedRefund)
        await auditRefund(transaction, savedRefund, 'confirmed')
      } else if (savedRefund?.status === 'cancelled') {
        await auditRefund(transaction, savedRefund, 'cancelled')
      }
    })
  }
  return loadRefund(context, refund.id)
}
