import { addMonths, countDays, getLaterDate, type DateRange, type IsoDate } from './dates'
import type { BookingStatus, Role } from './enums'
import { RuleError } from './errors'
import { LIMITS } from './limits'
import {
  calculateDeposit,
  calculatePriceLines,
  isRentedByDay,
  type BookingTerms,
  type ChargeLine,
  type ItemLine,
} from './pricing'
import { calculateTotals } from './tax'
import { getNextStatus, type TransitionTable } from './transitions'

export type BookingAction = 'confirm' | 'start' | 'complete' | 'cancel'

export const BOOKING_TRANSITIONS: TransitionTable<BookingStatus, BookingAction> = {
  confirm: { from: ['requested'], to: 'confirmed' },
  start: { from: ['confirmed'], to: 'active' },
  complete: { from: ['active'], to: 'completed' },
  cancel: { from: ['requested', 'confirmed'], to: 'cancelled' },
}

export interface BookingState extends DateRange {
  status: BookingStatus
}

/** Whether a booking has reached a final status. */
export const isBookingClosed = ({ status }: Pick<BookingState, 'status'>): boolean =>
  status === 'completed' || status === 'cancelled'

export const isBookingOverdue = ({ status, end }: Omit<BookingState, 'start'>, today: IsoDate): boolean =>
  status === 'active' && end < today

export const isCancellationTooLate = ({ start }: DateRange, role: Role, today: IsoDate): boolean =>
  role === 'client' && today >= start

/** Returns the status after `role` cancels. Throws `invalid_transition` if the status or the date forbids it. */
export const getCancelledStatus = (booking: BookingState, role: Role, today: IsoDate): BookingStatus => {
  const status = getNextStatus(BOOKING_TRANSITIONS, booking.status, 'cancel')
  if (isCancellationTooLate(booking, role, today)) {
    throw new RuleError('invalid_transition', `a client cannot cancel on or after start ${booking.start}`, {
      reason: 'cancellation_too_late',
    })
  }
  return status
}

/** Returns the `end` that a return on `returnDate` can shorten the booking to, or null if the return is not early. */
export const getShortenedEnd = ({ start, end }: DateRange, returnDate: IsoDate): IsoDate | null => {
  const shortenedEnd = getLaterDate(start, returnDate)
  return shortenedEnd < end ? shortenedEnd : null
}

/** An invalid field of a booking, in the shape of the API's field issues. */
export interface BookingIssue {
  path: 'start' | 'end' | 'items' | 'billingPeriod'
  code: 'in_past' | 'end_before_start' | 'range_too_long' | 'amount_too_large' | 'monthly_only'
  message: string
  limit?: number
}

type LimitedTerms = BookingTerms & { charges?: ChargeLine[]; pricesIncludeTax?: boolean }

/** Whether the price, with charges and tax but before any reduction, is within the limit on amounts. */
export const isPriceWithinLimit = ({ charges = [], pricesIncludeTax = false, ...terms }: LimitedTerms): boolean => {
  const lines = [...calculatePriceLines(terms), ...charges].filter(({ amount }) => amount > 0)
  return calculateTotals(lines, pricesIncludeTax).total <= LIMITS.amount
}

/** Each weekly period of such a line would cost a whole month. */
const isPricedByMonthOnly = (line: ItemLine): boolean =>
  !isRentedByDay(line) && (line.weeklyRate ?? line.flatRate ?? line.priceOverride) === null

/** Checks the date order, the billing period, and the limits on length and amounts. */
export const findTermsIssues = (terms: LimitedTerms): BookingIssue[] => {
  const { start, end } = terms
  if (end < start) {
    return [{ path: 'end', code: 'end_before_start', message: `end ${end} is before start ${start}` }]
  }
  const lastEnd = addMonths(start, 12 * LIMITS.bookingYearCount)
  if (end > lastEnd) {
    const message = `end ${end} is more than ${LIMITS.bookingYearCount} years after start ${start}`
    return [{ path: 'end', code: 'range_too_long', message, limit: countDays(start, lastEnd) }]
  }
  if (terms.billingPeriod === 'week' && terms.items.some(isPricedByMonthOnly)) {
    const message = 'billingPeriod week requires a dailyRate, a weeklyRate or a priceOverride for each item'
    return [{ path: 'billingPeriod', code: 'monthly_only', message }]
  }
  if (!isPriceWithinLimit(terms) || calculateDeposit(terms) > LIMITS.amount) {
    const message = `total and deposit must each be at most ${LIMITS.amount} minor units`
    return [{ path: 'items', code: 'amount_too_large', message, limit: LIMITS.amount }]
  }
  return []
}

/** Checks that a client chose no date before `today`. A date of `currentRange` can be kept. */
export const findPastDateIssues = (range: DateRange, today: IsoDate, currentRange?: DateRange): BookingIssue[] =>
  (['start', 'end'] as const)
    .filter((path) => range[path] < today && range[path] !== currentRange?.[path])
    .map((path) => ({ path, code: 'in_past', message: `${path} ${range[path]} is before today ${today}` }))
