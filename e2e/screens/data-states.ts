import { DEMO_BUSINESSES, loadDemoData, type DemoBusiness } from '@rentlark/dev/demo'
import {
  createClient,
  createDocument,
  createManager,
  loadMember,
  signInUser,
  type TestMember,
  type TestServer,
  type TestUser,
} from '@rentlark/dev/testing'
import { LONG_BUSINESS } from './long-business'
import { findRecordIds, type RecordIds } from './records'

/** `guest` is signed out, `newUser` has no business, and `applicant` is a client who has yet to submit onboarding. */
export const VIEWERS = ['guest', 'newUser', 'applicant', 'client', 'manager'] as const

export type Viewer = (typeof VIEWERS)[number]

/** The business of each data state. `demo` is the van hire firm. */
const BUSINESSES = {
  empty: null,
  demo: DEMO_BUSINESSES.vehicles,
  long: LONG_BUSINESS,
  events: DEMO_BUSINESSES.events,
  property: DEMO_BUSINESSES.property,
  equipment: DEMO_BUSINESSES.equipment,
}

export type DataStateName = keyof typeof BUSINESSES

export const DATA_STATE_NAMES = Object.keys(BUSINESSES) as DataStateName[]

export interface DataState {
  name: DataStateName
  users: { guest: null; newUser: TestUser } & Record<'applicant' | 'client' | 'manager', TestMember>
  records: RecordIds
}

interface Members {
  manager: TestMember
  client: TestMember
}

/** The client has a business of their own, so that the manager's client list is empty too. */
const createEmptyBusinesses = async (server: TestServer): Promise<Members> => {
  const fields = { industryAddon: 'vehicles' } as const
  return {
    manager: await createManager(server, fields),
    client: await createClient(server, await createManager(server, fields)),
  }
}

/** Adds a draft invoice and a refund, which the demo data leaves for its user to make. */
const addRemainingRecords = async (manager: TestMember): Promise<void> => {
  const [booking] = (await manager.listBookings({ query: { status: 'confirmed' } })).data
  await manager.createInvoice({ body: { bookingId: booking!.id } })
  for (const { id: invoiceId } of (await manager.listInvoices({ query: { refundDue: true } })).data) {
    const [payment] = (await manager.listPayments({ query: { invoiceId } })).data
    await manager.createRefund({ body: { paymentId: payment!.id, amount: Math.round(payment!.amount / 10) } })
  }
}

const loadBusiness = async (server: TestServer, definition: DemoBusiness): Promise<Members> => {
  await loadDemoData(server, server.clock, [definition])
  const signInMember = async (email: string): Promise<TestMember> => {
    const account = await signInUser(server, { email })
    const { memberships } = await account.getAccount()
    return loadMember(
      account,
      memberships.find(({ businessName }) => businessName === definition.details.name)!.businessId,
    )
  }
  const manager = await signInMember(definition.manager.email)
  await addRemainingRecords(manager)
  return { manager, client: await signInMember(definition.clients.regular.email) }
}

/** Adds a client to the business of `member`, with enough done that each onboarding step opens. */
const createApplicant = async (server: TestServer, member: TestMember): Promise<TestMember> => {
  const applicant = await createClient(server, member, { name: 'Casey Novak', onboarding: 'in_progress' })
  await applicant.updateMembership({
    membershipId: applicant.membershipId,
    body: { legalName: 'Casey Novak', dateOfBirth: '1990-04-12', address: '12 Quay Street, Bristol' },
  })
  for (const type of applicant.business.requiredDocTypes) {
    await createDocument(applicant, { type })
  }
  return applicant
}

/** Creates the business of a data state on `server`, and signs each viewer in. Load a state once per server. */
export const loadDataState = async (server: TestServer, name: DataStateName): Promise<DataState> => {
  const definition = BUSINESSES[name]
  const { manager, client } = await (definition ? loadBusiness(server, definition) : createEmptyBusinesses(server))
  return {
    name,
    records: await findRecordIds(manager, client),
    users: {
      guest: null,
      newUser: await signInUser(server, { displayName: 'Robin Newman' }),
      applicant: await createApplicant(server, client),
      client,
      manager,
    },
  }
}
