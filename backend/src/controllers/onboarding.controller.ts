import { ApiError, type MembershipDetail } from '@rentlark/contract'
import { assertCurrentTerms, assertOnboardingComplete, getNextStatus, ONBOARDING_TRANSITIONS } from '@rentlark/domain'
import type { BusinessContext } from '../context'
import type { Handler } from '../routes/handler'
import { loadTermsText } from '../services/businesses.service'
import { loadEligibility } from '../services/eligibility.service'
import { loadMembership, lockMembership, saveMembership } from '../services/memberships.service'
import { enqueueNotification } from '../services/notifications.service'

const DECISION_OUTCOMES = { approve: 'approved', reject: 'rejected' } as const

const decideOnboarding = async (
  context: BusinessContext,
  membershipId: string,
  decision: keyof typeof DECISION_OUTCOMES,
  reason?: string,
): Promise<MembershipDetail> => {
  const client = await lockMembership(context, membershipId)
  if (client.role !== 'client') {
    throw new ApiError('invalid_transition', `membershipId ${membershipId} is a manager, who has no onboarding`)
  }
  const outcome = DECISION_OUTCOMES[decision]
  const onboarding = getNextStatus(ONBOARDING_TRANSITIONS, client.onboarding, decision)
  if (onboarding !== client.onboarding) {
    await enqueueNotification(context, {
      recipient: { clientId: client.id },
      type: `onboarding_${outcome}`,
      recordId: client.id,
      params: { clientName: client.name, reason },
    })
  }
  await saveMembership(context, client, { onboarding, rejectionReason: reason ?? null }, outcome)
  return loadMembership(context, client.id)
}

/** Accepts the current terms, and hands a complete onboarding to the managers for review. */
export const submitOnboarding: Handler<'submitOnboarding'> = async (context, { params, body: { termsVersion } }) => {
  const client = await lockMembership(context, params.membershipId)
  const onboarding = getNextStatus(ONBOARDING_TRANSITIONS, client.onboarding, 'submit')
  const eligibility = await loadEligibility(context, client.id)
  assertCurrentTerms(termsVersion, context.business.termsVersion)
  assertOnboardingComplete(client, eligibility.missingDocuments)
  const update = { onboarding, rejectionReason: null, termsVersion, termsAcceptedAt: context.now }
  await saveMembership(context, client, update, 'submitted')
  await enqueueNotification(context, {
    recipient: 'managers',
    type: 'onboarding_submitted',
    recordId: client.id,
    params: { clientName: client.name },
  })
  return loadMembership(context, client.id)
}

export const approveOnboarding: Handler<'approveOnboarding'> = (context, { params }) =>
  decideOnboarding(context, params.membershipId, 'approve')

export const rejectOnboarding: Handler<'rejectOnboarding'> = (context, { params, body }) =>
  decideOnboarding(context, params.membershipId, 'reject', body.reason)

/** A repeat keeps the time of the first acceptance. */
export const acceptTerms: Handler<'acceptTerms'> = async (context, { params, body: { termsVersion } }) => {
  const client = await lockMembership(context, params.membershipId)
  assertCurrentTerms(termsVersion, context.business.termsVersion)
  const termsAcceptedAt = client.termsVersion === termsVersion ? client.termsAcceptedAt : context.now
  await saveMembership(context, client, { termsVersion, termsAcceptedAt }, 'terms_accepted')
  return loadMembership(context, client.id)
}

export const getAcceptedTerms: Handler<'getAcceptedTerms'> = async (context, { params: { membershipId } }) => {
  const { termsVersion: version, termsAcceptedAt: acceptedAt } = await loadMembership(context, membershipId)
  if (version === null || acceptedAt === null) {
    throw new ApiError('not_found', `membershipId ${membershipId} has not accepted any terms`)
  }
  return { version, acceptedAt, text: await loadTermsText(context, version) }
}
