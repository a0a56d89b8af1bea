import { expect, test } from '@jest/globals'
import {
  createBooking,
  createClient,
  createConfirmedBooking,
  createDocument,
  createIssuedInvoice,
  createManager,
  createTestBusiness,
} from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()

test('each count equals its list, and a new business counts nothing of another', async () => {
  server.clock.setTime('2026-05-10T12:00:00Z')
  const business = await createTestBusiness(server)
  const { manager, client, item } = business
  await manager.updateItem({ itemId: item.id, body: { stockQuantity: 10 } })
  for (const date of ['2026-05-09', '2026-05-10', '2026-05-11']) {
    await createConfirmedBooking(business, { start: date, end: '2026-05-20' })
    const { id: bookingId } = await createConfirmedBooking(business, { start: '2026-05-01', end: date })
    await manager.startBooking({ bookingId })
    const invoice = await createIssuedInvoice(manager, { bookingId, dueDate: date })
    await client.createPayment({ body: { invoiceId: invoice.id, amount: 100, method: 'transfer' } })
    await client.createIncident({
      body: {
        bookingId,
        type: 'damage',
        occurredAt: server.clock.getTime(),
        description: 'Scratched the door',
        imageKeys: [],
      },
    })
  }
  const request = await createBooking(business, { start: '2026-05-10', end: '2026-05-11' })
  await client.requestBookingChange({ bookingId: request.id, body: { start: '2026-05-10', end: '2026-05-12' } })
  await createDocument(await createClient(server, manager, { onboarding: 'submitted' }))

  const includeTotal = true
  const cases = [
    ['pickupCount', 2, await manager.listBookings({ query: { due: 'pickup', includeTotal } })],
    ['returnCount', 2, await manager.listBookings({ query: { due: 'return', includeTotal } })],
    ['overdueInvoiceCount', 1, await manager.listInvoices({ query: { overdue: true, includeTotal } })],
    ['pendingDocumentCount', 1, await manager.listDocuments({ query: { status: 'pending', includeTotal } })],
    ['openIncidentCount', 3, await manager.listIncidents({ query: { status: 'open,reviewing', includeTotal } })],
    ['requestCount', 1, await manager.listBookings({ query: { status: 'requested', includeTotal } })],
    ['pendingChangeCount', 1, await manager.listBookings({ query: { hasPendingChange: true, includeTotal } })],
    [
      'submittedOnboardingCount',
      1,
      await manager.listMemberships({ query: { onboarding: 'submitted', includeTotal } }),
    ],
    [
      'pendingTransferCount',
      3,
      await manager.listPayments({ query: { status: 'pending', method: 'transfer', includeTotal } }),
    ],
  ] as const
  const dashboard = await manager.getDashboard({})
  const newDashboard = await (await createManager(server)).getDashboard({})

  for (const [name, expectedCount, { totalCount }] of cases) {
    expect([name, dashboard[name], totalCount, newDashboard[name]]).toEqual([name, expectedCount, expectedCount, 0])
  }
  expect(dashboard.setup).toEqual({ hasItem: true, hasClient: true, hasBooking: true, hasTransferInstructions: false })
  expect(Object.values(newDashboard.setup)).toEqual([false, false, false, false])
})
