import { eq, sql } from 'drizzle-orm'
import type { Context } from '../context'
import { businesses } from '../models/businesses.model'
import { refunds } from '../models/refunds.model'
import { createBusinessContext } from '../services/businesses.service'
import { sendCardRefund } from '../services/card-refunds.service'

// Even if every call times out, a run ends well within the lease, which starts at the run's `now`.
const MAX_REFUND_COUNT = 20

/** Sends pending card refunds again. The processor pays each `refundId` once. */
export const reconcileRefunds = async (context: Context): Promise<void> => {
  const rows = await context.db
    .select({ refund: refunds, business: businesses })
    .from(refunds)
    .innerJoin(businesses, eq(businesses.id, refunds.businessId))
    .where(eq(refunds.status, 'pending'))
    // Refunds that the processor keeps refusing must not starve the others.
    .orderBy(sql`random()`)
    .limit(MAX_REFUND_COUNT)
  for (const { refund, business } of rows) {
    await sendCardRefund(createBusinessContext(context, business), refund)
  }
}
