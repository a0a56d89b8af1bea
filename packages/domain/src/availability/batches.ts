import { addDays, DAY_MS, type DateRange, type IsoDate } from '../dates'
import { createItemRequest, listAddedRanges, type ReservedItem } from './conflicts'
import { getHeldRange, hasOverlap, type Reservation } from './reservations'

/** The first run of days on which a booking of a batch lacks units of an item. */
export interface BatchConflict extends DateRange {
  bookingId: string
  itemId: string
  itemName: string
  requestedQuantity: number
  availableQuantity: number
  /** A reservation that holds the units. Null if the request exceeds the stock of an unreserved item. */
  holder: Reservation | null
}

interface Hold extends DateRange {
  reservation: Reservation
}

type Shortage = Pick<BatchConflict, 'start' | 'end' | 'availableQuantity'>

// Date.parse reads an IsoDate as UTC midnight.
const getDayNumber = (date: IsoDate): number => Math.round(Date.parse(date) / DAY_MS)
const formatDayNumber = (dayNumber: number): IsoDate => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10)

const findShortage = (range: DateRange, qty: number, countFreeUnits: (day: number) => number): Shortage | undefined => {
  let shortage: Shortage | undefined
  for (let day = getDayNumber(range.start), endDay = getDayNumber(range.end); day < endDay; day++) {
    const freeQuantity = Math.max(0, countFreeUnits(day))
    if (freeQuantity < qty) {
      shortage = {
        start: shortage?.start ?? formatDayNumber(day),
        end: formatDayNumber(day + 1),
        availableQuantity: Math.min(freeQuantity, shortage?.availableQuantity ?? freeQuantity),
      }
    } else if (shortage) {
      break
    }
  }
  return shortage
}

/**
 * Checks `requests` for one item as `listItemConflicts` would one after another, in time linear in their days. A request
 * holds its planned days only: existing records can have an overdue rental beside the next booking.
 */
export const listBatchConflicts = (
  item: ReservedItem,
  requests: readonly Reservation[],
  today: IsoDate,
  maxCount: number,
): BatchConflict[] => {
  const { stockQuantity, bufferDays } = item
  const todayRange = { start: today, end: addDays(today, 1) }
  const usageByDay = new Map<number, number>()
  const holds = new Map<string, Hold>()
  const conflicts: BatchConflict[] = []
  let activeQuantity = 0

  const addUsage = ({ start, end, reservation: { qty, status } }: Hold, sign: 1 | -1): void => {
    for (let day = getDayNumber(start), endDay = getDayNumber(end); day < endDay; day++) {
      usageByDay.set(day, (usageByDay.get(day) ?? 0) + sign * qty)
    }
    activeQuantity += status === 'active' ? sign * qty : 0
  }
  const addHold = (reservation: Reservation, currentDate: IsoDate): void => {
    const hold = { ...getHeldRange(reservation, bufferDays, currentDate), reservation }
    holds.set(reservation.holderId, hold)
    addUsage(hold, 1)
  }

  item.reservations.forEach((reservation) => addHold(reservation, today))
  for (const reservation of requests) {
    const { holderId, qty } = reservation
    const storedHold = holds.get(holderId)
    if (storedHold) {
      holds.delete(holderId)
      addUsage(storedHold, -1)
    }
    const request = createItemRequest(item, reservation, storedHold?.reservation)
    // On its own end date, a booking is not overdue.
    const dateShortage = listAddedRanges(request, reservation.end)
      .map((range) => findShortage(range, qty, (day) => stockQuantity - (usageByDay.get(day) ?? 0)))
      .find(Boolean)
    const shortage =
      dateShortage ?? (request.isPickup && findShortage(todayRange, qty, () => stockQuantity - activeQuantity))
    if (!shortage) {
      addHold(reservation, reservation.end)
      continue
    }
    const holder = [...holds.values()].find((hold) =>
      dateShortage ? hasOverlap(hold, dateShortage) : hold.reservation.status === 'active',
    )
    conflicts.push({
      ...shortage,
      bookingId: holderId,
      itemId: item.id,
      itemName: item.name,
      requestedQuantity: qty,
      holder: holder?.reservation ?? null,
    })
    if (conflicts.length >= maxCount) {
      break
    }
    if (storedHold) {
      addHold(storedHold.reservation, today)
    }
  }
  return conflicts
}
