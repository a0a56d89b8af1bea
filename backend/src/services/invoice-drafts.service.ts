import { addDays, assertInvoiceable, composeInvoice, type InvoiceContent, type IsoDate } from '@rentlark/domain'
import { and, eq, inArray } from 'drizzle-orm'
import type { PgInsertValue, PgUpdateSetSource } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { getSingleRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { selectClientName } from '../models/client-name'
import { invoices, type InvoiceRow } from '../models/invoices.model'
import { memberships } from '../models/memberships.model'
import { recordAuditEvent } from './audit.service'
import { BILLED_DOCUMENTS, type BilledInvoice } from './billing.service'
import { BOOKING_RECORD_COLUMNS, type BookingRecord } from './bookings.service'
import { describeInvoice, saveInvoiceChanges, type CurrentInvoice } from './invoices.service'

/** What a booking's next invoice or credit note would hold, and what it follows from. */
export interface NextDocument {
  booking: BookingRecord
  documents: BilledInvoice[]
  content: InvoiceContent
}

export type InvoiceFields = InvoiceContent &
  Pick<InvoiceRow, 'dueDate'> &
  PgUpdateSetSource<typeof invoices> &
  Partial<PgInsertValue<typeof invoices>>

const loadNextDocuments = async (
  context: BusinessContext,
  bookingIds: string[],
  asOf = context.today,
): Promise<NextDocument[]> => {
  const { name, legalName, address, email, phone, taxId } = memberships
  const rows = await context.db
    .select({
      ...BOOKING_RECORD_COLUMNS,
      client: { name, legalName, address, email, phone, taxId },
      documents: BILLED_DOCUMENTS,
    })
    .from(bookings)
    .innerJoin(memberships, eq(memberships.id, bookings.clientId))
    .where(and(inArray(bookings.id, bookingIds), matchScope(context, bookings)))
  return rows.map(({ client, documents, ...booking }) => ({
    booking,
    documents,
    content: composeInvoice({ business: context.business, client, booking, documents }, asOf),
  }))
}

export const loadNextDocument = async (
  context: BusinessContext,
  bookingId: string,
  asOf?: IsoDate,
): Promise<NextDocument> => getSingleRow(await loadNextDocuments(context, [bookingId], asOf))

export const getDraftDueDate = ({ business, today }: BusinessContext, draft: InvoiceRow | undefined): IsoDate =>
  draft?.hasFixedDueDate ? draft.dueDate : addDays(today, business.paymentTermDays)

/** Returns `rows` with each draft as it would be issued now. Stores nothing. */
export const recomputeDrafts = async (context: BusinessContext, rows: InvoiceRow[]): Promise<CurrentInvoice[]> => {
  const bookingIds = rows.filter(({ status }) => status === 'draft').map(({ bookingId }) => bookingId)
  if (bookingIds.length === 0) {
    return rows
  }
  const nextDocuments = await loadNextDocuments(context, bookingIds)
  const contents = new Map(nextDocuments.map(({ booking, content }) => [booking.id, content]))
  return rows.map((row) =>
    row.status === 'draft' ? { ...row, ...contents.get(row.bookingId), dueDate: getDraftDueDate(context, row) } : row,
  )
}

export const findDraft = async ({ db }: BusinessContext, bookingId: string): Promise<InvoiceRow | undefined> => {
  const [draft] = await db
    .select()
    .from(invoices)
    .where(and(eq(invoices.bookingId, bookingId), eq(invoices.status, 'draft')))
  return draft
}

export const insertInvoice = async (
  { db, now }: BusinessContext,
  { id: bookingId, number: bookingNumber, businessId, clientId }: BookingRecord,
  fields: InvoiceFields,
): Promise<InvoiceRow> =>
  getSingleRow(
    await db
      .insert(invoices)
      .values({
        ...fields,
        businessId,
        bookingId,
        bookingNumber,
        clientId,
        clientName: selectClientName(clientId),
        createdAt: now,
      })
      .returning(),
  )

/** Creates the draft of a locked booking, or recomputes the draft that it has. */
export const saveDraft = async (
  context: BusinessContext,
  booking: BookingRecord,
  dueDate: IsoDate | undefined,
): Promise<InvoiceRow> => {
  const { content } = await loadNextDocument(context, booking.id)
  assertInvoiceable(content)
  const existingDraft = await findDraft(context, booking.id)
  const fields = {
    ...content,
    ...(dueDate ? { dueDate, hasFixedDueDate: true } : { dueDate: getDraftDueDate(context, existingDraft) }),
  }
  const draft = await (existingDraft
    ? saveInvoiceChanges(context, existingDraft, fields)
    : insertInvoice(context, booking, fields))
  await recordAuditEvent(context, { ...describeInvoice(draft), action: existingDraft ? 'updated' : 'created' })
  return draft
}
