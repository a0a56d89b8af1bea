import { ApiError, idSchema, isMutation, type Endpoint } from '@rentlark/contract'
import { and, eq, isNull, sql } from 'drizzle-orm'
import type { Request } from 'express'
import type { Context, MemberContext, UserContext } from '../context'
import { defineStatement } from '../db/database'
import { hashText } from '../hashing'
import { sessions } from '../models/auth.model'
import { businesses } from '../models/businesses.model'
import { apiKeys } from '../models/credentials.model'
import { memberships } from '../models/memberships.model'
import { users } from '../models/users.model'
import { recordCredentialUse } from '../services/credentials.service'
import { verifySessionToken } from '../services/session-tokens.service'
import { getLocalDate } from '../services/time-zones.service'
import { assertApiKeyScope, isApiKey } from './api-keys'
import { isSameOriginRequest, readSessionCookie } from './session-cookie'

type Caller = Pick<UserContext, 'sessionId' | 'user' | 'apiKey'> & {
  [Key in 'business' | 'membership']: MemberContext[Key] | null
}

const CALLER_COLUMNS = {
  user: { id: users.id, email: users.email, displayName: users.displayName, language: users.language },
  membership: { id: memberships.id, role: memberships.role, name: memberships.name },
  business: businesses,
}

const selectSessionCaller = defineStatement((db) =>
  db
    .select({ ...CALLER_COLUMNS, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, users.id),
        eq(memberships.businessId, sql.placeholder('businessId')),
        isNull(memberships.archivedAt),
      ),
    )
    .leftJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_caller'),
)

const selectApiKeyCaller = defineStatement((db) =>
  db
    .select({
      ...CALLER_COLUMNS,
      apiKey: { id: apiKeys.id, businessId: apiKeys.businessId, scope: apiKeys.scope, lastUsedAt: apiKeys.lastUsedAt },
    })
    .from(apiKeys)
    .innerJoin(memberships, and(eq(memberships.id, apiKeys.creatorId), isNull(memberships.archivedAt)))
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(businesses, eq(businesses.id, apiKeys.businessId))
    .where(and(eq(apiKeys.secretHash, sql.placeholder('secretHash')), isNull(apiKeys.revokedAt)))
    .prepare('select_api_key_caller'),
)

const findSessionCaller = async (
  context: Context,
  token: string,
  businessId: string | null,
): Promise<Caller | undefined> => {
  const sessionId = await verifySessionToken(context, token)
  return sessionId ? (await selectSessionCaller(context.db).execute({ sessionId, businessId }))[0] : undefined
}

/** A key is a member of its own business only, whatever other businesses its creator belongs to. */
const findApiKeyCaller = async (
  context: Context,
  token: string,
  businessId: string | null,
): Promise<Caller | undefined> => {
  const [caller] = await selectApiKeyCaller(context.db).execute({ secretHash: hashText(token) })
  if (!caller) {
    return undefined
  }
  await recordCredentialUse(context, 'api_key', caller.apiKey)
  return { ...caller, sessionId: null, business: caller.business.id === businessId ? caller.business : null }
}

/** An Authorization header takes precedence over the cookie. */
const readToken = ({ config }: Context, endpoint: Endpoint, request: Request): string | undefined => {
  const authorization = request.get('Authorization')
  if (authorization) {
    return /^Bearer +(\S+)$/i.exec(authorization)?.[1]
  }
  const token = readSessionCookie(request)
  if (token && isMutation(endpoint) && !isSameOriginRequest(config, request)) {
    throw new ApiError('forbidden', `a mutation with the session cookie requires Origin ${config.publicUrl}`)
  }
  return token
}

/** Checks the caller against `endpoint.access`, and adds the user and their membership to `context`. */
export const authorizeRequest = async (
  context: Context,
  endpoint: Endpoint,
  request: Request,
): Promise<Context | UserContext | MemberContext> => {
  const { access } = endpoint
  if (access === 'public') {
    return context
  }
  const token = readToken(context, endpoint, request)
  const businessId =
    access === 'user' ? null : (idSchema.safeParse(request.params.businessId ?? request.query.businessId).data ?? null)
  const findCaller = token && isApiKey(token) && request.get('Authorization') ? findApiKeyCaller : findSessionCaller
  const caller = token && (await findCaller(context, token, businessId))
  if (!caller) {
    throw new ApiError('unauthenticated', 'session token or API key is missing, invalid, expired or revoked')
  }
  if (caller.apiKey) {
    assertApiKeyScope(endpoint, caller.apiKey.scope)
  }
  const { business, membership, ...session } = caller
  if (access === 'user') {
    return { ...context, ...session }
  }
  if (!business || !membership) {
    throw new ApiError('not_found', `businessId ${businessId} was not found`)
  }
  if (!access.includes(membership.role)) {
    throw new ApiError('forbidden', `role ${membership.role} may not use this endpoint`)
  }
  return { ...context, ...session, business, membership, today: getLocalDate(context.now, business.timeZone) }
}
