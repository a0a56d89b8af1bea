import { addDays, LIMITS } from '@rentlark/domain'
import { and, asc, desc, eq, gt, gte, lt, notInArray, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { buildJsonObject } from '../db/json-rows'
import { prepareSelect } from '../db/rows'
import { bookingItems, bookings } from '../models/bookings.model'
import { items } from '../models/items.model'
import { matchBookedItem } from '../services/booking-conditions.service'
import { BOOKING_RECORD_COLUMNS, type BookingItemLine, type BookingRecord } from '../services/bookings.service'
import { ITEM_IDENTIFIER } from '../services/item-identifiers.service'
import { matchIds } from '../services/item-usage.service'

const BATCH_SIZE = 100

export type FeedLine = Pick<BookingItemLine, 'itemId' | 'name' | 'qty' | 'identifier'>

export type FeedBooking = Pick<
  BookingRecord,
  'id' | 'number' | 'status' | 'start' | 'end' | 'pickupDate' | 'notes' | 'clientName'
> & { items: FeedLine[] }

const FEED_LINE = buildJsonObject({
  itemId: bookingItems.itemId,
  name: bookingItems.name,
  qty: bookingItems.qty,
  identifier: sql`(select ${ITEM_IDENTIFIER} from ${items} where ${eq(items.id, bookingItems.itemId)})`,
})

const { id, number, status, start, end, pickupDate, notes, clientName } = BOOKING_RECORD_COLUMNS

const selectFeedBookings = prepareSelect(
  'select_feed_bookings',
  {
    table: bookings,
    columns: {
      id,
      number,
      status,
      start,
      end,
      pickupDate,
      notes,
      clientName,
      items: sql<FeedLine[]>`(
        select coalesce(json_agg(${FEED_LINE} order by ${bookingItems.position}), '[]')
        from ${bookingItems} where ${eq(bookingItems.bookingId, id)})`,
    },
    where: [matchIds(id, sql.placeholder('bookingIds'))],
  },
  sql`order by ${start}, ${number}`,
)

/**
 * Returns the ids of the recent, current and future bookings that are not cancelled; past the limit, those nearest to
 * today. Each group is read from an index in the order of its distance, so the time does not depend on its size.
 */
export const loadFeedBookingIds = async (context: BusinessContext, itemId: string | null): Promise<string[]> => {
  const { db, today } = context
  const isInactive = notInArray(status, ['active', 'cancelled'])
  const selectNearest = (condition: SQL | undefined, dayDistance: SQL, order: SQL[] = []): SQL => sql`(
    select ${id}, ${number}, ${start}, ${dayDistance} as day_distance from ${bookings}
    where ${and(matchScope(context, bookings), matchBookedItem(itemId ?? undefined), condition)}
    order by ${sql.join([...order, number], sql`, `)} limit ${LIMITS.calendarEventCount})`
  const groups = [
    selectNearest(eq(status, 'active'), sql`0`),
    selectNearest(and(isInactive, sql`daterange(${start}, ${end}, '[]') @> ${today}::date`), sql`0`),
    selectNearest(and(isInactive, gt(start, today)), sql`${start} - ${today}::date`, [asc(start)]),
    selectNearest(
      and(isInactive, lt(end, today), gte(end, addDays(today, -LIMITS.calendarPastDayCount))),
      sql`${today}::date - ${end}`,
      [desc(end)],
    ),
  ]
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from (${sql.join(groups, sql` union all `)} order by day_distance, number limit ${LIMITS.calendarEventCount}) as nearest
    order by start_date, number`)
  return rows.map((row) => row.id)
}

/** Reads the bookings in batches, each when the caller asks for it. */
export const generateFeedBatches = async function* (
  { db }: BusinessContext,
  bookingIds: string[],
): AsyncGenerator<FeedBooking[]> {
  for (let index = 0; index < bookingIds.length; index += BATCH_SIZE) {
    yield await selectFeedBookings(db, { bookingIds: bookingIds.slice(index, index + BATCH_SIZE) })
  }
}
