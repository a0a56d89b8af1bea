import type { InvoiceDetail, InvoiceParty } from '@rentlark/contract'
import { compact, useBusiness, useTranslation, type AmountRow, type DetailRow } from '../..'
import { usePricePresenter } from '../bookings/use-price-presenter'

/** The content of an invoice as it appears on paper. */
export interface InvoiceDocumentModel {
  parties: DetailRow[]
  facts: DetailRow[]
  lines: AmountRow[]
  totals: AmountRow[]
}

export const useInvoiceDocument = (invoice: InvoiceDetail): InvoiceDocumentModel => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { formatAmount, formatDate, formatDateRange } = formatter
  const { describePriceLine } = usePricePresenter()
  const { clientId, bookingId, issueDate, paid } = invoice

  const describeParty = (label: string, { name, address, email, phone }: InvoiceParty): DetailRow => ({
    label,
    text: name,
    secondaryText: compact([address, email, phone]).join('\n'),
  })

  const describeLine = (line: InvoiceDetail['lines'][number]): string => {
    if (line.qty === 0) {
      return t('invoices.lines.removed')
    }
    const calculation = describePriceLine(line)
    return line.previouslyBilled === 0
      ? calculation
      : t('invoices.lines.previouslyBilled', { calculation, amount: formatAmount(line.previouslyBilled) })
  }

  return {
    parties: [
      describeParty(t('invoices.seller'), invoice.seller),
      {
        ...describeParty(t('invoices.buyer'), invoice.buyer),
        route: isManager ? { name: 'client', clientId } : undefined,
      },
    ],
    facts: [
      { label: t('invoices.issueDate'), text: issueDate ? formatDate(issueDate) : t('invoices.notIssued') },
      { label: t('invoices.dueDate'), text: formatDate(invoice.dueDate) },
      { label: t('common.booking'), text: `#${invoice.bookingNumber}`, route: { name: 'booking', bookingId } },
      { label: t('invoices.rentalPeriod'), text: formatDateRange(invoice.rentalPeriod) },
    ],
    lines: invoice.lines.map((line) => ({
      label: line.label,
      description: describeLine(line),
      amount: formatAmount(line.amount),
    })),
    totals: compact<AmountRow>([
      { label: t('common.total'), amount: formatAmount(invoice.total), isTotal: true },
      paid > 0 && { label: t('invoices.paid'), amount: formatAmount(-paid) },
      paid > 0 && { label: t('invoices.balance'), amount: formatAmount(invoice.balance), isTotal: true },
    ]),
  }
}
