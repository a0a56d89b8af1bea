import { beforeEach, describe, expect, test } from '@jest/globals'
import type { ApiError } from '@rentlark/contract'
import { createBooking, createItem, type TestMember } from '@rentlark/dev/testing'
import { CONFLICT, setUpMayCalendar, toDate, toRange } from './support/may-calendar'
import { setUpServer } from './support/server'

const server = setUpServer()
const { business, setToday, confirmDays, listQuantities } = setUpMayCalendar(server)

let manager: TestMember
let itemId: string

beforeEach(() => {
  manager = business.manager
  itemId = business.item.id
})

describe('Confirm', () => {
  test('is refused for an overlap, with the holding booking, the next free range and alternatives', async () => {
    const spare = await createItem(manager, { name: 'Spare van', code: 'VAN-2' })
    const bookedVan = await createItem(manager, { name: 'Booked van' })
    await createItem(manager, { name: 'Broken van', status: 'maintenance' })
    await createItem(manager, { name: 'Drill', category: 'Tools' })
    await createBooking(business, { ...toRange(5, 9), items: [{ itemId: bookedVan.id }], confirm: true })
    const { bookingId } = await confirmDays(1, 5)
    await confirmDays(6, 8)
    const request = await createBooking(business, toRange(4, 6))

    await expect(manager.confirmBooking({ bookingId: request.id })).rejects.toMatchObject({
      ...CONFLICT,
      details: {
        conflicts: [
          {
            itemId,
            itemName: 'Transit van',
            ...toRange(4, 5),
            requestedQuantity: 1,
            availableQuantity: 0,
            nextFreeRange: toRange(8, 10),
            alternatives: [{ itemId: spare.id, name: 'Spare van', identifier: 'VAN-2' }],
            bookings: [{ bookingId, clientName: 'Carl Client', status: 'confirmed', ...toRange(1, 5) }],
          },
        ],
      },
    })
    expect(await listQuantities(4, 7)).toEqual([0, 1, 0])
  })

  test('blocks the day of a same-day rental', async () => {
    await confirmDays(5, 5)

    await expect(confirmDays(5, 6)).rejects.toMatchObject(CONFLICT)
    await expect(confirmDays(5, 5)).rejects.toMatchObject(CONFLICT)
    expect(await listQuantities(4, 7)).toEqual([1, 0, 1])
  })

  test('allows a booking to start on the day that another ends', async () => {
    await confirmDays(1, 5)
    expect(await listQuantities(4, 6)).toEqual([0, 1])

    await confirmDays(5, 8)

    expect(await listQuantities(4, 9)).toEqual([0, 0, 0, 0, 1])
  })

  test('compares the peak daily usage, not the sum, with the stock', async () => {
    await manager.updateItem({ itemId, body: { stockQuantity: 200 } })
    await confirmDays(1, 3, 120)
    await confirmDays(3, 5, 150)

    await expect(confirmDays(2, 6, 51)).rejects.toMatchObject({
      details: { conflicts: [{ ...toRange(3, 5), requestedQuantity: 51, availableQuantity: 50 }] },
    })
    await expect(confirmDays(20, 22, 201)).rejects.toMatchObject({
      details: { conflicts: [{ availableQuantity: 200, nextFreeRange: null }] },
    })
    await confirmDays(2, 6, 50)
    expect(await listQuantities(1, 7)).toEqual([80, 30, 0, 0, 150, 200])
  })

  test('applies a later edit of bufferDays to existing and new bookings', async () => {
    await confirmDays(10, 12)
    await manager.updateItem({ itemId, body: { bufferDays: 2 } })

    expect(await listQuantities(13, 15)).toEqual([0, 1])
    await expect(confirmDays(13, 15)).rejects.toMatchObject(CONFLICT)
    await expect(confirmDays(7, 9)).rejects.toMatchObject(CONFLICT)
    await confirmDays(7, 8)
    await confirmDays(14, 15)
  })

  test('succeeds for exactly 1 of 50 concurrent overlapping requests', async () => {
    const requests = await Promise.all(Array.from({ length: 50 }, () => createBooking(business, toRange(4, 6))))

    const outcomes = await Promise.all(
      requests.map(({ id }) =>
        manager.confirmBooking({ bookingId: id }).then(
          ({ status }) => status,
          ({ code }: ApiError) => code,
        ),
      ),
    )

    expect(outcomes.sort()).toEqual([...Array<string>(49).fill('booking_conflict'), 'confirmed'])
  })

  test('reserves all items or none when concurrent bookings list them in opposite orders', async () => {
    await manager.updateItem({ itemId, body: { stockQuantity: 10 } })
    const table = await createItem(manager, { stockQuantity: 3 })
    const items = [{ itemId }, { itemId: table.id }]

    const results = await Promise.allSettled(
      Array.from({ length: 10 }, (_, index) =>
        createBooking(business, { ...toRange(4, 5), items: index % 2 ? items : [...items].reverse(), confirm: true }),
      ),
    )

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(Array(7).fill({ reason: CONFLICT }))
    expect(await listQuantities(4, 5)).toEqual([7])
  })
})

