import type { Route } from '@rentlark/contract'
import { calculateUtilization, type Formatter, type IsoDate, type ItemUsage, type LineTax } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import { useMemo } from 'react'
import { compact, useBusiness, useTranslation, type Cell } from '../..'

export interface ReportLabels extends Formatter {
  t: Translate
  formatMonth: (date: IsoDate) => string
  /** Formats a percentage with one decimal place. Null gives a dash. */
  formatShare: (percent: number | null) => string
  formatUtilization: (usage: ItemUsage) => string
  describeTax: (tax: LineTax) => string
  /** An amount of 0 is no link. */
  createAmountCell: (amount: number, route?: Route) => Cell
  createCountCell: (count: number, route?: Route) => Cell
}

export const useReportLabels = (): ReportLabels => {
  const { t, locale } = useTranslation()
  const { formatter } = useBusiness()

  return useMemo(() => {
    const monthFormat = new Intl.DateTimeFormat(locale, { month: 'short', year: 'numeric', timeZone: 'UTC' })
    const shareFormat = new Intl.NumberFormat(locale, { style: 'percent', minimumFractionDigits: 1 })
    const formatShare: ReportLabels['formatShare'] = (percent) =>
      percent === null ? '–' : shareFormat.format(percent / 100)
    return {
      ...formatter,
      t,
      formatShare,
      formatMonth: (date) => monthFormat.format(Date.parse(date)),
      formatUtilization: (usage) => formatShare(calculateUtilization(usage)),
      describeTax: ({ taxRate, taxName }) =>
        taxRate > 0 || taxName ? compact([taxName, formatter.formatPercent(taxRate)]).join(' ') : t('reports.noTax'),
      createAmountCell: (amount, route) => ({
        text: formatter.formatAmount(amount),
        route: amount === 0 ? undefined : route,
      }),
      createCountCell: (count, route) => ({
        text: formatter.formatNumber(count),
        route: count === 0 ? undefined : route,
      }),
    }
  }, [formatter, locale, t])
}
