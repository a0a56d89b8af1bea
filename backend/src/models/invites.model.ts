import type { InviteStatus, Role } from '@rentlark/domain'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { businessIdColumn, referenceInBusiness } from './business-scope'
import { buildSearchText, createSearchIndexes, idColumn, instant, sortedText } from './columns'
import { memberships } from './memberships.model'

export const invites = pgTable(
  'invites',
  {
    id: idColumn(),
    businessId: businessIdColumn(),
    code: text().notNull().unique(),
    name: sortedText().notNull(),
    email: text().notNull(),
    phone: text(),
    role: text().$type<Role>().notNull(),
    membershipId: uuid(),
    inviterId: uuid().notNull(),
    status: text().$type<InviteStatus>().notNull().default('open'),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(buildSearchText('name', 'email', 'phone', 'code')),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.membershipId, memberships),
    referenceInBusiness(table.businessId, table.inviterId, memberships),
    index().on(table.businessId, table.createdAt, table.id),
    index().on(table.businessId, table.status, table.createdAt, table.id),
    index().on(table.businessId, table.name, table.id),
    index().on(table.membershipId),
    ...createSearchIndexes(table),
  ],
)

export type InviteRow = typeof invites.$inferSelect
