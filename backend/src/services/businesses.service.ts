import type { Business } from '@rentlark/contract'
import { and, eq } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { getSingleRow } from '../errors'
import { termsVersions, type BusinessRow } from '../models/businesses.model'
import { getLocalDate } from './time-zones.service'

/** Returns the context in which a job acts on `business`. */
export const createBusinessContext = (context: Context, business: BusinessRow): BusinessContext => ({
  ...context,
  business,
  today: getLocalDate(context.now, business.timeZone),
  membership: null,
})

export const loadTermsText = async ({ db, business }: BusinessContext, version: number): Promise<string> =>
  getSingleRow(
    await db
      .select()
      .from(termsVersions)
      .where(and(eq(termsVersions.businessId, business.id), eq(termsVersions.version, version))),
  ).text

/** Returns the API record of the context's business. */
export const presentBusiness = async (context: BusinessContext): Promise<Business> => ({
  ...context.business,
  today: context.today,
  terms: await loadTermsText(context, context.business.termsVersion),
  hasCardPayments: context.cardProcessor !== null,
})
