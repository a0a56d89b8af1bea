import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MEMBERS, type EndpointGroup } from '../endpoint'
import { idSchema } from '../fields'
import { createFilterSchema, createPageSchema, flagSchema, listQuerySchema } from '../lists'

/** The first word of a type decides which screen the notification opens. */
export const NOTIFICATION_TYPES = [
  'booking_requested',
  'booking_confirmed',
  'booking_changed',
  'booking_cancelled',
  'booking_signed',
  'booking_deposit_collected',
  'booking_deposit_refunded',
  'booking_renewal_conflict',
  'booking_renewal_ineligible',
  'booking_renewal_limit',
  'change_requested',
  'change_approved',
  'change_rejected',
  'onboarding_submitted',
  'onboarding_approved',
  'onboarding_rejected',
  'document_submitted',
  'document_approved',
  'document_rejected',
  'document_expiring',
  'document_expired',
  'invoice_issued',
  'invoice_overdue',
  'invoice_voided',
  'credit_issued',
  'payment_reported',
  'payment_received',
  'payment_rejected',
  'payment_refunded',
  'payment_reversed',
  'incident_reported',
  'incident_replied',
  'incident_closed',
  'inspection_issue',
  'reminder_inspection',
] as const

export type NotificationType = (typeof NOTIFICATION_TYPES)[number]

/** The values that a notification's text names, as they were when it was created. */
export const notificationParamsSchema = z
  .object({
    clientName: z.string(),
    itemName: z.string(),
    bookingNumber: z.number(),
    agreementId: z.string(),
    start: z.string(),
    end: z.string(),
    documentType: z.string(),
    expiry: z.string(),
    invoiceNumber: z.string(),
    paymentId: z.string(),
    amount: z.number(),
    dueDate: z.string(),
    reason: z.string(),
  })
  .partial()

export type NotificationParams = z.output<typeof notificationParamsSchema>

export const notificationSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  /** The booking, membership, document, invoice or incident that `type` implies. Payment types name the invoice. */
  recordId: z.string(),
  params: notificationParamsSchema,
  createdAt: z.number(),
  readAt: z.number().nullable(),
})

export type AppNotification = z.output<typeof notificationSchema>

const notificationQuerySchema = listQuerySchema.extend({
  type: createFilterSchema(NOTIFICATION_TYPES),
  unread: flagSchema,
})

const COLLECTION = `${BUSINESS_PATH}/notifications` as const
const signedInMembers = { access: MEMBERS, apiKeyScope: 'none' } as const
const response = z.object({ unreadCount: z.number() })

export const notificationEndpoints = {
  /** The caller's own notifications, newest first. */
  listNotifications: {
    method: 'get',
    path: COLLECTION,
    ...signedInMembers,
    query: notificationQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  countUnreadNotifications: { method: 'get', path: `${COLLECTION}/unread-count`, ...signedInMembers, response },
  /** Without `ids`, marks all of the caller's notifications. */
  markNotificationsRead: {
    method: 'post',
    path: `${COLLECTION}/read`,
    ...signedInMembers,
    body: z.object({ ids: z.array(idSchema).max(LIMITS.pageSize).optional() }),
    response,
  },
} as const satisfies EndpointGroup
