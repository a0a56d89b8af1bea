import type { PaymentMethod, PaymentStatus, TenderMethod } from './enums'
import { RuleError } from './errors'
import { calculateBalance, type InvoiceState } from './invoices'

export interface ReceivedPayment {
  method: PaymentMethod
  status: PaymentStatus
  amount: number
  refunded: number
}

export const calculateRefundDue = (invoice: InvoiceState): number => Math.max(0, -calculateBalance(invoice))

/** Returns the most that can be refunded of `payment`, which belongs to `invoice`. */
export const calculateRefundableAmount = (invoice: InvoiceState, payment: ReceivedPayment): number =>
  payment.status === 'succeeded' ? Math.min(calculateRefundDue(invoice), payment.amount - payment.refunded) : 0

/** Money goes back the way it came. A payment from a deposit has no such way. */
export const getDefaultRefundMethod = ({ method }: Pick<ReceivedPayment, 'method'>): TenderMethod =>
  method === 'deposit' ? 'transfer' : method

export const assertRefundable = (
  invoice: InvoiceState,
  payment: ReceivedPayment,
  { amount, method }: { amount: number; method: TenderMethod },
): void => {
  if (payment.status !== 'succeeded') {
    throw new RuleError('invalid_transition', `a payment in status ${payment.status} cannot be refunded`)
  }
  if (method === 'card' && payment.method !== 'card') {
    throw new RuleError('invalid_transition', `a payment with method ${payment.method} cannot be refunded by card`, {
      reason: 'not_card_payment',
    })
  }
  const balance = calculateRefundableAmount(invoice, payment)
  if (amount > balance) {
    throw new RuleError('amount_exceeds_balance', `amount ${amount} exceeds refundable amount ${balance}`, {
      reason: 'exceeds_refundable',
      balance,
    })
  }
}

/** Whether `payment` is one that a manager recorded, and so could have recorded by mistake. */
export const isRecordedPayment = ({ method, status }: Pick<ReceivedPayment, 'method' | 'status'>): boolean =>
  status === 'succeeded' && method !== 'card'

export const assertReversible = (payment: ReceivedPayment): void => {
  if (!isRecordedPayment(payment)) {
    throw new RuleError(
      'invalid_transition',
      `a payment with method ${payment.method} and status ${payment.status} cannot be reversed`,
    )
  }
  if (payment.refunded > 0) {
    throw new RuleError('invalid_transition', `a payment with refunded ${payment.refunded} cannot be reversed`, {
      reason: 'payment_refunded',
    })
  }
}
