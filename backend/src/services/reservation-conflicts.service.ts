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
import { matchScope } from '../db/conditions'
import { items } from '../models/items.model'
import { ITEM_IDENTIFIER } from './item-identifiers.service'
import { loadReservedItems } from './item-usage.service'
import { loadHolders } from './occupancies.service'

/** Returns the items of `categories`, each with what distinguishes it from others of its name. */
const loadCandidates = async (
  context: BusinessContext,
  booking: ReservableBooking,
  categories: string[],
): Promise<(ReservedItem & { identifier: string | null })[]> => {
  const condition = and(inArray(items.category, categories), isNull(items.archivedAt))
  const candidates = await loadReservedItems(context, condition, { start: getPlannedRange(booking).start })
  const rows = await context.db
    .select({ id: items.id, identifier: ITEM_IDENTIFIER })
    .from(items)
    .where(and(matchScope(context, items), condition))
  const identifiers = new Map(rows.map(({ id, identifier }) => [id, identifier]))
  return candidates.map((item) => ({ ...item, identifier: identifiers.get(item.id) ?? null }))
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
  const categories = [...new Set(conflicts.map(({ category }) => category))]
  const candidates = booking.status === 'blocked' ? [] : await loadCandidates(context, booking, categories)
  const listAlternatives = createAlternativeFinder(booking, candidates, context.today)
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
    alternatives: listAlternatives(conflict),
    ...describeHolders?.(conflict.holders),
  }))
}
