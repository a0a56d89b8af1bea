import type { AppNotification, NotificationType } from '@rentlark/contract'
import type { Language } from '@rentlark/lang'
import type { BusinessContext } from '../context'
import type { PdfFile } from '../pdf'
import { renderInvoice } from '../pdf/invoice'
import { renderReceipt } from '../pdf/receipt'
import { loadInvoice, presentInvoice } from '../services/invoices.service'
import { loadPayment } from '../services/payments.service'
import { loadAgreementPdf } from '../services/agreements.service'

type RenderAttachment = (
  context: BusinessContext,
  notification: Pick<AppNotification, 'recordId' | 'params'>,
  language: Language,
) => Promise<PdfFile | null>

const renderInvoiceAttachment: RenderAttachment = async (context, { recordId }, language) =>
  renderInvoice(context, presentInvoice(context, await loadInvoice(context, recordId)), language)

/** Only the client's notification names the payment. */
const renderReceiptAttachment: RenderAttachment = async (context, { params: { paymentId } }, language) =>
  paymentId ? renderReceipt(context, await loadPayment(context, paymentId), language) : null

/** The file that the mail of a notification carries. The mail job renders it, so no file passes through the queue. */
export const ATTACHMENT_RENDERERS: Partial<Record<NotificationType, RenderAttachment>> = {
  booking_signed: async (context, { params }) =>
    params.agreementId ? loadAgreementPdf(context, params.agreementId) : null,
  credit_issued: renderInvoiceAttachment,
  invoice_issued: renderInvoiceAttachment,
  invoice_overdue: renderInvoiceAttachment,
  payment_received: renderReceiptAttachment,
}
