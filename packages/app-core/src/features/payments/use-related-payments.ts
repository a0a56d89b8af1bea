import type { Invoice } from '@rentlark/contract'
import { compact, useFormatter, useRelatedList, useTranslation, type RelatedListModel } from '../..'
import { getPaymentRoute, usePaymentPresenter } from './use-payment-presenter'

const ROW_COUNT = 20

/** An invoice's payments and payment attempts. The section is hidden while there are none. */
export const useRelatedPayments = (invoice: Invoice): RelatedListModel => {
  const { t } = useTranslation()
  const { formatAmount, formatDateTime } = useFormatter()
  const { getBadge, listDecisionActions } = usePaymentPresenter()

  return useRelatedList('listPayments', {
    title: t('navigation.payments'),
    query: { invoiceId: invoice.id, limit: ROW_COUNT },
    viewAllRoute: { name: 'payments', query: { search: invoice.number ?? undefined } },
    getSummary: (payment) => ({
      key: payment.id,
      title: t(`payments.methods.${payment.method}`),
      lines: compact([formatDateTime(payment.at), payment.reference]),
      trailingText: formatAmount(payment.amount),
      badges: [getBadge(payment)],
      route: getPaymentRoute(payment),
      actions: listDecisionActions(payment),
    }),
  })
}
