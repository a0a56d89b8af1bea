import type { CheckoutStatus, PaymentMethod, PaymentStatus } from './enums'
import { RuleError } from './errors'
import { adjustInvoice, BILLED_INVOICE_STATUSES, calculateBalance, type InvoiceState } from './invoices'

export const CHECKOUT_LIFETIME_MS = 30 * 60_000

export const PAYMENT_STATUS_BY_CHECKOUT: Record<CheckoutStatus, PaymentStatus> = {
  pending: 'pending',
  succeeded: 'succeeded',
  declined: 'failed',
  cancelled: 'failed',
}

interface PaymentState {
  method: PaymentMethod
  status: PaymentStatus
}

export const assertPayable = (invoice: InvoiceState, amount: number): void => {
  if (!BILLED_INVOICE_STATUSES.includes(invoice.status)) {
    throw new RuleError('invalid_transition', `an invoice in status ${invoice.status} takes no payment`)
  }
  const balance = Math.max(0, calculateBalance(invoice))
  if (amount > balance) {
    throw new RuleError('amount_exceeds_balance', `amount ${amount} exceeds balance ${balance}`, { balance })
  }
}

/** Returns the fields of `invoice` that a succeeded payment of `amount` changes. */
export const applyPayment = (invoice: InvoiceState, amount: number): Omit<InvoiceState, 'total'> => {
  assertPayable(invoice, amount)
  return adjustInvoice(invoice, { paid: amount })
}

/** Returns the amount of a new checkout, which is the whole balance. */
export const getCheckoutAmount = (invoice: InvoiceState): number => {
  const balance = calculateBalance(invoice)
  assertPayable(invoice, balance)
  if (balance <= 0) {
    throw new RuleError('invalid_transition', 'a paid invoice takes no checkout', { reason: 'invoice_paid' })
  }
  return balance
}

/** Whether `payment` is a client's "I've paid" that awaits a manager's decision. */
export const isReportedPayment = ({ method, status }: PaymentState): boolean =>
  status === 'pending' && method !== 'card'

/** Only the card processor decides a card payment. */
export const assertReportedPayment = (payment: PaymentState): void => {
  if (!isReportedPayment(payment)) {
    throw new RuleError(
      'invalid_transition',
      `a payment with method ${payment.method} and status ${payment.status} cannot be confirmed or rejected`,
    )
  }
}
