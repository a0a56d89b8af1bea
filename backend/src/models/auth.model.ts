import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instant } from './columns'
import { users } from './users.model'

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
)

export const emailCodes = pgTable(
  'email_codes',
  {
    id: idColumn(),
    email: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
)
