import { isBookingOverdue } from '../bookings'
import { addDays, getEarlierDate, getLaterDate, type DateRange, type IsoDate } from '../dates'
import type { BookingStatus } from '../enums'

export const MAX_BUFFER_DAY_COUNT = 365

export const ITEM_BLOCK_KINDS = ['maintenance', 'own_use'] as const
export type ItemBlockKind = (typeof ITEM_BLOCK_KINDS)[number]

/** The status of the holding booking, or `blocked` for an item block. */
export type ReservationStatus = BookingStatus | 'blocked'

/** The fields of a booking or an item block that decide which days it occupies. */
export interface BookingTerm extends DateRange {
  status: ReservationStatus
  pickupDate: IsoDate | null
  /** The day on which the item replaced another. It occupies no earlier day. */
  swapDate?: IsoDate | null
}

export interface ReservableBooking extends BookingTerm {
  id: string
  items: readonly ({ itemId: string; qty: number } & Pick<BookingTerm, 'swapDate'>)[]
}

/**
 * A hold on units of one item. Buffer days and overdue days are not stored, because they change without a write to the
 * booking. A completed reservation spans the days on which the units were out, and holds only buffer days.
 */
export interface Reservation extends BookingTerm {
  /** The id of the booking or the item block. */
  holderId: string
  qty: number
}

/** Returns an item block in the form that the rules for bookings take. */
export const convertBlockToReservable = (
  block: DateRange & { id: string; itemId: string; qty: number },
): ReservableBooking => ({
  id: block.id,
  status: 'blocked',
  start: block.start,
  end: block.end,
  pickupDate: null,
  items: [{ itemId: block.itemId, qty: block.qty }],
})

export const isHoldingUnits = ({ status }: Pick<BookingTerm, 'status'>): boolean =>
  status === 'confirmed' || status === 'active' || status === 'blocked'

export const hasOverlap = (first: DateRange, second: DateRange): boolean =>
  getLaterDate(first.start, second.start) < getEarlierDate(first.end, second.end)

/** Returns `range`, or its first day if `end` is not after `start`. */
export const extendToOneDay = ({ start, end }: DateRange): DateRange => ({
  start,
  end: end > start ? end : addDays(start, 1),
})

export const addBufferDays = ({ start, end }: DateRange, bufferDays: number): DateRange => ({
  start,
  end: bufferDays > 0 ? addDays(end, bufferDays) : end,
})

/** An item's buffer follows a rental. A block names every day that it needs. */
export const countBufferDays = ({ status }: BookingTerm, itemBufferDays: number): number =>
  status === 'blocked' ? 0 : itemBufferDays

/** Returns the agreed days of a booking, and those of an early pickup. */
export const getPlannedRange = (term: BookingTerm): DateRange =>
  extendToOneDay({
    start: getLaterDate(getEarlierDate(term.start, term.pickupDate ?? term.start), term.swapDate ?? ''),
    end: extendToOneDay(term).end,
  })

/** Returns the planned days of a booking, extended through `today` while it is overdue. */
export const getOccupiedRange = (term: BookingTerm, today: IsoDate): DateRange => {
  const { status, end } = term
  const isOverdue = status !== 'blocked' && isBookingOverdue({ status, end }, today)
  return isOverdue ? { ...getPlannedRange(term), end: addDays(today, 1) } : getPlannedRange(term)
}

/** Returns the days on which `reservation` holds its units, buffer days included. The range can be empty. */
export const getHeldRange = (reservation: Reservation, bufferDays: number, today: IsoDate): DateRange =>
  addBufferDays(
    reservation.status === 'completed'
      ? { start: getLaterDate(today, reservation.end), end: reservation.end }
      : getOccupiedRange(reservation, today),
    countBufferDays(reservation, bufferDays),
  )
