import { afterAll, afterEach, beforeAll } from '@jest/globals'
import { startTestServer, type TestServer, type TestServerOptions } from '@rentlark/dev/testing'

/** Runs one server for the calling test file. The result is usable in hooks and tests, not at module level. */
export const setUpServer = (getOptions: () => TestServerOptions | Promise<TestServerOptions> = () => ({})) => {
  const server = {} as TestServer
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await getOptions()))
  }, 120_000)
  afterEach(() => {
    server.clock?.resetTime()
  })
  afterAll(() => server.stop?.(), 120_000)
  return server
}
