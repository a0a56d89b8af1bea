import { beforeEach, describe, expect, test } from '@jest/globals'
import {
  createApprovedDocument,
  createBooking,
  createClient,
  createConfirmedBooking,
  createItem,
  createTestBusiness,
} from '@rentlark/dev/testing'
import { listNotificationTypes } from './support/notifications'
import { setUpServer } from './support/server'

const server = setUpServer()
const DATES = { start: '2026-05-20', end: '2026-05-23' }

beforeEach(() => {
  server.clock.setTime('2026-05-10T12:00:00Z')
})

describe('prices', () => {
  test('acceptance check 5: 3 days at 50.00 with a per-day service at 10.00 cost 180.00', async () => {
    const business = await createTestBusiness(server)
    const service = await business.manager.createService({ body: { name: 'Cover', price: 1000, per: 'day' } })

    const { id } = await createBooking(business, { ...DATES, services: [{ serviceId: service.id, qty: 1 }] })

    expect(await business.client.getBooking({ bookingId: id })).toMatchObject({
      number: 1001,
      status: 'requested',
      itemId: business.item.id,
      subtotal: 18000,
      unbilledAmount: 18000,
      priceLines: [
        { label: 'Transit van', dayCount: 3, amount: 15000 },
        { label: 'Cover', dayCount: 3, amount: 3000 },
      ],
    })
  })

  test('quotes price, deposit, conflicts and eligibility without storing anything', async () => {
    const business = await createTestBusiness(server)
    const { manager, client } = business
    const chairs = await createItem(manager, { name: 'Chair', dailyRate: 150, deposit: 200, stockQuantity: 100 })
    await createConfirmedBooking(business, { ...DATES, items: [{ itemId: chairs.id, qty: 70 }] })
    const body = { ...DATES, items: [{ itemId: chairs.id, qty: 40 }] }

    expect(await manager.quoteBooking({ body })).toMatchObject({
      subtotal: 18000,
      deposit: 8000,
      eligibility: null,
      conflicts: [{ requestedQuantity: 40, availableQuantity: 30, bookings: [{ bookingNumber: 1001 }] }],
    })
    const clientQuote = await client.quoteBooking({ body })
    expect(clientQuote.eligibility).toMatchObject({ isEligible: true })
    expect(clientQuote.conflicts[0]).not.toHaveProperty('bookings')
    expect((await manager.listBookings({})).data).toHaveLength(1)
  })
})

describe('input', () => {
  test('takes itemId in place of items', async () => {
    const business = await createTestBusiness(server)

    const booking = await createBooking(business, { items: undefined, itemId: business.item.id })

    expect(booking.items).toMatchObject([{ itemId: business.item.id, qty: 1 }])
  })

  test.each([
    [{ items: undefined }, { path: 'items', code: 'required' }],
    [{ clientId: undefined }, { path: 'clientId', code: 'required' }],
    [
      { start: '2026-05-20', end: '2026-05-19' },
      { path: 'end', code: 'end_before_start' },
    ],
    [
      { start: '2026-05-20', end: '2036-05-21' },
      { path: 'end', code: 'range_too_long' },
    ],
  ])('returns 422 for %p', async (fields, expectedIssue) => {
    await expect(createBooking(await createTestBusiness(server), fields)).rejects.toMatchObject({
      status: 422,
      details: { issues: [expectedIssue] },
    })
  })

  test('accepts a subtotal of 10^13 minor units and refuses a larger one', async () => {
    const business = await createTestBusiness(server)
    const item = await createItem(business.manager, { dailyRate: 10 ** 13 })

    expect(await createBooking({ ...business, item }, { start: DATES.start, end: DATES.start })).toMatchObject({
      subtotal: 10 ** 13,
    })
    await expect(createBooking({ ...business, item })).rejects.toMatchObject({
      details: { issues: [{ code: 'amount_too_large', limit: 10 ** 13 }] },
    })
  })

  test('returns 404 for a client, item or service of another business, and for a manager as the client', async () => {
    const [business, other] = await Promise.all([createTestBusiness(server), createTestBusiness(server)])
    const service = await other.manager.createService({ body: { name: 'Cover', price: 1000, per: 'day' } })

    for (const fields of [
      { clientId: other.client.membershipId },
      { clientId: business.manager.membershipId },
      { items: [{ itemId: other.item.id }] },
      { services: [{ serviceId: service.id }] },
    ]) {
      await expect(createBooking(business, fields)).rejects.toMatchObject({ status: 404 })
    }
  })

  test.each(['maintenance', 'retired'] as const)('refuses an item in status %s', async (status) => {
    const business = await createTestBusiness(server)
    const itemId = business.item.id
    await business.manager.updateItem({ itemId, body: { status } })

    await expect(createBooking(business)).rejects.toMatchObject({ code: 'item_unavailable' })
    expect(await business.manager.quoteBooking({ body: { ...DATES, itemId } })).toMatchObject({
      unavailableItems: [{ name: 'Transit van', status }],
    })
  })
})

