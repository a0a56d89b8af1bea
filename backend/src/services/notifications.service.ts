import type { NotificationParams, NotificationType } from '@rentlark/contract'
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { defineStatement } from '../db/database'
import { memberships } from '../models/memberships.model'
import { notifications } from '../models/notifications.model'

export interface NotificationInput {
  recipient: 'managers' | { clientId: string }
  type: NotificationType
  recordId: string
  params: NotificationParams
}

/** Defines the statement that inserts one notification per membership that satisfies `recipientCondition`. */
const defineInsert = (name: string, recipientCondition: SQL) =>
  defineStatement((db) =>
    db
      .insert(notifications)
      .select(
        db
          .select({
            id: sql`gen_random_uuid()`.as('id'),
            businessId: memberships.businessId,
            recipientId: memberships.id,
            type: sql`${sql.placeholder('type')}`.as('type'),
            recordId: sql`${sql.placeholder('recordId')}::uuid`.as('record_id'),
            params: sql`${sql.placeholder('params')}::jsonb`.as('params'),
            createdAt: sql`${sql.placeholder('createdAt')}::timestamptz`.as('created_at'),
            readAt: sql`null`.as('read_at'),
          })
          .from(memberships)
          .where(
            and(
              recipientCondition,
              eq(memberships.businessId, sql.placeholder('businessId')),
              isNull(memberships.archivedAt),
              sql`${memberships.id} is distinct from ${sql.placeholder('actorId')}`,
            ),
          ),
      )
      .returning({ notificationId: notifications.id })
      .prepare(name),
  )

// The role is a literal, so that the generic plan knows how few rows it matches.
const insertForManagers = defineInsert('insert_manager_notifications', sql`${memberships.role} = 'manager'`)
const insertForClient = defineInsert('insert_client_notification', eq(memberships.id, sql.placeholder('clientId')))

/** Notifies `recipient` in the app and by mail, in the caller's transaction. Nobody is notified of their own action. */
export const enqueueNotification = async (
  { db, jobQueue, business, membership, now }: BusinessContext,
  { recipient, ...notification }: NotificationInput,
): Promise<void> => {
  const values = { ...notification, businessId: business.id, actorId: membership?.id ?? null, createdAt: new Date(now) }
  const payloads = await (recipient === 'managers'
    ? insertForManagers(db).execute(values)
    : insertForClient(db).execute({ ...values, ...recipient }))
  // One job per recipient, so that the retry of a failed mail does not repeat the others.
  await jobQueue.enqueueJobs(db, 'sendNotificationMail', payloads)
}
