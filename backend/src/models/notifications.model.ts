import type { NotificationParams, NotificationType } from '@rentlark/contract'
import { isNull } from 'drizzle-orm'
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { idColumn, instant } from './columns'
import { memberships } from './memberships.model'

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    businessId: uuid().notNull(),
    recipientId: uuid().notNull(),
    type: text().$type<NotificationType>().notNull(),
    recordId: uuid().notNull(),
    params: jsonb().$type<NotificationParams>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    referenceInBusiness(table.businessId, table.recipientId, memberships),
    index().on(table.recipientId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.recipientId, table.createdAt, table.id).where(isNull(table.readAt)),
  ],
)
