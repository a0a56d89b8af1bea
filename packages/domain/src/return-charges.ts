import { countDays, countRentalDays, getEarlierDate, getLaterDate, type DateRange, type IsoDate } from './dates'
import type { InspectionStamp } from './handover'
import type { ChargeKind } from './pricing/terms'

/** Readings are decimals. Rounding to thousandths removes the error of subtracting them. */
const USAGE_SCALE = 1000

export interface UsageTerms {
  /** The meter use that one rental day includes. Null includes none. */
  dailyAllowance: number | null
  /** Minor units per meter unit above the allowance. Null makes all use free. */
  usagePrice: number | null
}

export interface MeterReading extends InspectionStamp {
  reading: number | null
  /** The item's meter value before the inspection. */
  previousReading: number | null
}

/** `key` identifies the proposal within its booking. */
export type ProposedCharge = { key: string; amount: number } & (
  | { kind: 'late'; dayCount: number; dailyAmount: number }
  | { kind: 'usage'; itemId: string; itemName: string; usage: number; allowance: number; usagePrice: number }
)

/** The dates over which an item was on the booking line `bookingItemId`. */
interface UsagePeriod extends DateRange {
  bookingItemId: string
  itemId: string
  name: string
  qty: number
  isSwappedOut: boolean
}

export interface ReturnedRental extends DateRange {
  returnDate: IsoDate
  items: readonly (UsageTerms & { id: string; qty: number; dailyRate: number })[]
  periods: readonly UsagePeriod[]
  readings: readonly MeterReading[]
  charges: readonly { kind: ChargeKind; itemId: string | null }[]
  /** The proposals that a manager has accepted or waived. */
  decidedKeys: readonly string[]
}

const roundUsage = (usage: number): number => Math.round(usage * USAGE_SCALE) / USAGE_SCALE

/** Sums an item's meter use over one booking's readings. A pickup reading is a new baseline, and adds nothing. */
export const measureUsage = (readings: readonly MeterReading[], itemId: string): number => {
  let usage = 0
  let baseline: number | null = null
  for (const { kind, reading, previousReading } of readings
    .filter((entry) => entry.itemId === itemId)
    .sort((first, second) => first.at - second.at)) {
    if (reading !== null) {
      usage += kind === 'pickup' ? 0 : reading - (baseline ?? previousReading ?? reading)
      baseline = reading
    }
  }
  return roundUsage(usage)
}

const proposeLateCharge = ({ end, returnDate, items }: ReturnedRental): ProposedCharge => {
  const dayCount = countDays(end, returnDate)
  const dailyAmount = items.reduce((sum, { dailyRate, qty }) => sum + dailyRate * qty, 0)
  return { key: 'late', kind: 'late', dayCount, dailyAmount, amount: dayCount * dailyAmount }
}

/** The allowance covers the days that were booked and the days that the item was out, whichever reach further. */
const countAllowanceDays = (rental: ReturnedRental, period: UsagePeriod): number => {
  const isFirst = !rental.periods.some(
    (other) =>
      other !== period &&
      other.bookingItemId === period.bookingItemId &&
      other.isSwappedOut &&
      other.end <= period.start,
  )
  return countRentalDays({
    start: isFirst ? getEarlierDate(rental.start, period.start) : period.start,
    end: period.isSwappedOut ? period.end : getLaterDate(rental.end, rental.returnDate),
  })
}

const proposeUsageCharges = (rental: ReturnedRental): ProposedCharge[] => {
  const lines = new Map(rental.items.map((line) => [line.id, line]))
  const meteredItems = new Map<string, { itemName: string; allowance: number; usagePrice: number }>()
  for (const period of rental.periods) {
    const line = lines.get(period.bookingItemId)
    if (line?.usagePrice) {
      const periodAllowance = (line.dailyAllowance ?? 0) * period.qty * countAllowanceDays(rental, period)
      const allowance = roundUsage(periodAllowance + (meteredItems.get(period.itemId)?.allowance ?? 0))
      meteredItems.set(period.itemId, { itemName: period.name, allowance, usagePrice: line.usagePrice })
    }
  }
  return [...meteredItems].map(([itemId, terms]) => {
    const usage = measureUsage(rental.readings, itemId)
    const scaledExcess = Math.round((usage - terms.allowance) * USAGE_SCALE)
    const amount = Math.round((scaledExcess * terms.usagePrice) / USAGE_SCALE)
    return { ...terms, key: `usage:${itemId}`, kind: 'usage', itemId, usage, amount }
  })
}

/** Returns the late and usage charges that are due, and that no manager has decided on or entered by hand. */
export const proposeReturnCharges = (rental: ReturnedRental): ProposedCharge[] => {
  const isCharged = (proposal: ProposedCharge): boolean =>
    rental.charges.some(
      ({ kind, itemId }) =>
        kind === proposal.kind && (proposal.kind === 'late' || !itemId || itemId === proposal.itemId),
    )
  return [proposeLateCharge(rental), ...proposeUsageCharges(rental)].filter(
    (proposal) => proposal.amount > 0 && !rental.decidedKeys.includes(proposal.key) && !isCharged(proposal),
  )
}
