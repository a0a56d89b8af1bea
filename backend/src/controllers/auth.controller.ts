import { ApiError, type EndpointOutput } from '@rentlark/contract'
import { eq } from 'drizzle-orm'
import type { Context } from '../context'
import { runTransaction } from '../db/transaction'
import { clearSessionCookie, writeSessionCookie } from '../middlewares/session-cookie'
import { sessions, type ProviderCodeRow } from '../models/auth.model'
import type { UserRow } from '../models/users.model'
import type { Handler, StagedHandler } from '../routes/handler'
import { findOrCreateUser, startSession } from '../services/accounts.service'
import { consumeEmailCode, sendEmailCode } from '../services/email-codes.service'
import { applyProviderProfile, findIdentityUser, linkIdentity } from '../services/identities.service'
import { consumeProviderCode, extendProviderCode, loadProviderCode } from '../services/provider-codes.service'

type Grant<Type> = Extract<EndpointOutput<'createSession', 'body'>, { grantType: Type }>

/** Returns the user of a verified grant, in the transaction that starts their session. */
type ResolveUser = (transaction: Context) => Promise<UserRow>

const verifyEmailGrant = async (context: Context, grant: Grant<'email_code'>): Promise<ResolveUser> => {
  await consumeEmailCode(context, grant)
  return (transaction) => findOrCreateUser(transaction, grant)
}

/** Checks the grant's email code. If it has none, mails one and throws 401. */
const verifyProviderEmail = async (
  context: Context,
  providerCode: ProviderCodeRow,
  { emailCode, language }: Grant<'provider_code'>,
  ipAddress: string | undefined,
): Promise<void> => {
  const { email } = providerCode
  if (emailCode) {
    return consumeEmailCode(context, { email, code: emailCode })
  }
  await runTransaction(context, async (transaction) => {
    await sendEmailCode(transaction, { email, language, ipAddress })
    await extendProviderCode(transaction, providerCode)
  })
  throw new ApiError('unauthenticated', "the provider's email is unverified; repeat the request with emailCode", {
    reason: 'unverified_email',
    email,
  })
}

const verifyProviderGrant = async (
  context: Context,
  grant: Grant<'provider_code'>,
  ipAddress: string | undefined,
): Promise<ResolveUser> => {
  const providerCode = await loadProviderCode(context, grant)
  const knownUser = await findIdentityUser(context, providerCode)
  if (!knownUser && !providerCode.isEmailVerified) {
    await verifyProviderEmail(context, providerCode, grant, ipAddress)
  }
  return async (transaction) => {
    await consumeProviderCode(transaction, providerCode)
    const user = knownUser ?? (await linkIdentity(transaction, providerCode, grant.language))
    await applyProviderProfile(transaction, user, providerCode)
    return user
  }
}

export const requestEmailCode: Handler<'requestEmailCode'> = (context, { body, http }) =>
  sendEmailCode(context, { ...body, ipAddress: http.request.ip })

export const createSession: StagedHandler<'createSession'> = async (context, { body, http }) => {
  const resolveUser = await (body.grantType === 'email_code'
    ? verifyEmailGrant(context, body)
    : verifyProviderGrant(context, body, http.request.ip))
  return async (transaction) => {
    const session = await startSession(transaction, await resolveUser(transaction))
    writeSessionCookie(context.config, http.response, session.token)
    return session
  }
}

export const deleteSession: Handler<'deleteSession'> = async ({ db, config, sessionId }, { http }) => {
  if (sessionId) {
    await db.delete(sessions).where(eq(sessions.id, sessionId))
  }
  clearSessionCookie(config, http.response)
}
