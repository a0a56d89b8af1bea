import { AppProvider, type Runtime } from '@rentlark/app-core'
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react'
import { BaseStyles } from './components/shell/BaseStyles'
import { SplashScreen } from './components/shell/SplashScreen'
import { isPublicPath } from './config/sign-in-redirects'
import { GuestApp } from './GuestApp'
import type * as RoutedAppModule from './RoutedApp'

/** A signed-out visitor gets `GuestApp`, and downloads MUI, the router and most of the text only after signing in. */
export const App = ({ runtime }: { runtime: Runtime }): ReactNode => {
  const { store } = runtime.session
  const userId = useSyncExternalStore(store.subscribe, () => store.getState().account?.user.id)
  const isGuest = !userId && !isPublicPath(location.pathname)
  const [routedApp, setRoutedApp] = useState<typeof RoutedAppModule | null>(null)

  // `lazy` would start this download only after that of the text.
  useEffect(() => {
    if (!isGuest) {
      void import('./RoutedApp').then(setRoutedApp)
    }
  }, [isGuest])

  return (
    <>
      <BaseStyles />
      <AppProvider runtime={runtime} messageSet={isGuest ? 'signIn' : 'all'} fallback={<SplashScreen />}>
        {isGuest && <GuestApp />}
        {!isGuest && (routedApp ? <routedApp.RoutedApp key={userId} userId={userId} /> : <SplashScreen />)}
      </AppProvider>
    </>
  )
}
