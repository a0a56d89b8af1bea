import type { ReservableBooking, Reservation } from '@rentlark/domain'
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm'
import { statementBuilder } from '../db/database'
import { selectJsonRows } from '../db/json-rows'
import { prepareSelect } from '../db/rows'
import { items } from '../models/items.model'
import { reservations, type NewReservationRow } from '../models/reservations.model'
import { matchIds } from './item-usage.service'

// The steps that `reserveItems` and `reserveItemsInBatch` share.

/** Takes the parameters `businessId` and `itemIds`. */
export const REQUESTED_ITEMS = and(
  eq(items.businessId, sql.placeholder('businessId')),
  matchIds(items.id, sql.placeholder('itemIds')),
)

// Lock item rows in id order to prevent a deadlock between multi-item bookings.
export const lockRequestedItems = prepareSelect(
  'lock_items',
  { table: items, columns: {}, where: [REQUESTED_ITEMS] },
  sql`order by ${items.id} for no key update`,
)

export const buildReservationRows = (
  businessId: string,
  { id, status, start, end, pickupDate, items: lines }: ReservableBooking,
): (NewReservationRow & Reservation)[] =>
  lines.map(({ itemId, qty, swapDate }) => ({
    businessId,
    holderId: id,
    [status === 'blocked' ? 'blockId' : 'bookingId']: id,
    itemId,
    qty,
    swapDate,
    status,
    start,
    end,
    pickupDate,
  }))

/** `rows` is a JSON array of the results of `buildReservationRows`. */
export const buildReservationUpsert = (rows: SQLWrapper): SQLWrapper =>
  statementBuilder
    .insert(reservations)
    .select(selectJsonRows(reservations, rows))
    .onConflictDoUpdate({
      target: [reservations.holderId, reservations.itemId],
      set: {
        qty: sql`excluded.qty`,
        swapDate: sql`excluded.swap_date`,
        status: sql`excluded.status`,
        start: sql`excluded.start_date`,
        end: sql`excluded.end_date`,
        pickupDate: sql`excluded.pickup_date`,
      },
    })
