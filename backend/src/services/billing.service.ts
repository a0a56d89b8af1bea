import { BILLED_INVOICE_STATUSES, findUnbilledDate, FINISHED_BOOKING_STATUSES, type IsoDate } from '@rentlark/domain'
import { and, eq, inArray, lt, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { buildJsonObject } from '../db/json-rows'
import { bookings } from '../models/bookings.model'
import { invoices, matchUnpaidStatus, type InvoiceRow } from '../models/invoices.model'
import { updateBookingRow, type BookingRecord } from './bookings.service'

const { id, number, status, lines, total, credited, paid } = invoices
const BILLED_COLUMNS = { id, number, status, lines, total, credited, paid }

export type BilledInvoice = Pick<InvoiceRow, keyof typeof BILLED_COLUMNS> & { number: string }

/** A column of a select from `bookings`: the `documents` argument of `summarizeBilling` and `calculateUnbilledAmount`. */
export const BILLED_DOCUMENTS = sql<BilledInvoice[]>`(
  select coalesce(json_agg(${buildJsonObject(BILLED_COLUMNS)} order by ${invoices.issueIndex}), '[]')
  from ${invoices}
  where ${and(eq(invoices.bookingId, bookings.id), inArray(invoices.status, BILLED_INVOICE_STATUSES))}
)`

/** Stores `billedAmount` and `unbilledFrom` of a locked booking, after a change to its documents or its charges. */
export const saveBillingProgress = (context: BusinessContext, booking: BookingRecord): Promise<void> =>
  updateBookingRow(context, booking.id, {
    billedAmount: booking.billedAmount,
    unbilledFrom: findUnbilledDate(booking, context.today),
  })

/** What a client owes on all invoices, less the refunds due to them. */
export const selectClientBalance = (clientId: SQLWrapper): SQL<number> =>
  sql`(
    select coalesce(sum(${invoices.balance}), 0) from ${invoices}
    where ${eq(invoices.clientId, clientId)} and ${invoices.balance} <> 0
  )`.mapWith(Number)

// The constants of the conditions below are literals, which PostgreSQL matches to partial indexes.

/** The SQL form of `isInvoiceOverdue`, within the context's business. */
export const matchOverdueInvoices = ({ business, today }: BusinessContext): SQL =>
  sql`(${eq(invoices.businessId, business.id)} and ${matchUnpaidStatus(invoices.status)} and ${lt(invoices.dueDate, today)})`

export const HAS_REFUND_DUE = sql`${invoices.balance} < 0`

export const HAS_DEPOSIT = sql`${bookings.depositBalance} > 0`

export const IS_FINISHED = inArray(bookings.status, FINISHED_BOOKING_STATUSES).inlineParams()

/** Matches the bookings that need an invoice or a credit note. */
export const matchUnbilledBookings = (today: IsoDate): SQL => lte(bookings.unbilledFrom, today)
