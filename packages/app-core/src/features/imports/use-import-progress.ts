import type { ImportProgress } from '@rentlark/contract'
import { useEffect, useState } from 'react'
import { useApi, useFormatter, useTranslation } from '../..'

const POLL_INTERVAL_MS = 500
const UPLOAD_SHARE = 0.1

export interface ProgressModel {
  label: string
  percent: number
  percentText: string
}

/** Follows the caller's running import. The progress is not cached, because it belongs to one import. */
export const useImportProgress = (uploadFraction: number): ProgressModel => {
  const api = useApi()
  const { t } = useTranslation()
  const { formatPercent } = useFormatter()
  const [{ stage, fraction }, setProgress] = useState<ImportProgress>({ stage: 'idle', fraction: 0 })

  useEffect(() => {
    // The server is idle again just before its answer arrives. The import's own request reports a failure.
    const pollProgress = (): Promise<void> =>
      api.getImportProgress().then(
        (next) => setProgress((current) => (next.stage === 'idle' ? current : next)),
        () => undefined,
      )
    const timer = setInterval(pollProgress, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [api])

  const percent = Math.round(100 * (UPLOAD_SHARE * uploadFraction + (1 - UPLOAD_SHARE) * fraction))
  const initialStage = uploadFraction < 1 ? 'uploading' : 'reading'
  return {
    label: t(`imports.progress.${stage === 'idle' ? initialStage : stage}`),
    percent,
    percentText: formatPercent(percent),
  }
}
