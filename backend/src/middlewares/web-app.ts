import { existsSync } from 'node:fs'
import { join } from 'node:path'
import express, { Router } from 'express'
import type { Config } from '../config/settings'
import { WEB_APP_DIRECTORY } from '../paths'
import { StartupError } from '../setup/startup-error'
import { createSecurityHeaders } from './security-headers'

/** Serves the built web app, and its index page for every path that the app routes itself. */
export const createWebAppRouter = (config: Config): Router => {
  if (!existsSync(join(WEB_APP_DIRECTORY, 'index.html'))) {
    throw new StartupError('The web app is not built. Run "npm run build".')
  }
  return Router()
    .use(createSecurityHeaders(config))
    .use(
      '/assets',
      express.static(join(WEB_APP_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }),
      (_request, response) => {
        response.sendStatus(404)
      },
    )
    .use(express.static(WEB_APP_DIRECTORY))
    .get('/{*path}', (_request, response) => response.sendFile('index.html', { root: WEB_APP_DIRECTORY }))
}
