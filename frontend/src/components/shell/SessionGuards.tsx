import { useSession, useStartRoute } from '@rentlark/app-core'
import { buildRoutePath, ROUTE_PATHS } from '@rentlark/contract'
import { useEffect, useState, type ReactNode } from 'react'
import { Navigate, Outlet, useLocation } from 'react-router'

// Session storage outlives the round trip to the account provider.
const RETURN_TARGET_KEY = 'rentlark:return-target'

/** The page to open after sign-in. `userId` is set if a session ended on it: it is then for that user only. */
interface ReturnTarget {
  path?: string
  userId?: string
}

/** Sends a signed-out user to Sign-in, and stores the requested address. */
export const UserGuard = (): ReactNode => {
  const { account } = useSession()
  const { pathname, search } = useLocation()
  const [userId] = useState(account?.user.id)

  useEffect(() => {
    // A user who signs out does so in Settings, and does not expect to return there.
    if (account || (userId && pathname === ROUTE_PATHS.settings)) {
      sessionStorage.removeItem(RETURN_TARGET_KEY)
    } else {
      sessionStorage.setItem(
        RETURN_TARGET_KEY,
        JSON.stringify({ path: pathname + search, userId } satisfies ReturnTarget),
      )
    }
  }, [account, pathname, search, userId])

  return account ? <Outlet key={account.user.id} /> : <Navigate to={ROUTE_PATHS.signIn} replace />
}

/** Sends a signed-in user to the address that `UserGuard` stored. */
export const GuestGuard = (): ReactNode => {
  const { account } = useSession()
  if (!account) {
    return <Outlet />
  }
  const { path = '/', userId } = JSON.parse(sessionStorage.getItem(RETURN_TARGET_KEY) ?? '{}') as ReturnTarget
  return <Navigate to={!userId || userId === account.user.id ? path : '/'} replace />
}

export const StartRedirect = (): ReactNode => <Navigate to={buildRoutePath(useStartRoute())} replace />
