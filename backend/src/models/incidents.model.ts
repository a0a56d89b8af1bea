import type { IncidentStatus, IncidentType } from '@rentlark/domain'
import { index, pgTable, text, unique } from 'drizzle-orm/pg-core'
import { bookingReportColumns, defineBookingReportKeys } from './booking-report'
import { buildSearchText, createSearchIndexes, instant } from './columns'

export const incidents = pgTable(
  'incidents',
  {
    ...bookingReportColumns,
    type: text().$type<IncidentType>().notNull(),
    occurredAt: instant().notNull(),
    description: text().notNull(),
    status: text().$type<IncidentStatus>().notNull().default('open'),
    resolution: text().notNull().default(''),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText('description')),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    ...defineBookingReportKeys(table, table.occurredAt),
    index().on(table.businessId, table.status, table.occurredAt, table.id),
    index().on(table.businessId, table.type, table.occurredAt, table.id),
    ...createSearchIndexes(table),
  ],
)
