import { useApiQuery, useOptionalBusiness, useTranslation, type RelatedListModel } from '../..'
import { summarizeNotification } from './notification-summary'

const ROW_COUNT = 5

/** The newest notifications of the active business, expiry reminders included. Null if there is no business. */
export const useRecentNotifications = (): RelatedListModel | null => {
  const { t } = useTranslation()
  const scope = useOptionalBusiness()
  const query = useApiQuery('listNotifications', scope && { query: { limit: ROW_COUNT } })

  return (
    scope && {
      title: t('notifications.recent'),
      emptyHint: t('notifications.emptyHint'),
      viewAllRoute: query.data?.nextCursor ? { name: 'notifications', businessId: scope.business.id } : undefined,
      query: { ...query, data: query.data?.data.map((notification) => summarizeNotification(t, scope, notification)) },
    }
  )
}
