import type { AppDependencies } from '@rentlark/mobile/app'
import { browserImageStore, createBrowserApi } from './browser-file-store'
import { BrowserDatePicker } from './BrowserDatePicker'

/** Replacements for the modules that exist only on a device. */
export const BROWSER_STAND_INS: Partial<AppDependencies> = {
  createApi: createBrowserApi,
  imageStore: browserImageStore,
  downloads: {
    openDownload: async ({ fileName, mediaType, loadContent }) => {
      const href = URL.createObjectURL(new Blob([await loadContent()], { type: mediaType }))
      Object.assign(document.createElement('a'), { href, download: fileName }).click()
    },
  },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  shareText: async (text) => {
    prompt('Share sheet', text)
  },
  DatePicker: BrowserDatePicker,
  subscribeToLinks: (listener) => {
    const reportLocation = (): void => listener(location.href)
    addEventListener('popstate', reportLocation)
    return () => removeEventListener('popstate', reportLocation)
  },
}
