import type { Business } from '@rentlark/contract'
import { and, eq, or, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { prepareSelect } from '../db/rows'
import { getSingleRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { businesses, termsVersions, type BusinessRow } from '../models/businesses.model'
import { items } from '../models/items.model'
import { serviceOptions } from '../models/services.model'
import { getLocalDate } from './time-zones.service'

// Every other amount belongs to a booking, whose items are archived and never deleted.
const PRICED_TABLES = [items, serviceOptions]

const selectHasRow = (table: typeof items | typeof serviceOptions | typeof bookings, condition?: SQL): SQL<boolean> =>
  sql`exists (select from ${table} where ${and(eq(table.businessId, sql.placeholder('businessId')), condition)})`

const selectBusinessDetails = prepareSelect('select_business_details', {
  table: termsVersions,
  columns: {
    terms: termsVersions.text,
    isCurrencyFixed: sql<boolean>`${or(...PRICED_TABLES.map((table) => selectHasRow(table)))}`,
    hasStockedItems: selectHasRow(items, sql`${items.stockQuantity} > 1`),
    hasDeposits: sql<boolean>`${selectHasRow(items, sql`${items.deposit} > 0`)}
      or ${selectHasRow(bookings, sql`${bookings.depositBalance} > 0`)}`,
  },
  where: [
    eq(termsVersions.businessId, sql.placeholder('businessId')),
    eq(termsVersions.version, sql.placeholder('version')),
  ],
})

/** Returns the context in which a job acts on `business`. */
export const createBusinessContext = (context: Context, business: BusinessRow): BusinessContext => ({
  ...context,
  business,
  today: getLocalDate(context.now, business.timeZone),
  membership: null,
})

export const loadTermsText = async ({ db, business }: BusinessContext, version: number): Promise<string> =>
  getSingleRow(await selectBusinessDetails(db, { businessId: business.id, version })).terms

/** Returns the current row of the context's business. Serializes changes to its settings and to its team. */
export const lockBusiness = async ({ db, business }: BusinessContext): Promise<BusinessRow> =>
  getSingleRow(await db.select().from(businesses).where(eq(businesses.id, business.id)).for('no key update'))

/** Returns the API record of the context's business. */
export const presentBusiness = async ({ db, business, today, cardProcessor }: BusinessContext): Promise<Business> => ({
  ...business,
  ...getSingleRow(await selectBusinessDetails(db, { businessId: business.id, version: business.termsVersion })),
  today,
  hasCardPayments: cardProcessor !== null,
})
