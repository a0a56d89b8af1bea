import type { Business } from '@rentlark/contract'
import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { defineStatement } from '../db/database'
import { getSingleRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { businesses, termsVersions, type BusinessRow } from '../models/businesses.model'
import { items } from '../models/items.model'
import { serviceOptions } from '../models/services.model'
import { getLocalDate } from './time-zones.service'

// Every other amount belongs to a booking, whose items are archived and never deleted.
const PRICED_TABLES = [items, serviceOptions]

const selectBusinessDetails = defineStatement((db) => {
  const businessId = sql.placeholder('businessId')
  const hasRow = (table: typeof items | typeof serviceOptions | typeof bookings, condition?: SQL): SQL =>
    exists(
      db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.businessId, businessId), condition)),
    )
  const depositChecks = [
    hasRow(items, sql`${items.deposit} > 0`),
    hasRow(bookings, sql`${bookings.depositBalance} > 0`),
  ]
  return db
    .select({
      terms: termsVersions.text,
      isCurrencyFixed: sql<boolean>`${or(...PRICED_TABLES.map((table) => hasRow(table)))}`,
      hasStockedItems: sql<boolean>`${hasRow(items, sql`${items.stockQuantity} > 1`)}`,
      hasDeposits: sql<boolean>`${or(...depositChecks)}`,
    })
    .from(termsVersions)
    .where(and(eq(termsVersions.businessId, businessId), eq(termsVersions.version, sql.placeholder('version'))))
    .prepare('select_business_details')
})

/** Returns the context in which a job acts on `business`. */
export const createBusinessContext = (context: Context, business: BusinessRow): BusinessContext => ({
  ...context,
  business,
  today: getLocalDate(context.now, business.timeZone),
  membership: null,
})

export const loadTermsText = async ({ db, business }: BusinessContext, version: number): Promise<string> =>
  getSingleRow(await selectBusinessDetails(db).execute({ businessId: business.id, version })).terms

/** Returns the current row of the context's business. Serializes changes to its settings and to its team. */
export const lockBusiness = async ({ db, business }: BusinessContext): Promise<BusinessRow> =>
  getSingleRow(await db.select().from(businesses).where(eq(businesses.id, business.id)).for('no key update'))

/** Returns the API record of the context's business. */
export const presentBusiness = async ({ db, business, today, cardProcessor }: BusinessContext): Promise<Business> => ({
  ...business,
  ...getSingleRow(await selectBusinessDetails(db).execute({ businessId: business.id, version: business.termsVersion })),
  today,
  hasCardPayments: cardProcessor !== null,
})
