import { expect, test } from '@jest/globals'
import { createManager } from '@rentlark/dev/testing'
import { DAY_MS } from '@rentlark/domain'
import { idempotencyKeys, rateLimits } from '../src/models/requests.model'
import { setUpServer } from './support/server'

const server = setUpServer()

test('deletes a rate-limit counter after its period, and an idempotency key after 90 days', async () => {
  const manager = await createManager(server)
  const { db } = server.createContext()
  await manager.createInvite({ body: { name: 'Ivy', email: 'ivy@example.test' } }, { idempotencyKey: 'invite-ivy' })
  const countRowsAfter = async (dayCount: number) => {
    server.clock.advanceTime(dayCount * DAY_MS)
    await server.runJob('deleteExpiredRequests')
    return { counterCount: await db.$count(rateLimits), keyCount: await db.$count(idempotencyKeys) }
  }

  expect(await countRowsAfter(0)).toEqual({ counterCount: 1, keyCount: 1 })
  expect(await countRowsAfter(89)).toEqual({ counterCount: 0, keyCount: 1 })
  expect(await countRowsAfter(1)).toEqual({ counterCount: 0, keyCount: 0 })
})
