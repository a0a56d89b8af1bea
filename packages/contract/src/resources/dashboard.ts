import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'

/** Each count equals the `totalCount` of the list named in its comment. */
export const dashboardSchema = z.object({
  /** `bookings?due=pickup` */
  pickupCount: z.number(),
  /** `bookings?due=return` */
  returnCount: z.number(),
  /** `invoices?overdue=true` */
  overdueInvoiceCount: z.number(),
  /** `documents?status=pending` */
  pendingDocumentCount: z.number(),
  /** `incidents?status=open,reviewing` */
  openIncidentCount: z.number(),
  /** `bookings?status=requested` */
  requestCount: z.number(),
  /** `bookings?hasPendingChange=true` */
  pendingChangeCount: z.number(),
  /** `memberships?role=client&onboarding=submitted` */
  submittedOnboardingCount: z.number(),
  /** `payments?status=pending&method=transfer` */
  pendingTransferCount: z.number(),
  /** `bookings?inspection=overdue` */
  overdueInspectionCount: z.number(),
  /** `bookings?unbilled=true&status=completed,cancelled` */
  unbilledBookingCount: z.number(),
  /** `bookings?depositHeld=true&status=completed,cancelled` */
  unsettledDepositCount: z.number(),
  /** `invoices?refundDue=true` */
  refundDueCount: z.number(),
  /** `item-requirements?state=overdue,due_soon` */
  dueRequirementCount: z.number(),
  /** The steps of a new business's set-up checklist. */
  setup: z.object({
    hasItem: z.boolean(),
    hasClient: z.boolean(),
    hasBooking: z.boolean(),
    hasTransferInstructions: z.boolean(),
  }),
})

export type Dashboard = z.output<typeof dashboardSchema>

export const dashboardEndpoints = {
  getDashboard: { method: 'get', path: `${BUSINESS_PATH}/dashboard`, access: MANAGERS, response: dashboardSchema },
} as const satisfies EndpointGroup
