import type { BookingConflict } from '@rentlark/contract'
import {
  createAlternativeFinder,
  getPlannedRange,
  listItemConflicts,
  MAX_ALTERNATIVE_COUNT,
  type ItemConflict,
  type ReservableBooking,
  type ReservedItem,
} from '@rentlark/domain'
import { inArray, isNull } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { items } from '../models/items.model'
import { ITEM_IDENTIFIER } from './item-identifiers.service'
import { ITEM_ORDER, matchReservationPeriod, selectReservations, STOCK_COLUMNS } from './item-usage.service'
import { loadHolders } from './occupancies.service'

const FIRST_BATCH_SIZE = 20
const BATCH_GROWTH_FACTOR = 4

/** Reads growing batches of the conflicts' categories, until each conflict has its alternatives or no item is left. */
const loadAlternativeFinder = async (
  context: BusinessContext,
  booking: ReservableBooking,
  conflicts: ItemConflict[],
): Promise<ReturnType<typeof createAlternativeFinder>> => {
  const source = {
    table: items,
    columns: {
      ...STOCK_COLUMNS,
      identifier: ITEM_IDENTIFIER,
      reservations: selectReservations(matchReservationPeriod({ start: getPlannedRange(booking).start })),
    },
    where: [
      matchScope(context, items),
      inArray(items.category, [...new Set(conflicts.map(({ category }) => category))]),
      isNull(items.archivedAt),
    ],
    order: ITEM_ORDER,
  }
  for (let limit = FIRST_BATCH_SIZE * conflicts.length; ; limit *= BATCH_GROWTH_FACTOR) {
    const { data, nextCursor } = await fetchPage(context.db, { limit }, source)
    const listAlternatives = createAlternativeFinder(booking, data, context.today)
    if (!nextCursor || conflicts.every((conflict) => listAlternatives(conflict).length === MAX_ALTERNATIVE_COUNT)) {
      return listAlternatives
    }
  }
}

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
  const listAlternatives =
    booking.status === 'blocked' ? undefined : await loadAlternativeFinder(context, booking, conflicts)
  const holders = conflicts.flatMap((conflict) => conflict.holders)
  const describeHolders = context.membership?.role === 'client' ? undefined : await loadHolders(context, holders)

  // Error details are not filtered by a response schema, so each field is listed.
  return conflicts.map((conflict) => ({
    itemId: conflict.itemId,
    itemName: conflict.itemName,
    start: conflict.start,
    end: conflict.end,
    requestedQuantity: conflict.requestedQuantity,
    availableQuantity: conflict.availableQuantity,
    nextFreeRange: conflict.nextFreeRange,
    alternatives: listAlternatives?.(conflict) ?? [],
    ...describeHolders?.(conflict.holders),
  }))
}
