import type { Account, Session } from '@rentlark/contract'
import { DEFAULT_LANGUAGE, loadTranslator, type Language, type Translator } from '@rentlark/lang'
import { and, eq, getTableColumns, isNull } from 'drizzle-orm'
import type { Context } from '../context'
import { getSingleRow } from '../errors'
import { sessions } from '../models/auth.model'
import { businesses } from '../models/businesses.model'
import { memberships } from '../models/memberships.model'
import { users, type UserRow } from '../models/users.model'
import { SESSION_LIFETIME_MS, signSessionToken } from './session-tokens.service'

interface VerifiedProfile {
  email: string
  displayName?: string
  language?: Language
}

/** Returns the user with this verified email. The other fields of the profile apply only to a new user. */
export const findOrCreateUser = async (
  { db, now }: Context,
  { email, displayName, language = DEFAULT_LANGUAGE }: VerifiedProfile,
): Promise<UserRow> =>
  getSingleRow(
    await db
      .insert(users)
      .values({ email, displayName, language, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  )

/** Returns the translator for a mail to `email`. `fallbackLanguage` applies if the address has no account. */
export const loadRecipientTranslator = async (
  { db }: Context,
  email: string,
  fallbackLanguage: Language = DEFAULT_LANGUAGE,
): Promise<Translator> => {
  const [user] = await db.select({ language: users.language }).from(users).where(eq(users.email, email))
  return loadTranslator(user?.language ?? fallbackLanguage)
}

export const loadAccount = async ({ db }: Context, userId: string): Promise<Account> => ({
  user: getSingleRow(await db.select().from(users).where(eq(users.id, userId))),
  memberships: await db
    .select({ ...getTableColumns(memberships), businessName: businesses.name })
    .from(memberships)
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(and(eq(memberships.userId, userId), isNull(memberships.archivedAt)))
    .orderBy(businesses.name, businesses.id),
})

export const startSession = async (context: Context, user: UserRow): Promise<Session> => {
  const session = getSingleRow(
    await context.db
      .insert(sessions)
      .values({ userId: user.id, expiresAt: context.now + SESSION_LIFETIME_MS })
      .returning(),
  )
  return { token: await signSessionToken(context, session), ...(await loadAccount(context, user.id)) }
}
