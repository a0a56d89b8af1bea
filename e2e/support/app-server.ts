import { startAccountProvider } from '@rentlark/dev/account-provider'
import { findFreePort, startTestServer, type TestServer, type TestServerOptions } from '@rentlark/dev/testing'

/** Runs a server with an account provider of its own until `use` resolves. */
export const runAppServer = async (
  options: TestServerOptions,
  use: (server: TestServer) => Promise<void>,
): Promise<void> => {
  const port = await findFreePort()
  const provider = await startAccountProvider({ serverUrl: `http://127.0.0.1:${port}`, logins: [] })
  const server = await startTestServer({ ...options, port, config: { ...options.config, provider: provider.config } })
  await use(server)
  await Promise.all([server.stop(), provider.stop()])
}
