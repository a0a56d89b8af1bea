import type { Account } from '@rentlark/contract'
import { createContext, useContext, useState, type Context } from 'react'
import { useStore } from 'zustand'
import type { SessionState } from '../session/session-manager'
import type { Dialog } from './dialogs'
import type { Runtime } from './runtime'

export const RuntimeContext = createContext<Runtime | null>(null)

/** Returns the value of a context that has no default. */
export const useRequiredContext = <Value>(context: Context<Value | null>, providerName: string): Value => {
  const value = useContext(context)
  if (value === null) {
    throw new Error(`component is rendered outside ${providerName}`)
  }
  return value
}

export const useRuntime = (): Runtime => useRequiredContext(RuntimeContext, 'AppProvider')

export const useSession = (): SessionState => useStore(useRuntime().session.store)

/** Returns the signed-in account. A screen that is unmounting after sign-out keeps the account it mounted with. */
export const useAccount = (): Account => {
  const { account } = useSession()
  const [initialAccount] = useState(account)
  const currentAccount = account ?? initialAccount
  if (!currentAccount) {
    throw new Error('useAccount requires a signed-in session')
  }
  return currentAccount
}

export const useIsOffline = (): boolean => useStore(useRuntime().connectivityStore).isOffline

export const useOpenDialogs = (): Dialog[] => useStore(useRuntime().dialogs.store).dialogs
