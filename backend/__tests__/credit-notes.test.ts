import { afterEach, describe, expect, test } from '@jest/globals'
import {
  createBooking,
  createConfirmedBooking,
  createIssuedInvoice,
  createTaxedRental,
  createTestBusiness,
  type TestMember,
} from '@rentlark/dev/testing'
import { recordCash } from './support/invoices'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer()

afterEach(() => {
  server.clock.resetTime()
})

describe('tax', () => {
  test('a second invoice bills only an extension and a toll, with tax per rate', async () => {
    const { manager, bookingId, invoice } = await createTaxedRental(server)
    const { id: taxRateId } = await manager.createTaxRate({ body: { name: 'Sales tax', percent: 8.875 } })
    await manager.updateBooking({ bookingId, body: { end: '2131-03-13' } })
    await manager.createCharge({ bookingId, body: { kind: 'toll', label: 'Bridge', amount: 1500, taxRateId } })

    expect(invoice).toMatchObject({ netTotal: 30_000, taxTotal: 6000, total: 36_000, balance: 36_000 })
    expect(await createIssuedInvoice(manager, { bookingId })).toMatchObject({
      lines: [
        {
          amount: 10_000,
          previouslyBilled: 30_000,
          netAmount: 10_000,
          taxAmount: 2000,
          itemId: invoice.lines[0]?.itemId,
        },
        { amount: 1500, netAmount: 1500, taxAmount: 133 },
      ],
      taxes: [
        { taxName: 'VAT', taxRate: 20, netAmount: 10_000, taxAmount: 2000 },
        { taxName: 'Sales tax', taxRate: 8.875, netAmount: 1500, taxAmount: 133 },
      ],
      taxTotal: 2133,
      total: 13_633,
    })
  })

  test('three invoices and a credit note leave no minor unit of included tax', async () => {
    const business = await createTestBusiness(server)
    const { manager } = business
    const taxRate = await manager.createTaxRate({ body: { name: 'VAT', percent: 20 } })
    await manager.updateBusiness({ body: { defaultTaxRateId: taxRate.id, pricesIncludeTax: true } })
    const { id: bookingId } = await createConfirmedBooking(business)
    const documents = []

    for (const end of ['2131-03-02', '2131-03-03', '2131-03-04']) {
      await manager.updateBooking({ bookingId, body: { end } })
      documents.push(await createIssuedInvoice(manager, { bookingId }))
    }
    await manager.cancelBooking({ bookingId })
    documents.push(await manager.createCreditNote({ body: { bookingId } }))

    expect(documents.map(({ total, taxTotal }) => `${total} ${taxTotal}`)).toEqual([
      '5000 833',
      '5000 834',
      '5000 833',
      '-15000 -2500',
    ])
  })
})

