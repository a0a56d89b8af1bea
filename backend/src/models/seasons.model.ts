import { sql } from 'drizzle-orm'
import { check, date, index, pgTable, text } from 'drizzle-orm/pg-core'
import { businessIdColumn } from './business-scope'
import { buildSearchText, idColumn, percentage } from './columns'

export const seasons = pgTable(
  'seasons',
  {
    id: idColumn(),
    businessId: businessIdColumn(),
    name: text().notNull(),
    start: date('start_date').notNull(),
    /** The season's last day. */
    end: date('end_date').notNull(),
    percent: percentage().notNull(),
    category: text(),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText('name', 'category')),
  },
  (table) => [
    index().on(table.businessId, table.end, table.id),
    check('seasons_dates_check', sql`${table.end} >= ${table.start}`),
    check('seasons_percent_check', sql`${table.percent} >= -100`),
  ],
)

export type SeasonRow = typeof seasons.$inferSelect
