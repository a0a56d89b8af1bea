import { isBookingOverdue } from '../bookings'
import { addDays, getEarlierDate, getLaterDate, type DateRange, type IsoDate } from '../dates'
import type { BookingStatus } from '../enums'

export const MAX_BUFFER_DAY_COUNT = 365

/** The fields of a booking that decide which days it occupies. */
export interface BookingTerm extends DateRange {
  status: BookingStatus
  pickupDate: IsoDate | null
}

export interface ReservableBooking extends BookingTerm {
  id: string
  items: readonly { itemId: string; qty: number }[]
}

/**
 * A booking's hold on units of one item. Buffer days and overdue days are not stored, because they change without a
 * write to the booking. A completed reservation has its return date as `start` and `end`, and holds only buffer days.
 */
export interface Reservation extends BookingTerm {
  bookingId: string
  qty: number
}

export const hasOverlap = (first: DateRange, second: DateRange): boolean =>
  getLaterDate(first.start, second.start) < getEarlierDate(first.end, second.end)

/** Returns `range`, or its one day if `end` equals `start`. */
export const extendToOneDay = ({ start, end }: DateRange): DateRange => ({
  start,
  end: end > start ? end : addDays(start, 1),
})

export const addBufferDays = ({ start, end }: DateRange, bufferDays: number): DateRange => ({
  start,
  end: bufferDays > 0 ? addDays(end, bufferDays) : end,
})

/** Returns the agreed days of a booking, and those of an early pickup. */
export const getPlannedRange = (term: BookingTerm): DateRange => ({
  start: getEarlierDate(term.start, term.pickupDate ?? term.start),
  end: extendToOneDay(term).end,
})

/** Returns the planned days of a booking, extended through `today` while it is overdue. */
export const getOccupiedRange = (term: BookingTerm, today: IsoDate): DateRange =>
  isBookingOverdue(term, today) ? { ...getPlannedRange(term), end: addDays(today, 1) } : getPlannedRange(term)

/** Returns the days on which `reservation` holds its units, buffer days included. The range can be empty. */
export const getHeldRange = (reservation: Reservation, bufferDays: number, today: IsoDate): DateRange =>
  addBufferDays(
    reservation.status === 'completed'
      ? { start: getLaterDate(today, reservation.end), end: reservation.end }
      : getOccupiedRange(reservation, today),
    bufferDays,
  )
