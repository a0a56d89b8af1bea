import { ApiError, idSchema, isMutation, type Endpoint } from '@rentlark/contract'
import { and, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm'
import type { Request } from 'express'
import type { Context, MemberContext, UserContext } from '../context'
import { buildJsonObject } from '../db/json-rows'
import { prepareSelect } from '../db/rows'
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

type Caller = Pick<MemberContext, 'sessionId' | 'user' | 'apiKey' | 'membership'> & {
  /** Null if the caller is not a member, in which case the fields of `membership` are null too. */
  business: MemberContext['business'] | null
}

const CALLER_COLUMNS = {
  user: buildJsonObject({ id: users.id, email: users.email, displayName: users.displayName, language: users.language }),
  membership: buildJsonObject({ id: memberships.id, role: memberships.role, name: memberships.name }),
  business: buildJsonObject(getTableColumns(businesses)),
}

// The limit forces an index lookup. Most clients have no account, which makes the planner underestimate a merge join.
const CURRENT_MEMBERSHIP = sql`lateral (
  select * from ${memberships}
  where ${and(
    eq(memberships.userId, sessions.userId),
    eq(memberships.businessId, sql.placeholder('businessId')),
    isNull(memberships.archivedAt),
  )}
  limit 1
) as ${memberships}`

const selectSessionCaller = prepareSelect('select_session_caller', {
  table: sessions,
  columns: CALLER_COLUMNS,
  joins: [
    [users, eq(users.id, sessions.userId)],
    [CURRENT_MEMBERSHIP, sql`true`],
    [businesses, eq(businesses.id, memberships.businessId)],
  ],
  where: [eq(sessions.id, sql.placeholder('sessionId'))],
})

const selectApiKeyCaller = prepareSelect('select_api_key_caller', {
  table: apiKeys,
  columns: {
    ...CALLER_COLUMNS,
    apiKey: buildJsonObject({
      id: apiKeys.id,
      businessId: apiKeys.businessId,
      scope: apiKeys.scope,
      lastUsedAt: apiKeys.lastUsedAt,
    }),
  },
  joins: [
    [memberships, eq(memberships.id, apiKeys.creatorId)],
    [users, eq(users.id, memberships.userId)],
    [businesses, eq(businesses.id, apiKeys.businessId)],
  ],
  where: [
    eq(apiKeys.secretHash, sql.placeholder('secretHash')),
    isNull(apiKeys.revokedAt),
    isNull(memberships.archivedAt),
    isNotNull(users.id),
  ],
})

const findSessionCaller = async (
  context: Context,
  token: string,
  businessId: string | null,
): Promise<Caller | undefined> => {
  const sessionId = await verifySessionToken(context, token)
  const [row] = sessionId ? await selectSessionCaller(context.db, { sessionId, businessId }) : []
  if (!sessionId || !row) {
    return undefined
  }
  const { user, membership, business } = row
  return { sessionId, user, membership, business: business.id === null ? null : business }
}

/** A key is a member of its own business only, whatever other businesses its creator belongs to. */
const findApiKeyCaller = async (
  context: Context,
  token: string,
  businessId: string | null,
): Promise<Caller | undefined> => {
  const [caller] = await selectApiKeyCaller(context.db, { secretHash: hashText(token) })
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
  if (!business) {
    throw new ApiError('not_found', `businessId ${businessId} was not found`)
  }
  if (!access.includes(membership.role)) {
    throw new ApiError('forbidden', `role ${membership.role} may not use this endpoint`)
  }
  return { ...context, ...session, business, membership, today: getLocalDate(context.now, business.timeZone) }
}
