import type { Invoice, Payment, Refund } from '@rentlark/contract'
import {
  getTaxKey,
  INVOICE_KINDS,
  INVOICE_STATUSES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  REFUND_STATUSES,
  type IsoDate,
  type LineTax,
} from '@rentlark/domain'
import { and, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchDateRange, matchScope } from '../db/conditions'
import { invoices } from '../models/invoices.model'
import type { CsvColumn, CsvRecord } from './csv'

const TAX_PARTS = ['netAmount', 'taxAmount'] as const

const INVOICE_COLUMNS: CsvColumn[] = [
  { key: 'number', type: 'text' },
  { key: 'kind', type: 'choice', choices: { values: INVOICE_KINDS, scope: 'imports.kinds' } },
  { key: 'status', type: 'choice', choices: { values: INVOICE_STATUSES, scope: 'invoices.statuses' } },
  { key: 'issueDate', type: 'date' },
  { key: 'dueDate', type: 'date' },
  { key: 'client', type: 'text' },
  { key: 'bookingNumber', type: 'integer' },
  ...['netTotal', 'taxTotal', 'total', 'credited', 'paid', 'balance'].map((key) => ({ key, type: 'amount' as const })),
]

/** Adds a net and a tax column for each tax rate of the period's documents, unless none has tax. */
export const loadInvoiceColumns = async (
  context: BusinessContext,
  period: { from?: IsoDate; to?: IsoDate },
): Promise<CsvColumn[]> => {
  const { rows } = await context.db.execute<Pick<LineTax, keyof LineTax>>(sql`
    select distinct tax.* from ${invoices}, jsonb_to_recordset(${invoices.taxes}) as tax("taxRate" float8, "taxName" text)
    where ${and(matchScope(context, invoices), matchDateRange(invoices.issueDate, period))} order by 1, 2`)
  const taxColumns = (rows.some(({ taxName }) => taxName) ? rows : []).flatMap((tax) =>
    TAX_PARTS.map((part): CsvColumn => ({
      key: part + getTaxKey(tax),
      type: 'amount',
      getLabel: (t) =>
        t(`imports.taxColumns.${part}`, {
          rate: tax.taxName ? `${tax.taxName} ${tax.taxRate}%` : t('imports.taxColumns.untaxed'),
        }),
    })),
  )
  return [...INVOICE_COLUMNS, ...taxColumns]
}

export const buildInvoiceRecord = (invoice: Invoice): CsvRecord => ({
  number: invoice.number,
  kind: invoice.kind,
  status: invoice.status,
  issueDate: invoice.issueDate,
  dueDate: invoice.dueDate,
  client: invoice.clientName,
  bookingNumber: invoice.bookingNumber,
  netTotal: invoice.netTotal,
  taxTotal: invoice.taxTotal,
  total: invoice.total,
  credited: invoice.credited,
  paid: invoice.paid,
  balance: invoice.balance,
  ...Object.fromEntries(invoice.taxes.flatMap((tax) => TAX_PARTS.map((part) => [part + getTaxKey(tax), tax[part]]))),
  // A credit note is stored as paid, because nothing is due on it.
  ...(invoice.kind === 'credit_note' && { status: 'issued', dueDate: null }),
})

export const PAYMENT_COLUMNS: CsvColumn[] = [
  { key: 'date', type: 'date' },
  { key: 'kind', type: 'choice', choices: { values: ['payment', 'reversal', 'refund'], scope: 'imports.kinds' } },
  {
    key: 'status',
    type: 'choice',
    choices: { values: [...PAYMENT_STATUSES, ...REFUND_STATUSES], scope: 'imports.paymentStatuses' },
  },
  { key: 'amount', type: 'amount' },
  { key: 'method', type: 'choice', choices: { values: PAYMENT_METHODS, scope: 'payments.methods' } },
  { key: 'invoiceNumber', type: 'text' },
  { key: 'client', type: 'text' },
  { key: 'reference', type: 'text' },
  { key: 'providerRef', type: 'text' },
]

/** A reversed payment has a second row that cancels it on the same date. */
export const listPaymentRecords = (payment: Payment): CsvRecord[] => {
  const {
    paymentDate: date,
    status,
    amount,
    method,
    invoiceNumber,
    clientName: client,
    reference,
    providerRef,
  } = payment
  const record = { date, kind: 'payment', status, amount, method, invoiceNumber, client, reference, providerRef }
  return status === 'reversed'
    ? [record, { ...record, kind: 'reversal', amount: -amount, reference: payment.reversalReason }]
    : [record]
}

export const buildRefundRecord = (refund: Refund): CsvRecord => ({
  ...refund,
  kind: 'refund',
  date: refund.refundDate,
  client: refund.clientName,
  amount: -refund.amount,
})
