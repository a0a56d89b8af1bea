import { parentPort } from 'node:worker_threads'
import { parseSettings } from './config/settings'
import { createWebAppRouter } from './middlewares/web-app'
import { loadCardProcessor } from './payment/card-processor'
import { startServer } from './server'
import { createLogger, describeError } from './setup/logger'

// The entry point of the thread that runs the server. It posts one message after the start, and one after the stop.

const config = parseSettings(process.env)
const logger = createLogger()
// pg-boss does not await the statement that ends a batch of jobs, so a lost connection would end the process.
process.on('unhandledRejection', (error) => logger.error('unhandled rejection', describeError(error)))
const server = await startServer(config, {
  logger,
  getTime: Date.now,
  cardProcessor: config.cardProcessorModule ? await loadCardProcessor(config.cardProcessorModule) : null,
  webApp: createWebAppRouter(config),
})
logger.info(`Rentlark is listening on ${config.host}:${config.port} for ${config.publicUrl}`)
parentPort?.postMessage('started')

await new Promise((resolve) => parentPort?.once('message', resolve))
await server.stop()
// The log passes through the main thread, which exits at the next message.
await new Promise((resolve) => process.stdout.write('', resolve))
parentPort?.postMessage('stopped')
