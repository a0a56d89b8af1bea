import { randomInt } from 'node:crypto'
import { startHttpServer } from '@rentlark/backend/setup/http-server'

/** Returns a free loopback port below the ephemeral range, so that no outgoing connection takes it before its use. */
export const findFreePort = async (): Promise<number> => {
  const probe = await startHttpServer(() => undefined, { host: '127.0.0.1', port: randomInt(11_000, 32_000) }).catch(
    () => null,
  )
  await probe?.stop()
  return probe?.port ?? findFreePort()
}
