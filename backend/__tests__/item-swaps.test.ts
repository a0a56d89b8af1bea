import { expect, test } from '@jest/globals'
import { createIssuedInvoice, createItem } from '@rentlark/dev/testing'
import { listItemPeriods } from '@rentlark/domain'
import { CONFLICT, setUpMayCalendar, toDate, toRange } from './support/may-calendar'
import { setUpServer } from './support/server'

const server = setUpServer()
const { business, setToday, confirmDays, listQuantities } = setUpMayCalendar(server)

/** Starts a rental of 1 to 8 May of a van with 2 buffer days, and moves to 3 May. */
const startRental = async () => {
  const { manager, item } = business
  await manager.updateItem({ itemId: item.id, body: { bufferDays: 2 } })
  const spare = await createItem(manager, { name: 'Luton', dailyRate: 9000 })
  const booking = await confirmDays(1, 8)
  await manager.startBooking(booking)
  setToday(3)
  const swapItem = (itemId = item.id, replacementItemId = spare.id) =>
    manager.swapBookingItem({ ...booking, body: { itemId, replacementItemId } })
  return { manager, item, spare, booking, swapItem }
}

test("a swap keeps the price and what is billed, and records both items' dates", async () => {
  const { manager, item, spare, booking, swapItem } = await startRental()
  await createIssuedInvoice(manager, booking)

  await swapItem()

  const detail = await manager.getBooking(booking)
  expect(detail).toMatchObject({
    itemId: spare.id,
    itemName: 'Luton',
    subtotal: 35_000,
    unbilledAmount: 0,
    isInvoiceable: false,
  })
  expect(listItemPeriods(detail, toDate(5))).toMatchObject([
    { itemId: item.id, ...toRange(1, 3) },
    { itemId: spare.id, ...toRange(3, 5) },
  ])
})

test('a swap reserves the replacement from today, and frees the old item after its buffer, also after an edit', async () => {
  const { manager, spare, booking, swapItem } = await startRental()
  await manager.createItemBlock({ body: { itemId: spare.id, kind: 'own_use', ...toRange(2, 3) } })

  await swapItem()
  await manager.updateBooking({ ...booking, body: { end: toDate(6) } })

  expect(await listQuantities(3, 7)).toEqual([0, 0, 1, 1])
  expect(await listQuantities(1, 7, spare.id)).toEqual([1, 0, 0, 0, 0, 1])
})

test('a swap is refused for a replacement that is booked, in maintenance or on the booking, and once it is closed', async () => {
  const { manager, item, spare, booking, swapItem } = await startRental()
  await confirmDays(7, 9, 1, spare.id)
  const brokenVan = await createItem(manager, { status: 'maintenance' })

  await expect(swapItem()).rejects.toMatchObject({ ...CONFLICT, details: { conflicts: [toRange(7, 8)] } })
  await expect(swapItem(item.id, brokenVan.id)).rejects.toMatchObject({ code: 'item_unavailable' })
  await expect(swapItem(item.id, item.id)).rejects.toMatchObject({ status: 422 })
  expect(await manager.completeBooking(booking)).toMatchObject({ itemId: item.id, swaps: [] })
  await expect(swapItem()).rejects.toMatchObject({ code: 'invalid_transition' })
})

test('a mistaken swap can be undone within the buffer days', async () => {
  const { item, spare, swapItem } = await startRental()
  await swapItem()

  expect(await swapItem(spare.id, item.id)).toMatchObject({ itemId: item.id, swaps: [toRange(1, 3), toRange(3, 3)] })
  expect(await listQuantities(3, 4, spare.id)).toEqual([1])
})

test('a swapped booking is found under both items, and its reports can name either', async () => {
  const { manager, item, spare, booking, swapItem } = await startRental()
  await swapItem()
  await manager.deleteItem({ itemId: item.id })
  const queries = [
    { itemId: item.id },
    { itemId: spare.id },
    { search: 'transit' },
    { search: 'luton' },
    { neededItemId: spare.id },
    { neededItemId: item.id },
  ]
  const reportDamage = (itemId?: string) =>
    manager.createIncident({
      body: {
        ...booking,
        itemId,
        type: 'damage',
        occurredAt: server.clock.getTime() - 1000,
        description: 'The clutch slips.',
      },
    })

  const pages = await Promise.all(queries.map((query) => manager.listBookings({ query })))

  expect(pages.map(({ data }) => data.length)).toEqual([1, 1, 1, 1, 1, 0])
  expect(await manager.getItem({ itemId: item.id })).toMatchObject({ name: 'Transit van' })
  expect(await reportDamage(item.id)).toMatchObject({ itemName: 'Transit van' })
  expect(await reportDamage()).toMatchObject({ itemName: 'Luton' })
})

test('the timeline shows the past days of swapped-out and returned items', async () => {
  const { manager, booking, swapItem } = await startRental()
  await swapItem()
  setToday(10)
  await manager.completeBooking(booking)

  expect((await manager.listAvailability({ query: { ...toRange(1, 20), includeBookings: true } })).data).toMatchObject([
    { name: 'Luton', bookings: [{ ...booking, status: 'completed', ...toRange(3, 10) }] },
    { name: 'Transit van', bookings: [{ ...booking, status: 'completed', ...toRange(1, 3) }] },
  ])
})

test('a swap before pickup keeps the price and frees the old item at once', async () => {
  const { manager, item } = business
  const spare = await createItem(manager, { dailyRate: 9000 })
  const booking = await confirmDays(2, 4)

  const body = { itemId: item.id, replacementItemId: spare.id }
  expect(await manager.swapBookingItem({ ...booking, body })).toMatchObject({ subtotal: 10_000, swaps: [] })
  expect(await listQuantities(1, 5)).toEqual([1, 1, 1, 1])
  expect(await listQuantities(1, 5, spare.id)).toEqual([1, 0, 0, 1])
})
