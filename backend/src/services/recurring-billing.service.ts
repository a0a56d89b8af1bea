import { ApiError, type ErrorCode } from '@rentlark/contract'
import { calculateSubtotal, getNextRecurringStep, type RecurringStep, type RenewalFailure } from '@rentlark/domain'
import { eq } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { runTransaction } from '../db/transaction'
import { getSingleRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { BILLED_DOCUMENTS } from './billing.service'
import { reviseTerms } from './booking-edits.service'
import { getBookingNotificationParams } from './booking-notifications.service'
import { saveBooking } from './booking-writes.service'
import { lockBooking, type BookingRecord } from './bookings.service'
import { issueNextDocument } from './invoice-issuing.service'
import { enqueueNotification } from './notifications.service'

const RENEWAL_FAILURES_BY_CODE: Partial<Record<ErrorCode, RenewalFailure>> = {
  booking_conflict: 'conflict',
  item_unavailable: 'conflict',
  client_not_eligible: 'ineligible',
  validation_failed: 'limit',
}

/** During downtime a manager can invoice several periods at once. An invoice as of the first would credit the others. */
const isLaterPeriodBilled = async (
  { db, today }: BusinessContext,
  booking: BookingRecord,
  { periodEnd }: RecurringStep,
): Promise<boolean> => {
  if (periodEnd > today || periodEnd >= booking.end) {
    return false
  }
  const { documents } = getSingleRow(
    await db.select({ documents: BILLED_DOCUMENTS }).from(bookings).where(eq(bookings.id, booking.id)),
  )
  return documents.some(({ lines }) => lines.some(({ period }) => period && period.start >= periodEnd))
}

const invoicePeriod = async (context: BusinessContext, booking: BookingRecord, step: RecurringStep): Promise<void> => {
  await context.db.update(bookings).set({ nextBillingDate: step.periodEnd }).where(eq(bookings.id, booking.id))
  if (!(await isLaterPeriodBilled(context, booking, step))) {
    await issueNextDocument(context, booking.id, { asOf: step.date, kind: 'invoice' })
  }
}

const extendBooking = async (
  context: BusinessContext,
  booking: BookingRecord,
  { periodEnd: end }: RecurringStep,
): Promise<void> => {
  const terms = await reviseTerms(context, booking, { end })
  const change = booking.pendingChange
  await saveBooking(context, booking, 'updated', {
    ...terms,
    // After a partial period, this is before the next boundary, so that the rest of the period is invoiced now.
    nextBillingDate: booking.end,
    // A request that left the end alone must not undo the renewal when it is approved.
    pendingChange:
      change?.end === booking.end
        ? { ...change, end, subtotal: calculateSubtotal({ ...terms, ...change, end }) }
        : change,
  })
}

/** Returns whether the booking was extended. A refusal is reported once, and the next run tries again. */
const renewBooking = async (
  context: BusinessContext,
  booking: BookingRecord,
  step: RecurringStep,
): Promise<boolean> => {
  const connection = context.db.$client
  // `reserveItems` writes before it throws.
  await connection.query('savepoint renewal')
  try {
    await extendBooking(context, booking, step)
    return true
  } catch (error) {
    const renewalFailure = error instanceof ApiError ? RENEWAL_FAILURES_BY_CODE[error.code] : undefined
    if (!renewalFailure) {
      throw error
    }
    await connection.query('rollback to savepoint renewal')
    if (renewalFailure !== booking.renewalFailure) {
      await context.db.update(bookings).set({ renewalFailure }).where(eq(bookings.id, booking.id))
      await enqueueNotification(context, {
        recipient: 'managers',
        type: `booking_renewal_${renewalFailure}`,
        recordId: booking.id,
        params: getBookingNotificationParams(booking),
      })
    }
    return false
  }
}

/** Returns whether a step was completed. A concurrent run waits for the booking's lock, and then finds the next step. */
const performDueStep = async (context: BusinessContext, bookingId: string): Promise<boolean> => {
  const booking = await lockBooking(context, bookingId)
  const step = getNextRecurringStep(booking)
  if (!step || step.date > context.today) {
    return false
  }
  if (step.type === 'renewal') {
    return renewBooking(context, booking, step)
  }
  await invoicePeriod(context, booking, step)
  return true
}

/** Performs every renewal and issues every period's invoice that is due, each in a transaction of its own. */
export const advanceRecurringBooking = async (
  createStepContext: () => BusinessContext,
  bookingId: string,
): Promise<void> => {
  let hasAdvanced = true
  while (hasAdvanced) {
    hasAdvanced = await runTransaction(createStepContext(), (transaction) => performDueStep(transaction, bookingId))
  }
}
