import { describe, expect, test } from '@jest/globals'
import { createBooking, createClient, createManager, createTestBusiness, signInUser } from '@rentlark/dev/testing'
import { createInvite, inviteMember, redeemInvite } from './support/members'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer()

describe('a client with no account', () => {
  test('is created from a name, and found by part of the name or phone number', async () => {
    const manager = await createManager(server)
    await manager.createMembership({ body: { name: 'Other' } })

    const client = await manager.createMembership({
      body: { name: 'Émile Zola', email: ' Emile@Example.TEST ', phone: '020 7946 0123' },
    })

    expect(client).toMatchObject({ role: 'client', userId: null, email: 'emile@example.test', onboarding: 'invited' })
    for (const search of ['EMILE z', '79460123']) {
      expect((await manager.listMemberships({ query: { search } })).data.map(({ id }) => id)).toEqual([client.id])
    }
  })

  test('loses its open invites when a manager corrects the email', async () => {
    const manager = await createManager(server)
    const nonMember = await signInUser(server)
    const { id: membershipId } = await manager.createMembership({
      body: { name: 'Walter', email: nonMember.user.email },
    })
    const invite = await createInvite(manager, { email: nonMember.user.email })

    await manager.updateMembership({ membershipId, body: { email: 'walter@example.test' } })

    await expect(redeemInvite(nonMember, invite)).rejects.toMatchObject({ status: 410 })
  })
})

describe('reading', () => {
  test('filters by role and onboarding state', async () => {
    const manager = await createManager(server)
    await createClient(server, manager, { name: 'Ada', onboarding: 'submitted' })
    await createClient(server, manager, { name: 'Ben' })
    const listNames = async (query: object) => (await manager.listMemberships({ query })).data.map(({ name }) => name)

    expect(await listNames({})).toEqual(['Ada', 'Ben', 'Maria Manager'])
    expect(await listNames({ role: 'client', sort: '-name' })).toEqual(['Ben', 'Ada'])
    expect(await listNames({ onboarding: 'submitted,rejected' })).toEqual(['Ada'])
  })

  test('gives a client only their own record', async () => {
    const manager = await createManager(server)
    const client = await createClient(server, manager)
    const { membershipId } = await createClient(server, manager)

    expect((await client.listMemberships()).data.map(({ id }) => id)).toEqual([client.membershipId])
    await expect(client.getMembership({ membershipId })).rejects.toMatchObject({ status: 404 })
    await expect(client.updateMembership({ membershipId, body: { name: 'X' } })).rejects.toMatchObject({ status: 404 })
  })
})

describe('updating', () => {
  test('lets only a manager change the legal name or date of birth after approval', async () => {
    const manager = await createManager(server)
    const client = await createClient(server, manager)
    const { membershipId } = client
    const identity = { legalName: 'Carl C. Client', dateOfBirth: '1990-02-03' }
    await manager.updateMembership({ membershipId, body: identity })

    for (const body of [{ legalName: 'Someone Else' }, { dateOfBirth: null }]) {
      await expect(client.updateMembership({ membershipId, body })).rejects.toMatchObject({
        status: 409,
        details: { reason: 'profile_locked' },
      })
    }
    expect(
      await client.updateMembership({ membershipId, body: { ...identity, address: '2 New Street' } }),
    ).toMatchObject({
      ...identity,
      address: '2 New Street',
      onboarding: 'approved',
    })
  })

  test.each([
    [{ email: 'other@example.test' }, { path: 'email', code: 'read_only' }],
    [{ dateOfBirth: '2199-01-01' }, { path: 'dateOfBirth', code: 'in_future' }],
  ])('returns 422 for %j', async (body, expectedIssue) => {
    const manager = await createManager(server)
    const { membershipId } = await createClient(server, manager)

    await expect(manager.updateMembership({ membershipId, body })).rejects.toMatchObject({
      status: 422,
      details: { issues: [expectedIssue] },
    })
  })

  test('ignores a role or an onboarding state in the body', async () => {
    const client = await createClient(server, await createManager(server), { onboarding: 'invited' })
    const body = { name: 'Carl', role: 'manager', onboarding: 'approved' }

    expect(await client.updateMembership({ membershipId: client.membershipId, body })).toMatchObject({
      role: 'client',
      onboarding: 'invited',
    })
  })

  test("finds a renamed client's bookings by the new name", async () => {
    const business = await createTestBusiness(server)
    const booking = await createBooking(business)

    await business.manager.updateMembership({ membershipId: booking.clientId, body: { name: 'Carla Novak' } })

    expect((await business.manager.listBookings({ query: { search: 'novak' } })).data).toMatchObject([
      { id: booking.id },
    ])
  })
})

describe('archiving a client', () => {
  test('is refused until the open bookings are closed, then ends access and keeps the history', async () => {
    const business = await createTestBusiness(server)
    const { manager, client } = business
    const { id: bookingId, clientId: membershipId } = await createBooking(business)
    await expect(manager.deleteMembership({ membershipId })).rejects.toMatchObject({ status: 409, code: 'item_in_use' })
    await manager.cancelBooking({ bookingId })

    await manager.deleteMembership({ membershipId })

    expect((await manager.listMemberships({ query: { role: 'client' } })).data).toEqual([])
    expect(await manager.getBooking({ bookingId })).toMatchObject({ clientName: 'Carl Client' })
    expect(await manager.getMembership({ membershipId })).toMatchObject({ archivedAt: expect.any(Number) })
    expect((await client.getAccount()).memberships).toEqual([])
    await expect(client.getBusiness()).rejects.toMatchObject({ status: 404 })
  })
})

describe('removing a manager', () => {
  test('ends their access and revokes only their open invites', async () => {
    const owner = await createManager(server)
    const otherManager = await inviteMember(server, owner, { role: 'manager' })
    const ownInvite = await createInvite(owner)
    await createInvite(otherManager, { role: 'manager' })

    await owner.deleteMembership({ membershipId: otherManager.membershipId })

    await expect(otherManager.getBusiness()).rejects.toMatchObject({ status: 404 })
    expect((await owner.listInvites({ query: { status: 'open' } })).data).toEqual([ownInvite])
  })

  test('is refused for the last manager', async () => {
    const manager = await createManager(server)

    await expect(manager.deleteMembership({ membershipId: manager.membershipId })).rejects.toMatchObject({
      status: 409,
      details: { reason: 'last_manager', businessName: 'Harbour Hire' },
    })
  })

  test('leaves one manager when all of them leave concurrently', async () => {
    const owner = await createManager(server)
    const otherManagers = await Promise.all([1, 2, 3].map(() => inviteMember(server, owner, { role: 'manager' })))

    const outcomes = await listOutcomes(
      [owner, ...otherManagers].map((manager) => manager.deleteMembership({ membershipId: manager.membershipId })),
    )

    expect(outcomes).toEqual(['invalid_transition', 'ok', 'ok', 'ok'])
  })
})
