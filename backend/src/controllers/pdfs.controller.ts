import { ApiError } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { createFieldError, requireRow } from '../errors'
import { renderInvoice } from '../pdf/invoice'
import { renderItemLabels } from '../pdf/item-labels'
import { renderPackingList } from '../pdf/packing-list'
import { renderReceipt } from '../pdf/receipt'
import type { Handler } from '../routes/handler'
import { loadBooking } from '../services/bookings.service'
import { loadPayment } from '../services/payments.service'
import { getInvoice } from './invoices.controller'
import { getItem, listItems } from './items.controller'

export const getInvoicePdf: Handler<'getInvoicePdf'> = async (context, input) =>
  renderInvoice(context, await getInvoice(context, input), context.user.language)

export const getReceiptPdf: Handler<'getReceiptPdf'> = async (context, { params }) => {
  const payment = await loadPayment(context, params.paymentId)
  if (payment.status !== 'succeeded' && payment.status !== 'reversed') {
    throw new ApiError('not_found', `paymentId ${payment.id} has status ${payment.status}, and so no receipt`)
  }
  return renderReceipt(context, payment, context.user.language)
}

export const getPackingListPdf: Handler<'getPackingListPdf'> = async (context, { params }) =>
  renderPackingList(context, await loadBooking(context, params.bookingId), context.user.language)

export const getItemLabelsPdf: Handler<'getItemLabelsPdf'> = async (context, input) => {
  const { itemId, ...filters } = input.query
  const limit = LIMITS.labelCount
  const { data: items, nextCursor } = itemId
    ? {
        data: [await getItem(context, { ...input, params: { ...input.params, itemId }, query: undefined })],
        nextCursor: null,
      }
    : await listItems(context, { ...input, query: { ...filters, limit } })
  if (nextCursor) {
    throw createFieldError('search', 'too_many', `filters must match at most ${limit} items`, limit)
  }
  requireRow(items, 'an item that matches the filters')
  return renderItemLabels(context, items, context.user.language)
}
