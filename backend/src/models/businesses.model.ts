import type { AddonName } from '@rentlark/domain'
import { boolean, index, integer, pgSchema, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instant, sortedText } from './columns'
import { users } from './users.model'

/** Every request under a business loads its row, so long text belongs in another table. */
export const businesses = pgTable(
  'businesses',
  {
    id: idColumn(),
    name: sortedText().notNull(),
    currency: text().notNull(),
    timeZone: text().notNull(),
    industryAddon: text().$type<AddonName>().notNull(),
    requiredDocTypes: text().array().notNull(),
    checklist: text().array().notNull(),
    email: text(),
    phone: text(),
    address: text().notNull().default(''),
    termsVersion: integer().notNull().default(1),
    transferInstructions: text().notNull().default(''),
    paymentTermDays: integer().notNull().default(14),
    invoicePrefix: text().notNull().default('INV-'),
    pricesIncludeTax: boolean().notNull().default(false),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.createdBy)],
)

export type BusinessRow = typeof businesses.$inferSelect

export const termsVersions = pgTable(
  'terms_versions',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    version: integer().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.version] })],
)

/** Holds one sequence per business, named by its id. Unlike a counter row, a sequence does not serialize writers. */
export const bookingNumberSchema = pgSchema('booking_numbers')
