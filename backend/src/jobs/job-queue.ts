import type pg from 'pg'
import PgBoss from 'pg-boss'
import type { Database } from '../db/database'
import { deferStatement } from '../db/transaction'
import type { MailMessage } from '../mail/message'
import { describeError, type Logger } from '../setup/logger'

/** The payload of each job that a request can enqueue. */
export interface JobPayloads {
  deleteMediaFiles: { keys: string[] }
  sendMail: MailMessage
  sendNotificationMail: { notificationId: string }
  sendUrgentMail: MailMessage
}

export interface JobQueue {
  /** Adds a job in the transaction of `db`. It runs at least once. */
  enqueueJob: <Name extends keyof JobPayloads>(db: Database, name: Name, payload: JobPayloads[Name]) => Promise<void>
  /** Adds one job per payload, in one statement. */
  enqueueJobs: <Name extends keyof JobPayloads>(
    db: Database,
    name: Name,
    payloads: JobPayloads[Name][],
  ) => Promise<void>
}

/**
 * Ignores statements once the pool is closed, as pg-boss's own adapter does. A worker can outlast `boss.stop()`, and
 * nothing handles the rejection of its last statement.
 */
const wrapPool = (pool: pg.Pool): PgBoss.Db =>
  ({ executeSql: async (text, values) => (pool.ending ? undefined : pool.query(text, values)) }) as PgBoss.Db

export const createBoss = (pool: pg.Pool, logger: Logger): PgBoss => {
  // Maintenance returns the jobs of a replica that died to their queue.
  const boss = new PgBoss({ db: wrapPool(pool), maintenanceIntervalSeconds: 15 })
  boss.on('error', (error) => logger.warn('job queue failed', describeError(error)))
  return boss
}

export const createJobQueue = (boss: PgBoss): JobQueue => {
  const enqueueJobs: JobQueue['enqueueJobs'] = async (db, name, payloads) => {
    // The statement is on the path of every notification, so it is prepared once per connection. It returns no rows.
    const executeSql: PgBoss.Db['executeSql'] = async (text, values) => {
      await deferStatement(db, db.$client.query({ name: 'insert_jobs', text, values }))
      return { rows: [] }
    }
    if (payloads.length > 0) {
      await boss.insert(
        payloads.map((data) => ({ name, data })),
        { db: { executeSql } },
      )
    }
  }
  return { enqueueJobs, enqueueJob: (db, name, payload) => enqueueJobs(db, name, [payload]) }
}
