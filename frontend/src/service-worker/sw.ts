import { clientsClaim } from 'workbox-core'
import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { CacheFirst } from 'workbox-strategies'
import type { WorkerMessage } from './messages'

declare const self: ServiceWorkerGlobalScope

/** Holds the files of the languages that this browser has used. All other files are in the precache. */
const LANGUAGE_CACHE_NAME = 'languages'

const getFileLanguage = (url: string): string | undefined => /assets\/language\.([a-z]{2})\./.exec(url)?.[1]

const manifest = self.__WB_MANIFEST as PrecacheEntry[]
const languageUrls = manifest.map(({ url }) => new URL(url, self.location.href).href).filter(getFileLanguage)

const listCachedUrls = async (cache: Cache): Promise<string[]> => (await cache.keys()).map(({ url }) => url)

/** Caches this release's files for `activeLanguage`, and for each language that already has a file in the cache. */
const cacheLanguages = async (activeLanguage?: string): Promise<void> => {
  const cache = await caches.open(LANGUAGE_CACHE_NAME)
  const cachedUrls = await listCachedUrls(cache)
  const languages = [activeLanguage, ...cachedUrls.map(getFileLanguage)]
  await cache.addAll(
    languageUrls.filter((url) => languages.includes(getFileLanguage(url)) && !cachedUrls.includes(url)),
  )
}

const deleteOutdatedLanguageFiles = async (): Promise<void> => {
  const cache = await caches.open(LANGUAGE_CACHE_NAME)
  const outdatedUrls = (await listCachedUrls(cache)).filter((url) => !languageUrls.includes(url))
  await Promise.all(outdatedUrls.map((url) => cache.delete(url)))
}

clientsClaim()
cleanupOutdatedCaches()
precacheAndRoute(manifest.filter(({ url }) => !getFileLanguage(url)))
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html'), { denylist: [/^\/api\//] }))
registerRoute(
  ({ url }) => languageUrls.includes(url.href),
  new CacheFirst({ cacheName: LANGUAGE_CACHE_NAME, matchOptions: { ignoreVary: true } }),
)

self.addEventListener('install', (event) => event.waitUntil(cacheLanguages()))
self.addEventListener('activate', (event) => event.waitUntil(deleteOutdatedLanguageFiles()))
self.addEventListener('message', (event) => {
  const message = event.data as WorkerMessage
  if (message.type === 'SKIP_WAITING') {
    void self.skipWaiting()
  } else if (message.type === 'CACHE_LANGUAGE') {
    // This fails while offline, and the next page load repeats the message.
    event.waitUntil(cacheLanguages(message.language).catch(() => undefined))
  }
})
