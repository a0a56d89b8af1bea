import { getStartRoute, useSession } from '@rentlark/app-core'
import { buildRoutePath, type Route } from '@rentlark/contract'
import { useCallback } from 'react'
import { useParams } from 'react-router'

/** Returns the business in the path, or else the one that was open last. */
export const useCurrentBusinessId = (): string | undefined => {
  const { account, activeBusinessId } = useSession()
  return useParams().businessId ?? (account ? getStartRoute(account, activeBusinessId).businessId : undefined)
}

/** Returns a function that builds the path of a route, by default in the current business. */
export const useRoutePath = (): ((route: Route) => string) => {
  const businessId = useCurrentBusinessId()
  return useCallback((route) => buildRoutePath(route, businessId), [businessId])
}
