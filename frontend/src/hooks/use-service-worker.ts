import { useTranslation } from '@rentlark/app-core'
import { useEffect, useState } from 'react'
import { useLocation } from 'react-router'
import { useRegisterSW } from 'virtual:pwa-register/react'
import type { WorkerMessage } from '@/service-worker/messages'

const UPDATE_CHECK_INTERVAL_MS = 3_600_000
const ACTIVATION_TIMEOUT_MS = 5000

/**
 * Registers the service worker, and reloads into a new release when the user opens another page. Returns true
 * meanwhile. The page must then not render: Chromium postpones the activation while the old worker gets requests.
 */
export const useServiceWorker = (): boolean => {
  const { language } = useTranslation()
  const { pathname } = useLocation()
  const [registration, setRegistration] = useState<ServiceWorkerRegistration>()
  const [checkedPathname, setCheckedPathname] = useState(pathname)
  const [updateState, setUpdateState] = useState<'idle' | 'running' | 'timedOut'>('idle')
  const [isWorkerReplaced, setIsWorkerReplaced] = useState(false)
  const { updateServiceWorker } = useRegisterSW({
    onRegisteredSW: (_url, result) => setRegistration(result),
    // The default reloads every tab at once.
    onNeedReload: () => undefined,
  })

  if (pathname !== checkedPathname) {
    setCheckedPathname(pathname)
    if (isWorkerReplaced || (updateState === 'idle' && registration?.waiting && navigator.serviceWorker.controller)) {
      setUpdateState('running')
    }
  }

  useEffect(() => {
    for (const worker of [registration?.installing, registration?.waiting, registration?.active]) {
      worker?.postMessage({ type: 'CACHE_LANGUAGE', language } satisfies WorkerMessage)
    }
  }, [language, registration])

  useEffect(() => {
    if (!registration) {
      return
    }
    const { serviceWorker } = navigator
    let hadController = serviceWorker.controller !== null
    const handleControllerChange = (): void => {
      setIsWorkerReplaced(hadController)
      hadController = true
    }
    // A check fails while offline, and the next one repeats it.
    const timer = setInterval(() => registration.update().catch(() => undefined), UPDATE_CHECK_INTERVAL_MS)
    serviceWorker.addEventListener('controllerchange', handleControllerChange)
    return () => {
      clearInterval(timer)
      serviceWorker.removeEventListener('controllerchange', handleControllerChange)
    }
  }, [registration])

  useEffect(() => {
    if (updateState !== 'running') {
      return
    }
    if (isWorkerReplaced) {
      location.reload()
      return
    }
    void updateServiceWorker()
    const timer = setTimeout(() => setUpdateState('timedOut'), ACTIVATION_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [isWorkerReplaced, updateServiceWorker, updateState])

  return updateState === 'running'
}
