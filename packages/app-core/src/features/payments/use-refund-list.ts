import type { Invoice, Refund } from '@rentlark/contract'
import { REFUND_STATUSES, type RefundStatus } from '@rentlark/domain'
import { useList, useRelatedList, useTranslation, type ListModel, type RelatedListModel, type Tone } from '../..'
import { useSettlementPresenter, type SettlementPresenter } from './use-settlement-presenter'

const STATUS_TONES: Record<RefundStatus, Tone> = { pending: 'warning', succeeded: 'success', cancelled: 'neutral' }

const useRefundPresenter = (): SettlementPresenter<Refund> => {
  const { t } = useTranslation()
  return useSettlementPresenter(({ refundDate, status, invoiceId }: Refund) => ({
    date: refundDate,
    badge: { label: t(`refunds.statuses.${status}`), tone: STATUS_TONES[status] },
    route: { name: 'invoice', invoiceId },
  }))
}

export const useRefundList = (): ListModel<Refund> => {
  const { t } = useTranslation()
  const { filters, columns, getSummary } = useRefundPresenter()
  const options = REFUND_STATUSES.map((value) => ({ value, label: t(`refunds.statuses.${value}`) }))

  return useList('listRefunds', {
    title: t('refunds.title'),
    icon: 'refund',
    emptyHint: t('refunds.emptyHint'),
    actions: [
      {
        label: t('dashboard.counts.refundDueCount'),
        icon: 'invoices',
        route: { name: 'invoices', query: { refundDue: 'true' } },
      },
    ],
    filters: [{ name: 'status', type: 'multiple', label: t('common.status'), options }, ...filters],
    columns,
    getSummary,
  })
}

export const useRelatedRefunds = (invoice: Invoice): RelatedListModel => {
  const { t } = useTranslation()
  const { getShortSummary } = useRefundPresenter()

  return useRelatedList('listRefunds', {
    title: t('refunds.title'),
    query: { invoiceId: invoice.id },
    viewAllRoute: { name: 'refunds', query: { search: invoice.number ?? undefined } },
    getSummary: (refund) => ({ ...getShortSummary(refund), route: undefined }),
  })
}
