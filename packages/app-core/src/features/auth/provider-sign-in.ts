import { API_PREFIX, ApiError, PROVIDER_START_PATH } from '@rentlark/contract'
import { nanoid } from 'nanoid'
import type { RouteValues, Runtime } from '../..'

// nanoid's alphabet is a subset of the characters that RFC 7636 allows.
const CODE_VERIFIER_LENGTH = 64

/** The parts of a provider sign-in that each app implements. */
export interface ProviderBrowser {
  /** The address of the app's `signInCallback` route. */
  redirectUri: string
  /** Returns the SHA-256 digest of `text` in base64. */
  computeDigest: (text: string) => Promise<string>
  /** Resolves to the query of `redirectUri`, or to null if the browser was closed or opens that address itself. */
  openSignInPage: (url: string) => Promise<RouteValues | null>
}

const getVerifierKey = ({ platform }: Runtime): string => `rentlark:code-verifier:${platform.serverUrl}`

const convertToBase64Url = (base64: string): string => base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')

/** Stores a new PKCE verifier, which outlives the page or the process, and opens the account provider. */
export const startProviderSignIn = async (runtime: Runtime, browser: ProviderBrowser): Promise<RouteValues | null> => {
  const { platform, session } = runtime
  const codeVerifier = nanoid(CODE_VERIFIER_LENGTH)
  await platform.storage.setItem(getVerifierKey(runtime), codeVerifier)
  const query = new URLSearchParams({
    redirectUri: browser.redirectUri,
    codeChallenge: convertToBase64Url(await browser.computeDigest(codeVerifier)),
    language: session.store.getState().language,
  })
  return browser.openSignInPage(`${platform.serverUrl}${API_PREFIX}${PROVIDER_START_PATH}?${query.toString()}`)
}

/** Exchanges the callback's `code` and the stored verifier for a session. */
export const finishProviderSignIn = async (runtime: Runtime, code: string, emailCode?: string): Promise<void> => {
  const { api, platform, session } = runtime
  const codeVerifier = await platform.storage.getItem(getVerifierKey(runtime))
  if (!codeVerifier) {
    throw new ApiError('unauthenticated', 'no codeVerifier is stored: the sign-in was started on another device')
  }
  const { language } = session.store.getState()
  await session.signIn(
    await api.createSession({ body: { grantType: 'provider_code', code, codeVerifier, emailCode, language } }),
  )
  await platform.storage.removeItem(getVerifierKey(runtime))
}
