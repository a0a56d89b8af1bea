import type { Account, Route } from '@rentlark/contract'
import { useSession } from '../runtime/runtime-context'

/** Returns the first screen of a signed-in user: the business that was open last, or else one that they manage. */
export const getStartRoute = ({ memberships }: Account, activeBusinessId: string | null): Route => {
  const membership =
    memberships.find(({ businessId }) => businessId === activeBusinessId) ??
    memberships.find(({ role }) => role === 'manager') ??
    memberships[0]
  return membership ? { name: 'home', businessId: membership.businessId } : { name: 'welcome' }
}

/** Returns the home of the active business, or else Welcome or Sign-in. */
export const useStartRoute = (): Route => {
  const { account, activeBusinessId } = useSession()
  return account ? getStartRoute(account, activeBusinessId) : { name: 'signIn' }
}
