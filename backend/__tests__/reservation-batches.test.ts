import { expect, test } from '@jest/globals'
import { createBooking } from '@rentlark/dev/testing'
import { eq } from 'drizzle-orm'
import { getSingleRow } from '../src/errors'
import { businesses } from '../src/models/businesses.model'
import { findBatchConflicts, reserveItemsInBatch } from '../src/services/reservation-batches.service'
import { setUpMayCalendar, toDate, toRange } from './support/may-calendar'
import { setUpServer } from './support/server'

const server = setUpServer()
const { business, confirmDays, listQuantities } = setUpMayCalendar(server)

test('a batch is checked against stored reservations and itself, and frees what its bookings no longer hold', async () => {
  const { db, ...dependencies } = server.createContext()
  const businessRow = getSingleRow(
    await db.select().from(businesses).where(eq(businesses.id, business.manager.business.id)),
  )
  const context = { ...dependencies, db, business: businessRow, today: toDate(1), membership: null }
  const createRow = async (startDay: number, endDay: number) => ({
    ...(await createBooking(business, toRange(startDay, endDay))),
    status: 'confirmed' as const,
  })
  const stored = await business.manager.getBooking(await confirmDays(1, 3))
  const [first, second, third] = [await createRow(2, 4), await createRow(5, 7), await createRow(6, 8)]

  expect(await findBatchConflicts(context, [first, second, third])).toMatchObject([
    { bookingId: first.id, ...toRange(2, 3), holder: { holderId: stored.id } },
    { bookingId: third.id, ...toRange(6, 7), holder: { holderId: second.id } },
  ])
  expect(await reserveItemsInBatch(context, [first, second, { ...stored, status: 'cancelled' }])).toEqual([])
  expect(await reserveItemsInBatch(context, [first, second])).toEqual([])
  expect(await listQuantities(1, 8)).toEqual([1, 0, 0, 1, 0, 0, 1])
})
