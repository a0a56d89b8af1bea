import type { Account, Session } from '@rentlark/contract'
import { selectLanguage, type Language } from '@rentlark/lang'
import { createStore, type StoreApi } from 'zustand'
import { hasErrorCode, type RentalApi } from '../api'
import type { FormDrafts } from '../forms/form-drafts'
import type { Platform } from '../runtime/platform'
import type { QueryCache } from '../runtime/query-cache'

interface StoredSession {
  /** Null while signed out. */
  account: Account | null
  /** The business that was open last. */
  activeBusinessId: string | null
  language: Language
}

export interface SessionState extends StoredSession {
  isRestored: boolean
  /** The bearer token. Always null on the web. */
  token: string | null
  /** Tells a late response of an earlier session from one of the current session. */
  signInCount: number
  /** Set from a 401 until the next sign-in. `hasDrafts` tells whether the input of a form was kept. */
  expiry: { hasDrafts: boolean } | null
}

export interface SessionManager {
  store: StoreApi<SessionState>
  /** Loads the stored session, so that the app opens with cached data while offline. */
  restore: () => Promise<void>
  /** Updates the account from the server if it is reachable. Never rejects. */
  synchronize: () => Promise<void>
  signIn: (session: Session) => Promise<void>
  /** Revokes the session on the server, then clears it locally. */
  signOut: () => Promise<void>
  /** Deletes the token, the account, the query cache and the form drafts from this device. */
  clear: () => Promise<void>
  /** Clears the session after a 401, but keeps the input of the open forms. */
  expire: () => Promise<void>
  /** Reloads the account, after a change to its memberships. */
  refreshAccount: () => Promise<void>
  setAccount: (account: Account) => Promise<void>
  setActiveBusiness: (businessId: string) => Promise<void>
  /** Sets the language while signed out. A signed-in user's language is that of their account. */
  setLanguage: (language: Language) => Promise<void>
}

export const createSessionManager = (
  platform: Platform,
  api: RentalApi,
  cache: QueryCache,
  formDrafts: FormDrafts,
): SessionManager => {
  const { storage, tokenStore } = platform
  const storageKey = `rentlark:session:${platform.serverUrl}`
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    token: null,
    signInCount: 0,
    expiry: null,
    account: null,
    activeBusinessId: null,
    language: selectLanguage(platform.deviceLocales),
  }))

  // Numbers the sources of the account in the order in which they started, so that a late response is ignored.
  let lastSequenceNumber = 0
  let appliedSequenceNumber = 0

  const readStoredSession = (): Promise<Partial<StoredSession>> =>
    storage
      .getItem(storageKey)
      .then((text) => JSON.parse(text ?? '{}') as Partial<StoredSession>)
      .catch(() => ({}))

  const saveState = async (changes: Partial<SessionState>): Promise<void> => {
    store.setState(changes)
    const { account, activeBusinessId, language } = store.getState()
    const text = JSON.stringify({ account, activeBusinessId, language } satisfies StoredSession)
    // With full or blocked storage, the app still works online.
    await storage.setItem(storageKey, text).catch(() => undefined)
  }

  const setAccount = async (account: Account, sequenceNumber = ++lastSequenceNumber): Promise<void> => {
    if (sequenceNumber < appliedSequenceNumber) {
      return
    }
    appliedSequenceNumber = sequenceNumber
    if (account.user.id !== store.getState().account?.user.id) {
      await cache.clear()
      await cache.open(account.user.id)
    }
    await saveState({ account, language: account.user.language, expiry: null })
  }

  const refreshAccount = async (): Promise<void> => {
    const sequenceNumber = ++lastSequenceNumber
    await setAccount(await api.getAccount(), sequenceNumber)
  }

  const endSession = async (expiry: SessionState['expiry'] = null): Promise<void> => {
    appliedSequenceNumber = ++lastSequenceNumber
    await Promise.all([
      saveState({ account: null, token: null, expiry }),
      cache.clear(),
      tokenStore?.deleteToken(),
      platform.downloads.deleteDownloads?.(),
    ])
  }

  const clear = async (): Promise<void> => {
    const { account } = store.getState()
    await Promise.all([account && formDrafts.deleteDrafts(account.user.id), endSession()])
  }

  const expire = async (): Promise<void> => {
    const { account, expiry } = store.getState()
    const [hasDrafts] = await Promise.all([
      account && formDrafts.saveDrafts(account.user.id),
      endSession(account ? { hasDrafts: false } : expiry),
    ])
    if (hasDrafts) {
      store.setState({ expiry: { hasDrafts } })
    }
  }

  const hasCredential = async (): Promise<boolean> => {
    const { account, token } = store.getState()
    return tokenStore ? token !== null : account !== null || (await api.getServerInfo()).hasSessionCookie
  }

  const synchronize = async (): Promise<void> => {
    try {
      if (await hasCredential()) {
        await refreshAccount()
      }
    } catch {
      // A 401 has cleared the session. After any other failure, the stored account stays usable.
    }
  }

  const restore = async (): Promise<void> => {
    const [stored, token = null] = await Promise.all([readStoredSession(), tokenStore?.readToken()])
    store.setState({ ...stored, token })
    if (!stored.account) {
      await synchronize()
    } else {
      await cache.open(stored.account.user.id)
      if (tokenStore && !token) {
        await endSession()
      }
      void synchronize()
    }
    store.setState({ isRestored: true })
  }

  const signIn = async ({ token, ...account }: Session): Promise<void> => {
    if (tokenStore) {
      await tokenStore.writeToken(token)
      store.setState({ token })
    }
    store.setState(({ signInCount }) => ({ signInCount: signInCount + 1 }))
    await setAccount(account)
  }

  const signOut = async (): Promise<void> => {
    try {
      await api.deleteSession()
    } catch (error) {
      // The phone can discard its token offline. Only the server can remove the web app's HttpOnly cookie.
      if (!tokenStore && !hasErrorCode(error, 'unauthenticated')) {
        throw error
      }
    }
    await clear()
  }

  return {
    store,
    restore,
    synchronize,
    signIn,
    signOut,
    clear,
    expire,
    refreshAccount,
    setAccount,
    setActiveBusiness: (activeBusinessId) => saveState({ activeBusinessId }),
    setLanguage: (language) => saveState({ language }),
  }
}
