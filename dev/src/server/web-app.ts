import { fileURLToPath } from 'node:url'
import { Router, type RequestHandler } from 'express'
import { createServer } from 'vite'
import { findFreePort } from '../testing'

const FRONTEND_DIRECTORY = fileURLToPath(new URL('../../../frontend', import.meta.url))

/** A provider sign-in returns only to `publicUrl`, so another name of this machine is redirected there. */
const createAliasRedirect = (publicUrl: string): RequestHandler => {
  const { host, port } = new URL(publicUrl)
  const aliases = [`localhost:${port}`, `127.0.0.1:${port}`].filter((alias) => alias !== host)
  return (request, response, next) =>
    aliases.includes(request.host) ? response.redirect(publicUrl + request.originalUrl) : next()
}

/** Serves the web app from its source, with hot reloading. */
export const startDevWebApp = async (
  publicUrl: string,
  host: string,
): Promise<{ router: Router; stop: () => Promise<void> }> => {
  const vite = await createServer({
    root: FRONTEND_DIRECTORY,
    logLevel: 'warn',
    server: { middlewareMode: true, hmr: { host, port: await findFreePort() } },
  })
  return { router: Router().use(createAliasRedirect(publicUrl), vite.middlewares), stop: () => vite.close() }
}
