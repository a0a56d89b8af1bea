import { randomBytes } from 'node:crypto'
import { bindBusiness, createHttpApi, type BusinessApi, type RentalApi } from '@rentlark/app-core/api'
import type { RunningServer } from '@rentlark/backend/server'
import { findOrCreateUser, startSession } from '@rentlark/backend/services/accounts.service'
import type { Business, EndpointInput, User } from '@rentlark/contract'

interface Credentials {
  user: User
  token: string
}

/** A signed-in user, with one method per endpoint. */
export type TestUser = RentalApi & Credentials

/** A member of one business, with one method per endpoint and `businessId` filled in. */
export type TestMember = BusinessApi & Credentials & { business: Business; membershipId: string }

export type TestProfile = Partial<Pick<User, 'email' | 'displayName' | 'language'>>

export const createTestEmail = (): string => `user-${randomBytes(6).toString('hex')}@example.test`

/** Signs in without an email code. The default profile is a new user. */
export const signInUser = async (
  server: RunningServer,
  { email = createTestEmail(), ...profile }: TestProfile = {},
): Promise<TestUser> => {
  const context = server.createContext()
  const { user, token } = await startSession(context, await findOrCreateUser(context, { email, ...profile }))
  return { ...createHttpApi({ serverUrl: context.config.publicUrl, getToken: () => token }), user, token }
}

/** Returns `account` as the member of `businessId` that it is. */
export const loadMember = async (account: TestUser, businessId: string): Promise<TestMember> => {
  const [business, { user, memberships }] = await Promise.all([
    account.getBusiness({ businessId }),
    account.getAccount(),
  ])
  const membership = memberships.find((candidate) => candidate.businessId === businessId)
  if (!membership) {
    throw new Error(`userId ${user.id} is not a member of businessId ${businessId}`)
  }
  return { ...bindBusiness(account, businessId), user, token: account.token, business, membershipId: membership.id }
}

/** Creates a business, and returns its manager. */
export const createManager = async (
  server: RunningServer,
  fields: Partial<EndpointInput<'createBusiness', 'body'>> = {},
  profile: TestProfile = {},
): Promise<TestMember> => {
  const account = await signInUser(server, { displayName: 'Maria Manager', ...profile })
  const { id } = await account.createBusiness({
    body: { name: 'Harbour Hire', currency: 'USD', timeZone: 'UTC', ...fields },
  })
  return loadMember(account, id)
}
