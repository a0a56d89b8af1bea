import type { BusinessReport, Route } from '@rentlark/contract'
import { sumBy } from '@rentlark/domain'
import { compact } from '../..'
import type { ReportRow, TableBuilder } from './report-models'
import { getDepositsRoute, getReceivablesRoute, REFUNDS_DUE_ROUTE } from './report-routes'
import type { ReportLabels } from './use-report-labels'

const createRow = (
  { createAmountCell, createCountCell }: ReportLabels,
  label: string,
  balances: BusinessReport['refundsDue'][],
  route: Route,
): ReportRow => ({
  label,
  cells: [createCountCell(sumBy(balances, 'count')), createAmountCell(sumBy(balances, 'amount'), route)],
  points: [{ value: sumBy(balances, 'amount'), route }],
})

export const buildReceivableTable: TableBuilder = ({ receivables, refundsDue }, labels) => {
  const { t } = labels
  const hasBalances = sumBy([...receivables, refundsDue], 'count') > 0
  return {
    name: 'receivables',
    chart: { layout: 'horizontal', unit: 'amount', seriesLabels: [t('reports.figures.receivables')] },
    columns: [{ label: t('reports.columns.age') }, { label: t('navigation.invoices') }, { label: t('common.amount') }],
    rows: (hasBalances ? receivables : []).map((row) =>
      createRow(labels, t(`reports.ages.${row.age}`), [row], getReceivablesRoute(row.age)),
    ),
    totalRows: compact([
      createRow(labels, t('common.total'), receivables, getReceivablesRoute()),
      refundsDue.count > 0 && createRow(labels, t('reports.figures.refundsDue'), [refundsDue], REFUNDS_DUE_ROUTE),
    ]),
  }
}

export const buildDepositTable: TableBuilder = ({ deposits }, labels) => {
  const { t } = labels
  return {
    name: 'deposits',
    chart: { layout: 'horizontal', unit: 'amount', seriesLabels: [t('reports.figures.deposits')] },
    columns: [
      { label: t('reports.columns.stage') },
      { label: t('navigation.bookings') },
      { label: t('common.amount') },
    ],
    rows: (sumBy(deposits, 'count') > 0 ? deposits : []).map((row) =>
      createRow(labels, t(`reports.stages.${row.stage}`), [row], getDepositsRoute(row.stage)),
    ),
    totalRows: [createRow(labels, t('common.total'), deposits, getDepositsRoute())],
  }
}
