import { expect, test } from '@jest/globals'
import { createClient, createManager, createTestImage } from '@rentlark/dev/testing'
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

test('completes an offline queue entry once, although every cleanup job ran during its wait of 60 days', async () => {
  const client = await createClient(server, await createManager(server))
  const file = new Blob([new Uint8Array(await createTestImage())])
  const uploadImage = (entryId: string) =>
    client.uploadMedia({ query: { businessId: client.business.id }, file }, { idempotencyKey: `${entryId}-image` })
  const sendEntry = async (entryId: string) =>
    client.createDocument(
      { body: { clientId: client.membershipId, type: 'photo_id', imageKeys: [(await uploadImage(entryId)).key] } },
      { idempotencyKey: entryId },
    )
  const { key } = await uploadImage('interrupted')
  const { id } = await sendEntry('unacknowledged')

  server.clock.advanceTime(60 * DAY_MS)
  for (const name of ['deleteExpiredCredentials', 'deleteExpiredMedia', 'deleteExpiredRequests'] as const) {
    await server.runJob(name)
  }

  expect(await sendEntry('unacknowledged')).toMatchObject({ id })
  expect(await sendEntry('interrupted')).toMatchObject({ imageKeys: [key] })
  expect((await client.getMedia({ key })).byteLength).toBeGreaterThan(0)
})
