import type { Language } from '@rentlark/lang'
import { and, eq, getTableColumns } from 'drizzle-orm'
import type { Context } from '../context'
import { identities, type ProviderCodeRow } from '../models/auth.model'
import { users, type UserRow } from '../models/users.model'
import { findOrCreateUser } from './accounts.service'
import { updateUser } from './user-profiles.service'

export const findIdentityUser = async (
  { db }: Context,
  { issuer, subject }: { issuer: string; subject: string },
): Promise<UserRow | undefined> => {
  const [user] = await db
    .select(getTableColumns(users))
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)))
  return user
}

/** Joins a new identity to the user with its email, who is created if necessary. The caller has verified the email. */
export const linkIdentity = async (
  context: Context,
  { issuer, subject, email, displayName }: ProviderCodeRow,
  language: Language | undefined,
): Promise<UserRow> => {
  const user = await findOrCreateUser(context, { email, displayName, language })
  await context.db.insert(identities).values({ issuer, subject, userId: user.id }).onConflictDoNothing()
  return user
}

/**
 * Fills an empty name, and adopts a changed email if it is verified and no other user has it. The old address may pass
 * to someone else, who must not reach this account with an email code.
 */
export const applyProviderProfile = async (
  context: Context,
  user: UserRow,
  profile: ProviderCodeRow,
): Promise<void> => {
  const isEmailAvailable =
    profile.isEmailVerified && (await context.db.$count(users, eq(users.email, profile.email))) === 0
  await updateUser(context, user, {
    email: isEmailAvailable ? profile.email : undefined,
    displayName: user.displayName || profile.displayName,
  })
}
