import { expect, test } from '@jest/globals'
import {
  createKeyCaller,
  createManager,
  createTestBusiness,
  loadMember,
  signInUser,
  uploadTestImage,
} from '@rentlark/dev/testing'
import { dumpDatabase } from './support/database-dump'
import { createInvite, inviteMember } from './support/members'
import { setUpServer } from './support/server'

const server = setUpServer()

const ITEM = { name: 'Drill', category: 'Tools', dailyRate: 1200 }
const FORBIDDEN = { status: 403, code: 'forbidden' }
const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' }

test('shows the secret once, and stores it nowhere', async () => {
  const manager = await createManager(server)
  const createKey = () =>
    manager.createApiKey({ body: { name: 'Website', scope: 'read' } }, { idempotencyKey: 'key-1' })

  const { secret, ...apiKey } = await createKey()

  expect(secret).toMatch(/^rlk_[\dA-Za-z]{40}$/)
  expect(apiKey).toMatchObject({ scope: 'read', creatorName: 'Maria Manager', secretSuffix: secret?.slice(-4) })
  expect(await createKey()).toEqual({ ...apiKey, secret: null })
  expect((await manager.listApiKeys()).data).toEqual([apiKey])
  const dump = await dumpDatabase(server)
  expect(dump).toContain(apiKey.id)
  expect(dump).not.toContain(secret?.slice(4, -4))
})

test('records the last use to the minute', async () => {
  const manager = await createManager(server)
  const caller = await createKeyCaller(server, manager, 'read')
  const getLastUse = async () => (await manager.listApiKeys()).data[0]?.lastUsedAt
  expect(await getLastUse()).toBeNull()

  await caller.listItems()
  const firstUse = await getLastUse()
  await caller.listItems()
  expect(await getLastUse()).toBe(firstUse)

  server.clock.advanceTime(60_000)
  await caller.listItems()
  expect(await getLastUse()).toBeGreaterThanOrEqual((firstUse ?? NaN) + 60_000)
})

test('names the key in audit events, also after its revocation', async () => {
  const manager = await createManager(server)
  const { apiKeyId, ...caller } = await createKeyCaller(server, manager, 'write')
  await caller.createItem({ body: ITEM })

  await manager.revokeApiKey({ apiKeyId })

  await expect(caller.listItems()).rejects.toMatchObject(UNAUTHENTICATED)
  await expect(manager.revokeApiKey({ apiKeyId })).rejects.toMatchObject({ status: 404 })
  expect((await manager.listApiKeys()).data).toEqual([])
  expect((await manager.listAuditEvents({ query: { apiKeyId } })).data).toMatchObject([
    { apiKeyName: 'Website', actorName: 'Maria Manager', recordLabel: 'Drill', action: 'created' },
  ])
})

test("does not reach its creator's other business, images included", async () => {
  const manager = await createManager(server)
  const account = await signInUser(server, { email: manager.user.email })
  const { id: businessId } = await account.createBusiness({
    body: { name: 'Second', currency: 'EUR', timeZone: 'UTC' },
  })
  const foreignKey = await uploadTestImage(await loadMember(account, businessId))
  const caller = await createKeyCaller(server, manager, 'write')

  const response = await fetch(`${server.url}/api/businesses/${businessId}/items`, {
    headers: { Authorization: `Bearer ${caller.token}` },
  })

  expect(response.status).toBe(404)
  await expect(caller.getMedia({ key: foreignKey })).rejects.toMatchObject({ status: 404 })
  expect((await caller.getMedia({ key: await uploadTestImage(manager) })).byteLength).toBeGreaterThan(0)
})

test('cannot create access that would outlast it', async () => {
  const { manager, client } = await createTestBusiness(server)
  const otherManager = await inviteMember(server, manager, { role: 'manager' })
  const { id: inviteId } = await createInvite(manager, { role: 'manager' })
  const caller = await createKeyCaller(server, manager, 'write')
  const invitee = { name: 'Ivy', email: 'ivy@example.test' }

  for (const sendRequest of [
    () => caller.createApiKey({ body: { name: 'Copy', scope: 'write' } }),
    () => caller.createCalendarFeed({ body: { name: 'Copy' } }),
    () => caller.createInvite({ body: { ...invitee, role: 'manager' } }),
    () => caller.resendInvite({ inviteId }),
    () => caller.deleteMembership({ membershipId: otherManager.membershipId }),
    () => caller.getAccount(),
    () => caller.deleteAccount(),
    async () => (await createKeyCaller(server, manager, 'read')).listInvites(),
  ]) {
    await expect(sendRequest()).rejects.toMatchObject(FORBIDDEN)
  }
  await expect(caller.createInvite({ body: invitee })).resolves.toMatchObject({ role: 'client' })
  await expect(caller.deleteMembership({ membershipId: client.membershipId })).resolves.toBeUndefined()
})

test('is not accepted as the session cookie', async () => {
  const manager = await createManager(server)
  const { token } = await createKeyCaller(server, manager, 'read')

  const response = await fetch(`${server.url}/api/businesses/${manager.business.id}`, {
    headers: { Cookie: `rentlark_session=${token}` },
  })

  expect(response.status).toBe(401)
})

test('keeps the idempotency keys of two API keys apart', async () => {
  const manager = await createManager(server)
  const callers = [await createKeyCaller(server, manager, 'write'), await createKeyCaller(server, manager, 'write')]

  for (const caller of [...callers, ...callers]) {
    await caller.createItem({ body: ITEM }, { idempotencyKey: 'order-1' })
  }

  expect((await manager.listItems()).data).toHaveLength(2)
})

test.each(['removal', 'account deletion'])("stops keys and feeds at their creator's %s", async (cause) => {
  const manager = await createManager(server)
  const otherManager = await inviteMember(server, manager, { role: 'manager' })
  const remainingCaller = await createKeyCaller(server, manager, 'read')
  const caller = await createKeyCaller(server, otherManager, 'write')
  const feedUrl = (await otherManager.createCalendarFeed({ body: { name: 'Bookings' } })).url ?? ''
  expect((await fetch(feedUrl)).status).toBe(200)

  await (cause === 'removal'
    ? manager.deleteMembership({ membershipId: otherManager.membershipId })
    : otherManager.deleteAccount())
  await inviteMember(server, manager, { role: 'manager', email: otherManager.user.email })

  await expect(caller.listItems()).rejects.toMatchObject(UNAUTHENTICATED)
  expect((await fetch(feedUrl)).status).toBe(404)
  expect((await manager.listApiKeys()).data).toMatchObject([{ id: remainingCaller.apiKeyId }])
  expect((await manager.listCalendarFeeds()).data).toEqual([])
})

test('refuses the 51st key', async () => {
  const manager = await createManager(server)
  await Promise.all(Array.from({ length: 50 }, () => createKeyCaller(server, manager, 'read')))

  await expect(createKeyCaller(server, manager, 'read')).rejects.toMatchObject({
    status: 422,
    details: { issues: [{ code: 'too_many', limit: 50 }] },
  })
})
