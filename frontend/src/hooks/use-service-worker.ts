import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useLocation } from 'react-router'
import { useRegisterSW } from 'virtual:pwa-register/react'
import { hasUnsavedForm } from './use-unsaved-changes'

const UPDATE_CHECK_INTERVAL_MS = 3_600_000

/** Registers the service worker. A new release takes over when the user opens another page, where nothing is typed yet. */
export const useServiceWorker = (): void => {
  const { pathname } = useLocation()
  const [registration, setRegistration] = useState<ServiceWorkerRegistration>()
  const releaseState = useRef<'current' | 'activating' | 'replaced'>('current')
  const { updateServiceWorker } = useRegisterSW({
    onRegisteredSW: (_url, result) => setRegistration(result),
    // The default reloads every tab at once.
    onNeedReload: () => undefined,
  })

  useEffect(() => {
    if (!registration) {
      return
    }
    const { serviceWorker } = navigator
    let isFirstInstallation = serviceWorker.controller === null
    const handleControllerChange = (): void => {
      if (releaseState.current === 'activating' && !hasUnsavedForm()) {
        location.reload()
      } else if (!isFirstInstallation) {
        releaseState.current = 'replaced'
      }
      isFirstInstallation = false
    }
    // A check fails while offline, and the next one repeats it.
    const timer = setInterval(() => registration.update().catch(() => undefined), UPDATE_CHECK_INTERVAL_MS)
    serviceWorker.addEventListener('controllerchange', handleControllerChange)
    return () => {
      clearInterval(timer)
      serviceWorker.removeEventListener('controllerchange', handleControllerChange)
    }
  }, [registration])

  const applyRelease = useEffectEvent(() => {
    if (registration?.waiting && navigator.serviceWorker.controller) {
      releaseState.current = 'activating'
      void updateServiceWorker()
    } else if (releaseState.current === 'replaced') {
      location.reload()
    }
  })
  useEffect(() => applyRelease(), [pathname])
}
