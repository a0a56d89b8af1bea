import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals'
import type { BusinessReport } from '@rentlark/contract'
import {
  createBooking,
  createConfirmedBooking,
  createIssuedInvoice,
  createItem,
  createTestBusiness,
  type TestBusiness,
  type TestMember,
} from '@rentlark/dev/testing'
import { addDays, getTaxKey, STATUSES_BY_DEPOSIT_STAGE, sumBy } from '@rentlark/domain'
import { recordCash } from './support/invoices'
import { decodeCsvLines, listAllRows } from './support/reports'
import { setUpServer } from './support/server'

const server = setUpServer()
const QUARTER = { from: '2131-01-01', to: '2131-03-31' }

describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('at the month boundaries of %s', (timeZone, utcOffset) => {
  const setLocalTime = (time: string) => server.clock.setTime(`2131-${time}:00${utcOffset}`)
  let business: TestBusiness
  let manager: TestMember
  let report: BusinessReport

  beforeAll(async () => {
    setLocalTime('01-31T23:55')
    business = await createTestBusiness(server, { timeZone })
    manager = business.manager
    const vat = await manager.createTaxRate({ body: { name: 'VAT', percent: 20 } })
    const cityTax = await manager.createTaxRate({ body: { name: 'City', percent: 8.875 } })
    await manager.updateItem({ itemId: business.item.id, body: { taxRateId: vat.id } })
    const trailer = await createItem(manager, {
      name: 'Trailer',
      category: 'Trailers',
      dailyRate: 1999,
      taxRateId: cityTax.id,
    })
    const service = await manager.createService({ body: { name: 'Delivery', price: 2500, per: 'booking' } })

    // 150.00, 59.97 and 25.00, less 15.00, 6.00 and 2.50 of discount. Tax: 27.00 and 4.79.
    const order = await createBooking(business, {
      items: [{ itemId: business.item.id }, { itemId: trailer.id }],
      services: [{ serviceId: service.id }],
      discount: { type: 'percent', value: 10 },
    })
    const orderInvoice = await createIssuedInvoice(manager, { bookingId: order.id })
    await recordCash(manager, orderInvoice.id, 10_000)
    await manager.createDepositTransaction({ bookingId: order.id, body: { kind: 'collect', amount: 30_000 } })
    const voidInvoice = await createIssuedInvoice(manager, { bookingId: (await createBooking(business)).id })

    // 150.00 including 25.00 of tax.
    setLocalTime('02-01T00:00')
    await manager.voidInvoice({ invoiceId: voidInvoice.id })
    await manager.createInvoice({ body: { bookingId: voidInvoice.bookingId } })
    await manager.updateBusiness({ body: { pricesIncludeTax: true } })
    const { id: bookingId } = await createBooking(business)
    const payment = await recordCash(manager, (await createIssuedInvoice(manager, { bookingId })).id, 15_000)
    const mistakenPayment = await recordCash(manager, orderInvoice.id, 700)
    await manager.reversePayment({ paymentId: mistakenPayment.id, body: { reason: 'Wrong invoice' } })
    await business.client.createPayment({ body: { invoiceId: orderInvoice.id, amount: 900, method: 'transfer' } })

    // 50.00 including 8.33 of tax is credited.
    setLocalTime('02-28T23:55')
    await manager.updateBooking({ bookingId, body: { end: '2131-03-03' } })
    await manager.createCreditNote({ body: { bookingId } })

    setLocalTime('03-01T00:00')
    await manager.createRefund({ body: { paymentId: payment.id, amount: 3000 } })
    await manager.createDepositTransaction({ bookingId: order.id, body: { kind: 'apply', amount: 4000 } })
    await manager.createCharge({ bookingId: order.id, body: { kind: 'toll', label: 'Bridge toll', amount: 650 } })
    await createIssuedInvoice(manager, { bookingId: order.id })
    report = await manager.getBusinessReport({ query: QUARTER })
  }, 120_000)

  beforeEach(() => {
    setLocalTime('03-01T00:05')
  })

  test('subtracts credit notes, and omits drafts, void invoices, deposits, and reversed or pending payments', () => {
    expect(report.months).toEqual([
      {
        from: '2131-01-01',
        to: '2131-01-31',
        netAmount: 21_147,
        taxAmount: 3179,
        paymentAmount: 10_000,
        refundAmount: 0,
      },
      {
        from: '2131-02-01',
        to: '2131-02-28',
        netAmount: 8333,
        taxAmount: 1667,
        paymentAmount: 15_000,
        refundAmount: 0,
      },
      { from: '2131-03-01', to: '2131-03-31', netAmount: 650, taxAmount: 0, paymentAmount: 4000, refundAmount: 3000 },
    ])
    expect(report.totals).toMatchObject({
      netAmount: 30_130,
      taxAmount: 4846,
      paymentAmount: 29_000,
      refundAmount: 3000,
    })
    expect(report.categories.map(({ source, category, netAmount }) => [category ?? source, netAmount])).toEqual([
      ['Vans', 23_333],
      ['Trailers', 5997],
      ['service', 2500],
      ['charge', 650],
      ['discount', -2350],
    ])
    expect(report.topItems).toMatchObject([
      { name: 'Transit van', netAmount: 23_333 },
      { name: 'Trailer', netAmount: 5997 },
    ])
    expect(report.taxes).toEqual([
      { taxRate: 20, taxName: 'VAT', netAmount: 21_833, taxAmount: 4367 },
      { taxRate: 8.875, taxName: 'City', netAmount: 5397, taxAmount: 479 },
      { taxRate: 0, taxName: null, netAmount: 2900, taxAmount: 0 },
    ])
  })

  test("equals the sums of each month's invoices, credit notes, payments and refunds", async () => {
    for (const { from, to, ...figures } of report.months) {
      const documents = await listAllRows(manager.listInvoices, {
        from,
        to,
        kind: 'invoice,credit_note',
        status: 'issued,part_paid,paid',
      })

      expect(figures).toEqual({
        netAmount: sumBy(documents, 'netTotal'),
        taxAmount: sumBy(documents, 'taxTotal'),
        paymentAmount: sumBy(await listAllRows(manager.listPayments, { from, to, status: 'succeeded' }), 'amount'),
        refundAmount: sumBy(await listAllRows(manager.listRefunds, { from, to, status: 'succeeded' }), 'amount'),
      })
    }
  })

  test('balances: what was invoiced, less what was received, is what is owed', () => {
    const { netAmount, taxAmount, paymentAmount, refundAmount } = report.totals

    expect([sumBy(report.receivables, 'amount'), report.refundsDue]).toEqual([10_976, { count: 1, amount: -2000 }])
    expect(netAmount + taxAmount - paymentAmount + refundAmount).toBe(10_976 - 2000)
  })

  test('lists lines that add up to the figure of each month, category, item and tax rate', async () => {
    const cases = [
      ...report.months.map(({ from, to, netAmount, taxAmount }) => ({
        filter: { from, to },
        sums: { netAmount, taxAmount },
      })),
      ...report.categories.map(({ source, category, ...sums }) => ({
        filter: category ? { category } : { source },
        sums,
      })),
      ...report.topItems.map(({ itemId, netAmount }) => ({ filter: { itemId }, sums: { netAmount } })),
      ...report.taxes.map(({ taxRate, taxName, ...sums }) => ({
        filter: { tax: getTaxKey({ taxRate, taxName }) },
        sums,
      })),
    ]
    for (const { filter, sums } of cases) {
      const query = { ...QUARTER, ...filter }
      const lines = await listAllRows(manager.listRevenueLines, query)

      expect({ netAmount: sumBy(lines, 'netAmount'), taxAmount: sumBy(lines, 'taxAmount') }).toMatchObject(sums)
      expect(await manager.sumRevenueLines({ query })).toMatchObject(sums)
    }
  })

  test('counts only the days of a partial month', async () => {
    const { months } = await manager.getBusinessReport({ query: { from: '2131-02-02', to: '2131-02-28' } })

    expect(months).toEqual([
      { from: '2131-02-02', to: '2131-02-28', netAmount: -4167, taxAmount: -833, paymentAmount: 0, refundAmount: 0 },
    ])
  })

  test('exports its tables and lines as CSV', async () => {
    expect(decodeCsvLines(await manager.exportReportTable({ query: { ...QUARTER, table: 'months' } }))).toEqual([
      'From,To,Revenue,Tax,Gross,Payments,Refunds,Net received',
      '2131-01-01,2131-01-31,211.47,31.79,243.26,100.00,0.00,100.00',
      '2131-02-01,2131-02-28,83.33,16.67,100.00,150.00,0.00,150.00',
      '2131-03-01,2131-03-31,6.50,0.00,6.50,40.00,30.00,10.00',
    ])
    expect(decodeCsvLines(await manager.exportReportTable({ query: { ...QUARTER, table: 'categories' } })).at(-1)).toBe(
      'Discounts,,-23.50,-3.53,-27.03',
    )
    expect(decodeCsvLines(await manager.exportRevenueLines({ query: { search: 'CN-1' } }))).toEqual([
      'Date,Document,Client,Type,Description,Identifier,Category,Tax rate,Percent,Revenue,Tax,Gross',
      '2131-02-28,CN-0001,Carl Client,Items,Transit van,,Vans,VAT,20,-41.67,-8.33,-50.00',
    ])
  })

  test('shows nothing to a client or to another business', async () => {
    const other = await createTestBusiness(server)

    await expect(business.client.getBusinessReport({ query: QUARTER })).rejects.toMatchObject({ status: 403 })
    expect((await other.manager.listRevenueLines({ query: { itemId: business.item.id } })).data).toEqual([])
    expect(await other.manager.getBusinessReport({ query: QUARTER })).toMatchObject({
      totals: { netAmount: 0, paymentAmount: 0, refundAmount: 0 },
      topItems: [],
      refundsDue: { count: 0, amount: 0 },
    })
  })
})

