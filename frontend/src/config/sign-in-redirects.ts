import { ROUTE_PATHS } from '@rentlark/contract'

const GUEST_PATHS: string[] = [ROUTE_PATHS.signIn, ROUTE_PATHS.signInCallback]

// Session storage outlives the round trip to the account provider.
const STORAGE_KEY = 'rentlark:requested-page'

/** The page to open after sign-in. `userId` is set if a session ended on it: it is then for that user only. */
interface RequestedPage {
  path?: string
  userId?: string
}

let lastUserId: string | undefined

/** Whether the page at `pathname` opens with and without a session. */
export const isPublicPath = (pathname: string): boolean => pathname === ROUTE_PATHS.checkoutReturn

export const readRequestedPage = (): RequestedPage => JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}')

/** Replaces any address that needs a session with that of Sign-in, and stores it. */
export const redirectToSignIn = (): void => {
  const { pathname, search } = location
  if (!GUEST_PATHS.includes(pathname)) {
    // A user who signs out does so in Settings, and does not expect to return there.
    const path = lastUserId && pathname === ROUTE_PATHS.settings ? '/' : pathname + search
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ path, userId: lastUserId } satisfies RequestedPage))
    history.replaceState(null, '', ROUTE_PATHS.signIn)
  }
}

/** Replaces a sign-in address with the one that `redirectToSignIn` stored. */
export const restoreRequestedPath = (signedInUserId: string | undefined): void => {
  lastUserId = signedInUserId
  if (GUEST_PATHS.includes(location.pathname)) {
    const { path = '/', userId = signedInUserId } = readRequestedPage()
    sessionStorage.removeItem(STORAGE_KEY)
    // Without the origin, a path that starts with two slashes would name another host.
    history.replaceState(null, '', location.origin + (userId === signedInUserId ? path : '/'))
  }
}
