import type { BookingReport, BookingReportQuery } from '@rentlark/contract'
import { eq, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { MemberContext } from '../context'
import { identifyRecord, matchFilter, matchIdentifiedRecord, matchScope } from '../db/conditions'
import { precompile, prepareSelect } from '../db/rows'
import { createFieldError, requireRow } from '../errors'
import { bookings } from '../models/bookings.model'
import type { incidents } from '../models/incidents.model'
import type { inspections } from '../models/inspections.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import { recordAuditEvent, type AuditSubject } from './audit.service'
import { loadBooking } from './bookings.service'
import { attachMedia } from './media.service'

// The steps that incidents and inspections share.

type ReportTable = typeof incidents | typeof inspections
type ReportType = 'incident' | 'inspection'

const selectName = <Name>(table: typeof items | typeof memberships, id: PgColumn): SQL<Name> =>
  precompile(sql<Name>`(select ${table.name} from ${table} where ${eq(table.id, id)})`)

/** Joins in place of the subqueries would take longer to plan than to execute. */
export const selectReportNames = (
  table: ReportTable,
): { [Field in 'bookingNumber' | 'clientName' | 'reporterName' | 'itemName']: SQL<BookingReport[Field]> } => ({
  bookingNumber: precompile(
    sql<number>`(select ${bookings.number} from ${bookings} where ${eq(bookings.id, table.bookingId)})`,
  ),
  clientName: selectName(memberships, table.clientId),
  reporterName: selectName(memberships, table.reporterId),
  itemName: selectName(items, table.itemId),
})

export const matchReportFilters = (
  context: MemberContext,
  table: ReportTable,
  query: BookingReportQuery,
): (SQL | undefined)[] => [
  matchScope(context, table),
  matchFilter(table.bookingId, query.bookingId),
  matchFilter(table.clientId, query.clientId),
  matchFilter(table.itemId, query.itemId),
]

const selectItemName = prepareSelect('select_item_name', {
  table: items,
  columns: { itemId: items.id, itemName: items.name },
  where: [matchIdentifiedRecord(items)],
})

/** Returns the fields of a new report that follow from its booking, whose status may have changed while it was queued. */
export const resolveReportSubject = async (
  context: MemberContext,
  { bookingId, itemId }: { bookingId: string; itemId?: string | null },
): Promise<Omit<BookingReport, 'id' | 'imageKeys'>> => {
  const { db, business, membership, now } = context
  const booking = await loadBooking(context, bookingId)
  const subjectItemId = itemId ?? (booking.items.length === 1 ? booking.items[0]?.itemId : undefined)
  const item = subjectItemId
    ? requireRow(await selectItemName(db, identifyRecord(context, subjectItemId)), `itemId ${subjectItemId}`)
    : { itemId: null, itemName: null }
  if (itemId && ![...booking.items, ...booking.swaps].some((line) => line.itemId === itemId)) {
    throw createFieldError('itemId', 'invalid', `itemId ${itemId} is not part of bookingId ${bookingId}`)
  }
  return {
    ...item,
    bookingNumber: booking.number,
    clientId: booking.clientId,
    clientName: booking.clientName,
    bookingId,
    businessId: business.id,
    reporterId: membership.id,
    reporterName: membership.name,
    createdAt: now,
  }
}

export const describeReport = (recordType: ReportType, report: BookingReport): AuditSubject => ({
  recordType,
  recordId: report.id,
  recordLabel: `#${report.bookingNumber}`,
  parentIds: [report.bookingId, report.clientId, ...(report.itemId ? [report.itemId] : [])],
})

/** Attaches the images of a report that was just inserted, and records its creation. */
export const registerReport = async (
  context: MemberContext,
  recordType: ReportType,
  report: BookingReport,
): Promise<void> => {
  await attachMedia(context, { recordType, recordId: report.id, clientId: report.clientId }, report.imageKeys)
  await recordAuditEvent(context, { ...describeReport(recordType, report), action: 'created' })
}
