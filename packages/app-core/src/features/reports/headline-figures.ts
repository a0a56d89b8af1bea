import type { BusinessReport, Route } from '@rentlark/contract'
import { sumAmounts } from '@rentlark/domain'
import { compact, type RecordSummary } from '../..'
import type { HeadlineFigure } from './report-models'
import {
  getDepositsRoute,
  getIdleItemsRoute,
  getPaymentsRoute,
  getReceivablesRoute,
  getRefundsRoute,
  getRentalsRoute,
  getRevenueRoute,
  getUtilizationRoute,
  REFUNDS_DUE_ROUTE,
} from './report-routes'
import { hasTaxRates } from './revenue-tables'
import type { ReportLabels } from './use-report-labels'

const sumOverdueAmounts = ({ receivables }: BusinessReport): number =>
  sumAmounts(receivables.filter(({ age }) => age !== 'not_due'))

export const listHeadlineFigures = (
  report: BusinessReport,
  { t, formatAmount, formatUtilization }: ReportLabels,
): HeadlineFigure[] => {
  const { totals, receivables, deposits } = report
  return compact<HeadlineFigure>([
    {
      label: t('reports.figures.revenue'),
      value: formatAmount(totals.netAmount),
      caption: t('reports.captions.revenue'),
      route: getRevenueRoute(report),
    },
    {
      label: t('reports.figures.payments'),
      value: formatAmount(totals.paymentAmount),
      caption: t(totals.refundAmount > 0 ? 'reports.captions.paymentsAfterRefunds' : 'reports.captions.payments', {
        amount: formatAmount(totals.paymentAmount - totals.refundAmount),
      }),
      route: getPaymentsRoute(report),
    },
    hasTaxRates(report) && {
      label: t('reports.figures.tax'),
      value: formatAmount(totals.taxAmount),
      caption: t('reports.captions.tax'),
      route: getRevenueRoute(report),
    },
    {
      label: t('reports.figures.utilization'),
      value: formatUtilization(totals),
      caption: t('reports.captions.idleItemCount', { count: totals.idleItemCount }),
      route: getUtilizationRoute(report),
    },
    {
      label: t('reports.figures.receivables'),
      value: formatAmount(sumAmounts(receivables)),
      caption: t('reports.captions.overdue', { amount: formatAmount(sumOverdueAmounts(report)) }),
      route: getReceivablesRoute(),
    },
    sumAmounts(deposits) > 0 && {
      label: t('reports.figures.deposits'),
      value: formatAmount(sumAmounts(deposits)),
      caption: t('reports.captions.deposits', {
        amount: formatAmount(sumAmounts(deposits.filter(({ stage }) => stage === 'finished'))),
      }),
      route: getDepositsRoute(),
    },
  ])
}

export const listFurtherFigures = (
  report: BusinessReport,
  { t, formatAmount, formatNumber }: ReportLabels,
): RecordSummary[] => {
  const { totals, refundsDue } = report
  const createRecord = (
    title: string,
    value: number,
    formatValue: (value: number) => string,
    route: Route,
  ): RecordSummary | false => value !== 0 && { key: title, title, trailingText: formatValue(value), route }
  return compact([
    createRecord(t('reports.figures.overdue'), sumOverdueAmounts(report), formatAmount, {
      name: 'invoices',
      query: { overdue: 'true' },
    }),
    createRecord(t('reports.columns.refunds'), totals.refundAmount, formatAmount, getRefundsRoute(report)),
    createRecord(t('reports.figures.refundsDue'), refundsDue.amount, formatAmount, REFUNDS_DUE_ROUTE),
    createRecord(t('reports.columns.rentedDays'), totals.rentedDays, formatNumber, getRentalsRoute(report)),
    createRecord(t('reports.figures.idleItems'), totals.idleItemCount, formatNumber, getIdleItemsRoute(report)),
  ])
}
