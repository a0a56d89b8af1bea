import { useSession } from '@rentlark/app-core'
import { useEffect, type ReactNode } from 'react'
import { Outlet } from 'react-router'

/** Restarts the app, which then shows Sign-in, when a public page leads a signed-out visitor to any other page. */
export const UserGuard = (): ReactNode => {
  const isSignedIn = useSession().account !== null
  useEffect(() => {
    if (!isSignedIn) {
      location.reload()
    }
  }, [isSignedIn])
  return isSignedIn && <Outlet />
}
