import { describe, expect, test } from '@jest/globals'
import { createClient, createDocument, createManager, createTestEmail, uploadTestImage } from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()
const NOT_FOUND = { status: 404, code: 'not_found' }

const createMembers = async () => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  return { manager, client: await createClient(server, manager) }
}

describe('createDocument', () => {
  test("stores a client's document as pending, and notifies the manager", async () => {
    const { manager, client } = await createMembers()
    const imageKeys = [await uploadTestImage(client), await uploadTestImage(client)]

    const document = await createDocument(client, { expiry: '2131-05-01', imageKeys })

    expect(document).toMatchObject({
      clientId: client.membershipId,
      clientName: 'Carl Client',
      type: 'driving_licence',
      expiry: '2131-05-01',
      imageKeys,
      status: 'pending',
      reason: null,
    })
    expect(await manager.getDocument({ documentId: document.id })).toEqual(document)
    expect((await manager.listNotifications({})).data).toMatchObject([
      { type: 'document_submitted', recordId: document.id },
    ])
  })

  test('returns 404 for another client, a manager, or a client of another business', async () => {
    const { manager, client } = await createMembers()
    const otherClient = await createClient(server, manager)
    const otherManager = await createManager(server)

    await expect(createDocument(client, { clientId: otherClient.membershipId })).rejects.toMatchObject(NOT_FOUND)
    await expect(createDocument(manager)).rejects.toMatchObject(NOT_FOUND)
    await expect(createDocument(otherManager, { clientId: client.membershipId })).rejects.toMatchObject(NOT_FOUND)
  })

  test("returns 404 and stores nothing for another member's image key", async () => {
    const { manager, client } = await createMembers()
    const imageKeys = [await uploadTestImage(manager)]

    await expect(createDocument(client, { imageKeys })).rejects.toMatchObject(NOT_FOUND)
    expect((await manager.listDocuments({})).data).toEqual([])
  })

  test.each([0, 5])('returns 422 for %i images', async (imageCount) => {
    const { client } = await createMembers()
    const imageKeys = Array.from({ length: imageCount }, () => crypto.randomUUID())

    await expect(createDocument(client, { imageKeys })).rejects.toMatchObject({
      status: 422,
      details: { issues: [{ path: 'imageKeys' }] },
    })
  })
})

describe('review', () => {
  test.each([
    [{}, '2131-05-01'],
    [{ expiry: '2131-01-05' }, '2131-01-05'],
    [{ expiry: null }, null],
  ])('approval with body %j stores expiry %s', async (body, expectedExpiry) => {
    const { manager, client } = await createMembers()
    const { id: documentId } = await createDocument(client, { expiry: '2131-05-01' })

    const document = await manager.approveDocument({ documentId, body })

    expect(document).toMatchObject({ status: 'approved', expiry: expectedExpiry })
    expect(await client.getDocument({ documentId })).toEqual(document)
  })

  test('rejection requires a reason, which the client can read', async () => {
    const { manager, client } = await createMembers()
    const { id: documentId } = await createDocument(client)

    await expect(manager.rejectDocument({ documentId, body: { reason: ' ' } })).rejects.toMatchObject({ status: 422 })
    await manager.rejectDocument({ documentId, body: { reason: 'Blurred' } })

    expect(await client.getDocument({ documentId })).toMatchObject({ status: 'rejected', reason: 'Blurred' })
  })

  test('an original that a manager has checked needs no image, and its walk-in client gets no approval mail', async () => {
    const { manager } = await createMembers()
    const email = createTestEmail()
    const { id: clientId } = await manager.createMembership({ body: { name: 'Walt Inman', email } })

    await manager.approveOnboarding({ membershipId: clientId })
    const { id: documentId } = await createDocument(manager, { clientId, approve: true, imageKeys: [] })

    expect((await manager.getMembership({ membershipId: clientId })).eligibility.isEligible).toBe(true)
    await manager.rejectDocument({ documentId, body: { reason: 'Revoked' } })
    expect((await server.takeMail(email)).subject).toBe('Driving licence rejected')
  })

  test('rejection of an approved renewal makes the previous document count again', async () => {
    const { manager, client } = await createMembers()
    const fields = { clientId: client.membershipId, approve: true }
    await createDocument(manager, { ...fields, expiry: '2020-05-01' })
    const { id: documentId } = await createDocument(manager, { ...fields, expiry: '2131-05-01' })
    await server.runJob('markRenewedDocuments')
    expect((await manager.listCompliance({})).data).toEqual([])

    await manager.rejectDocument({ documentId, body: { reason: 'Not your licence' } })

    expect((await manager.listCompliance({})).data).toMatchObject([{ state: 'expired', expiry: '2020-05-01' }])
    await expect(manager.approveDocument({ documentId, body: {} })).rejects.toMatchObject({
      code: 'invalid_transition',
    })
  })

  test("an archived client's pending document leaves the review queue, and stays on their record", async () => {
    const { manager, client } = await createMembers()
    await createDocument(client)
    await createDocument(await createClient(server, manager, { name: 'Zoë Müller' }))

    await manager.deleteMembership({ membershipId: client.membershipId })

    expect(await manager.getDashboard()).toMatchObject({ pendingDocumentCount: 1 })
    expect(await manager.listDocuments({ query: { status: 'pending', includeTotal: true } })).toMatchObject({
      data: [{ clientName: 'Zoë Müller' }],
      totalCount: 1,
    })
    expect((await manager.listDocuments({ query: { clientId: client.membershipId } })).data).toHaveLength(1)
  })

  test('accepts one of two concurrent approvals', async () => {
    const { manager, client } = await createMembers()
    const { id: documentId } = await createDocument(client)

    const results = await Promise.allSettled([
      manager.approveDocument({ documentId, body: {} }),
      manager.approveDocument({ documentId, body: { expiry: '2131-05-01' } }),
    ])

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 409, code: 'invalid_transition' } },
    ])
    expect((await client.listNotifications({})).data).toHaveLength(1)
  })
})

test('filters and searches documents, and shows a client only their own', async () => {
  const { manager, client } = await createMembers()
  const otherClient = await createClient(server, manager, { name: 'Zoë Müller' })
  const licence = await createDocument(client)
  const permit = await createDocument(manager, { clientId: otherClient.membershipId, type: 'Boat permit' })
  await manager.approveDocument({ documentId: permit.id, body: {} })
  const listIds = async (query = {}, member = manager) =>
    (await member.listDocuments({ query })).data.map(({ id }) => id)

  expect(await listIds()).toEqual([permit.id, licence.id])
  expect(await listIds({ status: 'pending' })).toEqual([licence.id])
  expect(await listIds({ type: 'Driving Licence' })).toEqual([licence.id])
  expect(await listIds({ search: 'driving lic' })).toEqual([licence.id])
  expect(await listIds({ search: 'zoe mull' })).toEqual([permit.id])
  expect(await listIds({}, client)).toEqual([licence.id])
  expect(await listIds({ search: 'zoe' }, client)).toEqual([])
  await expect(client.getDocument({ documentId: permit.id })).rejects.toMatchObject(NOT_FOUND)
})
