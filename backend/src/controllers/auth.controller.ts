import { ApiError } from '@rentlark/contract'
import { eq } from 'drizzle-orm'
import { clearSessionCookie, writeSessionCookie } from '../middlewares/session-cookie'
import { sessions } from '../models/auth.model'
import type { Handler, StagedHandler } from '../routes/handler'
import { findOrCreateUser, startSession } from '../services/accounts.service'
import { consumeEmailCode, sendEmailCode } from '../services/email-codes.service'

export const requestEmailCode: Handler<'requestEmailCode'> = (context, { body, http }) =>
  sendEmailCode(context, { ...body, ipAddress: http.request.ip })

export const createSession: StagedHandler<'createSession'> = async (context, { body, http }) => {
  if (body.grantType !== 'email_code') {
    throw new ApiError('unauthenticated', 'no account provider is configured')
  }
  await consumeEmailCode(context, body)
  return async (transaction) => {
    const session = await startSession(transaction, await findOrCreateUser(transaction, body))
    writeSessionCookie(context.config, http.response, session.token)
    return session
  }
}

export const deleteSession: Handler<'deleteSession'> = async ({ db, config, sessionId }, { http }) => {
  await db.delete(sessions).where(eq(sessions.id, sessionId))
  clearSessionCookie(config, http.response)
}
