import type { BookingStatus } from './enums'
import { RuleError } from './errors'

/** A part of a booking's price, or of a document that bills it. */
export interface BillableLine {
  /** Identifies the part across edits of the booking. */
  sourceKey: string
  qty: number
  amount: number
}

/** `amount` is what remains after `previouslyBilled`. A `qty` of 0 marks a part that is no longer due. */
export type UnbilledLine<Line extends BillableLine> = Line & { previouslyBilled: number }

/** An issued document that is not void. */
export interface BilledDocument<Line extends BillableLine> {
  lines: Line[]
  total: number
  paid: number
}

export interface BillableBooking<Line extends BillableLine> {
  status: BookingStatus
  priceLines: Line[]
}

/** The content of a booking's next document. */
export interface UnbilledAmount<Line extends BillableLine> {
  lines: UnbilledLine<Line>[]
  /** Negative when more is billed than is due. */
  total: number
  isInvoiceable: boolean
}

export interface BillingSummary {
  billedAmount: number
  paidAmount: number
  unbilledAmount: number
  isInvoiceable: boolean
}

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0)

const listDueLines = <Line extends BillableLine>({ status, priceLines }: BillableBooking<Line>): Line[] =>
  status === 'cancelled' ? [] : priceLines

/** Returns the latest line of each `sourceKey`, with the sum that `documents` carry for it as its `amount`. */
const mergeBilledLines = <Line extends BillableLine>(documents: BilledDocument<Line>[]): Map<string, Line> => {
  const billedLines = new Map<string, Line>()
  for (const line of documents.flatMap(({ lines }) => lines)) {
    billedLines.set(line.sourceKey, { ...line, amount: line.amount + (billedLines.get(line.sourceKey)?.amount ?? 0) })
  }
  return billedLines
}

/** Returns, per `sourceKey`, what is due less what `documents` already carry. `documents` is ordered oldest first. */
export const calculateUnbilledAmount = <Line extends BillableLine>(
  booking: BillableBooking<Line>,
  documents: BilledDocument<NoInfer<Line>>[],
): UnbilledAmount<Line> => {
  const dueLines = listDueLines(booking)
  const dueKeys = new Set(dueLines.map(({ sourceKey }) => sourceKey))
  const billedLines = mergeBilledLines(documents)
  const removedLines = [...billedLines.values()]
    .filter(({ sourceKey }) => !dueKeys.has(sourceKey))
    .map((line) => ({ ...line, qty: 0, amount: 0 }))
  const lines = [...dueLines, ...removedLines]
    .map((line) => {
      const previouslyBilled = billedLines.get(line.sourceKey)?.amount ?? 0
      return { ...line, previouslyBilled, amount: line.amount - previouslyBilled }
    })
    // A free part appears on one document.
    .filter(({ sourceKey, amount }) => amount !== 0 || !billedLines.has(sourceKey))
  const total = sumValues(lines.map(({ amount }) => amount))
  return { lines, total, isInvoiceable: total > 0 || (documents.length === 0 && lines.length > 0) }
}

export const assertInvoiceable = ({ isInvoiceable, total }: UnbilledAmount<BillableLine>): void => {
  if (!isInvoiceable) {
    throw new RuleError('nothing_to_invoice', `unbilled amount ${total} is not positive`)
  }
}

export const summarizeBilling = <Line extends BillableLine>(
  booking: BillableBooking<Line>,
  documents: BilledDocument<NoInfer<Line>>[],
): BillingSummary => {
  const { total, isInvoiceable } = calculateUnbilledAmount(booking, documents)
  return {
    billedAmount: sumValues(documents.map((document) => document.total)),
    paidAmount: sumValues(documents.map(({ paid }) => paid)),
    unbilledAmount: total,
    isInvoiceable,
  }
}
