import type pg from 'pg'
import PgBoss from 'pg-boss'
import type { Database } from '../db/database'
import type { MailMessage } from '../mail/message'
import { describeError, type Logger } from '../setup/logger'

/** The payload of each job that a request can enqueue. */
export interface JobPayloads {
  deleteMediaFiles: { keys: string[] }
  sendMail: MailMessage
}

export interface JobQueue {
  /** Adds a job in the transaction of `db`. It runs at least once. */
  enqueueJob: <Name extends keyof JobPayloads>(db: Database, name: Name, payload: JobPayloads[Name]) => Promise<void>
}

const wrapClient = (client: Database['$client']): PgBoss.Db => ({
  executeSql: (text, values) => client.query(text, values),
})

export const startBoss = (pool: pg.Pool, logger: Logger): Promise<PgBoss> => {
  // Maintenance returns the jobs of a replica that died to their queue.
  const boss = new PgBoss({ db: wrapClient(pool), maintenanceIntervalSeconds: 15 })
  boss.on('error', (error) => logger.warn('job queue failed', describeError(error)))
  return boss.start()
}

export const createJobQueue = (boss: PgBoss): JobQueue => ({
  enqueueJob: async (db, name, payload) => {
    await boss.send(name, payload, { db: wrapClient(db.$client) })
  },
})
