import type { RouteName } from '@rentlark/contract'
import type { ComponentType } from 'react'
import { CreateBusinessScreen } from '../screens/auth/CreateBusinessScreen'
import { EnterInviteScreen } from '../screens/auth/EnterInviteScreen'
import { SignInCallbackScreen } from '../screens/auth/SignInCallbackScreen'
import { SignInScreen } from '../screens/auth/SignInScreen'
import { WelcomeScreen } from '../screens/auth/WelcomeScreen'
import { BookingChangeScreen } from '../screens/client/BookingChangeScreen'
import { BrowseScreen } from '../screens/client/BrowseScreen'
import { HomeScreen } from '../screens/client/HomeScreen'
import { OnboardingScreen } from '../screens/client/OnboardingScreen'
import { AvailabilityScreen } from '../screens/manager/AvailabilityScreen'
import { BusinessSettingsScreen } from '../screens/manager/BusinessSettingsScreen'
import { ClientFormScreen } from '../screens/manager/ClientFormScreen'
import { ClientScreen } from '../screens/manager/ClientScreen'
import { ClientsScreen } from '../screens/manager/ClientsScreen'
import { ComplianceScreen } from '../screens/manager/ComplianceScreen'
import { DashboardScreen } from '../screens/manager/DashboardScreen'
import { ItemFiguresScreen, RentalsScreen, RevenueLinesScreen } from '../screens/manager/FigureListScreens'
import { PickupScreen, ReturnScreen } from '../screens/manager/HandoverScreens'
import { InvitesScreen } from '../screens/manager/InvitesScreen'
import { ItemBlockFormScreen } from '../screens/manager/ItemBlockFormScreen'
import { ItemFormScreen } from '../screens/manager/ItemFormScreen'
import { ItemSwapScreen } from '../screens/manager/ItemSwapScreen'
import { ItemsScreen } from '../screens/manager/ItemsScreen'
import { NewInviteScreen } from '../screens/manager/NewInviteScreen'
import { ReportsScreen } from '../screens/manager/ReportsScreen'
import { SearchScreen } from '../screens/manager/SearchScreen'
import { ServiceFormScreen } from '../screens/manager/ServiceFormScreen'
import { ServicesScreen } from '../screens/manager/ServicesScreen'
import { BookingFormScreen } from '../screens/shared/BookingFormScreen'
import { BookingScreen } from '../screens/shared/BookingScreen'
import { BookingsScreen } from '../screens/shared/BookingsScreen'
import { DocumentFormScreen } from '../screens/shared/DocumentFormScreen'
import { DocumentScreen } from '../screens/shared/DocumentScreen'
import { DocumentsScreen } from '../screens/shared/DocumentsScreen'
import { IncidentFormScreen } from '../screens/shared/IncidentFormScreen'
import { IncidentScreen } from '../screens/shared/IncidentScreen'
import { IncidentsScreen } from '../screens/shared/IncidentsScreen'
import { InspectionFormScreen } from '../screens/shared/InspectionFormScreen'
import { InspectionScreen } from '../screens/shared/InspectionScreen'
import { InspectionsScreen } from '../screens/shared/InspectionsScreen'
import { InvoiceScreen } from '../screens/shared/InvoiceScreen'
import { InvoicesScreen } from '../screens/shared/InvoicesScreen'
import { ItemScreen } from '../screens/shared/ItemScreen'
import { NotificationsScreen } from '../screens/shared/NotificationsScreen'
import { PaymentsScreen } from '../screens/shared/PaymentsScreen'
import { ReceiptScreen } from '../screens/shared/ReceiptScreen'
import { RefundsScreen } from '../screens/shared/RefundsScreen'
import { SettingsScreen } from '../screens/shared/SettingsScreen'
import { UploadsScreen } from '../screens/shared/UploadsScreen'

/** `user` is anyone who is signed in, on a route without a business. `member` is either role. */
type Audience = 'signedOut' | 'user' | 'member' | 'manager' | 'client'

/** The component of each route, by who may open it. */
export const SCREENS: Partial<Record<RouteName, Partial<Record<Audience, ComponentType>>>> = {
  signIn: { signedOut: SignInScreen },
  signInCallback: { signedOut: SignInCallbackScreen },
  welcome: { user: WelcomeScreen },
  createBusiness: { user: CreateBusinessScreen },
  enterInvite: { user: EnterInviteScreen },
  invite: { user: EnterInviteScreen },

  incidents: { member: IncidentsScreen },
  newIncident: { member: IncidentFormScreen },
  incident: { member: IncidentScreen },
  inspections: { member: InspectionsScreen },
  newInspection: { member: InspectionFormScreen },
  inspection: { member: InspectionScreen },
  uploads: { member: UploadsScreen },

  home: { manager: DashboardScreen, client: HomeScreen },
  bookings: { member: BookingsScreen },
  newBooking: { member: BookingFormScreen },
  booking: { member: BookingScreen },
  pickupBooking: { manager: PickupScreen },
  returnBooking: { manager: ReturnScreen },
  editBooking: { manager: BookingFormScreen },
  swapItem: { manager: ItemSwapScreen },
  changeBooking: { client: BookingChangeScreen },

  availability: { manager: AvailabilityScreen },
  browse: { client: BrowseScreen },
  items: { manager: ItemsScreen },
  newItem: { manager: ItemFormScreen },
  item: { member: ItemScreen },
  newItemBlock: { manager: ItemBlockFormScreen },
  editItemBlock: { manager: ItemBlockFormScreen },
  editItem: { manager: ItemFormScreen },

  settings: { user: SettingsScreen },
  businessSettings: { manager: BusinessSettingsScreen },
  clients: { manager: ClientsScreen },
  newClient: { manager: ClientFormScreen },
  client: { manager: ClientScreen },
  editClient: { manager: ClientFormScreen },
  invites: { manager: InvitesScreen },
  newInvite: { manager: NewInviteScreen },

  invoices: { member: InvoicesScreen },
  invoice: { member: InvoiceScreen },
  payments: { member: PaymentsScreen },
  payment: { member: ReceiptScreen },
  refunds: { member: RefundsScreen },

  reports: { manager: ReportsScreen },
  revenueLines: { manager: RevenueLinesScreen },
  itemFigures: { manager: ItemFiguresScreen },
  rentals: { manager: RentalsScreen },

  services: { manager: ServicesScreen },
  newService: { manager: ServiceFormScreen },
  editService: { manager: ServiceFormScreen },

  onboarding: { client: OnboardingScreen },
  documents: { member: DocumentsScreen },
  newDocument: { member: DocumentFormScreen },
  document: { member: DocumentScreen },
  compliance: { manager: ComplianceScreen },
  search: { manager: SearchScreen },
  notifications: { member: NotificationsScreen },
}

export const isSignedOutRoute = (name: RouteName): boolean => SCREENS[name]?.signedOut !== undefined
