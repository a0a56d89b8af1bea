import { ROUTE_PATHS, type RouteName } from '@rentlark/contract'
import { createBrowserRouter, type RouteObject } from 'react-router'
import { ErrorPage } from '@/components/shell/ErrorPage'
import { RootLayout } from '@/components/shell/RootLayout'
import { GuestGuard, StartRedirect, UserGuard } from '@/components/shell/SessionGuards'
import { SplashScreen } from '@/components/shell/SplashScreen'
import { PAGES, type Audience, type PageLoaders } from './routes'

const loadPage = async (loaders: PageLoaders): Promise<Pick<RouteObject, 'Component' | 'element'>> => {
  const loadAccountPage = loaders.public ?? loaders.guest ?? loaders.user
  if (loadAccountPage) {
    return { Component: (await loadAccountPage()).default }
  }
  const [{ RoleGuard }, managerPage, clientPage] = await Promise.all([
    import('@/components/shell/RoleGuard'),
    (loaders.manager ?? loaders.member)?.(),
    (loaders.client ?? loaders.member)?.(),
  ])
  return { element: <RoleGuard pages={{ manager: managerPage?.default, client: clientPage?.default }} /> }
}

const createRoutes = (...audiences: Audience[]): RouteObject[] =>
  Object.entries(PAGES)
    .filter(([, loaders]) => audiences.some((audience) => audience in loaders))
    .map(([name, loaders]) => ({ path: ROUTE_PATHS[name as RouteName], lazy: () => loadPage(loaders) }))

const shellRoute: RouteObject = {
  lazy: async () => ({ Component: (await import('@/components/shell/AppShell')).AppShell }),
  children: [
    {
      ErrorBoundary: ErrorPage,
      children: [
        ...createRoutes('user', 'member', 'manager', 'client'),
        { path: '*', lazy: () => loadPage({ user: () => import('@/pages/shared/NotFound') }) },
      ],
    },
  ],
}

export const router = createBrowserRouter([
  {
    Component: RootLayout,
    ErrorBoundary: ErrorPage,
    HydrateFallback: SplashScreen,
    children: [
      ...createRoutes('public'),
      { Component: GuestGuard, children: createRoutes('guest') },
      { Component: UserGuard, children: [{ index: true, Component: StartRedirect }, shellRoute] },
    ],
  },
])
