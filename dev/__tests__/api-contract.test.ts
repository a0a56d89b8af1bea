import { describe, expect, test } from '@jest/globals'
import { bindBusiness, createHttpApi } from '@rentlark/app-core/api'
import {
  createSampleBusiness,
  InMemoryRentalApi,
  signInNewUser,
  type SampleBusiness,
} from '@rentlark/dev/in-memory-api'
import { createFakePaymentGateway, createInMemoryCardProcessor } from '@rentlark/dev/payment-gateway'
import { createTestImage } from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import { setUpServer } from '../../backend/__tests__/support/server'

const processor = createInMemoryCardProcessor()
const server = setUpServer(() => ({ createAdapters: () => ({ cardProcessor: processor }) }))
const file = new Blob([new Uint8Array(await createTestImage())], { type: 'image/jpeg' })

const realBackend = {
  processor,
  createApi: (options: object) => createHttpApi({ serverUrl: server.url, ...options }),
  readEmailCode: async (email: string) => /\d{8}/.exec((await server.takeMail(email)).text!)![0],
}

const issueInvoice = async ({ manager, service, createBooking }: SampleBusiness) => {
  const { id: bookingId } = await createBooking(10, 13, { services: [{ serviceId: service.id }], confirm: true })
  return manager.issueInvoice({ invoiceId: (await manager.createInvoice({ body: { bookingId } })).id })
}

