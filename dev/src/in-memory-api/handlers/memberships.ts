import { ApiError, type ClientDocument, type Membership, type MembershipDetail } from '@rentlark/contract'
import {
  assertCurrentTerms,
  assertIdentityUnlocked,
  assertOnboardingComplete,
  assessEligibility,
  calculateBalance,
  getNextStatus,
  getOnboardingAfterEdit,
  ONBOARDING_TRANSITIONS,
  type OnboardingAction,
} from '@rentlark/domain'
import type { Handlers, MemberContext } from '../handler'
import { createPage, getRecord, insertRecord, isCurrent, listRecords } from '../records'

export const insertMembership = (
  context: Pick<MemberContext, 'store' | 'business' | 'now'>,
  fields: Pick<Membership, 'name'> & Partial<Membership>,
): Membership =>
  insertRecord(context, 'memberships', {
    userId: null,
    role: 'client',
    email: null,
    phone: null,
    legalName: null,
    dateOfBirth: null,
    address: null,
    taxId: null,
    onboarding: 'invited',
    rejectionReason: null,
    termsVersion: null,
    termsAcceptedAt: null,
    joinedAt: context.now,
    archivedAt: null,
    ...fields,
  })

export const listClientDocuments = ({ store }: MemberContext, clientId: string): ClientDocument[] =>
  store.documents.filter((document) => document.clientId === clientId)

export const getMembershipDetail = (context: MemberContext, membershipId: string): MembershipDetail => {
  const member = getRecord(context, 'memberships', membershipId)
  const invoices = context.store.invoices.filter(
    ({ clientId, status }) => clientId === membershipId && status !== 'draft',
  )
  return {
    ...member,
    balance: invoices.reduce((sum, invoice) => sum + calculateBalance(invoice), 0),
    eligibility: assessEligibility(
      { ...member, documents: listClientDocuments(context, membershipId) },
      context.business.requiredDocTypes,
      context.today,
    ),
  }
}

export const assertClientEligible = (context: MemberContext, clientId: string): void => {
  const { eligibility } = getMembershipDetail(context, clientId)
  if (!eligibility.isEligible) {
    throw new ApiError('client_not_eligible', `clientId ${clientId} may not book`, { eligibility })
  }
}

const saveMembership = (
  context: MemberContext,
  membershipId: string,
  fields: Partial<Membership>,
  action?: OnboardingAction,
): MembershipDetail => {
  const member = Object.assign(getRecord(context, 'memberships', membershipId), fields)
  member.onboarding = action
    ? getNextStatus(ONBOARDING_TRANSITIONS, member.onboarding, action)
    : getOnboardingAfterEdit(member.onboarding, fields)
  return getMembershipDetail(context, membershipId)
}

export const membershipHandlers: Handlers = {
  listMemberships: (context, { query }) =>
    createPage(
      listRecords(context, 'memberships')
        .filter(isCurrent)
        .map(({ id }) => getMembershipDetail(context, id)),
      query,
    ),
  createMembership: (context, { body }) => saveMembership(context, insertMembership(context, body).id, body),
  getMembership: (context, { membershipId }) => getMembershipDetail(context, membershipId),
  updateMembership: (context, { membershipId, body }) => {
    if (context.membership.role === 'client') {
      assertIdentityUnlocked(getRecord(context, 'memberships', membershipId), body)
    }
    return saveMembership(context, membershipId, body)
  },
  submitOnboarding: (context, { membershipId, body }) => {
    const client = saveMembership(
      context,
      membershipId,
      { ...body, termsAcceptedAt: context.now, rejectionReason: null },
      'submit',
    )
    assertCurrentTerms(body.termsVersion, context.business.termsVersion)
    assertOnboardingComplete(client, client.eligibility.missingDocuments)
    return client
  },
  approveOnboarding: (context, { membershipId }) =>
    saveMembership(context, membershipId, { rejectionReason: null }, 'approve'),
  rejectOnboarding: (context, { membershipId, body }) =>
    saveMembership(context, membershipId, { rejectionReason: body.reason }, 'reject'),
}
