import type { AccountMembership, Business } from '@rentlark/contract'
import type { Formatter } from '@rentlark/domain'
import { createContext, useContext } from 'react'
import { useRequiredContext } from '../runtime/runtime-context'

/** The business that a screen belongs to, and the user's membership in it. */
export interface BusinessScope {
  business: Business
  membership: AccountMembership
  isManager: boolean
  formatter: Formatter
}

export const BusinessContext = createContext<BusinessScope | null>(null)

export const useBusiness = (): BusinessScope => useRequiredContext(BusinessContext, 'BusinessContext')

/** Returns null on the screens that belong to no business. */
export const useOptionalBusiness = (): BusinessScope | null => useContext(BusinessContext)

export const useFormatter = (): Formatter => useBusiness().formatter
