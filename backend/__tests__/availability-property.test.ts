import { expect, test } from '@jest/globals'
import { ApiError } from '@rentlark/contract'
import { createConfirmedBooking, createItem, createTestBusiness, type TestBusiness } from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import fc from 'fast-check'
import {
  countFreeUnits,
  listShortages,
  MODEL_DAYS,
  type ModelHolder,
  type ModelItem,
} from './support/naive-availability'
import { setUpServer } from './support/server'

const server = setUpServer()

const KINDS = ['book', 'block', 'edit', 'start', 'swap', 'complete', 'remove'] as const
const FIRST_TODAY = 3

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...KINDS, 'book', 'edit', 'start', 'swap'),
  holderIndex: fc.nat(20),
  itemIndexes: fc.uniqueArray(fc.nat(2), { minLength: 1, maxLength: 2 }),
  qty: fc.constantFrom(1, 1, 2, 3),
  startOffset: fc.integer({ min: -2, max: 7 }),
  dayCount: fc.nat(5),
  elapsedDayCount: fc.constantFrom(0, 0, 1),
})
const itemArbitrary = fc.record({ stockQuantity: fc.integer({ min: 1, max: 5 }), bufferDays: fc.nat(2) })

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** A request, with the state of its booking or block if it succeeds. */
type Change = [next: ModelHolder, send: () => Promise<{ id: string } | undefined>]

const toDate = (day: number) => addDays('2031-05-01', day)
const toRange = ({ start, end }: { start: number; end: number }) => ({ start: toDate(start), end: toDate(end) })
const toItems = ({ lines }: ModelHolder) =>
  lines.filter(({ returnDay }) => returnDay === undefined).map(({ item, qty }) => ({ itemId: item.id, qty }))

const planCreation = (business: TestBusiness, items: ModelItem[], step: Step, today: number): Change => {
  const start = today + step.startOffset
  const lines = step.itemIndexes.map((index) => ({ item: items[index]!, qty: step.qty }))
  const next: ModelHolder = { id: '', status: 'confirmed', start, end: start + step.dayCount, lines }
  const body = { ...toRange(next), ...toItems(next)[0]!, kind: 'maintenance' as const }
  return step.kind === 'block'
    ? [{ ...next, status: 'blocked', lines: lines.slice(0, 1) }, () => business.manager.createItemBlock({ body })]
    : [next, () => createConfirmedBooking(business, { ...toRange(next), items: toItems(next) })]
}

const planUpdate = (
  { manager }: TestBusiness,
  items: ModelItem[],
  holder: ModelHolder,
  step: Step,
  today: number,
): Change => {
  const { id, status, lines } = holder
  const outLines = lines.filter(({ returnDay }) => returnDay === undefined)
  const line = outLines[step.dayCount % outLines.length]!
  switch (step.kind) {
    case 'start':
      return [{ ...holder, status: 'active', pickupDay: today }, () => manager.startBooking({ bookingId: id })]
    case 'complete': {
      const returnedLines = lines.map((other) => ({ returnDay: today, ...other }))
      return [
        { ...holder, status: 'completed', lines: returnedLines },
        () => manager.completeBooking({ bookingId: id }),
      ]
    }
    case 'remove':
      return [
        { ...holder, status: 'removed', lines: [] },
        () =>
          status === 'blocked' ? manager.deleteItemBlock({ blockId: id }) : manager.cancelBooking({ bookingId: id }),
      ]
    case 'swap': {
      const spareItems = items.filter((candidate) => !outLines.some((other) => other.item === candidate))
      const item = spareItems[step.qty % spareItems.length]!
      const nextLines = lines
        .filter((other) => other.item !== item)
        .map((other) => (other === line ? { item, qty: line.qty, swapDay: today } : other))
        .concat(status === 'active' ? [{ ...line, returnDay: today }] : [])
      const body = { itemId: line.item.id, replacementItemId: item.id }
      return [{ ...holder, lines: nextLines }, () => manager.swapBookingItem({ bookingId: id, body })]
    }
    default: {
      const start = status === 'active' || step.holderIndex % 2 ? holder.start : today + step.startOffset
      const nextLines = lines.map((other) => (other === line ? { ...line, qty: step.qty } : other))
      const next = { ...holder, start, end: start + step.dayCount, lines: nextLines }
      return [
        next,
        () =>
          status === 'blocked'
            ? manager.updateItemBlock({ blockId: id, body: { ...toRange(next), qty: step.qty } })
            : manager.updateBooking({ bookingId: id, body: { ...toRange(next), items: toItems(next) } }),
      ]
    }
  }
}

const SOURCE_STATUSES: Record<Step['kind'], ModelHolder['status'][]> = {
  book: [],
  block: [],
  edit: ['confirmed', 'active', 'blocked'],
  start: ['confirmed'],
  swap: ['confirmed', 'active'],
  complete: ['active'],
  remove: ['confirmed', 'blocked'],
}

test('availability and refusals match a day-by-day count over random bookings, blocks, buffers, swaps and edits', async () => {
  const setToday = (day: number) => server.clock.setTime(`${toDate(day)}T12:00:00Z`)
  setToday(FIRST_TODAY)
  const business = await createTestBusiness(server)
  const outcomes = new Set<string>()
  let runCount = 0

  const runSteps = async (stocks: Omit<ModelItem, 'id'>[], steps: Step[]) => {
    const category = `Run ${runCount++}`
    const items = await Promise.all(
      stocks.map((stock, index) => createItem(business.manager, { ...stock, category, name: `Item ${index}` })),
    )
    let holders: ModelHolder[] = []
    let today = FIRST_TODAY

    for (const step of steps) {
      setToday((today += step.elapsedDayCount))
      const candidates = holders.filter(({ status }) => SOURCE_STATUSES[step.kind].includes(status))
      const holder = candidates[step.holderIndex % candidates.length]
      const [next, send] = holder
        ? planUpdate(business, items, holder, step, today)
        : planCreation(business, items, step, today)
      const expectedConflicts = listShortages(holders, next, today).map((shortage) => ({
        ...shortage,
        ...toRange(shortage),
      }))

      const result = await send().catch((error: ApiError) => error)

      expect(result instanceof ApiError ? (result.details?.conflicts ?? result) : []).toMatchObject(expectedConflicts)
      if (!(result instanceof ApiError)) {
        holders = [...holders.filter((other) => other !== holder), { ...next, id: result?.id ?? next.id }]
      }
      outcomes.add(
        `${holder ? step.kind : 'create'} ${next.status} ${result instanceof ApiError ? 'refused' : 'accepted'}`,
      )
      const { data } = await business.manager.listAvailability({
        query: { category, ...toRange({ start: 0, end: MODEL_DAYS.length }) },
      })
      expect(data.map(({ days }) => days.map(({ availableQuantity }) => availableQuantity))).toEqual(
        items.map((item) => MODEL_DAYS.map((day) => countFreeUnits(holders, item, day, today))),
      )
    }
  }
  await fc.assert(
    fc.asyncProperty(
      fc.array(itemArbitrary, { minLength: 3, maxLength: 3 }),
      fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }),
      runSteps,
    ),
    { seed: 20_310_501, numRuns: 12, unbiased: true, endOnFailure: true },
  )

  // Each of the 8 changes that can conflict was both accepted and refused. Complete and remove always succeed.
  expect(outcomes.size).toBe(18)
}, 300_000)
