import { implementApi, type ApiCall, type RentalApi } from '@rentlark/app-core/api'
import { ApiError, type Account, type EndpointName } from '@rentlark/contract'

export const ACCOUNT: Account = {
  user: {
    id: 'user-1',
    displayName: 'Maria Manager',
    email: 'maria@example.test',
    phone: null,
    language: 'en',
    emailNotifications: true,
    createdAt: 0,
  },
  memberships: [],
}

const MANAGER_ACCOUNT: Account = {
  ...ACCOUNT,
  memberships: [
    {
      id: 'membership-1',
      businessId: 'business-1',
      businessName: 'Harbour Hire',
      userId: 'user-1',
      role: 'manager',
      onboarding: 'approved',
      joinedAt: 0,
    },
  ],
}

type Handlers = Partial<Record<EndpointName, (input: ApiCall['input']) => unknown>>

const DEFAULT_HANDLERS: Handlers = {
  getServerInfo: () => ({ providerName: 'Acme ID', hasSessionCookie: false }),
  getAccount: () => MANAGER_ACCOUNT,
  getBusiness: () => ({
    id: 'business-1',
    name: 'Harbour Hire',
    currency: 'USD',
    industryAddon: 'none',
    today: '2031-03-10',
  }),
  countUnreadNotifications: () => ({ unreadCount: 0 }),
}

/** An API with fixed answers, for tests of the shell. Lists are empty, and any other record is not found. */
export const createScriptedApi = (handlers: Handlers = {}): RentalApi =>
  implementApi(async ({ name, input }) => {
    const handler = handlers[name] ?? DEFAULT_HANDLERS[name]
    if (!handler && !name.startsWith('list')) {
      throw new ApiError('not_found', `no handler for ${name}`)
    }
    return handler ? handler(input) : { data: [], nextCursor: null }
  })
