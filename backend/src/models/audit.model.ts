import type { AuditAction, AuditChanges, AuditRecordType } from '@rentlark/domain'
import { isNotNull } from 'drizzle-orm'
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { businessIdColumn, referenceInBusiness } from './business-scope'
import { instant } from './columns'
import { memberships } from './memberships.model'

export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    businessId: businessIdColumn(),
    /** Null for a job. */
    actorId: uuid(),
    recordType: text().$type<AuditRecordType>().notNull(),
    recordId: uuid().notNull(),
    /** The record's name or number at the time. */
    recordLabel: text().notNull(),
    /** The other records whose history shows this event. */
    parentIds: uuid().array(),
    action: text().$type<AuditAction>().notNull(),
    changes: jsonb().$type<AuditChanges>(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.id] }),
    referenceInBusiness(table.businessId, table.actorId, memberships),
    index().on(table.recordId),
    index().using('gin', table.parentIds).where(isNotNull(table.parentIds)),
  ],
)
