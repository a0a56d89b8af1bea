import type { RouteName } from '@rentlark/contract'
import type { ComponentType } from 'react'
import { CreateBusinessScreen } from '../screens/auth/CreateBusinessScreen'
import { EnterInviteScreen } from '../screens/auth/EnterInviteScreen'
import { SignInCallbackScreen } from '../screens/auth/SignInCallbackScreen'
import { SignInScreen } from '../screens/auth/SignInScreen'
import { WelcomeScreen } from '../screens/auth/WelcomeScreen'
import { OnboardingScreen } from '../screens/client/OnboardingScreen'
import { ComplianceScreen } from '../screens/manager/ComplianceScreen'
import { ServiceFormScreen } from '../screens/manager/ServiceFormScreen'
import { ServicesScreen } from '../screens/manager/ServicesScreen'
import { DocumentFormScreen } from '../screens/shared/DocumentFormScreen'
import { DocumentScreen } from '../screens/shared/DocumentScreen'
import { DocumentsScreen } from '../screens/shared/DocumentsScreen'
import { IncidentScreen } from '../screens/shared/IncidentScreen'
import { IncidentFormScreen } from '../screens/shared/IncidentFormScreen'
import { IncidentsScreen } from '../screens/shared/IncidentsScreen'
import { InspectionScreen } from '../screens/shared/InspectionScreen'
import { InspectionFormScreen } from '../screens/shared/InspectionFormScreen'
import { InspectionsScreen } from '../screens/shared/InspectionsScreen'
import { NotificationsScreen } from '../screens/shared/NotificationsScreen'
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

  services: { manager: ServicesScreen },
  newService: { manager: ServiceFormScreen },
  editService: { manager: ServiceFormScreen },

  onboarding: { client: OnboardingScreen },
  documents: { member: DocumentsScreen },
  newDocument: { member: DocumentFormScreen },
  document: { member: DocumentScreen },
  compliance: { manager: ComplianceScreen },
  notifications: { member: NotificationsScreen },
}

export const isSignedOutRoute = (name: RouteName): boolean => SCREENS[name]?.signedOut !== undefined
