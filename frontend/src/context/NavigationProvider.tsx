import { NavigationContext, type Navigation, type RouteValues } from '@rentlark/app-core'
import type { Route } from '@rentlark/contract'
import { useLayoutEffect, useMemo, useRef, type ReactNode } from 'react'
import type { NavigateOptions } from 'react-router'

interface NavigationProviderProps {
  params: RouteValues
  search: string
  getRoutePath: (route: Route) => string
  navigateToPath: (path: string, options?: NavigateOptions) => unknown
  children: ReactNode
}

// react-router numbers the history entries that it creates.
const hasPreviousPage = (): boolean => Boolean((history.state as { idx?: number } | null)?.idx)

/** Implements the shared hooks' navigation on the browser's address. */
export const NavigationProvider = ({
  params,
  search,
  getRoutePath,
  navigateToPath,
  children,
}: NavigationProviderProps): ReactNode => {
  const query = useMemo<RouteValues>(() => Object.fromEntries(new URLSearchParams(search)), [search])
  // Lets several `updateQuery` calls before the next render add up.
  const latestQuery = useRef(query)
  useLayoutEffect(() => {
    latestQuery.current = query
  })

  const methods = useMemo<Omit<Navigation, 'params' | 'query'>>(() => {
    const replace: Navigation['replace'] = (route) => void navigateToPath(getRoutePath(route), { replace: true })
    return {
      updateQuery: (changes) => {
        latestQuery.current = { ...latestQuery.current, ...changes }
        const entries = Object.entries(latestQuery.current).flatMap(([name, value]) => (value ? [[name, value]] : []))
        const queryString = entries.length > 0 ? `?${new URLSearchParams(entries)}` : ''
        navigateToPath(location.pathname + queryString, { replace: true, preventScrollReset: true })
      },
      navigate: (route) => void navigateToPath(getRoutePath(route)),
      replace,
      goBack: (fallback) => (hasPreviousPage() ? history.back() : replace(fallback)),
    }
  }, [getRoutePath, navigateToPath])
  const navigation = useMemo(() => ({ params, query, ...methods }), [methods, params, query])

  return <NavigationContext value={navigation}>{children}</NavigationContext>
}
