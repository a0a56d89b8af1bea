import { setImmediate } from 'node:timers/promises'
import {
  getEarlierDate,
  getPlannedRange,
  getRentedRange,
  isHoldingUnits,
  listBatchConflicts,
  type BatchConflict,
  type IsoDate,
  type ReservableBooking,
} from '@rentlark/domain'
import { ne, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { items } from '../models/items.model'
import { reservations } from '../models/reservations.model'
import { loadReservedItems, matchIds } from './item-usage.service'
import { buildReservationRows, buildReservationUpsert, lockRequestedItems } from './reservation-rows.service'

const MAX_CONFLICT_COUNT = 100
const ROWS_PER_STATEMENT = 5000

type BatchBooking = ReservableBooking & { returnDate: IsoDate | null }
type Rows = ReturnType<typeof buildReservationRows>

const listRows = ({ business, today }: BusinessContext, booking: BatchBooking): Rows => {
  if (booking.status !== 'completed') {
    return isHoldingUnits(booking) ? buildReservationRows(business.id, booking) : []
  }
  const returnDate = getEarlierDate(booking.returnDate ?? booking.end, today)
  return buildReservationRows(business.id, booking).map((row) => ({
    ...row,
    ...getRentedRange(row, returnDate),
    pickupDate: null,
    swapDate: null,
  }))
}

const matchHolders = (bookings: readonly BatchBooking[]): SQL =>
  sql`${reservations.holderId} in (select unnest(${sql.param(bookings.map(({ id }) => id))}::uuid[]))
    and ${ne(reservations.status, 'completed')}`

const groupByItem = (rows: Rows): Map<string, Rows> => {
  const rowsByItemId = new Map<string, Rows>(rows.map(({ itemId }) => [itemId, []]))
  rows.forEach((row) => rowsByItemId.get(row.itemId)?.push(row))
  return rowsByItemId
}

/** `previousRows` are what `bookings` held before the batch, whether or not its rows are written yet. */
const checkBatch = async (
  context: BusinessContext,
  bookings: readonly BatchBooking[],
  requestsByItemId: Map<string, Rows>,
  previousRows: Rows,
): Promise<BatchConflict[]> => {
  const { today } = context
  const bookingIds = new Set(bookings.map(({ id }) => id))
  const previousRowsByItemId = groupByItem(previousRows)
  const start = bookings
    .filter(isHoldingUnits)
    .reduce((earliest, booking) => getEarlierDate(earliest, getPlannedRange(booking).start), today)

  const conflicts: BatchConflict[] = []
  for (const item of await loadReservedItems(context, matchIds(items.id, [...requestsByItemId.keys()]), { start })) {
    const requests = requestsByItemId.get(item.id) ?? []
    const requesterIds = new Set(requests.map(({ holderId }) => holderId))
    const heldRows = [
      ...item.reservations.filter(({ holderId }) => !bookingIds.has(holderId)),
      // A booking that no longer asks for the item frees it for the whole batch.
      ...(previousRowsByItemId.get(item.id) ?? []).filter(({ holderId }) => requesterIds.has(holderId)),
    ]
    const remainingCount = MAX_CONFLICT_COUNT - conflicts.length
    conflicts.push(...listBatchConflicts({ ...item, reservations: heldRows }, requests, today, remainingCount))
    if (conflicts.length === MAX_CONFLICT_COUNT) {
      break
    }
    // Lets other requests run between items.
    await setImmediate()
  }
  return conflicts
}

/** Returns the conflicts that `reserveItemsInBatch` would report, without locks. The bookings need not be stored. */
export const findBatchConflicts = async (
  context: BusinessContext,
  bookings: readonly BatchBooking[],
): Promise<BatchConflict[]> => {
  const requests = bookings.filter(isHoldingUnits).flatMap((booking) => listRows(context, booking))
  const previousRows = await context.db.select().from(reservations).where(matchHolders(bookings))
  return checkBatch(context, bookings, groupByItem(requests), previousRows)
}

/**
 * `reserveItems` for many stored bookings, in time linear in their count, and whatever the status of their items.
 * Earlier bookings take precedence. Returns up to 100 conflicts after writing, so the caller must then roll back.
 */
export const reserveItemsInBatch = async (
  context: BusinessContext,
  bookings: readonly BatchBooking[],
): Promise<BatchConflict[]> => {
  const { db, business } = context
  const rows = bookings.flatMap((booking) => listRows(context, booking))
  const previousRows = await db.delete(reservations).where(matchHolders(bookings)).returning()
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT))
    await db.execute(buildReservationUpsert(sql.param(json)))
  }
  // Other transactions do not see the rows before the commit, so only the check needs the locks.
  const requestsByItemId = groupByItem(rows.filter(isHoldingUnits))
  await lockRequestedItems(db, { businessId: business.id, itemIds: [...requestsByItemId.keys()] })
  return checkBatch(context, bookings, requestsByItemId, previousRows)
}
