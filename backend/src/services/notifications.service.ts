import type { NotificationParams, NotificationType } from '@rentlark/contract'
import { and, eq, isNull, ne } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { memberships } from '../models/memberships.model'
import { notifications } from '../models/notifications.model'

export interface NotificationInput {
  recipient: 'managers' | { clientId: string }
  type: NotificationType
  recordId: string
  params: NotificationParams
}

/** Notifies `recipient` in the caller's transaction. The caller is never notified of their own action. */
export const enqueueNotification = async (
  { db, business, membership, now }: BusinessContext,
  { recipient, ...notification }: NotificationInput,
): Promise<void> => {
  const recipients = await db
    .select({ recipientId: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.businessId, business.id),
        recipient === 'managers' ? eq(memberships.role, 'manager') : eq(memberships.id, recipient.clientId),
        isNull(memberships.archivedAt),
        membership ? ne(memberships.id, membership.id) : undefined,
      ),
    )
  if (recipients.length > 0) {
    await db
      .insert(notifications)
      .values(
        recipients.map(({ recipientId }) => ({
          ...notification,
          recipientId,
          businessId: business.id,
          createdAt: now,
        })),
      )
  }
}
