import { ApiError } from '@rentlark/contract'
import { and, eq, gt } from 'drizzle-orm'
import { nanoid } from 'nanoid'
import type { Context } from '../context'
import { hashText } from '../hashing'
import { providerCodes, type ProviderCodeRow } from '../models/auth.model'
import { getCodeExpiry } from './email-codes.service'

const CODE_LENGTH = 43

const createCodeError = (): ApiError =>
  new ApiError('unauthenticated', 'code is unknown, expired or used, or codeVerifier does not match its challenge')

export const issueProviderCode = async (
  context: Context,
  fields: Omit<ProviderCodeRow, 'codeHash' | 'expiresAt'>,
): Promise<string> => {
  const code = nanoid(CODE_LENGTH)
  await context.db
    .insert(providerCodes)
    .values({ ...fields, codeHash: hashText(code), expiresAt: getCodeExpiry(context) })
  return code
}

/** Returns what `code` stands for without using it up, or throws 401. */
export const loadProviderCode = async (
  { db, now }: Context,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<ProviderCodeRow> => {
  const [row] = await db
    .select()
    .from(providerCodes)
    .where(
      and(
        eq(providerCodes.codeHash, hashText(code)),
        eq(providerCodes.codeChallenge, hashText(codeVerifier)),
        gt(providerCodes.expiresAt, now),
      ),
    )
  if (!row) {
    throw createCodeError()
  }
  return row
}

/** Keeps the code valid as long as an email code that is sent now. */
export const extendProviderCode = async (context: Context, { codeHash }: ProviderCodeRow): Promise<void> => {
  await context.db
    .update(providerCodes)
    .set({ expiresAt: getCodeExpiry(context) })
    .where(eq(providerCodes.codeHash, codeHash))
}

/** Uses the code up. Of concurrent calls, all but one throw 401. */
export const consumeProviderCode = async ({ db }: Context, { codeHash }: ProviderCodeRow): Promise<void> => {
  const { rowCount } = await db.delete(providerCodes).where(eq(providerCodes.codeHash, codeHash))
  if (!rowCount) {
    throw createCodeError()
  }
}
