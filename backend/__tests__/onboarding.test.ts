import { expect, test } from '@jest/globals'
import { createClient, createManager, type TestMember } from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()
const profile = { legalName: 'Carl C. Client', dateOfBirth: '1990-02-03', address: '1 Quay Road' }

const createInvitedClient = async (fields?: Parameters<typeof createManager>[1]) => {
  const manager = await createManager(server, fields)
  const client = await createClient(server, manager, { onboarding: 'invited' })
  const { membershipId } = client
  return {
    manager,
    client,
    membershipId,
    saveProfile: () => client.updateMembership({ membershipId, body: profile }),
    submitOnboarding: (termsVersion = 1) => client.submitOnboarding({ membershipId, body: { termsVersion } }),
  }
}

const listNewestNotificationTypes = async (member: TestMember) =>
  (await member.listNotifications()).data.map(({ type }) => type)

test('moves through submission, rejection, resubmission and approval, and notifies the other side', async () => {
  const { manager, client, membershipId, saveProfile, submitOnboarding } = await createInvitedClient()

  expect(await saveProfile()).toMatchObject({ onboarding: 'in_progress' })
  expect(await submitOnboarding()).toMatchObject({
    onboarding: 'submitted',
    termsVersion: 1,
    termsAcceptedAt: expect.any(Number),
  })
  await expect(submitOnboarding()).rejects.toMatchObject({ status: 409, code: 'invalid_transition' })
  await manager.rejectOnboarding({ membershipId, body: { reason: 'The postcode is missing' } })
  expect(await saveProfile()).toMatchObject({ onboarding: 'rejected', rejectionReason: 'The postcode is missing' })
  expect(await submitOnboarding()).toMatchObject({ onboarding: 'submitted', rejectionReason: null })
  await manager.approveOnboarding({ membershipId })
  expect(await manager.approveOnboarding({ membershipId })).toMatchObject({
    onboarding: 'approved',
    eligibility: { isEligible: true },
  })

  expect(await listNewestNotificationTypes(manager)).toEqual(['onboarding_submitted', 'onboarding_submitted'])
  expect(await listNewestNotificationTypes(client)).toEqual(['onboarding_approved', 'onboarding_rejected'])
})

test('names what a submission lacks', async () => {
  const { manager, saveProfile, submitOnboarding } = await createInvitedClient({ industryAddon: 'vehicles' })

  await expect(submitOnboarding()).rejects.toMatchObject({ status: 409, details: { reason: 'profile_incomplete' } })
  await saveProfile()
  await expect(submitOnboarding()).rejects.toMatchObject({ status: 409, details: { reason: 'documents_missing' } })
  await manager.updateBusiness({ body: { requiredDocTypes: [], terms: 'No smoking.' } })
  await expect(submitOnboarding()).rejects.toMatchObject({ status: 409, details: { reason: 'terms_outdated' } })
  expect(await submitOnboarding(2)).toMatchObject({ onboarding: 'submitted', termsVersion: 2 })
})

test('approves an empty profile, and still requires the documents for a booking', async () => {
  const { manager, membershipId } = await createInvitedClient({ industryAddon: 'vehicles' })

  expect((await manager.approveOnboarding({ membershipId })).eligibility).toEqual({
    isEligible: false,
    isOnboardingApproved: true,
    missingDocuments: [{ type: 'driving_licence', state: 'missing' }],
  })
})

test("refuses a decision on a manager's membership", async () => {
  const manager = await createManager(server)

  await expect(
    manager.rejectOnboarding({ membershipId: manager.membershipId, body: { reason: 'No' } }),
  ).rejects.toMatchObject({ status: 409 })
})

test('keeps the accepted text after the terms change, until the client accepts the new version', async () => {
  const { manager, client, membershipId, saveProfile, submitOnboarding } = await createInvitedClient()
  await expect(manager.getAcceptedTerms({ membershipId })).rejects.toMatchObject({ status: 404 })
  await manager.updateBusiness({ body: { terms: 'No smoking.' } })
  await saveProfile()
  await submitOnboarding(2)

  await manager.updateBusiness({ body: { terms: 'No smoking, no pets.' } })

  expect(await manager.getAcceptedTerms({ membershipId })).toMatchObject({ version: 2, text: 'No smoking.' })
  const { termsAcceptedAt, onboarding } = await client.acceptTerms({ membershipId, body: { termsVersion: 3 } })
  await client.acceptTerms({ membershipId, body: { termsVersion: 3 } })
  expect(onboarding).toBe('submitted')
  expect(await client.getAcceptedTerms({ membershipId })).toEqual({
    version: 3,
    text: 'No smoking, no pets.',
    acceptedAt: termsAcceptedAt,
  })
})
