import {
  getInvoiceTitle,
  listInvoiceLines,
  listInvoiceTotals,
  type InvoiceDetail,
  type Wording,
} from '@rentlark/contract'
import type { Language } from '@rentlark/lang'
import { buildTextSection, getPageSize, renderPdf, type Block, type PdfFile } from '.'
import type { BusinessContext } from '../context'
import { describeParty, listDetails, loadLogo, loadWording } from './business-content'

const buildLineTable = (invoice: InvoiceDetail, wording: Wording): Block => ({
  type: 'table',
  columns: [
    { heading: wording.t('invoices.description'), isFlexible: true },
    {
      heading: wording.t(
        invoice.pricesIncludeTax && invoice.taxes.length > 0 ? 'invoices.grossAmount' : 'common.amount',
      ),
      align: 'right',
    },
  ],
  rows: listInvoiceLines(invoice, wording).map(({ label, description, amount }) => [
    { text: label, secondaryText: description },
    amount,
  ]),
})

const describePayment = (
  { status, number, balance, dueDate, seller }: InvoiceDetail,
  { t, formatter }: Wording,
): string => {
  if (status === 'void' || balance <= 0) {
    return ''
  }
  const request =
    number &&
    t('pdf.paymentRequest', { number, amount: formatter.formatAmount(balance), date: formatter.formatDate(dueDate) })
  return [request, seller.transferInstructions].filter(Boolean).join('\n')
}

/** Renders an invoice or a credit note. Of the business's current settings, it reads only the currency, which is fixed. */
export const renderInvoice = async (
  context: BusinessContext,
  invoice: InvoiceDetail,
  language: Language,
): Promise<PdfFile> => {
  const wording = await loadWording(context, language)
  const { t, formatter } = wording
  const { kind, status, seller, issueDate } = invoice
  const title = getInvoiceTitle(invoice, t)
  const allocations = invoice.allocations.map(({ invoiceNumber: number, amount }) =>
    t('common.labeledValue', { label: t('invoices.title', { number }), value: formatter.formatAmount(amount) }),
  )

  return renderPdf(context, {
    title,
    language,
    pageSize: getPageSize(context.business.currency),
    createdAt: invoice.createdAt,
    footer: `${seller.name} · ${title}`,
    watermark: status === 'draft' || status === 'void' ? t(`invoices.statuses.${status}`) : undefined,
    blocks: [
      {
        type: 'header',
        title,
        businessName: seller.name,
        logo: await loadLogo(context, seller.logoKey),
        details: listDetails(
          [
            t(kind === 'invoice' ? 'invoices.issueDate' : 'common.date'),
            issueDate ? formatter.formatDate(issueDate) : t('invoices.notIssued'),
          ],
          status === 'void'
            ? [t('common.status'), t('invoices.statuses.void')]
            : [t('invoices.dueDate'), kind === 'invoice' && formatter.formatDate(invoice.dueDate)],
          [t('common.booking'), `#${invoice.bookingNumber}`],
          [t('invoices.rentalPeriod'), formatter.formatDateRange(invoice.rentalPeriod)],
        ),
      },
      {
        type: 'parties',
        parties: [
          describeParty(t, t('invoices.seller'), seller),
          describeParty(t, t(kind === 'invoice' ? 'invoices.buyer' : 'invoices.creditNote.buyer'), invoice.buyer),
        ],
      },
      buildLineTable(invoice, wording),
      {
        type: 'totals',
        rows: listInvoiceTotals(invoice, wording).map(({ label, description, amount, isTotal }) => ({
          label: [label, description].filter(Boolean).join(' · '),
          value: amount,
          isTotal,
        })),
      },
      ...buildTextSection(t('pdf.paymentInstructions'), describePayment(invoice, wording)),
      ...buildTextSection(t('invoices.creditNote.appliedTo'), allocations.join('\n')),
    ],
  })
}
