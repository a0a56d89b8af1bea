import type { Language } from '@rentlark/lang'
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instant } from './columns'
import { users } from './users.model'

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
)

export const emailCodes = pgTable(
  'email_codes',
  {
    id: idColumn(),
    email: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
)

/** A user's account at an OpenID provider. */
export const identities = pgTable(
  'identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
)

/** A sign-in whose browser is at the provider. */
export const providerRequests = pgTable('provider_requests', {
  state: text().primaryKey(),
  nonce: text().notNull(),
  /** The server's PKCE verifier towards the provider. */
  codeVerifier: text().notNull(),
  /** The app's PKCE challenge towards the server. */
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  language: text().$type<Language>().notNull(),
  expiresAt: instant().notNull(),
})

export type ProviderRequestRow = typeof providerRequests.$inferSelect

/** A provider's result, which the app that holds the verifier of `codeChallenge` exchanges for a session. */
export const providerCodes = pgTable('provider_codes', {
  codeHash: text().primaryKey(),
  codeChallenge: text().notNull(),
  issuer: text().notNull(),
  subject: text().notNull(),
  email: text().notNull(),
  isEmailVerified: boolean().notNull(),
  displayName: text().notNull(),
  expiresAt: instant().notNull(),
})

export type ProviderCodeRow = typeof providerCodes.$inferSelect
