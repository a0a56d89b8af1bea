import { countRentalDays, type DateRange, type IsoDate } from '../dates'
import { calculatePercentage } from '../percentages'
import { sumAmounts } from '../sums'
import { listBillingPeriods, type RentalPeriod } from './billing-periods'
import {
  createDeductionLines,
  createFixedPrice,
  createMixPrice,
  createPriceLine,
  sumAmountsByTax,
  type BookingPriceLine,
  type TaxedAmount,
  type UnitPrice,
} from './price-line'
import { findCheapestMix, measureRental, selectCheapestMix, type RentalLength } from './rate-mix'
import type { BillingPeriod, BookingTerms, ItemLine, SeasonTerms, ServiceLine } from './terms'

/** `lines` have no `period`, and a part of the price has the same `sourceKey` in every period. */
export interface PricedPeriod extends DateRange {
  lines: BookingPriceLine[]
  amount: number
}

interface PeriodFacts {
  billingPeriod: BillingPeriod
  start: IsoDate
  isFirst: boolean
  length: RentalLength
  /** The length of the full period, if this one is partial. */
  fullLength: RentalLength | null
}

const PERIOD_RATE_FIELDS = { week: 'weeklyRate', month: 'monthlyRate' } as const

const isInSeason = ({ start, end }: SeasonTerms, date: IsoDate): boolean => start <= date && date <= end

/** Returns null for a flat rate after the first period. */
const priceItemUnit = (
  item: ItemLine,
  { billingPeriod, isFirst, length, fullLength }: PeriodFacts,
): UnitPrice | null => {
  const { priceOverride, flatRate } = item
  if (priceOverride === null && flatRate !== null) {
    return isFirst ? createFixedPrice(flatRate, { type: 'flat' }) : null
  }
  if (billingPeriod === 'once') {
    return priceOverride === null
      ? createMixPrice(findCheapestMix(item, length))
      : createFixedPrice(priceOverride, { type: 'override' })
  }
  const rateField = PERIOD_RATE_FIELDS[billingPeriod]
  const rate = priceOverride ?? item[rateField]
  const fullMix =
    rate === null ? findCheapestMix(item, fullLength ?? length) : [{ unit: billingPeriod, count: 1, rate }]
  // A flat rate replaces the daily and weekly rates, so none of them can price a partial period.
  const partialMixes = fullLength && flatRate === null ? [findCheapestMix({ ...item, [rateField]: rate }, length)] : []
  return createMixPrice(selectCheapestMix([...partialMixes, fullMix]))
}

const priceItem = (item: ItemLine, period: PeriodFacts): BookingPriceLine[] => {
  const price = priceItemUnit(item, period)
  if (!price) {
    return []
  }
  const line = createPriceLine({ sourceKey: `item:${item.id}`, kind: 'item', label: item.name }, item, price)
  const season = item.priceOverride === null && item.seasons.find((entry) => isInSeason(entry, period.start))
  const adjustment = season && calculatePercentage(line.amount, season.percent)
  if (!adjustment) {
    return [line]
  }
  const basis = { type: 'adjustment', percent: season.percent, baseAmount: line.amount, itemName: item.name } as const
  const seasonLine = createPriceLine(
    { sourceKey: `season:${item.id}:${season.start}`, kind: 'season', label: season.name },
    { ...item, qty: 1 },
    createFixedPrice(adjustment, basis),
  )
  return [line, seasonLine]
}

const priceService = (service: ServiceLine, { isFirst, length }: PeriodFacts): BookingPriceLine[] => {
  const { id, name, price: rate, per } = service
  const price = per === 'day' ? createMixPrice([{ unit: 'day', count: length.dayCount, rate }]) : createFixedPrice(rate)
  return per === 'day' || isFirst
    ? [createPriceLine({ sourceKey: `service:${id}`, kind: 'service', label: name }, service, price)]
    : []
}

interface UndiscountedPrice {
  lines: BookingPriceLine[]
  bases: TaxedAmount[]
}

/** Returns a function that prices a period before the discount. Equal periods are priced once. */
const createPeriodPricer = ({ items, services, billingPeriod }: BookingTerms) => {
  const prices = new Map<string, UndiscountedPrice>()
  const seasons = [
    ...new Map(items.flatMap((item) => item.seasons).map((entry) => [entry.start + entry.end, entry])).values(),
  ]

  return ({ start, end, fullEnd }: RentalPeriod, isFirst: boolean): UndiscountedPrice => {
    const isFull = end === fullEnd
    const key = [
      isFirst,
      isFull,
      countRentalDays({ start, end }),
      seasons.map((entry) => isInSeason(entry, start)),
    ].join()
    let price = prices.get(key)
    if (!price) {
      const fullLength = isFull ? null : measureRental({ start, end: fullEnd })
      const facts = { billingPeriod, start, isFirst, length: measureRental({ start, end }), fullLength }
      const lines = [
        ...items.flatMap((item) => priceItem(item, facts)),
        ...services.flatMap((service) => priceService(service, facts)),
      ]
      price = { lines, bases: sumAmountsByTax(lines) }
      prices.set(key, price)
    }
    return price
  }
}

/** Prices each billing period. A percentage discount applies to each, and an amount to the earliest ones. */
export const pricePeriods = (terms: BookingTerms): PricedPeriod[] => {
  const { discount } = terms
  const percent = discount?.type === 'percent' ? discount.value : null
  let remainingDiscount = discount?.type === 'amount' ? discount.value : 0
  const pricePeriod = createPeriodPricer(terms)

  return listBillingPeriods(terms).map((period, index) => {
    const { lines, bases } = pricePeriod(period, index === 0)
    const price = sumAmounts(bases)
    const amount = percent === null ? Math.min(remainingDiscount, price) : calculatePercentage(price, percent)
    remainingDiscount -= amount
    return {
      start: period.start,
      end: period.end,
      lines: lines.concat(createDeductionLines({ kind: 'discount', amount, percent }, bases)),
      amount: price - amount,
    }
  })
}

/** Returns the rental price after seasons and the discount. Charges and the deposit are outside it. */
export const calculateSubtotal = (terms: BookingTerms): number => sumAmounts(pricePeriods(terms))
