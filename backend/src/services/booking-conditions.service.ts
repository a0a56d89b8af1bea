import { and, eq, gte, inArray, or, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { bookings } from '../models/bookings.model'

/** Matches the business's active bookings, and its requested or confirmed bookings that have not ended. */
export const matchOpenBookings = ({ business, today }: BusinessContext): SQL | undefined =>
  and(
    eq(bookings.businessId, business.id),
    or(
      eq(bookings.status, 'active'),
      and(inArray(bookings.status, ['requested', 'confirmed']), gte(bookings.end, today)),
    ),
  )
