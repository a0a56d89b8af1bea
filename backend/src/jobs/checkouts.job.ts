import { eq } from 'drizzle-orm'
import type { Context } from '../context'
import { businesses } from '../models/businesses.model'
import { payments } from '../models/payments.model'
import { createBusinessContext } from '../services/businesses.service'
import { resolveCheckout } from '../services/checkout-results.service'
import { describeError } from '../setup/logger'

const CONCURRENT_CALL_COUNT = 4

/** Records the card payments that finished after their app closed, and cancels the expired ones. */
export const reconcileCheckouts = async (context: Context): Promise<void> => {
  const rows = await context.db
    .select({ payment: payments, business: businesses })
    .from(payments)
    .innerJoin(businesses, eq(businesses.id, payments.businessId))
    .where(eq(payments.checkoutStatus, 'pending'))
  const remainingRows = rows.values()

  const reconcileRemainingRows = async (): Promise<void> => {
    for (const { payment, business } of remainingRows) {
      await resolveCheckout(createBusinessContext(context, business), payment, 'read').catch((error: unknown) =>
        context.logger.warn('checkout was not reconciled', { paymentId: payment.id, ...describeError(error) }),
      )
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_CALL_COUNT }, reconcileRemainingRows))
}
