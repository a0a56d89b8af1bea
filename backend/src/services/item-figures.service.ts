import type { BusinessReport, EndpointOutput, ItemFigures, Page, ReportFilter } from '@rentlark/contract'
import type { ReportRange } from '@rentlark/domain'
import { and, desc, gt, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { selectRowArray, selectSum } from '../db/aggregates'
import { matchDateRange, matchFilter, matchFlag, matchScope } from '../db/conditions'
import { fetchPage, resolveOrder } from '../db/pagination'
import { matchIdentifierSearch } from '../db/search-spellings'
import { getSingleRow } from '../errors'
import { bookings, matchStartedStatus } from '../models/bookings.model'
import { items } from '../models/items.model'
import { revenueLines } from '../models/revenue-lines.model'
import { ITEM_IDENTIFIER } from './item-identifiers.service'
import { getElapsedRange, RENTAL_COLUMNS, selectRentals } from './rentals.service'
import { getLocalDate } from './time-zones.service'

const TOP_ITEM_COUNT = 10
const IDLE_ITEM_COUNT = 5

/** The columns of `selectFigures`, under the alias `figures`. */
const FIGURES = {
  itemId: sql<string>`figures."itemId"`,
  name: sql<string>`figures.name`,
  identifier: sql<string | null>`figures.identifier`,
  category: sql<string>`figures.category`,
  netAmount: sql`figures."netAmount"`.mapWith(Number),
  rentedDays: sql`figures."rentedDays"`.mapWith(Number),
  availableDays: sql`figures."availableDays"`.mapWith(Number),
}

const IS_IDLE = sql`(${FIGURES.rentedDays} = 0 and ${FIGURES.availableDays} > 0)`
const UTILIZATION = sql`coalesce(${FIGURES.rentedDays} / nullif(${FIGURES.availableDays}, 0), 0)`

/** The days of the range from the business's creation, or its first rental if that is earlier, to today. */
const selectTradingDayCount = (context: BusinessContext, range: Partial<ReportRange>): SQL => {
  const { from, to } = getElapsedRange(context, range)
  const creationDate = getLocalDate(context.business.createdAt, context.business.timeZone)
  return sql`(
    select greatest(0, ${to}::date + 1 - greatest(${from}::date, least(${creationDate}::date, min(${bookings.start}))))
    from ${bookings} where ${matchScope(context, bookings)} and ${matchStartedStatus(bookings)}
  )`
}

/** One row per item that is in service, or that has revenue or rentals in the range. */
const selectFigures = (context: BusinessContext, { search, ...filter }: ReportFilter): SQL => {
  const isCounted = sql`(${items.archivedAt} is null and ${items.status} <> 'retired' or usage.item_id is not null)`
  return sql`(
    select
      ${items.id} as "itemId", ${items.name}, ${ITEM_IDENTIFIER} as identifier, ${items.category},
      coalesce(revenue.amount, 0) as "netAmount",
      coalesce(usage.day_count, 0) as "rentedDays",
      case when ${isCounted} then ${items.stockQuantity}::bigint * ${selectTradingDayCount(context, filter)} else 0 end
        as "availableDays"
    from ${items}
    left join (
      select ${revenueLines.itemId}, sum(${revenueLines.netAmount}) as amount from ${revenueLines}
      where ${and(matchScope(context, revenueLines), matchDateRange(revenueLines.issueDate, filter))} group by 1
    ) as revenue on revenue.item_id = ${items.id}
    left join (
      select ${RENTAL_COLUMNS.itemId}, sum(${RENTAL_COLUMNS.rentedDays}) as day_count
      from ${selectRentals(context, filter)} group by 1
    ) as usage on usage.item_id = ${items.id}
    where ${and(
      matchScope(context, items),
      matchFilter(items.id, filter.itemId),
      matchFilter(items.category, filter.category),
      matchIdentifierSearch(items.searchText, search),
      sql`(${isCounted} or revenue.item_id is not null)`,
    )}
  )`
}

export const fetchItemFigures = (
  context: BusinessContext,
  query: EndpointOutput<'listItemFigures', 'query'>,
): Promise<Page<ItemFigures>> => {
  const nameKeys = [FIGURES.name, FIGURES.itemId]
  return fetchPage(context.db, query, {
    table: sql`${selectFigures(context, query)} as figures`,
    columns: FIGURES,
    where: [matchFlag(IS_IDLE, query.idle)],
    order: resolveOrder(query.sort, {
      name: nameKeys,
      netAmount: [FIGURES.netAmount, ...nameKeys],
      rentedDays: [FIGURES.rentedDays, ...nameKeys],
      utilization: [UTILIZATION, ...nameKeys],
    }),
  })
}

/** Reads the three tables in one statement, which computes each item's figures once. */
export const loadItemReport = async (
  context: BusinessContext,
  range: ReportRange,
): Promise<Pick<BusinessReport, 'topItems' | 'idleItems' | 'utilization'>> => {
  const { db } = context
  const { itemId, name, category, netAmount, rentedDays, availableDays } = FIGURES
  const figures = sql`figures`
  const categoryColumns = {
    category,
    rentedDays: selectSum(rentedDays).as('rentedDays'),
    availableDays: selectSum(availableDays).as('availableDays'),
    idleItemCount: selectSum(sql`1`, IS_IDLE).as('idleItemCount'),
  }
  return getSingleRow(
    await db
      .with(db.$with('figures', {}).as(selectFigures(context, range)))
      .select({
        topItems: selectRowArray(
          db
            .select(FIGURES)
            .from(figures)
            .where(gt(netAmount, 0))
            .orderBy(desc(netAmount), name, itemId)
            .limit(TOP_ITEM_COUNT),
        ),
        idleItems: selectRowArray(
          db.select(FIGURES).from(figures).where(IS_IDLE).orderBy(name, itemId).limit(IDLE_ITEM_COUNT),
        ),
        utilization: selectRowArray(
          db
            .select(categoryColumns)
            .from(figures)
            .where(gt(availableDays, 0))
            .groupBy(category)
            .orderBy(sql`sum(${rentedDays}) / sum(${availableDays}) desc`, category),
        ),
      })
      .from(sql`(select) as report`),
  )
}
