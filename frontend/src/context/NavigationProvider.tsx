import { NavigationContext, type Navigation, type RouteValues } from '@rentlark/app-core'
import { useLayoutEffect, useMemo, useRef, type ReactNode } from 'react'
import { useLocation, useNavigate, useParams } from 'react-router'
import { useRoutePath } from '@/hooks/use-route-path'

// react-router numbers the history entries that it creates.
const hasPreviousPage = (): boolean => (history.state as { idx?: number } | null)?.idx !== 0

/** Implements the shared hooks' navigation with react-router. */
export const NavigationProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const params = useParams()
  const { search } = useLocation()
  const navigateToPath = useNavigate()
  const getRoutePath = useRoutePath()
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
        void navigateToPath(
          { pathname: location.pathname, search: new URLSearchParams(entries).toString() },
          { replace: true, preventScrollReset: true },
        )
      },
      navigate: (route) => void navigateToPath(getRoutePath(route)),
      replace,
      goBack: (fallback) => (hasPreviousPage() ? void navigateToPath(-1) : replace(fallback)),
    }
  }, [getRoutePath, navigateToPath])
  const navigation = useMemo(() => ({ params, query, ...methods }), [methods, params, query])

  return <NavigationContext value={navigation}>{children}</NavigationContext>
}
