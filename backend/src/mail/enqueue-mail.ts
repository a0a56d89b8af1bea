import type { Context } from '../context'
import type { MailMessage } from './message'

/** Sends `message` once the caller's transaction commits, and retries while the mail server is down. */
export const enqueueMail = ({ db, jobQueue }: Context, message: MailMessage): Promise<void> =>
  jobQueue.enqueueJob(db, message.isUrgent ? 'sendUrgentMail' : 'sendMail', message)
