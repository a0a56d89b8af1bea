import { beforeEach } from '@jest/globals'
import { createBooking, createTestBusiness, type TestBusiness, type TestServer } from '@rentlark/dev/testing'

export const CONFLICT = { status: 409, code: 'booking_conflict' }

export const toDate = (dayOfMay: number) => `2031-05-${String(dayOfMay).padStart(2, '0')}`
export const toRange = (startDay: number, endDay: number) => ({ start: toDate(startDay), end: toDate(endDay) })

/** Gives each test of the calling file a new business on 1 May 2031. A day is a day of that month. */
export const setUpMayCalendar = (server: TestServer) => {
  const business = {} as TestBusiness
  const setToday = (dayOfMay: number) => server.clock.setTime(`${toDate(dayOfMay)}T12:00:00Z`)
  beforeEach(async () => {
    setToday(1)
    Object.assign(business, await createTestBusiness(server))
  })

  return {
    business,
    setToday,
    confirmDays: async (startDay: number, endDay: number, qty = 1, itemId = business.item.id) => {
      const fields = { ...toRange(startDay, endDay), items: [{ itemId, qty }], confirm: true }
      return { bookingId: (await createBooking(business, fields)).id }
    },
    listQuantities: async (startDay: number, endDay: number, itemId = business.item.id) => {
      const { data } = await business.manager.listAvailability({ query: { ...toRange(startDay, endDay), itemId } })
      return data[0]?.days.map(({ availableQuantity }) => availableQuantity)
    },
  }
}
