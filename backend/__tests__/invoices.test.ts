import { describe, expect, test } from '@jest/globals'
import {
  createBooking,
  createClient,
  createInvoicedBusiness,
  createConfirmedBooking,
  createIssuedInvoice,
  createTestBusiness,
  type TestBusiness,
  type TestMember,
} from '@rentlark/dev/testing'
import { eq } from 'drizzle-orm'
import { invoiceCounters } from '../src/models/invoices.model'
import { recordCash } from './support/invoices'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer()

const INVALID_TRANSITION = { status: 409, code: 'invalid_transition' }
const NOTHING_TO_INVOICE = { status: 409, code: 'nothing_to_invoice' }

const createDraft = async (business: TestBusiness, dueDate?: string) => {
  const { id: bookingId } = await createBooking(business)
  const draft = await business.manager.createInvoice({ body: { bookingId, dueDate } })
  return { ...business, bookingId, draft, invoiceId: draft.id }
}

const issueNewInvoice = async (business: TestBusiness, dueDate?: string) =>
  business.manager.issueInvoice({ invoiceId: (await createDraft(business, dueDate)).invoiceId })

const listNumbers = async (member: TestMember, query = {}) =>
  (await member.listInvoices({ query })).data.map(({ number }) => number)

describe('drafts', () => {
  test('bills 3 days at 50.00 and a per-day service at 10.00 as 180.00', async () => {
    const business = await createTestBusiness(server)
    const { manager } = business
    const service = await manager.createService({ body: { name: 'Child seat', price: 1000, per: 'day' } })
    const booking = await createBooking(business, { services: [{ serviceId: service.id }] })

    expect(await manager.createInvoice({ body: { bookingId: booking.id } })).toMatchObject({
      status: 'draft',
      number: null,
      clientName: 'Carl Client',
      bookingNumber: booking.number,
      lines: [
        { label: 'Transit van', dayCount: 3, unitAmount: 5000, amount: 15_000 },
        { label: 'Child seat', dayCount: 3, unitAmount: 1000, amount: 3000 },
      ],
      taxTotal: 0,
      total: 18_000,
      balance: 18_000,
    })
  })

  test('keeps one draft per booking under concurrent requests', async () => {
    const business = await createTestBusiness(server)
    const body = { bookingId: (await createBooking(business)).id }

    const drafts = await Promise.all([1, 2, 3, 4].map(() => business.manager.createInvoice({ body })))

    expect(new Set(drafts.map(({ id }) => id)).size).toBe(1)
  })

  test('hides a draft from its client by id, filter, count, search and payment', async () => {
    const { client, invoiceId, bookingId } = await createDraft(await createTestBusiness(server))

    for (const query of [{}, { status: 'draft' }, { bookingId }, { search: 'carl' }, { overdue: false }]) {
      expect(await client.listInvoices({ query: { ...query, includeTotal: true } })).toMatchObject({
        data: [],
        totalCount: 0,
      })
    }
    expect(
      await listOutcomes([
        client.getInvoice({ invoiceId }),
        client.createPayment({ body: { invoiceId, amount: 1, method: 'transfer' } }),
        client.createPaymentIntent({ body: { invoiceId } }),
      ]),
    ).toEqual(['not_found', 'not_found', 'not_found'])
    expect(await client.getBooking({ bookingId })).toMatchObject({ billedAmount: 0 })
  })

  test('follows an edit of its booking when read and when issued', async () => {
    const { manager, invoiceId, bookingId } = await createDraft(await createTestBusiness(server))

    await manager.updateBooking({ bookingId, body: { end: '2131-03-06' } })

    expect((await manager.listInvoices({ query: {} })).data).toMatchObject([{ total: 25_000 }])
    const expectedInvoice = { total: 25_000, rentalPeriod: { start: '2131-03-01', end: '2131-03-06' } }
    expect(await manager.getInvoice({ invoiceId })).toMatchObject(expectedInvoice)
    expect(await manager.issueInvoice({ invoiceId })).toMatchObject(expectedInvoice)
  })

  test('is no longer issuable once its booking is cancelled', async () => {
    const { manager, draft, invoiceId, bookingId } = await createDraft(await createTestBusiness(server))

    await manager.cancelBooking({ bookingId })

    expect(draft.isIssuable).toBe(true)
    expect(await manager.getInvoice({ invoiceId })).toMatchObject({ lines: [], total: 0, isIssuable: false })
  })

  test('counts the payment term from the local issue date, and keeps a chosen due date', async () => {
    server.clock.setTime('2031-03-01T12:00:00Z')
    const business = await createTestBusiness(server, { timeZone: 'Asia/Tokyo' })
    const { manager } = business
    const [first, second] = [await createDraft(business), await createDraft(business)]
    await manager.updateInvoice({ invoiceId: second.invoiceId, body: { dueDate: '2031-03-02' } })

    server.clock.setTime('2031-03-10T20:00:00Z')

    expect(first.draft.dueDate).toBe('2031-03-15')
    expect(await manager.issueInvoice({ invoiceId: first.invoiceId })).toMatchObject({
      issueDate: '2031-03-11',
      dueDate: '2031-03-25',
    })
    expect(await manager.issueInvoice({ invoiceId: second.invoiceId })).toMatchObject({
      dueDate: '2031-03-02',
      isOverdue: true,
    })
  })
})

