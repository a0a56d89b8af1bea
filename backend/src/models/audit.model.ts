import type { AuditAction, AuditChanges, AuditRecordType } from '@rentlark/domain'
import { isNotNull } from 'drizzle-orm'
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { businessIdColumn, referenceInBusiness } from './business-scope'
import { buildSearchText, createSearchIndexes, instant } from './columns'
import { apiKeys } from './credentials.model'
import { memberships } from './memberships.model'

export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    businessId: businessIdColumn(),
    /** Null for a job. */
    actorId: uuid(),
    /** The key through which the actor's program made the change. */
    apiKeyId: uuid(),
    recordType: text().$type<AuditRecordType>().notNull(),
    recordId: uuid().notNull(),
    /** The record's name or number at the time. */
    recordLabel: text().notNull(),
    /** The other records whose history shows this event. */
    parentIds: uuid().array(),
    action: text().$type<AuditAction>().notNull(),
    changes: jsonb().$type<AuditChanges>(),
    at: instant().notNull(),
    searchText: text().notNull().generatedAlwaysAs(buildSearchText('record_label')),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.at, table.id] }),
    referenceInBusiness(table.businessId, table.actorId, memberships),
    referenceInBusiness(table.businessId, table.apiKeyId, apiKeys),
    index().on(table.businessId, table.recordType, table.at, table.id),
    index().on(table.businessId, table.action, table.at, table.id),
    index().on(table.actorId, table.at, table.id),
    index().on(table.apiKeyId, table.at, table.id).where(isNotNull(table.apiKeyId)),
    ...createSearchIndexes(table),
    index().on(table.recordId),
    index().using('gin', table.parentIds).where(isNotNull(table.parentIds)),
  ],
)
