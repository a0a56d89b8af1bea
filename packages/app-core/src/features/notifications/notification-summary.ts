import { describeNotification, type AppNotification } from '@rentlark/contract'
import type { Translate } from '@rentlark/lang'
import type { BusinessScope, RecordSummary } from '../..'

interface NotificationSummary extends RecordSummary {
  details: string
  time: string
}

export const summarizeNotification = (
  t: Translate,
  { membership, formatter }: BusinessScope,
  notification: AppNotification,
): NotificationSummary => {
  const { title, lines, route } = describeNotification(notification, { role: membership.role, t, formatter })
  const time = formatter.formatDateTime(notification.createdAt)
  return {
    key: notification.id,
    title,
    details: lines.join(' · '),
    time,
    lines: [...lines, time],
    badges: notification.readAt === null ? [{ label: t('notifications.unread'), tone: 'accent' }] : [],
    route,
  }
}
