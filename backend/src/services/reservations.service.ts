import { ApiError, type BookingConflict } from '@rentlark/contract'
import {
  DAY_MS,
  formatIsoDate,
  getPlannedRange,
  isItemBookable,
  listUnavailableItems,
  MAX_BUFFER_DAY_COUNT,
  type BookableItem,
  type ReservableBooking,
  type Reservation,
  type ReservedItem,
} from '@rentlark/domain'
import { and, eq, lt, ne, not, sql } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { defineStatement } from '../db/database'
import { items } from '../models/items.model'
import { reservations } from '../models/reservations.model'
import { matchIds, matchReservationPeriod, selectReservations, STOCK_COLUMNS } from './item-usage.service'
import { describeConflicts } from './reservation-conflicts.service'

const NIL_UUID = '00000000-0000-0000-0000-000000000000'

const businessId = sql.placeholder('businessId')
const bookingId = sql.placeholder('id')
const itemIds = sql.placeholder('itemIds')

const BOOKED_ITEMS = and(eq(items.businessId, businessId), matchIds(items.id, itemIds))

// The period has no end, because a conflict's next free range depends on every later reservation.
const USAGE_COLUMNS = {
  ...STOCK_COLUMNS,
  ownReservations: selectReservations(eq(reservations.bookingId, bookingId)),
  reservations: selectReservations(
    and(ne(reservations.bookingId, bookingId), matchReservationPeriod({ start: sql.placeholder('plannedStart') })),
  ),
}

// Lock item rows in id order to prevent a deadlock between multi-item bookings.
const lockItems = defineStatement((db) =>
  db
    .select({ id: items.id })
    .from(items)
    .where(BOOKED_ITEMS)
    .orderBy(items.id)
    .for('no key update')
    .prepare('lock_items'),
)

const selectUsage = defineStatement((db) =>
  db.select(USAGE_COLUMNS).from(items).where(BOOKED_ITEMS).prepare('select_item_usage'),
)

/** Stores a booking's reservations and returns the usage before that write, which its own statement does not see. */
const replaceReservations = defineStatement((db) => {
  const removal = db
    .delete(reservations)
    .where(and(eq(reservations.bookingId, bookingId), not(matchIds(reservations.itemId, itemIds))))
  const upsert = db
    .insert(reservations)
    .select(
      sql`select ${businessId}::uuid, ${bookingId}::uuid, item_id, qty, ${sql.placeholder('status')}::text,
        ${sql.placeholder('start')}::date, ${sql.placeholder('end')}::date, ${sql.placeholder('pickupDate')}::date
      from unnest(${itemIds}::uuid[], ${sql.placeholder('quantities')}::integer[]) as booked (item_id, qty)`,
    )
    .onConflictDoUpdate({
      target: [reservations.bookingId, reservations.itemId],
      set: {
        qty: sql`excluded.qty`,
        status: sql`excluded.status`,
        start: sql`excluded.start_date`,
        end: sql`excluded.end_date`,
        pickupDate: sql`excluded.pickup_date`,
      },
    })
  return db
    .with(db.$with('removal').as(removal), db.$with('upsert').as(upsert))
    .select(USAGE_COLUMNS)
    .from(items)
    .where(BOOKED_ITEMS)
    .prepare('replace_reservations')
})

const buildParameters = ({ business }: BusinessContext, booking: ReservableBooking): Record<string, unknown> => ({
  ...booking,
  businessId: business.id,
  itemIds: booking.items.map(({ itemId }) => itemId),
  quantities: booking.items.map(({ qty }) => qty),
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
  const parameters = buildParameters(context, booking)
  await lockItems(context.db).execute(parameters)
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

/**
 * Makes the reservations match `booking`, which is in its new state. Checks only the days and units that it adds.
 * Throws `item_unavailable` or `booking_conflict` after writing, so the caller's transaction must then roll back.
 */
export const reserveItems = async (context: BusinessContext, booking: ReservableBooking): Promise<void> => {
  const { db, today } = context
  if (booking.status === 'confirmed' || booking.status === 'active') {
    await holdItems(context, booking)
  } else if (booking.status === 'completed') {
    await db
      .update(reservations)
      .set({ status: 'completed', start: today, end: today, pickupDate: null })
      .where(and(eq(reservations.bookingId, booking.id), ne(reservations.status, 'completed')))
  } else if (booking.status === 'cancelled') {
    await db.delete(reservations).where(eq(reservations.bookingId, booking.id))
  }
}

/** Returns the conflicts that `reserveItems` would report for `draft`, without locks. An unsaved draft has no `id`. */
export const findConflicts = async (
  context: BusinessContext,
  draft: Pick<ReservableBooking, 'start' | 'end' | 'items'> & Partial<ReservableBooking>,
): Promise<BookingConflict[]> => {
  const { id = NIL_UUID, status = 'requested', pickupDate = null } = draft
  if (status === 'completed' || status === 'cancelled') {
    return []
  }
  const booking = { ...draft, id, status, pickupDate }
  const rows = await selectUsage(context.db).execute(buildParameters(context, booking))
  return describeConflicts(context, booking, rows.map(mergeOwnReservations))
}

/** Deletes the completed reservations that no value of `bufferDays` can extend to today, in any time zone. */
export const deleteExpiredReservations = async ({ db, now }: Context): Promise<void> => {
  const expiryDate = formatIsoDate(new Date(now - (MAX_BUFFER_DAY_COUNT + 2) * DAY_MS))
  await db.delete(reservations).where(and(eq(reservations.status, 'completed'), lt(reservations.end, expiryDate)))
}
