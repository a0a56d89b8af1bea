import type { BookingDetail } from '@rentlark/contract'
import { sumBy } from '@rentlark/domain'
import { compact, useBusiness, useTranslation, type AmountRow, type DetailRow } from '../..'

const MAX_LISTED_GROUP_COUNT = 4

export interface ScheduleModel {
  title: string
  rows: AmountRow[]
}

export interface BillingSchedulePresenter {
  /** Returns the current and the next billing periods, with equal ones as one row. Null if there are none. */
  getSchedule: (periodGroups: BookingDetail['periodGroups']) => ScheduleModel | null
  /** Returns how a booking is billed, unless that is once and here. */
  listBillingRows: (booking: BookingDetail) => DetailRow[]
}

export const useBillingSchedule = (): BillingSchedulePresenter => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { formatAmount, formatDate, formatDateRange } = formatter

  return {
    getSchedule: (periodGroups) => {
      const endedCount = periodGroups.filter(({ end }) => end <= business.today).length
      const groups = periodGroups.slice(Math.max(0, Math.min(endedCount, periodGroups.length - MAX_LISTED_GROUP_COUNT)))
      const laterCount = sumBy(groups.slice(MAX_LISTED_GROUP_COUNT), 'periodCount')
      const rows = compact<AmountRow>([
        ...groups.slice(0, MAX_LISTED_GROUP_COUNT).map(({ periodCount, amount, ...range }) => ({
          label: t('pricing.billing.invoiceCount', { count: periodCount }),
          description: formatDateRange(range),
          amount: periodCount > 1 ? t('pricing.billing.each', { amount: formatAmount(amount) }) : formatAmount(amount),
        })),
        laterCount > 0 && { label: t('pricing.billing.laterCount', { count: laterCount }), amount: '' },
      ])
      return rows.length > 0 ? { title: t('pricing.billing.schedule'), rows } : null
    },
    listBillingRows: ({ billingPeriod, nextInvoiceDate, autoRenew, billedThrough, status }) =>
      compact<DetailRow>([
        billingPeriod !== 'once' && {
          label: t('pricing.billing.period'),
          text: compact([
            t(`pricing.billing.periods.${billingPeriod}`),
            autoRenew && status !== 'completed' && status !== 'cancelled' && t('pricing.billing.renews'),
          ]).join(t('common.separators.clause')),
          secondaryText: nextInvoiceDate && t('pricing.billing.nextInvoice', { date: formatDate(nextInvoiceDate) }),
        },
        billedThrough && { label: t('pricing.billing.billedThrough'), text: formatDate(billedThrough) },
      ]),
  }
}
