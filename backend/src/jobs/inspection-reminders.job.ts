import { and, isNotNull, sql } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { matchScope } from '../db/conditions'
import { runTransaction } from '../db/transaction'
import { bookingItems, bookings } from '../models/bookings.model'
import { businesses } from '../models/businesses.model'
import { createBusinessContext } from '../services/businesses.service'
import { matchDueInspections, selectInspectionDueDate } from '../services/inspections.service'
import { enqueueNotification } from '../services/notifications.service'

const enqueueDueReminders = async (context: BusinessContext): Promise<void> => {
  const intervalDays = context.business.inspectionIntervalDays
  const dueDate = selectInspectionDueDate(intervalDays ?? 0)
  // A concurrent run waits for these row locks, and then finds remindedInspectionDate set.
  const dueBookings = await context.db
    .update(bookings)
    .set({ remindedInspectionDate: dueDate })
    .from(bookingItems)
    .where(
      and(
        matchScope(context, bookings),
        matchDueInspections(intervalDays, context.today),
        sql`${bookings.remindedInspectionDate} is distinct from ${dueDate}`,
        sql`${bookingItems.bookingId} = ${bookings.id} and ${bookingItems.position} = 0`,
      ),
    )
    .returning({
      id: bookings.id,
      clientId: bookings.clientId,
      bookingNumber: bookings.number,
      itemName: bookingItems.name,
      remindedDate: bookings.remindedInspectionDate,
    })
  for (const { id, clientId, remindedDate, ...params } of dueBookings) {
    await enqueueNotification(context, {
      recipient: { clientId },
      type: 'reminder_inspection',
      recordId: id,
      params: { ...params, dueDate: remindedDate ?? undefined },
    })
  }
}

/** Reminds the client of each active booking once per due date of its regular inspection. */
export const sendInspectionReminders = async (context: Context): Promise<void> => {
  for (const business of await context.db
    .select()
    .from(businesses)
    .where(isNotNull(businesses.inspectionIntervalDays))) {
    await runTransaction(createBusinessContext(context, business), enqueueDueReminders)
  }
}
