import type { ApiKeyScope } from '@rentlark/contract'
import type { IsoDate } from '@rentlark/domain'
import type { Config } from './config/settings'
import type { Database } from './db/database'
import type { JobQueue } from './jobs/job-queue'
import type { Mailer } from './mail/mailer'
import type { RateLimiter } from './middlewares/rate-limits'
import type { BusinessRow } from './models/businesses.model'
import type { MembershipRow } from './models/memberships.model'
import type { UserRow } from './models/users.model'
import type { CardProcessor } from './payment/card-processor'
import type { Logger } from './setup/logger'
import type { Workers } from './workers'

/** The dependencies of one request or one job run. */
export interface Context {
  config: Config
  logger: Logger
  /** The open transaction, if there is one, and otherwise the pool. */
  db: Database
  /** Epoch milliseconds at the start of the request or job. Use it in place of `Date.now()` and SQL's `now()`. */
  now: number
  jobQueue: JobQueue
  mailer: Mailer
  rateLimiter: RateLimiter
  workers: Workers
  cardProcessor: CardProcessor | null
  /** Set if the caller is an API key, which acts as the manager who created it. */
  apiKey?: { id: string; businessId: string; scope: ApiKeyScope }
}

export interface UserContext extends Context {
  /** Null for an API key. */
  sessionId: string | null
  user: Pick<UserRow, 'id' | 'email' | 'displayName' | 'language'>
}

export interface BusinessContext extends Context {
  business: BusinessRow
  /** The date of `now` in the business's time zone. */
  today: IsoDate
  /** The caller's membership; null in a job. */
  membership: Pick<MembershipRow, 'id' | 'role' | 'name'> | null
}

export interface MemberContext extends UserContext, BusinessContext {
  membership: NonNullable<BusinessContext['membership']>
}
