import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { parseSettings, type Config } from '@rentlark/backend/config/settings'
import { SCHEDULED_JOBS, type ScheduledJob } from '@rentlark/backend/jobs/index'
import { startServer, type Adapters, type RunningServer } from '@rentlark/backend/server'
import { createLogger } from '@rentlark/backend/setup/logger'
import { createTemporaryDatabase } from '../database'
import { startSmtpSink, type ReceivedMail, type SmtpSink } from '../mail-sink'
import { findFreePort } from './free-port'
import { createTestClock, type TestClock } from './test-clock'
import { waitUntil } from './wait-until'

export interface TestServerOptions {
  /** The default is a free port. */
  port?: number
  config?: Partial<Config>
  createAdapters?: (config: Config) => Partial<Adapters>
}

/** The real server on a database, a media directory and an SMTP sink of its own. */
export interface TestServer extends RunningServer {
  url: string
  config: Config
  clock: TestClock
  smtpSink: SmtpSink
  /** Waits for a mail to `address` that no earlier call returned, and whose subject matches `subject`. */
  takeMail: (address: string, subject?: RegExp) => Promise<ReceivedMail>
  /** Runs a scheduled job once, at the time of `clock`. */
  runJob: (name: keyof typeof SCHEDULED_JOBS) => Promise<void>
}

export const startTestServer = async (options: TestServerOptions = {}): Promise<TestServer> => {
  const database = await createTemporaryDatabase()
  const smtpSink = await startSmtpSink()
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'rentlark-media-'))
  const port = options.port ?? (await findFreePort())
  const clock = createTestClock()
  const takenMessages = new Set<ReceivedMail>()
  const settings = parseSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    SESSION_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'Rentlark <rentlark@example.test>',
    MEDIA_DIRECTORY: mediaDirectory,
  })
  const config = { ...settings, ...options.config }

  const releaseResources = async (): Promise<void> => {
    await Promise.all([smtpSink.stop(), database.drop(), rm(mediaDirectory, { recursive: true, force: true })])
  }
  const adapters = {
    logger: createLogger('error'),
    getTime: clock.getTime,
    cardProcessor: null,
    webApp: null,
    ...options.createAdapters?.(config),
  }
  const server = await startServer(config, adapters).catch(async (error: unknown) => {
    await releaseResources()
    throw error
  })

  const takeMail: TestServer['takeMail'] = (address, subject = /^/) =>
    waitUntil(`a mail to ${address} with subject ${subject}`, () => {
      const mail = smtpSink.messages.find(
        (message) =>
          !takenMessages.has(message) && message.recipients.includes(address) && subject.test(message.subject ?? ''),
      )
      if (mail) {
        takenMessages.add(mail)
      }
      return mail
    })

  return {
    url: config.publicUrl,
    config,
    clock,
    smtpSink,
    takeMail,
    createContext: server.createContext,
    runJob: (name) => (SCHEDULED_JOBS[name] as ScheduledJob).run(server.createContext()),
    stop: async () => {
      await server.stop()
      await releaseResources()
    },
  }
}
