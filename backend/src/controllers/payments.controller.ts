import { ApiError } from '@rentlark/contract'
import { adjustInvoice, assertPayable, assertReportedPayment, assertReversible } from '@rentlark/domain'
import { getTableColumns } from 'drizzle-orm'
import { matchDateRange, matchFilter, matchScope, matchSearch } from '../db/conditions'
import { resolveOrder } from '../db/pagination'
import { fetchSearchPage } from '../db/search-pages'
import { payments } from '../models/payments.model'
import type { Handler } from '../routes/handler'
import { loadBooking } from '../services/bookings.service'
import { cancelPendingCheckout } from '../services/checkout-results.service'
import { recordDepositTransaction } from '../services/deposits.service'
import { lockInvoice, saveInvoiceChanges } from '../services/invoices.service'
import { recordPayment } from '../services/manual-payments.service'
import {
  finalizePayment,
  insertPayment,
  loadPayment,
  lockPayment,
  notifyOfPayment,
  receivePayment,
} from '../services/payments.service'
import { assertNoPendingRefund } from '../services/refunds.service'

export const listPayments: Handler<'listPayments'> = (context, { query }) =>
  fetchSearchPage(context.db, query, {
    table: payments,
    columns: getTableColumns(payments),
    where: [
      matchScope(context, payments),
      matchFilter(payments.invoiceId, query.invoiceId),
      matchFilter(payments.clientId, query.clientId),
      matchFilter(payments.method, query.method),
      matchFilter(payments.status, query.status),
      matchDateRange(payments.paymentDate, query),
    ],
    searchCondition: matchSearch(payments.searchText, query.search),
    order: resolveOrder(query.sort, { at: [payments.at, payments.id], amount: [payments.amount, payments.id] }),
  })

export const getPayment: Handler<'getPayment'> = (context, { params }) => loadPayment(context, params.paymentId)

/** A client's "I've paid". It leaves the balance and a pending checkout as they are. */
const reportPayment: Handler<'createPayment'> = async (context, { body }) => {
  const invoice = await lockInvoice(context, body.invoiceId)
  if (body.method !== 'transfer') {
    throw new ApiError('forbidden', `role client may not create a payment with method ${body.method}`)
  }
  assertPayable(invoice, body.amount)
  const payment = await insertPayment(context, invoice, { ...body, status: 'pending' })
  await notifyOfPayment(context, payment, 'payment_reported', 'managers')
  return payment
}

export const createPayment: Handler<'createPayment'> = async (context, input) =>
  context.membership.role === 'manager'
    ? recordPayment(context, await lockInvoice(context, input.body.invoiceId), input.body)
    : reportPayment(context, input)

export const confirmPayment: Handler<'confirmPayment'> = async (context, { params }) => {
  const { invoice, payment } = await lockPayment(context, await loadPayment(context, params.paymentId))
  assertReportedPayment(payment)
  assertPayable(invoice, payment.amount)
  await cancelPendingCheckout(context, invoice)
  await receivePayment(context, invoice, payment)
  return finalizePayment(context, payment, { status: 'succeeded' }, 'confirmed')
}

export const rejectPayment: Handler<'rejectPayment'> = async (context, { params }) => {
  const { payment } = await lockPayment(context, await loadPayment(context, params.paymentId))
  assertReportedPayment(payment)
  await notifyOfPayment(context, payment, 'payment_rejected', { clientId: payment.clientId })
  return finalizePayment(context, payment, { status: 'failed' }, 'rejected')
}

export const reversePayment: Handler<'reversePayment'> = async (context, { params, body }) => {
  const { invoice, payment } = await lockPayment(context, await loadPayment(context, params.paymentId))
  const { amount, method, bookingId } = payment
  assertReversible(payment)
  await assertNoPendingRefund(context, invoice)
  await cancelPendingCheckout(context, invoice)
  await saveInvoiceChanges(context, invoice, adjustInvoice(invoice, { paid: -amount }))
  if (method === 'deposit') {
    await recordDepositTransaction(
      context,
      await loadBooking(context, bookingId),
      { kind: 'reversal', amount },
      payment,
    )
  }
  await notifyOfPayment(context, payment, 'payment_reversed', { clientId: payment.clientId }, { reason: body.reason })
  return finalizePayment(context, payment, { status: 'reversed', reversalReason: body.reason }, 'reversed')
}
