import type { ListQuery } from '@rentlark/contract'
import { countBookableUnits, extendToOneDay, listDates, listDayAvailability, type DateRange } from '@rentlark/domain'
import { and, eq, isNull, ne, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter, matchRecord, matchScope } from '../db/conditions'
import { fetchPage, planNameSearchOrder } from '../db/pagination'
import { matchIdentifierSearch } from '../db/search-spellings'
import { requireRow } from '../errors'
import { items } from '../models/items.model'
import type { Handler } from '../routes/handler'
import { matchIds, matchReservationPeriod, selectReservations, STOCK_COLUMNS } from '../services/item-usage.service'
import { loadTimelineHolders } from '../services/occupancies.service'
import { ITEM_PRICE_COLUMNS } from '../services/pricing-rules.service'

const ITEM_ORDER = { keys: [items.name, items.id], isDescending: false }
const BATCH_GROWTH_FACTOR = 3

/**
 * Returns the ids of the items of `filter` that can be booked for `range`. It reads growing batches until it has more
 * than the requested page holds, or all items if `query` asks for their total.
 */
const findBookableItemIds = async (
  context: BusinessContext,
  query: ListQuery,
  filter: SQL | undefined,
  range: DateRange,
): Promise<string[]> => {
  const source = {
    table: items,
    columns: { ...STOCK_COLUMNS, reservations: selectReservations(matchReservationPeriod(range)) },
    where: [filter],
    order: ITEM_ORDER,
  }
  const itemIds: string[] = []
  let cursor = query.includeTotal ? undefined : query.cursor
  let { limit } = query
  do {
    limit *= BATCH_GROWTH_FACTOR
    const batch = await fetchPage(context.db, { limit, cursor }, source)
    itemIds.push(...batch.data.filter((item) => countBookableUnits(item, range, context.today) > 0).map(({ id }) => id))
    cursor = batch.nextCursor ?? undefined
  } while (cursor && (query.includeTotal || itemIds.length <= query.limit))
  return itemIds
}

export const listAvailability: Handler<'listAvailability'> = async (context, { query }) => {
  const { db, today, membership } = context
  const range = extendToOneDay(query)
  const filter = and(
    matchScope(context, items),
    isNull(items.archivedAt),
    query.itemId ? eq(items.id, query.itemId) : ne(items.status, 'retired'),
    matchFilter(items.category, query.category),
    matchIdentifierSearch(items.searchText, query.search),
  )
  const page = await fetchPage(db, query, {
    table: items,
    columns: {
      ...STOCK_COLUMNS,
      code: items.code,
      attrs: items.attrs,
      ...ITEM_PRICE_COLUMNS,
      imageKeys: items.imageKeys,
      reservations: selectReservations(matchReservationPeriod(range)),
    },
    where: [
      filter,
      query.availableOnly ? matchIds(items.id, await findBookableItemIds(context, query, filter, range)) : undefined,
    ],
    order: planNameSearchOrder(query.search, ITEM_ORDER),
  })
  if (query.itemId && page.data.length === 0) {
    const rows = await db
      .select({ id: items.id })
      .from(items)
      .where(matchRecord(context, items, query.itemId))
    requireRow(rows, `itemId ${query.itemId}`)
  }

  const includesBookings = query.includeBookings && membership.role === 'manager'
  const holders = includesBookings ? await loadTimelineHolders(context, page.data, range) : []
  const dates = listDates(range)
  return {
    ...page,
    data: page.data.map((item, index) =>
      Object.assign(item, {
        itemId: item.id,
        bookableQuantity: countBookableUnits(item, range, today),
        days: listDayAvailability(item, dates, today),
        ...holders[index],
      }),
    ),
  }
}
