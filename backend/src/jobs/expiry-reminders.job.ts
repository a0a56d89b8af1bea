import { addDays, EXPIRY_REMINDER_DAY_COUNT, getDocumentValidity, type IsoDate } from '@rentlark/domain'
import { and, eq, exists, isNull, lte, type SQL } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { matchScope } from '../db/conditions'
import { runTransaction } from '../db/transaction'
import { businesses } from '../models/businesses.model'
import { documents } from '../models/documents.model'
import { createBusinessContext } from '../services/businesses.service'
import { matchLatestApprovedDocuments } from '../services/documents.service'
import { enqueueNotification } from '../services/notifications.service'
import { getLatestLocalDate } from '../services/time-zones.service'

const matchDueReminders = (today: IsoDate): SQL | undefined =>
  and(
    isNull(documents.remindedAt),
    lte(documents.expiry, addDays(today, EXPIRY_REMINDER_DAY_COUNT)),
    matchLatestApprovedDocuments(),
  )

const enqueueDueReminders = async (context: BusinessContext): Promise<void> => {
  // A concurrent run waits for these row locks, and then finds remindedAt set.
  const dueDocuments = await context.db
    .update(documents)
    .set({ remindedAt: context.now })
    .where(and(matchScope(context, documents), matchDueReminders(context.today)))
    .returning()
  for (const { id, clientId, type, expiry } of dueDocuments) {
    await enqueueNotification(context, {
      recipient: { clientId },
      type: getDocumentValidity(expiry, context.today) === 'expired' ? 'document_expired' : 'document_expiring',
      recordId: id,
      params: { documentType: type, expiry: expiry ?? undefined },
    })
  }
}

/** Reminds each client once per document, from 7 days before its expiry, unless a renewal is approved. */
export const sendExpiryReminders = async (context: Context): Promise<void> => {
  const { db, now } = context
  const dueDocuments = db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.businessId, businesses.id), matchDueReminders(getLatestLocalDate(now))))
  for (const business of await db.select().from(businesses).where(exists(dueDocuments))) {
    await runTransaction(createBusinessContext(context, business), enqueueDueReminders)
  }
}
