import { useEffect, useEffectEvent, useRef } from 'react'
import { useLocation } from 'react-router'
import { useRegisterSW } from 'virtual:pwa-register/react'
import { hasUnsavedForm } from './use-unsaved-changes'

const UPDATE_CHECK_INTERVAL_MS = 3_600_000

/** Registers the service worker. A new release takes over when the user opens another page, where nothing is typed yet. */
export const useServiceWorker = (): void => {
  const { pathname } = useLocation()
  const releaseState = useRef<'current' | 'waiting' | 'activating' | 'activated'>('current')
  const { updateServiceWorker } = useRegisterSW({
    // A check fails while offline, and the next one repeats it.
    onRegisteredSW: (_url, registration) =>
      setInterval(() => registration?.update().catch(() => undefined), UPDATE_CHECK_INTERVAL_MS),
    onNeedRefresh: () => (releaseState.current = 'waiting'),
    // Runs in every tab, whichever of them activated the release.
    onNeedReload: () => {
      if (releaseState.current === 'activating' && !hasUnsavedForm()) {
        location.reload()
      }
      releaseState.current = 'activated'
    },
  })

  const applyRelease = useEffectEvent(() => {
    if (releaseState.current === 'waiting') {
      releaseState.current = 'activating'
      void updateServiceWorker()
    } else if (releaseState.current === 'activated') {
      location.reload()
    }
  })
  useEffect(() => applyRelease(), [pathname])
}
