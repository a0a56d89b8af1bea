import type { Platform } from '@rentlark/app-core'
import { createCheckoutGateway, createHttpApi } from '@rentlark/app-core/api'
import { del, get, set } from 'idb-keyval'
import { imageStore } from '@/media/image-store'
import { tabCoordinator } from '@/media/tab-coordinator'
import { browserDownloads } from './downloads'
import { paymentSheet } from './payment-sheet'

const subscribeToEvents = (target: EventTarget, eventNames: string[], listener: () => void): (() => void) => {
  const controller = new AbortController()
  eventNames.forEach((name) => target.addEventListener(name, listener, { signal: controller.signal }))
  return () => controller.abort()
}

export const createWebPlatform = (): Platform => ({
  serverUrl: location.origin,
  buildId: import.meta.env.BUILD_ID,
  deviceLocales: navigator.languages,
  storage: {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
  },
  imageStore,
  downloads: browserDownloads,
  tabs: tabCoordinator,
  tokenStore: null,
  createApi: createHttpApi,
  createPaymentGateway: (api) => createCheckoutGateway(api, paymentSheet),
  subscribeToNetwork: (listener) => {
    listener(navigator.onLine)
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine))
  },
  subscribeToFocus: (listener) => subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
  showToast: (toast) => void import('@/components/shell/toasts').then(({ showToast }) => showToast(toast)),
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText:
    'share' in navigator
      ? (text) =>
          navigator.share({ text }).catch((error: unknown) => {
            // Closing the share sheet rejects with AbortError.
            if (!(error instanceof DOMException && error.name === 'AbortError')) {
              throw error
            }
          })
      : null,
})
