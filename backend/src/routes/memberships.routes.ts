import * as controller from '../controllers/memberships.controller'
import * as onboardingController from '../controllers/onboarding.controller'
import { bindEndpoint } from './bind-endpoint'

export const membershipRoutes = [
  bindEndpoint('listMemberships', controller.listMemberships),
  bindEndpoint('createMembership', controller.createMembership),
  bindEndpoint('getMembership', controller.getMembership),
  bindEndpoint('updateMembership', controller.updateMembership),
  bindEndpoint('deleteMembership', controller.deleteMembership),
  bindEndpoint('submitOnboarding', onboardingController.submitOnboarding),
  bindEndpoint('approveOnboarding', onboardingController.approveOnboarding),
  bindEndpoint('rejectOnboarding', onboardingController.rejectOnboarding),
  bindEndpoint('acceptTerms', onboardingController.acceptTerms),
  bindEndpoint('getAcceptedTerms', onboardingController.getAcceptedTerms),
]
