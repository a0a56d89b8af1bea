import { and, eq, lte } from 'drizzle-orm'
import type { Context } from '../context'
import { bookings, matchRecurringWork, selectRecurringWorkDate } from '../models/bookings.model'
import { businesses } from '../models/businesses.model'
import { createBusinessContext } from '../services/businesses.service'
import { advanceRecurringBooking } from '../services/recurring-billing.service'
import { getLatestLocalDate } from '../services/time-zones.service'
import { describeError } from '../setup/logger'

/** Invoices and renews the recurring bookings that are due in their business's time zone. */
export const billRecurringBookings = async (context: Context): Promise<void> => {
  const workDate = selectRecurringWorkDate(bookings).mapWith(bookings.end)
  const candidates = await context.db
    .select({ bookingId: bookings.id, date: workDate, business: businesses })
    .from(bookings)
    .innerJoin(businesses, eq(businesses.id, bookings.businessId))
    .where(and(matchRecurringWork(bookings), lte(workDate, getLatestLocalDate(context.now))))
    .orderBy(workDate, bookings.number)
  // Invoices are listed by `createdAt`. One millisecond per step keeps those of a run in the order of their numbers.
  let stepTime = context.now
  for (const { bookingId, date, business } of candidates) {
    const businessContext = createBusinessContext(context, business)
    if (date <= businessContext.today) {
      await advanceRecurringBooking(() => ({ ...businessContext, now: stepTime++ }), bookingId).catch(
        (error: unknown) => context.logger.error('recurring billing failed', { bookingId, ...describeError(error) }),
      )
    }
  }
}
