import { createManager, createTestEmail } from '@rentlark/dev/testing'
import { takeEmailCode } from '../email-codes'
import { createInvite } from '../members'
import type { Samples } from './sample'

export const PUBLIC_SAMPLES: Samples = {
  getHealth: () => ({}),
  getServerInfo: () => ({}),
  getOpenApiDocument: () => ({}),
  requestEmailCode: () => ({ body: { email: createTestEmail() } }),
  createSession: async ({ server, client }) => {
    const email = createTestEmail()
    await client.requestEmailCode({ body: { email } })
    return { body: { grantType: 'email_code', email, code: await takeEmailCode(server, email), language: 'de' } }
  },
  getCalendar: async ({ manager, getBookingId }) => {
    await getBookingId()
    const { url } = await manager.createCalendarFeed({ body: { name: 'Bookings' } })
    return { feedToken: url!.split('/').at(-2)! }
  },
}

/** The caller is the scenario's client. */
export const USER_SAMPLES: Samples = {
  getAccount: () => ({}),
  updateAccount: () => ({ body: { displayName: 'Carla', phone: '555 0100' } }),
  deleteAccount: () => ({}),
  deleteSession: () => ({}),
  createBusiness: () => ({ body: { name: 'Quay Hire', currency: 'EUR', timeZone: 'Europe/Berlin' } }),
  redeemInvite: async ({ server }) => ({ body: { code: (await createInvite(await createManager(server))).code } }),
  getMedia: async ({ client, getDocumentId }) => ({
    key: (await client.getDocument({ documentId: await getDocumentId() })).imageKeys[0]!,
  }),
}
