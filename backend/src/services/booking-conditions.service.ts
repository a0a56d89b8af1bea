import type { IsoDate } from '@rentlark/domain'
import { and, eq, gte, inArray, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { bookingItems, bookings } from '../models/bookings.model'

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

export const matchBookedItem = (itemId: string | undefined): SQL | undefined =>
  itemId === undefined
    ? undefined
    : sql`${bookings.id} in (select ${bookingItems.bookingId} from ${bookingItems} where ${eq(bookingItems.itemId, itemId)})`
