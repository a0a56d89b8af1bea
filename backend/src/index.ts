import { parseSettings } from './config/settings'
import { createWebAppRouter } from './middlewares/web-app'
import { loadCardProcessor } from './payment/card-processor'
import { startServer } from './server'
import { createLogger } from './setup/logger'
import { runProcess } from './setup/run-process'

await runProcess(async () => {
  const config = parseSettings(process.env)
  const logger = createLogger()
  const server = await startServer(config, {
    logger,
    getTime: Date.now,
    cardProcessor: config.cardProcessorModule ? await loadCardProcessor(config.cardProcessorModule) : null,
    webApp: createWebAppRouter(config),
  })
  logger.info(`Rentlark is listening on ${config.host}:${config.port} for ${config.publicUrl}`)
  return server
})
