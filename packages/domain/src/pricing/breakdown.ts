import { sumAmounts, sumBy } from '../sums'
import { pricePeriods, type PricedPeriod } from './period-prices'
import { createMixPrice, getTaxKey, PRICE_LINE_KINDS, type BookingPriceLine } from './price-line'
import { RATE_UNITS, type RatePart } from './rate-mix'
import type { BookingTerms } from './terms'

/** Consecutive billing periods that each cost `amount`. `lines` are those of the first. */
export interface PeriodGroup extends PricedPeriod {
  periodCount: number
}

type LineGroup = [BookingPriceLine, ...BookingPriceLine[]]

const getGroupKey = (line: BookingPriceLine): string =>
  line.kind === 'season' && line.basis?.type === 'adjustment'
    ? [line.basis.percent, getTaxKey(line), line.label].join()
    : line.sourceKey

/** The parts of one item or service have one rate per unit. */
const mergeParts = (parts: RatePart[]): RatePart[] =>
  RATE_UNITS.flatMap((unit) => {
    const unitParts = parts.filter((part) => part.unit === unit)
    const count = sumBy(unitParts, 'count')
    return unitParts.slice(0, 1).map((part) => ({ ...part, count }))
  })

const mergeLines = (lines: LineGroup): BookingPriceLine => {
  const [first] = lines
  const amount = sumAmounts(lines)
  if (first.basis?.type === 'rates') {
    const parts = lines.flatMap(({ basis }) => (basis?.type === 'rates' ? basis.parts : []))
    return { ...first, ...createMixPrice(mergeParts(parts)), amount }
  }
  if (first.basis?.type === 'adjustment') {
    const baseAmount = lines.reduce((sum, { basis }) => sum + (basis?.type === 'adjustment' ? basis.baseAmount : 0), 0)
    const itemId = lines.every((line) => line.itemId === first.itemId) ? first.itemId : null
    const basis = { ...first.basis, baseAmount, itemName: itemId && first.basis.itemName }
    return { ...first, itemId, basis, unitAmount: amount, amount }
  }
  // Any other line is in the first period only.
  return first
}

/** Returns one line per item, season, service and discounted tax rate, summed over `periods`. */
export const mergePeriodLines = (periods: PricedPeriod[]): BookingPriceLine[] => {
  const groups = new Map<string, LineGroup>()
  for (const { lines } of periods) {
    for (const line of lines) {
      const key = getGroupKey(line)
      if (!groups.get(key)?.push(line)) {
        groups.set(key, [line])
      }
    }
  }
  return [...groups.values()]
    .map(mergeLines)
    .sort((first, second) => PRICE_LINE_KINDS.indexOf(first.kind) - PRICE_LINE_KINDS.indexOf(second.kind))
}

/** Returns the breakdown of the subtotal. Invoices take their lines from `listDueLines`. */
export const calculatePriceLines = (terms: BookingTerms): BookingPriceLine[] => mergePeriodLines(pricePeriods(terms))

export const groupEqualPeriods = (periods: PricedPeriod[]): PeriodGroup[] => {
  const groups: PeriodGroup[] = []
  for (const { start, end, amount, lines } of periods) {
    const group = groups.at(-1)
    if (group?.amount === amount) {
      Object.assign(group, { end, periodCount: group.periodCount + 1 })
    } else {
      groups.push({ start, end, amount, lines, periodCount: 1 })
    }
  }
  return groups
}
