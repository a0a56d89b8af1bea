import type { ListQuery, Page } from '@rentlark/contract'
import {
  countBookableUnits,
  extendToOneDay,
  listDates,
  listDayAvailability,
  type DateRange,
  type Reservation,
  type ReservedItem,
} from '@rentlark/domain'
import { and, eq, isNull, ne, type SQL } from 'drizzle-orm'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import type { BusinessContext } from '../context'
import { matchFilter, matchRecord, matchScope } from '../db/conditions'
import { encodeCursor, fetchPage, type PageSource } from '../db/pagination'
import { fetchRows } from '../db/rows'
import { planNameSearchOrder } from '../db/search-pages'
import { matchIdentifierSearch } from '../db/search-spellings'
import { requireRow } from '../errors'
import { items } from '../models/items.model'
import type { Handler } from '../routes/handler'
import {
  ITEM_ORDER,
  matchBookableCandidates,
  matchReservationPeriod,
  selectReservations,
  STOCK_COLUMNS,
} from '../services/item-usage.service'
import { loadTimelineHolders } from '../services/occupancies.service'
import { ITEM_PRICE_COLUMNS } from '../services/pricing-rules.service'

const BATCH_GROWTH_FACTOR = 3

const ITEM_COLUMNS = {
  ...STOCK_COLUMNS,
  ...ITEM_PRICE_COLUMNS,
  itemId: items.id,
  code: items.code,
  attrs: items.attrs,
  imageKeys: items.imageKeys,
}

type ItemColumns = typeof ITEM_COLUMNS & { reservations: SQL<Reservation[]> }

/** Reads a page of the items that can be booked for `range`, from growing batches of candidates. */
const fetchBookablePage = async (
  { db, today }: BusinessContext,
  { limit, cursor, includeTotal }: ListQuery,
  source: PageSource<ItemColumns>,
  range: DateRange,
): Promise<Page<SelectResultFields<ItemColumns>>> => {
  const candidates = { ...source, where: [...source.where, matchBookableCandidates(range)] }
  const isBookable = (item: ReservedItem): boolean => countBookableUnits(item, range, today) > 0
  let batch = await fetchPage(db, { limit: limit + 1, cursor }, candidates)
  const rows = batch.data.filter(isBookable)
  while (batch.nextCursor && rows.length <= limit) {
    batch = await fetchPage(
      db,
      { limit: batch.data.length * BATCH_GROWTH_FACTOR, cursor: batch.nextCursor },
      candidates,
    )
    rows.push(...batch.data.filter(isBookable).slice(0, limit + 1))
  }
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined
  return {
    data: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor([lastRow.name, lastRow.id]) : null,
    totalCount: includeTotal ? (await fetchRows(db, candidates)).filter(isBookable).length : undefined,
  }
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
  const source = {
    table: items,
    columns: { ...ITEM_COLUMNS, reservations: selectReservations(matchReservationPeriod(range)) },
    where: [filter],
    order: planNameSearchOrder(query.search, ITEM_ORDER),
  }
  const page = await (query.availableOnly
    ? fetchBookablePage(context, query, source, range)
    : fetchPage(db, query, source))
  if (query.itemId && page.data.length === 0) {
    const where = [matchRecord(context, items, query.itemId)]
    requireRow(await fetchRows(db, { table: items, columns: {}, where }), `itemId ${query.itemId}`)
  }

  const includesBookings = query.includeBookings && membership.role === 'manager'
  const holders = includesBookings ? await loadTimelineHolders(context, page.data, range) : []
  const dates = listDates(range)
  return {
    ...page,
    data: page.data.map((item, index) =>
      Object.assign(item, {
        bookableQuantity: countBookableUnits(item, range, today),
        days: listDayAvailability(item, dates, today),
        ...holders[index],
      }),
    ),
  }
}
