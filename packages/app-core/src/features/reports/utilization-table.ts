import type { BusinessReport } from '@rentlark/contract'
import { calculateUtilization } from '@rentlark/domain'
import type { ReportRow, TableBuilder } from './report-models'
import { getIdleItemsRoute, getRentalsRoute, getUtilizationRoute } from './report-routes'

export const buildUtilizationTable: TableBuilder = (report, { t, formatUtilization, createCountCell }) => {
  const createRow = (usage: Omit<BusinessReport['utilization'][number], 'category'>, category?: string): ReportRow => {
    const route = getUtilizationRoute(report, { category })
    return {
      label: category ?? t('common.total'),
      cells: [
        createCountCell(usage.idleItemCount, getIdleItemsRoute(report, { category })),
        createCountCell(usage.rentedDays, getRentalsRoute(report, { category })),
        createCountCell(usage.availableDays, route),
        { text: formatUtilization(usage), route },
      ],
      points: [{ value: calculateUtilization(usage) ?? 0, route }],
    }
  }
  return {
    name: 'utilization',
    chart: { layout: 'horizontal', unit: 'percent', seriesLabels: [t('reports.columns.utilization')] },
    columns: [
      { label: t('reports.columns.category') },
      { label: t('reports.columns.idleItems'), isSecondary: true },
      { label: t('reports.columns.rentedDays') },
      { label: t('reports.columns.availableDays'), isSecondary: true },
      { label: t('reports.columns.utilization') },
    ],
    rows: report.utilization.map((usage) => createRow(usage, usage.category)),
    totalRows: [createRow(report.totals)],
  }
}
