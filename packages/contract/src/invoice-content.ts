import type { LineTax, Totals } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import { describePriceLine, type PriceLineContent, type Wording } from './price-line-content'
import type { Invoice } from './resources/invoices'

// What an invoice or a credit note says, in both apps and in its PDF.

export interface InvoiceRowContent {
  label: string
  description?: string
  amount: string
  isTotal?: boolean
}

export const getInvoiceTitle = ({ kind, number }: Pick<Invoice, 'kind' | 'number'>, t: Translate): string =>
  number ? t(kind === 'invoice' ? 'invoices.title' : 'invoices.creditNote.title', { number }) : t('invoices.draftTitle')

/** Returns a rate's name with its percentage, such as "VAT 20%". */
export const describeTax = ({ taxRate, taxName }: LineTax, { t, formatter }: Wording): string => {
  if (taxName === null) {
    return t('invoices.noTax')
  }
  return taxName.includes('%') ? taxName : `${taxName} ${formatter.formatPercent(taxRate)}`
}

const describeInvoiceLine = (line: Invoice['lines'][number], wording: Wording): PriceLineContent => {
  const { t, formatter } = wording
  const { qty, amount, previouslyBilled, period } = line
  const { label, description: calculation } = describePriceLine(line, wording)
  if (amount === 0 && line.taxAmount !== 0) {
    return { label, description: t('invoices.lines.taxRounding') }
  }
  if (qty === 0) {
    const removal = t('invoices.lines.removed')
    return { label, description: period ? `${formatter.formatDateRange(period)} · ${removal}` : removal }
  }
  const params = { calculation, amount: formatter.formatAmount(Math.abs(previouslyBilled)) }
  const key = previouslyBilled > 0 ? 'invoices.lines.previouslyBilled' : 'invoices.lines.previouslyDeducted'
  return { label, description: previouslyBilled === 0 ? calculation : t(key, params) }
}

/** On a document with several tax rates, each line names its own. */
export const listInvoiceLines = ({ lines, taxes }: Invoice, wording: Wording): InvoiceRowContent[] =>
  lines.map((line) => {
    const { label, description } = describeInvoiceLine(line, wording)
    return {
      label,
      description: taxes.length > 1 ? `${description} · ${describeTax(line, wording)}` : description,
      amount: wording.formatter.formatAmount(line.amount),
    }
  })

/** Returns the total, after the net amount and the tax per rate if there is any tax. */
export const listTotalRows = (
  { netTotal, taxes, total }: Omit<Totals, 'taxTotal'>,
  wording: Wording,
): InvoiceRowContent[] => {
  const {
    t,
    formatter: { formatAmount },
  } = wording
  return [
    ...(taxes.length > 0 ? [{ label: t('invoices.netTotal'), amount: formatAmount(netTotal) }] : []),
    ...taxes.map((tax) => ({
      label: describeTax(tax, wording),
      description: taxes.length > 1 ? t('invoices.taxBase', { amount: formatAmount(tax.netAmount) }) : undefined,
      amount: formatAmount(tax.taxAmount),
    })),
    { label: t('common.total'), amount: formatAmount(total), isTotal: true },
  ]
}

/** Returns the totals of a document, and then what credit notes and payments have left of an invoice. */
export const listInvoiceTotals = (invoice: Invoice, wording: Wording): InvoiceRowContent[] => {
  const {
    t,
    formatter: { formatAmount },
  } = wording
  const { kind, balance } = invoice
  const deductions = (['credited', 'paid'] as const)
    .filter((field) => kind === 'invoice' && invoice[field] > 0)
    .map((field) => ({ label: t(`invoices.${field}`), amount: formatAmount(-invoice[field]) }))
  const label = t(balance < 0 ? 'invoices.refundDue' : 'invoices.balance')
  const balanceRow = { label, amount: formatAmount(Math.abs(balance)), isTotal: true }
  return listTotalRows(invoice, wording).concat(deductions, deductions.length > 0 ? [balanceRow] : [])
}
