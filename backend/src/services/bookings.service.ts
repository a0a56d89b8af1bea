import type { Booking, BookingItem, ListQuery, Page } from '@rentlark/contract'
import { getInspectionDueDate, isBookingOverdue, type ItemSwap } from '@rentlark/domain'
import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { defineStatement } from '../db/database'
import { buildJsonObject } from '../db/json-rows'
import { fetchPage, type PageSource } from '../db/pagination'
import { getSingleRow, requireRow } from '../errors'
import { bookingSwaps } from '../models/booking-swaps.model'
import {
  bookingItems,
  bookings,
  bookingServices,
  type BookingItemRow,
  type BookingRow,
  type BookingServiceRow,
} from '../models/bookings.model'
import { bookingCharges, type BookingChargeRow } from '../models/charges.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import { ITEM_IDENTIFIER } from './item-identifiers.service'
import { matchIds } from './item-usage.service'

type ParentColumn = 'businessId' | 'bookingId' | 'position'

export type BookingItemLine = Omit<BookingItemRow, ParentColumn> & Pick<BookingItem, 'identifier'>
export type BookingServiceLine = Omit<BookingServiceRow, ParentColumn>
export type BookingChargeLine = Omit<BookingChargeRow, ParentColumn>

/** A booking row with its client's name, and its items, services and charges in order. */
export interface BookingRecord extends Omit<BookingRow, 'searchText' | 'remindedInspectionDate' | 'unbilledFrom'> {
  clientName: string
  items: BookingItemLine[]
  swaps: ItemSwap[]
  services: BookingServiceLine[]
  charges: BookingChargeLine[]
}

const selectLines = <Line>(
  table: typeof bookingItems | typeof bookingSwaps | typeof bookingServices | typeof bookingCharges,
  extraColumns?: Record<string, SQL>,
): SQL<Line[]> => {
  const { businessId: _businessId, bookingId, position, ...columns } = getTableColumns(table)
  const lines = sql`json_agg(${buildJsonObject({ ...columns, ...extraColumns })} order by ${position})`
  return sql`(select coalesce(${lines}, '[]') from ${table} where ${eq(bookingId, bookings.id)})`
}

const {
  searchText: _searchText,
  remindedInspectionDate: _remindedInspectionDate,
  unbilledFrom: _unbilledFrom,
  ...storedColumns
} = getTableColumns(bookings)

const selectIdentifier = (itemId: SQLWrapper): SQL =>
  sql`(select ${ITEM_IDENTIFIER} from ${items} where ${eq(items.id, itemId)})`

/** Selects a `BookingRecord` from `bookings` with no join. */
export const BOOKING_RECORD_COLUMNS = {
  ...storedColumns,
  clientName: sql<string>`(select ${memberships.name} from ${memberships} where ${eq(memberships.id, bookings.clientId)})`,
  items: selectLines<BookingItemLine>(bookingItems, { identifier: selectIdentifier(bookingItems.itemId) }),
  swaps: selectLines<ItemSwap>(bookingSwaps, { identifier: selectIdentifier(bookingSwaps.itemId) }),
  services: selectLines<BookingServiceLine>(bookingServices),
  charges: selectLines<BookingChargeLine>(bookingCharges),
}

/** `matchRecord` for a prepared statement, whose parameters come from `identifyBooking`. */
export const IDENTIFIED_BOOKING = sql`${eq(bookings.id, sql.placeholder('bookingId'))}
  and ${eq(bookings.businessId, sql.placeholder('businessId'))}
  and ${bookings.clientId} = coalesce(${sql.placeholder('callerClientId')}, ${bookings.clientId})`

export const identifyBooking = (
  { business, membership }: BusinessContext,
  bookingId: string,
): Record<string, unknown> => ({
  bookingId,
  businessId: business.id,
  callerClientId: membership?.role === 'client' ? membership.id : null,
})

const selectBooking = defineStatement((db) =>
  db.select(BOOKING_RECORD_COLUMNS).from(bookings).where(IDENTIFIED_BOOKING).prepare('select_booking'),
)

const lockBookingRow = defineStatement((db) =>
  db.select({ id: bookings.id }).from(bookings).where(IDENTIFIED_BOOKING).for('no key update').prepare('lock_booking'),
)

/** Changes with every update of the row. */
const ROW_VERSION = sql<string>`${bookings}.xmin`

const selectBookings = defineStatement((db) =>
  db
    .select({ ...BOOKING_RECORD_COLUMNS, version: ROW_VERSION })
    .from(bookings)
    .where(matchIds(bookings.id, sql.placeholder('bookingIds')))
    .prepare('select_bookings'),
)

/**
 * Reads the ids of a page, and then its records with a prepared statement, because `BOOKING_RECORD_COLUMNS` take longer
 * to build and plan than to execute. If a booking changes between the two, one statement reads the page again.
 */
export const fetchBookingPage = async (
  { db }: BusinessContext,
  query: ListQuery,
  selection: Pick<PageSource<never>, 'where' | 'order'>,
): Promise<Page<BookingRecord>> => {
  const source = { ...selection, table: bookings }
  const page = await fetchPage(db, query, { ...source, columns: { id: bookings.id, version: ROW_VERSION } })
  const bookingIds = page.data.map(({ id }) => id)
  const records = bookingIds.length > 0 ? await selectBookings(db).execute({ bookingIds }) : []
  const recordsById = new Map(records.map((record) => [record.id, record]))
  const data = page.data.flatMap(({ id, version }) => {
    const record = recordsById.get(id)
    return record?.version === version ? record : []
  })
  return data.length === bookingIds.length
    ? { ...page, data }
    : fetchPage(db, query, { ...source, columns: BOOKING_RECORD_COLUMNS })
}

/** Returns a booking that the caller may read, or throws 404. */
export const loadBooking = async (context: BusinessContext, bookingId: string): Promise<BookingRecord> =>
  requireRow(await selectBooking(context.db).execute(identifyBooking(context, bookingId)), `bookingId ${bookingId}`)

/** Locks and returns a booking that the caller may read, or throws 404. */
export const lockBooking = async (context: BusinessContext, bookingId: string): Promise<BookingRecord> => {
  // The subqueries of a statement that waited for the lock would read the lines as they were before the wait.
  await lockBookingRow(context.db).execute(identifyBooking(context, bookingId))
  return loadBooking(context, bookingId)
}

/** Adds the fields of the API's Booking that are computed when read. */
export const presentBooking = ({ business, today }: BusinessContext, booking: BookingRecord): Booking => {
  const { itemId, name: itemName } = getSingleRow(booking.items)
  // On Node 20, a spread of this many fields takes several times as long.
  return Object.assign({}, booking, {
    itemId,
    itemName,
    isOverdue: isBookingOverdue(booking, today),
    inspectionDueDate: getInspectionDueDate(booking, business.inspectionIntervalDays),
  })
}
