import type { Context } from '../context'
import { markRenewedDocuments } from '../services/documents.service'
import { reconcileCheckouts } from './checkouts.job'
import { deleteExpiredCredentials } from './expired-credentials.job'
import { deleteExpiredRequests } from './expired-requests.job'
import { sendExpiryReminders } from './expiry-reminders.job'
import { sendInspectionReminders } from './inspection-reminders.job'
import type { JobPayloads } from './job-queue'
import { sendMail } from './mail.job'
import { deleteExpiredMedia, deleteMediaFiles } from './media.job'
import { sendNotificationMail } from './notification-mail.job'
import { sendOverdueReminders } from './overdue-reminders.job'
import { billRecurringBookings } from './recurring-billing.job'
import { reconcileRefunds } from './refunds.job'

/** A job that throws is retried with back-off. */
export const QUEUED_JOBS: {
  [Name in keyof JobPayloads]: (context: Context, payload: JobPayloads[Name]) => Promise<void>
} = {
  deleteMediaFiles,
  sendMail,
  sendNotificationMail,
  sendUrgentMail: sendMail,
}

/** Each run does all the work that is due at `context.now`, so a repeated run adds nothing and a missed run loses nothing. */
export interface ScheduledJob {
  cron: string
  run: (context: Context) => Promise<void>
}

export const SCHEDULED_JOBS = {
  billRecurringBookings: { cron: '* * * * *', run: billRecurringBookings },
  deleteExpiredCredentials: { cron: '10 * * * *', run: deleteExpiredCredentials },
  deleteExpiredMedia: { cron: '40 3 * * *', run: deleteExpiredMedia },
  deleteExpiredRequests: { cron: '30 3 * * *', run: deleteExpiredRequests },
  markRenewedDocuments: { cron: '20 3 * * *', run: markRenewedDocuments },
  sendExpiryReminders: { cron: '*/5 * * * *', run: sendExpiryReminders },
  sendInspectionReminders: { cron: '5 * * * *', run: sendInspectionReminders },
  reconcileCheckouts: { cron: '* * * * *', run: reconcileCheckouts },
  reconcileRefunds: { cron: '*/5 * * * *', run: reconcileRefunds },
  sendOverdueReminders: { cron: '25 * * * *', run: sendOverdueReminders },
} satisfies Record<string, ScheduledJob>
