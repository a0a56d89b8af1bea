import { ApiError, type BookingConflict, type Occupancy } from '@rentlark/contract'
import {
  ADDONS,
  createAlternativeFinder,
  getItemIdentifier,
  getOccupiedRange,
  isBookingOverdue,
  isHoldingUnits,
  isItemBookable,
  listItemConflicts,
  listUnavailableItems,
  type BookableItem,
  type ReservableBooking,
  type Reservation,
} from '@rentlark/domain'
import type { MemberContext } from '../handler'
import { getRecord, listRecords } from '../records'
import type { StoredBooking, StoredItem } from '../store'

const listReservations = (booking: StoredBooking, itemId: string): Reservation[] => {
  const { id: holderId, status, start, end, pickupDate, returnDate } = booking
  const lines = isHoldingUnits(booking) || returnDate ? booking.items.filter((line) => line.itemId === itemId) : []
  return lines.map(({ qty }) => ({
    holderId,
    status,
    qty,
    pickupDate,
    start: returnDate ?? start,
    end: returnDate ?? end,
  }))
}

/** Returns each item with the reservations of the stored bookings, other clients' included. */
export const listReservedItems = (context: MemberContext): (StoredItem & { reservations: Reservation[] })[] =>
  listRecords(context, 'items').map((item) => ({
    ...item,
    reservations: context.store.bookings.flatMap((booking) => listReservations(booking, item.id)),
  }))

/** Returns undefined for a client. */
export const describeHolders = (context: MemberContext, reservations: Reservation[]): Occupancy[] | undefined => {
  const describeHolder = (reservation: Reservation): Occupancy => {
    const booking = getRecord(context, 'bookings', reservation.holderId)
    return {
      ...booking,
      ...getOccupiedRange(reservation, context.today),
      bookingId: booking.id,
      bookingNumber: booking.number,
      qty: reservation.qty,
      isOverdue: isBookingOverdue(booking, context.today),
    }
  }
  return context.membership.role === 'manager' ? reservations.map(describeHolder) : undefined
}

export const findConflicts = (context: MemberContext, booking: ReservableBooking): BookingConflict[] => {
  const items = listReservedItems(context)
  const addon = ADDONS[context.business.industryAddon]
  const candidates = items.map((item) => ({ ...item, identifier: getItemIdentifier(addon, item) }))
  const listAlternatives = createAlternativeFinder(booking, candidates, context.today)
  return listItemConflicts(booking, items, context.today).map((conflict) => {
    const { holders, ...fields } = conflict
    return { ...fields, alternatives: listAlternatives(conflict), bookings: describeHolders(context, holders) }
  })
}

export const assertItemsBookable = (bookedItems: BookableItem[]): void => {
  const items = bookedItems
    .filter((item) => !isItemBookable(item))
    .map(({ id, name, status }) => ({ itemId: id, name, status }))
  if (items.length > 0) {
    throw new ApiError('item_unavailable', `${items.length} of the items are not available`, { items })
  }
}

/** Checks the new state of `booking` against the stored bookings, so it is called before that state is stored. */
export const assertReservable = (context: MemberContext, booking: ReservableBooking): void => {
  if (isHoldingUnits(booking)) {
    assertItemsBookable(listUnavailableItems(booking, listReservedItems(context), context.today))
    const conflicts = findConflicts(context, booking)
    if (conflicts.length > 0) {
      throw new ApiError('booking_conflict', `bookingId ${booking.id} exceeds the free quantity`, { conflicts })
    }
  }
}
