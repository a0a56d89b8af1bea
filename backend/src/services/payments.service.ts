import type { NotificationType } from '@rentlark/contract'
import { applyPayment, type IsoDate } from '@rentlark/domain'
import { getTableColumns } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { identifyRecord, matchIdentifiedRecord } from '../db/conditions'
import { prepareInsert, prepareUpdate } from '../db/row-writes'
import { prepareSelect } from '../db/rows'
import { deferStatement } from '../db/transaction'
import { createFieldError, requireRow } from '../errors'
import { CLIENT_NAME } from '../models/client-name'
import type { InvoiceRow } from '../models/invoices.model'
import { payments, type PaymentRow } from '../models/payments.model'
import { diffFields, recordAuditEvent, type AuditEvent, type AuditSubject } from './audit.service'
import { lockInvoice, saveInvoiceChanges } from './invoices.service'
import { enqueueNotification, type NotificationInput } from './notifications.service'
import { getInstantOnDate } from './time-zones.service'

export type NewPayment = Pick<
  typeof payments.$inferInsert,
  'id' | 'amount' | 'method' | 'status' | 'reference' | 'checkoutStatus' | 'returnUrl'
> & { paymentDate?: IsoDate }

export interface LockedPayment {
  invoice: InvoiceRow
  payment: PaymentRow
}

type PaymentUpdate = Partial<Pick<PaymentRow, 'status' | 'checkoutStatus' | 'refunded' | 'reversalReason'>>

const describePayment = ({ id, invoiceNumber, invoiceId, bookingId }: PaymentRow): AuditSubject => ({
  recordType: 'payment',
  recordId: id,
  recordLabel: invoiceNumber,
  parentIds: [invoiceId, bookingId],
})

const selectPayment = prepareSelect('select_payment', {
  table: payments,
  columns: getTableColumns(payments),
  where: [matchIdentifiedRecord(payments)],
})

const insertPaymentRow = prepareInsert(payments, { clientName: CLIENT_NAME })
const updatePaymentRow = prepareUpdate(payments)

/** Returns a payment that the caller may read, or throws 404. */
export const loadPayment = async (context: BusinessContext, paymentId: string): Promise<PaymentRow> =>
  requireRow(await selectPayment(context.db, identifyRecord(context, paymentId)), `paymentId ${paymentId}`)

/** Returns a payment and its invoice as they are under the lock of their booking. */
export const lockPayment = async (context: BusinessContext, { id, invoiceId }: PaymentRow): Promise<LockedPayment> => ({
  invoice: await lockInvoice(context, invoiceId),
  payment: await loadPayment(context, id),
})

/** Adds a payment to a locked, issued invoice, without changing the invoice. */
export const insertPayment = async (
  context: BusinessContext,
  { id: invoiceId, number, businessId, bookingId, clientId }: InvoiceRow,
  { paymentDate = context.today, ...fields }: NewPayment,
): Promise<PaymentRow> => {
  const { business, today, now } = context
  if (paymentDate > today) {
    throw createFieldError('paymentDate', 'in_future', `date must not be after ${today}`)
  }
  const payment = await insertPaymentRow(context.db, {
    ...fields,
    businessId,
    invoiceId,
    invoiceNumber: number ?? '',
    bookingId,
    clientId,
    paymentDate,
    at: paymentDate === today ? now : getInstantOnDate(paymentDate, business.timeZone),
  })
  const { amount, method, status } = payment
  const changes = diffFields<Partial<PaymentRow>>({}, { amount, method, status })
  await recordAuditEvent(context, { ...describePayment(payment), action: 'created', changes })
  return payment
}

export const savePaymentChanges = async (
  { db }: BusinessContext,
  { id }: PaymentRow,
  update: PaymentUpdate,
): Promise<void> => {
  await deferStatement(db, updatePaymentRow(db, { ...update, id }))
}

/** Gives a payment its final status. */
export const finalizePayment = async (
  context: BusinessContext,
  payment: PaymentRow,
  update: PaymentUpdate,
  action: AuditEvent['action'],
): Promise<PaymentRow> => {
  await savePaymentChanges(context, payment, update)
  await recordAuditEvent(context, { ...describePayment(payment), action, changes: diffFields(payment, update) })
  return { ...payment, ...update }
}

export const notifyOfPayment = (
  context: BusinessContext,
  {
    invoiceId,
    invoiceNumber,
    clientName,
    amount,
  }: Pick<PaymentRow, 'invoiceId' | 'invoiceNumber' | 'clientName' | 'amount'>,
  type: NotificationType,
  recipient: NotificationInput['recipient'],
  params?: NotificationInput['params'],
): Promise<void> =>
  enqueueNotification(context, {
    recipient,
    type,
    recordId: invoiceId,
    params: { invoiceNumber, clientName, amount, ...params },
  })

/** Adds a succeeded payment to the paid amount of its locked invoice, and notifies both parties. */
export const receivePayment = async (
  context: BusinessContext,
  invoice: InvoiceRow,
  payment: PaymentRow,
): Promise<void> => {
  await saveInvoiceChanges(context, invoice, applyPayment(invoice, payment.amount))
  await notifyOfPayment(context, payment, 'payment_received', { clientId: payment.clientId }, { paymentId: payment.id })
  if (payment.method === 'card') {
    await notifyOfPayment(context, payment, 'payment_received', 'managers')
  }
}
