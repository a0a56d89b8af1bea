import { addDays, addMonths, countDays, getEarlierDate, type DateRange, type IsoDate } from '../dates'
import { WEEK_DAY_COUNT } from './rate-mix'
import type { BillingSchedule } from './terms'

const MAX_MONTH_DAY_COUNT = 31

type Recurrence = Omit<BillingSchedule, 'end'>

export interface RentalPeriod extends DateRange {
  /** After `end` in a partial last period. */
  fullEnd: IsoDate
}

export const isRecurring = ({ billingPeriod }: Pick<BillingSchedule, 'billingPeriod'>): boolean =>
  billingPeriod !== 'once'

/** Months are counted from `start`, so that 31 January is followed by 28 February and 31 March. */
const getPeriodStart = ({ start, billingPeriod }: Recurrence, index: number): IsoDate =>
  billingPeriod === 'month' ? addMonths(start, index) : addDays(start, index * WEEK_DAY_COUNT)

/** Returns the first period boundary of a recurring booking after `date`, whatever the booking's `end`. */
export const getNextPeriodStart = (recurrence: Recurrence, date: IsoDate): IsoDate => {
  const maxPeriodDayCount = recurrence.billingPeriod === 'month' ? MAX_MONTH_DAY_COUNT : WEEK_DAY_COUNT
  let index = Math.max(0, Math.floor(countDays(recurrence.start, date) / maxPeriodDayCount))
  while (getPeriodStart(recurrence, index) <= date) {
    index++
  }
  return getPeriodStart(recurrence, index)
}

/** Returns at least one period. A booking that is billed once has exactly one. */
export const listBillingPeriods = (schedule: BillingSchedule): RentalPeriod[] => {
  const periods: RentalPeriod[] = []
  let { start } = schedule
  do {
    const fullEnd = isRecurring(schedule) ? getPeriodStart(schedule, periods.length + 1) : schedule.end
    periods.push({ start, end: getEarlierDate(fullEnd, schedule.end), fullEnd })
    start = fullEnd
  } while (start < schedule.end)
  return periods
}
