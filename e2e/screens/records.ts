import type { TestMember } from '@rentlark/dev/testing'

type RecordFinder = (manager: TestMember, client: TestMember) => Promise<string | undefined>

const getFirstId = async (page: Promise<{ data: { id: string }[] }>): Promise<string | undefined> =>
  (await page).data[0]?.id

/** A record that `client` finds is open to both roles. */
const RECORD_FINDERS = {
  activeBooking: (_manager, client) => getFirstId(client.listBookings({ query: { status: 'active' } })),
  confirmedBooking: (_manager, client) => getFirstId(client.listBookings({ query: { status: 'confirmed' } })),
  completedBooking: (_manager, client) => getFirstId(client.listBookings({ query: { status: 'completed' } })),
  requestedBooking: (manager) => getFirstId(manager.listBookings({ query: { status: 'requested' } })),
  pickupBooking: (manager) => getFirstId(manager.listBookings({ query: { status: 'confirmed', sort: 'start' } })),
  changedBooking: async (manager) =>
    (await manager.listBookings({ query: { status: 'confirmed' } })).data.find(({ pendingChange }) => pendingChange)
      ?.id,
  item: async (manager, client) =>
    (await client.listBookings({ query: { status: 'active' } })).data[0]?.itemId ?? getFirstId(manager.listItems()),
  itemBlock: (manager) => getFirstId(manager.listItemBlocks()),
  service: (manager) => getFirstId(manager.listServices()),
  client: (manager, client) => getFirstId(manager.listMemberships({ query: { search: client.user.email } })),
  submittedClient: (manager) => getFirstId(manager.listMemberships({ query: { onboarding: 'submitted' } })),
  inviteCode: async (manager) => (await manager.listInvites({ query: { status: 'open' } })).data[0]?.code,
  issuedInvoice: (_manager, client) => getFirstId(client.listInvoices({ query: { status: 'issued' } })),
  draftInvoice: (manager) => getFirstId(manager.listInvoices({ query: { status: 'draft' } })),
  creditNote: (manager) => getFirstId(manager.listInvoices({ query: { kind: 'credit_note' } })),
  payment: (_manager, client) => getFirstId(client.listPayments()),
  document: (_manager, client) => getFirstId(client.listDocuments()),
  pendingDocument: (manager) => getFirstId(manager.listDocuments({ query: { status: 'pending' } })),
  incident: (_manager, client) => getFirstId(client.listIncidents()),
  inspection: (_manager, client) => getFirstId(client.listInspections()),
} satisfies Record<string, RecordFinder>

export type RecordName = keyof typeof RECORD_FINDERS

export type RecordIds = Partial<Record<RecordName, string>>

export const findRecordIds = async (manager: TestMember, client: TestMember): Promise<RecordIds> =>
  Object.fromEntries(
    await Promise.all(
      Object.entries<RecordFinder>(RECORD_FINDERS).map(async ([name, findId]) => [name, await findId(manager, client)]),
    ),
  )
