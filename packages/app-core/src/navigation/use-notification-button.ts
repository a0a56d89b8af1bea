import { useEffect, useRef } from 'react'
import { useApiQuery } from '../data/use-api-query'
import { useTranslation } from '../i18n/use-translation'
import { useRuntime } from '../runtime/runtime-context'

const UNREAD_REFETCH_INTERVAL_MS = 30_000

/** The header's notification button. When `count` rises, a record has changed, so the screen refetches. */
export const useNotificationButton = (): { count: number; label: string } => {
  const { t } = useTranslation()
  const { queryClient } = useRuntime()
  const count = useApiQuery('countUnreadNotifications', {}, { refetchIntervalMs: UNREAD_REFETCH_INTERVAL_MS }).data
    ?.unreadCount
  const previousCount = useRef(count)

  useEffect(() => {
    if ((count ?? 0) > (previousCount.current ?? Infinity)) {
      void queryClient.invalidateQueries({}, { cancelRefetch: false })
    }
    previousCount.current = count
  }, [count, queryClient])

  return { count: count ?? 0, label: count ? t('navigation.unreadCount', { count }) : t('navigation.notifications') }
}
