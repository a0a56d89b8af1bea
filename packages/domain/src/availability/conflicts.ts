import { addDays, getEarlierDate, getLaterDate, type DateRange, type IsoDate } from '../dates'
import type { ItemStatus } from '../enums'
import {
  addBufferDays,
  countBufferDays,
  getHeldRange,
  getOccupiedRange,
  getPlannedRange,
  hasOverlap,
  type BookingTerm,
  type ReservableBooking,
  type Reservation,
} from './reservations'
import { countActiveUnits, countBookableUnits, findNextFreeRange, listUsageSegments, type ItemStock } from './usage'

export const MAX_ALTERNATIVE_COUNT = 3
const MAX_HOLDER_COUNT = 5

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
  holders: Reservation[]
}

export const isItemBookable = ({ status, archivedAt }: BookableItem): boolean =>
  status === 'available' && archivedAt === null

/** What a booking or a block asks of one item, beside what it held before. */
interface ItemRequest {
  item: ReservedItem
  reservation: Reservation
  previous: Reservation | undefined
  hasAddedUnits: boolean
  /** Whether units leave the business with this change. */
  isPickup: boolean
}

/** `stored` is the holder's reservation of `item`. If that is completed, the item was swapped out and is asked anew. */
export const createItemRequest = (
  item: ReservedItem,
  reservation: Reservation,
  stored: Reservation | undefined,
): ItemRequest => {
  const previous = stored?.status === 'completed' ? undefined : stored
  const hasAddedUnits = reservation.qty > (previous?.qty ?? 0)
  const isPickup = reservation.status === 'active' && (hasAddedUnits || previous?.status !== 'active')
  return { item, reservation, previous, hasAddedUnits, isPickup }
}

const listItemRequests = (booking: ReservableBooking, items: readonly ReservedItem[]): ItemRequest[] => {
  const { id, status, start, end, pickupDate } = booking
  const itemsById = new Map(items.map((item) => [item.id, item]))
  return booking.items.flatMap(({ itemId, qty, swapDate }) => {
    const item = itemsById.get(itemId)
    const stored = item?.reservations.find(({ holderId }) => holderId === id)
    return item
      ? [createItemRequest(item, { holderId: id, status, start, end, pickupDate, swapDate, qty }, stored)]
      : []
  })
}

/** Returns the item with the reservations that compete with a request. Returned units can be blocked for repair at once. */
const getContestedStock = ({ item, reservation }: ItemRequest): ItemStock => ({
  ...item,
  reservations: item.reservations.filter(
    ({ holderId, status }) =>
      holderId !== reservation.holderId && !(reservation.status === 'blocked' && status === 'completed'),
  ),
})

/** Returns the days on which the request needs more units than it held, in date order. */
export const listAddedRanges = (request: ItemRequest, today: IsoDate): DateRange[] => {
  const { item, reservation, previous, hasAddedUnits } = request
  const bufferDays = countBufferDays(reservation, item.bufferDays)
  if (!previous || hasAddedUnits) {
    return [addBufferDays(getOccupiedRange(reservation, today), bufferDays)]
  }
  // Overdue days are not compared: they never entitle a booking to an extension, and never prevent its late Start.
  const range = addBufferDays(getPlannedRange(reservation), bufferDays)
  const previousRange = addBufferDays(getPlannedRange(previous), bufferDays)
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

const countFreeUnits = (stock: ItemStock, term: BookingTerm, today: IsoDate): number =>
  Math.min(
    countBookableUnits(stock, getOccupiedRange(term, today), today),
    Math.max(0, stock.stockQuantity - (term.status === 'active' ? countActiveUnits(stock.reservations) : 0)),
  )

/** Returns the items whose status forbids `booking`'s new state: its Confirm, its Start, or added units. */
export const listUnavailableItems = (
  booking: ReservableBooking,
  items: readonly ReservedItem[],
  today: IsoDate,
): ReservedItem[] =>
  listItemRequests(booking, items)
    .filter(
      (request) =>
        booking.status !== 'blocked' &&
        !isItemBookable(request.item) &&
        (request.hasAddedUnits ||
          request.isPickup ||
          (request.item.archivedAt !== null && listAddedRanges(request, today).some(({ end }) => end > today))),
    )
    .map(({ item }) => item)

/** Returns the items with too few free units for what `booking`'s new state adds to its stored reservations. */
export const listItemConflicts = (
  booking: ReservableBooking,
  items: readonly ReservedItem[],
  today: IsoDate,
): ItemConflict[] =>
  listItemRequests(booking, items).flatMap((request) => {
    const { item, reservation, isPickup } = request
    const { qty, status } = reservation
    const stock = getContestedStock(request)
    const shortage =
      findDateShortage(stock, listAddedRanges(request, today), qty, today) ??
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
      nextFreeRange: status === 'active' || status === 'blocked' ? null : findNextFreeRange(stock, booking, qty, today),
      holders: holders.slice(0, MAX_HOLDER_COUNT),
    }
  })

/** Returns the most units of each of its items that `booking` could have over its dates. */
export const listFreeQuantities = (
  booking: ReservableBooking,
  items: readonly ReservedItem[],
  today: IsoDate,
): { itemId: string; stockQuantity: number; availableQuantity: number }[] =>
  listItemRequests(booking, items).map((request) => {
    const { item, reservation, previous } = request
    // An item's status takes nothing from a rental that already has it.
    const stock = { ...getContestedStock(request), status: previous?.status === 'active' ? 'available' : item.status }
    return {
      itemId: item.id,
      stockQuantity: item.stockQuantity,
      availableQuantity: countFreeUnits(stock, reservation, today),
    }
  })

/** Returns a function that lists the first of `candidates` that could replace a conflicting item of `booking`. */
export const createAlternativeFinder = (
  booking: ReservableBooking,
  candidates: readonly (ReservedItem & { identifier: string | null })[],
  today: IsoDate,
): ((conflict: ItemConflict) => { itemId: string; name: string; identifier: string | null }[]) => {
  const swapDates = new Map(booking.items.map(({ itemId, swapDate = null }) => [itemId, swapDate]))
  const spareItems = candidates.filter((item) => isItemBookable(item) && !swapDates.has(item.id))
  const offersBySwapDate = new Map(
    [...new Set(swapDates.values())].map((swapDate) => [
      swapDate,
      spareItems.map((item) => ({ item, freeQuantity: countFreeUnits(item, { ...booking, swapDate }, today) })),
    ]),
  )
  return ({ itemId, category, requestedQuantity }) =>
    (offersBySwapDate.get(swapDates.get(itemId) ?? null) ?? [])
      .filter(({ item, freeQuantity }) => item.category === category && freeQuantity >= requestedQuantity)
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map(({ item }) => ({ itemId: item.id, name: item.name, identifier: item.identifier }))
}
