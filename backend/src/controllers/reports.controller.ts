import { sumBy } from '@rentlark/domain'
import type { Handler } from '../routes/handler'
import { loadBalanceReport } from '../services/balance-report.service'
import { fetchItemFigures, loadItemReport } from '../services/item-figures.service'
import { fetchRentals, fetchRentalTotals } from '../services/rentals.service'
import { fetchRevenueLines, fetchRevenueTotals } from '../services/revenue-lines.service'
import { loadRevenueReport } from '../services/revenue-report.service'

export const getBusinessReport: Handler<'getBusinessReport'> = async (context, { query }) => {
  const [itemReport, revenueReport, balanceReport] = await Promise.all([
    loadItemReport(context, query),
    loadRevenueReport(context, query),
    loadBalanceReport(context),
  ])
  const { months } = revenueReport
  const { utilization } = itemReport
  const totals = {
    netAmount: sumBy(months, 'netAmount'),
    taxAmount: sumBy(months, 'taxAmount'),
    paymentAmount: sumBy(months, 'paymentAmount'),
    refundAmount: sumBy(months, 'refundAmount'),
    rentedDays: sumBy(utilization, 'rentedDays'),
    availableDays: sumBy(utilization, 'availableDays'),
    idleItemCount: sumBy(utilization, 'idleItemCount'),
  }
  return { ...query, totals, ...revenueReport, ...itemReport, ...balanceReport }
}

export const listItemFigures: Handler<'listItemFigures'> = (context, { query }) => fetchItemFigures(context, query)

export const listRevenueLines: Handler<'listRevenueLines'> = (context, { query }) => fetchRevenueLines(context, query)

export const sumRevenueLines: Handler<'sumRevenueLines'> = (context, { query }) => fetchRevenueTotals(context, query)

export const listRentals: Handler<'listRentals'> = (context, { query }) => fetchRentals(context, query)

export const sumRentals: Handler<'sumRentals'> = (context, { query }) => fetchRentalTotals(context, query)
