import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  addDays,
  calculatePriceLines,
  getNextPeriodStart,
  listBillingPeriods,
  listDueLines,
  pricePeriods,
  sumAmounts,
  summarizePrice,
  type PricedBooking,
} from '../src'
import { createItemLine, createPricedBooking, createServiceLine } from './support/priced-bookings'

const FLAT = createItemLine({ name: 'Flat', monthlyRate: 120_000 })
const TENANCY = { start: '2027-01-31', end: '2027-04-10', billingPeriod: 'month' as const, items: [FLAT] }
const TOLL = {
  id: 't',
  kind: 'toll',
  label: 'Toll',
  amount: 850,
  date: '2027-02-01',
  itemId: null,
  taxRate: 0,
  taxName: null,
} as const

const listPeriodAmounts = (fields: Partial<PricedBooking>) =>
  pricePeriods(createPricedBooking({ ...TENANCY, ...fields })).map(({ amount }) => amount)

const listDueAmounts = (booking: PricedBooking, today: string) =>
  listDueLines(booking, today).map(({ amount }) => amount)

test('counts monthly periods from the start date', () => {
  expect(listBillingPeriods(TENANCY)).toEqual([
    { start: '2027-01-31', end: '2027-02-28', fullEnd: '2027-02-28' },
    { start: '2027-02-28', end: '2027-03-31', fullEnd: '2027-03-31' },
    { start: '2027-03-31', end: '2027-04-10', fullEnd: '2027-04-30' },
  ])
  expect(
    ['2026-01-01', '2027-02-28', '2028-02-28', '2036-12-30'].map((date) => getNextPeriodStart(TENANCY, date)),
  ).toEqual(['2027-01-31', '2027-03-31', '2028-02-29', '2036-12-31'])
})

test.each<[string, Partial<PricedBooking>, number[]]>([
  ['the monthly rate', {}, [120_000, 120_000, 50_000]],
  [
    'the monthly rate, even where days are cheaper',
    { items: [{ ...FLAT, dailyRate: 1000 }] },
    [120_000, 120_000, 10_000],
  ],
  [
    'the cheapest mix, with no monthly rate',
    { items: [createItemLine({ weeklyRate: 20_000 })] },
    [80_000, 95_000, 35_000],
  ],
  ['at most a full period', { end: '2027-03-30' }, [120_000, 120_000]],
  ['an override in place of the rate', { items: [{ ...FLAT, priceOverride: 40_000 }] }, [40_000, 40_000, 40_000]],
  ['a flat rate once', { items: [{ ...FLAT, flatRate: 9000 }] }, [9000, 0, 0]],
  ['a per-booking service once', { services: [createServiceLine()] }, [121_000, 120_000, 50_000]],
  [
    'a per-day service by its days',
    { services: [createServiceLine({ per: 'day', price: 1 })] },
    [120_028, 120_031, 50_010],
  ],
  ['an amount discount first', { discount: { type: 'amount', value: 150_000 } }, [0, 90_000, 50_000]],
  ['a percentage discount in each', { discount: { type: 'percent', value: 10 } }, [108_000, 108_000, 45_000]],
  [
    'the season of its first day',
    { items: [{ ...FLAT, seasons: [{ name: 'March', start: '2027-03-01', end: '2027-03-31', percent: 10 }] }] },
    [120_000, 120_000, 55_000],
  ],
  ['in full if the daily rate is 0', { items: [{ ...FLAT, dailyRate: 0 }] }, [120_000, 120_000, 120_000]],
  ['one day for a same-day booking', { end: '2027-01-31' }, [5000]],
])('a period is charged %s', (_description, fields, expectedAmounts) => {
  expect(listPeriodAmounts(fields)).toEqual(expectedAmounts)
})

