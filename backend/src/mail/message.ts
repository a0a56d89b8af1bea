import type { Language } from '@rentlark/lang'

/** A translated mail. Every field is plain text. */
export interface MailMessage {
  to: string
  language: Language
  subject: string
  paragraphs: string[]
  /** A code to type in, shown large after the paragraphs. */
  code?: string
  link?: { label: string; url: string }
  footer?: string
  /** The business on whose behalf the mail is sent. Replies go to its `email`. */
  sender?: { name: string; email: string | null }
  /** The mail uses a queue and SMTP connections of its own, so that it never waits behind other mail. */
  isUrgent?: boolean
  /** The mail is dropped if it could not be sent by this instant. */
  expiresAt?: number
}
