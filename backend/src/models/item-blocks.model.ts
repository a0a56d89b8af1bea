import type { ItemBlockKind } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { check, date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { idColumn } from './columns'
import { items } from './items.model'

export const itemBlocks = pgTable(
  'item_blocks',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    itemId: uuid().notNull(),
    kind: text().$type<ItemBlockKind>().notNull(),
    start: date('start_date').notNull(),
    end: date('end_date').notNull(),
    qty: integer().notNull().default(1),
    note: text().notNull().default(''),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    referenceInBusiness(table.businessId, table.itemId, items),
    index().on(table.businessId, table.start, table.id),
    index().on(table.itemId, table.start, table.id),
    check('item_blocks_values_check', sql`${table.qty} > 0 and ${table.end} >= ${table.start}`),
  ],
)
