import { lte } from 'drizzle-orm'
import type { Context } from '../context'
import { emailCodes, providerCodes, providerRequests, sessions } from '../models/auth.model'

export const deleteExpiredCredentials = async ({ db, now }: Context): Promise<void> => {
  for (const table of [sessions, emailCodes, providerRequests, providerCodes]) {
    await db.delete(table).where(lte(table.expiresAt, now))
  }
}