describe('issuing', () => {
  test('stores lines, seller and buyer, which later edits do not change', async () => {
    const { manager, client, invoiceId, bookingId } = await createDraft(await createTestBusiness(server))
    const { membershipId } = client
    await manager.updateBusiness({ body: { address: '1 Quay Street' } })
    await manager.updateMembership({ membershipId, body: { legalName: 'Carl J. Client', address: '2 Hill Road' } })
    await manager.issueInvoice({ invoiceId })

    await manager.updateBusiness({ body: { name: 'Renamed Hire', address: '' } })
    await manager.updateMembership({ membershipId, body: { legalName: 'Carl Other', address: '3 Vale Road' } })
    await manager.updateBooking({ bookingId, body: { end: '2131-03-09' } })

    expect(await client.getInvoice({ invoiceId })).toMatchObject({
      number: 'INV-0001',
      seller: { name: 'Harbour Hire', address: '1 Quay Street' },
      buyer: { name: 'Carl J. Client', address: '2 Hill Road' },
      rentalPeriod: { end: '2131-03-04' },
      total: 15_000,
    })
    await expect(manager.updateInvoice({ invoiceId, body: { dueDate: '2131-01-01' } })).rejects.toMatchObject(
      INVALID_TRANSITION,
    )
    await expect(manager.deleteInvoice({ invoiceId })).rejects.toMatchObject(INVALID_TRANSITION)
  })

  test('numbers without gaps when issues run concurrently, repeat or fail', async () => {
    const business = await createTestBusiness(server)
    const { manager } = business
    const drafts = await Promise.all([1, 2, 3, 4, 5, 6].map(() => createDraft(business)))
    await manager.cancelBooking({ bookingId: drafts[0]!.bookingId })
    await manager.deleteInvoice({ invoiceId: drafts[1]!.invoiceId })

    const outcomes = await listOutcomes(
      [...drafts, ...drafts].map(({ invoiceId }) => manager.issueInvoice({ invoiceId })),
    )

    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(4)
    expect(new Set(outcomes)).toEqual(new Set(['ok', 'invalid_transition', 'not_found', 'nothing_to_invoice']))
    expect((await listNumbers(manager, { status: 'issued' })).sort()).toEqual([
      'INV-0001',
      'INV-0002',
      'INV-0003',
      'INV-0004',
    ])
  })

  test('continues the counter across prefix changes', async () => {
    const business = await createInvoicedBusiness(server)
    await business.manager.updateBusiness({ body: { invoicePrefix: '2031/' } })
    await issueNewInvoice(business)
    await business.manager.updateBusiness({ body: { invoicePrefix: 'INV-' } })
    await issueNewInvoice(business)

    expect(await listNumbers(business.manager)).toEqual(['INV-0003', '2031/0002', 'INV-0001'])
  })

  test('refuses a prefix that would repeat a number, and keeps the counter value', async () => {
    const business = await createTestBusiness(server)
    const { manager } = business
    await manager.updateBusiness({ body: { invoicePrefix: 'A1' } })
    await issueNewInvoice(business)
    const { db } = server.createContext()
    await db
      .update(invoiceCounters)
      .set({ lastValue: 10_000 })
      .where(eq(invoiceCounters.businessId, manager.business.id))
    await manager.updateBusiness({ body: { invoicePrefix: 'A' } })

    await expect(issueNewInvoice(business)).rejects.toMatchObject({ details: { reason: 'invoice_number_taken' } })
    await manager.updateBusiness({ body: { invoicePrefix: 'B' } })
    expect((await issueNewInvoice(business)).number).toBe('B10001')
  })

  test('marks a total of 0 as paid and never overdue, once per booking', async () => {
    const { manager, invoice, invoiceId, bookingId } = await createInvoicedBusiness(server, 0)

    server.clock.advanceTime(30 * 86_400_000)

    expect(invoice).toMatchObject({ total: 0, status: 'paid' })
    expect((await manager.getInvoice({ invoiceId })).isOverdue).toBe(false)
    await expect(manager.createInvoice({ body: { bookingId } })).rejects.toMatchObject(NOTHING_TO_INVOICE)
  })

  test('keeps the name of a deleted item', async () => {
    const business = await createTestBusiness(server)
    const { manager, item } = business
    const { id: bookingId } = await createConfirmedBooking(business, { start: '2020-03-01', end: '2020-03-04' })
    await manager.startBooking({ bookingId })
    await manager.completeBooking({ bookingId, body: {} })
    const { id: invoiceId } = await createIssuedInvoice(manager, { bookingId })

    await manager.deleteItem({ itemId: item.id })

    expect((await manager.getInvoice({ invoiceId })).lines).toMatchObject([{ label: 'Transit van', amount: 15_000 }])
  })
})

