import type { IncidentStatus, IncidentType } from '@rentlark/domain'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { bookings } from './bookings.model'
import { referenceInBusiness } from './business-scope'
import { idColumn, instant } from './columns'
import { items } from './items.model'
import { memberships } from './memberships.model'

export const incidents = pgTable(
  'incidents',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    bookingId: uuid().notNull(),
    clientId: uuid().notNull(),
    itemId: uuid(),
    reporterId: uuid().notNull(),
    imageKeys: uuid().array().notNull(),
    createdAt: instant().notNull(),
    type: text().$type<IncidentType>().notNull(),
    occurredAt: instant().notNull(),
    description: text().notNull(),
    status: text().$type<IncidentStatus>().notNull().default('open'),
    resolution: text().notNull().default(''),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.bookingId, bookings),
    referenceInBusiness(table.businessId, table.clientId, memberships),
    referenceInBusiness(table.businessId, table.itemId, items),
    referenceInBusiness(table.businessId, table.reporterId, memberships),
    index().on(table.businessId, table.occurredAt, table.id),
  ],
)

export type IncidentRow = typeof incidents.$inferSelect