test('groups unpaid invoices by days overdue, as the invoice list does', async () => {
  server.clock.setTime('2131-03-01T00:00:00+14:00')
  const business = await createTestBusiness(server, { timeZone: 'Pacific/Kiritimati' })
  const { manager } = business
  for (const overdueDayCount of [0, 1, 30, 31, 60, 61, 90, 91]) {
    const dueDate = addDays('2131-03-01', -overdueDayCount)
    const { id } = await createIssuedInvoice(manager, { bookingId: (await createBooking(business)).id, dueDate })
    await recordCash(manager, id, 14_000 - overdueDayCount)
  }

  const { receivables } = await manager.getBusinessReport({ query: QUARTER })

  expect(receivables).toEqual([
    { age: 'not_due', count: 1, amount: 1000 },
    { age: '1_30', count: 2, amount: 2031 },
    { age: '31_60', count: 2, amount: 2091 },
    { age: '61_90', count: 2, amount: 2151 },
    { age: 'over_90', count: 1, amount: 1091 },
  ])
  for (const { age, amount } of receivables) {
    expect(sumBy(await listAllRows(manager.listInvoices, { age }), 'balance')).toBe(amount)
  }
})

test('groups the deposits held by the stage of their rental, as the booking list does', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const collectDeposit = async (amount: number) => {
    const { id: bookingId } = await createConfirmedBooking({ ...business, item: await createItem(manager) })
    await manager.createDepositTransaction({ bookingId, body: { kind: 'collect', amount } })
    await manager.createDepositTransaction({ bookingId, body: { kind: 'refund', amount: 100 } })
    return { bookingId }
  }
  await collectDeposit(100)
  await collectDeposit(1100)
  await manager.startBooking(await collectDeposit(2100))
  await manager.cancelBooking(await collectDeposit(4100))

  const { deposits } = await manager.getBusinessReport({ query: QUARTER })

  expect(deposits).toEqual([
    { stage: 'upcoming', count: 1, amount: 1000 },
    { stage: 'active', count: 1, amount: 2000 },
    { stage: 'finished', count: 1, amount: 4000 },
  ])
  for (const { stage, amount } of deposits) {
    const query = { depositHeld: true, status: STATUSES_BY_DEPOSIT_STAGE[stage].join(',') }
    expect(sumBy(await listAllRows(manager.listBookings, query), 'depositBalance')).toBe(amount)
  }
})

test.each([
  { from: '2131-02-01', to: '2131-01-31' },
  { from: '2100-01-01', to: '2131-01-31' },
  { from: '2131-02-30', to: '2131-03-31' },
])('returns 422 for the range %j', async (query) => {
  const { manager } = await createTestBusiness(server)

  await expect(manager.getBusinessReport({ query })).rejects.toMatchObject({ status: 422, code: 'validation_failed' })
})
