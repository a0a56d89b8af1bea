import type { ItemStatus } from '@rentlark/domain'
import { isNull, sql } from 'drizzle-orm'
import {
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { businessIdColumn, referenceInBusiness } from './business-scope'
import { taxRates } from './businesses.model'
import { amount, buildSearchText, createSearchIndexes, idColumn, instant, sortedText } from './columns'

export const itemRateColumns = {
  dailyRate: amount().notNull(),
  weeklyRate: amount(),
  monthlyRate: amount(),
  flatRate: amount(),
}

export const items = pgTable(
  'items',
  {
    id: idColumn(),
    businessId: businessIdColumn(),
    name: sortedText().notNull(),
    category: sortedText().notNull(),
    code: text(),
    description: text().notNull().default(''),
    ...itemRateColumns,
    taxRateId: uuid(),
    deposit: amount().notNull().default(0),
    dailyAllowance: doublePrecision(),
    usagePrice: amount(),
    status: text().$type<ItemStatus>().notNull().default('available'),
    attrs: jsonb().$type<Record<string, string>>().notNull().default({}),
    /** When the meter value in `attrs` was read. An older reading never overwrites it. */
    meterReadAt: instant(),
    stockQuantity: integer().notNull().default(1),
    bufferDays: integer().notNull().default(0),
    imageKeys: uuid().array().notNull().default([]),
    archivedAt: instant(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        buildSearchText(
          'name',
          'category',
          'code',
          'join_json_values(attrs)',
          'compact_identifier(code)',
          'join_compact_identifiers(attrs)',
        ),
      ),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    referenceInBusiness(table.businessId, table.taxRateId, taxRates),
    uniqueIndex('items_code_index')
      .on(table.businessId, sql`lower(${table.code})`)
      .where(isNull(table.archivedAt)),
    index().on(table.businessId, table.name, table.id),
    index().on(table.businessId, table.category, table.name, table.id),
    index().on(table.businessId, table.dailyRate, table.id),
    index('items_stocked_index')
      .on(table.businessId)
      .where(sql`${table.stockQuantity} > 1`),
    index('items_deposit_index')
      .on(table.businessId)
      .where(sql`${table.deposit} > 0`),
    ...createSearchIndexes(table),
    check(
      'items_amounts_check',
      sql`least(${table.dailyRate}, ${table.weeklyRate}, ${table.monthlyRate}, ${table.flatRate}, ${table.deposit}) >= 0`,
    ),
  ],
)

export type ItemRow = typeof items.$inferSelect
