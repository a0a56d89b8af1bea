import type { Payment } from '@rentlark/contract'
import { PAYMENT_METHODS, PAYMENT_STATUSES, UNPAID_INVOICE_STATUSES } from '@rentlark/domain'
import { useBusiness, useList, useTranslation, type ListModel } from '../..'
import { usePaymentPresenter } from './use-payment-presenter'

export const usePaymentList = (): ListModel<Payment> => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { filters, columns, getSummary, listDecisionActions } = usePaymentPresenter()

  return useList('listPayments', {
    title: t('navigation.payments'),
    icon: 'payments',
    emptyHint: t('payments.emptyHint'),
    actions: [
      {
        label: t('payments.viewUnpaid'),
        icon: 'invoices',
        route: { name: 'invoices', query: { status: UNPAID_INVOICE_STATUSES.join() } },
      },
      { label: t('refunds.title'), icon: 'refund', route: { name: 'refunds' } },
    ],
    filters: [
      {
        name: 'status',
        type: 'multiple',
        label: t('common.status'),
        options: PAYMENT_STATUSES.map((value) => ({ value, label: t(`payments.statuses.${value}`) })),
      },
      {
        name: 'method',
        type: 'multiple',
        label: t('payments.method'),
        options: PAYMENT_METHODS.filter((value) => value !== 'deposit' || business.hasDeposits).map((value) => ({
          value,
          label: t(`payments.methods.${value}`),
        })),
      },
      ...filters,
    ],
    defaultSort: '-at',
    columns: columns.map((column) => ({ ...column, isSortable: ['at', 'amount'].includes(column.key) })),
    getSummary,
    getRowActions: listDecisionActions,
  })
}
