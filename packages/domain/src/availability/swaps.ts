import { isBookingClosed, type BookingState } from '../bookings'
import { getEarlierDate, getLaterDate, type DateRange, type IsoDate } from '../dates'
import { RuleError } from '../errors'
import type { BookingTerm } from './reservations'

export interface ItemReference {
  itemId: string
  name: string
  identifier: string | null
}

/** A booking item. `id` and the prices outlast a swap. */
interface SwappableLine extends ItemReference {
  id: string
  qty: number
  swapDate: IsoDate | null
}

/** The days on which a client had an item. `end` is the day of its return. */
interface RentedItem extends ItemReference, DateRange {
  bookingItemId: string
  qty: number
}

/** An item that came back during a rental, in exchange for another. */
export interface ItemSwap extends RentedItem {
  id: string
  replacementItemId: string
}

export interface ItemPeriod extends RentedItem {
  isSwappedOut: boolean
}

interface SwappableBooking<Line = SwappableLine> extends BookingState {
  pickupDate: IsoDate | null
  returnDate: IsoDate | null
  items: Line[]
  swaps: ItemSwap[]
}

/** Returns the range from the day on which an item went out to `returnDate`. */
export const getRentedRange = (
  { start, pickupDate, swapDate }: Omit<BookingTerm, 'status'>,
  returnDate: IsoDate,
): DateRange => ({
  start: getEarlierDate(getLaterDate(pickupDate ?? start, swapDate ?? ''), returnDate),
  end: returnDate,
})

const describeRentedItem = (booking: SwappableBooking, line: SwappableLine, returnDate: IsoDate): RentedItem => {
  const { id, itemId, name, identifier, qty, swapDate } = line
  return { bookingItemId: id, itemId, name, identifier, qty, ...getRentedRange({ ...booking, swapDate }, returnDate) }
}

/** Returns the items and swaps of an open booking after `replacement` takes over `line`. Only a rental records a swap. */
export const swapItem = <Line extends SwappableLine>(
  booking: SwappableBooking<Line>,
  { swapId, line, replacement }: { swapId: string; line: Line; replacement: ItemReference },
  today: IsoDate,
): { items: Line[]; swaps: ItemSwap[] } => {
  if (isBookingClosed(booking)) {
    throw new RuleError('invalid_transition', `no item of a booking in status ${booking.status} can be swapped`)
  }
  const { itemId, name, identifier } = replacement
  const swap = { ...describeRentedItem(booking, line, today), id: swapId, replacementItemId: itemId }
  return {
    items: booking.items.map((other) =>
      other.id === line.id ? { ...line, itemId, name, identifier, swapDate: today } : other,
    ),
    swaps: booking.status === 'active' ? [...booking.swaps, swap] : booking.swaps,
  }
}

/** Returns each item that went out with its dates, swapped-out items first. An item that is still out ends `today`. */
export const listItemPeriods = (booking: SwappableBooking, today: IsoDate): ItemPeriod[] => {
  const { status, swaps, items } = booking
  const returnDate = status === 'active' ? today : (booking.returnDate ?? booking.end)
  const rentedLines = status === 'active' || status === 'completed' ? items : []
  return [
    ...swaps.map((swap) => ({ ...swap, isSwappedOut: true })),
    ...rentedLines.map((line) => ({ ...describeRentedItem(booking, line, returnDate), isSwappedOut: false })),
  ]
}

/** Returns the items that a report on a booking can name: its current ones, then those that were swapped out. */
export const listBookedItems = ({ items, swaps }: Record<'items' | 'swaps', ItemReference[]>): ItemReference[] => [
  ...new Map([...items, ...swaps].map((item) => [item.itemId, item])).values(),
]
