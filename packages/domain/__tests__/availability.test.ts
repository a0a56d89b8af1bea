import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  addDays,
  countReservedUnits,
  findNextFreeRange,
  listDayAvailability,
  listItemConflicts,
  type BookingTerm,
  type ReservedItem,
} from '../src'

// The reference implementation works on day indexes, one day at a time.
const TODAY = 15
const DAYS = Array.from({ length: 60 }, (_, index) => index)
const OPTIONS = { seed: 20_310_301, numRuns: 1000 }

const toDate = (day: number) => addDays('2031-02-14', day)
const DATES = DAYS.map(toDate)

const createHoldArbitrary = (...statuses: ('confirmed' | 'active' | 'completed')[]) =>
  fc
    .record({
      status: fc.constantFrom(...statuses),
      start: fc.integer({ min: 0, max: 30 }),
      dayCount: fc.integer({ min: 0, max: 8 }),
      pickupDay: fc.integer({ min: 10, max: TODAY }),
      qty: fc.integer({ min: 1, max: 3 }),
    })
    .map(({ status, start, dayCount, pickupDay, qty }) =>
      status === 'completed'
        ? { status, start: pickupDay, end: pickupDay, pickupDay: null, qty }
        : { status, start, end: start + dayCount, pickupDay: status === 'active' ? pickupDay : null, qty },
    )

const stockArbitrary = fc.record({
  stockQuantity: fc.integer({ min: 1, max: 6 }),
  bufferDays: fc.integer({ min: 0, max: 3 }),
  holds: fc.array(createHoldArbitrary('confirmed', 'confirmed', 'active', 'completed'), { maxLength: 6 }),
})

type Stock = typeof stockArbitrary extends fc.Arbitrary<infer Value> ? Value : never
type Hold = Stock['holds'][number]

const isHeld = (hold: Hold, bufferDays: number, day: number, includesOverdueDays = true) => {
  if (hold.status === 'completed') {
    return day >= TODAY && day < hold.end + bufferDays
  }
  const isOverdue = includesOverdueDays && hold.status === 'active' && hold.end < TODAY
  const lastDay = isOverdue ? TODAY : Math.max(hold.start, hold.end - 1)
  return day >= Math.min(hold.start, hold.pickupDay ?? Infinity) && day <= lastDay + bufferDays
}

const sumQuantities = (holds: Hold[]) => holds.reduce((sum, { qty }) => sum + qty, 0)
const countUsage = ({ holds, bufferDays }: Stock, day: number) =>
  sumQuantities(holds.filter((hold) => isHeld(hold, bufferDays, day)))
const countFree = (stock: Stock, day: number) => Math.max(0, stock.stockQuantity - countUsage(stock, day))
const countActive = ({ holds }: Stock) => sumQuantities(holds.filter(({ status }) => status === 'active'))

const toTerm = ({ status, start, end, pickupDay }: Hold): BookingTerm => ({
  status,
  start: toDate(start),
  end: toDate(end),
  pickupDate: pickupDay === null ? null : toDate(pickupDay),
})

const toItem = (stock: Stock, previous?: Hold): ReservedItem => ({
  ...stock,
  id: 'item',
  name: 'Chair',
  category: 'Seating',
  status: 'available',
  archivedAt: null,
  reservations: [
    ...stock.holds.map((hold, index) => ({ ...toTerm(hold), qty: hold.qty, holderId: `other-${index}` })),
    ...(previous ? [{ ...toTerm(previous), qty: previous.qty, holderId: 'own' }] : []),
  ],
})

test('lists the same daily availability as a day-by-day count', () => {
  fc.assert(
    fc.property(stockArbitrary, (stock) => {
      const days = listDayAvailability(toItem(stock), DATES, toDate(TODAY))

      expect(days.map(({ availableQuantity }) => availableQuantity).join()).toBe(
        DAYS.map((day) => countFree(stock, day)).join(),
      )
    }),
    OPTIONS,
  )
})

test('reports the same conflict as a day-by-day count, for a new, an edited and a started booking', () => {
  const holdArbitrary = createHoldArbitrary('confirmed', 'active')
  fc.assert(
    fc.property(
      stockArbitrary,
      holdArbitrary,
      fc.option(holdArbitrary, { nil: undefined }),
      (stock, hold, previous) => {
        const hasAddedUnits = hold.qty > (previous?.qty ?? 0)
        const isAdded = (day: number) =>
          previous && !hasAddedUnits
            ? isHeld(hold, stock.bufferDays, day, false) && !isHeld(previous, stock.bufferDays, day, false)
            : isHeld(hold, stock.bufferDays, day)
        const shortDays = DAYS.filter((day) => isAdded(day) && countFree(stock, day) < hold.qty)
        const isPickup = hold.status === 'active' && (hasAddedUnits || previous?.status !== 'active')
        const presentQuantity = Math.max(0, stock.stockQuantity - countActive(stock))
        const expectedConflicts = []
        if (shortDays.length > 0) {
          expectedConflicts.push({
            start: toDate(Math.min(...shortDays)),
            end: toDate(Math.max(...shortDays) + 1),
            availableQuantity: Math.min(...shortDays.map((day) => countFree(stock, day))),
          })
        } else if (isPickup && hold.qty > presentQuantity) {
          expectedConflicts.push({ start: toDate(TODAY), end: toDate(TODAY + 1), availableQuantity: presentQuantity })
        }
        const booking = { ...toTerm(hold), id: 'own', items: [{ itemId: 'item', qty: hold.qty }] }

        expect(listItemConflicts(booking, [toItem(stock, previous)], toDate(TODAY))).toMatchObject(expectedConflicts)
      },
    ),
    OPTIONS,
  )
})

test('finds the same next free range as a day-by-day search', () => {
  fc.assert(
    fc.property(stockArbitrary, createHoldArbitrary('confirmed'), (stock, hold) => {
      const freeHold = DAYS.filter((start) => start > hold.start && start >= TODAY && start < 50)
        .map((start) => ({ ...hold, start, end: start + hold.end - hold.start }))
        .find((moved) =>
          DAYS.every((day) => !isHeld(moved, stock.bufferDays, day) || countFree(stock, day) >= hold.qty),
        )

      expect(findNextFreeRange(toItem(stock), toTerm(hold), hold.qty, toDate(TODAY))).toEqual(
        freeHold ? { start: toDate(freeHold.start), end: toDate(freeHold.end) } : null,
      )
    }),
    OPTIONS,
  )
})

test('counts the same reserved units as a day-by-day count from today', () => {
  fc.assert(
    fc.property(stockArbitrary, (stock) => {
      const openStock = { ...stock, holds: stock.holds.filter(({ status }) => status !== 'completed') }

      expect(countReservedUnits(toItem(stock), toDate(TODAY))).toBe(
        Math.max(countActive(stock), ...DAYS.slice(TODAY).map((day) => countUsage(openStock, day))),
      )
    }),
    OPTIONS,
  )
})
