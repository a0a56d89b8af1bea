import { addDays, getEarlierDate, getLaterDate, type DateRange, type IsoDate } from '../dates'
import type { ItemStatus } from '../enums'
import {
  addBufferDays,
  getHeldRange,
  getOccupiedRange,
  getPlannedRange,
  hasOverlap,
  type ReservableBooking,
  type Reservation,
} from './reservations'
import { countActiveUnits, countBookableUnits, findNextFreeRange, listUsageSegments, type ItemStock } from './usage'

const MAX_ALTERNATIVE_COUNT = 3
const MAX_HOLDING_BOOKING_COUNT = 5

export interface BookableItem {
  id: string
  name: string
  status: ItemStatus
  archivedAt: number | null
}

/** `reservations` are the stored ones, and include that of the booking being checked, in its previous state. */
export interface ReservedItem extends BookableItem, ItemStock {
  category: string
}

interface Shortage extends DateRange {
  availableQuantity: number
  holders: Reservation[]
}

/** An item that has too few free units on days from `start` to `end`. */
export interface ItemConflict extends DateRange {
  itemId: string
  itemName: string
  category: string
  requestedQuantity: number
  availableQuantity: number
  nextFreeRange: DateRange | null
  holdingBookingIds: string[]
}

export const isItemBookable = ({ status, archivedAt }: BookableItem): boolean =>
  status === 'available' && archivedAt === null

/** What `booking` asks of one item, beside what it held before. */
interface ItemRequest {
  item: ReservedItem
  qty: number
  previous: Reservation | undefined
  hasAddedUnits: boolean
  /** Whether units leave the business with this change. */
  isPickup: boolean
}

const listItemRequests = (booking: ReservableBooking, items: readonly ReservedItem[]): ItemRequest[] => {
  const itemsById = new Map(items.map((item) => [item.id, item]))
  return booking.items.flatMap(({ itemId, qty }) => {
    const item = itemsById.get(itemId)
    const previous = item?.reservations.find(({ bookingId }) => bookingId === booking.id)
    const hasAddedUnits = qty > (previous?.qty ?? 0)
    const isPickup = booking.status === 'active' && (hasAddedUnits || previous?.status !== 'active')
    return item ? [{ item, qty, previous, hasAddedUnits, isPickup }] : []
  })
}

/** Returns the days on which the request needs more units than it held, in date order. */
const listAddedRanges = (booking: ReservableBooking, request: ItemRequest, today: IsoDate): DateRange[] => {
  const { item, previous, hasAddedUnits } = request
  if (!previous || hasAddedUnits) {
    return [addBufferDays(getOccupiedRange(booking, today), item.bufferDays)]
  }
  // Overdue days are not compared: they never entitle a booking to an extension, and never prevent its late Start.
  const range = addBufferDays(getPlannedRange(booking), item.bufferDays)
  const previousRange = addBufferDays(getPlannedRange(previous), item.bufferDays)
  return [
    { start: range.start, end: getEarlierDate(range.end, previousRange.start) },
    { start: getLaterDate(range.start, previousRange.end), end: range.end },
  ].filter(({ start, end }) => start < end)
}

const findDateShortage = (stock: ItemStock, ranges: DateRange[], qty: number, today: IsoDate): Shortage | null => {
  const fullSegments = listUsageSegments(stock, today).filter((segment) => segment.qty + qty > stock.stockQuantity)
  const overlaps = ranges.flatMap((range) =>
    (qty > stock.stockQuantity ? [{ ...range, qty: 0 }, ...fullSegments] : fullSegments)
      .filter((segment) => hasOverlap(segment, range))
      .map((segment) => ({
        start: getLaterDate(segment.start, range.start),
        end: getEarlierDate(segment.end, range.end),
        availableQuantity: Math.max(0, stock.stockQuantity - segment.qty),
      })),
  )
  if (overlaps.length === 0) {
    return null
  }
  return {
    ...overlaps.reduce((span, overlap) => ({
      start: getEarlierDate(span.start, overlap.start),
      end: getLaterDate(span.end, overlap.end),
      availableQuantity: Math.min(span.availableQuantity, overlap.availableQuantity),
    })),
    holders: stock.reservations.filter((reservation) => {
      const heldRange = getHeldRange(reservation, stock.bufferDays, today)
      return overlaps.some((overlap) => hasOverlap(overlap, heldRange))
    }),
  }
}

/** A unit that is due back today can be booked, and cannot be picked up until it is returned. */
const findPickupShortage = (stock: ItemStock, qty: number, today: IsoDate): Shortage | null => {
  const availableQuantity = Math.max(0, stock.stockQuantity - countActiveUnits(stock.reservations))
  const holders = stock.reservations.filter(({ status }) => status === 'active')
  return qty > availableQuantity ? { start: today, end: addDays(today, 1), availableQuantity, holders } : null
}

/** Returns the items whose status forbids `booking`'s new state: its Confirm, its Start, or added units. */
export const listUnavailableItems = (
  booking: ReservableBooking,
  items: readonly ReservedItem[],
  today: IsoDate,
): ReservedItem[] =>
  listItemRequests(booking, items)
    .filter(
      (request) =>
        !isItemBookable(request.item) &&
        (request.hasAddedUnits ||
          request.isPickup ||
          (request.item.archivedAt !== null &&
            listAddedRanges(booking, request, today).some(({ end }) => end > today))),
    )
    .map(({ item }) => item)

/** Returns the items with too few free units for what `booking`'s new state adds to its stored reservations. */
export const listItemConflicts = (
  booking: ReservableBooking,
  items: readonly ReservedItem[],
  today: IsoDate,
): ItemConflict[] =>
  listItemRequests(booking, items).flatMap((request) => {
    const { item, qty, previous, isPickup } = request
    const stock = { ...item, reservations: item.reservations.filter((reservation) => reservation !== previous) }
    const shortage =
      findDateShortage(stock, listAddedRanges(booking, request, today), qty, today) ??
      (isPickup ? findPickupShortage(stock, qty, today) : null)
    if (!shortage) {
      return []
    }
    const { holders, ...span } = shortage
    return {
      ...span,
      itemId: item.id,
      itemName: item.name,
      category: item.category,
      requestedQuantity: qty,
      // An active booking's start cannot move.
      nextFreeRange: booking.status === 'active' ? null : findNextFreeRange(stock, booking, qty, today),
      holdingBookingIds: holders.slice(0, MAX_HOLDING_BOOKING_COUNT).map(({ bookingId }) => bookingId),
    }
  })

/** Returns a function that lists the first of `candidates` that could replace a conflicting item of `booking`. */
export const createAlternativeFinder = (
  booking: ReservableBooking,
  candidates: readonly ReservedItem[],
  today: IsoDate,
): ((conflict: ItemConflict) => { itemId: string; name: string }[]) => {
  const bookedItemIds = new Set(booking.items.map(({ itemId }) => itemId))
  const range = getOccupiedRange(booking, today)
  const offers = candidates
    .filter((item) => isItemBookable(item) && !bookedItemIds.has(item.id))
    .map((item) => ({
      item,
      freeQuantity: Math.min(
        countBookableUnits(item, range, today),
        item.stockQuantity - (booking.status === 'active' ? countActiveUnits(item.reservations) : 0),
      ),
    }))
  return ({ category, requestedQuantity }) =>
    offers
      .filter(({ item, freeQuantity }) => item.category === category && freeQuantity >= requestedQuantity)
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map(({ item }) => ({ itemId: item.id, name: item.name }))
}
