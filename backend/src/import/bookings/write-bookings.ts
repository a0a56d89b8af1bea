import { findUnbilledDate } from '@rentlark/domain'
import { eq, exists, sql } from 'drizzle-orm'
import type { BusinessContext } from '../../context'
import { TransactionRestart } from '../../db/transaction'
import { auditEvents } from '../../models/audit.model'
import { bookingItems, bookings, bookingServices } from '../../models/bookings.model'
import { invoices } from '../../models/invoices.model'
import { buildAuditRow } from '../../services/audit.service'
import { getBookingNumberSequence } from '../../services/booking-numbers.service'
import { buildBookingSearchText, getIdentifierKey } from '../../services/booking-search.service'
import { buildLineRows, describeBooking } from '../../services/booking-writes.service'
import { BOOKING_RECORD_COLUMNS, type BookingRecord } from '../../services/bookings.service'
import { matchIds } from '../../services/item-usage.service'
import { insertRows, selectSourceValue, updateRows, type RecordChange } from '../bulk-writes'
import type { StoredBooking } from './build-booking'

export interface BookingChange extends Pick<RecordChange, 'changes'> {
  current: StoredBooking
  booking: BookingRecord
}

export const loadStoredBookings = async (
  { db }: BusinessContext,
  bookingIds: string[],
): Promise<Map<string | undefined, StoredBooking>> => {
  const hasInvoice = sql<boolean>`${exists(db.select({ id: invoices.id }).from(invoices).where(eq(invoices.bookingId, bookings.id)))}`
  const rows =
    bookingIds.length > 0
      ? await db
          .select({ ...BOOKING_RECORD_COLUMNS, hasInvoice })
          .from(bookings)
          .where(matchIds(bookings.id, bookingIds))
      : []
  return new Map(rows.map((row) => [row.id, row]))
}

/** `searchText` carries the booking's items to `selectSearchText`, because their rows are written afterwards. */
const buildBookingRow = (
  { today }: BusinessContext,
  booking: BookingRecord,
): typeof bookings.$inferInsert & { id: string } => {
  const { items, services: _services, charges: _charges, clientName: _clientName, ...columns } = booking
  return Object.assign(columns, {
    unbilledFrom: findUnbilledDate(booking, today),
    searchText: JSON.stringify(items.map(({ itemId, name }, position) => ({ item_id: itemId, name, position }))),
  })
}

const selectSearchText = (context: BusinessContext): ReturnType<typeof buildBookingSearchText> =>
  buildBookingSearchText({
    number: selectSourceValue('number'),
    reference: selectSourceValue('reference'),
    clientId: selectSourceValue('clientId'),
    lines: sql`(select * from json_to_recordset(${selectSourceValue('searchText')}::json) as json_line(item_id uuid, name text, position integer))`,
    identifierKey: getIdentifierKey(context),
  })

const insertLines = async ({ db }: BusinessContext, batch: BookingRecord[]): Promise<void> => {
  await insertRows(
    db,
    bookingItems,
    batch.flatMap((booking) => buildLineRows(booking, booking.items)),
  )
  await insertRows(
    db,
    bookingServices,
    batch.flatMap((booking) => buildLineRows(booking, booking.services)),
  )
}

/** Stores new bookings under the business's next numbers, without their reservations. */
export const insertBookings = async (context: BusinessContext, batch: BookingRecord[]): Promise<void> => {
  const { db, business } = context
  const { rows: numbers } = await db.execute<{ number: number }>(
    sql`select nextval(${getBookingNumberSequence(business.id)})::integer as number from generate_series(1, ${batch.length})`,
  )
  const rows = batch.map((booking, index) => Object.assign(buildBookingRow(context, booking), numbers[index]))
  await insertRows(db, bookings, rows, { searchText: selectSearchText(context) })
  await insertLines(context, batch)
}

/** Stores changes to locked bookings, without their reservations. Restarts the import if one changed since it was read. */
export const updateBookings = async (context: BusinessContext, batch: BookingChange[]): Promise<void> => {
  const { db } = context
  const changedBookings = batch.map(({ booking }) => booking)
  const bookingIds = changedBookings.map(({ id }) => id)
  const lockedBookings = await loadStoredBookings(context, bookingIds)
  if (batch.some(({ current }) => JSON.stringify(current) !== JSON.stringify(lockedBookings.get(current.id)))) {
    throw new TransactionRestart('a matched booking changed during the import', async () => undefined)
  }
  await updateRows(
    db,
    bookings,
    changedBookings.map((booking) => buildBookingRow(context, booking)),
    { searchText: selectSearchText(context) },
  )
  for (const table of [bookingItems, bookingServices]) {
    await db.delete(table).where(matchIds(table.bookingId, bookingIds))
  }
  await insertLines(context, changedBookings)
  await insertRows(
    db,
    auditEvents,
    batch.map(({ booking, changes }) =>
      buildAuditRow(context, { ...describeBooking(booking), action: 'updated', changes }),
    ),
  )
}
