import type { DocumentStatus } from '@rentlark/domain'
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { idColumn, instant } from './columns'
import { memberships } from './memberships.model'

export const documents = pgTable(
  'documents',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    clientId: uuid().notNull(),
    type: text().notNull(),
    expiry: date(),
    imageKeys: uuid().array().notNull(),
    status: text().$type<DocumentStatus>().notNull().default('pending'),
    reason: text(),
    createdAt: instant().notNull(),
    reviewedAt: instant(),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.clientId, memberships),
    index().on(table.clientId, table.type),
    index().on(table.businessId, table.createdAt, table.id),
  ],
)

export type DocumentRow = typeof documents.$inferSelect
