import { useTranslation } from '@rentlark/app-core'
import NProgress from 'nprogress'
import { useEffect, type ReactNode } from 'react'
import { Outlet, ScrollRestoration, useNavigation } from 'react-router'
import { NavigationProvider } from '@/context/NavigationProvider'

// The default template has roles that ARIA does not define.
NProgress.configure({ template: '<div class="bar"></div>', barSelector: '.bar' })

export const RootLayout = (): ReactNode => {
  const { language } = useTranslation()
  const isNavigating = useNavigation().state !== 'idle'

  useEffect(() => {
    document.documentElement.lang = language
  }, [language])

  useEffect(() => {
    if (isNavigating) {
      NProgress.start()
    }
    return () => void NProgress.done()
  }, [isNavigating])

  return (
    <NavigationProvider>
      <Outlet />
      <ScrollRestoration />
    </NavigationProvider>
  )
}
