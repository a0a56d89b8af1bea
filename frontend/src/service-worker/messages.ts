/** What a page posts to the service worker. workbox-window sends `SKIP_WAITING`. */
export type WorkerMessage = { type: 'SKIP_WAITING' } | { type: 'CACHE_LANGUAGE'; language: string }
