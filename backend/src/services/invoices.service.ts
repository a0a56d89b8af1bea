import type { InvoiceDetail } from '@rentlark/contract'
import { calculateBalance, isInvoiceOverdue } from '@rentlark/domain'
import { and, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { identifyRecord, matchIdentifiedRecord, matchScope } from '../db/conditions'
import { prepareUpdate } from '../db/row-writes'
import { buildSelect, prepareSelect } from '../db/rows'
import { deferStatement } from '../db/transaction'
import { requireRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { invoices, type InvoiceRow } from '../models/invoices.model'
import type { AuditSubject } from './audit.service'

/** A stored invoice, or a draft that is recomputed from its booking. */
export type CurrentInvoice = InvoiceRow & { isInvoiceable?: boolean }

const IS_ISSUED = sql`${invoices.status} <> 'draft'`

/** Matches the invoices that the caller may read. A client never reads a draft. */
export const matchVisibleInvoices = (context: BusinessContext): SQL | undefined =>
  and(matchScope(context, invoices), IS_ISSUED.if(context.membership?.role === 'client'))

const IDENTIFIED_INVOICE = {
  table: invoices,
  where: [matchIdentifiedRecord(invoices), sql`${sql.placeholder('callerClientId')}::uuid is null or ${IS_ISSUED}`],
}

const selectInvoice = prepareSelect('select_invoice', { ...IDENTIFIED_INVOICE, columns: getTableColumns(invoices) })

const lockBookingOfInvoice = prepareSelect(
  'lock_booking_of_invoice',
  {
    table: bookings,
    columns: {},
    where: [sql`${bookings.id} = (${buildSelect({ ...IDENTIFIED_INVOICE, columns: { id: invoices.bookingId } })})`],
  },
  sql`for no key update`,
)

const updateInvoiceRow = prepareUpdate(invoices)

/** Returns an invoice that the caller may read, or throws 404. */
export const loadInvoice = async (context: BusinessContext, invoiceId: string): Promise<InvoiceRow> =>
  requireRow(await selectInvoice(context.db, identifyRecord(context, invoiceId)), `invoiceId ${invoiceId}`)

/** Like `loadInvoice`, after locking the invoice's booking. That lock guards all of a booking's invoices and payments. */
export const lockInvoice = async (context: BusinessContext, invoiceId: string): Promise<InvoiceRow> => {
  await deferStatement(context.db, lockBookingOfInvoice(context.db, identifyRecord(context, invoiceId)))
  return loadInvoice(context, invoiceId)
}

export const saveInvoiceChanges = (
  { db }: BusinessContext,
  { id }: Pick<InvoiceRow, 'id'>,
  changes: Partial<InvoiceRow>,
): Promise<InvoiceRow> => updateInvoiceRow(db, { ...changes, id })

/** Adds the fields of the API's Invoice that are computed when read. */
export const presentInvoice = ({ today }: BusinessContext, invoice: CurrentInvoice): InvoiceDetail => ({
  ...invoice,
  balance: calculateBalance(invoice),
  isOverdue: isInvoiceOverdue(invoice, today),
  isIssuable: invoice.status === 'draft' && invoice.isInvoiceable !== false,
})

/** A draft is labelled with its booking's number. */
export const describeInvoice = ({ id, kind, number, bookingId, bookingNumber }: InvoiceRow): AuditSubject => ({
  recordType: kind,
  recordId: id,
  recordLabel: number ?? `#${bookingNumber}`,
  parentIds: [bookingId],
})
