import { beforeEach, describe, expect, test } from '@jest/globals'
import type { EndpointInput } from '@rentlark/contract'
import {
  createConfirmedBooking,
  createItem,
  createTestBusiness,
  type TestBusiness,
  type TestMember,
} from '@rentlark/dev/testing'
import type { BookingAction } from '@rentlark/domain'
import { listNotificationTypes } from './support/notifications'
import { setUpServer } from './support/server'

const server = setUpServer()
const DATES = { start: '2026-05-12', end: '2026-05-15' }

let business: TestBusiness
let manager: TestMember
let client: TestMember
let bookingId: string

beforeEach(async () => {
  server.clock.setTime('2026-05-10T12:00:00Z')
  business = await createTestBusiness(server)
  manager = business.manager
  client = business.client
  bookingId = (await createConfirmedBooking(business, DATES)).id
})

/** Requests a change, by default an extension by 2 days, and returns its id. */
const requestChange = async (fields: Partial<EndpointInput<'requestBookingChange', 'body'>> = {}) =>
  (await client.requestBookingChange({ bookingId, body: { ...DATES, end: '2026-05-17', ...fields } })).pendingChange
    ?.id ?? ''

const approveChange = (changeId: string) => manager.approveBookingChange({ bookingId, body: { changeId } })

test('applies a change only on approval, at the prices of the request', async () => {
  const { id: serviceId } = await manager.createService({ body: { name: 'Cover', price: 1000, per: 'day' } })
  const changeId = await requestChange({ services: [{ serviceId }] })
  expect(await client.getBooking({ bookingId })).toMatchObject({
    ...DATES,
    services: [],
    subtotal: 15000,
    pendingChange: { subtotal: 30000 },
  })
  await manager.updateService({ serviceId, body: { price: 9900 } })

  await approveChange(changeId)

  expect(await client.getBooking({ bookingId })).toMatchObject({
    end: '2026-05-17',
    services: [{ name: 'Cover', price: 1000 }],
    subtotal: 30000,
    pendingChange: null,
  })
  await expect(createConfirmedBooking(business, { start: '2026-05-16', end: '2026-05-18' })).rejects.toMatchObject({
    code: 'booking_conflict',
  })
  expect(await listNotificationTypes(manager)).toEqual(['change_requested'])
  expect(await listNotificationTypes(client)).toEqual(['booking_confirmed', 'change_approved'])
})

test('runs the overlap check at approval, and keeps the request after a conflict', async () => {
  const changeId = await requestChange()
  await createConfirmedBooking(business, { start: '2026-05-16', end: '2026-05-18' })

  await expect(approveChange(changeId)).rejects.toMatchObject({ code: 'booking_conflict' })
  expect(await manager.getBooking({ bookingId })).toMatchObject({ ...DATES, pendingChange: { id: changeId } })
})

describe('quantities', () => {
  const requestQuantity = (qty: number) => requestChange({ ...DATES, quantities: [{ itemId: business.item.id, qty }] })

  beforeEach(async () => {
    await manager.updateItem({ itemId: business.item.id, body: { stockQuantity: 3, dailyRate: 9900 } })
  })

  test('applies a quantity only on approval, at the booked rate and within the stock', async () => {
    await expect(approveChange(await requestQuantity(4))).rejects.toMatchObject({ code: 'booking_conflict' })
    const changeId = await requestQuantity(3)
    expect(await manager.updateBooking({ bookingId, body: { notes: 'Side entrance' } })).toMatchObject({
      items: [{ qty: 1 }],
      pendingChange: { quantities: [{ qty: 3 }], subtotal: 45000 },
    })

    expect(await approveChange(changeId)).toMatchObject({ items: [{ qty: 3 }], subtotal: 45000 })
    await expect(createConfirmedBooking(business, DATES)).rejects.toMatchObject({ code: 'booking_conflict' })
  })

  test('names the requested quantity in the notification', async () => {
    await requestQuantity(3)

    expect((await manager.listNotifications()).data).toMatchObject([{ params: { itemName: '3 × Transit van' } }])
  })

  test('discards the request when a manager edits the items', async () => {
    await requestQuantity(3)
    const body = { items: [{ itemId: business.item.id, qty: 2 }] }

    expect(await manager.updateBooking({ bookingId, body })).toMatchObject({ pendingChange: null })
  })

  test('returns stale_change for an item that the booking does not have', async () => {
    const quantities = [{ itemId: (await createItem(manager)).id, qty: 1 }]

    await expect(requestChange({ quantities })).rejects.toMatchObject({ code: 'stale_change' })
  })
})

