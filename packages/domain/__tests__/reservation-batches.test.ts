import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { addDays, listBatchConflicts, listItemConflicts, type Reservation, type ReservedItem } from '../src'

const TODAY = '2031-05-01'
const ITEM: ReservedItem = {
  id: 'van',
  name: 'Van',
  category: 'Vans',
  status: 'available',
  archivedAt: null,
  stockQuantity: 1,
  bufferDays: 0,
  reservations: [],
}

const createRequest = (
  holderId: string,
  startDay: number,
  dayCount: number,
  fields?: Partial<Reservation>,
): Reservation => ({
  holderId,
  qty: 1,
  status: 'confirmed',
  pickupDate: null,
  start: addDays(TODAY, startDay),
  end: addDays(TODAY, startDay + dayCount),
  ...fields,
})

test('refuses the same requests as checking them one after another', () => {
  const requestArbitrary = fc
    .tuple(
      fc.nat(8),
      fc.nat(15),
      fc.nat(5),
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom('confirmed', 'active', 'blocked'),
    )
    .map(([id, startDay, dayCount, qty, status]) =>
      createRequest(`${status}-${id}`, startDay, dayCount, { qty, status }),
    )

  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5 }),
      fc.nat(2),
      fc.array(requestArbitrary, { minLength: 15 }),
      (stockQuantity, bufferDays, requests) => {
        const item = { ...ITEM, stockQuantity, bufferDays }
        const accepted = new Map<string, Reservation>()
        const expectedConflicts = requests.flatMap((request) => {
          const booking = { ...request, id: request.holderId, items: [{ itemId: item.id, qty: request.qty }] }
          const conflicts = listItemConflicts(booking, [{ ...item, reservations: [...accepted.values()] }], TODAY)
          if (conflicts.length === 0) {
            accepted.set(request.holderId, request)
          }
          return conflicts.map(({ start }) => ({ bookingId: request.holderId, start }))
        })

        expect(listBatchConflicts(item, requests, TODAY, 100)).toMatchObject(expectedConflicts)
      },
    ),
    { seed: 7, numRuns: 100 },
  )
})

test('finds the one conflict among 100,001 overlapping requests, with a holder', () => {
  const request = createRequest('', 0, 3)
  const requests = Array.from({ length: 100_001 }, (_, index) => ({ ...request, holderId: String(index) }))

  expect(listBatchConflicts({ ...ITEM, stockQuantity: 100_000 }, requests, TODAY, 100)).toMatchObject([
    { bookingId: '100000', start: '2031-05-01', end: '2031-05-04', availableQuantity: 0, holder: { holderId: '0' } },
  ])
})

test('accepts an overdue rental beside the next booking, unless it is already stored', () => {
  const [overdue, next] = [createRequest('overdue', -5, 3, { status: 'active' }), createRequest('next', 0, 2)]

  expect(listBatchConflicts(ITEM, [overdue, next], TODAY, 100)).toEqual([])
  expect(listBatchConflicts({ ...ITEM, reservations: [overdue] }, [next], TODAY, 100)).toMatchObject([
    { bookingId: 'next' },
  ])
})
