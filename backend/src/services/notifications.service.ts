import { randomUUID } from 'node:crypto'
import type { NotificationParams, NotificationType } from '@rentlark/contract'
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { statementBuilder } from '../db/database'
import { prepareQuery, type PreparedQuery } from '../db/rows'
import { deferStatement } from '../db/transaction'
import { memberships } from '../models/memberships.model'
import { notifications } from '../models/notifications.model'

export interface NotificationInput {
  recipient: 'managers' | { clientId: string }
  type: NotificationType
  recordId: string
  params: NotificationParams
}

/** Prepares the statement that inserts one notification per membership that satisfies `recipientCondition`. */
const prepareNotificationInsert = (name: string, id: SQL, recipientCondition: SQL): PreparedQuery<{ id: string }> =>
  prepareQuery(
    name,
    statementBuilder
      .insert(notifications)
      .select(
        statementBuilder
          .select({
            id: id.as('id'),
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
            ),
          ),
      )
      .returning({ id: notifications.id }),
  )

// The role is a literal, so that the generic plan knows how few rows it matches.
const insertForManagers = prepareNotificationInsert(
  'insert_manager_notifications',
  sql`gen_random_uuid()`,
  sql`${memberships.role} = 'manager' and ${memberships.id} is distinct from ${sql.placeholder('actorId')}`,
)

const insertForClient = prepareNotificationInsert(
  'insert_client_notification',
  sql`${sql.placeholder('id')}::uuid`,
  eq(memberships.id, sql.placeholder('clientId')),
)

/** Returns the ids of the new notifications. That of an archived client names no row, so its job sends nothing. */
const insertNotifications = async (
  { db, business, membership, now }: BusinessContext,
  { recipient, ...notification }: NotificationInput,
): Promise<{ id: string }[]> => {
  const actorId = membership?.id ?? null
  const values = { ...notification, businessId: business.id, actorId, createdAt: new Date(now) }
  if (recipient === 'managers') {
    return insertForManagers(db, values)
  }
  if (recipient.clientId === actorId) {
    return []
  }
  const id = randomUUID()
  await deferStatement(db, insertForClient(db, { ...values, ...recipient, id }))
  return [{ id }]
}

/** Notifies `recipient` in the app and by mail, in the caller's transaction. Nobody is notified of their own action. */
export const enqueueNotification = async (context: BusinessContext, input: NotificationInput): Promise<void> => {
  const payloads = (await insertNotifications(context, input)).map(({ id }) => ({ notificationId: id }))
  // One job per recipient, so that the retry of a failed mail does not repeat the others.
  await context.jobQueue.enqueueJobs(context.db, 'sendNotificationMail', payloads)
}
