import type { OnboardingState, Role } from '@rentlark/domain'
import { isNull } from 'drizzle-orm'
import { date, index, integer, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { businessIdColumn } from './business-scope'
import { buildSearchText, createSearchIndexes, idColumn, instant, sortedText } from './columns'
import { users } from './users.model'

export const memberships = pgTable(
  'memberships',
  {
    id: idColumn(),
    businessId: businessIdColumn(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    role: text().$type<Role>().notNull(),
    name: sortedText().notNull(),
    email: text(),
    phone: text(),
    legalName: text(),
    dateOfBirth: date(),
    address: text(),
    taxId: text(),
    onboarding: text().$type<OnboardingState>().notNull(),
    rejectionReason: text(),
    termsVersion: integer(),
    termsAcceptedAt: instant(),
    joinedAt: instant().notNull(),
    /** An archived membership grants no access. */
    archivedAt: instant(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        buildSearchText('name', 'legal_name', 'email', 'phone', "regexp_replace(phone, '[^0-9+]', '', 'g')"),
      ),
  },
  (table) => [
    unique().on(table.id, table.businessId),
    // The target of the foreign keys that keep copies of a client's name current.
    unique().on(table.id, table.name),
    uniqueIndex().on(table.userId, table.businessId).where(isNull(table.archivedAt)),
    index().on(table.businessId, table.role, table.name, table.id),
    index().on(table.userId),
    index().on(table.businessId, table.name, table.id),
    index().on(table.businessId, table.onboarding, table.name, table.id),
    index().on(table.businessId, table.joinedAt, table.id),
    index().on(table.businessId, table.email),
    ...createSearchIndexes(table),
  ],
)

export type MembershipRow = typeof memberships.$inferSelect

/** The columns that `matchScope` reads. A client's own record is the one whose id is their `clientId`. */
export const MEMBERSHIP_SCOPE = { id: memberships.id, businessId: memberships.businessId, clientId: memberships.id }
