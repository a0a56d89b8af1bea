import { ApiError } from '@rentlark/contract'
import { assertPayable, assertReportedPayment } from '@rentlark/domain'
import { getTableColumns } from 'drizzle-orm'
import { matchFilter, matchScope, matchSearch } from '../db/conditions'
import { fetchPage, resolveOrder } from '../db/pagination'
import { payments } from '../models/payments.model'
import type { Handler } from '../routes/handler'
import { cancelPendingCheckout } from '../services/checkout-results.service'
import { lockInvoice } from '../services/invoices.service'
import {
  finalizePayment,
  insertPayment,
  loadPayment,
  lockPayment,
  notifyOfPayment,
  receivePayment,
} from '../services/payments.service'

export const listPayments: Handler<'listPayments'> = (context, { query }) =>
  fetchPage(context.db, query, {
    table: payments,
    columns: getTableColumns(payments),
    where: [
      matchScope(context, payments),
      matchFilter(payments.invoiceId, query.invoiceId),
      matchFilter(payments.clientId, query.clientId),
      matchFilter(payments.method, query.method),
      matchFilter(payments.status, query.status),
      matchSearch(payments.searchText, query.search),
    ],
    order: resolveOrder(query.sort, { at: [payments.at, payments.id], amount: [payments.amount, payments.id] }),
  })

export const getPayment: Handler<'getPayment'> = (context, { params }) => loadPayment(context, params.paymentId)

const recordPayment: Handler<'createPayment'> = async (context, { body }) => {
  const invoice = await lockInvoice(context, body.invoiceId)
  assertPayable(invoice, body.amount)
  await cancelPendingCheckout(context, invoice)
  const payment = await insertPayment(context, invoice, { ...body, status: 'succeeded' })
  await receivePayment(context, invoice, payment)
  return payment
}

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

export const createPayment: Handler<'createPayment'> = (context, input) =>
  (context.membership.role === 'manager' ? recordPayment : reportPayment)(context, input)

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
