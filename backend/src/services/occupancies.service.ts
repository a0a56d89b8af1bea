import type { ItemBlock, Occupancy } from '@rentlark/contract'
import {
  getEarlierDate,
  getOccupiedRange,
  hasOverlap,
  isBookingOverdue,
  type DateRange,
  type Reservation,
  type ReservedItem,
} from '@rentlark/domain'
import { and, eq, gte, lt } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { bookingItems, bookings } from '../models/bookings.model'
import { itemBlocks } from '../models/item-blocks.model'
import { memberships } from '../models/memberships.model'
import { loadItemBlocks } from './item-blocks.service'
import { matchIds } from './item-usage.service'

// What this module returns names clients and blocks, and is for managers only.

interface Holders {
  bookings: Occupancy[]
  blocks: ItemBlock[]
}

const BOOKING_LABEL_COLUMNS = { bookingId: bookings.id, bookingNumber: bookings.number, clientName: memberships.name }

/** Loads the bookings and blocks behind `allReservations`. Returns a function that describes any of those. */
export const loadHolders = async (
  context: BusinessContext,
  allReservations: readonly Reservation[],
): Promise<(reservations: readonly Reservation[]) => Holders> => {
  const { db, today } = context
  const listIds = (isBlock: boolean): string[] =>
    allReservations.filter(({ status }) => (status === 'blocked') === isBlock).map(({ holderId }) => holderId)
  const [bookingIds, blockIds] = [listIds(false), listIds(true)]
  const labels =
    bookingIds.length > 0
      ? await db
          .select(BOOKING_LABEL_COLUMNS)
          .from(bookings)
          .innerJoin(memberships, eq(memberships.id, bookings.clientId))
          .where(and(matchScope(context, bookings), matchIds(bookings.id, bookingIds)))
      : []
  const blocks = blockIds.length > 0 ? await loadItemBlocks(context, matchIds(itemBlocks.id, blockIds)) : []
  const labelsById = new Map(labels.map((label) => [label.bookingId, label]))
  const blocksById = new Map(blocks.map((block) => [block.id, block]))

  return (reservations) => ({
    blocks: reservations.flatMap(({ holderId }) => blocksById.get(holderId) ?? []),
    bookings: reservations.flatMap((reservation) => {
      const { holderId, status, end, qty } = reservation
      const label = labelsById.get(holderId)
      if (!label || status === 'blocked') {
        return []
      }
      const isOverdue = isBookingOverdue({ status, end }, today)
      return { ...label, ...getOccupiedRange(reservation, today), status, qty, isOverdue }
    }),
  })
}

const loadRequests = async (
  context: BusinessContext,
  itemIds: string[],
  range: DateRange,
): Promise<(Occupancy & { itemId: string })[]> => {
  const { status, start, end, pickupDate } = bookings
  const { itemId, qty } = bookingItems
  const rows = await context.db
    .select({ ...BOOKING_LABEL_COLUMNS, status, start, end, pickupDate, itemId, qty })
    .from(bookings)
    .innerJoin(bookingItems, eq(bookingItems.bookingId, bookings.id))
    .innerJoin(memberships, eq(memberships.id, bookings.clientId))
    .where(
      and(
        matchScope(context, bookings),
        eq(status, 'requested'),
        lt(start, range.end),
        gte(end, range.start),
        matchIds(itemId, itemIds),
      ),
    )
  return rows.map((row) => ({ ...row, ...getOccupiedRange(row, context.today), isOverdue: false }))
}

/** Returns the bookings and blocks of each of `pageItems` that overlap `range`, in date order. */
export const loadTimelineHolders = async (
  context: BusinessContext,
  pageItems: ReservedItem[],
  range: DateRange,
): Promise<Holders[]> => {
  const { today } = context
  const listReservations = ({ reservations }: ReservedItem): Reservation[] =>
    reservations.filter((reservation) => hasOverlap(getOccupiedRange(reservation, today), range))
  const itemIds = pageItems.map(({ id }) => id)
  const [describeHolders, requests] = await Promise.all([
    loadHolders(context, pageItems.flatMap(listReservations)),
    loadRequests(context, itemIds, range),
  ])
  return pageItems.map((item) => {
    const holders = describeHolders(listReservations(item))
    return {
      blocks: holders.blocks,
      bookings: [...holders.bookings, ...requests.filter(({ itemId }) => itemId === item.id)]
        // Units that left and came back today no longer occupy it.
        .map((entry) => (entry.status === 'completed' ? { ...entry, end: getEarlierDate(entry.end, today) } : entry))
        .filter((entry) => hasOverlap(entry, range))
        .sort((first, second) => first.start.localeCompare(second.start) || first.bookingNumber - second.bookingNumber),
    }
  })
}