describe('unbilled amount', () => {
  test('bills an extension at the booked rate, less a removed service', async () => {
    const business = await createTestBusiness(server)
    const { manager, item } = business
    const service = await manager.createService({ body: { name: 'Delivery', price: 2500, per: 'booking' } })
    const { id: bookingId } = await createConfirmedBooking(business, { services: [{ serviceId: service.id }] })
    await recordCash(manager, (await createIssuedInvoice(manager, { bookingId })).id, 500)
    await manager.updateItem({ itemId: item.id, body: { dailyRate: 7000 } })
    await manager.updateBooking({ bookingId, body: { end: '2131-03-06', items: [{ itemId: item.id }], services: [] } })

    expect(await manager.getBooking({ bookingId })).toMatchObject({
      billedAmount: 17_500,
      paidAmount: 500,
      unbilledAmount: 7500,
      isInvoiceable: true,
    })
    expect(await createIssuedInvoice(manager, { bookingId })).toMatchObject({
      total: 7500,
      lines: [
        { label: 'Transit van', dayCount: 5, previouslyBilled: 15_000, amount: 10_000 },
        { label: 'Delivery', qty: 0, previouslyBilled: 2500, amount: -2500 },
      ],
    })
    await expect(manager.createInvoice({ body: { bookingId } })).rejects.toMatchObject(NOTHING_TO_INVOICE)
  })

  test('returns 409 nothing_to_invoice for a cancelled booking', async () => {
    const { manager, bookingId } = await createInvoicedBusiness(server)
    await manager.cancelBooking({ bookingId })

    expect(await manager.getBooking({ bookingId })).toMatchObject({ unbilledAmount: -18_000, isInvoiceable: false })
    await expect(manager.createInvoice({ body: { bookingId } })).rejects.toMatchObject(NOTHING_TO_INVOICE)
  })

  test('bills the lines of a void invoice again, under a new number', async () => {
    const { manager, client, invoiceId, bookingId } = await createInvoicedBusiness(server)

    expect(await manager.voidInvoice({ invoiceId })).toMatchObject({ status: 'void', number: 'INV-0001', balance: 0 })
    expect((await server.takeMail(client.user.email, /INV-0001 voided/)).text).toContain('Please do not pay it.')
    await expect(manager.voidInvoice({ invoiceId })).rejects.toMatchObject(INVALID_TRANSITION)
    expect(await createIssuedInvoice(manager, { bookingId })).toMatchObject({ number: 'INV-0002', total: 18_000 })
  })
})

describe('lists', () => {
  test('treats only unpaid invoices due before today as overdue', async () => {
    server.clock.setTime('2031-03-10T12:00:00Z')
    const business = await createTestBusiness(server)
    const { manager } = business
    await recordCash(manager, (await issueNewInvoice(business, '2031-03-09')).id, 100)
    await recordCash(manager, (await issueNewInvoice(business, '2031-03-09')).id, 15_000)
    await issueNewInvoice(business, '2031-03-10')
    await createDraft(business, '2031-03-01')

    expect(await listNumbers(manager, { overdue: true })).toEqual(['INV-0001'])
    expect(await listNumbers(manager, { overdue: false })).toEqual([null, 'INV-0003', 'INV-0002'])
  })

  test('searches by number and by the current client name', async () => {
    const business = await createInvoicedBusiness(server)
    const { manager, client, invoiceId } = business
    const otherClient = await createClient(server, manager, { name: 'Olga Other' })
    await issueNewInvoice({ ...business, client: otherClient })
    await recordCash(manager, invoiceId, 100)

    await manager.updateMembership({ membershipId: client.membershipId, body: { name: 'Zoë Müller' } })

    expect(await listNumbers(manager, { search: 'inv-0002' })).toEqual(['INV-0002'])
    expect(await listNumbers(manager, { search: 'zoe mul' })).toEqual(['INV-0001'])
    expect(await listNumbers(manager, { search: 'carl' })).toEqual([])
    expect(await listNumbers(otherClient, { search: 'inv' })).toEqual(['INV-0002'])
    expect((await manager.listPayments({ query: { search: 'zoe' } })).data).toMatchObject([
      { clientName: 'Zoë Müller' },
    ])
  })
})
