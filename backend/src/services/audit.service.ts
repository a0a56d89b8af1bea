import type { AuditAction, AuditChanges, AuditField, AuditRecordType } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { statementBuilder } from '../db/database'
import { prepareQuery } from '../db/rows'
import { deferStatement } from '../db/transaction'
import { auditEvents } from '../models/audit.model'

export interface AuditSubject {
  recordType: AuditRecordType
  recordId: string
  /** The record's name or number. */
  recordLabel: string
  /** The other records whose history shows the event, such as a payment's invoice and booking. */
  parentIds?: string[]
}

export interface AuditEvent extends AuditSubject {
  action: AuditAction
  changes?: AuditChanges | null
}

const insertAuditEvent = prepareQuery(
  'insert_audit_event',
  statementBuilder.insert(auditEvents).values({
    businessId: sql.placeholder('businessId'),
    actorId: sql.placeholder('actorId'),
    apiKeyId: sql.placeholder('apiKeyId'),
    recordType: sql.placeholder('recordType'),
    recordId: sql.placeholder('recordId'),
    recordLabel: sql.placeholder('recordLabel'),
    action: sql.placeholder('action'),
    at: sql.placeholder('at'),
    // Drizzle's array and JSON encoders do not pass null through, and the sql wrapper skips them.
    parentIds: sql`${sql.placeholder('parentIds')}`,
    changes: sql`${sql.placeholder('changes')}`,
  }),
)

export const buildAuditRow = (
  { business, membership, apiKey, now }: BusinessContext,
  event: AuditEvent,
): typeof auditEvents.$inferInsert => ({
  parentIds: null,
  changes: null,
  ...event,
  businessId: business.id,
  actorId: membership?.id ?? null,
  apiKeyId: apiKey?.id ?? null,
  at: now,
})

export const recordAuditEvent = (context: BusinessContext, event: AuditEvent): Promise<void> =>
  deferStatement(context.db, insertAuditEvent(context.db, buildAuditRow(context, event)))

/** Returns the fields of `update` that differ from `record`, or null if none does. An undefined field is unchanged. */
export const compareFields = <Row extends object>(
  record: Row,
  update: Partial<Row>,
): Record<string, { from: unknown; to: unknown }> | null => {
  const changes = Object.entries(update)
    .map(([name, to]) => [name, { from: record[name as keyof Row] ?? null, to }] as const)
    .filter(([, { from, to }]) => to !== undefined && JSON.stringify(from) !== JSON.stringify(to))
  return changes.length > 0 ? Object.fromEntries(changes) : null
}

type AuditedUpdate<Update> = keyof Update extends AuditField
  ? Update
  : { missingFromAuditFields: Exclude<keyof Update, AuditField> }

/** `compareFields` for an audit event. A field that `AUDIT_FIELDS` lacks is a type error, because the log cannot show it. */
export const diffFields = <Row extends object, Update extends Partial<Row> = Partial<Row>>(
  record: Row,
  update: Update & AuditedUpdate<Update>,
): AuditChanges | null => compareFields<Row>(record, update)
