import type { KeyValueStorage, TokenStore } from '@rentlark/app-core'
import { Image } from 'expo-image'
import { decodeJwt } from 'jose/jwt/decode'
import { getTokenKey } from '../config/storage-keys'

/** Reads only the expiry. The server verifies the signature. */
const isTokenCurrent = (token: string): boolean => {
  try {
    return (decodeJwt(token).exp ?? Infinity) * 1000 > Date.now()
  } catch {
    return false
  }
}

export const createTokenStore = (secureStorage: KeyValueStorage, serverUrl: string): TokenStore => {
  const key = getTokenKey(serverUrl)
  return {
    readToken: async () => {
      // An entry that the keystore can no longer decrypt counts as signed out.
      const token = await secureStorage.getItem(key).catch(() => null)
      return token && isTokenCurrent(token) ? token : null
    },
    writeToken: (token) => secureStorage.setItem(key, token),
    deleteToken: async () => {
      // Images that the token authorized, such as a licence, must not outlive it on the device.
      await Promise.all([secureStorage.removeItem(key), Image.clearDiskCache(), Image.clearMemoryCache()])
    },
  }
}