describe.each([
  ['the real server', realBackend],
  ['InMemoryRentalApi', new InMemoryRentalApi()],
])('%s', (_name, backend) => {
  const inviteClient = async ({ manager, business }: SampleBusiness) => {
    const client = bindBusiness(await signInNewUser(backend), business.id)
    const { code } = await manager.createInvite({ body: { name: 'Nina Newcomer', email: 'nina@example.test' } })
    return { client, code, membership: await client.redeemInvite({ body: { code } }) }
  }

  test('signs in with an email code, creates a business with zero counts, and signs out', async () => {
    const owner = await signInNewUser(backend)
    const body = { name: 'Harbour Hire', currency: 'eur', timeZone: 'Europe/Berlin' }
    await expect(
      owner.createSession({ body: { grantType: 'email_code', email: 'other@example.test', code: '00000000' } }),
    ).rejects.toMatchObject({ status: 401 })
    await expect(owner.createBusiness({ body: { ...body, name: 'H' } })).rejects.toMatchObject({
      status: 422,
      details: { issues: [{ path: 'name', code: 'too_short' }] },
    })

    const { id: businessId, ...business } = await owner.createBusiness({ body })

    expect(business).toMatchObject({
      currency: 'EUR',
      industryAddon: 'none',
      requiredDocTypes: [],
      paymentTermDays: 14,
      termsVersion: 1,
    })
    expect((await owner.getAccount()).memberships).toMatchObject([
      { businessId, businessName: 'Harbour Hire', role: 'manager' },
    ])
    const { setup, ...counts } = await owner.getDashboard({ businessId })
    expect([new Set(Object.values(counts)), new Set(Object.values(setup))]).toEqual([new Set([0]), new Set([false])])
    await owner.deleteSession()
    await expect(owner.getAccount()).rejects.toMatchObject({ status: 401 })
  })

  test('takes an invited client through onboarding, and blocks their bookings while the licence is expired', async () => {
    const sample = await createSampleBusiness(backend, file)
    const { manager, business } = sample
    const { client, code, membership } = await inviteClient(sample)
    const membershipId = membership.id
    const submitOnboarding = () => client.submitOnboarding({ membershipId, body: { termsVersion: 1 } })
    expect(membership).toMatchObject({ role: 'client', name: 'Nina Newcomer', onboarding: 'invited' })
    await expect(sample.client.redeemInvite({ body: { code } })).rejects.toMatchObject({ status: 410 })

    expect(
      await client.updateMembership({
        membershipId,
        body: { legalName: 'Nina N', dateOfBirth: '1990-01-31', address: '1 Quay' },
      }),
    ).toMatchObject({ onboarding: 'in_progress' })
    await expect(submitOnboarding()).rejects.toMatchObject({ status: 409, details: { reason: 'documents_missing' } })
    const { key } = await client.uploadMedia({ query: { businessId: business.id }, file })
    const document = await client.createDocument({
      body: { clientId: membershipId, type: 'driving_licence', expiry: addDays(business.today, -1), imageKeys: [key] },
    })
    await submitOnboarding()
    expect(await manager.getDashboard()).toMatchObject({ pendingDocumentCount: 1, submittedOnboardingCount: 1 })
    await manager.approveDocument({ documentId: document.id })
    await manager.approveOnboarding({ membershipId })

    expect((await manager.listCompliance()).data).toMatchObject([
      { clientId: membershipId, documentType: 'driving_licence', state: 'expired' },
    ])
    await expect(sample.createBooking(1, 2, { clientId: membershipId })).rejects.toMatchObject({
      code: 'client_not_eligible',
      details: { eligibility: { missingDocuments: [{ type: 'driving_licence', state: 'expired' }] } },
    })
  })

  test('refuses an overlap, allows the changeover day, and reports the free days', async () => {
    const { manager, business, item, createBooking } = await createSampleBusiness(backend, file)
    const first = await createBooking(11, 15, { confirm: true })
    const { id: bookingId } = await createBooking(14, 16)

    await expect(manager.confirmBooking({ bookingId })).rejects.toMatchObject({
      code: 'booking_conflict',
      details: {
        conflicts: [{ itemId: item.id, nextFreeRange: { start: first.end }, bookings: [{ bookingNumber: 1001 }] }],
      },
    })
    await manager.updateBooking({ bookingId, body: { start: first.end } })

    expect(await manager.confirmBooking({ bookingId })).toMatchObject({ status: 'confirmed', subtotal: 5000 })
    const { data } = await manager.listAvailability({
      query: { start: addDays(business.today, 10), end: addDays(business.today, 17) },
    })
    expect(data[0]!.days.map(({ availableQuantity }) => availableQuantity)).toEqual([1, 0, 0, 0, 0, 0, 1])
    await expect(manager.deleteItem({ itemId: item.id })).rejects.toMatchObject({ code: 'item_in_use' })
    await manager.updateItem({ itemId: item.id, body: { status: 'maintenance' } })
    await expect(createBooking(20, 21)).rejects.toMatchObject({ code: 'item_unavailable' })
  })

  test('runs a rental with a change, a report and an inspection, at its stored price', async () => {
    const { manager, client, business, item, createBooking } = await createSampleBusiness(backend, file)
    const { id: bookingId, start } = await createBooking(0, 3, { confirm: true })
    await manager.updateItem({ itemId: item.id, body: { dailyRate: 7000 } })
    await expect(client.cancelBooking({ bookingId })).rejects.toMatchObject({
      details: { reason: 'cancellation_too_late' },
    })
    expect(await manager.getDashboard()).toMatchObject({ pickupCount: 1, unbilledBookingCount: 0 })
    await manager.startBooking({ bookingId })

    const { pendingChange } = await client.requestBookingChange({ bookingId, body: { start, end: addDays(start, 4) } })
    await expect(manager.approveBookingChange({ bookingId, body: { changeId: bookingId } })).rejects.toMatchObject({
      code: 'stale_change',
    })
    await manager.approveBookingChange({ bookingId, body: { changeId: pendingChange!.id } })
    const { key } = await client.uploadMedia({ query: { businessId: business.id }, file })
    const body = {
      bookingId,
      type: 'damage' as const,
      occurredAt: Date.now(),
      description: 'Dent in the rear door',
      imageKeys: [key],
    }
    await Promise.all([1, 2].map(() => client.createIncident({ body }, { idempotencyKey: 'entry-1' })))
    const inspection = await client.createInspection({
      body: { bookingId, checklist: [{ label: 'tyres', result: 'issue' }], reading: 1250 },
    })

    expect(await manager.completeBooking({ bookingId })).toMatchObject({
      status: 'completed',
      subtotal: 20_000,
      pendingChange: null,
    })
    expect((await manager.listIncidents({ query: { status: 'open' } })).data).toMatchObject([
      { itemName: 'Transit van', imageKeys: [key] },
    ])
    expect([inspection.previousReading, (await manager.getItem({ itemId: item.id })).attrs]).toEqual([
      1000,
      { odometer: '1250' },
    ])
    expect(await manager.getDashboard()).toMatchObject({
      pickupCount: 0,
      unbilledBookingCount: 1,
      openIncidentCount: 1,
    })
    await expect(manager.startBooking({ bookingId })).rejects.toMatchObject({ code: 'invalid_transition' })
  })

  test('invoices a booking once, and takes payments up to its total', async () => {
    const sample = await createSampleBusiness(backend, file)
    const { manager, client } = sample
    const { id: invoiceId, bookingId, ...invoice } = await issueInvoice(sample)
    expect(invoice).toMatchObject({
      number: 'INV-0001',
      status: 'issued',
      total: 18_000,
      lines: [{ amount: 15_000 }, { amount: 3000 }],
    })
    await expect(manager.createInvoice({ body: { bookingId } })).rejects.toMatchObject({ code: 'nothing_to_invoice' })

    await manager.createPayment({ body: { invoiceId, amount: 8000, method: 'cash' } })
    await expect(manager.createPayment({ body: { invoiceId, amount: 10_001, method: 'cash' } })).rejects.toMatchObject({
      code: 'amount_exceeds_balance',
    })
    await expect(manager.voidInvoice({ invoiceId })).rejects.toMatchObject({ code: 'invalid_transition' })
    const { id: paymentId } = await client.createPayment({ body: { invoiceId, amount: 10_000, method: 'transfer' } })
    expect(await client.getInvoice({ invoiceId })).toMatchObject({ status: 'part_paid', balance: 10_000 })
    await manager.confirmPayment({ paymentId })

    expect(await client.getBooking({ bookingId })).toMatchObject({
      billedAmount: 18_000,
      paidAmount: 18_000,
      unbilledAmount: 0,
    })
  })

  test.each([
    { balance: 17_000, result: 'succeeded', expectedBalance: 0 },
    { balance: 17_002, result: 'declined', expectedBalance: 17_002 },
    { balance: 17_003, result: 'cancelled', expectedBalance: 17_003 },
  ])('FakePaymentGateway reports $result for a balance of $balance', async ({ balance, result, expectedBalance }) => {
    const sample = await createSampleBusiness(backend, file)
    const { id: invoiceId, total } = await issueInvoice(sample)
    await sample.manager.createPayment({ body: { invoiceId, amount: total - balance, method: 'cash' } })
    const gateway = createFakePaymentGateway(sample.client, backend.processor)

    const intent = await gateway.createIntent(invoiceId)

    expect(await gateway.confirm(intent.id)).toBe(result)
    expect((await sample.client.getInvoice({ invoiceId })).balance).toBe(expectedBalance)
  })

  test("hides drafts, internal notes and other clients' records from a client", async () => {
    const sample = await createSampleBusiness(backend, file)
    const { client: otherClient } = await inviteClient(sample)
    const { id: bookingId } = await sample.createBooking(10, 13, { internalNotes: 'Paid late last time' })
    const draft = await sample.manager.createInvoice({ body: { bookingId } })

    expect(await sample.client.getBooking({ bookingId })).not.toHaveProperty('internalNotes')
    await expect(sample.client.getInvoice({ invoiceId: draft.id })).rejects.toMatchObject({ status: 404 })
    await expect(sample.client.confirmBooking({ bookingId })).rejects.toMatchObject({ status: 403 })
    await expect(otherClient.getBooking({ bookingId })).rejects.toMatchObject({ status: 404 })
    expect((await otherClient.listBookings()).data).toEqual([])
  })

  test('searches, filters, sorts and pages a list', async () => {
    const { manager } = await createSampleBusiness(backend, file)
    for (const name of ['Citroën 10', 'Citroën 2', 'Citroën 3']) {
      await manager.createItem({ body: { name, category: 'Cars', dailyRate: 4000 } })
    }
    const query = { search: 'citroen', category: 'Cars', sort: '-name' as const, limit: 2 }

    const firstPage = await manager.listItems({ query: { ...query, includeTotal: true } })

    expect(firstPage).toMatchObject({ totalCount: 3, data: [{ name: 'Citroën 10' }, { name: 'Citroën 3' }] })
    expect(await manager.listItems({ query: { ...query, cursor: firstPage.nextCursor! } })).toMatchObject({
      nextCursor: null,
      data: [{ name: 'Citroën 2' }],
    })
  })
})
