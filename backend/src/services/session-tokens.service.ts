import { subtle, type webcrypto } from 'node:crypto'
import { DAY_MS } from '@rentlark/domain'
import { errors, jwtVerify, SignJWT } from 'jose'
import type { Context } from '../context'

export const SESSION_LIFETIME_MS = 90 * DAY_MS
const ALGORITHM = 'HS256'

// jose would import a raw secret again on every call.
const signingKeys = new Map<string, Promise<webcrypto.CryptoKey>>()

const getSigningKey = ({ config: { sessionSecret } }: Context): Promise<webcrypto.CryptoKey> => {
  const key =
    signingKeys.get(sessionSecret) ??
    subtle.importKey('raw', Buffer.from(sessionSecret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify'])
  signingKeys.set(sessionSecret, key)
  return key
}

export const signSessionToken = async (
  context: Context,
  session: { id: string; userId: string; expiresAt: number },
): Promise<string> =>
  new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setExpirationTime(Math.floor(session.expiresAt / 1000))
    .sign(await getSigningKey(context))

/** Returns the id of the session that `token` names, or undefined if `token` is invalid or expired. */
export const verifySessionToken = async (context: Context, token: string): Promise<string | undefined> => {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: new Date(context.now) }
    return (await jwtVerify<{ sid?: string }>(token, await getSigningKey(context), options)).payload.sid
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined
    }
    throw error
  }
}
