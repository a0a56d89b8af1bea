import { getEarlierDate, type IsoDate } from '../dates'
import type { BookingStatus } from '../enums'
import { getNextPeriodStart } from './billing-periods'
import type { BookingPriceLine } from './price-line'
import type { BillingSchedule } from './terms'

export interface RecurringBooking extends BillingSchedule {
  status: BookingStatus
  autoRenew: boolean
  nextBillingDate: IsoDate | null
}

/** On `date`, the job invoices the period, or extends the booking, up to `periodEnd`. */
export interface RecurringStep {
  type: 'invoice' | 'renewal'
  date: IsoDate
  periodEnd: IsoDate
}

/** Returns what the recurring job does next with a booking, or null if it has finished with it. */
export const getNextRecurringStep = (booking: RecurringBooking): RecurringStep | null => {
  const { status, start, end, autoRenew, nextBillingDate } = booking
  if (nextBillingDate === null || (status !== 'confirmed' && status !== 'active')) {
    return null
  }
  // A same-day booking has one period, which starts at its end.
  const hasPeriod = nextBillingDate < end || nextBillingDate === start
  const date = getEarlierDate(nextBillingDate, end)
  return hasPeriod || autoRenew
    ? { type: hasPeriod ? 'invoice' : 'renewal', date, periodEnd: getNextPeriodStart(booking, date) }
    : null
}

/** Returns the date of the job's next invoice, which skips the periods that `documents` already carry. */
export const findNextInvoiceDate = (
  booking: RecurringBooking,
  documents: { lines: Pick<BookingPriceLine, 'period'>[] }[],
): IsoDate | null => {
  const step = getNextRecurringStep(booking)
  const isBilled =
    step?.type === 'invoice' && documents.some(({ lines }) => lines.some(({ period }) => period?.start === step.date))
  return isBilled
    ? findNextInvoiceDate({ ...booking, nextBillingDate: step.periodEnd }, documents)
    : (step?.date ?? null)
}
