import { buildRoutePath, ROUTE_PATHS } from '@rentlark/contract'
import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react'
import { redirectToSignIn } from './config/sign-in-redirects'
import { NavigationProvider } from './context/NavigationProvider'
import { SignIn } from './pages/auth/SignIn'
import { SignInCallback } from './pages/auth/SignInCallback'

const NO_PARAMS = {}

/** The two signed-out pages, which share one history entry. */
export const GuestApp = (): ReactNode => {
  const [url, setUrl] = useState<URL | null>(null)

  useLayoutEffect(() => {
    const readLocation = (): void => {
      redirectToSignIn()
      setUrl(new URL(location.href))
    }
    readLocation()
    addEventListener('popstate', readLocation)
    return () => removeEventListener('popstate', readLocation)
  }, [])

  const navigateToPath = useCallback((path: string) => {
    history.replaceState(null, '', path)
    setUrl(new URL(location.href))
  }, [])

  return (
    url && (
      <NavigationProvider
        params={NO_PARAMS}
        search={url.search}
        getRoutePath={buildRoutePath}
        navigateToPath={navigateToPath}
      >
        {url.pathname === ROUTE_PATHS.signInCallback ? <SignInCallback /> : <SignIn />}
      </NavigationProvider>
    )
  )
}
