import type { Invoice } from '@rentlark/contract'
import { calculateRefundDue, LIMITS } from '@rentlark/domain'
import { compact, useApi, useApiQuery, useBusiness, useTranslation, type Action } from '../..'
import type { InvoicePaymentModel } from './use-invoice-payment'
import { usePaymentCorrections } from './use-payment-corrections'

/** What an invoice is overpaid by, and the refund of its latest payment. Null unless a refund is due. */
export const useRefundDue = (invoice: Invoice | undefined): InvoicePaymentModel | null => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const { getRefundAction } = usePaymentCorrections()
  const api = useApi()
  const refundDue = invoice ? calculateRefundDue(invoice) : 0
  const getInput = (status: string) =>
    invoice && refundDue > 0 ? { query: { invoiceId: invoice.id, status, limit: LIMITS.pageSize } } : null
  const payments = useApiQuery('listPayments', getInput('succeeded')).data?.data ?? []
  const [pendingRefund] = useApiQuery('listRefunds', getInput('pending')).data?.data ?? []
  if (!invoice || refundDue === 0) {
    return null
  }

  const [refundAction] = compact(payments.map((payment) => getRefundAction(payment, invoice)))
  const getCancelAction = (refundId: string): Action => ({
    label: t('refunds.cancel.label'),
    variant: 'destructive',
    confirmation: {
      title: t('refunds.cancel.title'),
      message: t('refunds.cancel.message'),
      cancelLabel: t('refunds.cancel.keep'),
    },
    perform: () => api.cancelRefund({ refundId }),
  })

  return {
    title: t('invoices.refundDue'),
    balance: formatter.formatAmount(refundDue),
    dueText: t(isManager ? 'refunds.dueForManager' : 'refunds.dueForClient', {
      number: invoice.number ?? '',
      businessName: business.name,
    }),
    isOverdue: false,
    notice: pendingRefund
      ? {
          tone: isManager ? 'warning' : 'info',
          title: t('refunds.pendingTitle', { amount: formatter.formatAmount(pendingRefund.amount) }),
          ...(isManager && { lines: [t('refunds.pendingMessage')], actions: [getCancelAction(pendingRefund.id)] }),
        }
      : null,
    transferInstructions: null,
    actions: refundAction && !pendingRefund ? [{ ...refundAction, variant: 'primary' }] : [],
  }
}
