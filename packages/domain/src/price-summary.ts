import type { DateRange } from './dates'
import {
  copyItemPrices,
  DEFAULT_BILLING_OPTIONS,
  groupEqualPeriods,
  isRecurring,
  mergePeriodLines,
  pricePeriods,
  sumAmountsByTax,
  type BookingPriceLine,
  type BookingTerms,
  type CatalogueItem,
  type PeriodGroup,
  type PricedBooking,
  type PricingRules,
  type TaxedAmount,
} from './pricing'
import { sumAmounts } from './sums'
import { calculateTotals, type Totals } from './tax'

/** The totals are what all of a booking's invoices and credit notes come to in the end. */
export interface PriceSummary extends Totals {
  priceLines: BookingPriceLine[]
  chargeTotal: number
  pricesIncludeTax: boolean
  /** The amounts include tax. Empty for a booking that is billed once. */
  periodGroups: Omit<PeriodGroup, 'lines'>[]
}

type SummarizedBooking = BookingTerms &
  Partial<Pick<PricedBooking, 'status' | 'charges'>> & { pricesIncludeTax: boolean }

export const summarizePrice = (booking: SummarizedBooking): PriceSummary => {
  const { status, charges = [], pricesIncludeTax } = booking
  const calculateLineTotals = (lines: TaxedAmount[]): Totals =>
    calculateTotals(sumAmountsByTax(lines), pricesIncludeTax)
  const periods = pricePeriods(booking)
  const priceLines = mergePeriodLines(periods)
  const periodGroups = isRecurring(booking) ? groupEqualPeriods(periods) : []
  return {
    ...calculateLineTotals(status === 'cancelled' ? charges : [...priceLines, ...charges]),
    priceLines,
    chargeTotal: sumAmounts(charges),
    pricesIncludeTax,
    periodGroups: periodGroups.map(({ lines, ...group }) => ({ ...group, amount: calculateLineTotals(lines).total })),
  }
}

/** Returns the price of a new booking of one unit of `item`. */
export const quoteItem = (
  item: CatalogueItem & { name: string },
  range: DateRange,
  rules: PricingRules & { pricesIncludeTax: boolean },
): PriceSummary =>
  summarizePrice({
    ...DEFAULT_BILLING_OPTIONS,
    ...range,
    items: [{ ...copyItemPrices(item, rules), id: '', itemId: '', name: item.name, qty: 1 }],
    services: [],
    pricesIncludeTax: rules.pricesIncludeTax,
  })
