import { getStateFromPath } from '@react-navigation/native'
import { ROUTE_PATHS, type Route } from '@rentlark/contract'
import { parseServerUrl } from '../context/server-context'

export interface Link {
  route: Route
  /** The origin in the link's `server` parameter, if it has one. */
  serverUrl: string | null
}

// In the app's own scheme the path follows "//". In Expo Go it follows "/--", and in a browser the host.
const LINK_PATTERN = /^(?:rentlark:\/\/|[a-z]+:\/\/[^/]+(?:\/--)?)([^?#]*)(?:\?([^#]*))?/i
const PATH_CONFIG = { screens: ROUTE_PATHS }

const matchPath = (path: string): { name: string; params?: object } | undefined => {
  try {
    return getStateFromPath(path, PATH_CONFIG)?.routes[0]
  } catch {
    // The path has a malformed percent-encoding.
    return undefined
  }
}

/** Returns null if `url` names no screen, or names a server that is not a web address. */
export const parseLink = (url: string): Link | null => {
  const [, path = '', queryString = ''] = LINK_PATTERN.exec(url) ?? []
  const match = matchPath(path)
  const query: Record<string, string> = {}
  new URLSearchParams(queryString).forEach((value, name) => {
    query[name] = value
  })
  const { server, ...routeQuery } = query
  const serverUrl = server ? parseServerUrl(server) : null
  if (!match || (server && !serverUrl)) {
    return null
  }
  return { route: { ...match.params, name: match.name, query: routeQuery } as Route, serverUrl }
}