test('returns stale_change for a change that was replaced or withdrawn', async () => {
  const expectedError = { status: 409, code: 'stale_change' }
  const replacedId = await requestChange()
  const withdrawnId = await requestChange({ end: '2026-05-30' })

  await expect(approveChange(replacedId)).rejects.toMatchObject(expectedError)
  await expect(manager.rejectBookingChange({ bookingId, body: { changeId: replacedId } })).rejects.toMatchObject(
    expectedError,
  )
  await client.withdrawBookingChange({ bookingId })

  await expect(approveChange(withdrawnId)).rejects.toMatchObject(expectedError)
  expect(await client.getBooking({ bookingId })).toMatchObject({ ...DATES, pendingChange: null })
})

test('shows the reason of a rejection until the next request', async () => {
  await manager.rejectBookingChange({ bookingId, body: { changeId: await requestChange(), reason: 'Service is due' } })

  expect(await client.getBooking({ bookingId })).toMatchObject({
    ...DATES,
    pendingChange: null,
    changeRejection: { reason: 'Service is due' },
  })
  expect(await listNotificationTypes(client)).toContain('change_rejected')
  await requestChange()
  expect(await client.getBooking({ bookingId })).toMatchObject({ changeRejection: null })
})

test('refuses a new date in the past, and keeps the start of an active booking', async () => {
  await expect(requestChange({ start: '2026-05-09' })).rejects.toMatchObject({ status: 422 })
  const changeId = await requestChange({ start: '2026-05-13' })
  server.clock.setTime('2026-05-14T12:00:00Z')
  await manager.startBooking({ bookingId })
  const expectedError = { code: 'invalid_transition', details: { reason: 'start_fixed' } }

  await expect(approveChange(changeId)).rejects.toMatchObject(expectedError)
  await expect(requestChange({ start: '2026-05-14' })).rejects.toMatchObject(expectedError)
  await expect(requestChange({ end: '2026-05-13' })).rejects.toMatchObject({ status: 422 })
  expect(await approveChange(await requestChange())).toMatchObject({ status: 'active', subtotal: 25000 })
})

describe("a manager's edit", () => {
  test('of the items keeps the request and prices it again', async () => {
    const changeId = await requestChange()
    const { id: itemId } = await createItem(manager, { dailyRate: 2000 })

    expect(await manager.updateBooking({ bookingId, body: { ...DATES, itemId } })).toMatchObject({
      pendingChange: { id: changeId, subtotal: 10000 },
    })
  })

  test('of the dates discards the request', async () => {
    const changeId = await requestChange()

    await manager.updateBooking({ bookingId, body: { start: '2026-05-11' } })

    await expect(approveChange(changeId)).rejects.toMatchObject({ code: 'stale_change' })
  })
})

test.each<[BookingAction[]]>([[['cancel']], [['start', 'complete']]])(
  '%p discards the request and allows no other',
  async (actions) => {
    await requestChange()

    for (const action of actions) {
      await manager[`${action}Booking`]({ bookingId })
    }

    expect(await client.getBooking({ bookingId })).toMatchObject({ ...DATES, pendingChange: null })
    await expect(requestChange()).rejects.toMatchObject({ code: 'invalid_transition' })
  },
)
