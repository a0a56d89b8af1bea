import type { Invoice } from '@rentlark/contract'
import { compact, useRelatedList, useTranslation, type RelatedListModel } from '../..'
import { usePaymentCorrections } from './use-payment-corrections'
import { usePaymentPresenter } from './use-payment-presenter'

const ROW_COUNT = 20

/** An invoice's payments and payment attempts. The section is hidden while there are none. */
export const useRelatedPayments = (invoice: Invoice): RelatedListModel => {
  const { t } = useTranslation()
  const { getShortSummary, listDecisionActions } = usePaymentPresenter()
  const { getRefundAction, getReverseAction } = usePaymentCorrections()

  return useRelatedList('listPayments', {
    title: t('navigation.payments'),
    query: { invoiceId: invoice.id, limit: ROW_COUNT },
    viewAllRoute: { name: 'payments', query: { search: invoice.number ?? undefined } },
    getSummary: (payment) => ({
      ...getShortSummary(payment),
      actions: listDecisionActions(payment),
      menuActions: compact([getRefundAction(payment, invoice), getReverseAction(payment)]),
    }),
  })
}
