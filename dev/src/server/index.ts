import { networkInterfaces } from 'node:os'
import { parseSettings, type Config } from '@rentlark/backend/config/settings'
import { loadCardProcessor } from '@rentlark/backend/payment/card-processor'
import { startServer, type Adapters } from '@rentlark/backend/server'
import { startHttpServer } from '@rentlark/backend/setup/http-server'
import { createLogger } from '@rentlark/backend/setup/logger'
import { StartupError } from '@rentlark/backend/setup/startup-error'
import { ROUTE_PATHS } from '@rentlark/contract'
import { Router } from 'express'
import { startAccountProvider } from '../account-provider'
import { startFakeCardProcessor } from '../card-processor'
import { prepareDevDatabase } from '../database'
import { TEST_LOGINS } from '../demo'
import { createInboxRouter } from '../inbox'
import { startSmtpSink } from '../mail-sink'
import { prepareDemoData } from './demo-data'
import { startDevWebApp } from './web-app'

const EXPO_PORT = 8081

const findLanAddress = (): string => {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
  if (!lanInterface) {
    throw new StartupError('This machine has no LAN address. Connect it to a network, or omit --lan.')
  }
  return lanInterface.address
}

/** Starts the real server with the stand-ins and the demo data. Without `isLanAccessible`, all of it is on loopback. */
export const startDevServer = async (isLanAccessible: boolean): Promise<{ url: string; stop: () => Promise<void> }> => {
  const address = isLanAccessible ? findLanAddress() : '127.0.0.1'
  const settings = parseSettings({
    DATABASE_URL: await prepareDevDatabase(),
    PORT: process.env.PORT,
    CARD_PROCESSOR_MODULE: process.env.CARD_PROCESSOR_MODULE,
    HOST: isLanAccessible ? '0.0.0.0' : address,
    MEDIA_DIRECTORY: '.data/media',
    SESSION_SECRET: 'development-only-session-secret-0000',
    MAIL_FROM: 'Rentlark <rentlark@example.com>',
    // Both are replaced below, once the port and the stand-ins are known.
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: 'smtp://localhost',
  })
  // Reports a taken port before the stand-ins report theirs.
  await (await startHttpServer(() => undefined, settings)).stop()

  const publicUrl = `http://${isLanAccessible ? address : 'localhost'}:${settings.port}`
  const expoOrigins = ['localhost', address].map((hostname) => `http://${hostname}:${EXPO_PORT}`)
  const expoRedirectUris = [...expoOrigins, `exp://${address}:${EXPO_PORT}/--`].map(
    (prefix) => prefix + ROUTE_PATHS.signInCallback,
  )
  const smtpSink = await startSmtpSink()
  const provider = await startAccountProvider({
    serverUrl: publicUrl,
    host: address,
    logins: Object.values(TEST_LOGINS),
  })
  const fakeCardProcessor = await startFakeCardProcessor({ host: address })
  const webApp = await startDevWebApp(publicUrl, address)

  const config: Config = {
    ...settings,
    publicUrl,
    smtpUrl: smtpSink.url,
    provider: provider.config,
    allowedOrigins: expoOrigins,
    redirectUris: [...settings.redirectUris, publicUrl + ROUTE_PATHS.signInCallback, ...expoRedirectUris],
  }
  const adapters: Adapters = {
    logger: createLogger('warn'),
    getTime: Date.now,
    cardProcessor: settings.cardProcessorModule
      ? await loadCardProcessor(settings.cardProcessorModule)
      : fakeCardProcessor,
    webApp: Router().use(createInboxRouter(smtpSink), webApp.router),
  }
  await prepareDemoData(config, adapters)
  const server = await startServer(config, adapters)

  const stop = async (): Promise<void> => {
    await server.stop()
    await Promise.all([smtpSink, provider, fakeCardProcessor, webApp].map((standIn) => standIn.stop()))
  }
  return { url: publicUrl, stop }
}
