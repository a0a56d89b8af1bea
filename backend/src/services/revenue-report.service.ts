import type { BusinessReport } from '@rentlark/contract'
import {
  getTaxKey,
  REVENUE_SOURCES,
  splitRangeByMonth,
  sumBy,
  type IsoDate,
  type ReportRange,
  type TaxSplit,
} from '@rentlark/domain'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { selectSum } from '../db/aggregates'
import { matchDateRange, matchScope } from '../db/conditions'
import { items } from '../models/items.model'
import { payments } from '../models/payments.model'
import { refunds } from '../models/refunds.model'
import { revenueLines } from '../models/revenue-lines.model'
import { REVENUE_SUMS } from './revenue-lines.service'

const selectMonthStart = (date: PgColumn): SQL<IsoDate> => sql`date_trunc('month', ${date}::timestamp)::date`

const sumSettlementsByMonth = (
  context: BusinessContext,
  table: typeof payments | typeof refunds,
  date: PgColumn,
  range: ReportRange,
): Promise<{ month: IsoDate; amount: number }[]> =>
  context.db
    .select({ month: selectMonthStart(date), amount: selectSum(table.amount) })
    .from(table)
    .where(and(matchScope(context, table), sql`${table.status} = 'succeeded'`, matchDateRange(date, range)))
    .groupBy(({ month }) => month)

const sumRevenue = (rows: TaxSplit[]): TaxSplit => ({
  netAmount: sumBy(rows, 'netAmount'),
  taxAmount: sumBy(rows, 'taxAmount'),
})

/** Returns one row per key, in the order of first occurrence, with the sums of that key's rows. */
const mergeRows = <Row extends TaxSplit>(rows: Row[], getKey: (row: Row) => string): Row[] => {
  const rowsByKey = new Map<string, Row>()
  for (const row of rows) {
    const mergedRow = rowsByKey.get(getKey(row))
    rowsByKey.set(getKey(row), mergedRow ? { ...row, ...sumRevenue([mergedRow, row]) } : row)
  }
  return [...rowsByKey.values()]
}

/** The revenue of all three tables comes from one statement, so their totals agree during concurrent billing too. */
export const loadRevenueReport = async (
  context: BusinessContext,
  range: ReportRange,
): Promise<Pick<BusinessReport, 'months' | 'categories' | 'taxes'>> => {
  const { issueDate, source, taxRate, taxName } = revenueLines
  const keys = { month: selectMonthStart(issueDate), source, category: items.category, taxRate, taxName }
  const [revenueRows, paymentRows, refundRows] = await Promise.all([
    context.db
      .select({ ...keys, ...REVENUE_SUMS })
      .from(revenueLines)
      .leftJoin(items, and(eq(items.id, revenueLines.itemId), matchScope(context, items)))
      .where(and(matchScope(context, revenueLines), matchDateRange(issueDate, range)))
      .groupBy(...Object.values(keys)),
    sumSettlementsByMonth(context, payments, payments.paymentDate, range),
    sumSettlementsByMonth(context, refunds, refunds.refundDate, range),
  ])

  return {
    months: splitRangeByMonth(range).map((monthRange) => {
      const isInMonth = ({ month }: { month: IsoDate }): boolean => month.startsWith(monthRange.from.slice(0, 7))
      return {
        ...monthRange,
        ...sumRevenue(revenueRows.filter(isInMonth)),
        paymentAmount: sumBy(paymentRows.filter(isInMonth), 'amount'),
        refundAmount: sumBy(refundRows.filter(isInMonth), 'amount'),
      }
    }),
    categories: mergeRows(revenueRows, (row) => `${row.source}:${row.category}`).sort(
      (first, second) =>
        REVENUE_SOURCES.indexOf(first.source) - REVENUE_SOURCES.indexOf(second.source) ||
        second.netAmount - first.netAmount ||
        String(first.category).localeCompare(String(second.category)),
    ),
    taxes: mergeRows(revenueRows, getTaxKey).sort(
      (first, second) => second.taxRate - first.taxRate || getTaxKey(second).localeCompare(getTaxKey(first)),
    ),
  }
}
