import type { Invoice } from '@rentlark/contract'
import { isInvoiceUnpaid, sumAmounts } from '@rentlark/domain'
import { compact, useApiQuery, useBusiness, useTranslation, type Action, type Notice } from '../..'
import { useCardPayment } from './use-card-payment'
import { usePaymentForm } from './use-payment-form'
import { useTransferPayment, type TransferInstructions } from './use-transfer-payment'

/** An unpaid invoice's balance, and the ways to pay it. */
export interface InvoicePaymentModel {
  title: string
  balance: string
  dueText: string
  isOverdue: boolean
  notice: Notice | null
  transferInstructions: TransferInstructions | null
  actions: Action[]
}

const useReportedPaymentNotice = (invoice: Invoice): Notice | null => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const query = { invoiceId: invoice.id, status: 'pending', method: 'transfer' }
  const reportedPayments = useApiQuery('listPayments', isInvoiceUnpaid(invoice) ? { query } : null).data?.data ?? []
  if (reportedPayments.length === 0) {
    return null
  }
  const amount = formatter.formatAmount(sumAmounts(reportedPayments))
  return {
    tone: 'info',
    title: t('payments.report.pendingTitle', { amount }),
    lines: [
      t(isManager ? 'payments.report.pendingForManager' : 'payments.report.pendingForClient', {
        businessName: business.name,
      }),
    ],
  }
}

/** Returns null unless the invoice is unpaid. */
export const useInvoicePayment = (invoice: Invoice): InvoicePaymentModel | null => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const card = useCardPayment(invoice.id)
  const transfer = useTransferPayment(invoice)
  const definePaymentForm = usePaymentForm()
  const reportedNotice = useReportedPaymentNotice(invoice)
  if (!isInvoiceUnpaid(invoice)) {
    return null
  }

  const cardAction: Omit<Action, 'label'> = {
    icon: 'card',
    perform: card.pay,
    disabledReason: card.isPending ? t('payments.card.busy') : null,
  }
  const transferAction: Omit<Action, 'label'> = { icon: 'transfer', perform: transfer.showInstructions }
  // While a reported transfer awaits a decision, another payment is not the obvious next step.
  const variant = reportedNotice ? undefined : 'primary'
  const methodActions = compact<Action>(
    isManager
      ? [
          { label: t('payments.record.title'), icon: 'payments', variant, form: definePaymentForm(invoice) },
          business.hasCardPayments && { ...cardAction, label: t('payments.card.take') },
        ]
      : [
          { ...(business.hasCardPayments ? cardAction : transferAction), label: t('payments.pay'), variant },
          business.hasCardPayments &&
            business.transferInstructions && { ...transferAction, label: t('payments.transfer.show') },
        ],
  )

  return {
    title: t('invoices.balanceDue'),
    balance: formatter.formatAmount(invoice.balance),
    dueText: t(invoice.isOverdue ? 'invoices.wasDueOn' : 'invoices.dueOn', {
      date: formatter.formatDate(invoice.dueDate),
    }),
    isOverdue: invoice.isOverdue,
    notice: (!transfer.instructions && card.notice) || reportedNotice,
    transferInstructions: transfer.instructions,
    actions: transfer.instructions ? transfer.actions : methodActions,
  }
}
