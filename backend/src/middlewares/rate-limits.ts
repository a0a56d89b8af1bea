import { ApiError } from '@rentlark/contract'
import { getTableName } from 'drizzle-orm'
import type pg from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { hashText } from '../hashing'
import { rateLimits } from '../models/requests.model'

const MINUTE_SECONDS = 60

const RATE_LIMITS = {
  emailCodesPerAddress: { points: 5, duration: 15 * MINUTE_SECONDS },
  emailCodesPerIpAddress: { points: 100, duration: 15 * MINUTE_SECONDS },
  providerSignInsPerIpAddress: { points: 1000, duration: 15 * MINUTE_SECONDS },
  wrongInviteCodesPerUser: { points: 10, duration: 15 * MINUTE_SECONDS },
  invitesPerBusiness: { points: 500, duration: 24 * 60 * MINUTE_SECONDS },
}

type RateLimitName = keyof typeof RATE_LIMITS

/** Counters in PostgreSQL. A count commits at once, whatever becomes of the caller's transaction. */
export interface RateLimiter {
  /** Counts one use by `subject`, which is stored hashed because it can be an address. Throws 429 past the limit. */
  consume: (name: RateLimitName, subject: string) => Promise<void>
  /** Reverts one `consume`, for a limit that counts only failures. */
  refund: (name: RateLimitName, subject: string) => Promise<void>
}

/** `pool` must not be the pool of the transactions, which could hold all its connections while they wait for a count. */
export const createRateLimiter = (pool: pg.Pool): RateLimiter => {
  const createCounter = (name: RateLimitName): RateLimiterPostgres =>
    new RateLimiterPostgres({
      ...RATE_LIMITS[name],
      keyPrefix: name,
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    })

  return {
    consume: async (name, subject) => {
      try {
        await createCounter(name).consume(hashText(subject))
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection
        }
        const { points: limit, duration } = RATE_LIMITS[name]
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000))
        throw new ApiError('rate_limited', `${name} is limited to ${limit} in ${duration} seconds`, {
          limit,
          retryAfterSeconds,
        })
      }
    },
    refund: async (name, subject) => {
      await createCounter(name).reward(hashText(subject))
    },
  }
}
