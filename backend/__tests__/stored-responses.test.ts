import { expect, test } from '@jest/globals'
import { createItem, createTestBusiness } from '@rentlark/dev/testing'
import { idempotencyKeys } from '../src/models/requests.model'
import { setUpServer } from './support/server'

const server = setUpServer()

test("deleting an account removes its profile from a manager's stored responses, and keeps the others", async () => {
  const { manager, client } = await createTestBusiness(server)
  const { membershipId } = client
  await manager.updateMembership({ membershipId, body: { dateOfBirth: '1990-01-31' } }, { idempotencyKey: 'profile' })
  await manager.deleteItem({ itemId: (await createItem(manager)).id }, { idempotencyKey: 'item' })

  await client.deleteAccount()

  expect(await server.createContext().db.select().from(idempotencyKeys)).toMatchObject([{ key: 'item' }])
})
