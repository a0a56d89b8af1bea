import { DAY_MS } from '@rentlark/domain'
import { lte } from 'drizzle-orm'
import type { Context } from '../context'
import { idempotencyKeys, rateLimits } from '../models/requests.model'

const IDEMPOTENCY_KEY_LIFETIME_MS = 90 * DAY_MS

/** Deletes expired rate-limit counters and idempotency keys. A key's stored response can hold personal data. */
export const deleteExpiredRequests = async ({ db, now }: Context): Promise<void> => {
  await db.delete(idempotencyKeys).where(lte(idempotencyKeys.createdAt, now - IDEMPOTENCY_KEY_LIFETIME_MS))
  await db.delete(rateLimits).where(lte(rateLimits.expire, now))
}
