import type { IsoDate, Reservation, ReservedItem } from '@rentlark/domain'
import { and, eq, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { items } from '../models/items.model'
import { reservations } from '../models/reservations.model'

/** Without `end`, the period is unbounded. */
interface UsagePeriod {
  start: IsoDate | Placeholder
  end?: IsoDate | Placeholder
}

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

/** A column for a query of `items`: the item's reservations that match `condition`, in date order. */
export const selectReservations = (condition: SQL | undefined): SQL<Reservation[]> => {
  const subquery = sql`
    select coalesce(json_agg(json_build_object(
      'holderId', ${reservations.holderId}, 'qty', ${reservations.qty}, 'status', ${reservations.status},
      'start', ${reservations.start}, 'end', ${reservations.end}, 'pickupDate', ${reservations.pickupDate},
      'swapDate', ${reservations.swapDate}
    ) order by ${reservations.start}), '[]')
    from ${reservations}
    where ${and(eq(reservations.itemId, items.id), condition)}`
  // Drizzle drops the table name from the top-level columns of a single-table select, but not from nested ones.
  return sql`(${subquery})`
}

/** Returns the business's items that match `condition` in name order, each with its reservations during `period`. */
export const loadReservedItems = (
  context: BusinessContext,
  condition: SQL | undefined,
  period: UsagePeriod,
): Promise<ReservedItem[]> =>
  context.db
    .select({ ...STOCK_COLUMNS, reservations: selectReservations(matchReservationPeriod(period)) })
    .from(items)
    .where(and(matchScope(context, items), condition))
    .orderBy(items.name, items.id)
