import { ApiError } from '@rentlark/contract'
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../context'
import { matchFilter, matchSearch } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { notifications } from '../models/notifications.model'
import type { Handler } from '../routes/handler'

// A membership belongs to one business, so the recipient also confines the rows to it.
const matchRecipient = ({ membership }: MemberContext): SQL => eq(notifications.recipientId, membership.id)

const matchUnread = (context: MemberContext): SQL | undefined =>
  and(matchRecipient(context), isNull(notifications.readAt))

const countUnread = async (context: MemberContext): Promise<{ unreadCount: number }> => ({
  unreadCount: await context.db.$count(notifications, matchUnread(context)),
})

export const listNotifications: Handler<'listNotifications'> = (context, { query }) =>
  fetchPage(context.db, query, {
    table: notifications,
    columns: getTableColumns(notifications),
    where: [
      query.unread ? matchUnread(context) : matchRecipient(context),
      matchFilter(notifications.type, query.type),
      matchSearch(sql`normalize_search_text(join_json_values(${notifications.params}))`, query.search),
    ],
    order: { keys: [notifications.createdAt, notifications.id], isDescending: true },
  })

export const countUnreadNotifications: Handler<'countUnreadNotifications'> = countUnread

export const markNotificationsRead: Handler<'markNotificationsRead'> = async (context, { body }) => {
  const matchRequested = and(
    eq(notifications.recipientId, context.membership.id),
    matchFilter(notifications.id, body.ids),
  )
  if (body.ids && (await context.db.$count(notifications, matchRequested)) < new Set(body.ids).size) {
    throw new ApiError('not_found', 'one of ids is not a notification of the caller')
  }
  await context.db
    .update(notifications)
    .set({ readAt: context.now })
    .where(and(matchUnread(context), matchFilter(notifications.id, body.ids)))
  return countUnread(context)
}
