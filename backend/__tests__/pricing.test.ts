import { describe, expect, test } from '@jest/globals'
import {
  createBooking,
  createConfirmedBooking,
  createItem,
  createTestBusiness,
  type TestMember,
} from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()

const MARCH = { name: 'March', start: '2131-03-01', end: '2131-03-31', percent: 10 }

const createDefaultRate = async (manager: TestMember, percent: number): Promise<string> => {
  const { id } = await manager.createTaxRate({ body: { name: 'VAT', percent } })
  await manager.updateBusiness({ body: { defaultTaxRateId: id } })
  return id
}

const describeIssue = (path: string, code: string) => ({ status: 422, details: { issues: [{ path, code }] } })

test('keeps the stored rates, season and tax for an extension and a pending change', async () => {
  const business = await createTestBusiness(server)
  const { manager, client, item } = business
  await manager.updateItem({ itemId: item.id, body: { weeklyRate: 20_000 } })
  const taxRateId = await createDefaultRate(manager, 20)
  const season = await manager.createSeason({ body: MARCH })
  const { id: bookingId, start } = await createConfirmedBooking(business, { end: '2131-03-10' })

  await manager.updateItem({ itemId: item.id, body: { dailyRate: 7000, weeklyRate: null } })
  await manager.updateTaxRate({ taxRateId, body: { percent: 25 } })
  await manager.updateBusiness({ body: { pricesIncludeTax: true } })
  await manager.deleteSeason({ seasonId: season.id })

  expect(await client.getBooking({ bookingId })).toMatchObject({ subtotal: 33_000, taxTotal: 6600, total: 39_600 })
  const { pendingChange } = await client.requestBookingChange({ bookingId, body: { start, end: '2131-03-13' } })
  expect(pendingChange?.subtotal).toBe(44_000)
  await manager.approveBookingChange({ bookingId, body: { changeId: pendingChange!.id } })
  expect(await client.getBooking({ bookingId })).toMatchObject({ subtotal: 44_000, taxTotal: 8800, total: 52_800 })
  expect(await client.quoteBooking({ body: { itemId: item.id, start, end: '2131-03-10' } })).toMatchObject({
    subtotal: 63_000,
    taxTotal: 12_600,
    total: 63_000,
  })
})

describe('overrides and discounts', () => {
  test('a manager sets, keeps and removes them', async () => {
    const business = await createTestBusiness(server)
    const {
      manager,
      item: { id: itemId },
    } = business
    const { id: bookingId, subtotal } = await createBooking(business, {
      items: [{ itemId, priceOverride: 12_000 }],
      discount: { type: 'percent', value: 12.5 },
    })
    expect(subtotal).toBe(10_500)

    await manager.updateBooking({ bookingId, body: { items: [{ itemId, qty: 2 }] } })
    expect(await manager.getBooking({ bookingId })).toMatchObject({ subtotal: 21_000, total: 21_000 })

    await manager.updateBooking({ bookingId, body: { items: [{ itemId, priceOverride: null }], discount: null } })
    expect(await manager.getBooking({ bookingId })).toMatchObject({ subtotal: 15_000, total: 15_000, discount: null })
  })

  test('returns 403 when a client sets a price, a discount or billedThrough', async () => {
    const {
      client,
      item: { id: itemId },
    } = await createTestBusiness(server)
    const request = { items: [{ itemId }], start: '2131-03-01', end: '2131-03-04' }

    for (const fields of [
      { items: [{ itemId, priceOverride: 0 }] },
      { discount: { type: 'percent', value: 100 } as const },
      { billedThrough: '2131-03-04' },
    ]) {
      await expect(client.createBooking({ body: { ...request, ...fields } })).rejects.toMatchObject({ status: 403 })
    }
  })

  test('returns 422 when the price with tax exceeds the limit, whatever the discount', async () => {
    const business = await createTestBusiness(server)
    const item = await createItem(business.manager, { flatRate: 9 * 10 ** 12 })
    await createDefaultRate(business.manager, 20)

    await expect(
      createBooking({ ...business, item }, { discount: { type: 'percent', value: 100 } }),
    ).rejects.toMatchObject(describeIssue('items', 'amount_too_large'))
  })
})

