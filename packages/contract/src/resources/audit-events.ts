import { AUDIT_ACTIONS, AUDIT_RECORD_TYPES, ROLES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { dateSchema, idSchema } from '../fields'
import { createPageSchema, listQuerySchema } from '../lists'

export const auditEventSchema = z.object({
  id: z.number(),
  at: z.number(),
  /** A membership id: the caller, or the manager who created the API key. Null for a scheduled job. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  apiKeyId: z.string().nullable(),
  apiKeyName: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  recordType: z.enum(AUDIT_RECORD_TYPES),
  recordId: z.string(),
  /** The record's name or number at the time. */
  recordLabel: z.string(),
  /** Null unless the record is a membership. */
  recordRole: z.enum(ROLES).nullable(),
  /** The other records whose history includes the event. */
  parentIds: z.array(z.string()),
  changes: z.record(z.string(), z.object({ from: z.unknown().optional(), to: z.unknown().optional() })),
  /** The current name of each item and tax rate whose id is a value in `changes`. */
  referenceNames: z.record(z.string(), z.string()),
})

export type AuditLogEvent = z.output<typeof auditEventSchema>

const auditQuerySchema = listQuerySchema.extend({
  actorId: idSchema.optional(),
  apiKeyId: idSchema.optional(),
  recordType: z.enum(AUDIT_RECORD_TYPES).optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
  /** A record's history: its own events and those of its parts. */
  recordId: idSchema.optional(),
  /** Inclusive dates in the business's time zone. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
})

export const auditEndpoints = {
  /** Newest first. */
  listAuditEvents: {
    method: 'get',
    path: `${BUSINESS_PATH}/audit-events`,
    access: MANAGERS,
    query: auditQuerySchema,
    response: createPageSchema(auditEventSchema),
  },
} as const satisfies EndpointGroup