describe('Start', () => {
  test('is refused while an overdue rental holds the unit, which also occupies today and the buffer', async () => {
    await manager.updateItem({ itemId, body: { bufferDays: 1 } })
    const first = await confirmDays(1, 3)
    const second = await confirmDays(8, 9)
    await manager.startBooking(first)
    setToday(5)

    const { data } = await manager.listAvailability({ query: { ...toRange(5, 8), includeBookings: true } })

    expect(data[0]?.bookings).toMatchObject([{ ...first, isOverdue: true, ...toRange(1, 6) }])
    expect(await listQuantities(5, 8)).toEqual([0, 0, 1])
    await expect(confirmDays(5, 5)).rejects.toMatchObject(CONFLICT)
    setToday(8)
    await expect(manager.startBooking(second)).rejects.toMatchObject({
      ...CONFLICT,
      details: { conflicts: [{ nextFreeRange: null, bookings: [{ ...first, isOverdue: true }] }] },
    })
  })

  test('waits on the changeover day until the previous rental is completed', async () => {
    const first = await confirmDays(1, 5)
    const second = await confirmDays(5, 8)
    await manager.startBooking(first)
    setToday(5)

    await expect(manager.startBooking(second)).rejects.toMatchObject(CONFLICT)
    await manager.completeBooking({ ...first, body: {} })

    expect(await manager.startBooking(second)).toMatchObject({ status: 'active' })
  })

  test('needs the days before an early pickup free, and then occupies them', async () => {
    const first = await confirmDays(2, 3)
    const second = await confirmDays(4, 5)

    await expect(manager.startBooking(second)).rejects.toMatchObject({ details: { conflicts: [toRange(2, 3)] } })
    await manager.cancelBooking(first)
    expect(await listQuantities(1, 6)).toEqual([1, 1, 1, 0, 1])
    await manager.startBooking(second)

    expect(await listQuantities(1, 6)).toEqual([0, 0, 0, 0, 1])
  })

  test('is allowed after the end date, also if another booking is confirmed for today', async () => {
    const first = await confirmDays(1, 3)
    await confirmDays(4, 6)
    setToday(4)

    expect(await manager.startBooking(first)).toMatchObject({ status: 'active', isOverdue: true })
  })
})

describe('an edit', () => {
  test('is checked on the added days and quantity only', async () => {
    const first = await confirmDays(3, 5)
    await confirmDays(5, 8)
    await manager.updateItem({ itemId, body: { bufferDays: 1 } })

    await manager.updateBooking({ ...first, body: { start: toDate(2) } })

    await expect(manager.updateBooking({ ...first, body: { end: toDate(6) } })).rejects.toMatchObject(CONFLICT)
    await expect(manager.updateBooking({ ...first, body: { items: [{ itemId, qty: 2 }] } })).rejects.toMatchObject(
      CONFLICT,
    )
    expect(await listQuantities(1, 4)).toEqual([1, 0, 0])
  })

  test('cannot extend an overdue rental into the days of the next booking', async () => {
    const first = await confirmDays(1, 3)
    await confirmDays(4, 5)
    await manager.startBooking(first)
    setToday(4)

    await expect(manager.updateBooking({ ...first, body: { end: toDate(5) } })).rejects.toMatchObject(CONFLICT)
  })

  test('frees a removed item', async () => {
    const booking = await confirmDays(1, 3)
    const spare = await createItem(manager)

    await manager.updateBooking({ ...booking, body: { items: [{ itemId: spare.id }] } })

    expect(await listQuantities(1, 3)).toEqual([1, 1])
  })
})

test.each([
  [0, [1, 1, 1, 1]],
  [2, [1, 0, 0, 1]],
])('Complete frees the units %i buffer days from today', async (bufferDays, expectedQuantities) => {
  const booking = await confirmDays(1, 10)
  await manager.startBooking(booking)
  setToday(3)
  await manager.completeBooking({ ...booking, body: {} })

  await manager.updateItem({ itemId, body: { bufferDays } })

  expect(await listQuantities(2, 6)).toEqual(expectedQuantities)
})

test.each(['maintenance', 'retired'] as const)(
  'status %s blocks create, Confirm and Start, and not Complete or Cancel',
  async (status) => {
    const active = await confirmDays(1, 2)
    const confirmed = await confirmDays(3, 4)
    const request = await createBooking(business, toRange(5, 6))
    await manager.startBooking(active)
    await manager.updateItem({ itemId, body: { status } })
    const expectedError = { status: 409, code: 'item_unavailable', details: { items: [{ itemId, status }] } }

    expect(await manager.completeBooking({ ...active, body: {} })).toMatchObject({ status: 'completed' })
    await expect(createBooking(business, toRange(7, 8))).rejects.toMatchObject(expectedError)
    await expect(manager.confirmBooking({ bookingId: request.id })).rejects.toMatchObject(expectedError)
    await expect(manager.startBooking(confirmed)).rejects.toMatchObject(expectedError)
    expect(await manager.cancelBooking(confirmed)).toMatchObject({ status: 'cancelled' })
    expect(await listQuantities(7, 8)).toEqual([0])
  },
)

test("a quote reports conflicts without its own booking, and without other clients' details for a client", async () => {
  const booking = await confirmDays(1, 5)
  const body = { ...toRange(4, 6), itemId }

  const { conflicts } = await business.client.quoteBooking({ body })

  expect(conflicts).toMatchObject([{ ...toRange(4, 5), nextFreeRange: toRange(5, 7) }])
  expect(conflicts[0]).not.toHaveProperty('bookings')
  expect((await manager.quoteBooking({ body: { ...body, ...booking } })).conflicts).toEqual([])
})
