import { DEFAULT_OVERDUE_REMINDER_DAYS, type AddonName } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgSchema,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core'
import { buildSearchText, idColumn, instant, percentage, sortedText } from './columns'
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
    inspectionIntervalDays: integer(),
    email: text(),
    phone: text(),
    address: text().notNull().default(''),
    termsVersion: integer().notNull().default(1),
    transferInstructions: text().notNull().default(''),
    paymentTermDays: integer().notNull().default(14),
    invoicePrefix: text().notNull().default('INV-'),
    creditNotePrefix: text().notNull().default('CN-'),
    /** The days between two reminders of an overdue invoice; 0 sends none. */
    overdueReminderDays: integer().notNull().default(DEFAULT_OVERDUE_REMINDER_DAYS),
    taxId: text(),
    logoKey: uuid(),
    pricesIncludeTax: boolean().notNull().default(false),
    defaultTaxRateId: uuid(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table): PgTableExtraConfigValue[] => [
    index().on(table.createdBy),
    foreignKey({
      name: 'businesses_default_tax_rate_id_fk',
      columns: [table.defaultTaxRateId, table.id],
      foreignColumns: [taxRates.id, taxRates.businessId],
    }),
  ],
)

export type BusinessRow = typeof businesses.$inferSelect

export const taxRates = pgTable(
  'tax_rates',
  {
    id: idColumn(),
    businessId: uuid()
      .notNull()
      .references((): AnyPgColumn => businesses.id),
    name: sortedText().notNull(),
    percent: percentage().notNull(),
    archivedAt: instant(),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText('name')),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    index().on(table.businessId, table.name, table.id),
    check('tax_rates_percent_check', sql`${table.percent} between 0 and 100`),
  ],
)

export type TaxRateRow = typeof taxRates.$inferSelect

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
