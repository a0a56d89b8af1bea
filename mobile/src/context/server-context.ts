import { useRequiredContext } from '@rentlark/app-core'
import { createContext, useEffect, useMemo, useState } from 'react'
import { SERVER_URL_KEY } from '../config/storage-keys'
import { storage } from '../device/storage'

export interface Server {
  /** The server's origin. Empty if the build names none and the user has not entered one. */
  url: string
  /** Stores `url`, and restarts the app on that server. */
  changeUrl: (url: string) => Promise<void>
}

export const ServerContext = createContext<Server | null>(null)

export const useServer = (): Server => useRequiredContext(ServerContext, 'App')

/** Returns the origin of a typed address, with https as the default scheme, or null if it is not a web address. */
export const parseServerUrl = (text: string): string | null => {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d+)?)(?:[/?#]|$)/i.exec(text.trim()) ?? []
  try {
    return host ? new URL(scheme + host).origin : null
  } catch {
    return null
  }
}

/** Omits only the default scheme, so that an unencrypted address stays recognizable. */
export const formatServerUrl = (url: string): string => url.replace(/^https:\/\//, '')

/** Returns null while the stored address loads. */
export const useStoredServer = (defaultUrl: string): Server | null => {
  const [url, setUrl] = useState<string | null>(null)

  useEffect(() => {
    void storage
      .getItem(SERVER_URL_KEY)
      .catch(() => null)
      .then((storedUrl) => setUrl(parseServerUrl(storedUrl ?? defaultUrl) ?? ''))
  }, [defaultUrl])

  return useMemo(() => {
    const changeUrl = async (nextUrl: string): Promise<void> => {
      await storage.setItem(SERVER_URL_KEY, nextUrl)
      setUrl(nextUrl)
    }
    return url === null ? null : { url, changeUrl }
  }, [url])
}
