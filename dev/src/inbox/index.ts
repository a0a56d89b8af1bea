import { renderHtmlPage } from '@rentlark/backend/pages/html-page'
import escapeHtml from 'escape-html'
import { Router } from 'express'
import type { ReceivedMail, SmtpSink } from '../mail-sink'

export const INBOX_PATH = '/dev/inbox'
const LISTED_MESSAGE_COUNT = 100

const STYLES = `
main { width: min(760px, 100% - 32px) }
a { color: var(--accent) }
.mail { display: block; padding: 10px 8px; border-top: 1px solid var(--border); color: inherit; text-decoration: none }
.mail:hover { background: var(--hover) }
.mail small { display: block; color: var(--secondary) }
iframe { width: 100%; height: 560px; border: 1px solid var(--border); border-radius: 8px }`

const renderPage = (title: string, bodyHtml: string): string =>
  renderHtmlPage({ language: 'en', siteName: 'Rentlark test inbox', title, bodyHtml, extraStyles: STYLES })

const describeEnvelope = ({ recipients, date }: ReceivedMail): string =>
  escapeHtml(`To ${recipients.join(', ')} at ${date?.toLocaleTimeString()}`)

const renderList = (messages: ReceivedMail[]): string => {
  const rows = messages.map(
    (mail, index) =>
      `<a class="mail" href="${INBOX_PATH}/${index}">${escapeHtml(mail.subject)}<small>${describeEnvelope(mail)}</small></a>`,
  )
  const introduction = `<p>Mail that Rentlark sends arrives here, newest first. <a href="${INBOX_PATH}">Refresh</a></p>`
  return renderPage(
    'Inbox',
    introduction + (rows.slice(-LISTED_MESSAGE_COUNT).reverse().join('') || '<p>No mail yet.</p>'),
  )
}

const renderMessage = (mail: ReceivedMail, index: number): string => {
  const attachmentLinks = mail.attachments.map(
    ({ filename }, attachmentIndex) =>
      ` · <a href="${INBOX_PATH}/${index}/${attachmentIndex}">${escapeHtml(filename)}</a>`,
  )
  return renderPage(
    mail.subject ?? '',
    `<p><a href="${INBOX_PATH}">Inbox</a> · ${describeEnvelope(mail)}${attachmentLinks.join('')}</p>
    <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escapeHtml(`${mail.html}<base target="_blank">`)}"></iframe>`,
  )
}

/** Serves the pages that show what `smtpSink` received. */
export const createInboxRouter = ({ messages }: SmtpSink): Router =>
  Router().get(`${INBOX_PATH}{/:messageIndex}{/:attachmentIndex}`, ({ params }, response) => {
    const messageIndex = Number(params.messageIndex)
    const mail = messages[messageIndex]
    const attachment = mail?.attachments[Number(params.attachmentIndex)]
    if (attachment) {
      response.attachment(attachment.filename).send(attachment.content)
    } else {
      response.send(mail ? renderMessage(mail, messageIndex) : renderList(messages))
    }
  })
