import { once } from 'node:events'
import { createServer, type RequestListener, type ServerOptions } from 'node:http'
import type { AddressInfo } from 'node:net'
import { StartupError } from './startup-error'

const SHUTDOWN_TIMEOUT_MS = 25_000
const IDLE_CHECK_INTERVAL_MS = 50
// Longer than a reverse proxy's default of 60 s, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000

export interface HttpServer {
  port: number
  /** Refuses new connections, and waits for the running requests. */
  stop: () => Promise<void>
}

export const startHttpServer = async (
  listener: RequestListener,
  { host, port }: { host: string; port: number },
  options?: ServerOptions,
): Promise<HttpServer> => {
  const server = createServer({ ...options, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener).listen(port, host)
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set PORT.`
        : `Cannot listen on ${host}:${port} (${error.code}). Correct HOST or PORT.`,
      { cause: error },
    )
  })

  const stop = async (): Promise<void> => {
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS)
    await once(server.close(), 'close')
    clearInterval(idleTimer)
    clearTimeout(deadlineTimer)
  }

  return { port: (server.address() as AddressInfo).port, stop }
}
