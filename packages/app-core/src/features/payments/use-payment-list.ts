import type { Payment } from '@rentlark/contract'
import { PAYMENT_METHODS, PAYMENT_STATUSES } from '@rentlark/domain'
import { compact, useBusiness, useList, useTranslation, type ListColumn, type ListModel } from '../..'
import { CLIENT_SOURCE } from '../clients/client-source'
import { getPaymentRoute, usePaymentPresenter } from './use-payment-presenter'

export const usePaymentList = (): ListModel<Payment> => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { formatAmount, formatDateTime } = formatter
  const { getBadge, listDecisionActions } = usePaymentPresenter()

  return useList('listPayments', {
    title: t('navigation.payments'),
    icon: 'payments',
    emptyHint: t('payments.emptyHint'),
    actions: [
      {
        label: t('payments.viewUnpaid'),
        icon: 'invoices',
        route: { name: 'invoices', query: { status: 'issued,part_paid' } },
      },
    ],
    filters: compact([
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
        options: PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) })),
      },
      isManager && { name: 'clientId', type: 'picker', label: t('common.client'), source: CLIENT_SOURCE },
    ]),
    defaultSort: '-at',
    columns: compact<ListColumn<Payment>>([
      {
        key: 'at',
        label: t('common.date'),
        isSortable: true,
        flex: 1.8,
        getCell: (payment) => ({ text: formatDateTime(payment.at), route: getPaymentRoute(payment) }),
      },
      isManager && {
        key: 'client',
        label: t('common.client'),
        flex: 1.15,
        getCell: ({ clientName, clientId }) => ({ text: clientName, route: { name: 'client', clientId } }),
      },
      {
        key: 'invoice',
        label: t('invoices.invoice'),
        getCell: ({ invoiceNumber, invoiceId }) => ({ text: invoiceNumber, route: { name: 'invoice', invoiceId } }),
      },
      {
        key: 'method',
        label: t('payments.method'),
        flex: 1.05,
        getCell: ({ method, reference }) => ({ text: t(`payments.methods.${method}`), secondaryText: reference }),
      },
      { key: 'status', label: t('common.status'), flex: 1.2, getCell: (payment) => ({ badges: [getBadge(payment)] }) },
      {
        key: 'amount',
        label: t('common.amount'),
        isSortable: true,
        isNumeric: true,
        getCell: ({ amount }) => ({ text: formatAmount(amount) }),
      },
    ]),
    getSummary: (payment) => ({
      key: payment.id,
      title: isManager ? payment.clientName : payment.invoiceNumber,
      lines: [
        compact([isManager && payment.invoiceNumber, t(`payments.methods.${payment.method}`)]).join(' · '),
        formatDateTime(payment.at),
      ],
      trailingText: formatAmount(payment.amount),
      badges: [getBadge(payment)],
      route: getPaymentRoute(payment),
    }),
    getRowActions: listDecisionActions,
  })
}
