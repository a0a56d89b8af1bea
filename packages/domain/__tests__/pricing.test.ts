import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  addDays,
  calculateDeposit,
  calculatePercentage,
  calculatePriceLines,
  countDays,
  listDates,
  prorateAmount,
  sumAmounts,
  summarizePrice,
  type ItemLine,
} from '../src'
import { createItemLine, createPricedBooking, createServiceLine } from './support/priced-bookings'

const SEED = { seed: 20270505 }
const SUMMER = { name: 'Summer', start: '2027-07-01', end: '2027-08-31', percent: 20 }

const anyStart = fc.nat(800).map((offset) => addDays('2027-01-01', offset))
const anyRates = fc.record({
  dailyRate: fc.nat(100),
  weeklyRate: fc.option(fc.nat(800)),
  monthlyRate: fc.option(fc.nat(3200)),
})

const bookItem = (start: string, dayCount: number, item: Partial<ItemLine>) =>
  createPricedBooking({ start, end: addDays(start, dayCount), items: [createItemLine(item)] })

const listAmounts = (...fields: Parameters<typeof createPricedBooking>) =>
  calculatePriceLines(createPricedBooking(...fields)).map(({ kind, amount }) => [kind, amount])

test('adds 19.99 and 3 × 0.10 to 2029 minor units, without the deposit', () => {
  const booking = createPricedBooking({
    start: '2027-05-05',
    end: '2027-05-05',
    items: [createItemLine({ dailyRate: 1999, deposit: 500 })],
    services: [createServiceLine({ qty: 3, price: 10 })],
  })

  expect(booking.subtotal).toBe(2029)
  expect(calculateDeposit(booking)).toBe(500)
  expect(calculatePriceLines(booking).map(({ sourceKey }) => sourceKey)).toEqual(['item:a', 'service:b'])
})

test('with daily rates only, the subtotal equals a day-by-day sum in every billing period', () => {
  const qty = fc.integer({ min: 1, max: 200 })
  const amount = fc.nat(1_000_000)
  const terms = fc.record({
    items: fc.array(fc.record({ qty, dailyRate: amount }).map(createItemLine)),
    services: fc.array(
      fc.record({ qty, price: amount, per: fc.constantFrom('booking', 'day') }).map(createServiceLine),
    ),
    billingPeriod: fc.constantFrom('once', 'week', 'month'),
  })

  fc.assert(
    fc.property(anyStart, fc.nat(60), terms, (start, length, fields) => {
      const range = { start, end: addDays(start, length) }
      let expectedSubtotal = 0
      for (const date of new Set([start, ...listDates(range)])) {
        for (const item of fields.items) {
          expectedSubtotal += item.dailyRate * item.qty
        }
        for (const service of fields.services.filter(({ per }) => per === 'day' || date === start)) {
          expectedSubtotal += service.price * service.qty
        }
      }
      expect(createPricedBooking({ ...range, ...fields }).subtotal).toBe(expectedSubtotal)
    }),
    SEED,
  )
})

describe('rates', () => {
  test.each([
    ['2027-03-01', 0, 50, '1 day'],
    ['2027-03-01', 4, 200, '4 day'],
    ['2027-03-01', 5, 200, '1 week'],
    ['2027-03-01', 9, 300, '1 week,2 day'],
    ['2027-03-01', 12, 400, '2 week'],
    ['2027-03-01', 24, 700, '1 month'],
    ['2027-03-01', 31, 700, '1 month'],
    ['2027-02-01', 31, 850, '1 month,3 day'],
    ['2027-01-31', 67, 1650, '2 month,1 week,1 day'],
  ])(
    'at 50 a day, 200 a week and 700 a month, %s plus %i days costs %i',
    (start, dayCount, expectedAmount, expectedMix) => {
      const [line] = calculatePriceLines(
        bookItem(start, dayCount, { dailyRate: 50, weeklyRate: 200, monthlyRate: 700 }),
      )
      const parts = line?.basis?.type === 'rates' ? line.basis.parts : []

      expect([line?.amount, parts.map(({ count, unit }) => `${count} ${unit}`).join()]).toEqual([
        expectedAmount,
        expectedMix,
      ])
    },
  )

  test.each([
    [{ weeklyRate: 200 }, 400],
    [{ monthlyRate: 700 }, 700],
    [{}, 0],
  ])('with a daily rate of 0 and %j, 9 days cost %i', (rates, expectedAmount) => {
    expect(bookItem('2027-03-01', 9, { dailyRate: 0, ...rates }).subtotal).toBe(expectedAmount)
  })

  test('a flat rate replaces the other rates, and an override replaces the flat rate', () => {
    const item = { qty: 3, weeklyRate: 100, flatRate: 8000 }

    expect(bookItem('2027-03-01', 40, item).subtotal).toBe(24_000)
    expect(bookItem('2027-03-01', 40, { ...item, priceOverride: 0 }).subtotal).toBe(0)
  })

  test('the price equals the minimum over all mixes that cover the rental', () => {
    fc.assert(
      fc.property(anyStart, fc.integer({ min: 1, max: 130 }), anyRates, (start, dayCount, rates) => {
        const [year, month, day] = start.split('-').map(Number) as [number, number, number]
        const dailyRate = rates.dailyRate === 0 && (rates.weeklyRate || rates.monthlyRate) ? Infinity : rates.dailyRate
        let expectedPrice = Infinity
        for (let monthCount = 0; monthCount <= (rates.monthlyRate === null ? 0 : 5); monthCount++) {
          const monthEnd = Math.min(Date.UTC(year, month - 1 + monthCount, day), Date.UTC(year, month + monthCount, 0))
          const monthDayCount = countDays(start, new Date(monthEnd).toISOString().slice(0, 10))
          for (let weekCount = 0; weekCount <= (rates.weeklyRate === null ? 0 : 20); weekCount++) {
            const remainder = dayCount - monthDayCount - 7 * weekCount
            const dayPrice = remainder > 0 ? remainder * dailyRate : 0
            const price = monthCount * (rates.monthlyRate ?? 0) + weekCount * (rates.weeklyRate ?? 0) + dayPrice
            expectedPrice = Math.min(expectedPrice, price)
          }
        }
        expect(bookItem(start, dayCount, rates).subtotal).toBe(expectedPrice)
      }),
      { ...SEED, numRuns: 1000 },
    )
  })

  test('a longer rental never has a lower base price', () => {
    const anyItem = fc.tuple(anyRates, fc.record({ priceOverride: fc.option(fc.nat(3000), { freq: 2 }) }))
    fc.assert(
      fc.property(
        anyStart,
        anyItem,
        fc.constantFrom('once', 'week', 'month'),
        (start, [rates, override], billingPeriod) => {
          const items = [createItemLine({ ...rates, ...override })]
          const subtotals = Array.from(
            { length: 70 },
            (_, dayCount) =>
              createPricedBooking({ start, end: addDays(start, dayCount), items, billingPeriod }).subtotal,
          )
          expect(subtotals).toEqual([...subtotals].sort((first, second) => first - second))
        },
      ),
      SEED,
    )
  })
})