describe('tax rates', () => {
  test("a service's own rate replaces the default, until it is archived", async () => {
    const business = await createTestBusiness(server)
    const { manager } = business
    const defaultRateId = await createDefaultRate(manager, 8.875)
    const { id: taxRateId } = await manager.createTaxRate({ body: { name: 'Exempt', percent: 0 } })
    const { id: serviceId } = await manager.createService({
      body: { name: 'Cover', price: 1000, per: 'day', taxRateId },
    })
    const { id: bookingId } = await createBooking(business, { services: [{ serviceId }] })

    await manager.deleteTaxRate({ taxRateId })
    expect((await manager.listTaxRates({})).data).toMatchObject([{ name: 'VAT', percent: 8.875 }])
    await manager.deleteTaxRate({ taxRateId: defaultRateId })

    expect(await manager.getService({ serviceId })).toMatchObject({ taxRateId: null })
    expect(await manager.getBusiness()).toMatchObject({ defaultTaxRateId: null })
    expect(await manager.getBooking({ bookingId })).toMatchObject({
      taxes: [
        { taxName: 'VAT', netAmount: 15_000, taxAmount: 1331 },
        { taxName: 'Exempt', netAmount: 3000, taxAmount: 0 },
      ],
      total: 19_331,
    })
  })

  test("returns 404 for another business's rate", async () => {
    const [business, other] = await Promise.all([createTestBusiness(server), createTestBusiness(server)])
    const { manager, item } = business
    const taxRateId = await createDefaultRate(other.manager, 20)
    const { id: bookingId } = await createBooking(business)

    const results = await Promise.allSettled([
      createItem(manager, { taxRateId }),
      manager.updateItem({ itemId: item.id, body: { taxRateId } }),
      manager.createService({ body: { name: 'Cover', price: 1000, per: 'day', taxRateId } }),
      manager.updateBusiness({ body: { defaultTaxRateId: taxRateId } }),
      manager.createCharge({ bookingId, body: { kind: 'toll', label: 'Toll', amount: 100, taxRateId } }),
    ])

    expect(results).toMatchObject(Array(5).fill({ reason: { status: 404 } }))
  })

  test.each([
    [-1, 'too_small'],
    [100.5, 'too_large'],
    [8.87501, 'invalid_number'],
  ])('returns 422 for percent %d', async (percent, code) => {
    const { manager } = await createTestBusiness(server)

    await expect(manager.createTaxRate({ body: { name: 'VAT', percent } })).rejects.toMatchObject(
      describeIssue('percent', code),
    )
  })
})

describe('seasons', () => {
  test('seasons may share days only if they share no item', async () => {
    const business = await createTestBusiness(server)
    const { manager } = business
    const overlap = describeIssue('start', 'season_overlap')
    await manager.createSeason({ body: { ...MARCH, category: 'Vans' } })
    const { id: seasonId } = await manager.createSeason({ body: { ...MARCH, category: 'Cars', percent: -50 } })

    await expect(
      manager.createSeason({ body: { ...MARCH, start: '2131-03-31', end: '2131-04-30' } }),
    ).rejects.toMatchObject(overlap)
    await expect(manager.updateSeason({ seasonId, body: { category: 'Vans' } })).rejects.toMatchObject(overlap)
    await expect(manager.updateSeason({ seasonId, body: { end: '2131-02-01' } })).rejects.toMatchObject(
      describeIssue('end', 'end_before_start'),
    )
    await manager.updateSeason({ seasonId, body: { percent: -20 } })
    const items = [
      business.item,
      await createItem(manager, { category: 'Cars' }),
      await createItem(manager, { category: 'Bikes' }),
    ]
    const bookings = await Promise.all(items.map((item) => createBooking({ ...business, item })))
    expect(bookings.map(({ subtotal }) => subtotal)).toEqual([16_500, 12_000, 15_000])
  })

  test('stores one of several overlapping seasons that are sent at once', async () => {
    const { manager } = await createTestBusiness(server)

    await Promise.allSettled([10, 20, 30].map((percent) => manager.createSeason({ body: { ...MARCH, percent } })))

    expect((await manager.listSeasons({})).data).toHaveLength(1)
  })
})

test('refuses weekly billing of an item that is priced by the month only, unless its price is overridden', async () => {
  const business = await createTestBusiness(server)
  const { id: itemId } = await createItem(business.manager, { dailyRate: 0, monthlyRate: 120_000 })
  const bookTwoWeeks = (priceOverride: number | null) =>
    createBooking(business, { items: [{ itemId, priceOverride }], end: '2131-03-15', billingPeriod: 'week' })

  await expect(bookTwoWeeks(null)).rejects.toMatchObject(describeIssue('billingPeriod', 'monthly_only'))
  expect((await bookTwoWeeks(30_000)).subtotal).toBe(60_000)
})
