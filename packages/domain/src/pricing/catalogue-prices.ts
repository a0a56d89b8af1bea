import type { UsageTerms } from '../return-charges'
import type { ItemLine, ItemRates, LineTax, SeasonTerms } from './terms'

export interface NamedTaxRate {
  id: string
  name: string
  percent: number
}

export interface SeasonRule extends SeasonTerms {
  /** Null applies to every item. */
  category: string | null
}

export interface TaxRules {
  /** The rates that are not archived. */
  taxRates: NamedTaxRate[]
  defaultTaxRateId: string | null
}

/** The settings of a business that a new booking line copies. */
export interface PricingRules extends TaxRules {
  seasons: SeasonRule[]
}

export interface CatalogueItem extends ItemRates, Partial<UsageTerms> {
  category: string
  deposit: number
  taxRateId: string | null
}

/** Returns the tax of the rate `taxRateId`, or of the business's default rate, or no tax. */
export const resolveLineTax = ({ taxRates, defaultTaxRateId }: TaxRules, taxRateId: string | null): LineTax => {
  const rate = taxRates.find(({ id }) => id === taxRateId) ?? taxRates.find(({ id }) => id === defaultTaxRateId)
  return { taxRate: rate?.percent ?? 0, taxName: rate?.name ?? null }
}

export const listCategorySeasons = (seasons: SeasonRule[], itemCategory: string): SeasonTerms[] =>
  seasons
    .filter(({ category }) => category === null || category === itemCategory)
    .map(({ name, start, end, percent }) => ({ name, start, end, percent }))

/** Returns the prices that a booking stores when `item` is added to it. */
export const copyItemPrices = (
  {
    dailyRate,
    weeklyRate,
    monthlyRate,
    flatRate,
    deposit,
    dailyAllowance = null,
    usagePrice = null,
    category,
    taxRateId,
  }: CatalogueItem,
  rules: PricingRules,
): Omit<ItemLine, 'id' | 'itemId' | 'name' | 'qty'> & UsageTerms => ({
  dailyRate,
  weeklyRate,
  monthlyRate,
  flatRate,
  deposit,
  dailyAllowance,
  usagePrice,
  priceOverride: null,
  seasons: listCategorySeasons(rules.seasons, category),
  ...resolveLineTax(rules, taxRateId),
})

/** Whether some item would be in both seasons on some day. */
export const doSeasonsOverlap = (first: SeasonRule, second: SeasonRule): boolean =>
  first.start <= second.end &&
  second.start <= first.end &&
  (first.category === null || second.category === null || first.category === second.category)
