import type { Inspection } from '@rentlark/contract'
import type { InspectionKind } from '@rentlark/domain'
import { isNull, sql } from 'drizzle-orm'
import { boolean, doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { bookingReportColumns, defineBookingReportKeys } from './booking-report'
import { instant } from './columns'

export const inspections = pgTable(
  'inspections',
  {
    ...bookingReportColumns,
    kind: text().$type<InspectionKind>().notNull(),
    checklist: jsonb().$type<Inspection['checklist']>().notNull(),
    hasIssue: boolean()
      .notNull()
      .generatedAlwaysAs(sql`checklist @> '[{"result": "issue"}]'`),
    reading: doublePrecision(),
    previousReading: doublePrecision(),
    notes: text().notNull().default(''),
    at: instant().notNull(),
    reviewedAt: instant(),
  },
  (table) => [
    ...defineBookingReportKeys(table, table.at),
    index().on(table.businessId, table.kind, table.at, table.id),
    index().on(table.businessId, table.hasIssue, table.at, table.id),
    index('inspections_unreviewed_index').on(table.businessId, table.at, table.id).where(isNull(table.reviewedAt)),
  ],
)
