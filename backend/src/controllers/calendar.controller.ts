import { addDays, LIMITS } from '@rentlark/domain'
import { and, eq, gte, isNull, ne, or, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { requireRow } from '../errors'
import { hashText } from '../hashing'
import { bookings } from '../models/bookings.model'
import { businesses } from '../models/businesses.model'
import { calendarFeeds } from '../models/credentials.model'
import { memberships } from '../models/memberships.model'
import { users } from '../models/users.model'
import type { Handler } from '../routes/handler'
import { matchBookedItem } from '../services/booking-conditions.service'
import { BOOKING_RECORD_COLUMNS, type BookingRecord } from '../services/bookings.service'
import { createBusinessContext } from '../services/businesses.service'
import { recordCredentialUse } from '../services/credentials.service'

/** Returns the recent, current and future bookings that are not cancelled; past the limit, those nearest to today. */
const loadFeedBookings = (context: BusinessContext, itemId: string | null): Promise<BookingRecord[]> => {
  const { db, today } = context
  const isActive = eq(bookings.status, 'active')
  const dayDistance = sql`greatest(${bookings.start} - ${today}::date, ${today}::date - ${bookings.end}, 0)`
  const nearestIds = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        matchScope(context, bookings),
        matchBookedItem(itemId ?? undefined),
        ne(bookings.status, 'cancelled'),
        or(isActive, gte(bookings.end, addDays(today, -LIMITS.calendarPastDayCount))),
      ),
    )
    .orderBy(sql`case when ${isActive} then 0 else ${dayDistance} end`, bookings.number)
    .limit(LIMITS.calendarEventCount)
  return db
    .select(BOOKING_RECORD_COLUMNS)
    .from(bookings)
    .where(sql`${bookings.id} = any(array${nearestIds})`)
    .orderBy(bookings.start, bookings.number)
}

/** The feed is in the language of the manager who created it. */
export const getCalendar: Handler<'getCalendar'> = async (publicContext, { params }) => {
  const { feed, business, language } = requireRow(
    await publicContext.db
      .select({ feed: calendarFeeds, business: businesses, language: users.language })
      .from(calendarFeeds)
      .innerJoin(memberships, and(eq(memberships.id, calendarFeeds.creatorId), isNull(memberships.archivedAt)))
      .innerJoin(users, eq(users.id, memberships.userId))
      .innerJoin(businesses, eq(businesses.id, calendarFeeds.businessId))
      .where(and(eq(calendarFeeds.secretHash, hashText(params.feedToken)), isNull(calendarFeeds.revokedAt))),
    'calendar feed',
  )
  const context = createBusinessContext(publicContext, business)
  await recordCredentialUse(context, 'calendar_feed', feed)
  const { renderCalendar } = await import('../calendar/render-calendar')
  return { content: await renderCalendar(context, { ...feed, language }, await loadFeedBookings(context, feed.itemId)) }
}
