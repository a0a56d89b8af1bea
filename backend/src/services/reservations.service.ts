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
import { statementBuilder } from '../db/database'
import { buildSelect, prepareQuery, prepareSelect } from '../db/rows'
import { deferStatement } from '../db/transaction'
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

const USAGE_SOURCE = { table: items, columns: USAGE_COLUMNS, where: [REQUESTED_ITEMS] }

const selectUsage = prepareSelect('select_item_usage', USAGE_SOURCE)

const IS_OPEN_HOLD = and(eq(reservations.holderId, holderId), ne(reservations.status, 'completed'))

/** Stores a holder's reservations and returns the usage before that write, which its own statement does not see. */
const replaceReservations: typeof selectUsage = prepareQuery(
  'replace_reservations',
  sql`with
    removal as ${statementBuilder
      .delete(reservations)
      .where(and(IS_OPEN_HOLD, not(matchIds(reservations.itemId, sql.placeholder('itemIds')))))},
    upsert as ${buildReservationUpsert(sql.placeholder('rows'))}
  ${buildSelect(USAGE_SOURCE)}`,
)

const deleteReservations = prepareQuery(
  'delete_reservations',
  statementBuilder.delete(reservations).where(eq(reservations.holderId, holderId)),
)

const RETURN_DATE = sql`${sql.placeholder('today')}::date`

const completeReservations = prepareQuery(
  'complete_reservations',
  statementBuilder
    .update(reservations)
    .set({
      status: 'completed',
      start: sql`least(greatest(coalesce(${reservations.pickupDate}, ${reservations.start}), ${reservations.swapDate}), ${RETURN_DATE})`,
      end: RETURN_DATE,
      pickupDate: null,
      swapDate: null,
    })
    .where(
      and(IS_OPEN_HOLD, sql`${reservations.itemId} = coalesce(${sql.placeholder('itemId')}, ${reservations.itemId})`),
    ),
)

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
  await deferStatement(context.db, lockRequestedItems(context.db, parameters))
  // Only a statement that starts after the lock sees what the lock's previous holder committed.
  const reservedItems = (await replaceReservations(context.db, parameters)).map(mergeOwnReservations)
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
const returnItems = ({ db, today }: BusinessContext, bookingId: string, itemId: string | null = null): Promise<void> =>
  deferStatement(db, completeReservations(db, { holderId: bookingId, itemId, today }))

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
    await deferStatement(context.db, deleteReservations(context.db, { holderId: holder.id }))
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
  const rows = await selectUsage(context.db, buildParameters(context, booking))
  const reservedItems = rows.map(mergeOwnReservations)
  return {
    conflicts: await describeConflicts(context, booking, reservedItems),
    freeQuantities: listFreeQuantities(booking, reservedItems, context.today),
  }
}
