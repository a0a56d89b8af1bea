import { ApiError, idSchema, isMutation, type Endpoint } from '@rentlark/contract'
import { and, eq, isNull, sql } from 'drizzle-orm'
import type { Request } from 'express'
import type { Context, MemberContext, UserContext } from '../context'
import { defineStatement } from '../db/database'
import { sessions } from '../models/auth.model'
import { businesses } from '../models/businesses.model'
import { memberships } from '../models/memberships.model'
import { users } from '../models/users.model'
import { verifySessionToken } from '../services/session-tokens.service'
import { getLocalDate } from '../services/time-zones.service'
import { isSameOriginRequest, readSessionCookie } from './session-cookie'

const selectCaller = defineStatement((db) =>
  db
    .select({
      sessionId: sessions.id,
      user: { id: users.id, email: users.email, displayName: users.displayName, language: users.language },
      membership: { id: memberships.id, role: memberships.role, name: memberships.name },
      business: businesses,
    })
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
    .prepare('select_caller'),
)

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
  const sessionId = token && (await verifySessionToken(context, token))
  const businessId =
    access === 'user' ? null : (idSchema.safeParse(request.params.businessId ?? request.query.businessId).data ?? null)
  const [caller] = sessionId ? await selectCaller(context.db).execute({ sessionId, businessId }) : []
  if (!caller) {
    throw new ApiError('unauthenticated', 'session token is missing, invalid, expired or revoked')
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
