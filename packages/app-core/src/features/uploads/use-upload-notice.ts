import { useIsOffline, useTranslation, type Notice, type UploadKind } from '../..'
import { useQueuedUploads, useUnreadableUploads } from './use-queued-uploads'

/** Summarizes `useQueuedUploads(kind)`. Returns null if everything has been sent. */
export const useUploadNotice = (kind?: UploadKind): Notice | null => {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const entries = useQueuedUploads(kind)
  const refusedCount = entries.filter(({ failure }) => failure).length + useUnreadableUploads(kind).length
  const actions: Notice['actions'] = [{ label: t('uploads.view'), route: { name: 'uploads' } }]

  if (refusedCount > 0) {
    return { tone: 'danger', title: t('uploads.refusedCount', { count: refusedCount }), actions }
  }
  if (entries.length === 0) {
    return null
  }
  return {
    tone: isOffline ? 'warning' : 'info',
    title: t('uploads.waitingCount', { count: entries.length }),
    lines: [t('uploads.explanation')],
    actions,
  }
}
