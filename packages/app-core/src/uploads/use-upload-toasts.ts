import type { Translate } from '@rentlark/lang'
import { useEffect } from 'react'
import type { Runtime } from '../runtime/runtime'

/** Announces each entry that arrives or is refused, whichever screen is open by then. */
export const useUploadToasts = ({ uploadQueue, platform }: Runtime, t: Translate | undefined): void => {
  useEffect(
    () =>
      uploadQueue.subscribeToAttempts(({ kind }, { status }) => {
        if (t && status !== 'postponed') {
          platform.showToast({
            tone: status === 'sent' ? 'success' : 'danger',
            message: t(`uploads.${status}.${kind}`),
          })
        }
      }),
    [platform, t, uploadQueue],
  )
}
