import { expect, test } from '@jest/globals'
import { createBooking, createConfirmedBooking, createItem, uploadTestImage } from '@rentlark/dev/testing'
import { setUpMayCalendar, toDate, toRange } from './support/may-calendar'
import { setUpServer } from './support/server'

const { business, setToday, confirmDays } = setUpMayCalendar(setUpServer())

test("a quote gives each item's free units, without counting the quoted booking's own", async () => {
  const { manager, client, item } = business
  const { id: chairId } = await createItem(manager, { name: 'Chair', stockQuantity: 200 })
  const booking = await confirmDays(2, 4, 120, chairId)
  await confirmDays(3, 6, 50, chairId)
  const body = { ...toRange(2, 4), items: [{ itemId: chairId, qty: 10 }, { itemId: item.id }] }

  expect((await client.quoteBooking({ body })).freeQuantities).toEqual([
    { itemId: chairId, stockQuantity: 200, availableQuantity: 30 },
    { itemId: item.id, stockQuantity: 1, availableQuantity: 1 },
  ])
  expect((await manager.quoteBooking({ body: { ...body, ...booking } })).freeQuantities[0]?.availableQuantity).toBe(150)
})

test("times order each day's pickups across pages, and do not change the price", async () => {
  const { manager, item } = business
  await manager.updateItem({ itemId: item.id, body: { stockQuantity: 9 } })
  for (const [day, pickupTime] of [
    [2, '14:30'],
    [2, null],
    [1, '07:00'],
    [2, '09:00'],
  ] as const) {
    await createConfirmedBooking(business, { ...toRange(day, day + 1), pickupTime, returnTime: '23:00' })
  }
  setToday(2)

  const query = { due: 'pickup', sort: '-start', limit: 2 } as const
  const firstPage = await manager.listBookings({ query })
  const secondPage = await manager.listBookings({ query: { ...query, cursor: firstPage.nextCursor ?? '' } })
  const period = await manager.listBookings({ query: { from: toDate(1), to: toDate(2), sort: 'start' } })

  expect([...firstPage.data, ...secondPage.data].map(({ pickupTime }) => pickupTime)).toEqual([
    '09:00',
    '14:30',
    null,
    '07:00',
  ])
  expect(period.data.map(({ pickupTime }) => pickupTime)).toEqual(['07:00', '09:00', '14:30', null])
  expect(period.data[0]?.subtotal).toBe(5000)
})

test('an edit keeps, clears or refuses a time', async () => {
  const { manager } = business
  const { id: bookingId } = await createBooking(business, { pickupTime: '09:00', returnTime: '17:00' })

  expect(await manager.updateBooking({ bookingId, body: { returnTime: null } })).toMatchObject({
    pickupTime: '09:00',
    returnTime: null,
  })
  await expect(manager.updateBooking({ bookingId, body: { pickupTime: '24:00' } })).rejects.toMatchObject({
    status: 422,
  })
})

test('the template for a duplicate omits what is no longer offered', async () => {
  const { manager, item } = business
  const trailer = await createItem(manager, { name: 'Trailer' })
  const { id: serviceId } = await manager.createService({ body: { name: 'Delivery', price: 100, per: 'booking' } })
  const { id: bookingId } = await createBooking(business, {
    items: [{ itemId: trailer.id }, { itemId: item.id }],
    services: [{ serviceId }],
  })
  await manager.cancelBooking({ bookingId })
  await manager.updateItem({ itemId: trailer.id, body: { status: 'retired' } })
  await manager.deleteService({ serviceId })

  expect(await manager.getBookingTemplate({ bookingId })).toMatchObject({
    items: [{ itemId: item.id }],
    services: [],
    omittedNames: ['Trailer', 'Delivery'],
  })
})

test('only a manager approves a document with its upload', async () => {
  const { manager, client } = business
  const uploadApproved = async (member: typeof manager) =>
    member.createDocument({
      body: {
        clientId: client.membershipId,
        type: 'photo_id',
        imageKeys: [await uploadTestImage(member)],
        approve: true,
      },
    })

  await expect(uploadApproved(client)).rejects.toMatchObject({ status: 403 })
  expect(await uploadApproved(manager)).toMatchObject({ status: 'approved' })
})
