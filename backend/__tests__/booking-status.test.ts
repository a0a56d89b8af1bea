import { beforeEach, describe, expect, test } from '@jest/globals'
import { createBooking, createConfirmedBooking, createTestBusiness, type TestBusiness } from '@rentlark/dev/testing'
import { listNotificationTypes } from './support/notifications'
import { setUpServer } from './support/server'

const server = setUpServer()
const CONFLICT = { status: 409, code: 'booking_conflict' }
const INVALID_TRANSITION = { status: 409, code: 'invalid_transition' }

let business: TestBusiness
let manager: TestBusiness['manager']

beforeEach(async () => {
  server.clock.setTime('2026-05-10T12:00:00Z')
  business = await createTestBusiness(server)
  manager = business.manager
})

const createActiveBooking = async (start: string, end: string) =>
  manager.startBooking({ bookingId: (await createConfirmedBooking(business, { start, end })).id })

test('moves from requested to completed, and refuses every other action on the way', async () => {
  const { id: bookingId } = await createBooking(business, { start: '2026-05-10', end: '2026-05-13' })
  const steps = [
    { refused: ['start', 'complete'], action: 'confirm', status: 'confirmed' },
    { refused: ['confirm', 'complete'], action: 'start', status: 'active' },
    { refused: ['confirm', 'start', 'cancel'], action: 'complete', status: 'completed' },
  ] as const

  for (const { refused, action, status } of steps) {
    for (const refusedAction of refused) {
      await expect(manager[`${refusedAction}Booking`]({ bookingId })).rejects.toMatchObject(INVALID_TRANSITION)
    }
    expect(await manager[`${action}Booking`]({ bookingId })).toMatchObject({
      status,
      end: '2026-05-13',
      subtotal: 15000,
    })
  }
  await expect(manager.cancelBooking({ bookingId })).rejects.toMatchObject(INVALID_TRANSITION)
  expect(await listNotificationTypes(business.client)).toEqual(['booking_confirmed'])
})

describe('Confirm', () => {
  test('acceptance check 4: returns 409 booking_conflict when confirmed date ranges overlap', async () => {
    await createConfirmedBooking(business, { start: '2026-06-01', end: '2026-06-05' })
    const { id: bookingId } = await createBooking(business, { start: '2026-06-04', end: '2026-06-06' })

    await expect(manager.confirmBooking({ bookingId })).rejects.toMatchObject({
      ...CONFLICT,
      details: {
        conflicts: [{ bookings: [{ bookingNumber: 1001 }], nextFreeRange: { start: '2026-06-05', end: '2026-06-07' } }],
      },
    })
    expect(await manager.getBooking({ bookingId })).toMatchObject({ status: 'requested' })
  })

  test('lets exactly one of several concurrent overlapping confirmations succeed', async () => {
    const requests = await Promise.all(Array.from({ length: 6 }, () => createBooking(business)))

    const outcomes = await Promise.all(
      requests.map(({ id }) =>
        manager.confirmBooking({ bookingId: id }).then(
          ({ status }) => status,
          ({ code }) => code,
        ),
      ),
    )

    expect(outcomes.sort()).toEqual([...Array(5).fill('booking_conflict'), 'confirmed'])
  })

  test('bills and blocks the day of a same-day rental, and stores nothing of the refused booking', async () => {
    const booking = await createConfirmedBooking(business, { start: '2027-05-05', end: '2027-05-05' })

    await expect(createConfirmedBooking(business, { start: '2027-05-05', end: '2027-05-06' })).rejects.toMatchObject(
      CONFLICT,
    )
    expect((await manager.listBookings({})).data).toMatchObject([{ id: booking.id, subtotal: 5000 }])
  })

  test('allows a start on the day that another booking ends', async () => {
    await createConfirmedBooking(business, { start: '2027-05-01', end: '2027-05-05' })

    expect(await createConfirmedBooking(business, { start: '2027-05-05', end: '2027-05-08' })).toMatchObject({
      status: 'confirmed',
    })
  })
})

