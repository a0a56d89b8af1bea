import type { IsoDate, NamedTaxRate, PricingRules } from '@rentlark/domain'
import { and, eq, gte, isNull, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchRecord } from '../db/conditions'
import { buildJsonObject } from '../db/json-rows'
import { prepareSelect } from '../db/rows'
import { getSingleRow, requireRow } from '../errors'
import { businesses, taxRates, type TaxRateRow } from '../models/businesses.model'
import { items } from '../models/items.model'
import { seasons, type SeasonRow } from '../models/seasons.model'

type StoredSeason = Omit<SeasonRow, 'businessId' | 'searchText'>

/** Selects a `CatalogueItem` from `items`. */
export const ITEM_PRICE_COLUMNS = {
  category: items.category,
  dailyRate: items.dailyRate,
  weeklyRate: items.weeklyRate,
  monthlyRate: items.monthlyRate,
  flatRate: items.flatRate,
  deposit: items.deposit,
  dailyAllowance: items.dailyAllowance,
  usagePrice: items.usagePrice,
  taxRateId: items.taxRateId,
}

const { id, name, start, end, percent, category } = seasons

/** Selects `PricingRules` from `businesses`, with the seasons that end on or after the placeholder `seasonsFrom`. */
export const PRICING_RULE_COLUMNS = {
  defaultTaxRateId: businesses.defaultTaxRateId,
  taxRates: sql<NamedTaxRate[]>`(
    select coalesce(json_agg(
      ${buildJsonObject({ id: taxRates.id, name: taxRates.name, percent: taxRates.percent })}
      order by ${sql`${taxRates.name}, ${taxRates.id}`}
    ), '[]')
    from ${taxRates} where ${and(eq(taxRates.businessId, businesses.id), isNull(taxRates.archivedAt))}
  )`,
  seasons: sql<StoredSeason[]>`(
    select coalesce(json_agg(
      ${buildJsonObject({ id, name, start, end, percent, category })} order by ${sql`${start}, ${id}`}
    ), '[]')
    from ${seasons} where ${and(eq(seasons.businessId, businesses.id), gte(end, sql.placeholder('seasonsFrom')))}
  )`,
}

const selectPricingRules = prepareSelect('select_pricing_rules', {
  table: businesses,
  columns: PRICING_RULE_COLUMNS,
  where: [eq(businesses.id, sql.placeholder('businessId'))],
})

export const loadPricingRules = async (
  { db, business, today }: BusinessContext,
  seasonsFrom: IsoDate = today,
): Promise<Omit<PricingRules, 'seasons'> & { seasons: StoredSeason[] }> =>
  getSingleRow(await selectPricingRules(db, { businessId: business.id, seasonsFrom }))

/** Locks and returns a rate that is not archived, or throws 404. */
export const lockTaxRate = async (
  context: BusinessContext,
  taxRateId: string,
  strength: 'share' | 'no key update',
): Promise<TaxRateRow> =>
  requireRow(
    await context.db
      .select()
      .from(taxRates)
      .where(and(matchRecord(context, taxRates, taxRateId), isNull(taxRates.archivedAt)))
      .for(strength),
    `taxRateId ${taxRateId}`,
  )

/** Throws 404 if a request names a rate that the business does not have. The rate cannot be archived until the commit. */
export const assertTaxRateExists = async (context: BusinessContext, taxRateId?: string | null): Promise<void> => {
  if (taxRateId) {
    await lockTaxRate(context, taxRateId, 'share')
  }
}
