import type { Formatter, Role } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import { getDocumentTypeName } from './resources/documents'
import type { AppNotification, NotificationType } from './resources/notifications'
import type { Route } from './routes'

/** What a notification says and where it leads, in mail and in both apps. */
export interface NotificationContent {
  title: string
  /** The facts of the record, and the reason for a refusal. */
  lines: string[]
  /** The opening paragraph of the mail. */
  message: string
  linkLabel: string
  route: Route
}

type Prefix<Type> = Type extends `${infer Name}_${string}` ? Name : never
type Topic = Prefix<NotificationType>

const ROUTE_BUILDERS: Record<Topic, (recordId: string, role: Role) => Route> = {
  booking: (bookingId) => ({ name: 'booking', bookingId }),
  change: (bookingId) => ({ name: 'booking', bookingId }),
  credit: (invoiceId) => ({ name: 'invoice', invoiceId }),
  document: (documentId) => ({ name: 'document', documentId }),
  incident: (incidentId) => ({ name: 'incident', incidentId }),
  inspection: (inspectionId) => ({ name: 'inspection', inspectionId }),
  invoice: (invoiceId) => ({ name: 'invoice', invoiceId }),
  onboarding: (clientId, role) => (role === 'manager' ? { name: 'client', clientId } : { name: 'onboarding' }),
  payment: (invoiceId) => ({ name: 'invoice', invoiceId }),
  reminder: (bookingId) => ({ name: 'newInspection', query: { bookingId } }),
}

export const describeNotification = (
  { type, businessId, recordId, params }: Pick<AppNotification, 'type' | 'businessId' | 'recordId' | 'params'>,
  { role, t, formatter }: { role: Role; t: Translate; formatter: Formatter },
): NotificationContent => {
  const { clientName, itemName, start, end, documentType, expiry, amount, dueDate, reason } = params
  const topic = type.split('_')[0] as Topic
  const facts = [
    role === 'manager' && clientName,
    itemName,
    start && end && formatter.formatDateRange({ start, end }),
    amount !== undefined && formatter.formatAmount(amount),
    dueDate && t('notifications.dueDate', { date: formatter.formatDate(dueDate) }),
  ]
  const explanation = reason ? t(topic === 'incident' ? 'notifications.reply' : 'notifications.reason', { reason }) : ''
  return {
    title: t(`notifications.types.${type}.title`, {
      ...params,
      documentType: documentType && getDocumentTypeName(t, documentType),
      expiry: expiry && formatter.formatDate(expiry),
    }),
    lines: [facts.filter(Boolean).join(' · '), explanation].filter(Boolean),
    message: t(`notifications.types.${type}.message`),
    linkLabel: t(`notifications.links.${topic}`),
    route: { ...ROUTE_BUILDERS[topic](recordId, role), businessId },
  }
}
