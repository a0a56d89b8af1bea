import type { EndpointInput } from '@rentlark/contract'
import {
  createBooking,
  createIssuedInvoice,
  createItem,
  createTestBusiness,
  type TestMember,
  type TestServer,
} from '@rentlark/dev/testing'

/** Creates a business with a one-day booking and its issued invoice of `total`. */
export const createInvoicedBusiness = async (
  server: TestServer,
  total = 18_000,
  fields?: Partial<EndpointInput<'createBusiness', 'body'>>,
) => {
  const business = await createTestBusiness(server, fields)
  const item = await createItem(business.manager, { dailyRate: total })
  const { id: bookingId } = await createBooking({ ...business, item }, { end: '2131-03-02' })
  const invoice = await createIssuedInvoice(business.manager, { bookingId })
  return { ...business, bookingId, invoice, invoiceId: invoice.id }
}

export const recordCash = (manager: TestMember, invoiceId: string, amount: number) =>
  manager.createPayment({ body: { invoiceId, amount, method: 'cash' } })

/** Returns "ok" or the error code of each request, sorted. */
export const listOutcomes = async (requests: Promise<unknown>[]) =>
  (await Promise.allSettled(requests))
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code))
    .sort()

export const listNotificationTypes = async (member: TestMember) =>
  (await member.listNotifications({ query: {} })).data
    .map(({ type }) => type)
    .filter((type) => /^(invoice|payment)_/.test(type))
    .sort()
