import { index, text, uuid, type ExtraConfigColumn, type PgTableExtraConfigValue } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { createSearchIndexes, idColumn, instant } from './columns'
import { items } from './items.model'
import { memberships } from './memberships.model'

/** The columns that incidents and inspections share. */
export const bookingReportColumns = {
  id: idColumn(),
  businessId: uuid().notNull(),
  bookingId: uuid().notNull(),
  /** The booking's client at the time of the report. */
  clientId: uuid().notNull(),
  itemId: uuid(),
  reporterId: uuid().notNull(),
  imageKeys: uuid().array().notNull(),
  createdAt: instant().notNull(),
  /** A copy of the booking's `searchText`, which triggers keep current. */
  bookingSearchText: text().notNull().default(''),
}

/** Returns the foreign keys of `bookingReportColumns`, and an index for each filter in the order of `sortColumn`. */
export const defineBookingReportKeys = (
  table: Record<keyof typeof bookingReportColumns, ExtraConfigColumn>,
  sortColumn: ExtraConfigColumn,
): PgTableExtraConfigValue[] => [
  referenceInBusiness(table.businessId, table.bookingId, bookings),
  referenceInBusiness(table.businessId, table.clientId, memberships),
  referenceInBusiness(table.businessId, table.itemId, items),
  referenceInBusiness(table.businessId, table.reporterId, memberships),
  index().on(table.bookingId),
  ...createSearchIndexes({ businessId: table.businessId, searchText: table.bookingSearchText }, 'booking_search'),
  ...[table.businessId, table.clientId, table.itemId].map((column) => index().on(column, sortColumn, table.id)),
]
