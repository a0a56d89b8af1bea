import type { ReservationStatus } from '@rentlark/domain'
import { isNotNull, sql } from 'drizzle-orm'
import { check, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { itemBlocks } from './item-blocks.model'
import { items } from './items.model'

/**
 * One row per item block, and per item of a confirmed, active or completed booking. Only `reserveItems` and its batch
 * form write it. Completed rows are the timeline's history.
 */
export const reservations = pgTable(
  'reservations',
  {
    businessId: uuid().notNull(),
    bookingId: uuid(),
    blockId: uuid(),
    itemId: uuid().notNull(),
    qty: integer().notNull(),
    swapDate: date(),
    status: text().$type<ReservationStatus>().notNull(),
    start: date('start_date').notNull(),
    end: date('end_date').notNull(),
    pickupDate: date(),
    holderId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(booking_id, block_id)`),
    /** The latest possible end before buffer days, so that one index range skips an item's history. */
    heldUntil: date()
      .notNull()
      .generatedAlwaysAs(
        sql`case when status = 'active' then 'infinity'::date else greatest(end_date, start_date + 1, swap_date + 1) end`,
      ),
  },
  (table) => [
    primaryKey({ columns: [table.holderId, table.itemId] }),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.blockId, itemBlocks),
    referenceInBusiness(table.businessId, table.itemId, items),
    index().on(table.itemId, table.heldUntil),
    // Serves the foreign key check when a block is deleted.
    index().on(table.blockId).where(isNotNull(table.blockId)),
    check('reservations_values_check', sql`${table.qty} > 0 and ${table.end} >= ${table.start}`),
  ],
)

export type NewReservationRow = typeof reservations.$inferInsert
