import { expect, test } from '@jest/globals'
import { createBooking, createConfirmedBooking, createItem, createTestBusiness } from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()
const RANGE = { start: '2131-03-03', end: '2131-03-05' }

test("shows a manager the bookings in the range, and a client only each day's quantity", async () => {
  const business = await createTestBusiness(server)
  await createConfirmedBooking(business)
  await createBooking(business, { start: '2131-03-04', end: '2131-03-04' })
  await createBooking(business, { start: '2131-03-01', end: '2131-03-03' })
  const query = { ...RANGE, includeBookings: true }
  const expectedDays = [
    { date: '2131-03-03', availableQuantity: 0 },
    { date: '2131-03-04', availableQuantity: 1 },
  ]

  const [managerRow] = (await business.manager.listAvailability({ query })).data
  const [clientRow] = (await business.client.listAvailability({ query })).data

  expect(managerRow).toMatchObject({
    itemId: business.item.id,
    days: expectedDays,
    bookings: [
      { clientName: 'Carl Client', status: 'confirmed', start: '2131-03-01', end: '2131-03-04', qty: 1 },
      { clientName: 'Carl Client', status: 'requested', start: '2131-03-04', end: '2131-03-05', qty: 1 },
    ],
  })
  expect(clientRow?.days).toEqual(expectedDays)
  expect(JSON.stringify(clientRow)).not.toMatch(/bookingId|Carl/)
})

test('filters by category and search, and omits retired items', async () => {
  const { manager } = await createTestBusiness(server)
  await createItem(manager, { name: 'Drill', category: 'Tools' })
  await createItem(manager, { name: 'Old saw', category: 'Tools', status: 'retired' })
  const listNames = async (query: object) =>
    (await manager.listAvailability({ query: { ...RANGE, ...query } })).data.map(({ name }) => name)

  expect(await listNames({ category: 'Tools' })).toEqual(['Drill'])
  expect(await listNames({ search: 'transit' })).toEqual(['Transit van'])
})

test('fills every page with availableOnly, which counts stock, status and buffer days', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const [booked, stocked, buffered] = await Promise.all([
    createItem(manager, { name: 'A booked' }),
    createItem(manager, { name: 'B stocked', stockQuantity: 5 }),
    createItem(manager, { name: 'C buffered', bufferDays: 1 }),
    createItem(manager, { name: 'D broken', status: 'maintenance' }),
    createItem(manager, { name: 'E free' }),
  ])
  await createConfirmedBooking(business, { items: [{ itemId: booked.id }, { itemId: stocked.id, qty: 3 }] })
  await createConfirmedBooking(business, { items: [{ itemId: buffered.id }], start: '2131-03-05', end: '2131-03-06' })
  const query = { ...RANGE, availableOnly: true, limit: 2, includeTotal: true }

  const firstPage = await manager.listAvailability({ query })
  const secondPage = await manager.listAvailability({ query: { ...query, cursor: firstPage.nextCursor ?? '' } })

  expect(firstPage).toMatchObject({
    data: [
      { name: 'B stocked', bookableQuantity: 2 },
      { name: 'E free', bookableQuantity: 1 },
    ],
    totalCount: 3,
  })
  expect(secondPage).toMatchObject({ data: [{ name: 'Transit van' }], nextCursor: null })
})

test('continues a page of availableOnly past a long run of unavailable items', async () => {
  const { manager } = await createTestBusiness(server)
  await createItem(manager, { name: 'A free' })
  await Promise.all(Array.from({ length: 13 }, () => createItem(manager, { name: 'B broken', status: 'maintenance' })))
  const query = { ...RANGE, availableOnly: true, limit: 1 }

  const { nextCursor } = await manager.listAvailability({ query })

  expect(await manager.listAvailability({ query: { ...query, cursor: nextCursor ?? '' } })).toMatchObject({
    data: [{ name: 'Transit van' }],
    nextCursor: null,
  })
})

test('reads equal dates as one day, and refuses a reversed range and one above 366 days', async () => {
  const { manager } = await createTestBusiness(server)
  const listUntil = (end: string) => manager.listAvailability({ query: { start: '2131-01-01', end } })

  expect((await listUntil('2131-01-01')).data[0]?.days).toHaveLength(1)
  expect((await listUntil('2132-01-02')).data[0]?.days).toHaveLength(366)
  await expect(listUntil('2132-01-03')).rejects.toMatchObject({ status: 422, details: { issues: [{ limit: 366 }] } })
  await expect(listUntil('2130-12-31')).rejects.toMatchObject({ status: 422 })
})

test("returns 404 for another business's itemId", async () => {
  const [{ manager }, { item }] = await Promise.all([createTestBusiness(server), createTestBusiness(server)])

  await expect(manager.listAvailability({ query: { ...RANGE, itemId: item.id } })).rejects.toMatchObject({
    status: 404,
  })
})
