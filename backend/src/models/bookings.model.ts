import type { BookingDetail, BookingService, PendingChange } from '@rentlark/contract'
import type { BookingStatus, ServiceUnit } from '@rentlark/domain'
import { isNotNull, sql } from 'drizzle-orm'
import { boolean, check, date, index, integer, jsonb, numeric, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { amount, createSearchIndex, idColumn, instant } from './columns'
import { items } from './items.model'
import { memberships } from './memberships.model'
import { serviceOptions } from './services.model'

interface StoredChange extends PendingChange {
  services: (BookingService & { taxRate: number })[]
}

export const bookings = pgTable(
  'bookings',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    number: integer().notNull(),
    clientId: uuid().notNull(),
    start: date('start_date').notNull(),
    end: date('end_date').notNull(),
    status: text().$type<BookingStatus>().notNull().default('requested'),
    pickupDate: date(),
    returnDate: date(),
    pendingChange: jsonb().$type<StoredChange>(),
    changeRejection: jsonb().$type<BookingDetail['changeRejection']>(),
    subtotal: amount().notNull(),
    pricesIncludeTax: boolean().notNull(),
    notes: text().notNull().default(''),
    internalNotes: text().notNull().default(''),
    createdAt: instant().notNull(),
    /** The number, the client's name, and the items' names and identifiers. `refreshBookingSearch` keeps it current. */
    searchText: text().notNull().default(''),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    unique().on(table.businessId, table.number),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    index().on(table.businessId, table.status, table.number),
    index().on(table.clientId, table.number),
    index().on(table.businessId, table.start, table.number),
    index().on(table.businessId, table.end, table.number),
    index().on(table.businessId, table.subtotal, table.number),
    index('bookings_pickup_index')
      .on(table.businessId, table.start, table.number)
      .where(sql`${table.status} = 'confirmed'`),
    index('bookings_return_index')
      .on(table.businessId, table.end, table.number)
      .where(sql`${table.status} = 'active'`),
    index('bookings_pending_change_index').on(table.businessId, table.number).where(isNotNull(table.pendingChange)),
    index('bookings_period_index').using('gist', sql`daterange(${table.start}, ${table.end}, '[]')`),
    createSearchIndex(table.searchText),
    check('bookings_dates_check', sql`${table.end} >= ${table.start}`),
    check('bookings_subtotal_check', sql`${table.subtotal} >= 0`),
  ],
)

export type BookingRow = typeof bookings.$inferSelect

/** Name, rates and deposit are copies, so that an item's edit never rewrites a booking. */
export const bookingItems = pgTable(
  'booking_items',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    position: integer().notNull(),
    itemId: uuid().notNull(),
    name: text().notNull(),
    qty: integer().notNull(),
    dailyRate: amount().notNull(),
    deposit: amount().notNull(),
    taxRate: numeric({ precision: 7, scale: 4, mode: 'number' }).notNull().default(0),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.itemId, items),
    index().on(table.bookingId),
    index().on(table.itemId),
    check('booking_items_amounts_check', sql`${table.qty} > 0 and ${table.dailyRate} >= 0 and ${table.deposit} >= 0`),
  ],
)

export type BookingItemRow = typeof bookingItems.$inferSelect

export const bookingServices = pgTable(
  'booking_services',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    position: integer().notNull(),
    serviceId: uuid().notNull(),
    name: text().notNull(),
    qty: integer().notNull(),
    price: amount().notNull(),
    per: text().$type<ServiceUnit>().notNull(),
    taxRate: numeric({ precision: 7, scale: 4, mode: 'number' }).notNull().default(0),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.serviceId, serviceOptions),
    index().on(table.bookingId),
    index().on(table.serviceId),
    check('booking_services_amounts_check', sql`${table.qty} > 0 and ${table.price} >= 0`),
  ],
)

export type BookingServiceRow = typeof bookingServices.$inferSelect