describe('Start', () => {
  test('stores an early pickup and keeps dates and price, but only if the days before start are free', async () => {
    const earlier = await createConfirmedBooking(business, { start: '2026-05-11', end: '2026-05-12' })
    const { id: bookingId } = await createConfirmedBooking(business, { start: '2026-05-14', end: '2026-05-16' })

    await expect(manager.startBooking({ bookingId })).rejects.toMatchObject(CONFLICT)
    await manager.cancelBooking({ bookingId: earlier.id })

    expect(await manager.startBooking({ bookingId })).toMatchObject({
      pickupDate: '2026-05-10',
      start: '2026-05-14',
      subtotal: 10000,
    })
  })

  test('is refused until an overdue booking of the item is completed', async () => {
    const overdue = await createActiveBooking('2026-05-10', '2026-05-11')
    const { id: bookingId } = await createConfirmedBooking(business, { start: '2026-05-12', end: '2026-05-14' })
    server.clock.setTime('2026-05-12T12:00:00Z')

    expect(await manager.getBooking({ bookingId: overdue.id })).toMatchObject({ isOverdue: true })
    await expect(manager.startBooking({ bookingId })).rejects.toMatchObject(CONFLICT)
    await manager.completeBooking({ bookingId: overdue.id })

    expect(await manager.startBooking({ bookingId })).toMatchObject({ status: 'active' })
  })
})

test('maintenance blocks Confirm and Start, and never Complete or Cancel', async () => {
  const active = await createActiveBooking('2026-05-10', '2026-05-11')
  const confirmed = await createConfirmedBooking(business, { start: '2026-05-11', end: '2026-05-12' })
  const requested = await createBooking(business)
  await manager.updateItem({ itemId: business.item.id, body: { status: 'maintenance' } })

  expect(await manager.completeBooking({ bookingId: active.id })).toMatchObject({ status: 'completed' })
  await expect(manager.confirmBooking({ bookingId: requested.id })).rejects.toMatchObject({ code: 'item_unavailable' })
  await expect(manager.startBooking({ bookingId: confirmed.id })).rejects.toMatchObject({ code: 'item_unavailable' })
  expect(await manager.cancelBooking({ bookingId: confirmed.id })).toMatchObject({ status: 'cancelled' })
})

test.each([
  ['2026-05-08', '2026-05-15', '2026-05-10', 10000],
  ['2026-05-12', '2026-05-15', '2026-05-12', 5000],
  ['2026-05-05', '2026-05-08', '2026-05-08', 15000],
])('Complete with shortenEnd on 10 May ends %s to %s on %s', async (start, end, expectedEnd, expectedSubtotal) => {
  const { id: bookingId } = await createActiveBooking(start, end)

  await manager.completeBooking({ bookingId, body: { shortenEnd: true } })

  expect(await manager.getBooking({ bookingId })).toMatchObject({
    end: expectedEnd,
    subtotal: expectedSubtotal,
    returnDate: '2026-05-10',
  })
})

test('a client cancels only before start, and the other side is notified of a cancellation', async () => {
  const { client } = business
  const startsToday = await createBooking(business, { start: '2026-05-10', end: '2026-05-11' })
  const startsTomorrow = await createBooking(business, { start: '2026-05-11', end: '2026-05-12' })

  await expect(client.cancelBooking({ bookingId: startsToday.id })).rejects.toMatchObject({
    ...INVALID_TRANSITION,
    details: { reason: 'cancellation_too_late' },
  })
  await client.cancelBooking({ bookingId: startsTomorrow.id })
  await manager.cancelBooking({ bookingId: startsToday.id })

  expect(await listNotificationTypes(manager)).toEqual(['booking_cancelled'])
  expect(await listNotificationTypes(client)).toEqual(['booking_cancelled'])
})
