import { ApiError } from '@rentlark/contract'
import { getDefaultRefundMethod } from '@rentlark/domain'
import { getTableColumns } from 'drizzle-orm'
import { matchDateRange, matchFilter, matchScope, matchSearch } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { IDEMPOTENCY_HEADER } from '../middlewares/idempotency'
import { refunds } from '../models/refunds.model'
import type { Handler, StagedHandler } from '../routes/handler'
import { reserveCardRefund, sendCardRefund } from '../services/card-refunds.service'
import { loadPayment, lockPayment } from '../services/payments.service'
import { applyRefund, insertRefund, loadRefund } from '../services/refunds.service'

export const listRefunds: Handler<'listRefunds'> = (context, { query }) =>
  fetchPage(context.db, query, {
    table: refunds,
    columns: getTableColumns(refunds),
    where: [
      matchScope(context, refunds),
      matchFilter(refunds.invoiceId, query.invoiceId),
      matchFilter(refunds.clientId, query.clientId),
      matchFilter(refunds.status, query.status),
      matchDateRange(refunds.refundDate, query),
      matchSearch(refunds.searchText, query.search),
    ],
    order: { keys: [refunds.at, refunds.id], isDescending: true },
  })

export const createRefund: StagedHandler<'createRefund'> = async (context, { body, http }) => {
  const payment = await loadPayment(context, body.paymentId)
  const { amount, method = getDefaultRefundMethod(payment), reference } = body
  if (method === 'card') {
    const idempotencyKey = http.request.get(IDEMPOTENCY_HEADER)
    const requestKey = idempotencyKey ? `${(context.apiKey ?? context.membership).id}:${idempotencyKey}` : null
    const pendingRefund = await reserveCardRefund(context, payment, { amount, method, reference, requestKey })
    const refund = await sendCardRefund(context, pendingRefund)
    return async () => refund
  }
  return async (transaction) => {
    const lockedPayment = await lockPayment(transaction, payment)
    const refund = await insertRefund(transaction, lockedPayment, { amount, method, reference })
    await applyRefund(transaction, lockedPayment, refund)
    return refund
  }
}

export const cancelRefund: StagedHandler<'cancelRefund'> = async (context, { params }) => {
  const pendingRefund = await loadRefund(context, params.refundId)
  if (pendingRefund.status !== 'pending') {
    throw new ApiError('invalid_transition', `a refund in status ${pendingRefund.status} cannot be cancelled`)
  }
  const refund = await sendCardRefund(context, pendingRefund, 'cancelled')
  if (refund.status === 'pending') {
    throw new ApiError('service_unavailable', `a processor call for refundId ${refund.id} is in flight; retry later`, {
      reason: 'card_processor_failed',
    })
  }
  return async () => refund
}
