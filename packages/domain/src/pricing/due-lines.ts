import { getLaterDate, type IsoDate } from '../dates'
import type { BookingStatus } from '../enums'
import { sumAmounts } from '../sums'
import { isRecurring } from './billing-periods'
import { mergePeriodLines } from './breakdown'
import { pricePeriods, type PricedPeriod } from './period-prices'
import {
  createDeductionLines,
  createFixedPrice,
  createPriceLine,
  getTaxKey,
  sumAmountsByTax,
  type BookingPriceLine,
} from './price-line'
import type { BookingTerms, ChargeLine } from './terms'

/** Everything that decides what is due on a booking. */
export interface PricedBooking extends BookingTerms {
  status: BookingStatus
  charges: ChargeLine[]
  billedThrough: IsoDate | null
  /** The price of the rent up to `billedThrough`, as it was when that date was set. */
  billedElsewhere: number
}

/** The tax is part of the key, so that a corrected tax rate reverses the billed line and bills a new one. */
export const createChargeLine = (charge: ChargeLine): BookingPriceLine =>
  createPriceLine(
    { sourceKey: `charge:${charge.id}:${getTaxKey(charge)}`, kind: 'charge', label: charge.label },
    charge,
    createFixedPrice(charge.amount, { type: 'charge', kind: charge.kind, date: charge.date }),
  )

export const listStartedPeriods = (periods: PricedPeriod[], date: IsoDate | null): PricedPeriod[] =>
  periods.filter(({ start }) => date !== null && start <= date)

/** Of rent that was billed elsewhere, only a later increase is due, such as an extension or an added service. */
const listIncreaseLines = (periods: PricedPeriod[], billedElsewhere: number): BookingPriceLine[] => {
  if (sumAmounts(periods) <= billedElsewhere) {
    return []
  }
  const lines = mergePeriodLines(periods)
  const deduction = { kind: 'billed_elsewhere', amount: billedElsewhere, percent: null } as const
  return [...lines, ...createDeductionLines(deduction, sumAmountsByTax(lines))]
}

const listRentLines = (booking: PricedBooking, today: IsoDate): BookingPriceLine[] => {
  const periods = pricePeriods(booking)
  const duePeriods =
    isRecurring(booking) && booking.status !== 'completed'
      ? listStartedPeriods(periods, getLaterDate(today, booking.start))
      : periods
  const externalPeriods = listStartedPeriods(periods, booking.billedThrough)
  // Keys hold the period's index, not its dates, so that they stay the same when the booking is moved.
  const periodLines = duePeriods.flatMap(({ start, end, lines }, index) =>
    (index < externalPeriods.length ? [] : lines).map((line) => ({
      ...line,
      sourceKey: index === 0 ? line.sourceKey : `${index}/${line.sourceKey}`,
      period: isRecurring(booking) ? { start, end } : null,
    })),
  )
  return listIncreaseLines(externalPeriods, booking.billedElsewhere).concat(periodLines)
}

/**
 * Returns every part of the price that is due by `today`, whether or not an invoice carries it. The first period is due at
 * once, and each later one from its first day. A completed booking is due in full; a cancelled one owes only its charges.
 */
export const listDueLines = (booking: PricedBooking, today: IsoDate): BookingPriceLine[] =>
  (booking.status === 'cancelled' ? [] : listRentLines(booking, today)).concat(booking.charges.map(createChargeLine))
