import type { BookingConflict } from '@rentlark/contract'
import {
  createAlternativeFinder,
  getPlannedRange,
  listItemConflicts,
  type ReservableBooking,
  type ReservedItem,
} from '@rentlark/domain'
import { and, inArray, isNull } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { bookingItems, bookings } from '../models/bookings.model'
import { items } from '../models/items.model'
import { loadOccupancies, loadReservedItems, matchIds } from './item-usage.service'

/** Returns the conflicts of `booking` with the ways to proceed. Runs no query if there is no conflict. */
export const describeConflicts = async (
  context: BusinessContext,
  booking: ReservableBooking,
  reservedItems: ReservedItem[],
): Promise<BookingConflict[]> => {
  const conflicts = listItemConflicts(booking, reservedItems, context.today)
  if (conflicts.length === 0) {
    return []
  }
  const candidates = await loadReservedItems(
    context,
    and(inArray(items.category, [...new Set(conflicts.map(({ category }) => category))]), isNull(items.archivedAt)),
    { start: getPlannedRange(booking).start },
  )
  const listAlternatives = createAlternativeFinder(booking, candidates, context.today)
  const holdingIds = conflicts.flatMap(({ holdingBookingIds }) => holdingBookingIds)
  const itemIds = conflicts.map(({ itemId }) => itemId)
  const occupancies =
    context.membership?.role === 'client'
      ? undefined
      : await loadOccupancies(context, and(matchIds(bookings.id, holdingIds), matchIds(bookingItems.itemId, itemIds)))

  // Error details are not filtered by a response schema, so each field is listed.
  return conflicts.map((conflict) => ({
    itemId: conflict.itemId,
    itemName: conflict.itemName,
    start: conflict.start,
    end: conflict.end,
    requestedQuantity: conflict.requestedQuantity,
    availableQuantity: conflict.availableQuantity,
    nextFreeRange: conflict.nextFreeRange,
    alternatives: listAlternatives(conflict),
    bookings: occupancies?.filter(
      ({ itemId, bookingId }) => itemId === conflict.itemId && conflict.holdingBookingIds.includes(bookingId),
    ),
  }))
}