describe('seasons', () => {
  test.each([
    ['2027-06-30', 15_000],
    ['2027-07-01', 18_000],
    ['2027-08-31', 18_000],
    ['2027-09-01', 15_000],
  ])('3 days from %s cost %i, by the season of the first day', (start, expectedSubtotal) => {
    expect(bookItem(start, 3, { seasons: [SUMMER] }).subtotal).toBe(expectedSubtotal)
  })

  test('a season adjusts the whole item price, but no service and no override', () => {
    const seasons = [{ ...SUMMER, percent: -10 }]
    const items = [
      createItemLine({ qty: 120, flatRate: 125, seasons }),
      createItemLine({ id: 'c', priceOverride: 900, seasons }),
    ]

    expect(listAmounts({ start: '2027-07-01', end: '2027-07-02', items, services: [createServiceLine()] })).toEqual([
      ['item', 15_000],
      ['item', 900],
      ['season', -1500],
      ['service', 1000],
    ])
  })
})

describe('discounts', () => {
  const lines = {
    items: [createItemLine({ taxRate: 20, taxName: 'VAT' })],
    services: [createServiceLine({ price: 7500, taxRate: 5, taxName: 'Reduced' })],
  }

  test('an amount is prorated across the tax rates', () => {
    const booking = createPricedBooking({ ...lines, discount: { type: 'amount', value: 1000 } })

    expect(summarizePrice({ ...booking, pricesIncludeTax: false })).toMatchObject({
      priceLines: [{ amount: 15_000 }, { amount: 7500 }, { amount: -667, taxRate: 20 }, { amount: -333, taxRate: 5 }],
      taxes: [{ taxAmount: 2867 }, { taxAmount: 358 }],
      total: 24_725,
    })
  })

  test('a discount loses no minor unit, and exceeds the price of no tax rate', () => {
    const item = fc.record({
      id: fc.uuid(),
      flatRate: fc.nat(10 ** 9).map((rate) => rate * 999),
      taxRate: fc.constantFrom(0, 5, 8.875, 20),
    })
    const discount = fc.oneof(
      fc.record({ type: fc.constant('amount'), value: fc.nat().map((value) => value * 1001) }),
      fc.record({ type: fc.constant('percent'), value: fc.nat(100) }),
    )
    fc.assert(
      fc.property(
        fc.uniqueArray(item.map(createItemLine), { selector: ({ id }) => id }),
        discount,
        (items, { type, value }) => {
          const price = items.reduce((sum, { flatRate }) => sum + flatRate!, 0)
          const expectedDiscount =
            type === 'amount' ? Math.min(value, price) : Number((BigInt(price) * BigInt(value) + 50n) / 100n)
          const priceLines = calculatePriceLines(createPricedBooking({ items, discount: { type, value } }))

          expect(sumAmounts(priceLines)).toBe(price - expectedDiscount)
          for (const { taxRate } of items) {
            expect(sumAmounts(priceLines.filter((line) => line.taxRate === taxRate))).toBeGreaterThanOrEqual(0)
          }
        },
      ),
      { ...SEED, numRuns: 500 },
    )
  })

  test('each prorated share is between 0 and its weight', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(5)), fc.nat(), (otherWeights, randomValue) => {
        const weights = [1, ...otherWeights]
        const amount = randomValue % (weights.reduce((sum, weight) => sum + weight) + 1)
        const shares = prorateAmount(amount, weights)

        expect(shares.reduce((sum, share) => sum + share)).toBe(amount)
        expect(shares.filter((share, index) => share < 0 || share > weights[index]!)).toEqual([])
      }),
      SEED,
    )
  })
})

test.each([
  [50, 1, 1],
  [50, -1, -1],
  [1000, 1.15, 12],
  [9_999_999_999_999, 8.875, 887_500_000_000],
  [9_999_999_499_999, 99.9999, 9_999_989_500_000],
])('%i at %d percent rounds half away from zero to %i', (amount, percent, expectedAmount) => {
  expect(calculatePercentage(amount, percent)).toBe(expectedAmount)
})
