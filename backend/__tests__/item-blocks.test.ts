import { expect, test } from '@jest/globals'
import { CONFLICT, setUpMayCalendar, toDate, toRange } from './support/may-calendar'
import { setUpServer } from './support/server'

const { business, setToday, confirmDays, listQuantities } = setUpMayCalendar(setUpServer())

const blockDays = async (startDay: number, endDay: number, qty?: number) => {
  const { id } = await business.manager.createItemBlock({
    body: { ...toRange(startDay, endDay), itemId: business.item.id, kind: 'maintenance', qty, note: 'New clutch' },
  })
  return { blockId: id }
}

test('a block holds its dates and quantity until it is ended or removed', async () => {
  const { manager, item } = business
  await manager.updateItem({ itemId: item.id, body: { stockQuantity: 10, bufferDays: 2 } })
  const block = await blockDays(2, 5, 4)
  await blockDays(6, 6)
  expect(await listQuantities(1, 8)).toEqual([10, 6, 6, 6, 10, 9, 10])
  await expect(manager.updateItem({ itemId: item.id, body: { stockQuantity: 3 } })).rejects.toMatchObject({
    code: 'item_in_use',
  })

  setToday(3)
  await manager.updateItemBlock({ ...block, body: { end: toDate(3) } })
  expect(await listQuantities(2, 5)).toEqual([6, 10, 10])
  expect((await manager.listItemBlocks({ query: { from: toDate(3), search: 'clutch' } })).data).toMatchObject([
    toRange(6, 6),
  ])

  await manager.deleteItemBlock(block)
  expect(await listQuantities(2, 3)).toEqual([10])
})

test('a block is refused on booked days, and so is an edit that adds them or reverses the dates', async () => {
  const { manager } = business
  const booking = await confirmDays(5, 8)
  await expect(blockDays(4, 6)).rejects.toMatchObject({
    ...CONFLICT,
    details: { conflicts: [{ ...toRange(5, 6), bookings: [booking] }] },
  })

  const block = await blockDays(3, 5)
  await expect(manager.updateItemBlock({ ...block, body: { end: toDate(6) } })).rejects.toMatchObject(CONFLICT)
  await expect(manager.updateItemBlock({ ...block, body: { end: toDate(2) } })).rejects.toMatchObject({ status: 422 })
  expect(await manager.getItemBlock(block)).toMatchObject(toRange(3, 5))
})

test('of a block and a booking that race for the same days, exactly one succeeds', async () => {
  const results = await Promise.allSettled([blockDays(2, 4), confirmDays(3, 5), blockDays(3, 4), confirmDays(1, 4)])

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1)
})

test('conflicts and the timeline name a block to managers only', async () => {
  const { manager, client, item } = business
  await blockDays(2, 5)
  const readAll = (member: typeof manager) =>
    Promise.all([
      member.quoteBooking({ body: { ...toRange(1, 3), itemId: item.id } }),
      member.listAvailability({ query: { ...toRange(1, 3), includeBookings: true } }),
    ])

  const blocks = [{ kind: 'maintenance', note: 'New clutch', ...toRange(2, 5) }]
  expect(await readAll(manager)).toMatchObject([{ conflicts: [{ blocks }] }, { data: [{ blocks }] }])
  const clientResults = await readAll(client)
  expect(clientResults[0].conflicts).toMatchObject([toRange(2, 3)])
  expect(JSON.stringify(clientResults)).not.toMatch(/clutch|blocks/)
})

test('a returned item can be blocked during its buffer days, also while it is in maintenance', async () => {
  const { manager, item } = business
  const booking = await confirmDays(1, 3)
  await manager.startBooking(booking)
  await manager.updateItem({ itemId: item.id, body: { bufferDays: 2, status: 'maintenance' } })
  await expect(blockDays(1, 6)).rejects.toMatchObject(CONFLICT)

  await manager.completeBooking(booking)

  expect(await manager.getItemBlock(await blockDays(1, 6))).toMatchObject(toRange(1, 6))
})
