import { describe, expect, test } from '@jest/globals'
import type { Occupancy } from '@rentlark/contract'
import { clampToFreeDays, spanDays } from '../src/features/availability/day-selection'
import { accumulateOffsets, getRenderedRange, layOutRow } from '../src/features/availability/timeline-layout'

const toDate = (dayOfMay: number) => `2031-05-${String(dayOfMay).padStart(2, '0')}`

/** The first day is 10 May. */
const createDays = (quantities: number[]) =>
  quantities.map((availableQuantity, index) => ({
    date: toDate(10 + index),
    availableQuantity,
    isFree: availableQuantity > 0,
  }))

const createOccupancy = (startDay: number, endDay: number, status: Occupancy['status'] = 'confirmed'): Occupancy => ({
  bookingId: 'booking',
  bookingNumber: 1,
  clientName: 'Carl Client',
  status,
  isOverdue: false,
  start: toDate(startDay),
  end: toDate(endDay),
  qty: 1,
})

describe('layOutRow', () => {
  test('puts adjacent bookings in one lane and an overlapping request below, clipped to the shown days', () => {
    const bookings = [createOccupancy(8, 20, 'requested'), createOccupancy(9, 11), createOccupancy(11, 12)]

    expect(
      layOutRow({ status: 'available', stockQuantity: 1, days: createDays([0, 0, 0, 1]), bookings }),
    ).toMatchObject({
      dayStates: ['booked', 'booked', 'buffer', 'free'],
      laneCount: 2,
      bars: [
        { laneIndex: 0, startIndex: 0, endIndex: 1, isClippedAtStart: true, isClippedAtEnd: false },
        { laneIndex: 1, startIndex: 0, endIndex: 4, isClippedAtStart: true, isClippedAtEnd: true },
        { laneIndex: 0, startIndex: 1, endIndex: 2, isClippedAtStart: false },
      ],
    })
  })

  test("keeps a stocked item's first lane for its counts, and counts the bookings that do not fit", () => {
    const bookings = Array.from({ length: 5 }, () => createOccupancy(10, 11))

    expect(layOutRow({ status: 'available', stockQuantity: 9, days: createDays([4]), bookings })).toMatchObject({
      bars: [{ laneIndex: 1 }, { laneIndex: 2 }, { laneIndex: 3 }],
      hiddenCount: 2,
    })
  })
})

test.each([
  [0, { startIndex: 0, endIndex: 20 }],
  [50_000, { startIndex: 995, endIndex: 1020 }],
  [99_600, { startIndex: 1985, endIndex: 2000 }],
])('renders only the rows around scroll offset %i', (scrollOffset, expectedRange) => {
  const offsets = accumulateOffsets(Array<number>(2000).fill(50))

  expect(getRenderedRange(offsets, scrollOffset, 500, 5)).toEqual(expectedRange)
})

test.each([
  ['one day', 13, 13, 13, 14],
  ['backwards', 14, 12, 12, 15],
  ['up to the changeover day of the next booking', 13, 16, 13, 15],
  ['back to the end of the previous booking', 13, 10, 12, 14],
])('selects %s', (_, anchorDay, day, expectedStartDay, expectedEndDay) => {
  const days = createDays([1, 0, 1, 1, 1, 0, 1])
  const anchor = toDate(anchorDay)

  expect(clampToFreeDays(days, anchor, spanDays(anchor, toDate(day)))).toEqual({
    start: toDate(expectedStartDay),
    end: toDate(expectedEndDay),
  })
})
