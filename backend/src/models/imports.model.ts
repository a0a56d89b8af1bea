import type { ImportProgress } from '@rentlark/contract'
import { pgTable, real, text, uuid } from 'drizzle-orm/pg-core'
import { referenceInBusiness } from './business-scope'
import { memberships } from './memberships.model'

/** One row per manager whose import is running. It is written outside the import's transaction. */
export const importProgress = pgTable(
  'import_progress',
  {
    membershipId: uuid().primaryKey(),
    businessId: uuid().notNull(),
    stage: text().$type<ImportProgress['stage']>().notNull(),
    fraction: real().notNull(),
  },
  (table) => [referenceInBusiness(table.businessId, table.membershipId, memberships)],
)