describe('credit notes', () => {
  test('lowers the unpaid balance first, and leaves the rest as a refund due', async () => {
    const { manager, client, bookingId, invoiceId } = await createTaxedRental(server)
    await recordCash(manager, invoiceId, 36_000)
    await manager.createCharge({ bookingId, body: { kind: 'toll', label: 'Bridge', amount: 1500 } })
    const tollInvoice = await createIssuedInvoice(manager, { bookingId })
    await manager.updateBooking({ bookingId, body: { end: '2131-03-08' } })

    const creditNote = await manager.createCreditNote({ body: { bookingId } })

    expect(creditNote).toMatchObject({
      kind: 'credit_note',
      number: 'CN-0001',
      buyer: { name: 'Carl Client' },
      lines: [{ amount: -10_000, previouslyBilled: 30_000 }],
      taxTotal: -2000,
      total: -12_000,
      balance: 0,
      allocations: [
        { invoiceNumber: 'INV-0001', amount: 10_200 },
        { invoiceNumber: 'INV-0002', amount: 1800 },
      ],
    })
    expect(await client.getInvoice({ invoiceId: creditNote.id })).toEqual(creditNote)
    expect(await client.getInvoice({ invoiceId: tollInvoice.id })).toMatchObject({
      status: 'paid',
      paid: 0,
      balance: 0,
    })
    expect(await client.getBooking({ bookingId })).toMatchObject({
      billedAmount: 25_800,
      paidAmount: 36_000,
      unbilledAmount: 0,
      openInvoices: [{ id: invoiceId, balance: -10_200 }],
    })
    expect((await manager.listInvoices({ query: { refundDue: true } })).data).toMatchObject([{ id: invoiceId }])
    expect((await manager.listMemberships({ query: { role: 'client' } })).data).toMatchObject([{ balance: -10_200 }])
    expect((await manager.getDashboard()).refundDueCount).toBe(1)
    expect((await client.listInvoices({ query: {} })).data).toHaveLength(2)
    expect((await client.listInvoices({ query: { kind: 'invoice,credit_note' } })).data).toHaveLength(3)
    expect((await server.takeMail(client.user.email, /Credit note CN-0001/)).text).toContain('$120.00')
  })

  test('issues one credit note for concurrent requests, and then voids neither document', async () => {
    const { manager, bookingId, invoiceId } = await createTaxedRental(server)
    const createCreditNote = () => manager.createCreditNote({ body: { bookingId } })
    await expect(createCreditNote()).rejects.toMatchObject({ status: 409, code: 'nothing_to_invoice' })
    await manager.cancelBooking({ bookingId })

    expect(await listOutcomes([createCreditNote(), createCreditNote()])).toEqual(['nothing_to_invoice', 'ok'])

    const { data } = await manager.listInvoices({ query: { kind: 'credit_note' } })
    expect(data).toMatchObject([{ number: 'CN-0001', total: -36_000 }])
    for (const id of [invoiceId, data[0]!.id]) {
      await expect(manager.voidInvoice({ invoiceId: id })).rejects.toMatchObject({
        details: { reason: 'invoice_credited' },
      })
      await expect(recordCash(manager, id, 1)).rejects.toMatchObject({ code: 'amount_exceeds_balance' })
    }
  })

  test('lets only one of a concurrent void and credit note succeed', async () => {
    const { manager, bookingId, invoiceId } = await createTaxedRental(server)
    await manager.cancelBooking({ bookingId })

    const outcomes = await listOutcomes([
      manager.createCreditNote({ body: { bookingId } }),
      manager.voidInvoice({ invoiceId }),
    ])

    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1)
    expect(await manager.getBooking({ bookingId })).toMatchObject({
      billedAmount: 0,
      unbilledAmount: 0,
      openInvoices: [],
    })
  })
})

describe('the unbilled filter', () => {
  const listUnbilledIds = async (manager: TestMember) =>
    (await manager.listBookings({ query: { unbilled: true } })).data.map(({ id }) => id)

  test('leaves out a request, and counts a finished booking on the dashboard', async () => {
    const business = await createTestBusiness(server)
    const { manager } = business
    const { id: bookingId } = await createBooking(business)
    expect(await listUnbilledIds(manager)).toEqual([])
    expect((await manager.listBookings({ query: { unbilled: false } })).data).toHaveLength(1)

    await manager.confirmBooking({ bookingId })
    expect(await listUnbilledIds(manager)).toEqual([bookingId])
    expect((await manager.getDashboard()).unbilledBookingCount).toBe(0)

    await manager.cancelBooking({ bookingId })
    expect(await listUnbilledIds(manager)).toEqual([])
    await manager.createCharge({ bookingId, body: { kind: 'other', label: 'Cancellation fee', amount: 2500 } })
    expect((await manager.getDashboard()).unbilledBookingCount).toBe(1)
  })

  test("includes a recurring booking from the first day of its next period, in the business's time zone", async () => {
    server.clock.setTime('2031-03-01T03:00:00Z')
    const business = await createTestBusiness(server, { timeZone: 'Asia/Tokyo' })
    const { manager } = business
    const { id: bookingId } = await createConfirmedBooking(business, {
      start: '2031-03-01',
      end: '2031-03-22',
      billingPeriod: 'week',
    })
    await createIssuedInvoice(manager, { bookingId })

    server.clock.setTime('2031-03-07T14:30:00Z')
    expect(await listUnbilledIds(manager)).toEqual([])
    server.clock.setTime('2031-03-07T15:00:00Z')
    expect(await listUnbilledIds(manager)).toEqual([bookingId])
    expect(await createIssuedInvoice(manager, { bookingId })).toMatchObject({
      total: 35_000,
      rentalPeriod: { start: '2031-03-08', end: '2031-03-15' },
    })
    expect(await listUnbilledIds(manager)).toEqual([])
  })
})
