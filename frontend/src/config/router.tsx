import { ROUTE_PATHS, type RouteName } from '@rentlark/contract'
import { createBrowserRouter, type DataRouter, type RouteObject } from 'react-router'
import { AppShell } from '@/components/shell/AppShell'
import { ErrorPage } from '@/components/shell/ErrorPage'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { RootLayout } from '@/components/shell/RootLayout'
import { SplashScreen } from '@/components/shell/SplashScreen'
import { StartRedirect } from '@/components/shell/StartRedirect'
import { UserGuard } from '@/components/shell/UserGuard'
import NotFound from '@/pages/shared/NotFound'
import { PAGES, type Audience, type PageLoaders } from './routes'

const loadPage = async (loaders: PageLoaders): Promise<Pick<RouteObject, 'Component' | 'element'>> => {
  const loadAccountPage = loaders.public ?? loaders.user
  if (loadAccountPage) {
    return { Component: (await loadAccountPage()).default }
  }
  const [managerPage, clientPage] = await Promise.all([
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
  Component: AppShell,
  children: [
    {
      ErrorBoundary: ErrorPage,
      children: [...createRoutes('user', 'member', 'manager', 'client'), { path: '*', Component: NotFound }],
    },
  ],
}

export const createRouter = (): DataRouter =>
  createBrowserRouter([
    {
      Component: RootLayout,
      ErrorBoundary: ErrorPage,
      HydrateFallback: SplashScreen,
      children: [
        ...createRoutes('public'),
        { Component: UserGuard, children: [{ index: true, Component: StartRedirect }, shellRoute] },
      ],
    },
  ])
