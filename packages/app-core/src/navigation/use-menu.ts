import type { Route } from '@rentlark/contract'
import { useTranslation } from '../i18n/use-translation'
import { useAccount } from '../runtime/runtime-context'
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
