import { addDays } from '@rentlark/domain'
import { and, eq, exists, gt, isNull, lt, lte, notExists, or } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { runTransaction } from '../db/transaction'
import { businesses } from '../models/businesses.model'
import { invoices, matchUnpaidStatus } from '../models/invoices.model'
import { payments } from '../models/payments.model'
import { matchOverdueInvoices } from '../services/billing.service'
import { createBusinessContext } from '../services/businesses.service'
import { enqueueNotification } from '../services/notifications.service'

const enqueueDueReminders = async (context: BusinessContext): Promise<void> => {
  const { db, business, today } = context
  const pendingPayments = db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.invoiceId, invoices.id), eq(payments.status, 'pending')))
  // A concurrent run waits for these row locks, and then finds reminderDate set.
  const overdueInvoices = await db
    .update(invoices)
    .set({ reminderDate: today })
    .where(
      and(
        matchOverdueInvoices(context),
        lt(invoices.issueDate, today),
        or(isNull(invoices.reminderDate), lte(invoices.reminderDate, addDays(today, -business.overdueReminderDays))),
        notExists(pendingPayments),
      ),
    )
    .returning({
      id: invoices.id,
      clientId: invoices.clientId,
      number: invoices.number,
      amount: invoices.balance,
      dueDate: invoices.dueDate,
    })
  for (const { id, clientId, number, amount, dueDate } of overdueInvoices) {
    await enqueueNotification(context, {
      recipient: { clientId },
      type: 'invoice_overdue',
      recordId: id,
      params: { invoiceNumber: number ?? '', amount, dueDate },
    })
  }
}

/**
 * Reminds clients of each overdue invoice on its first overdue day, and then once per `overdueReminderDays`. It skips
 * the day of issue, and an invoice whose client has reported a payment or is making one.
 */
export const sendOverdueReminders = async (context: Context): Promise<void> => {
  const { db } = context
  const unpaidInvoices = db
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.businessId, businesses.id), matchUnpaidStatus(invoices.status)))
  const remindingBusinesses = await db
    .select()
    .from(businesses)
    .where(and(gt(businesses.overdueReminderDays, 0), exists(unpaidInvoices)))
  for (const business of remindingBusinesses) {
    await runTransaction(createBusinessContext(context, business), enqueueDueReminders)
  }
}
