import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  addDays,
  calculateDeposit,
  calculatePriceLines,
  calculateSubtotal,
  DEFAULT_BILLING_OPTIONS,
  listDates,
  type ItemLine,
  type ServiceLine,
} from '../src'

const ITEM: ItemLine = {
  id: 'a',
  itemId: 'van',
  name: 'Van',
  qty: 1,
  dailyRate: 1999,
  weeklyRate: null,
  monthlyRate: null,
  flatRate: null,
  priceOverride: null,
  seasons: [],
  deposit: 500,
  taxRate: 0,
  taxName: null,
}
const SERVICE: ServiceLine = {
  id: 'b',
  serviceId: 'strap',
  name: 'Strap',
  qty: 3,
  price: 10,
  per: 'booking',
  taxRate: 0,
  taxName: null,
}

test('adds 19.99 and 3 × 0.10 to 2029 minor units, without the deposit', () => {
  const terms = {
    ...DEFAULT_BILLING_OPTIONS,
    start: '2027-05-05',
    end: '2027-05-05',
    items: [ITEM],
    services: [SERVICE],
  }

  expect(calculateSubtotal(terms)).toBe(2029)
  expect(calculateDeposit(terms)).toBe(500)
  expect(calculatePriceLines(terms).map(({ sourceKey }) => sourceKey)).toEqual(['item:a', 'service:b'])
})

test('the subtotal equals a day-by-day sum', () => {
  const qty = fc.integer({ min: 1, max: 200 })
  const amount = fc.nat(1_000_000)
  const items = fc.array(fc.record({ qty, dailyRate: amount }).map((fields) => ({ ...ITEM, ...fields })))
  const services = fc.array(
    fc
      .record({ qty, price: amount, per: fc.constantFrom('booking', 'day') })
      .map((fields) => ({ ...SERVICE, ...fields })),
  )

  fc.assert(
    fc.property(fc.nat(800), fc.nat(60), fc.record({ items, services }), (offset, length, lines) => {
      const start = addDays('2027-01-01', offset)
      const range = { start, end: addDays(start, length) }
      let expectedSubtotal = 0
      for (const date of new Set([start, ...listDates(range)])) {
        for (const item of lines.items) {
          expectedSubtotal += item.dailyRate * item.qty
        }
        for (const service of lines.services.filter(({ per }) => per === 'day' || date === start)) {
          expectedSubtotal += service.price * service.qty
        }
      }
      expect(calculateSubtotal({ ...DEFAULT_BILLING_OPTIONS, ...range, ...lines })).toBe(expectedSubtotal)
    }),
    { seed: 20270505 },
  )
})
