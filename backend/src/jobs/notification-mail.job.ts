import { buildRoutePath, describeNotification, type NotificationType } from '@rentlark/contract'
import { DEFAULT_LANGUAGE, loadTranslator } from '@rentlark/lang'
import { eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { Context } from '../context'
import { buildJsonObject } from '../db/json-rows'
import { prepareSelect } from '../db/rows'
import { getFormatter } from '../formatters'
import { ATTACHMENT_RENDERERS } from '../mail/attachments'
import type { MailMessage } from '../mail/message'
import { businesses } from '../models/businesses.model'
import { memberships } from '../models/memberships.model'
import { notifications } from '../models/notifications.model'
import { users, type UserRow } from '../models/users.model'
import { createBusinessContext } from '../services/businesses.service'
import type { JobPayloads } from './job-queue'

/** These answer a submission, which a client with no account has never made. */
const ACCOUNT_ONLY_TYPES: NotificationType[] = ['onboarding_approved', 'onboarding_rejected', 'document_approved']

const selectUserSettings = (
  userId: PgColumn,
): SQL<Pick<UserRow, 'email' | 'language' | 'emailNotifications'> | null> => {
  const { id, email, language, emailNotifications } = users
  return sql`(select ${buildJsonObject({ email, language, emailNotifications })} from ${users} where ${eq(id, userId)})`
}

const selectDelivery = prepareSelect('select_notification_delivery', {
  table: notifications,
  columns: {
    notification: buildJsonObject(getTableColumns(notifications)),
    business: buildJsonObject(getTableColumns(businesses)),
    recipient: buildJsonObject({ role: memberships.role, email: memberships.email }),
    user: selectUserSettings(memberships.userId),
    creator: selectUserSettings(businesses.createdBy),
  },
  joins: [
    [memberships, eq(memberships.id, notifications.recipientId)],
    [businesses, eq(businesses.id, notifications.businessId)],
  ],
  where: [eq(notifications.id, sql.placeholder('notificationId')), isNull(memberships.archivedAt)],
})

/** A client with no account gets the language of the business's creator, and no link, which they could not open. */
export const sendNotificationMail = async (
  context: Context,
  payload: JobPayloads['sendNotificationMail'],
): Promise<void> => {
  const { db, config, mailer } = context
  const [delivery] = await selectDelivery(db, payload)
  const address = delivery?.user?.email ?? delivery?.recipient.email
  if (!delivery || !address || delivery.user?.emailNotifications === false) {
    return
  }
  const { notification, business, recipient, user, creator } = delivery
  if (!user && ACCOUNT_ONLY_TYPES.includes(notification.type)) {
    return
  }
  const { language, t } = await loadTranslator(user?.language ?? creator?.language ?? DEFAULT_LANGUAGE)
  const formatter = getFormatter(business.currency, language)
  const content = describeNotification(notification, { role: recipient.role, t, formatter })
  const footer = t(`notifications.footer.${user ? 'withAccount' : 'withoutAccount'}`, { businessName: business.name })
  const message: MailMessage = {
    to: address,
    language,
    subject: content.title,
    paragraphs: [content.message, ...content.lines],
    link: user ? { label: content.linkLabel, url: config.publicUrl + buildRoutePath(content.route) } : undefined,
    // The full stop of "Ltd." also ends its sentence.
    footer: footer.replace(/(?<!\.)\.\.(?= |$)/, '.'),
    sender: business,
  }
  const renderAttachment = ATTACHMENT_RENDERERS[notification.type]
  await mailer.sendMail(
    message,
    await renderAttachment?.(createBusinessContext(context, business), notification, language),
  )
}
