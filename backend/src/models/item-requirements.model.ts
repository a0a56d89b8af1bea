import type { RequirementKind } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { check, date, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { buildSearchText, idColumn } from './columns'
import { items } from './items.model'

export const itemRequirements = pgTable(
  'item_requirements',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    itemId: uuid().notNull(),
    kind: text().$type<RequirementKind>().notNull(),
    type: text().notNull(),
    reference: text().notNull().default(''),
    dueDate: date(),
    dueReading: doublePrecision(),
    intervalMonths: integer(),
    intervalUsage: doublePrecision(),
    lastServiceDate: date(),
    lastServiceReading: doublePrecision(),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText("replace(type, '_', ' ')", 'reference')),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.itemId, items),
    index().on(table.businessId, table.itemId),
    check('item_requirements_due_check', sql`num_nonnulls(${table.dueDate}, ${table.dueReading}) > 0`),
  ],
)

export type ItemRequirementRow = typeof itemRequirements.$inferSelect
