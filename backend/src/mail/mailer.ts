import nodemailer from 'nodemailer'
import { isLoopbackUrl, type Config } from '../config/settings'
import type { PdfFile } from '../pdf/definition'
import type { MailMessage } from './message'
import { renderHtml, renderText } from './render'

const CONNECTION_TIMEOUT_MS = 10_000
const SOCKET_TIMEOUT_MS = 30_000

export interface Mailer {
  /** Sends at once. Only jobs call this; a request enqueues its mail. */
  sendMail: (message: MailMessage, attachment?: PdfFile | null) => Promise<void>
  close: () => void
}

export const createMailer = ({ smtpUrl, mailFrom }: Config): Mailer => {
  const isLoopback = isLoopbackUrl(smtpUrl)
  const options = {
    pool: true,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  }
  // With a URL, nodemailer reads its options from the query string.
  const url = new URL(smtpUrl)
  Object.entries(options).forEach(([name, value]) =>
    url.searchParams.set(name, url.searchParams.get(name) ?? String(value)),
  )
  const transport = nodemailer.createTransport(url.href)
  const urgentTransport = nodemailer.createTransport(url.href)

  return {
    sendMail: async (message, attachment) => {
      const { to, subject, sender, isUrgent } = message
      await (isUrgent ? urgentTransport : transport).sendMail({
        from: mailFrom,
        to: { name: '', address: to },
        replyTo: sender?.email ? { name: sender.name, address: sender.email } : undefined,
        subject,
        text: renderText(message),
        html: renderHtml(message),
        attachments: attachment ? [{ filename: attachment.fileName, content: attachment.content }] : [],
      })
    },
    close: () => {
      transport.close()
      urgentTransport.close()
    },
  }
}
