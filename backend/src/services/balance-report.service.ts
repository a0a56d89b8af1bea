import type { BusinessReport } from '@rentlark/contract'
import {
  DEPOSIT_STAGES,
  getDueDateRange,
  RECEIVABLE_AGES,
  STATUSES_BY_DEPOSIT_STAGE,
  sumBy,
  type ReceivableAge,
} from '@rentlark/domain'
import { and, count, or, sql, type SQL } from 'drizzle-orm'
import { unionAll } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { selectSum } from '../db/aggregates'
import { matchDateRange, matchScope } from '../db/conditions'
import { bookings } from '../models/bookings.model'
import { invoices, matchUnpaidStatus } from '../models/invoices.model'
import { HAS_DEPOSIT, HAS_REFUND_DUE } from './billing.service'

/** Matches the unpaid invoices of any of `ages`. An undefined filter gives no condition. */
export const matchReceivableAges = ({ today }: BusinessContext, ages: ReceivableAge[] | undefined): SQL | undefined =>
  ages &&
  and(
    matchUnpaidStatus(invoices.status),
    or(...ages.map((age) => matchDateRange(invoices.dueDate, getDueDateRange(age, today)))),
  )

export const loadBalanceReport = async (
  context: BusinessContext,
): Promise<Pick<BusinessReport, 'receivables' | 'refundsDue' | 'deposits'>> => {
  const { db } = context
  const ageCases = RECEIVABLE_AGES.map((age) => sql`when ${matchReceivableAges(context, [age])} then ${age}`)
  const invoiceSums = { count: count(), amount: selectSum(invoices.balance) }
  const rows = await unionAll(
    db
      .select({ key: sql<string>`case ${sql.join(ageCases, sql` `)} end`, ...invoiceSums })
      .from(invoices)
      .where(and(matchScope(context, invoices), matchUnpaidStatus(invoices.status)))
      .groupBy(sql`1`),
    db
      .select({ key: sql<string>`'refund_due'`, ...invoiceSums })
      .from(invoices)
      .where(and(matchScope(context, invoices), HAS_REFUND_DUE)),
    db
      .select({ key: sql<string>`${bookings.status}`, count: count(), amount: selectSum(bookings.depositBalance) })
      .from(bookings)
      .where(and(matchScope(context, bookings), HAS_DEPOSIT))
      .groupBy(bookings.status),
  )
  const sumRows = (keys: readonly string[]): BusinessReport['refundsDue'] => {
    const matchingRows = rows.filter(({ key }) => keys.includes(key))
    return { count: sumBy(matchingRows, 'count'), amount: sumBy(matchingRows, 'amount') }
  }
  return {
    receivables: RECEIVABLE_AGES.map((age) => ({ age, ...sumRows([age]) })),
    refundsDue: sumRows(['refund_due']),
    deposits: DEPOSIT_STAGES.map((stage) => ({ stage, ...sumRows(STATUSES_BY_DEPOSIT_STAGE[stage]) })),
  }
}
