import { countDays, type IsoDate } from '@rentlark/domain'
import { and, eq, gte, inArray, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { bypassSortIndex, type PageOrder } from '../db/pagination'
import { bookedItems } from '../models/booking-swaps.model'
import { bookingItems, bookings } from '../models/bookings.model'

const MAX_SHORT_PERIOD_DAY_COUNT = 62

/** Matches the business's active bookings, and its requested or confirmed bookings that have not ended. */
export const matchOpenBookings = ({ business, today }: BusinessContext): SQL | undefined =>
  and(
    eq(bookings.businessId, business.id),
    or(
      eq(bookings.status, 'active'),
      and(inArray(bookings.status, ['requested', 'confirmed']), gte(bookings.end, today)),
    ),
  )

// For the filters below, an undefined value gives no condition.

/** Matches confirmed bookings that start, or active bookings that end, on `today` or earlier. */
export const matchDueBookings = (due: 'pickup' | 'return' | undefined, today: IsoDate): SQL | undefined =>
  due &&
  {
    pickup: and(eq(bookings.status, 'confirmed'), lte(bookings.start, today)),
    return: and(eq(bookings.status, 'active'), lte(bookings.end, today)),
  }[due]

export const matchPendingChange = (hasPendingChange: boolean | undefined): SQL | undefined =>
  hasPendingChange === undefined ? undefined : (hasPendingChange ? isNotNull : isNull)(bookings.pendingChange)

const matchItemIn = (table: typeof bookingItems | typeof bookedItems, itemId: string): SQL =>
  sql`${bookings.id} in (select ${table.bookingId} from ${table} where ${eq(table.itemId, itemId)})`

/** Matches the bookings that have the item, or had it until a swap. */
export const matchBookedItem = (itemId: string | undefined): SQL | undefined =>
  itemId === undefined ? undefined : matchItemIn(bookedItems, itemId)

/** Matches the open bookings that have the item now. */
export const matchNeededItem = (context: BusinessContext, itemId: string | undefined): SQL | undefined =>
  itemId === undefined ? undefined : and(matchOpenBookings(context), matchItemIn(bookingItems, itemId))

/**
 * Returns the condition for bookings that end on or after `from` and start on or before `to`, and an equivalent of
 * `order` to read them in. The bookings of a short period are adjacent in the sort indexes, so they are read from
 * `bookings_period_index`.
 */
export const planPeriodFilter = (
  { from, to }: { from?: IsoDate; to?: IsoDate },
  order: PageOrder,
): { condition: SQL | undefined; order: PageOrder } =>
  from && to && from <= to && countDays(from, to) <= MAX_SHORT_PERIOD_DAY_COUNT
    ? {
        condition: sql`daterange(${bookings.start}, ${bookings.end}, '[]') && daterange(${from}, ${to}, '[]')`,
        order: bypassSortIndex(order),
      }
    : { condition: and(from ? gte(bookings.end, from) : undefined, to ? lte(bookings.start, to) : undefined), order }
