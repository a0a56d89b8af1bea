import { loadMember, signInUser, type TestMember } from '../testing'
import type { ClientRole, DemoPerson } from './definition'
import { renderDocumentPhoto } from './pictures'
import { getRelativeDate, uploadPhoto, type Seeder } from './seeder'

/** Days from today until each approved client's documents expire. */
const EXPIRY_OFFSETS = { regular: 900, overdue: 400, expiring: 6, expired: -3, requesting: 1200 } satisfies Partial<
  Record<ClientRole, number>
>

export type ApprovedClients = Record<keyof typeof EXPIRY_OFFSETS, TestMember>

const getClientIndex = ({ definition }: Seeder, role: ClientRole): number =>
  Object.keys(definition.clients).indexOf(role)

const getContact = (seeder: Seeder, role: ClientRole): DemoPerson & { phone: string } => ({
  ...seeder.definition.clients[role],
  phone: `${seeder.definition.phonePrefix}${11 + 7 * getClientIndex(seeder, role)}`,
})

/** Takes a client from the invite to a submitted onboarding. */
const submitApplication = async (seeder: Seeder, role: ClientRole, expiryOffset: number): Promise<TestMember> => {
  const { server, manager, definition } = seeder
  const contact = getContact(seeder, role)
  const index = getClientIndex(seeder, role)
  const { code } = await manager.createInvite({ body: contact })
  const account = await signInUser(server, { email: contact.email, displayName: contact.name })
  const client = await loadMember(account, (await account.redeemInvite({ body: { code } })).businessId)
  const { membershipId, business } = client
  await client.updateMembership({
    membershipId,
    body: {
      legalName: contact.name,
      dateOfBirth: `${1991 - 4 * index}-0${index + 2}-1${index}`,
      address: `${12 + 9 * index} ${definition.clientStreet}`,
    },
  })
  for (const type of business.requiredDocTypes) {
    const expiry = getRelativeDate(seeder, expiryOffset)
    const imageKeys = [await uploadPhoto(client, renderDocumentPhoto(type, contact.name, expiry))]
    await client.createDocument({ body: { clientId: membershipId, type, expiry, imageKeys } })
  }
  await client.submitOnboarding({ membershipId, body: { termsVersion: business.termsVersion } })
  return client
}

export const seedApprovedClients = async (seeder: Seeder): Promise<ApprovedClients> => {
  const entries = Object.entries(EXPIRY_OFFSETS).map(async ([role, expiryOffset]) => {
    const client = await submitApplication(seeder, role as ClientRole, expiryOffset)
    for (const { id: documentId } of (await client.listDocuments()).data) {
      await seeder.manager.approveDocument({ documentId })
    }
    await seeder.manager.approveOnboarding({ membershipId: client.membershipId })
    return [role, client]
  })
  return Object.fromEntries(await Promise.all(entries)) as ApprovedClients
}

/** Adds an onboarding to review, a client with no account, and an open invite. */
export const seedNewClients = async (seeder: Seeder): Promise<void> => {
  await submitApplication(seeder, 'applicant', 1500)
  await seeder.manager.createMembership({ body: getContact(seeder, 'walkIn') })
  await seeder.manager.createInvite({ body: getContact(seeder, 'invited') })
}
