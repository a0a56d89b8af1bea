import {
  getInvoiceTitle,
  listInvoiceLines,
  listInvoiceTotals,
  type InvoiceDetail,
  type InvoiceParty,
} from '@rentlark/contract'
import { compact, useBusiness, useTranslation, type AmountRow, type DetailRow } from '../..'

/** The content of an invoice or a credit note as it appears on paper. */
export interface InvoiceDocumentModel {
  title: string
  parties: DetailRow[]
  facts: DetailRow[]
  /** The heading above the lines' amounts. */
  amountLabel: string
  lines: AmountRow[]
  totals: AmountRow[]
}

export const useInvoiceDocument = (invoice: InvoiceDetail): InvoiceDocumentModel => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { formatDate, formatDateRange } = formatter
  const { clientId, bookingId, issueDate, pricesIncludeTax, taxes } = invoice
  const isInvoice = invoice.kind === 'invoice'

  const describeParty = (label: string, { name, address, email, phone, taxId }: InvoiceParty): DetailRow => ({
    label,
    text: name,
    secondaryText: compact([address, email, phone, taxId && t('invoices.taxId', { taxId })]).join('\n'),
  })

  return {
    title: getInvoiceTitle(invoice, t),
    parties: [
      describeParty(t('invoices.seller'), invoice.seller),
      {
        ...describeParty(t(isInvoice ? 'invoices.buyer' : 'invoices.creditNote.buyer'), invoice.buyer),
        route: isManager ? { name: 'client', clientId } : undefined,
      },
    ],
    facts: compact<DetailRow>([
      {
        label: t(isInvoice ? 'invoices.issueDate' : 'common.date'),
        text: issueDate ? formatDate(issueDate) : t('invoices.notIssued'),
      },
      isInvoice && { label: t('invoices.dueDate'), text: formatDate(invoice.dueDate) },
      { label: t('common.booking'), text: `#${invoice.bookingNumber}`, route: { name: 'booking', bookingId } },
      { label: t('invoices.rentalPeriod'), text: formatDateRange(invoice.rentalPeriod) },
    ]),
    amountLabel: t(pricesIncludeTax && taxes.length > 0 ? 'invoices.grossAmount' : 'common.amount'),
    lines: listInvoiceLines(invoice, { t, formatter }),
    totals: listInvoiceTotals(invoice, { t, formatter }),
  }
}
