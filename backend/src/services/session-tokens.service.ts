import { subtle, type webcrypto } from 'node:crypto'
import { DAY_MS } from '@rentlark/domain'
import { errors, jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import type { Context } from '../context'

export const SESSION_LIFETIME_MS = 90 * DAY_MS
const ALGORITHM = 'HS256'

const MAX_VERIFIED_TOKEN_COUNT = 2000

interface SessionClaims {
  sid: string
  /** Epoch seconds. */
  exp: number
}

interface Signer {
  /** jose would import a raw secret again on every call. */
  key: Promise<webcrypto.CryptoKey>
  /** The claims of tokens with a valid signature. Verifying one takes a call to the thread pool. */
  verifiedClaims: LRUCache<string, SessionClaims>
}

const signers = new Map<string, Signer>()

const getSigner = ({ config: { sessionSecret } }: Context): Signer => {
  const signer = signers.get(sessionSecret) ?? {
    key: subtle.importKey('raw', Buffer.from(sessionSecret), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]),
    verifiedClaims: new LRUCache<string, SessionClaims>({ max: MAX_VERIFIED_TOKEN_COUNT }),
  }
  signers.set(sessionSecret, signer)
  return signer
}

export const signSessionToken = async (
  context: Context,
  session: { id: string; userId: string; expiresAt: number },
): Promise<string> =>
  new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setExpirationTime(Math.floor(session.expiresAt / 1000))
    .sign(await getSigner(context).key)

/** Returns the id of the session that `token` names, or undefined if `token` is invalid or expired. */
export const verifySessionToken = async (context: Context, token: string): Promise<string | undefined> => {
  const { key, verifiedClaims } = getSigner(context)
  try {
    const options = { algorithms: [ALGORITHM], currentDate: new Date(context.now) }
    const claims = verifiedClaims.get(token) ?? (await jwtVerify<SessionClaims>(token, await key, options)).payload
    verifiedClaims.set(token, claims)
    return context.now < claims.exp * 1000 ? claims.sid : undefined
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined
    }
    throw error
  }
}
