import { ApiError } from '@rentlark/contract'
import {
  addDays,
  assertInvoiceable,
  composeInvoice,
  formatInvoiceNumber,
  getBilledStatus,
  type InvoiceContent,
  type IsoDate,
} from '@rentlark/domain'
import { and, eq, inArray, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { isConstraintViolation } from '../db/errors'
import { getSingleRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { selectClientName } from '../models/client-name'
import { invoiceCounters, INVOICE_NUMBER_CONSTRAINT, invoices, type InvoiceRow } from '../models/invoices.model'
import { memberships } from '../models/memberships.model'
import { recordAuditEvent } from './audit.service'
import { BILLED_DOCUMENTS } from './billing.service'
import { BOOKING_RECORD_COLUMNS, type BookingRecord } from './bookings.service'
import { describeInvoice, saveInvoiceChanges, type CurrentInvoice } from './invoices.service'
import { enqueueNotification } from './notifications.service'

/** Returns what the next invoice of each booking would hold, by booking id. */
const loadInvoiceContents = async (
  context: BusinessContext,
  bookingIds: string[],
): Promise<Map<string, InvoiceContent>> => {
  const { name, legalName, address, email, phone } = memberships
  const rows = await context.db
    .select({
      ...BOOKING_RECORD_COLUMNS,
      client: { name, legalName, address, email, phone },
      documents: BILLED_DOCUMENTS,
    })
    .from(bookings)
    .innerJoin(memberships, eq(memberships.id, bookings.clientId))
    .where(and(inArray(bookings.id, bookingIds), matchScope(context, bookings)))
  return new Map(
    rows.map(({ client, documents, ...booking }) => [
      booking.id,
      composeInvoice({ business: context.business, client, booking, documents }),
    ]),
  )
}

/** Throws `nothing_to_invoice` unless the booking has an unbilled amount. */
const loadInvoiceableContent = async (context: BusinessContext, bookingId: string): Promise<InvoiceContent> => {
  const content = getSingleRow([...(await loadInvoiceContents(context, [bookingId])).values()])
  assertInvoiceable(content)
  return content
}

const getDefaultDueDate = ({ business, today }: BusinessContext): IsoDate => addDays(today, business.paymentTermDays)

const getDraftDueDate = (context: BusinessContext, draft: InvoiceRow): IsoDate =>
  draft.hasFixedDueDate ? draft.dueDate : getDefaultDueDate(context)

/** Returns `rows` with each draft as it would be issued now. Stores nothing. */
export const recomputeDrafts = async (context: BusinessContext, rows: InvoiceRow[]): Promise<CurrentInvoice[]> => {
  const bookingIds = rows.filter(({ status }) => status === 'draft').map(({ bookingId }) => bookingId)
  if (bookingIds.length === 0) {
    return rows
  }
  const contents = await loadInvoiceContents(context, bookingIds)
  return rows.map((row) =>
    row.status === 'draft' ? { ...row, ...contents.get(row.bookingId), dueDate: getDraftDueDate(context, row) } : row,
  )
}

/** Creates the draft of a locked booking, or recomputes the draft that it has. */
export const saveDraft = async (
  context: BusinessContext,
  booking: BookingRecord,
  dueDate: IsoDate | undefined,
): Promise<InvoiceRow> => {
  const { db, business, now } = context
  const fields = {
    ...(await loadInvoiceableContent(context, booking.id)),
    ...(dueDate && { dueDate, hasFixedDueDate: true }),
  }
  const [existingDraft] = await db
    .select()
    .from(invoices)
    .where(and(eq(invoices.bookingId, booking.id), eq(invoices.status, 'draft')))
  if (existingDraft) {
    await recordAuditEvent(context, { ...describeInvoice(existingDraft), action: 'updated' })
    return saveInvoiceChanges(context, existingDraft, { dueDate: getDraftDueDate(context, existingDraft), ...fields })
  }
  const draft = getSingleRow(
    await db
      .insert(invoices)
      .values({
        businessId: business.id,
        bookingId: booking.id,
        bookingNumber: booking.number,
        clientId: booking.clientId,
        clientName: selectClientName(booking.clientId),
        dueDate: getDefaultDueDate(context),
        createdAt: now,
        ...fields,
      })
      .returning(),
  )
  await recordAuditEvent(context, { ...describeInvoice(draft), action: 'created' })
  return draft
}

/** The counter row stays locked until the commit, so no other lock may be requested after it. */
const takeInvoiceNumber = async ({ db, business }: BusinessContext): Promise<string> => {
  const { lastValue } = getSingleRow(
    await db
      .insert(invoiceCounters)
      .values({ businessId: business.id, lastValue: 1 })
      .onConflictDoUpdate({
        target: invoiceCounters.businessId,
        set: { lastValue: sql`${invoiceCounters.lastValue} + 1` },
      })
      .returning(),
  )
  return formatInvoiceNumber(business.invoicePrefix, lastValue)
}

/** Recomputes, numbers and issues a draft whose booking is locked. */
export const issueDraft = async (context: BusinessContext, draft: InvoiceRow): Promise<InvoiceRow> => {
  const content = await loadInvoiceableContent(context, draft.bookingId)
  const number = await takeInvoiceNumber(context)
  const invoice = await saveInvoiceChanges(context, draft, {
    ...content,
    number,
    status: getBilledStatus({ total: content.total, paid: 0 }),
    issueDate: context.today,
    dueDate: getDraftDueDate(context, draft),
  }).catch((error: unknown) => {
    // Prefix "A1" with counter 1 and prefix "A" with counter 10001 give the same number.
    throw isConstraintViolation(error, INVOICE_NUMBER_CONSTRAINT)
      ? new ApiError('invalid_transition', `number ${number} already exists`, { reason: 'invoice_number_taken' })
      : error
  })
  await recordAuditEvent(context, { ...describeInvoice(invoice), action: 'issued' })
  await enqueueNotification(context, {
    recipient: { clientId: invoice.clientId },
    type: 'invoice_issued',
    recordId: invoice.id,
    params: { invoiceNumber: number, amount: invoice.total, dueDate: invoice.dueDate },
  })
  return invoice
}
