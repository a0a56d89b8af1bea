import { assertPayable } from '@rentlark/domain'
import type { BusinessContext } from '../context'
import type { InvoiceRow } from '../models/invoices.model'
import type { PaymentRow } from '../models/payments.model'
import { cancelPendingCheckout } from './checkout-results.service'
import { insertPayment, receivePayment, type NewPayment } from './payments.service'

/** Records money that has arrived for a locked invoice. */
export const recordPayment = async (
  context: BusinessContext,
  invoice: InvoiceRow,
  fields: Omit<NewPayment, 'status'>,
): Promise<PaymentRow> => {
  assertPayable(invoice, fields.amount)
  await cancelPendingCheckout(context, invoice)
  const payment = await insertPayment(context, invoice, { ...fields, status: 'succeeded' })
  await receivePayment(context, invoice, payment)
  return payment
}
