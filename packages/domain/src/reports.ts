import { addDays, addMonths, getEarlierDate, getLaterDate, getMonthStart, type IsoDate } from './dates'
import type { BookingStatus } from './enums'

/** Both bounds are inclusive. */
export interface ReportRange {
  from: IsoDate
  to: IsoDate
}

/** What an invoice line is for. `item` is any line that names an item: its rent, a season or a charge. */
export const REVENUE_SOURCES = ['item', 'service', 'charge', 'discount', 'billed_elsewhere'] as const
export type RevenueSource = (typeof REVENUE_SOURCES)[number]

export const RECEIVABLE_AGES = ['not_due', '1_30', '31_60', '61_90', 'over_90'] as const
export type ReceivableAge = (typeof RECEIVABLE_AGES)[number]

export const DEPOSIT_STAGES = ['upcoming', 'active', 'finished'] as const
export type DepositStage = (typeof DEPOSIT_STAGES)[number]

export const STATUSES_BY_DEPOSIT_STAGE: Record<DepositStage, readonly BookingStatus[]> = {
  upcoming: ['requested', 'confirmed'],
  active: ['active'],
  finished: ['completed', 'cancelled'],
}

export const REPORT_PERIODS = [
  'this_month',
  'last_month',
  'this_quarter',
  'last_quarter',
  'this_year',
  'last_year',
  'last_12_months',
] as const
export type ReportPeriod = (typeof REPORT_PERIODS)[number]

const OVERDUE_DAY_COUNTS: Record<ReceivableAge, { min?: number; max?: number }> = {
  not_due: { max: 0 },
  '1_30': { min: 1, max: 30 },
  '31_60': { min: 31, max: 60 },
  '61_90': { min: 61, max: 90 },
  over_90: { min: 91 },
}

/** Returns the due dates of the unpaid invoices that have `age` on `today`. */
export const getDueDateRange = (age: ReceivableAge, today: IsoDate): Partial<ReportRange> => {
  const { min, max } = OVERDUE_DAY_COUNTS[age]
  return {
    from: max === undefined ? undefined : addDays(today, -max),
    to: min === undefined ? undefined : addDays(today, -min),
  }
}

const createMonthRange = (from: IsoDate, monthCount: number): ReportRange => ({
  from,
  to: addDays(addMonths(from, monthCount), -1),
})

/** Returns the whole calendar months of `period`. The last 12 months include the current one. */
export const resolveReportPeriod = (period: ReportPeriod, today: IsoDate): ReportRange => {
  const monthIndex = Number(today.slice(5, 7)) - 1
  const spans: Record<ReportPeriod, [elapsedMonthCount: number, monthCount: number]> = {
    this_month: [0, 1],
    last_month: [1, 1],
    this_quarter: [monthIndex % 3, 3],
    last_quarter: [(monthIndex % 3) + 3, 3],
    this_year: [monthIndex, 12],
    last_year: [monthIndex + 12, 12],
    last_12_months: [11, 12],
  }
  const [elapsedMonthCount, monthCount] = spans[period]
  return createMonthRange(addMonths(getMonthStart(today), -elapsedMonthCount), monthCount)
}

/** Splits `range` at the start of each month. */
export const splitRangeByMonth = ({ from, to }: ReportRange): ReportRange[] => {
  const months: ReportRange[] = []
  for (let start = getMonthStart(from); start <= to; start = addMonths(start, 1)) {
    months.push({ from: getLaterDate(start, from), to: getEarlierDate(createMonthRange(start, 1).to, to) })
  }
  return months
}

/** Both counts are days times units. */
export interface ItemUsage {
  rentedDays: number
  availableDays: number
}

/** Returns a percentage with one decimal place, or null if no unit was available. */
export const calculateUtilization = ({ rentedDays, availableDays }: ItemUsage): number | null =>
  availableDays > 0 ? Math.round((1000 * rentedDays) / availableDays) / 10 : null
