import pLimit from 'p-limit'
import type PgBoss from 'pg-boss'
import { QUEUED_JOBS, SCHEDULED_JOBS, type ScheduledJob } from '.'
import type { Context } from '../context'
import { describeError } from '../setup/logger'

// The first retry is after 5 to 10 seconds, and the last after about two days.
const RETRY_OPTIONS = { retryDelay: 5, retryBackoff: true, retryLimit: 15 }
const QUEUED_WORK_OPTIONS = { batchSize: 25, pollingIntervalSeconds: 0.5 }
// A mail job holds its rendered attachment until one of the mailer's 5 connections is free.
const MAX_CONCURRENT_JOB_COUNT = 5
const QUEUED_JOB_TIMEOUT_SECONDS = 90
const SCHEDULED_WORK_OPTIONS = { pollingIntervalSeconds: 5 }

type RunJob = (context: Context, payload: never) => Promise<void>

/** Starts `boss`, and creates its schema and queues. Two concurrent calls on a new database would deadlock. */
export const startQueues = async (boss: PgBoss): Promise<void> => {
  await boss.start()
  for (const name of Object.keys(QUEUED_JOBS)) {
    await boss.createQueue(name, { name, ...RETRY_OPTIONS, expireInSeconds: QUEUED_JOB_TIMEOUT_SECONDS })
  }
  for (const name of Object.keys(SCHEDULED_JOBS)) {
    await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 })
  }
}

/** Runs the jobs of every queue until `boss` stops. */
export const startWorkers = async (boss: PgBoss, createContext: () => Context): Promise<void> => {
  // pg-boss would fail a whole batch for one job. A finished job is deleted, because its payload can hold a code.
  const settleJob = async ({ id, name, data }: PgBoss.Job<never>, run: RunJob): Promise<void> => {
    const context = createContext()
    try {
      await run(context, data)
    } catch (error) {
      context.logger.warn('job failed', { job: name, ...describeError(error) })
      await boss.fail(name, id)
      return
    }
    await boss.deleteJob(name, id)
  }

  const startWorker = async (name: string, options: PgBoss.WorkOptions, run: RunJob): Promise<void> => {
    const workerId = await boss.work<never>(name, options, async (jobs) => {
      await pLimit(MAX_CONCURRENT_JOB_COUNT).map(jobs, (job) => settleJob(job, run))
      // A full batch indicates a backlog, so the worker skips its polling interval.
      if (jobs.length === options.batchSize) {
        boss.notifyWorker(workerId)
      }
    })
  }

  for (const [name, run] of Object.entries(QUEUED_JOBS)) {
    await startWorker(name, QUEUED_WORK_OPTIONS, run)
  }
  for (const [name, { cron, run }] of Object.entries<ScheduledJob>(SCHEDULED_JOBS)) {
    await boss.schedule(name, cron)
    // One run at start catches up after downtime.
    await boss.send(name, {})
    await startWorker(name, SCHEDULED_WORK_OPTIONS, run)
  }
}
