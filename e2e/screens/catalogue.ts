import type { SettingsSectionName } from '@rentlark/app-core/business-settings'
import { buildRoutePath, type Route, type RouteName } from '@rentlark/contract'
import type { DataState, Viewer } from './data-states'
import type { RecordName } from './records'

export const APP_NAMES = ['web', 'phone'] as const

export type AppName = (typeof APP_NAMES)[number]

type ParamName<Name extends RouteName> = Exclude<keyof Extract<Route, { name: Name }>, 'name' | 'businessId' | 'query'>

interface ScreenDefinition {
  viewers: Viewer[]
  /** Distinguishes the screens of one route. */
  variant?: string
  /** The default is both apps. */
  app?: AppName
  /** The record for each path parameter. */
  params?: Record<string, RecordName>
  query?: Record<string, string>
}

type Catalogue = {
  [Name in RouteName]: (ScreenDefinition &
    ([ParamName<Name>] extends [never] ? unknown : { params: Record<ParamName<Name>, RecordName> }))[]
}

const MANAGER: Viewer[] = ['manager']
const CLIENT: Viewer[] = ['client']
const MEMBERS: Viewer[] = ['manager', 'client']

const SETTINGS_SECTION_APPS: Record<SettingsSectionName, AppName | undefined> = {
  details: undefined,
  addon: undefined,
  terms: undefined,
  invoicing: undefined,
  tax: undefined,
  seasons: undefined,
  team: undefined,
  calendar: 'web',
  api: 'web',
  audit: 'web',
}

/** Returns one copy of `definition` for each value of the `step` query parameter. */
const listSteps = <Definition extends ScreenDefinition>(definition: Definition, steps: string[]): Definition[] =>
  steps.map((step) => ({ ...definition, variant: step, query: { step } }))

