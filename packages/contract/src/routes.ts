import { buildPath, type PathParamName } from './endpoint'

/** The path of each screen. The web router, the phone's deep links and the links in mail all use this table. */
export const ROUTE_PATHS = {
  signIn: '/sign-in',
  signInCallback: '/sign-in/callback',
  welcome: '/welcome',
  createBusiness: '/create-business',
  enterInvite: '/invite',
  invite: '/invite/:code',
  checkoutReturn: '/checkout-return',
  settings: '/settings',

  /** The manager's dashboard or the client's home. */
  home: '/b/:businessId',
  availability: '/b/:businessId/availability',
  browse: '/b/:businessId/browse',
  onboarding: '/b/:businessId/onboarding',
  compliance: '/b/:businessId/compliance',
  notifications: '/b/:businessId/notifications',
  uploads: '/b/:businessId/uploads',
  /** On the phone only. The web app searches in a dialog. */
  search: '/b/:businessId/search',
  businessSettings: '/b/:businessId/business-settings',
  auditLog: '/b/:businessId/business-settings/audit-log',

  bookings: '/b/:businessId/bookings',
  importBookings: '/b/:businessId/bookings/import',
  newBooking: '/b/:businessId/bookings/new',
  booking: '/b/:businessId/bookings/:bookingId',
  editBooking: '/b/:businessId/bookings/:bookingId/edit',
  changeBooking: '/b/:businessId/bookings/:bookingId/change',
  pickupBooking: '/b/:businessId/bookings/:bookingId/pickup',
  returnBooking: '/b/:businessId/bookings/:bookingId/return',
  swapItem: '/b/:businessId/bookings/:bookingId/swap',

  items: '/b/:businessId/items',
  importItems: '/b/:businessId/items/import',
  newItem: '/b/:businessId/items/new',
  item: '/b/:businessId/items/:itemId',
  editItem: '/b/:businessId/items/:itemId/edit',
  newItemBlock: '/b/:businessId/item-blocks/new',
  editItemBlock: '/b/:businessId/item-blocks/:blockId/edit',

  services: '/b/:businessId/services',
  newService: '/b/:businessId/services/new',
  editService: '/b/:businessId/services/:serviceId/edit',

  clients: '/b/:businessId/clients',
  importClients: '/b/:businessId/clients/import',
  newClient: '/b/:businessId/clients/new',
  client: '/b/:businessId/clients/:clientId',
  editClient: '/b/:businessId/clients/:clientId/edit',
  invites: '/b/:businessId/invites',
  newInvite: '/b/:businessId/invites/new',

  invoices: '/b/:businessId/invoices',
  invoice: '/b/:businessId/invoices/:invoiceId',
  payments: '/b/:businessId/payments',
  /** The receipt. */
  payment: '/b/:businessId/payments/:paymentId',
  refunds: '/b/:businessId/refunds',

  reports: '/b/:businessId/reports',
  revenueLines: '/b/:businessId/reports/invoiced-lines',
  itemFigures: '/b/:businessId/reports/items',
  rentals: '/b/:businessId/reports/days-out',

  documents: '/b/:businessId/documents',
  newDocument: '/b/:businessId/documents/new',
  document: '/b/:businessId/documents/:documentId',

  incidents: '/b/:businessId/incidents',
  newIncident: '/b/:businessId/incidents/new',
  incident: '/b/:businessId/incidents/:incidentId',

  inspections: '/b/:businessId/inspections',
  newInspection: '/b/:businessId/inspections/new',
  inspection: '/b/:businessId/inspections/:inspectionId',
} as const

export type RouteName = keyof typeof ROUTE_PATHS

/** A screen with its path parameters. `businessId` defaults to the active business; `query` holds filters and presets. */
export type Route = {
  [Name in RouteName]: { name: Name; businessId?: string; query?: Record<string, string | undefined> } & Record<
    Exclude<PathParamName<(typeof ROUTE_PATHS)[Name]>, 'businessId'>,
    string
  >
}[RouteName]

/** Returns the URL path and query string of `route`. */
export const buildRoutePath = (route: Route, defaultBusinessId?: string): string => {
  const path = buildPath(ROUTE_PATHS[route.name], { ...route, businessId: route.businessId ?? defaultBusinessId })
  const queryString = Object.entries(route.query ?? {})
    .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
    .join('&')
  return queryString ? `${path}?${queryString}` : path
}
