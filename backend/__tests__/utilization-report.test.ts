import { beforeAll, beforeEach, expect, test } from '@jest/globals'
import type { EndpointInput } from '@rentlark/contract'
import { createConfirmedBooking, createItem, createTestBusiness, type TestMember } from '@rentlark/dev/testing'
import { sumBy } from '@rentlark/domain'
import { decodeCsvLines, listAllRows } from './support/reports'
import { setUpServer } from './support/server'

const server = setUpServer()
const FEBRUARY = { from: '2131-02-01', to: '2131-02-28' }
let manager: TestMember

// In UTC, it is still the day before.
const setDate = (date: string) => server.clock.setTime(`2131-${date}T00:30:00+14:00`)

const listUsage = async (query: EndpointInput<'listItemFigures', 'query'>) =>
  (await listAllRows(manager.listItemFigures, { sort: 'name', ...query })).map(
    ({ name, rentedDays, availableDays }) => `${name}: ${rentedDays}/${availableDays}`,
  )

beforeAll(async () => {
  setDate('01-22')
  const business = await createTestBusiness(server, { timeZone: 'Pacific/Kiritimati' })
  manager = business.manager
  const startRental = async (
    name: string,
    start: string,
    end: string,
    {
      pickupDate = start,
      qty = 1,
      ...fields
    }: { pickupDate?: string; qty?: number; category?: string; stockQuantity?: number } = {},
  ) => {
    setDate(pickupDate)
    const { id: itemId } = await createItem(manager, { name, ...fields })
    const { id } = await createConfirmedBooking(business, {
      items: [{ itemId, qty }],
      start: `2131-${start}`,
      end: `2131-${end}`,
    })
    return manager.startBooking({ bookingId: id })
  }
  const completeRental = ({ id }: { id: string }, returnDate: string) => {
    setDate(returnDate)
    return manager.completeBooking({ bookingId: id, body: {} })
  }

  await completeRental(
    await startRental('Chairs', '01-30', '02-03', { category: 'Seating', stockQuantity: 200, qty: 120 }),
    '02-03',
  )
  await completeRental(await startRental('Early pickup', '02-05', '02-07', { pickupDate: '02-04' }), '02-07')
  await completeRental(await startRental('Early return', '02-01', '02-11'), '02-05')
  await completeRental(await startRental('Late return', '02-01', '02-03'), '02-06')
  await completeRental(await startRental('Recorded later', '02-02', '02-08', { pickupDate: '02-18' }), '02-18')
  await manager.deleteItem(await completeRental(await startRental('Same day, archived', '02-09', '02-09'), '02-09'))
  await startRental('Overdue', '02-10', '02-12')

  const swappedBooking = await startRental('Swapped out', '02-01', '02-10')
  setDate('02-03')
  const replacement = await createItem(manager, { name: 'Swapped in' })
  await manager.swapBookingItem({
    bookingId: swappedBooking.id,
    body: { itemId: swappedBooking.itemId, replacementItemId: replacement.id },
  })
  await completeRental(swappedBooking, '02-10')

  await createItem(manager, { name: 'Retired', status: 'retired' })
  await createConfirmedBooking(business, { start: '2131-02-12', end: '2131-02-25' })
}, 120_000)

beforeEach(() => {
  setDate('02-20')
})

test('counts the days on which each unit was out, up to and including today', async () => {
  expect(await listUsage(FEBRUARY)).toEqual([
    'Chairs: 240/4000',
    'Early pickup: 3/20',
    'Early return: 4/20',
    'Late return: 5/20',
    'Overdue: 11/20',
    'Recorded later: 6/20',
    'Same day, archived: 1/20',
    'Swapped in: 7/20',
    'Swapped out: 2/20',
    'Transit van: 0/20',
  ])
})

test('counts no day before the business began, or after today', async () => {
  expect(await listUsage({ from: '2130-01-01', to: '2131-01-31', category: 'Seating' })).toEqual(['Chairs: 240/2000'])
  expect(await listUsage({ category: 'Seating' })).toEqual(['Chairs: 480/6000'])
  expect(await manager.getBusinessReport({ query: { from: '2131-02-21', to: '2131-02-28' } })).toMatchObject({
    totals: { rentedDays: 0, availableDays: 0, idleItemCount: 0 },
    idleItems: [],
  })
})

test('lists rentals and items that add up to the figures of each category', async () => {
  const { utilization, totals, idleItems } = await manager.getBusinessReport({ query: FEBRUARY })

  expect(utilization).toEqual([
    { category: 'Vans', rentedDays: 39, availableDays: 180, idleItemCount: 1 },
    { category: 'Seating', rentedDays: 240, availableDays: 4000, idleItemCount: 0 },
  ])
  expect(totals).toMatchObject({ rentedDays: 279, availableDays: 4180, idleItemCount: 1 })
  expect(idleItems).toMatchObject([{ name: 'Transit van' }])
  for (const { category, ...figures } of utilization) {
    const query = { ...FEBRUARY, category }
    expect(figures).toEqual({
      rentedDays: sumBy(await listAllRows(manager.listRentals, query), 'rentedDays'),
      availableDays: sumBy(await listAllRows(manager.listItemFigures, query), 'availableDays'),
      idleItemCount: (await listUsage({ ...query, idle: true })).length,
    })
    expect(await manager.sumRentals({ query })).toEqual({ rentedDays: figures.rentedDays })
  }
})

test('clips a rental to the range', async () => {
  expect((await manager.listRentals({ query: { ...FEBRUARY, search: 'chairs' } })).data).toMatchObject([
    {
      name: 'Chairs',
      clientName: 'Carl Client',
      qty: 120,
      firstDay: '2131-02-01',
      lastDay: '2131-02-02',
      rentedDays: 240,
    },
  ])
})

test('pages through items by utilization', async () => {
  const usage = await listUsage({ sort: '-utilization' })

  expect(usage).toHaveLength(10)
  expect([usage[0], ...usage.slice(-4)]).toEqual([
    'Overdue: 11/30',
    'Chairs: 480/6000',
    'Swapped out: 2/30',
    'Same day, archived: 1/30',
    'Transit van: 0/30',
  ])
})

test('exports the figures of items as CSV', async () => {
  expect(
    decodeCsvLines(await manager.exportItemFigures({ query: { ...FEBRUARY, search: 'swapped', sort: 'name' } })),
  ).toEqual([
    'Item,Identifier,Category,Revenue,Days out,Days available,Utilization (%)',
    'Swapped in,,Vans,0.00,7,20,35',
    'Swapped out,,Vans,0.00,2,20,10',
  ])
})
