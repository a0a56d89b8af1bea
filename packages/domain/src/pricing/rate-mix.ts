import { addMonths, countDays, countRentalDays, type DateRange } from '../dates'
import type { ItemRates } from './terms'

export const WEEK_DAY_COUNT = 7

export const RATE_UNITS = ['month', 'week', 'day'] as const
export type RateUnit = (typeof RATE_UNITS)[number]

export interface RatePart {
  unit: RateUnit
  count: number
  rate: number
}

export interface RentalLength {
  dayCount: number
  /** The days that 0, 1, 2… calendar months from the start cover, up to the first count that covers the rental. */
  monthDayCounts: number[]
}

export const measureRental = (range: DateRange): RentalLength => {
  const dayCount = countRentalDays(range)
  const monthDayCounts = [0]
  for (let coveredDayCount = 0; coveredDayCount < dayCount; monthDayCounts.push(coveredDayCount)) {
    coveredDayCount = countDays(range.start, addMonths(range.start, monthDayCounts.length))
  }
  return { dayCount, monthDayCounts }
}

export const calculateMixPrice = (parts: RatePart[]): number =>
  parts.reduce((sum, { count, rate }) => sum + count * rate, 0)

/** Returns the cheapest of `mixes`, and the first of several with the same price. */
export const selectCheapestMix = (mixes: RatePart[][]): RatePart[] =>
  mixes.reduce((cheapest, mix) => (calculateMixPrice(mix) < calculateMixPrice(cheapest) ? mix : cheapest))

/** A daily rate of 0 beside a weekly or monthly rate means that the item is rented in whole weeks or months only. */
export const isRentedByDay = ({ dailyRate, weeklyRate, monthlyRate }: Omit<ItemRates, 'flatRate'>): boolean =>
  dailyRate > 0 || !(weeklyRate || monthlyRate)

/** The price is linear in the week count up to the last whole week, so the minimum is at one of three counts. */
const listWeekCounts = (dayCount: number): number[] => [
  Math.floor(dayCount / WEEK_DAY_COUNT),
  0,
  Math.ceil(dayCount / WEEK_DAY_COUNT),
]

/**
 * Returns the cheapest mix of calendar months, weeks and days that covers a rental. Of mixes with the same price, it
 * prefers the longest units that fit within the rental.
 */
export const findCheapestMix = (
  { dailyRate, weeklyRate, monthlyRate }: Omit<ItemRates, 'flatRate'>,
  { dayCount, monthDayCounts }: RentalLength,
): RatePart[] => {
  const monthOptions = monthDayCounts
    .slice(0, monthlyRate === null ? 1 : undefined)
    .map((coveredDayCount, monthCount) => ({ monthCount, remainder: dayCount - coveredDayCount }))
    .sort(
      (first, second) =>
        Number(first.remainder < 0) - Number(second.remainder < 0) || first.remainder - second.remainder,
    )
  const mixes = monthOptions.flatMap(({ monthCount, remainder }) =>
    (weeklyRate === null ? [0] : listWeekCounts(Math.max(0, remainder))).map((weekCount): RatePart[] => [
      { unit: 'month', count: monthCount, rate: monthlyRate ?? 0 },
      { unit: 'week', count: weekCount, rate: weeklyRate ?? 0 },
      { unit: 'day', count: Math.max(0, remainder - weekCount * WEEK_DAY_COUNT), rate: dailyRate },
    ]),
  )
  const offeredMixes = isRentedByDay({ dailyRate, weeklyRate, monthlyRate })
    ? mixes
    : mixes.filter((mix) => mix.every(({ unit, count }) => unit !== 'day' || count === 0))
  return selectCheapestMix(offeredMixes).filter(({ count }) => count > 0)
}
