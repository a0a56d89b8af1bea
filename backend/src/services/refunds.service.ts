import { ApiError } from '@rentlark/contract'
import { adjustInvoice, assertRefundable, type AuditAction } from '@rentlark/domain'
import { eq, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchRecord } from '../db/conditions'
import { prepareInsert } from '../db/row-writes'
import { prepareSelect } from '../db/rows'
import { requireRow } from '../errors'
import { CLIENT_NAME } from '../models/client-name'
import type { InvoiceRow } from '../models/invoices.model'
import { refunds, type RefundRow } from '../models/refunds.model'
import { diffFields, recordAuditEvent } from './audit.service'
import { saveInvoiceChanges } from './invoices.service'
import { notifyOfPayment, savePaymentChanges, type LockedPayment } from './payments.service'

export type NewRefund = Pick<typeof refunds.$inferInsert, 'amount' | 'method' | 'reference' | 'requestKey'>

const insertRefundRow = prepareInsert(refunds, { clientName: CLIENT_NAME })

const selectPendingRefunds = prepareSelect('select_pending_refunds', {
  table: refunds,
  columns: {},
  where: [eq(refunds.invoiceId, sql.placeholder('invoiceId')), sql`${refunds.status} = 'pending'`],
})

/** Returns a refund that the caller may read, or throws 404. */
export const loadRefund = async (context: BusinessContext, refundId: string): Promise<RefundRow> =>
  requireRow(
    await context.db
      .select()
      .from(refunds)
      .where(matchRecord(context, refunds, refundId)),
    `refundId ${refundId}`,
  )

export const auditRefund = (context: BusinessContext, refund: RefundRow, action: AuditAction): Promise<void> => {
  const { id, invoiceNumber, paymentId, invoiceId, bookingId, amount, method } = refund
  return recordAuditEvent(context, {
    recordType: 'refund',
    recordId: id,
    recordLabel: invoiceNumber,
    parentIds: [invoiceId, bookingId, paymentId],
    action,
    changes: diffFields<Partial<RefundRow>>({}, { amount, method }),
  })
}

/** Must precede whatever lowers a locked invoice's refund due, so that a pending refund still fits when it succeeds. */
export const assertNoPendingRefund = async ({ db }: BusinessContext, { id }: InvoiceRow): Promise<void> => {
  if ((await selectPendingRefunds(db, { invoiceId: id })).length > 0) {
    throw new ApiError('invalid_transition', `invoiceId ${id} has a pending card refund`, { reason: 'refund_pending' })
  }
}

/** Validates and adds a refund, without changing the payment or the invoice. A card refund starts as pending. */
export const insertRefund = async (
  context: BusinessContext,
  { invoice, payment }: LockedPayment,
  fields: NewRefund,
): Promise<RefundRow> => {
  assertRefundable(invoice, payment, fields)
  await assertNoPendingRefund(context, invoice)
  const { id: paymentId, businessId, invoiceId, invoiceNumber, bookingId, clientId } = payment
  const refund = await insertRefundRow(context.db, {
    ...fields,
    ...{ paymentId, businessId, invoiceId, invoiceNumber, bookingId, clientId },
    status: fields.method === 'card' ? 'pending' : 'succeeded',
    refundDate: context.today,
    at: context.now,
  })
  await auditRefund(context, refund, 'created')
  return refund
}

/** Takes a succeeded refund off its payment and its invoice, and notifies the client. */
export const applyRefund = async (
  context: BusinessContext,
  { invoice, payment }: LockedPayment,
  refund: RefundRow,
): Promise<void> => {
  await savePaymentChanges(context, payment, { refunded: payment.refunded + refund.amount })
  await saveInvoiceChanges(context, invoice, adjustInvoice(invoice, { paid: -refund.amount }))
  await notifyOfPayment(context, refund, 'payment_refunded', { clientId: refund.clientId })
}
