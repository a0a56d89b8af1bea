import type { BusinessReport } from '@rentlark/contract'
import { getTaxKey, type TaxSplit } from '@rentlark/domain'
import { compact } from '../..'
import type { ReportRow, TableBuilder } from './report-models'
import { getPaymentsRoute, getRefundsRoute, getRentalsRoute, getRevenueRoute } from './report-routes'

export const buildMonthTable: TableBuilder = ({ from, to, months, totals }, { t, formatMonth, createAmountCell }) => {
  const hasRefunds = totals.refundAmount > 0
  const createRow = (label: string, month: BusinessReport['months'][number]): ReportRow => {
    const receivedAmount = month.paymentAmount - month.refundAmount
    return {
      label,
      cells: compact([
        createAmountCell(month.netAmount, getRevenueRoute(month)),
        createAmountCell(month.paymentAmount, getPaymentsRoute(month)),
        hasRefunds && createAmountCell(month.refundAmount, getRefundsRoute(month)),
        hasRefunds && createAmountCell(receivedAmount),
      ]),
      points: [
        { value: month.netAmount, route: getRevenueRoute(month) },
        { value: receivedAmount, route: getPaymentsRoute(month) },
      ],
    }
  }
  const hasAmounts = months.some(
    ({ netAmount, paymentAmount, refundAmount }) => netAmount || paymentAmount || refundAmount,
  )
  return {
    name: 'months',
    chart: {
      layout: 'vertical',
      unit: 'amount',
      seriesLabels: [
        t('reports.columns.revenue'),
        t(hasRefunds ? 'reports.columns.received' : 'reports.columns.payments'),
      ],
    },
    columns: compact([
      { label: t('reports.columns.month') },
      { label: t('reports.columns.revenue') },
      { label: t('reports.columns.payments') },
      hasRefunds && { label: t('reports.columns.refunds') },
      hasRefunds && { label: t('reports.columns.received'), isSecondary: true },
    ]),
    rows: hasAmounts ? months.map((month) => createRow(formatMonth(month.from), month)) : [],
    totalRows: [createRow(t('common.total'), { from, to, ...totals })],
  }
}

export const buildCategoryTable: TableBuilder = (report, { t, formatShare, createAmountCell }) => {
  const total = report.totals.netAmount
  const createRow = (label: string, value: number, filters?: Record<string, string>): ReportRow => {
    const route = getRevenueRoute(report, filters)
    return {
      label,
      cells: [createAmountCell(value, route), { text: formatShare(total > 0 ? (100 * value) / total : null) }],
      points: [{ value, route }],
    }
  }
  return {
    name: 'categories',
    chart: { layout: 'horizontal', unit: 'amount', seriesLabels: [t('reports.columns.revenue')] },
    columns: [
      { label: t('reports.columns.category') },
      { label: t('reports.columns.revenue') },
      { label: t('reports.columns.share') },
    ],
    rows: report.categories.map(({ source, category, netAmount }) =>
      createRow(category ?? t(`reports.sources.${source}`), netAmount, category === null ? { source } : { category }),
    ),
    totalRows: [createRow(t('common.total'), total)],
  }
}

export const buildItemTable: TableBuilder = (report, { t, createAmountCell, createCountCell }) => ({
  name: 'items',
  chart: { layout: 'horizontal', unit: 'amount', seriesLabels: [t('reports.columns.revenue')] },
  columns: [
    { label: t('common.item') },
    { label: t('reports.columns.rentedDays'), isSecondary: true },
    { label: t('reports.columns.revenue') },
  ],
  rows: report.topItems.map(({ itemId, name, identifier, netAmount, rentedDays }) => {
    const route = getRevenueRoute(report, { itemId })
    return {
      label: name,
      secondaryText: identifier,
      route: { name: 'item', itemId },
      cells: [createCountCell(rentedDays, getRentalsRoute(report, { itemId })), createAmountCell(netAmount, route)],
      points: [{ value: netAmount, route }],
    }
  }),
  totalRows: [],
})

export const hasTaxRates = ({ taxes }: BusinessReport): boolean =>
  taxes.some(({ taxRate, taxName }) => taxRate > 0 || taxName)

export const buildTaxTable: TableBuilder = (report, { t, describeTax, createAmountCell }) => {
  const createRow = (label: string, { netAmount, taxAmount }: TaxSplit, tax?: string): ReportRow => {
    const route = getRevenueRoute(report, { tax })
    return {
      label,
      cells: [
        createAmountCell(netAmount, route),
        createAmountCell(taxAmount, route),
        createAmountCell(netAmount + taxAmount),
      ],
      points: [{ value: taxAmount, route }],
    }
  }
  return {
    name: 'taxes',
    chart: { layout: 'horizontal', unit: 'amount', seriesLabels: [t('reports.columns.tax')] },
    columns: [
      { label: t('reports.columns.taxRate') },
      { label: t('reports.columns.net') },
      { label: t('reports.columns.tax') },
      { label: t('reports.columns.gross'), isSecondary: true },
    ],
    rows: hasTaxRates(report) ? report.taxes.map((tax) => createRow(describeTax(tax), tax, getTaxKey(tax))) : [],
    totalRows: [createRow(t('common.total'), report.totals)],
  }
}