describe('a client', () => {
  test('requests a booking for themselves, which notifies the managers', async () => {
    const { manager, client, item } = await createTestBusiness(server)

    const booking = await client.createBooking({ body: { ...DATES, itemId: item.id, internalNotes: 'Free of charge' } })

    expect(await manager.getBooking({ bookingId: booking.id })).toMatchObject({
      clientId: client.membershipId,
      status: 'requested',
      internalNotes: '',
    })
    expect(await listNotificationTypes(manager)).toEqual(['booking_requested'])
  })

  test('can neither confirm, nor book for another client', async () => {
    const { manager, client, item } = await createTestBusiness(server)
    const { membershipId: clientId } = await createClient(server, manager)
    const body = { ...DATES, itemId: item.id }

    await expect(client.createBooking({ body: { ...body, confirm: true } })).rejects.toMatchObject({ status: 403 })
    await expect(client.createBooking({ body: { ...body, clientId } })).rejects.toMatchObject({ status: 404 })
    await expect(client.quoteBooking({ body: { ...body, clientId } })).rejects.toMatchObject({ status: 404 })
  })

  test('starts today or later in the time zone of the business, while a manager may enter past dates', async () => {
    // It is already 11 May in Kiritimati.
    const business = await createTestBusiness(server, { timeZone: 'Pacific/Kiritimati' })
    const requestBooking = (start: string) =>
      business.client.createBooking({ body: { ...DATES, start, itemId: business.item.id } })

    await expect(requestBooking('2026-05-10')).rejects.toMatchObject({
      details: { issues: [{ path: 'start', code: 'in_past' }] },
    })
    expect(await requestBooking('2026-05-11')).toMatchObject({ start: '2026-05-11' })
    expect(await createBooking(business, { start: '2020-01-01', end: '2020-01-02' })).toMatchObject({ subtotal: 5000 })
  })

  test('never receives internalNotes or the bookings of another client', async () => {
    const business = await createTestBusiness(server)
    const { manager, client } = business
    const otherClient = await createClient(server, manager)
    const { id: bookingId } = await createBooking(business, { notes: 'Gate 4', internalNotes: 'Slow payer' })

    const responses = [
      await client.getBooking({ bookingId }),
      await client.listBookings({}),
      await client.requestBookingChange({ bookingId, body: DATES }),
      await client.cancelBooking({ bookingId }),
    ]

    expect(responses[0]).toMatchObject({ notes: 'Gate 4' })
    expect(JSON.stringify(responses)).not.toMatch(/Slow payer|internalNotes/)
    expect((await client.listBookings({ query: { search: 'Slow payer' } })).data).toEqual([])
    expect((await otherClient.listBookings({ query: { clientId: client.membershipId } })).data).toEqual([])
    await expect(otherClient.getBooking({ bookingId })).rejects.toMatchObject({ status: 404 })
    await expect(otherClient.quoteBooking({ body: { ...DATES, bookingId } })).rejects.toMatchObject({ status: 404 })
  })
})

describe('eligibility', () => {
  test('refuses a booking of either role, and lists what is missing', async () => {
    const business = await createTestBusiness(server, { industryAddon: 'vehicles' })
    const client = await createClient(server, business.manager, { onboarding: 'submitted' })
    const expectedError = {
      code: 'client_not_eligible',
      details: {
        eligibility: { isOnboardingApproved: false, missingDocuments: [{ type: 'driving_licence', state: 'missing' }] },
      },
    }

    await expect(createBooking({ ...business, client })).rejects.toMatchObject(expectedError)
    await expect(client.createBooking({ body: { ...DATES, itemId: business.item.id } })).rejects.toMatchObject(
      expectedError,
    )
  })

  test('warns of a document that expires during the rental, and then refuses Confirm, Start and extensions', async () => {
    const business = await createTestBusiness(server, { industryAddon: 'vehicles' })
    const { manager, client } = business
    await createApprovedDocument(manager, {
      clientId: client.membershipId,
      type: 'driving_licence',
      expiry: '2026-05-15',
    })
    const request = await createBooking(business)
    const { id: bookingId } = await createConfirmedBooking(business, DATES)
    const extension = { ...DATES, end: '2026-05-24' }
    const { pendingChange } = await client.requestBookingChange({ bookingId, body: extension })
    expect(await manager.getBooking({ bookingId })).toMatchObject({
      eligibility: { isEligible: true },
      documentWarnings: [{ type: 'driving_licence', expiry: '2026-05-15' }],
    })

    server.clock.setTime('2026-05-16T12:00:00Z')

    for (const sendRequest of [
      () => manager.confirmBooking({ bookingId: request.id }),
      () => manager.startBooking({ bookingId }),
      () => manager.updateBooking({ bookingId, body: extension }),
      () => manager.approveBookingChange({ bookingId, body: { changeId: pendingChange?.id ?? '' } }),
      () => client.requestBookingChange({ bookingId, body: extension }),
    ]) {
      await expect(sendRequest()).rejects.toMatchObject({ code: 'client_not_eligible' })
    }
    expect(await manager.updateBooking({ bookingId, body: { end: '2026-05-22' } })).toMatchObject({ subtotal: 10000 })
  })
})
