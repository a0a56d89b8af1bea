import type { InvoiceDetail } from '@rentlark/contract'
import { calculateBalance, isInvoiceOverdue } from '@rentlark/domain'
import { eq, sql, type SQL } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { getSingleRow, requireRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { invoices, type InvoiceRow } from '../models/invoices.model'
import type { AuditSubject } from './audit.service'

/** A stored invoice, or a draft that is recomputed from its booking. */
export type CurrentInvoice = InvoiceRow & { isInvoiceable?: boolean }

/** Matches the invoices that the caller may read. A client never reads a draft. */
export const matchVisibleInvoices = (context: BusinessContext): SQL =>
  context.membership?.role === 'client'
    ? sql`${matchScope(context, invoices)} and ${invoices.status} <> 'draft'`
    : matchScope(context, invoices)

const matchInvoice = (context: BusinessContext, invoiceId: string): SQL =>
  sql`${eq(invoices.id, invoiceId)} and ${matchVisibleInvoices(context)}`

/** Returns an invoice that the caller may read, or throws 404. */
export const loadInvoice = async (context: BusinessContext, invoiceId: string): Promise<InvoiceRow> =>
  requireRow(await context.db.select().from(invoices).where(matchInvoice(context, invoiceId)), `invoiceId ${invoiceId}`)

/** Like `loadInvoice`, after locking the invoice's booking. That lock guards all of a booking's invoices and payments. */
export const lockInvoice = async (context: BusinessContext, invoiceId: string): Promise<InvoiceRow> => {
  const { db } = context
  const bookingId = db.select({ id: invoices.bookingId }).from(invoices).where(matchInvoice(context, invoiceId))
  await db.select({ id: bookings.id }).from(bookings).where(eq(bookings.id, bookingId)).for('no key update')
  return loadInvoice(context, invoiceId)
}

export const saveInvoiceChanges = async (
  { db }: BusinessContext,
  { id }: Pick<InvoiceRow, 'id'>,
  changes: PgUpdateSetSource<typeof invoices>,
): Promise<InvoiceRow> => getSingleRow(await db.update(invoices).set(changes).where(eq(invoices.id, id)).returning())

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
