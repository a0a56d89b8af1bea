import type { BookingStatus } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { check, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { items } from './items.model'

/** One row per item of a confirmed, active or completed booking. Only reservations.service writes it. */
export const reservations = pgTable(
  'reservations',
  {
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    itemId: uuid().notNull(),
    qty: integer().notNull(),
    status: text().$type<BookingStatus>().notNull(),
    start: date('start_date').notNull(),
    end: date('end_date').notNull(),
    pickupDate: date(),
    /** The latest possible end before buffer days, so that one index range skips an item's history. */
    heldUntil: date()
      .notNull()
      .generatedAlwaysAs(
        sql`case when status = 'active' then 'infinity'::date else greatest(end_date, start_date + 1) end`,
      ),
  },
  (table) => [
    primaryKey({ columns: [table.bookingId, table.itemId] }),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.itemId, items),
    index().on(table.itemId, table.heldUntil),
    check('reservations_values_check', sql`${table.qty} > 0 and ${table.end} >= ${table.start}`),
  ],
)
