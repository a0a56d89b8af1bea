import NProgress from 'nprogress'
import { useEffect, type ReactNode } from 'react'
import { Outlet, ScrollRestoration, useLocation, useNavigate, useNavigation, useParams } from 'react-router'
import { NavigationProvider } from '@/context/NavigationProvider'
import { useRoutePath } from '@/hooks/use-route-path'

// The default template has roles that ARIA does not define.
NProgress.configure({ template: '<div class="bar"></div>', barSelector: '.bar' })

export const RootLayout = (): ReactNode => {
  const isNavigating = useNavigation().state !== 'idle'

  useEffect(() => {
    if (isNavigating) {
      NProgress.start()
    }
    return () => void NProgress.done()
  }, [isNavigating])

  return (
    <NavigationProvider
      params={useParams()}
      search={useLocation().search}
      getRoutePath={useRoutePath()}
      navigateToPath={useNavigate()}
    >
      <Outlet />
      <ScrollRestoration />
    </NavigationProvider>
  )
}
