import type { Account, Route } from '@rentlark/contract'
import { useEffect, useRef } from 'react'
import { useApiQuery } from '../data/use-api-query'
import { useTranslation } from '../i18n/use-translation'
import { useAccount, useRuntime, useSession } from '../runtime/runtime-context'
import { useOptionalBusiness } from '../session/business-context'
import type { IconName } from '../view/icons'

const MENU_ROUTES = {
  manager: [
    'bookings',
    'availability',
    'items',
    'services',
    'clients',
    'invoices',
    'payments',
    'compliance',
    'incidents',
    'inspections',
    'reports',
    'businessSettings',
  ],
  client: ['browse', 'bookings', 'invoices', 'documents', 'incidents', 'inspections'],
} as const

const UNREAD_REFETCH_INTERVAL_MS = 30_000

export interface MenuEntry {
  label: string
  description?: string
  icon: IconName
  route: Route
}

export interface Menu {
  /** The business switcher's entries. */
  businesses: MenuEntry[]
  activeBusiness: MenuEntry | undefined
  /** "Create business" and "Enter invite code". */
  accountEntries: MenuEntry[]
  /** The screens of the user's role, ending with Settings. */
  screenEntries: MenuEntry[]
}

/** Returns the first screen of a signed-in user: the business that was open last, or else one that they manage. */
export const getStartRoute = ({ memberships }: Account, activeBusinessId: string | null): Route => {
  const membership =
    memberships.find(({ businessId }) => businessId === activeBusinessId) ??
    memberships.find(({ role }) => role === 'manager') ??
    memberships[0]
  return membership ? { name: 'home', businessId: membership.businessId } : { name: 'welcome' }
}

/** Returns the home of the active business, or else Welcome or Sign-in. */
export const useStartRoute = (): Route => {
  const { account, activeBusinessId } = useSession()
  return account ? getStartRoute(account, activeBusinessId) : { name: 'signIn' }
}

/** Returns the content of the drawer. */
export const useMenu = (): Menu => {
  const { t } = useTranslation()
  const { memberships } = useAccount()
  const scope = useOptionalBusiness()

  const createEntry = (
    name: (typeof MENU_ROUTES)[keyof typeof MENU_ROUTES][number] | 'settings' | 'createBusiness' | 'enterInvite',
  ): MenuEntry => ({
    label: t(`navigation.${name}`),
    icon: name,
    route: { name },
  })
  const homeName = scope?.isManager ? 'dashboard' : 'home'
  const roleEntries: MenuEntry[] = scope
    ? [
        { label: t(`navigation.${homeName}`), icon: homeName, route: { name: 'home' } },
        ...MENU_ROUTES[scope.membership.role].map(createEntry),
      ]
    : []
  const businesses = memberships.map(({ businessId, businessName, role }): MenuEntry => ({
    label: businessName,
    description: t(`navigation.roles.${role}`),
    icon: 'business',
    route: { name: 'home', businessId },
  }))

  return {
    businesses,
    activeBusiness: businesses.find(({ route }) => route.businessId === scope?.business.id),
    accountEntries: [createEntry('createBusiness'), createEntry('enterInvite')],
    screenEntries: [...roleEntries, createEntry('settings')],
  }
}

/** Returns the number on the header's notification button. When it rises, a record has changed, so the screen refetches. */
export const useUnreadNotificationCount = (): number => {
  const { queryClient } = useRuntime()
  const count = useApiQuery('countUnreadNotifications', {}, { refetchIntervalMs: UNREAD_REFETCH_INTERVAL_MS }).data
    ?.unreadCount
  const previousCount = useRef(count)

  useEffect(() => {
    if ((count ?? 0) > (previousCount.current ?? Infinity)) {
      void queryClient.invalidateQueries({}, { cancelRefetch: false })
    }
    previousCount.current = count
  }, [count, queryClient])

  return count ?? 0
}
