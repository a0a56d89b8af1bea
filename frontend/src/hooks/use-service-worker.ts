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
    // The default reloads every tab at once. The plugin also omits this call in the tab that installed the worker.
    onNeedReload: () => undefined,
  })

  useEffect(() => {
    const handleActivation = (): void => {
      if (releaseState.current === 'activating' && !hasUnsavedForm()) {
        location.reload()
      } else if (releaseState.current !== 'current') {
        releaseState.current = 'activated'
      }
    }
    // `serviceWorker` is undefined on an insecure origin.
    navigator.serviceWorker?.addEventListener('controllerchange', handleActivation)
    return () => navigator.serviceWorker?.removeEventListener('controllerchange', handleActivation)
  }, [])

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
