import { describe, expect, test } from '@jest/globals'
import {
  createBooking,
  createClient,
  createConfirmedBooking,
  createIssuedInvoice,
  createItem,
  createManager,
  createTestBusiness,
  signInUser,
  uploadTestImage,
} from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'
import { createInvite, inviteMember, redeemInvite } from './support/members'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer()

describe('updating', () => {
  test('changes only the fields sent', async () => {
    const account = await signInUser(server, { displayName: 'Ada' })

    await account.updateAccount({ body: { language: 'de', emailNotifications: false } })

    expect((await account.updateAccount({ body: {} })).user).toEqual({
      ...account.user,
      language: 'de',
      emailNotifications: false,
    })
  })

  test('passes the name and phone on to a business, and keeps a name that the business set', async () => {
    const manager = await createManager(server)
    const client = await createClient(server, manager)
    const { membershipId } = client

    await client.updateAccount({ body: { displayName: 'Carla', phone: '555 0100' } })
    expect(await manager.getMembership({ membershipId })).toMatchObject({ name: 'Carla', phone: '555 0100' })

    await manager.updateMembership({ membershipId, body: { name: 'Carla (Acme)', phone: '555 0199' } })
    await client.updateAccount({ body: { displayName: 'C.', phone: '555 0100' } })
    expect(await manager.getMembership({ membershipId })).toMatchObject({ name: 'Carla (Acme)', phone: '555 0199' })
  })
})

describe('deleting', () => {
  test('is refused with a confirmed or active booking, a balance or an open incident', async () => {
    const business = await createTestBusiness(server)
    const { manager, client } = business
    const expectRefusal = (reason: string) =>
      expect(client.deleteAccount()).rejects.toMatchObject({
        status: 409,
        details: { reason, businessName: 'Harbour Hire' },
      })

    const { id: bookingId } = await createConfirmedBooking(business)
    await expectRefusal('has_open_booking')
    await manager.startBooking({ bookingId })
    await expectRefusal('has_open_booking')

    const incident = await client.createIncident({
      body: {
        bookingId,
        type: 'damage',
        occurredAt: server.clock.getTime(),
        description: 'Scratch on the door',
        imageKeys: [],
      },
    })
    await manager.completeBooking({ bookingId })
    const invoice = await createIssuedInvoice(manager, { bookingId })
    await expectRefusal('has_balance')
    await manager.createPayment({ body: { invoiceId: invoice.id, amount: 15_000, method: 'cash' } })
    await expectRefusal('has_open_incident')

    await manager.updateIncident({ incidentId: incident.id, body: { status: 'closed' } })
    await client.deleteAccount()
  })

  test('removes the sign-in, profile and document images, cancels requests, and keeps issued invoices', async () => {
    const manager = await createManager(server)
    const client = await inviteMember(server, manager, { name: 'Zelda Zimmer', email: 'zelda@example.test' })
    const business = { manager, client, item: await createItem(manager, { dailyRate: 0 }) }
    const { membershipId } = client
    await client.updateMembership({
      membershipId,
      body: { legalName: 'Zelda Zimmer', dateOfBirth: '1990-02-03', address: '1 Zelda Road' },
    })
    await client.submitOnboarding({ membershipId, body: { termsVersion: 1 } })
    await manager.approveOnboarding({ membershipId })
    const key = await uploadTestImage(client)
    await client.createDocument({ body: { clientId: membershipId, type: 'photo_id', imageKeys: [key] } })
    const { id: bookingId } = await createBooking({ ...business, manager: client })
    const { id: invoiceId } = await createIssuedInvoice(manager, { bookingId })

    await client.deleteAccount()

    await expect(client.getAccount()).rejects.toMatchObject({ status: 401 })
    await expect(manager.getMedia({ key })).rejects.toMatchObject({ status: 404 })
    expect(await manager.getBooking({ bookingId })).toMatchObject({
      status: 'cancelled',
      clientName: 'Deleted account',
    })
    expect(await manager.getInvoice({ invoiceId })).toMatchObject({ status: 'paid', buyer: { name: 'Zelda Zimmer' } })
    expect((await (await signInUser(server, { email: 'zelda@example.test' })).getAccount()).memberships).toEqual([])
    for (const table of ['memberships', 'invites', 'bookings', 'audit_events', 'notifications']) {
      const { rows } = await server
        .createContext()
        .db.execute(sql`select * from ${sql.identifier(table)} as record where record::text ilike '%zelda%'`)
      expect(rows).toEqual([])
    }
  })

  test('leaves one manager when both managers of a business with clients delete their accounts at once', async () => {
    const owner = await createManager(server)
    const otherManager = await inviteMember(server, owner, { role: 'manager' })
    await owner.createMembership({ body: { name: 'Walter Walk-in' } })

    expect(await listOutcomes([owner.deleteAccount(), otherManager.deleteAccount()])).toEqual([
      'invalid_transition',
      'ok',
    ])
  })

  test('is allowed for the only member of a business, and revokes their invites', async () => {
    const manager = await createManager(server)
    const invite = await createInvite(manager)

    await manager.deleteAccount()

    await expect(redeemInvite(await signInUser(server), invite)).rejects.toMatchObject({ status: 410 })
  })
})
