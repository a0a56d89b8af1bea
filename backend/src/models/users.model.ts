import type { Language } from '@rentlark/lang'
import { boolean, pgTable, text } from 'drizzle-orm/pg-core'
import { idColumn, instant } from './columns'

export const users = pgTable('users', {
  id: idColumn(),
  /** Verified, trimmed and in lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  phone: text(),
  language: text().$type<Language>().notNull(),
  emailNotifications: boolean().notNull().default(true),
  createdAt: instant().notNull(),
})

export type UserRow = typeof users.$inferSelect
