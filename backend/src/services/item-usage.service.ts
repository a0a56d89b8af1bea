import type { DateRange, IsoDate, Reservation, ReservedItem } from '@rentlark/domain'
import { and, eq, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { selectRowArray } from '../db/aggregates'
import { matchScope } from '../db/conditions'
import { buildOrderClause, type PageOrder } from '../db/pagination'
import { buildSelect, fetchRows, precompile } from '../db/rows'
import { items } from '../models/items.model'
import { reservations } from '../models/reservations.model'

/** Without `end`, the period is unbounded. */
interface UsagePeriod {
  start: IsoDate | Placeholder
  end?: IsoDate | Placeholder
}

export const ITEM_ORDER: PageOrder = { keys: [items.name, items.id], isDescending: false }

/** The columns of a `ReservedItem`, except `reservations`. */
export const STOCK_COLUMNS = {
  id: items.id,
  name: items.name,
  category: items.category,
  status: items.status,
  archivedAt: items.archivedAt,
  stockQuantity: items.stockQuantity,
  bufferDays: items.bufferDays,
}

/**
 * Matches any of `ids` with one parameter. The subquery hides their count from the planner, which otherwise plans a
 * prepared statement again on every execution.
 */
export const matchIds = (column: SQLWrapper, ids: readonly string[] | Placeholder): SQL =>
  sql`${column} = any((select ${sql.param(ids)}::uuid[])::uuid[])`

/** Matches a superset of the reservations that hold units during `period` or the buffer days after it. */
export const matchReservationPeriod = ({ start, end }: UsagePeriod): SQL | undefined =>
  and(
    sql`${reservations.heldUntil} > ${start}::date - ${items.bufferDays}`,
    end
      ? sql`least(${reservations.start}, ${reservations.pickupDate}) < ${end}::date + ${items.bufferDays}`
      : undefined,
  )

/** Matches a superset of the items that can be booked for `range`: those of which no one reservation holds every unit. */
export const matchBookableCandidates = ({ start, end }: DateRange): SQL => sql`
  ${items.status} = 'available' and not exists (
    select from ${reservations}
    where ${eq(reservations.itemId, items.id)} and ${reservations.qty} >= ${items.stockQuantity}
      and ${reservations.status} <> 'completed' and ${reservations.swapDate} is null
      and ${reservations.heldUntil} > ${start} and ${reservations.end} > ${start} and ${reservations.start} < ${end}
    offset 0
  )`

const { holderId, qty, status, start, end, pickupDate, swapDate } = reservations

const ITEM_RESERVATIONS = precompile(
  buildSelect({
    table: reservations,
    columns: { holderId, qty, status, start, end, pickupDate, swapDate },
    where: [eq(reservations.itemId, items.id)],
  }),
)

/** A column for a query of `items`: the item's reservations that match `condition`, in date order. */
export const selectReservations = (condition: SQL | undefined): SQL<Reservation[]> =>
  selectRowArray(sql`${ITEM_RESERVATIONS} and ${condition} order by start`)

/** Returns the business's items that match `condition` in name order, each with its reservations during `period`. */
export const loadReservedItems = (
  context: BusinessContext,
  condition: SQL | undefined,
  period: UsagePeriod,
): Promise<ReservedItem[]> =>
  fetchRows(
    context.db,
    {
      table: items,
      columns: { ...STOCK_COLUMNS, reservations: selectReservations(matchReservationPeriod(period)) },
      where: [matchScope(context, items), condition],
    },
    buildOrderClause(ITEM_ORDER),
  )
