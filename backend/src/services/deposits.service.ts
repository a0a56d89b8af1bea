import type { DepositTransaction } from '@rentlark/contract'
import { applyDepositTransaction, LIMITS, type AuditAction, type DepositTransactionKind } from '@rentlark/domain'
import { eq } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { createFieldError, getSingleRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { depositTransactions } from '../models/deposits.model'
import type { PaymentRow } from '../models/payments.model'
import { diffFields, recordAuditEvent } from './audit.service'
import { describeBooking } from './booking-writes.service'
import type { BookingRecord } from './bookings.service'

const AUDIT_ACTION_BY_KIND: Record<DepositTransactionKind, AuditAction> = {
  collect: 'deposit_collected',
  apply: 'deposit_applied',
  refund: 'deposit_refunded',
  reversal: 'deposit_restored',
}

type NewTransaction = Pick<typeof depositTransactions.$inferInsert, 'kind' | 'amount' | 'method' | 'reference'>

/** Adds a transaction to a locked booking. It is the only writer of `depositBalance`. */
export const recordDepositTransaction = async (
  context: BusinessContext,
  booking: BookingRecord,
  fields: NewTransaction,
  payment?: PaymentRow,
): Promise<DepositTransaction> => {
  const { db, today, now } = context
  const { id: bookingId, businessId, clientId } = booking
  const depositBalance = applyDepositTransaction(booking.depositBalance, fields)
  if (depositBalance > LIMITS.amount) {
    throw createFieldError(
      'amount',
      'amount_too_large',
      `depositBalance must be at most ${LIMITS.amount}`,
      LIMITS.amount,
    )
  }
  await db.update(bookings).set({ depositBalance }).where(eq(bookings.id, bookingId))
  const transaction = getSingleRow(
    await db
      .insert(depositTransactions)
      .values({
        ...fields,
        businessId,
        bookingId,
        clientId,
        depositBalance,
        paymentId: payment?.id,
        date: today,
        at: now,
      })
      .returning(),
  )
  await recordAuditEvent(context, {
    ...describeBooking(booking),
    action: AUDIT_ACTION_BY_KIND[fields.kind],
    changes: diffFields(booking, { depositBalance }),
  })
  return { ...transaction, invoiceId: payment?.invoiceId ?? null, invoiceNumber: payment?.invoiceNumber ?? null }
}
