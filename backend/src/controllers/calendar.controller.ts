import { and, eq, isNull } from 'drizzle-orm'
import { requireRow } from '../errors'
import { hashText } from '../hashing'
import { businesses } from '../models/businesses.model'
import { calendarFeeds } from '../models/credentials.model'
import { memberships } from '../models/memberships.model'
import { users } from '../models/users.model'
import type { Handler } from '../routes/handler'
import { createBusinessContext } from '../services/businesses.service'
import { recordCredentialUse } from '../services/credentials.service'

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
  return { content: await renderCalendar(context, { ...feed, language }) }
}
