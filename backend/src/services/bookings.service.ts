import type { Booking, BookingItem, ListQuery, Page } from '@rentlark/contract'
import { getInspectionDueDate, isBookingOverdue, type ItemSwap } from '@rentlark/domain'
import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { selectRowArray } from '../db/aggregates'
import { identifyRecord, matchIdentifiedRecord } from '../db/conditions'
import { prepareUpdate } from '../db/row-writes'
import { buildSelect, precompile, prepareSelect } from '../db/rows'
import { fetchSearchPage, type SearchSource } from '../db/search-pages'
import { deferStatement } from '../db/transaction'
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
  const source = { table, columns: { ...columns, ...extraColumns }, where: [eq(bookingId, bookings.id)] }
  return precompile(selectRowArray<Line>(buildSelect(source, sql`order by ${position}`)))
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

const IDENTIFIED_BOOKING = { table: bookings, where: [matchIdentifiedRecord(bookings)] }

const selectBooking = prepareSelect('select_booking', { ...IDENTIFIED_BOOKING, columns: BOOKING_RECORD_COLUMNS })

const selectLockedRow = prepareSelect('lock_booking', { ...IDENTIFIED_BOOKING, columns: {} }, sql`for no key update`)

const updateRow = prepareUpdate(bookings)

/** Changes with every update of the row. */
const ROW_VERSION = sql<string>`${bookings}.xmin`

const selectBookings = prepareSelect('select_bookings', {
  table: bookings,
  columns: { ...BOOKING_RECORD_COLUMNS, version: ROW_VERSION },
  where: [matchIds(bookings.id, sql.placeholder('bookingIds'))],
})

/**
 * Reads the ids of a page, and then its records with a prepared statement, because `BOOKING_RECORD_COLUMNS` take longer
 * to build and plan than to execute. If a booking changes between the two, one statement reads the page again.
 */
export const fetchBookingPage = async (
  { db }: BusinessContext,
  query: ListQuery,
  selection: Pick<SearchSource<never>, 'where' | 'order' | 'searchCondition'>,
): Promise<Page<BookingRecord>> => {
  const source = { ...selection, table: bookings }
  const page = await fetchSearchPage(db, query, { ...source, columns: { id: bookings.id, version: ROW_VERSION } })
  const bookingIds = page.data.map(({ id }) => id)
  const records = bookingIds.length > 0 ? await selectBookings(db, { bookingIds }) : []
  const recordsById = new Map(records.map((record) => [record.id, record]))
  const data = page.data.flatMap(({ id, version }) => {
    const record = recordsById.get(id)
    return record?.version === version ? record : []
  })
  return data.length === bookingIds.length
    ? { ...page, data }
    : fetchSearchPage(db, query, { ...source, columns: BOOKING_RECORD_COLUMNS })
}

/** Returns a booking that the caller may read, or throws 404. */
export const loadBooking = async (context: BusinessContext, bookingId: string): Promise<BookingRecord> =>
  requireRow(await selectBooking(context.db, identifyRecord(context, bookingId)), `bookingId ${bookingId}`)

/**
 * Takes the lock of a booking that the caller may read, before the transaction's next statement. It reads nothing,
 * because the subqueries of a statement that waited for the lock would see the rows as they were before the wait.
 */
export const acquireBookingLock = (context: BusinessContext, bookingId: string): Promise<void> =>
  deferStatement(context.db, selectLockedRow(context.db, identifyRecord(context, bookingId)))

/** Locks and returns a booking that the caller may read, or throws 404. */
export const lockBooking = async (context: BusinessContext, bookingId: string): Promise<BookingRecord> => {
  await acquireBookingLock(context, bookingId)
  return loadBooking(context, bookingId)
}

export const updateBookingRow = ({ db }: BusinessContext, id: string, update: Partial<BookingRow>): Promise<void> =>
  deferStatement(db, updateRow(db, { ...update, id }))

/** Adds to `booking` the fields of the API's Booking that are computed when read. */
export const presentBooking = <Row extends BookingRecord>(
  { business, today }: BusinessContext,
  booking: Row,
): Row & Booking => {
  const { itemId, name } = getSingleRow(booking.items)
  // Copying a page of such wide records takes a tenth of the request.
  const presentedBooking = booking as Row & Booking
  presentedBooking.itemId = itemId
  presentedBooking.itemName = name
  presentedBooking.isOverdue = isBookingOverdue(booking, today)
  presentedBooking.inspectionDueDate = getInspectionDueDate(booking, business.inspectionIntervalDays)
  return presentedBooking
}
