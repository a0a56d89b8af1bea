import type { RequestHandler } from 'express'
import { createApp } from './app'
import type { Config } from './config/settings'
import type { Context } from './context'
import { createPool, getDatabase } from './db/database'
import { createBoss, createJobQueue, type JobQueue } from './jobs/job-queue'
import { startQueues, startWorkers } from './jobs/workers'
import { createMailer } from './mail/mailer'
import { createRateLimiter } from './middlewares/rate-limits'
import type { CardProcessor } from './payment/card-processor'
import { startHttpServer, type HttpServer } from './setup/http-server'
import type { Logger } from './setup/logger'
import { prepareMediaDirectory } from './setup/media-directory'
import { installMessageClasses } from './setup/message-classes'
import { migrateDatabase } from './setup/migrate'
import { createWorkers } from './workers'

const MAIN_POOL_SIZE = 10
const AUXILIARY_POOL_SIZE = 3

/** What an entry point supplies beside the settings. */
export interface Adapters {
  logger: Logger
  /** Returns epoch milliseconds. */
  getTime: () => number
  cardProcessor: CardProcessor | null
  /** Serves every path outside the API. */
  webApp: RequestHandler | null
  /** Receives the jobs in place of pg-boss. The server then runs no job, queued or scheduled. */
  jobQueue?: JobQueue
}

export interface RunningServer {
  createContext: () => Context
  /** Lets running requests and jobs finish, then closes every connection. */
  stop: () => Promise<void>
}

/** Applies the migrations, starts the jobs, and listens for requests. */
export const startServer = async (
  config: Config,
  { logger, getTime, cardProcessor, webApp, jobQueue }: Adapters,
): Promise<RunningServer> => {
  await prepareMediaDirectory(config.mediaDirectory)
  const mainPool = createPool(config.databaseUrl, MAIN_POOL_SIZE, logger)
  const auxiliaryPool = createPool(config.databaseUrl, AUXILIARY_POOL_SIZE, logger)
  const boss = createBoss(auxiliaryPool, logger)
  const mailer = createMailer(config)
  const workers = createWorkers()
  const dependencies = {
    config,
    logger,
    mailer,
    cardProcessor,
    workers,
    db: getDatabase(mainPool),
    jobQueue: jobQueue ?? createJobQueue(boss),
    rateLimiter: createRateLimiter(auxiliaryPool),
  }
  const createContext = (): Context => ({ ...dependencies, now: getTime() })
  let httpServer: HttpServer | undefined

  const stop = async (): Promise<void> => {
    await httpServer?.stop()
    await workers.imports.stop()
    await boss.stop()
    await workers.rendering.stop()
    mailer.close()
    await Promise.all([mainPool.end(), auxiliaryPool.end()])
  }

  try {
    await migrateDatabase(config.databaseUrl, () => startQueues(boss))
    if (!jobQueue) {
      await startWorkers(boss, createContext)
    }
    const app = createApp(createContext, webApp)
    httpServer = await startHttpServer(app, config, installMessageClasses(app))
  } catch (error) {
    await stop()
    throw error
  }
  return { createContext, stop }
}
