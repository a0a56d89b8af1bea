import type { Payment, Route } from '@rentlark/contract'
import {
  compact,
  useApiQuery,
  useBusiness,
  useDownloadAction,
  useRouteParam,
  useTranslation,
  type Action,
  type DetailRow,
  type IconName,
  type QueryModel,
  type Tone,
} from '../..'
import { usePaymentCorrections } from './use-payment-corrections'
import { getPaymentState, usePaymentPresenter } from './use-payment-presenter'

const STATUS_ICONS: Record<Payment['status'], IconName> = {
  succeeded: 'approve',
  pending: 'payments',
  failed: 'cancel',
  reversed: 'cancel',
}

export interface ReceiptModel {
  /** Only a succeeded payment is titled as a receipt. */
  title: string
  icon: IconName
  tone: Tone
  headline: string
  amount: string
  rows: DetailRow[]
  actions: Action[]
  menuActions: Action[]
  invoiceRoute: Route
}

export const usePayment = (): QueryModel<Payment> =>
  useApiQuery('getPayment', { paymentId: useRouteParam('paymentId') })

export const useReceipt = (payment: Payment): ReceiptModel => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const { getBadge, listDecisionActions } = usePaymentPresenter()
  const { getReverseAction } = usePaymentCorrections()
  const { status, invoiceId, clientId, reference, providerRef, refunded, reversalReason } = payment
  const pdfAction = useDownloadAction()(
    'getReceiptPdf',
    { paymentId: payment.id },
    { label: t('pdf.open'), title: t('pdf.receiptTitle', { number: payment.invoiceNumber }) },
  )
  const invoiceRoute: Route = { name: 'invoice', invoiceId }

  return {
    title: t(status === 'succeeded' ? 'payments.receipt' : 'payments.payment'),
    icon: STATUS_ICONS[status],
    tone: getBadge(payment).tone,
    headline: t(`payments.headlines.${getPaymentState(payment)}`),
    amount: formatter.formatAmount(payment.amount),
    rows: compact<DetailRow>([
      { label: t('invoices.invoice'), text: payment.invoiceNumber, route: invoiceRoute },
      { label: t('common.date'), text: formatter.formatDate(payment.paymentDate) },
      {
        label: t('payments.payer'),
        text: payment.clientName,
        route: isManager ? { name: 'client', clientId } : undefined,
      },
      { label: t('payments.payee'), text: business.name },
      { label: t('payments.method'), text: t(`payments.methods.${payment.method}`) },
      reference && { label: t('payments.reference'), text: reference },
      providerRef && { label: t('payments.providerRef'), text: providerRef },
      refunded > 0 && { label: t('refunds.statuses.succeeded'), text: formatter.formatAmount(refunded) },
      reversalReason && { label: t('common.reason'), text: reversalReason },
    ]),
    actions: status === 'succeeded' ? [pdfAction] : listDecisionActions(payment),
    menuActions: compact([getReverseAction(payment)]),
    invoiceRoute,
  }
}
