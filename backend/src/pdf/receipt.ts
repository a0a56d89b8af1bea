import type { Language } from '@rentlark/lang'
import { getPageSize, renderPdf, type PdfFile } from '.'
import type { BusinessContext } from '../context'
import type { PaymentRow } from '../models/payments.model'
import { loadInvoice } from '../services/invoices.service'
import { describeParty, listDetails, loadLogo, loadWording } from './business-content'

/** The parties are those that the payment's invoice stored at issue. */
export const renderReceipt = async (
  context: BusinessContext,
  payment: PaymentRow,
  language: Language,
): Promise<PdfFile> => {
  const { t, formatter } = await loadWording(context, language)
  const { seller, buyer, bookingNumber, total } = await loadInvoice(context, payment.invoiceId)
  const number = payment.invoiceNumber
  const title = t('pdf.receiptTitle', { number })
  const amount = formatter.formatAmount(payment.amount)
  const secondaryText = listDetails(
    [t('pdf.invoiceTotal'), formatter.formatAmount(total)],
    [t('payments.reference'), payment.reference],
    [t('payments.providerRef'), payment.providerRef],
  )
    .map(({ label, value }) => t('common.labeledValue', { label, value }))
    .join('\n')

  return renderPdf(context, {
    title,
    language,
    pageSize: getPageSize(context.business.currency),
    createdAt: payment.at,
    footer: `${seller.name} · ${title}`,
    watermark: payment.status === 'reversed' ? t('invoices.statuses.void') : undefined,
    blocks: [
      {
        type: 'header',
        title: t('payments.receipt'),
        businessName: seller.name,
        logo: await loadLogo(context, seller.logoKey),
        details: listDetails(
          [t('common.date'), formatter.formatDate(payment.paymentDate)],
          [t('payments.method'), t(`payments.methods.${payment.method}`)],
          [t('common.booking'), `#${bookingNumber}`],
          [t('common.status'), t(`payments.statuses.${payment.status}`)],
        ),
      },
      { type: 'parties', parties: [describeParty(t, t('pdf.payee'), seller), describeParty(t, t('pdf.payer'), buyer)] },
      {
        type: 'table',
        columns: [
          { heading: t('invoices.description'), isFlexible: true },
          { heading: t('common.amount'), align: 'right' },
        ],
        rows: [[{ text: t('pdf.receiptLine', { number }), secondaryText }, amount]],
      },
      { type: 'totals', rows: [{ label: t('pdf.amountReceived'), value: amount, isTotal: true }] },
    ],
  })
}
