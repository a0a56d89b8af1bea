import { parseSettings } from './config/settings'
import { createWebAppRouter } from './middlewares/web-app'
import { loadCardProcessor } from './payment/card-processor'
import { startServer } from './server'
import { createLogger, describeError } from './setup/logger'
import { runProcess } from './setup/run-process'

await runProcess(async () => {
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
  return server
})
