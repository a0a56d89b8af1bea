import { ApiError, type BookingConflict } from '@rentlark/contract'
import {
  getPlannedRange,
  isHoldingUnits,
  isItemBookable,
  listFreeQuantities,
  listUnavailableItems,
  type BookableItem,
  type ReservableBooking,
  type Reservation,
  type ReservedItem,
} from '@rentlark/domain'
import { and, eq, ne, not, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter } from '../db/conditions'
import { defineStatement } from '../db/database'
import { items } from '../models/items.model'
import { reservations } from '../models/reservations.model'
import { matchIds, matchReservationPeriod, selectReservations, STOCK_COLUMNS } from './item-usage.service'
import { describeConflicts } from './reservation-conflicts.service'
import {
  buildReservationRows,
  buildReservationUpsert,
  lockRequestedItems,
  REQUESTED_ITEMS,
} from './reservation-rows.service'

/** An unsaved draft has no `id`. */
type BookingDraft = Pick<ReservableBooking, 'start' | 'end' | 'items'> & Partial<ReservableBooking>

const NIL_UUID = '00000000-0000-0000-0000-000000000000'

const holderId = sql.placeholder('holderId')

// The period has no end, because a conflict's next free range depends on every later reservation.
const USAGE_COLUMNS = {
  ...STOCK_COLUMNS,
  ownReservations: selectReservations(eq(reservations.holderId, holderId)),
  reservations: selectReservations(
    and(ne(reservations.holderId, holderId), matchReservationPeriod({ start: sql.placeholder('plannedStart') })),
  ),
}

const selectUsage = defineStatement((db) =>
  db.select(USAGE_COLUMNS).from(items).where(REQUESTED_ITEMS).prepare('select_item_usage'),
)

/** Stores a holder's reservations and returns the usage before that write, which its own statement does not see. */
const replaceReservations = defineStatement((db) => {
  const removal = db
    .delete(reservations)
    .where(
      and(
        eq(reservations.holderId, holderId),
        ne(reservations.status, 'completed'),
        not(matchIds(reservations.itemId, sql.placeholder('itemIds'))),
      ),
    )
  const upsert = buildReservationUpsert(db, sql.placeholder('rows')).getSQL()
  return db
    .with(db.$with('removal').as(removal), db.$with('upsert', {}).as(upsert))
    .select(USAGE_COLUMNS)
    .from(items)
    .where(REQUESTED_ITEMS)
    .prepare('replace_reservations')
})

const buildParameters = ({ business }: BusinessContext, booking: ReservableBooking): Record<string, unknown> => ({
  businessId: business.id,
  holderId: booking.id,
  itemIds: booking.items.map(({ itemId }) => itemId),
  plannedStart: getPlannedRange(booking).start,
})

const mergeOwnReservations = (item: ReservedItem & { ownReservations: Reservation[] }): ReservedItem => ({
  ...item,
  reservations: [...item.reservations, ...item.ownReservations],
})

/** Throws `item_unavailable` if any of `bookedItems` is in maintenance, retired or archived. */
export const assertItemsBookable = (bookedItems: readonly BookableItem[]): void => {
  const unavailableItems = bookedItems
    .filter((item) => !isItemBookable(item))
    .map(({ id, name, status, archivedAt }) => ({ itemId: id, name, status: archivedAt === null ? status : 'retired' }))
  const [first] = unavailableItems
  if (first) {
    throw new ApiError('item_unavailable', `itemId ${first.itemId} has status ${first.status}`, {
      items: unavailableItems,
    })
  }
}

const holdItems = async (context: BusinessContext, booking: ReservableBooking): Promise<void> => {
  const rows = JSON.stringify(buildReservationRows(context.business.id, booking))
  const parameters = { ...buildParameters(context, booking), rows }
  await lockRequestedItems(context.db).execute(parameters)
  // Only a statement that starts after the lock sees what the lock's previous holder committed.
  const reservedItems = (await replaceReservations(context.db).execute(parameters)).map(mergeOwnReservations)
  assertItemsBookable(listUnavailableItems(booking, reservedItems, context.today))
  const conflicts = await describeConflicts(context, booking, reservedItems)
  const [first] = conflicts
  if (first) {
    throw new ApiError(
      'booking_conflict',
      `qty ${first.requestedQuantity} exceeds availableQuantity ${first.availableQuantity} of itemId ${first.itemId} from ${first.start} to ${first.end}`,
      { conflicts },
    )
  }
}

/** Ends the booking's hold on `itemId`, by default on all of its items, and stores the days on which they were out. */
const returnItems = async ({ db, today }: BusinessContext, bookingId: string, itemId?: string): Promise<void> => {
  const { status, start, pickupDate, swapDate } = reservations
  await db
    .update(reservations)
    .set({
      status: 'completed',
      start: sql`least(greatest(coalesce(${pickupDate}, ${start}), ${swapDate}), ${today})`,
      end: today,
      pickupDate: null,
      swapDate: null,
    })
    .where(and(eq(reservations.holderId, bookingId), ne(status, 'completed'), matchFilter(reservations.itemId, itemId)))
}

/**
 * Makes the reservations match a booking or an item block, which is in its new state. Checks only the days and units
 * that it adds. `swappedItemId` came back with this change, and keeps its buffer days.
 * Throws `item_unavailable` or `booking_conflict` after writing, so the caller's transaction must then roll back.
 */
export const reserveItems = async (
  context: BusinessContext,
  holder: ReservableBooking,
  swappedItemId?: string,
): Promise<void> => {
  if (swappedItemId) {
    await returnItems(context, holder.id, swappedItemId)
  }
  if (isHoldingUnits(holder)) {
    await holdItems(context, holder)
  } else if (holder.status === 'completed') {
    await returnItems(context, holder.id)
  } else if (holder.status === 'cancelled') {
    await context.db.delete(reservations).where(eq(reservations.holderId, holder.id))
  }
}

/** Returns the conflicts that `reserveItems` would report for `draft`, and its items' free units, without locks. */
export const assessAvailability = async (
  context: BusinessContext,
  draft: BookingDraft,
): Promise<{ conflicts: BookingConflict[]; freeQuantities: ReturnType<typeof listFreeQuantities> }> => {
  const { id = NIL_UUID, status = 'requested', pickupDate = null } = draft
  if (status === 'completed' || status === 'cancelled') {
    return { conflicts: [], freeQuantities: [] }
  }
  const booking = { ...draft, id, status, pickupDate }
  const rows = await selectUsage(context.db).execute(buildParameters(context, booking))
  const reservedItems = rows.map(mergeOwnReservations)
  return {
    conflicts: await describeConflicts(context, booking, reservedItems),
    freeQuantities: listFreeQuantities(booking, reservedItems, context.today),
  }
}

export const findConflicts = async (context: BusinessContext, draft: BookingDraft): Promise<BookingConflict[]> =>
  (await assessAvailability(context, draft)).conflicts
