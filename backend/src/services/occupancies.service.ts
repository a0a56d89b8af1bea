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
import { eq, gte, lt, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { prepareSelect } from '../db/rows'
import { bookingItems, bookings } from '../models/bookings.model'
import { itemBlocks } from '../models/item-blocks.model'
import { BOOKING_RECORD_COLUMNS } from './bookings.service'
import { loadItemBlocks } from './item-blocks.service'
import { matchIds } from './item-usage.service'

// What this module returns names clients and blocks, and is for managers only.

interface Holders {
  bookings: Occupancy[]
  blocks: ItemBlock[]
}

const LABEL_COLUMNS = {
  bookingId: bookings.id,
  bookingNumber: bookings.number,
  clientName: BOOKING_RECORD_COLUMNS.clientName,
}
const IS_IN_BUSINESS = eq(bookings.businessId, sql.placeholder('businessId'))
const IS_LISTED_ITEM = matchIds(bookingItems.itemId, sql.placeholder('itemIds'))

const selectLabels = prepareSelect('select_booking_labels', {
  table: bookings,
  columns: LABEL_COLUMNS,
  where: [IS_IN_BUSINESS, matchIds(bookings.id, sql.placeholder('bookingIds'))],
})

// Each side of the intersection is read from an index alone. A join would fetch every booking of one of them.
const selectRequests = prepareSelect('select_item_requests', {
  table: sql`${bookings}, lateral (
    select * from ${bookingItems} where ${eq(bookingItems.bookingId, bookings.id)} offset 0
  ) as ${bookingItems}`,
  columns: {
    ...LABEL_COLUMNS,
    status: bookings.status,
    start: bookings.start,
    end: bookings.end,
    pickupDate: bookings.pickupDate,
    itemId: bookingItems.itemId,
    qty: bookingItems.qty,
  },
  where: [
    IS_LISTED_ITEM,
    sql`${bookings.id} = any(array(
      select ${bookingItems.bookingId} from ${bookingItems} where ${IS_LISTED_ITEM}
      intersect
      select ${bookings.id} from ${bookings}
      where ${IS_IN_BUSINESS} and ${bookings.status} = 'requested'
        and ${gte(bookings.end, sql.placeholder('start'))} and ${lt(bookings.start, sql.placeholder('end'))}
    ))`,
  ],
})

/** Loads the bookings and blocks behind `allReservations`. Returns a function that describes any of those. */
export const loadHolders = async (
  context: BusinessContext,
  allReservations: readonly Reservation[],
): Promise<(reservations: readonly Reservation[]) => Holders> => {
  const { db, business, today } = context
  const listIds = (isBlock: boolean): string[] =>
    allReservations.filter(({ status }) => (status === 'blocked') === isBlock).map(({ holderId }) => holderId)
  const [bookingIds, blockIds] = [listIds(false), listIds(true)]
  const labels = bookingIds.length > 0 ? await selectLabels(db, { businessId: business.id, bookingIds }) : []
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
  { db, business, today }: BusinessContext,
  itemIds: string[],
  range: DateRange,
): Promise<(Occupancy & { itemId: string })[]> =>
  (await selectRequests(db, { ...range, businessId: business.id, itemIds })).map((row) => ({
    ...row,
    ...getOccupiedRange(row, today),
    isOverdue: false,
  }))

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
