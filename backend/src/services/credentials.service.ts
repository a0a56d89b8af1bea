import { LIMITS } from '@rentlark/domain'
import { and, eq, isNull, type SQL } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { matchScope } from '../db/conditions'
import { createFieldError } from '../errors'
import { apiKeys, calendarFeeds } from '../models/credentials.model'
import { recordAuditEvent } from './audit.service'

const LAST_USE_RESOLUTION_MS = 60_000

export const CREDENTIAL_TABLES = { api_key: apiKeys, calendar_feed: calendarFeeds }

export type CredentialType = keyof typeof CREDENTIAL_TABLES

export const matchActiveCredentials = (context: BusinessContext, type: CredentialType): SQL | undefined =>
  and(matchScope(context, CREDENTIAL_TABLES[type]), isNull(CREDENTIAL_TABLES[type].revokedAt))

export const assertCredentialLimit = async (context: BusinessContext, type: CredentialType): Promise<void> => {
  const limit = { api_key: LIMITS.apiKeyCount, calendar_feed: LIMITS.calendarFeedCount }[type]
  if ((await context.db.$count(CREDENTIAL_TABLES[type], matchActiveCredentials(context, type))) >= limit) {
    throw createFieldError('', 'too_many', `a business may have at most ${limit} of type ${type}`, limit)
  }
}

/** Writes at most once a minute, so that the requests of one program do not queue for the row's lock. */
export const recordCredentialUse = async (
  { db, now }: Context,
  type: CredentialType,
  { id, lastUsedAt }: { id: string; lastUsedAt: number | null },
): Promise<void> => {
  const table = CREDENTIAL_TABLES[type]
  if (lastUsedAt === null || now - lastUsedAt >= LAST_USE_RESOLUTION_MS) {
    await db.update(table).set({ lastUsedAt: now }).where(eq(table.id, id))
  }
}

/** Revokes the business's active credentials that match `condition`, and returns them. */
export const revokeCredentials = async (
  context: BusinessContext,
  type: CredentialType,
  condition: SQL,
): Promise<{ id: string }[]> => {
  const table = CREDENTIAL_TABLES[type]
  const credentials = await context.db
    .update(table)
    .set({ revokedAt: context.now })
    .where(and(matchActiveCredentials(context, type), condition))
    .returning({ id: table.id, name: table.name })
  for (const { id, name } of credentials) {
    await recordAuditEvent(context, { recordType: type, recordId: id, recordLabel: name, action: 'revoked' })
  }
  return credentials
}

export const revokeCredentialsOfMember = async (context: BusinessContext, membershipId: string): Promise<void> => {
  await revokeCredentials(context, 'api_key', eq(apiKeys.creatorId, membershipId))
  await revokeCredentials(context, 'calendar_feed', eq(calendarFeeds.creatorId, membershipId))
}
