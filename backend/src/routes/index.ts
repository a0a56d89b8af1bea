import { accountRoutes } from './account.routes'
import { authRoutes } from './auth.routes'
import { availabilityRoutes } from './availability.routes'
import type { RouteBinding } from './bind-endpoint'
import { bookingRoutes } from './bookings.routes'
import { businessRoutes } from './businesses.routes'
import { inviteRoutes } from './invites.routes'
import { itemRoutes } from './items.routes'
import { mediaRoutes } from './media.routes'
import { membershipRoutes } from './memberships.routes'
import { serviceRoutes } from './services.routes'
import { systemRoutes } from './system.routes'

export const ROUTES: RouteBinding[] = [
  ...accountRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...inviteRoutes,
  ...itemRoutes,
  ...mediaRoutes,
  ...membershipRoutes,
  ...serviceRoutes,
  ...systemRoutes,
]
