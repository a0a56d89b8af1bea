import { accountRoutes } from './account.routes'
import { authRoutes } from './auth.routes'
import { availabilityRoutes } from './availability.routes'
import type { RouteBinding } from './bind-endpoint'
import { bookingRoutes } from './bookings.routes'
import { businessRoutes } from './businesses.routes'
import { complianceRoutes } from './compliance.routes'
import { dashboardRoutes } from './dashboard.routes'
import { depositRoutes } from './deposits.routes'
import { documentRoutes } from './documents.routes'
import { handoverRoutes } from './handovers.routes'
import { exportRoutes } from './exports.routes'
import { importRoutes } from './imports.routes'
import { integrationRoutes } from './integrations.routes'
import { inviteRoutes } from './invites.routes'
import { invoiceRoutes } from './invoices.routes'
import { itemRequirementRoutes } from './item-requirements.routes'
import { itemBlockRoutes } from './item-blocks.routes'
import { itemRoutes } from './items.routes'
import { incidentRoutes } from './incidents.routes'
import { inspectionRoutes } from './inspections.routes'
import { mediaRoutes } from './media.routes'
import { membershipRoutes } from './memberships.routes'
import { notificationRoutes } from './notifications.routes'
import { paymentRoutes } from './payments.routes'
import { pdfRoutes } from './pdfs.routes'
import { refundRoutes } from './refunds.routes'
import { pricingRoutes } from './pricing.routes'
import { reportRoutes } from './reports.routes'
import { searchRoutes } from './search.routes'
import { serviceRoutes } from './services.routes'
import { systemRoutes } from './system.routes'

export const ROUTES: RouteBinding[] = [
  ...accountRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...complianceRoutes,
  ...dashboardRoutes,
  ...depositRoutes,
  ...documentRoutes,
  ...handoverRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...integrationRoutes,
  ...inviteRoutes,
  ...invoiceRoutes,
  ...itemBlockRoutes,
  ...itemRoutes,
  ...itemRequirementRoutes,
  ...incidentRoutes,
  ...inspectionRoutes,
  ...mediaRoutes,
  ...membershipRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...pdfRoutes,
  ...refundRoutes,
  ...pricingRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...serviceRoutes,
  ...systemRoutes,
]
