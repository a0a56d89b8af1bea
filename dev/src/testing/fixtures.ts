import { getSingleRow } from '@rentlark/backend/errors'
import { memberships } from '@rentlark/backend/models/memberships.model'
import type { RunningServer } from '@rentlark/backend/server'
import type { Booking, EndpointInput, InvoiceDetail, Item, Membership } from '@rentlark/contract'
import { createManager, loadMember, signInUser, type TestMember, type TestProfile } from './test-users'

type ClientFields = Partial<Pick<Membership, 'name' | 'phone' | 'onboarding'>> & Omit<TestProfile, 'displayName'>

/** Adds a signed-in client to the manager's business, without an invite. The default onboarding state is approved. */
export const createClient = async (
  server: RunningServer,
  { business }: TestMember,
  { name = 'Carl Client', phone = '+1 202 555 0143', onboarding = 'approved', ...profile }: ClientFields = {},
): Promise<TestMember> => {
  const account = await signInUser(server, { ...profile, displayName: name })
  const { db, now } = server.createContext()
  const { businessId } = getSingleRow(
    await db
      .insert(memberships)
      .values({
        businessId: business.id,
        userId: account.user.id,
        role: 'client',
        name,
        email: account.user.email,
        phone,
        onboarding,
        joinedAt: now,
      })
      .returning(),
  )
  return loadMember(account, businessId)
}

export const createItem = (
  manager: TestMember,
  fields: Partial<EndpointInput<'createItem', 'body'>> = {},
): Promise<Item> => manager.createItem({ body: { name: 'Transit van', category: 'Vans', dailyRate: 5000, ...fields } })

export interface TestBusiness {
  manager: TestMember
  client: TestMember
  item: Item
}

/** Creates a business with one approved client and one item at 50.00 a day. */
export const createTestBusiness = async (
  server: RunningServer,
  fields?: Parameters<typeof createManager>[1],
): Promise<TestBusiness> => {
  const manager = await createManager(server, fields)
  const [client, item] = await Promise.all([createClient(server, manager), createItem(manager)])
  return { manager, client, item }
}

type BookingFields = Partial<EndpointInput<'createBooking', 'body'>>

/** Creates a requested booking, by default of 3 days. */
export const createBooking = ({ manager, client, item }: TestBusiness, fields: BookingFields = {}): Promise<Booking> =>
  manager.createBooking({
    body: {
      clientId: client.membershipId,
      items: [{ itemId: item.id }],
      start: '2131-03-01',
      end: '2131-03-04',
      ...fields,
    },
  })

export const createConfirmedBooking = (business: TestBusiness, fields: BookingFields = {}): Promise<Booking> =>
  createBooking(business, { ...fields, confirm: true })

export const createIssuedInvoice = async (
  manager: TestMember,
  body: EndpointInput<'createInvoice', 'body'>,
): Promise<InvoiceDetail> => manager.issueInvoice({ invoiceId: (await manager.createInvoice({ body })).id })

export interface InvoicedBusiness extends TestBusiness {
  bookingId: string
  invoiceId: string
  invoice: InvoiceDetail
}

/** Creates a business with a one-day booking and its issued invoice of `total`. */
export const createInvoicedBusiness = async (
  server: RunningServer,
  total = 18_000,
  fields?: Parameters<typeof createManager>[1],
): Promise<InvoicedBusiness> => {
  const business = await createTestBusiness(server, fields)
  const item = await createItem(business.manager, { dailyRate: total })
  const { id: bookingId } = await createBooking({ ...business, item }, { end: '2131-03-02' })
  const invoice = await createIssuedInvoice(business.manager, { bookingId })
  return { ...business, bookingId, invoice, invoiceId: invoice.id }
}
