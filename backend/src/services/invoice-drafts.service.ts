import { addDays, assertInvoiceable, composeInvoice, type InvoiceContent, type IsoDate } from '@rentlark/domain'
import { eq, getTableColumns, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { buildJsonObject } from '../db/json-rows'
import { prepareInsert } from '../db/row-writes'
import { prepareSelect } from '../db/rows'
import { requireRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { CLIENT_NAME } from '../models/client-name'
import { invoices, type InvoiceRow } from '../models/invoices.model'
import { memberships } from '../models/memberships.model'
import { recordAuditEvent } from './audit.service'
import { BILLED_DOCUMENTS, type BilledInvoice } from './billing.service'
import { acquireBookingLock, BOOKING_RECORD_COLUMNS, type BookingRecord } from './bookings.service'
import { describeInvoice, saveInvoiceChanges, type CurrentInvoice } from './invoices.service'
import { matchIds } from './item-usage.service'

/** What a booking's next invoice or credit note would hold, and what it follows from. */
export interface NextDocument {
  booking: BookingRecord
  documents: BilledInvoice[]
  /** The count of the booking's numbered documents, void ones included. */
  issueIndex: number
  content: InvoiceContent
}

export type InvoiceFields = InvoiceContent & Pick<InvoiceRow, 'dueDate'> & Partial<InvoiceRow>

const { name, legalName, address, email, phone, taxId } = memberships

const selectBilledBookings = prepareSelect('select_billed_bookings', {
  table: bookings,
  columns: {
    ...BOOKING_RECORD_COLUMNS,
    client: buildJsonObject({ name, legalName, address, email, phone, taxId }),
    documents: BILLED_DOCUMENTS,
    issueIndex: sql<number>`(select count(${invoices.number}) from ${invoices} where ${eq(invoices.bookingId, bookings.id)})`,
  },
  joins: [[memberships, eq(memberships.id, bookings.clientId)]],
  where: [matchIds(bookings.id, sql.placeholder('bookingIds')), eq(bookings.businessId, sql.placeholder('businessId'))],
})

const selectDrafts = prepareSelect('select_drafts', {
  table: invoices,
  columns: getTableColumns(invoices),
  where: [eq(invoices.bookingId, sql.placeholder('bookingId')), sql`${invoices.status} = 'draft'`],
})

const insertInvoiceRow = prepareInsert(invoices, { clientName: CLIENT_NAME })

const loadNextDocuments = async (
  { db, business, today }: BusinessContext,
  bookingIds: string[],
  asOf = today,
): Promise<NextDocument[]> =>
  (await selectBilledBookings(db, { bookingIds, businessId: business.id })).map((booking) => {
    const { client, documents, issueIndex } = booking
    return { booking, documents, issueIndex, content: composeInvoice({ business, client, booking, documents }, asOf) }
  })

/** Throws 404 unless the booking is the business's. */
export const loadNextDocument = async (
  context: BusinessContext,
  bookingId: string,
  asOf?: IsoDate,
): Promise<NextDocument> => requireRow(await loadNextDocuments(context, [bookingId], asOf), `bookingId ${bookingId}`)

/** Like `loadNextDocument`, after locking the booking. */
export const lockNextDocument = async (context: BusinessContext, bookingId: string): Promise<NextDocument> => {
  await acquireBookingLock(context, bookingId)
  return loadNextDocument(context, bookingId)
}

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

export const findDraft = async ({ db }: BusinessContext, bookingId: string): Promise<InvoiceRow | undefined> =>
  (await selectDrafts(db, { bookingId }))[0]

export const insertInvoice = (
  { db, now }: BusinessContext,
  { id: bookingId, number: bookingNumber, businessId, clientId }: BookingRecord,
  fields: InvoiceFields,
): Promise<InvoiceRow> =>
  insertInvoiceRow(db, { ...fields, businessId, bookingId, bookingNumber, clientId, createdAt: now })

/** Creates the draft of a locked booking, or recomputes the draft that it has. */
export const saveDraft = async (
  context: BusinessContext,
  { booking, content }: NextDocument,
  dueDate: IsoDate | undefined,
): Promise<InvoiceRow> => {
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
