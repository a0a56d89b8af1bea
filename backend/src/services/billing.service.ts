import { BILLED_INVOICE_STATUSES } from '@rentlark/domain'
import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { bookings } from '../models/bookings.model'
import { invoices, matchUnpaidStatus, type InvoiceRow } from '../models/invoices.model'

export type BilledInvoice = Pick<InvoiceRow, 'lines' | 'total' | 'paid'>

/** A column of a select from `bookings`: the `documents` argument of `summarizeBilling` and `calculateUnbilledAmount`. */
export const BILLED_DOCUMENTS = sql<BilledInvoice[]>`(
  select coalesce(
    json_agg(
      json_build_object('lines', ${invoices.lines}, 'total', ${invoices.total}, 'paid', ${invoices.paid})
      order by ${invoices.createdAt}
    ),
    '[]'
  )
  from ${invoices}
  where ${and(eq(invoices.bookingId, bookings.id), inArray(invoices.status, BILLED_INVOICE_STATUSES))}
)`

/** The SQL form of `isInvoiceOverdue`, within the context's business. */
export const matchOverdueInvoices = ({ business, today }: BusinessContext): SQL =>
  sql`(${eq(invoices.businessId, business.id)} and ${matchUnpaidStatus(invoices.status)} and ${lt(invoices.dueDate, today)})`
