import { addDays, countDays, countRentalDays, getLaterDate, type DateRange, type IsoDate } from '../dates'
import type { ItemStatus } from '../enums'
import { LIMITS } from '../limits'
import { addBufferDays, getHeldRange, hasOverlap, type Reservation } from './reservations'

/** An item's units, with the reservations on them. */
export interface ItemStock {
  status: ItemStatus
  stockQuantity: number
  bufferDays: number
  reservations: readonly Reservation[]
}

/** A run of days on which `qty` units are held. */
export interface UsageSegment extends DateRange {
  qty: number
}

export interface DayAvailability {
  date: IsoDate
  availableQuantity: number
}

/** Returns the runs of days with held units, in date order. The cost depends on the reservation count, not the days. */
export const listUsageSegments = ({ reservations, bufferDays }: ItemStock, today: IsoDate): UsageSegment[] => {
  const deltas = new Map<IsoDate, number>()
  for (const reservation of reservations) {
    const { start, end } = getHeldRange(reservation, bufferDays, today)
    if (start < end) {
      deltas.set(start, (deltas.get(start) ?? 0) + reservation.qty)
      deltas.set(end, (deltas.get(end) ?? 0) - reservation.qty)
    }
  }
  const segments: UsageSegment[] = []
  let start = ''
  let qty = 0
  for (const boundary of [...deltas.keys()].sort()) {
    if (qty > 0) {
      segments.push({ start, end: boundary, qty })
    }
    start = boundary
    qty += deltas.get(boundary) ?? 0
  }
  return segments
}

const getCapacity = ({ status, stockQuantity }: ItemStock): number => (status === 'available' ? stockQuantity : 0)

const getPeakUsage = (segments: UsageSegment[]): number => segments.reduce((peak, { qty }) => Math.max(peak, qty), 0)

/** Returns the units that a booking which occupies `range` could take. Its buffer days must be free too. */
export const countBookableUnits = (stock: ItemStock, range: DateRange, today: IsoDate): number => {
  const heldRange = addBufferDays(range, stock.bufferDays)
  const segments = listUsageSegments(stock, today).filter((segment) => hasOverlap(segment, heldRange))
  return Math.max(0, getCapacity(stock) - getPeakUsage(segments))
}

/** Returns the units that clients have picked up and not returned. */
export const countActiveUnits = (reservations: readonly Reservation[]): number =>
  reservations.reduce((sum, { status, qty }) => (status === 'active' ? sum + qty : sum), 0)

/** Returns the lowest `stockQuantity` that serves the blocks and the confirmed and active bookings from `today` on. */
export const countReservedUnits = (stock: ItemStock, today: IsoDate): number => {
  const reservations = stock.reservations.filter(({ status }) => status !== 'completed')
  const segments = listUsageSegments({ ...stock, reservations }, today).filter(({ end }) => end > today)
  return Math.max(getPeakUsage(segments), countActiveUnits(reservations))
}

/** Returns the free units on each of `dates`, which are in ascending order. */
export const listDayAvailability = (item: ItemStock, dates: readonly IsoDate[], today: IsoDate): DayAvailability[] => {
  const capacity = getCapacity(item)
  const segments = listUsageSegments(item, today).reverse()
  let segment = segments.pop()
  return dates.map((date) => {
    while (segment && segment.end <= date) {
      segment = segments.pop()
    }
    return { date, availableQuantity: Math.max(0, capacity - (segment && segment.start <= date ? segment.qty : 0)) }
  })
}

/** Returns the first booking dates after `range.start`, from `today` on, of the same length and with `qty` units free. */
export const findNextFreeRange = (
  stock: ItemStock,
  range: DateRange,
  qty: number,
  today: IsoDate,
): DateRange | null => {
  if (qty > stock.stockQuantity) {
    return null
  }
  const heldDayCount = countRentalDays(range) + stock.bufferDays
  let start = getLaterDate(addDays(range.start, 1), today)
  for (const segment of listUsageSegments(stock, today)) {
    const isFull = segment.qty + qty > stock.stockQuantity
    if (isFull && segment.end > start && countDays(start, segment.start) < heldDayCount) {
      start = segment.end
    }
  }
  const end = addDays(start, countDays(range.start, range.end))
  return end <= LIMITS.maxDate ? { start, end } : null
}
