import type { Route } from '@rentlark/contract'
import { createContext } from 'react'
import { useRequiredContext } from '../runtime/runtime-context'

export type RouteValues = Readonly<Record<string, string | undefined>>

/** The current screen's route. Each app provides it from its own router. */
export interface Navigation {
  /** The path parameters. */
  params: RouteValues
  /** Filters and presets: the query string on the web. */
  query: RouteValues
  /** Merges `changes` into `query` without a history entry. An undefined value removes its key. */
  updateQuery: (changes: RouteValues) => void
  navigate: (route: Route) => void
  /** Navigates so that Back skips the current screen. */
  replace: (route: Route) => void
  /** Returns to the previous screen, or opens `fallback` if there is none. */
  goBack: (fallback: Route) => void
}

export const NavigationContext = createContext<Navigation | null>(null)

export const useNavigation = (): Navigation => useRequiredContext(NavigationContext, 'NavigationContext')

/** Returns a path parameter that the current route always has. */
export const useRouteParam = (name: string): string => {
  const value = useNavigation().params[name]
  if (value === undefined) {
    throw new Error(`route has no parameter ${name}`)
  }
  return value
}
