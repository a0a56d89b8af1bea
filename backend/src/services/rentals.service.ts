import type { EndpointOutput, Page, Rental, ReportFilter } from '@rentlark/contract'
import { getEarlierDate, LIMITS, type ReportRange } from '@rentlark/domain'
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { selectSum } from '../db/aggregates'
import { matchFilter, matchScope } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { matchIdentifierSearch } from '../db/search-spellings'
import { getSingleRow } from '../errors'
import { bookingSwaps } from '../models/booking-swaps.model'
import {
  bookingItems,
  bookings,
  matchStartedStatus,
  selectRentalEnd,
  selectRentalStart,
} from '../models/bookings.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import { ITEM_IDENTIFIER } from './item-identifiers.service'

/** Utilization counts no day after today. The result is empty if `to` is before `from`. */
export const getElapsedRange = (
  { today }: BusinessContext,
  { from = LIMITS.minDate, to = today }: Partial<ReportRange>,
): ReportRange => ({ from, to: getEarlierDate(to, today) })

/** The columns of `selectRentals`. */
export const RENTAL_COLUMNS = {
  id: sql<string>`rentals.id`,
  bookingId: sql<string>`rentals.booking_id`,
  bookingNumber: sql<number>`rentals.number`,
  itemId: sql<string>`rentals.item_id`,
  qty: sql<number>`rentals.qty`,
  firstDay: sql<string>`rentals.first_day`,
  lastDay: sql<string>`rentals.last_day`,
  rentedDays: sql`rentals.qty::bigint * (rentals.last_day - rentals.first_day + 1)`.mapWith(Number),
}

/** The relation `rentals`: per booking and item, the days of the range on which the item was out. */
export const selectRentals = (context: BusinessContext, filter: ReportFilter): SQL => {
  const { from, to } = getElapsedRange(context, filter)
  const start = selectRentalStart(bookings)
  const end = selectRentalEnd(bookings)
  const categoryItemIds = context.db
    .select({ id: items.id })
    .from(items)
    .where(and(matchScope(context, items), matchFilter(items.category, filter.category)))

  const selectLines = (
    lines: typeof bookingItems | typeof bookingSwaps,
    lineStart: SQLWrapper,
    lineEnd: SQLWrapper,
  ): SQL => sql`
    select
      ${lines.id}, ${lines.bookingId}, ${bookings.number}, ${lines.itemId}, ${lines.qty},
      greatest(${lineStart}, ${from}::date) as first_day, least(${lineEnd} - 1, ${to}::date) as last_day
    from ${bookings} join ${lines} on ${eq(lines.bookingId, bookings.id)}
    where ${and(
      matchScope(context, bookings),
      matchStartedStatus(bookings),
      sql`${end} > ${from} and ${start} <= ${to}`,
      matchFilter(lines.itemId, filter.itemId),
      filter.category ? inArray(lines.itemId, categoryItemIds) : undefined,
      matchIdentifierSearch(bookings.searchText, filter.search),
    )}`

  return sql`(
    select * from (
      ${selectLines(bookingItems, sql`greatest(${start}, ${bookingItems.swapDate})`, end)}
      union all
      ${selectLines(bookingSwaps, bookingSwaps.start, bookingSwaps.end)}
    ) as lines where first_day <= last_day
  ) as rentals`
}

export const fetchRentals = (
  context: BusinessContext,
  query: EndpointOutput<'listRentals', 'query'>,
): Promise<Page<Rental>> =>
  fetchPage(context.db, query, {
    table: selectRentals(context, query),
    columns: {
      ...RENTAL_COLUMNS,
      name: items.name,
      identifier: ITEM_IDENTIFIER,
      clientId: bookings.clientId,
      clientName: memberships.name,
    },
    joins: [
      [items, eq(items.id, RENTAL_COLUMNS.itemId)],
      [bookings, eq(bookings.id, RENTAL_COLUMNS.bookingId)],
      [memberships, eq(memberships.id, bookings.clientId)],
    ],
    where: [],
    order: { keys: [RENTAL_COLUMNS.bookingNumber, RENTAL_COLUMNS.id], isDescending: true },
  })

export const fetchRentalTotals = async (
  context: BusinessContext,
  filter: ReportFilter,
): Promise<{ rentedDays: number }> =>
  getSingleRow(
    await context.db.select({ rentedDays: selectSum(RENTAL_COLUMNS.rentedDays) }).from(selectRentals(context, filter)),
  )
