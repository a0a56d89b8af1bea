import { customType, date, foreignKey, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { termsVersions } from './businesses.model'
import { amount, idColumn, instant } from './columns'
import { memberships } from './memberships.model'

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

/** Rows are only ever inserted, and outlast the client's account. */
export const agreements = pgTable(
  'agreements',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    clientId: uuid().notNull(),
    signerName: text().notNull(),
    signedAt: instant().notNull(),
    termsVersion: integer().notNull(),
    start: date('start_date').notNull(),
    end: date('end_date').notNull(),
    subtotal: amount().notNull(),
    fileName: text().notNull(),
    /** The PDF. */
    content: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    foreignKey({
      name: 'agreements_terms_version_fk',
      columns: [table.businessId, table.termsVersion],
      foreignColumns: [termsVersions.businessId, termsVersions.version],
    }),
    index().on(table.bookingId),
  ],
)

/** One row per proposed charge that a manager accepted or waived, so that it is never proposed again. */
export const chargeDecisions = pgTable(
  'charge_decisions',
  { businessId: uuid().notNull(), bookingId: uuid().notNull(), key: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.bookingId, table.key] }),
    referenceInBusiness(table.businessId, table.bookingId, bookings),
  ],
)
