import {
  useBusiness,
  useRuntime,
  useTranslation,
  type LocalImage,
  type SendResult,
  type UploadBody,
  type UploadKind,
  type UploadQueue,
} from '../..'

// A form waits this long, so that on a good connection the next screen already shows the record.
const FIRST_ATTEMPT_TIMEOUT_MS = 3000

/** Resolves to the record's id, or to null while its entry is queued. Rejects only if the device cannot store it. */
export type SubmitUpload<Kind extends UploadKind> = (
  input: UploadBody<Kind> & { images: LocalImage[] },
  label: string,
  /** Called once the entry is stored, before its first attempt. */
  onQueued?: () => void,
) => Promise<string | null>

const waitForAttempt = (queue: UploadQueue, entryId: string): Promise<SendResult | null> =>
  new Promise((resolve) => {
    const resolveAttempt = (result: SendResult | null): void => {
      clearTimeout(timer)
      unsubscribe()
      resolve(result)
    }
    const timer = setTimeout(() => resolveAttempt(null), FIRST_ATTEMPT_TIMEOUT_MS)
    const unsubscribe = queue.subscribeToAttempts((entry, result) => entry.id === entryId && resolveAttempt(result))
  })

/** Returns the submit step of a form whose record goes through the upload queue. The new entry replaces `draft`. */
export const useSubmitUpload = <Kind extends UploadKind>(
  kind: Kind,
  draft: { id: string } | null,
): SubmitUpload<Kind> => {
  const { t } = useTranslation()
  const { platform, uploadQueue, connectivityStore } = useRuntime()
  const businessId = useBusiness().business.id

  return async ({ images, ...fields }, label, onQueued) => {
    const body = fields as unknown as UploadBody<Kind>
    const entryId = await uploadQueue.addEntry({ kind, businessId, label, body, images, replacedEntryId: draft?.id })
    onQueued?.()
    const result = connectivityStore.getState().isOffline ? null : await waitForAttempt(uploadQueue, entryId)
    if (!result || result.status === 'postponed') {
      platform.showToast({ tone: 'success', message: t('uploads.queued') })
    }
    return result?.status === 'sent' ? result.recordId : null
  }
}
