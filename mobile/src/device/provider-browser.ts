import type { ProviderBrowser } from '@rentlark/app-core/auth'
import { ROUTE_PATHS } from '@rentlark/contract'
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto'
import { createURL } from 'expo-linking'
import { openAuthSessionAsync } from 'expo-web-browser'
import { parseLink } from '../navigation/links'

/** Runs the provider sign-in in the system browser. */
export const createProviderBrowser = (): ProviderBrowser => {
  // With a leading slash, createURL would return "rentlark:///…".
  const redirectUri = createURL(ROUTE_PATHS.signInCallback.slice(1))
  return {
    redirectUri,
    computeDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
    openSignInPage: async (url) => {
      const result = await openAuthSessionAsync(url, redirectUri)
      return result.type === 'success' ? (parseLink(result.url)?.route.query ?? null) : null
    },
  }
}
