import { ApiError } from '@rentlark/contract'
import { useStore } from 'zustand'
import {
  compact,
  useAccount,
  useErrorMessages,
  useFormatter,
  useIsOffline,
  useRuntime,
  useTranslation,
  type Action,
  type Badge,
  type IconName,
  type UploadEntry,
  type UploadFailure,
  type UploadKind,
} from '../..'
import { useQueuedUploads, useUnreadableUploads } from './use-queued-uploads'

const KINDS = {
  // A signed agreement cannot be edited.
  agreement: { icon: 'pickup', formRoute: null },
  document: { icon: 'documents', formRoute: 'newDocument' },
  incident: { icon: 'incidents', formRoute: 'newIncident' },
  inspection: { icon: 'inspections', formRoute: 'newInspection' },
} as const

const STATE_TONES = { refused: 'danger', sending: 'info', offline: 'warning', waiting: 'warning' } as const

export interface UploadRow {
  key: string
  icon: IconName
  title: string
  lines: string[]
  badge: Badge
  /** From 0 to 1 while the entry is being sent, and otherwise null. */
  progress: number | null
  failureMessage: string | null
  actions: Action[]
}

/** The rows of `useQueuedUploads(kind)`, each with its state and what the user can do about it. */
export const useUploadList = (kind?: UploadKind): UploadRow[] => {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatter()
  const { describeError } = useErrorMessages()
  const { memberships } = useAccount()
  const { platform, uploadQueue } = useRuntime()
  const progress = useStore(uploadQueue.store, (state) => state.progress)
  const idleState = useIsOffline() ? 'offline' : 'waiting'

  const describeFailure = ({ code, details }: UploadFailure): string => {
    switch (code) {
      case 'image_missing':
      case 'not_found':
      case 'payload_too_large':
      case 'unsupported_media_type':
        return t(`uploads.failures.${code}`)
      default:
        return describeError(new ApiError(code, 'upload was refused', details))
    }
  }

  const createDiscardAction = (label: string, perform: Action['perform']): Action => ({
    label: t('uploads.discard'),
    variant: 'destructive',
    confirmation: { title: t('uploads.discardTitle', { label }), message: t('uploads.discardMessage') },
    perform,
    isAvailableOffline: true,
  })

  const describeUnreadableEntry = (text: string): UploadRow => ({
    key: text,
    icon: 'upload',
    title: t('uploads.unreadable.title'),
    lines: [],
    badge: { label: t('uploads.states.refused'), tone: STATE_TONES.refused },
    progress: null,
    failureMessage: t('uploads.unreadable.message'),
    actions: [
      {
        label: t('common.copy'),
        perform: () => platform.copyText(text),
        successMessage: t('common.copied'),
        isAvailableOffline: true,
      },
      createDiscardAction(t('uploads.unreadable.title'), () => uploadQueue.discardUnreadableEntry(text)),
    ],
  })

  const describeEntry = (entry: UploadEntry): UploadRow => {
    const { id, businessId, failure, images } = entry
    const membership = memberships.find((candidate) => candidate.businessId === businessId)
    const { icon, formRoute } = KINDS[entry.kind]
    const isSending = progress?.entryId === id
    const state = failure ? 'refused' : isSending ? 'sending' : idleState
    return {
      key: id,
      icon,
      title: entry.label,
      lines: compact([
        compact([
          formatDateTime(entry.createdAt),
          images.length > 0 && t('media.photoCount', { count: images.length }),
        ]).join(' · '),
        memberships.length > 1 && membership?.businessName,
      ]),
      badge: { label: t(`uploads.states.${state}`), tone: STATE_TONES[state] },
      progress: isSending ? progress.fraction : null,
      failureMessage: failure && describeFailure(failure),
      actions: compact<Action>([
        failure &&
          formRoute &&
          membership && {
            label: t('common.edit'),
            route: { name: formRoute, businessId, query: { entryId: id } },
          },
        (state === 'refused' || state === 'waiting') && {
          label: t('common.retry'),
          perform: () => uploadQueue.retryEntry(id),
          isAvailableOffline: true,
        },
        state !== 'sending' && createDiscardAction(entry.label, () => uploadQueue.discardEntry(id)),
      ]),
    }
  }

  return [...useUnreadableUploads(kind).map(describeUnreadableEntry), ...useQueuedUploads(kind).map(describeEntry)]
}