test('a partial period never costs more than the full one, and all views of the price agree', () => {
  const item = fc.record({
    id: fc.uuid(),
    qty: fc.integer({ min: 1, max: 5 }),
    dailyRate: fc.nat(100),
    weeklyRate: fc.option(fc.nat(800)),
    monthlyRate: fc.option(fc.nat(3200)),
    flatRate: fc.constantFrom(null, null, null, 333),
    priceOverride: fc.constantFrom(null, null, 150, 5000),
    taxRate: fc.constantFrom(0, 19),
    seasons: fc.subarray([
      { name: 'Low', start: '2027-01-01', end: '2027-02-14', percent: -12.5 },
      { name: 'High', start: '2027-03-01', end: '2027-04-15', percent: 33 },
    ]),
  })
  const terms = fc.record({
    start: fc.nat(90).map((offset) => addDays('2027-01-01', offset)),
    billingPeriod: fc.constantFrom('week', 'month'),
    items: fc.uniqueArray(item.map(createItemLine), { selector: ({ id }) => id, maxLength: 3 }),
    services: fc.subarray([createServiceLine(), createServiceLine({ id: 'c', per: 'day', price: 7 })]),
    discount: fc.constantFrom(null, { type: 'percent', value: 7.5 }, { type: 'amount', value: 2500 }),
  })

  fc.assert(
    fc.property(terms, fc.nat(120), (fields, dayCount) => {
      const booking = createPricedBooking({ ...fields, end: addDays(fields.start, dayCount) })
      const end = listBillingPeriods(booking).at(-1)!.fullEnd
      expect(pricePeriods(booking).at(-1)!.amount).toBeLessThanOrEqual(pricePeriods({ ...booking, end }).at(-1)!.amount)

      for (const lines of [calculatePriceLines(booking), listDueLines(booking, end)]) {
        expect(sumAmounts(lines)).toBe(booking.subtotal)
        expect(new Set(lines.map(({ sourceKey }) => sourceKey)).size).toBe(lines.length)
        expect(lines.filter((line) => line.amount !== line.unitAmount * line.qty * (line.dayCount ?? 1))).toEqual([])
      }
    }),
    { seed: 20270131, numRuns: 500 },
  )
})

test('sums up ten years of weeks in one line and two groups of periods', () => {
  const items = [createItemLine({ weeklyRate: 20_000, taxRate: 20, taxName: 'VAT' })]
  const booking = createPricedBooking({ start: '2029-01-01', end: '2038-12-29', billingPeriod: 'week', items })

  expect(summarizePrice({ ...booking, pricesIncludeTax: false })).toMatchObject({
    priceLines: [
      {
        amount: 10_430_000,
        basis: {
          parts: [
            { unit: 'week', count: 521 },
            { unit: 'day', count: 2 },
          ],
        },
      },
    ],
    periodGroups: [
      { periodCount: 521, amount: 24_000 },
      { periodCount: 1, amount: 12_000 },
    ],
    total: 12_516_000,
  })
})

describe('due lines', () => {
  const booking = createPricedBooking({ ...TENANCY, charges: [TOLL] })

  test('the first period and a charge are due at once, and a later period from its first day', () => {
    expect(listDueAmounts(booking, '2027-01-30')).toEqual([120_000, 850])
    expect(listDueAmounts(booking, '2027-02-27')).toEqual([120_000, 850])
    expect(listDueAmounts(booking, '2027-02-28')).toEqual([120_000, 120_000, 850])
  })

  test('a completed booking is due in full, and a cancelled one owes only its charges', () => {
    expect(listDueAmounts({ ...booking, status: 'completed' }, '2027-02-01')).toEqual([120_000, 120_000, 50_000, 850])
    expect(
      listDueAmounts({ ...booking, status: 'cancelled', discount: { type: 'amount', value: 500 } }, '2027-02-01'),
    ).toEqual([850])
  })

  test('periods that start by billedThrough are not due, but a service that is added later is', () => {
    const imported = createPricedBooking({ ...TENANCY, billedThrough: '2027-02-28' })

    expect(imported.nextBillingDate).toBe('2027-03-31')
    expect(listDueAmounts(imported, '2027-03-31')).toEqual([50_000])
    expect(listDueAmounts({ ...imported, services: [createServiceLine()] }, '2027-03-01')).toEqual([
      240_000, 1000, -240_000,
    ])
  })

  test('a rental that was billed elsewhere owes only an extension', () => {
    const imported = createPricedBooking({ billedThrough: '2027-03-04' })

    expect(listDueAmounts(imported, '2027-03-04')).toEqual([])
    expect(listDueAmounts({ ...imported, end: '2027-03-02' }, '2027-03-04')).toEqual([])
    expect(listDueAmounts({ ...imported, end: '2027-03-06' }, '2027-03-04')).toEqual([25_000, -15_000])
  })
})
