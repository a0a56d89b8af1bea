import { NOTIFICATION_TYPES, type AppNotification } from '@rentlark/contract'
import { useEffect, useState } from 'react'
import { useApi, useBusiness, useList, useTranslation, type ListModel } from '../..'
import { summarizeNotification } from './notification-summary'

const TYPE_FILTERS = [
  ['navigation.bookings', /^(booking|change)_/],
  ['navigation.invoices', /^(credit|invoice|payment)_/],
  ['navigation.documents', /^document_/],
  ['navigation.incidents', /^incident_/],
  ['onboarding.title', /^onboarding_/],
] as const

/** Opening the list marks everything as read. What was unread keeps its chip until the user leaves. */
export const useNotificationList = (): ListModel<AppNotification> => {
  const { t } = useTranslation()
  const scope = useBusiness()
  const api = useApi()
  const [initiallyUnreadIds, setInitiallyUnreadIds] = useState<string[] | null>(null)

  const getSummary = (notification: AppNotification) =>
    summarizeNotification(
      t,
      scope,
      initiallyUnreadIds?.includes(notification.id) ? { ...notification, readAt: null } : notification,
    )

  const list = useList('listNotifications', {
    title: t('navigation.notifications'),
    icon: 'notifications',
    emptyHint: t('notifications.emptyHint'),
    actions: [],
    filters: [
      {
        name: 'type',
        type: 'single',
        label: t('common.type'),
        options: TYPE_FILTERS.map(([labelKey, pattern]) => ({
          value: NOTIFICATION_TYPES.filter((type) => pattern.test(type)).join(),
          label: t(labelKey),
        })),
      },
    ],
    columns: [
      {
        key: 'title',
        label: t('notifications.notification'),
        getCell: (notification) => {
          const { title, details, route } = getSummary(notification)
          return { text: title, secondaryText: details, route }
        },
      },
      { key: 'createdAt', label: t('common.date'), getCell: (row) => ({ text: getSummary(row).time }) },
      { key: 'status', label: t('common.status'), getCell: (row) => ({ badges: getSummary(row).badges }) },
    ],
    getSummary,
  })

  const { data: notifications, isFetching } = list.query
  useEffect(() => {
    const unreadIds = notifications?.filter(({ readAt }) => readAt === null).map(({ id }) => id) ?? []
    if (!isFetching && unreadIds.length > 0 && initiallyUnreadIds === null) {
      setInitiallyUnreadIds(unreadIds)
      // After a failure they stay unread, and the next visit marks them.
      api.markNotificationsRead({ body: {} }).catch(() => undefined)
    }
  }, [api, initiallyUnreadIds, isFetching, notifications])

  return list
}
