import type { RouteName } from '@rentlark/contract'
import type { ComponentType } from 'react'

/** Anyone (see `isPublicPath`), a signed-in user, either role in the path's business, or one role. */
export type Audience = 'public' | 'user' | 'member' | 'manager' | 'client'

export type PageLoaders = Partial<Record<Audience, () => Promise<{ default: ComponentType }>>>

/** The page of each route outside `GuestApp`, by audience. A member of another role gets the not-found page. */
export const PAGES: Partial<Record<RouteName, PageLoaders>> = {
  welcome: { user: () => import('@/pages/auth/Welcome') },
  createBusiness: { user: () => import('@/pages/auth/CreateBusiness') },
  enterInvite: { user: () => import('@/pages/auth/EnterInvite') },
  invite: { user: () => import('@/pages/auth/EnterInvite') },

  invoices: { member: () => import('@/pages/shared/Invoices') },
  invoice: { member: () => import('@/pages/shared/Invoice') },
  payments: { member: () => import('@/pages/shared/Payments') },
  payment: { member: () => import('@/pages/shared/Receipt') },
  refunds: { member: () => import('@/pages/shared/Refunds') },
  checkoutReturn: { public: () => import('@/pages/shared/CheckoutReturn') },

  home: { manager: () => import('@/pages/manager/Dashboard'), client: () => import('@/pages/client/Home') },
  bookings: { member: () => import('@/pages/shared/Bookings') },
  importBookings: { manager: () => import('@/pages/manager/ImportBookings') },
  newBooking: { member: () => import('@/pages/shared/BookingEditor') },
  booking: { member: () => import('@/pages/shared/Booking') },
  pickupBooking: { manager: () => import('@/pages/manager/Pickup') },
  returnBooking: { manager: () => import('@/pages/manager/Return') },
  editBooking: { manager: () => import('@/pages/shared/BookingEditor') },
  swapItem: { manager: () => import('@/pages/manager/ItemSwap') },
  changeBooking: { client: () => import('@/pages/client/BookingChange') },

  incidents: { member: () => import('@/pages/shared/Incidents') },
  newIncident: { member: () => import('@/pages/shared/NewIncident') },
  incident: { member: () => import('@/pages/shared/Incident') },
  inspections: { member: () => import('@/pages/shared/Inspections') },
  newInspection: { member: () => import('@/pages/shared/NewInspection') },
  inspection: { member: () => import('@/pages/shared/Inspection') },
  uploads: { member: () => import('@/pages/shared/Uploads') },

  availability: { manager: () => import('@/pages/manager/Availability') },
  browse: { client: () => import('@/pages/client/Browse') },
  items: { manager: () => import('@/pages/manager/Items') },
  importItems: { manager: () => import('@/pages/manager/ImportItems') },
  newItem: { manager: () => import('@/pages/manager/ItemEditor') },
  item: { member: () => import('@/pages/shared/ItemDetail') },
  newItemBlock: { manager: () => import('@/pages/manager/ItemBlockEditor') },
  editItemBlock: { manager: () => import('@/pages/manager/ItemBlockEditor') },
  editItem: { manager: () => import('@/pages/manager/ItemEditor') },

  settings: { user: () => import('@/pages/shared/Settings') },
  auditLog: { manager: () => import('@/pages/manager/AuditLog') },
  businessSettings: { manager: () => import('@/pages/manager/BusinessSettings') },

  clients: { manager: () => import('@/pages/manager/Clients') },
  importClients: { manager: () => import('@/pages/manager/ImportClients') },
  newClient: { manager: () => import('@/pages/manager/ClientEditor') },
  client: { manager: () => import('@/pages/manager/Client') },
  editClient: { manager: () => import('@/pages/manager/ClientEditor') },
  invites: { manager: () => import('@/pages/manager/Invites') },
  newInvite: { manager: () => import('@/pages/manager/NewInvite') },

  reports: { manager: () => import('@/pages/manager/Reports') },
  revenueLines: { manager: () => import('@/pages/manager/RevenueLines') },
  itemFigures: { manager: () => import('@/pages/manager/ItemFigures') },
  rentals: { manager: () => import('@/pages/manager/Rentals') },

  services: { manager: () => import('@/pages/manager/Services') },
  newService: { manager: () => import('@/pages/manager/ServiceEditor') },
  editService: { manager: () => import('@/pages/manager/ServiceEditor') },

  onboarding: { client: () => import('@/pages/client/Onboarding') },
  documents: { member: () => import('@/pages/shared/Documents') },
  newDocument: { member: () => import('@/pages/shared/DocumentUpload') },
  document: { member: () => import('@/pages/shared/DocumentDetail') },
  compliance: { manager: () => import('@/pages/manager/Compliance') },
  notifications: { member: () => import('@/pages/shared/Notifications') },
}
