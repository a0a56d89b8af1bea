import type { BookingStatus, DepositTransactionKind } from './enums'
import { RuleError } from './errors'

/** In these statuses, a deposit that is still held waits to be settled. */
export const FINISHED_BOOKING_STATUSES: readonly BookingStatus[] = ['completed', 'cancelled']

export const DEPOSIT_SIGNS: Record<DepositTransactionKind, 1 | -1> = { collect: 1, apply: -1, refund: -1, reversal: 1 }

/** Returns the amount held after a transaction. It is never negative. */
export const applyDepositTransaction = (
  depositBalance: number,
  { kind, amount }: { kind: DepositTransactionKind; amount: number },
): number => {
  const nextBalance = depositBalance + DEPOSIT_SIGNS[kind] * amount
  if (nextBalance < 0) {
    throw new RuleError('amount_exceeds_balance', `amount ${amount} exceeds depositBalance ${depositBalance}`, {
      reason: 'exceeds_deposit',
      balance: depositBalance,
    })
  }
  return nextBalance
}
