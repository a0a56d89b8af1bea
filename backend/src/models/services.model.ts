import type { ServiceUnit } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { businessIdColumn, referenceInBusiness } from './business-scope'
import { taxRates } from './businesses.model'
import { amount, buildSearchText, idColumn, instant, sortedText } from './columns'

export const serviceOptions = pgTable(
  'service_options',
  {
    id: idColumn(),
    businessId: businessIdColumn(),
    name: sortedText().notNull(),
    price: amount().notNull(),
    per: text().$type<ServiceUnit>().notNull(),
    taxRateId: uuid(),
    archivedAt: instant(),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText('name')),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    referenceInBusiness(table.businessId, table.taxRateId, taxRates),
    index().on(table.businessId, table.name, table.id),
    check('service_options_price_check', sql`${table.price} >= 0`),
  ],
)

export type ServiceOptionRow = typeof serviceOptions.$inferSelect