/** Every screen of both apps. A route that is missing here is a type error. */
const CATALOGUE: Catalogue = {
  signIn: [{ viewers: ['guest'] }, { viewers: ['guest'], variant: 'code', query: { email: 'sam.taylor@example.com' } }],
  signInCallback: [{ viewers: ['guest'], query: { error: 'provider_failed' } }],
  welcome: [{ viewers: ['newUser'] }],
  createBusiness: [{ viewers: ['newUser'] }],
  enterInvite: [{ viewers: ['newUser'] }],
  invite: [{ viewers: ['newUser'], params: { code: 'inviteCode' } }],
  checkoutReturn: [{ viewers: ['newUser'], app: 'web', query: { app: 'phone', intentId: 'intent' } }],

  home: [{ viewers: [...MEMBERS, 'applicant'] }],
  settings: [{ viewers: MEMBERS }],
  availability: [{ viewers: MANAGER }],
  browse: [{ viewers: CLIENT }],
  onboarding: [...listSteps({ viewers: ['applicant'] }, ['profile', 'documents', 'terms']), { viewers: CLIENT }],
  compliance: [{ viewers: MANAGER }, { viewers: MANAGER, variant: 'items', query: { view: 'items' } }],
  notifications: [{ viewers: MEMBERS }],
  uploads: [{ viewers: MEMBERS }],
  search: [{ viewers: MANAGER, app: 'phone' }],
  businessSettings: [
    { viewers: MANAGER, app: 'phone' },
    ...Object.entries(SETTINGS_SECTION_APPS).map(([section, app]) => ({
      viewers: MANAGER,
      variant: section,
      app,
      query: { section },
    })),
  ],
  auditLog: [{ viewers: MANAGER, app: 'web' }],

  bookings: [{ viewers: MEMBERS }],
  importBookings: [{ viewers: MANAGER, app: 'web' }],
  newBooking: [{ viewers: MEMBERS }],
  booking: [
    { viewers: MEMBERS, variant: 'active', params: { bookingId: 'activeBooking' } },
    { viewers: MEMBERS, variant: 'confirmed', params: { bookingId: 'confirmedBooking' } },
    { viewers: MEMBERS, variant: 'completed', params: { bookingId: 'completedBooking' } },
    { viewers: MANAGER, variant: 'requested', params: { bookingId: 'requestedBooking' } },
    { viewers: MANAGER, variant: 'pendingChange', params: { bookingId: 'changedBooking' } },
  ],
  editBooking: [{ viewers: MANAGER, params: { bookingId: 'confirmedBooking' } }],
  changeBooking: [{ viewers: CLIENT, params: { bookingId: 'confirmedBooking' } }],
  pickupBooking: listSteps({ viewers: MANAGER, params: { bookingId: 'pickupBooking' } }, [
    'inspection',
    'deposit',
    'signature',
    'start',
  ]),
  returnBooking: [
    ...listSteps({ viewers: MANAGER, params: { bookingId: 'activeBooking' } }, ['inspection', 'complete']),
    ...listSteps({ viewers: MANAGER, params: { bookingId: 'completedBooking' } }, ['charges', 'settlement']),
  ],
  swapItem: [{ viewers: MANAGER, params: { bookingId: 'activeBooking' } }],

  items: [{ viewers: MANAGER }],
  importItems: [{ viewers: MANAGER, app: 'web' }],
  newItem: [{ viewers: MANAGER }],
  item: [{ viewers: MEMBERS, params: { itemId: 'item' } }],
  editItem: [{ viewers: MANAGER, params: { itemId: 'item' } }],
  newItemBlock: [{ viewers: MANAGER }],
  editItemBlock: [{ viewers: MANAGER, params: { blockId: 'itemBlock' } }],

  services: [{ viewers: MANAGER }],
  newService: [{ viewers: MANAGER }],
  editService: [{ viewers: MANAGER, params: { serviceId: 'service' } }],

  clients: [{ viewers: MANAGER }],
  importClients: [{ viewers: MANAGER, app: 'web' }],
  newClient: [{ viewers: MANAGER }],
  client: [
    { viewers: MANAGER, params: { clientId: 'client' } },
    { viewers: MANAGER, variant: 'submitted', params: { clientId: 'submittedClient' } },
  ],
  editClient: [{ viewers: MANAGER, params: { clientId: 'client' } }],
  invites: [{ viewers: MANAGER }],
  newInvite: [{ viewers: MANAGER }],

  invoices: [{ viewers: MEMBERS }],
  invoice: [
    { viewers: MEMBERS, params: { invoiceId: 'issuedInvoice' } },
    { viewers: MANAGER, variant: 'draft', params: { invoiceId: 'draftInvoice' } },
    { viewers: MANAGER, variant: 'creditNote', params: { invoiceId: 'creditNote' } },
  ],
  payments: [{ viewers: MEMBERS }],
  payment: [{ viewers: MEMBERS, params: { paymentId: 'payment' } }],
  refunds: [{ viewers: MEMBERS }],

  reports: [{ viewers: MANAGER }],
  revenueLines: [{ viewers: MANAGER }],
  itemFigures: [{ viewers: MANAGER }],
  rentals: [{ viewers: MANAGER }],

  documents: [{ viewers: MEMBERS }],
  newDocument: [{ viewers: MEMBERS }],
  document: [
    { viewers: MANAGER, params: { documentId: 'pendingDocument' } },
    { viewers: CLIENT, params: { documentId: 'document' } },
  ],

  incidents: [{ viewers: MEMBERS }],
  newIncident: [{ viewers: MEMBERS }],
  incident: [{ viewers: MEMBERS, params: { incidentId: 'incident' } }],

  inspections: [{ viewers: MEMBERS }],
  newInspection: [{ viewers: MEMBERS }],
  inspection: [{ viewers: MEMBERS, params: { inspectionId: 'inspection' } }],
}

export interface Screen {
  /** `<viewer>-<route name>`, and `-<variant>` if it has one. */
  name: string
  viewer: Viewer
  /** Null if the data state lacks a record that the screen shows. */
  path: string | null
}

const resolvePath = (
  name: string,
  { params = {}, query }: ScreenDefinition,
  viewer: Viewer,
  state: DataState,
): string | null => {
  const user = state.users[viewer]
  const businessId = user && 'business' in user ? user.business.id : undefined
  const entries = Object.entries(params).map(([paramName, recordName]) => [paramName, state.records[recordName]])
  return entries.every(([, id]) => id)
    ? buildRoutePath({ ...Object.fromEntries(entries), name, query } as Route, businessId)
    : null
}

/** Lists the screens that `viewer` can open in `app`, on the records of `state`. */
export const listScreens = (app: AppName, viewer: Viewer, state: DataState): Screen[] =>
  Object.entries<ScreenDefinition[]>(CATALOGUE).flatMap(([routeName, definitions]) =>
    definitions
      .filter((definition) => definition.viewers.includes(viewer) && (definition.app ?? app) === app)
      .map((definition) => ({
        name: [viewer, routeName, definition.variant].filter(Boolean).join('-'),
        viewer,
        path: resolvePath(routeName, definition, viewer, state),
      })),
  )
