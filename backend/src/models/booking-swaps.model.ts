import { sql } from 'drizzle-orm'
import { check, date, index, integer, pgTable, QueryBuilder, text, uuid } from 'drizzle-orm/pg-core'
import { bookingItems, bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { idColumn } from './columns'
import { items } from './items.model'

/** An item that was out from `start`, and came back on `end` in exchange for `replacementItemId`. */
export const bookingSwaps = pgTable(
  'booking_swaps',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    /** No foreign key: the swap stays on record if an edit removes the booking item. */
    bookingItemId: uuid().notNull(),
    position: integer().notNull(),
    itemId: uuid().notNull(),
    name: text().notNull(),
    qty: integer().notNull(),
    start: date('start_date').notNull(),
    end: date('end_date').notNull(),
    replacementItemId: uuid().notNull(),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.itemId, items),
    referenceInBusiness(table.businessId, table.replacementItemId, items),
    index().on(table.bookingId),
    index().on(table.itemId),
    check('booking_swaps_values_check', sql`${table.qty} > 0 and ${table.end} >= ${table.start}`),
  ],
)

const selectItems = (table: typeof bookingItems | typeof bookingSwaps) =>
  new QueryBuilder({ casing: 'snake_case' })
    .select({ bookingId: table.bookingId, itemId: table.itemId, name: table.name, position: table.position })
    .from(table)

/** A subquery of every booking's current and swapped-out items. An item that was swapped back in appears twice. */
export const bookedItems = selectItems(bookingItems).unionAll(selectItems(bookingSwaps)).as('booked_items')
