import type { Occupancy } from '@rentlark/contract'
import {
  addBufferDays,
  countFreeUnits,
  extendToOneDay,
  hasOverlap,
  listDates,
  listDayAvailability,
  type DateRange,
  type ItemStock,
  type ReservedItem,
} from '@rentlark/domain'
import { and, eq, gt, gte, inArray, isNull, lt, ne, not, or, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter, matchRecord, matchScope, matchSearch } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { requireRow } from '../errors'
import { bookingItems, bookings } from '../models/bookings.model'
import { items } from '../models/items.model'
import { reservations } from '../models/reservations.model'
import type { Handler } from '../routes/handler'
import {
  loadOccupancies,
  matchIds,
  matchReservationPeriod,
  selectReservations,
  STOCK_COLUMNS,
} from '../services/item-usage.service'

/** Returns the units that a booking of `range` could take, which also need its buffer days free. */
const countBookableUnits = ({ today }: BusinessContext, stock: ItemStock, range: DateRange): number =>
  countFreeUnits(stock, addBufferDays(range, stock.bufferDays), today)

/** Matches the items of `filter` that can be booked for `range`, as a condition, so that paging and counts stay exact. */
const matchBookableItems = async (
  context: BusinessContext,
  filter: SQL | undefined,
  range: DateRange,
): Promise<SQL | undefined> => {
  const reservedItemIds = context.db
    .select({ itemId: reservations.itemId })
    .from(reservations)
    .where(and(matchScope(context, reservations), matchReservationPeriod(range, sql`0`)))
  const { id, stockQuantity, bufferDays } = STOCK_COLUMNS
  const reservedItems = await context.db
    .select({ id, stockQuantity, bufferDays, reservations: selectReservations(matchReservationPeriod(range)) })
    .from(items)
    .where(and(filter, or(gt(bufferDays, 0), inArray(id, reservedItemIds))))
  const fullItemIds = reservedItems
    .filter((item) => countBookableUnits(context, item, range) === 0)
    .map((item) => item.id)
  return and(eq(items.status, 'available'), not(matchIds(items.id, fullItemIds)))
}

/** Returns the requested, confirmed and active bookings of `pageItems` that overlap `range`. */
const loadTimelineBookings = async (
  context: BusinessContext,
  pageItems: ReservedItem[],
  range: DateRange,
): Promise<(Occupancy & { itemId: string })[]> => {
  const itemIds = pageItems.map(({ id }) => id)
  const bookingIds = pageItems
    .flatMap((item) => item.reservations)
    .flatMap(({ status, bookingId }) => (status === 'completed' ? [] : [bookingId]))
  const isRequested = and(
    eq(bookings.status, 'requested'),
    lt(bookings.start, range.end),
    gte(bookings.end, range.start),
  )
  const occupancies = await loadOccupancies(
    context,
    and(matchIds(bookingItems.itemId, itemIds), or(matchIds(bookings.id, bookingIds), isRequested)),
  )
  return occupancies.filter((occupancy) => hasOverlap(occupancy, range))
}

export const listAvailability: Handler<'listAvailability'> = async (context, { query }) => {
  const { db, today, membership } = context
  const range = extendToOneDay(query)
  const filter = and(
    matchScope(context, items),
    isNull(items.archivedAt),
    query.itemId ? eq(items.id, query.itemId) : ne(items.status, 'retired'),
    matchFilter(items.category, query.category),
    matchSearch(items.searchText, query.search),
  )
  const page = await fetchPage(db, query, {
    table: items,
    columns: {
      ...STOCK_COLUMNS,
      code: items.code,
      attrs: items.attrs,
      dailyRate: items.dailyRate,
      deposit: items.deposit,
      imageKeys: items.imageKeys,
      reservations: selectReservations(matchReservationPeriod(range)),
    },
    where: [filter, query.availableOnly ? await matchBookableItems(context, filter, range) : undefined],
    order: { keys: [items.name, items.id], isDescending: false },
  })
  if (query.itemId && page.data.length === 0) {
    const rows = await db
      .select({ id: items.id })
      .from(items)
      .where(matchRecord(context, items, query.itemId))
    requireRow(rows, `itemId ${query.itemId}`)
  }

  const includesBookings = query.includeBookings && membership.role === 'manager'
  const occupancies = includesBookings ? await loadTimelineBookings(context, page.data, range) : undefined
  const dates = listDates(range)
  return {
    ...page,
    data: page.data.map((item) => ({
      ...item,
      itemId: item.id,
      bookableQuantity: item.status === 'available' ? countBookableUnits(context, item, range) : 0,
      days: listDayAvailability(item, dates, today),
      bookings: occupancies?.filter(({ itemId }) => itemId === item.id),
    })),
  }
}
