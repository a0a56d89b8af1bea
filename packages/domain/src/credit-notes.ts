import { RuleError } from './errors'
import { calculateBalance, type InvoiceState } from './invoices'

/** The part of a credit note that lowers one invoice's balance. `amount` is positive. */
export interface CreditAllocation {
  invoiceId: string
  invoiceNumber: string
  amount: number
}

interface DocumentLines {
  lines: { sourceKey: string; amount: number }[]
}

export type CreditableInvoice = InvoiceState & DocumentLines & { id: string; number: string }

export const assertCreditable = ({ total }: { total: number }): void => {
  if (total >= 0) {
    throw new RuleError('nothing_to_invoice', `unbilled amount ${total} is not negative`, {
      reason: 'nothing_to_credit',
    })
  }
}

/**
 * Spreads a credit note over its booking's `documents`, which are ordered oldest first: over unpaid balances, starting
 * with the invoices that billed what it credits, and then over what was paid, newest first.
 */
export const allocateCredit = (
  creditNote: DocumentLines & { total: number },
  documents: CreditableInvoice[],
): CreditAllocation[] => {
  const creditedKeys = new Set(creditNote.lines.filter(({ amount }) => amount < 0).map(({ sourceKey }) => sourceKey))
  const newestFirst = documents
    .filter(({ total }) => total > 0)
    .map((invoice) => ({ invoice, amount: 0 }))
    .reverse()
  const sources = newestFirst.filter(({ invoice }) => invoice.lines.some((line) => creditedKeys.has(line.sourceKey)))
  let remainingAmount = -creditNote.total

  const allocateUpTo = (entry: { amount: number }, maxAmount: number): void => {
    const amount = Math.min(remainingAmount, Math.max(maxAmount - entry.amount, 0))
    entry.amount += amount
    remainingAmount -= amount
  }
  for (const entry of [...sources, ...newestFirst]) {
    allocateUpTo(entry, calculateBalance(entry.invoice))
  }
  for (const entry of newestFirst) {
    allocateUpTo(entry, entry.invoice.total - entry.invoice.credited)
  }
  return newestFirst
    .filter(({ amount }) => amount > 0)
    .map(({ invoice, amount }) => ({ invoiceId: invoice.id, invoiceNumber: invoice.number, amount }))
    .reverse()
}
