import { RuleError } from './errors'
import { calculateBalance, type InvoiceState } from './invoices'
import { getTaxKey, type TaxedAmount } from './pricing'
import { sumBy } from './sums'
import { listMisroundedTaxKeys, splitTax, sumTotals, type TaxSplit, type Totals } from './tax'

/** A part of a booking's price, or of a document that bills it. */
export interface BillableLine extends TaxedAmount {
  /** Identifies the part across edits of the booking. */
  sourceKey: string
  qty: number
}

/** `amount` is what remains after `previouslyBilled`. A `qty` of 0 marks a part that is no longer due. */
export type UnbilledLine<Line extends BillableLine> = Line & TaxSplit & { previouslyBilled: number }

/** An issued invoice that is not void, or a credit note. */
export interface BilledDocument<Line extends BillableLine> {
  lines: (Line & TaxSplit)[]
}

export interface BillableBooking<Line extends BillableLine> {
  dueLines: Line[]
  pricesIncludeTax: boolean
}

/** The content of a booking's next document: a credit note if `total` is negative. */
export interface UnbilledAmount<Line extends BillableLine> extends Totals {
  lines: UnbilledLine<Line>[]
  isInvoiceable: boolean
}

export interface BillingSummary {
  billedAmount: number
  paidAmount: number
  unbilledAmount: number
  isInvoiceable: boolean
  /** The invoices with a balance to pay or to refund, oldest first. */
  openInvoices: { id: string; number: string; balance: number }[]
}

/** Returns the latest line of each part, with the sum of the part's lines as its `amount`. */
const mergeLines = <Line extends BillableLine>(lines: Line[]): Map<string, Line> => {
  const mergedLines = new Map<string, Line>()
  for (const line of lines) {
    mergedLines.set(line.sourceKey, { ...line, amount: line.amount + (mergedLines.get(line.sourceKey)?.amount ?? 0) })
  }
  return mergedLines
}

/** Returns, per `sourceKey`, what is due less what `documents` already carry. `documents` is ordered oldest first. */
export const calculateUnbilledAmount = <Line extends BillableLine>(
  { dueLines, pricesIncludeTax }: BillableBooking<Line>,
  documents: BilledDocument<NoInfer<Line>>[],
): UnbilledAmount<Line> => {
  const billedLines = documents.flatMap(({ lines }) => lines)
  const billedParts = mergeLines(billedLines)
  const dueKeys = new Set(dueLines.map((line) => line.sourceKey))
  const removedLines = [...billedParts.values()]
    .filter((line) => !dueKeys.has(line.sourceKey))
    .map((line) => ({ ...line, qty: 0, amount: 0 }))
  const differences = [...dueLines, ...removedLines].map((line) => {
    const previouslyBilled = billedParts.get(line.sourceKey)?.amount ?? 0
    return { ...line, previouslyBilled, amount: line.amount - previouslyBilled }
  })
  // A free part appears on one document.
  const changedLines = differences.filter((line) => line.amount !== 0 || !billedParts.has(line.sourceKey))
  // A line of 0 carries the correction of a rate that has no other line on this document.
  const roundingLines = listMisroundedTaxKeys(billedLines, pricesIncludeTax)
    .filter((taxKey) => !changedLines.some((line) => getTaxKey(line) === taxKey))
    .flatMap((taxKey) => differences.filter((line) => getTaxKey(line) === taxKey).slice(0, 1))
  const lines = splitTax([...changedLines, ...roundingLines], pricesIncludeTax, billedLines)
  const totals = sumTotals(lines)
  return {
    ...totals,
    lines,
    isInvoiceable: totals.total > 0 || (documents.length === 0 && lines.length > 0 && totals.total === 0),
  }
}

export const assertInvoiceable = ({ isInvoiceable, total }: UnbilledAmount<BillableLine>): void => {
  if (!isInvoiceable) {
    throw new RuleError('nothing_to_invoice', `unbilled amount ${total} is not positive`)
  }
}

export const summarizeBilling = <Line extends BillableLine>(
  booking: BillableBooking<Line>,
  documents: (BilledDocument<NoInfer<Line>> & InvoiceState & { id: string; number: string })[],
): BillingSummary => {
  const { total, isInvoiceable } = calculateUnbilledAmount(booking, documents)
  return {
    billedAmount: sumBy(documents, 'total'),
    paidAmount: sumBy(documents, 'paid'),
    unbilledAmount: total,
    isInvoiceable,
    openInvoices: documents
      .map((document) => ({ id: document.id, number: document.number, balance: calculateBalance(document) }))
      .filter(({ balance }) => balance !== 0),
  }
}
