import { createHmac } from 'node:crypto'
import { ApiError, EMAIL_CODE_LENGTH } from '@rentlark/contract'
import type { Language } from '@rentlark/lang'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { customAlphabet } from 'nanoid'
import type { Context } from '../context'
import { enqueueMail } from '../mail/enqueue-mail'
import { emailCodes } from '../models/auth.model'
import { loadRecipientTranslator } from './accounts.service'

const CODE_LIFETIME_MINUTES = 10
const MAX_ATTEMPT_COUNT = 5

const generateCode = customAlphabet('0123456789', EMAIL_CODE_LENGTH)

// The hash is keyed, because all 8-digit codes can be hashed in seconds.
const hashCode = ({ config }: Context, email: string, code: string): string =>
  createHmac('sha256', config.sessionSecret).update(`email-code:${email}:${code}`).digest('base64url')

/** Returns when a sign-in code that is issued now expires. */
export const getCodeExpiry = ({ now }: Context): number => now + CODE_LIFETIME_MINUTES * 60_000

interface EmailCodeRequest {
  email: string
  /** Applies if `email` has no account yet. */
  language?: Language
  ipAddress: string | undefined
}

/** Mails a new sign-in code. Earlier codes stay valid, because mail can arrive late. */
export const sendEmailCode = async (
  context: Context,
  { email, language, ipAddress = '' }: EmailCodeRequest,
): Promise<void> => {
  await context.rateLimiter.consume('emailCodesPerIpAddress', ipAddress)
  await context.rateLimiter.consume('emailCodesPerAddress', email)
  const translator = await loadRecipientTranslator(context, email, language)
  const code = generateCode()
  const expiresAt = getCodeExpiry(context)
  await context.db.insert(emailCodes).values({ email, codeHash: hashCode(context, email, code), expiresAt })
  await enqueueMail(context, {
    to: email,
    language: translator.language,
    subject: translator.t('mail.emailCode.subject'),
    paragraphs: [translator.t('mail.emailCode.body', { minutes: CODE_LIFETIME_MINUTES })],
    code,
    footer: translator.t('mail.emailCode.footer'),
    isUrgent: true,
    expiresAt,
  })
}

/** Uses up a correct code, or throws 401. Call it outside a transaction, so that a failed attempt stays counted. */
export const consumeEmailCode = async (
  context: Context,
  { email, code }: { email: string; code: string },
): Promise<void> => {
  const candidates = await context.db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.email, email),
        gt(emailCodes.expiresAt, context.now),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning()
  const match = candidates.find(({ codeHash }) => codeHash === hashCode(context, email, code))
  // Of concurrent attempts with the correct code, only one deletes the row.
  const deletion = match && (await context.db.delete(emailCodes).where(eq(emailCodes.id, match.id)))
  if (!deletion?.rowCount) {
    throw new ApiError('unauthenticated', 'email code is wrong, expired or used', { reason: 'invalid_code' })
  }
}
