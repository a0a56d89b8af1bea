import type { ApiKeyScope } from '@rentlark/contract'
import {
  index,
  pgTable,
  text,
  unique,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { buildSearchText, idColumn, instant } from './columns'
import { items } from './items.model'
import { memberships } from './memberships.model'

const credentialColumns = {
  id: idColumn(),
  businessId: uuid().notNull(),
  /** The manager for whom the credential acts. */
  creatorId: uuid().notNull(),
  name: text().notNull(),
  secretHash: text().notNull(),
  createdAt: instant().notNull(),
  lastUsedAt: instant(),
  /** A revoked row stays, because audit events refer to it. */
  revokedAt: instant(),
  searchText: text().notNull().generatedAlwaysAs(buildSearchText('name')),
}

const listCredentialConstraints = (
  table: Record<keyof typeof credentialColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] => [
  unique().on(table.secretHash),
  referenceInBusiness(table.businessId, table.creatorId, memberships),
  index().on(table.businessId, table.createdAt, table.id),
]

export const apiKeys = pgTable(
  'api_keys',
  { ...credentialColumns, scope: text().$type<ApiKeyScope>().notNull(), secretSuffix: text().notNull() },
  (table) => [...listCredentialConstraints(table), unique().on(table.id, table.businessId)],
)

export const calendarFeeds = pgTable('calendar_feeds', { ...credentialColumns, itemId: uuid() }, (table) => [
  ...listCredentialConstraints(table),
  referenceInBusiness(table.businessId, table.itemId, items),
])
