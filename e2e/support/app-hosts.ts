import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'
import type { BrowserContext } from '@playwright/test'
import { API_PREFIX } from '@rentlark/contract'
import { getTokenKey, SERVER_URL_KEY } from '@rentlark/mobile/storage-keys'
import express, { type RequestHandler } from 'express'

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../dev/mobile/dist', import.meta.url))

/** Serves the export of dev/mobile on a free port, behind `handlers`. */
export const servePhoneExport = async (...handlers: RequestHandler[]): Promise<{ url: string; stop: () => void }> => {
  const listener = express()
    .use(...handlers, express.static(EXPORT_DIRECTORY), (_request, response) =>
      response.sendFile('index.html', { root: EXPORT_DIRECTORY }),
    )
    .listen(0, '127.0.0.1')
  await once(listener, 'listening')
  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => listener.close().closeAllConnections(),
  }
}

/** Connects the phone app at `appUrl` to `serverUrl`. Without `token`, it is signed out. */
export const createPhoneStorageState = (appUrl: string, serverUrl: string, token?: string): StorageState => ({
  cookies: [],
  origins: [
    {
      origin: appUrl,
      localStorage: [
        { name: SERVER_URL_KEY, value: serverUrl },
        ...(token ? [{ name: getTokenKey(serverUrl), value: token }] : []),
      ],
    },
  ],
})

/** Signs the web app at `serverUrl` in. Without `token`, it is signed out. */
export const createWebStorageState = (serverUrl: string, token?: string): StorageState => ({
  cookies: token
    ? [
        {
          name: 'rentlark_session',
          value: token,
          domain: new URL(serverUrl).hostname,
          path: API_PREFIX,
          expires: -1,
          httpOnly: true,
          secure: false,
          sameSite: 'Lax',
        },
      ]
    : [],
  origins: [],
})
