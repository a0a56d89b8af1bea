import type { BookingDetail } from '@rentlark/contract'
import { useApiQuery, useTranslation, type Action } from '../..'
import { usePaymentForm } from './use-payment-form'
import { useRefundDue } from './use-refund-due'

/** Each action is null if no invoice needs it. */
export type BalanceActions = Record<'recordPayment' | 'refundPayment', Action | null>

/** A manager's actions on the oldest unpaid and the oldest overpaid of `openInvoices`. */
export const useBalanceActions = (openInvoices: BookingDetail['openInvoices']): BalanceActions => {
  const { t } = useTranslation()
  const definePaymentForm = usePaymentForm()
  const unpaidInvoice = openInvoices.find(({ balance }) => balance > 0)
  const invoiceId = openInvoices.find(({ balance }) => balance < 0)?.id
  const refundDue = useRefundDue(useApiQuery('getInvoice', invoiceId ? { invoiceId } : null).data)

  return {
    recordPayment: unpaidInvoice
      ? { label: t('payments.record.title'), icon: 'payments', form: definePaymentForm(unpaidInvoice) }
      : null,
    refundPayment: invoiceId
      ? {
          // There is no form while the payments load or a card refund is pending. The invoice's page shows both states.
          ...(refundDue?.actions[0] ?? { icon: 'refund', route: { name: 'invoice', invoiceId } }),
          label: t('refunds.formTitle'),
        }
      : null,
  }
}
