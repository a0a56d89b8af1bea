import { beforeEach, expect, test } from '@jest/globals'
import {
  createBooking,
  createClient,
  createConfirmedBooking,
  createIssuedInvoice,
  createItem,
  createTestBusiness,
  type TestBusiness,
} from '@rentlark/dev/testing'
import { eq } from 'drizzle-orm'
import { auditEvents } from '../src/models/audit.model'
import { listNotificationTypes } from './support/notifications'
import { setUpServer } from './support/server'

const server = setUpServer()
const DATES = { start: '2026-05-10', end: '2026-05-13' }

let business: TestBusiness
let manager: TestBusiness['manager']

beforeEach(async () => {
  server.clock.setTime('2026-05-10T12:00:00Z')
  business = await createTestBusiness(server)
  manager = business.manager
})

test('keeps names, rates and deposit after the catalogue changes, also through an edit', async () => {
  const itemId = business.item.id
  const { id: serviceId } = await manager.createService({ body: { name: 'Delivery', price: 0, per: 'booking' } })
  const { id: bookingId } = await createBooking(business, { ...DATES, services: [{ serviceId }] })
  await manager.updateItem({ itemId, body: { name: 'Luton van', dailyRate: 7000, deposit: 900 } })
  await manager.updateService({ serviceId, body: { price: 2500, per: 'day' } })
  expect(await manager.getBooking({ bookingId })).toMatchObject({ subtotal: 15000 })

  await manager.updateBooking({
    bookingId,
    body: { end: '2026-05-14', items: [{ itemId }], services: [{ serviceId, qty: 2 }] },
  })

  expect(await manager.getBooking({ bookingId })).toMatchObject({
    itemName: 'Transit van',
    subtotal: 20000,
    deposit: 0,
    services: [{ qty: 2, price: 0, per: 'booking' }],
  })
})

test('bills only the difference after an item is removed and the booking is extended', async () => {
  const trailer = await createItem(manager, { name: 'Trailer', dailyRate: 1000 })
  const van = { itemId: business.item.id }
  const { id: bookingId } = await createConfirmedBooking(business, { ...DATES, items: [{ itemId: trailer.id }, van] })
  await createIssuedInvoice(manager, { bookingId })

  await manager.updateBooking({ bookingId, body: { end: '2026-05-14', items: [van] } })

  expect(await createIssuedInvoice(manager, { bookingId })).toMatchObject({
    total: 2000,
    lines: [
      { label: 'Transit van', amount: 5000 },
      { label: 'Trailer', amount: -3000 },
    ],
  })
  expect(await createConfirmedBooking({ ...business, item: trailer }, DATES)).toMatchObject({ status: 'confirmed' })
})

test('refuses added days or units that overlap, and leaves the booking unchanged', async () => {
  const { id: bookingId } = await createConfirmedBooking(business, DATES)
  await createConfirmedBooking(business, { start: '2026-05-14', end: '2026-05-16' })

  for (const body of [{ end: '2026-05-15' }, { items: [{ itemId: business.item.id, qty: 2 }] }]) {
    await expect(manager.updateBooking({ bookingId, body })).rejects.toMatchObject({ code: 'booking_conflict' })
  }
  expect(await manager.getBooking({ bookingId })).toMatchObject({ ...DATES, subtotal: 15000, items: [{ qty: 1 }] })
  expect(await manager.updateBooking({ bookingId, body: { end: '2026-05-14' } })).toMatchObject({ subtotal: 20000 })
})

test('refuses an end before the stored start, and an added item in maintenance', async () => {
  const { id: bookingId } = await createBooking(business, DATES)
  const { id: itemId } = await createItem(manager, { status: 'maintenance' })

  await expect(manager.updateBooking({ bookingId, body: { end: '2026-05-09' } })).rejects.toMatchObject({
    details: { issues: [{ path: 'end', code: 'end_before_start' }] },
  })
  await expect(manager.updateBooking({ bookingId, body: { itemId } })).rejects.toMatchObject({
    code: 'item_unavailable',
  })
})

test('applies concurrent edits one after the other', async () => {
  const { id: bookingId } = await createBooking(business, DATES)
  const { id: serviceId } = await manager.createService({ body: { name: 'Cover', price: 1000, per: 'day' } })
  const edits = [
    { services: [{ serviceId }] },
    { items: [{ itemId: business.item.id, qty: 2 }] },
    { end: '2026-05-15' },
  ]

  await Promise.all(edits.map((body) => manager.updateBooking({ bookingId, body })))

  expect(await manager.getBooking({ bookingId })).toMatchObject({ subtotal: 55000, unbilledAmount: 55000 })
})

test('fixes start once active, and allows only notes and an earlier end once completed', async () => {
  const { id: bookingId } = await createConfirmedBooking(business, DATES)
  await manager.startBooking({ bookingId })
  await expect(manager.updateBooking({ bookingId, body: { start: '2026-05-11' } })).rejects.toMatchObject({
    code: 'invalid_transition',
    details: { reason: 'start_fixed' },
  })
  await manager.completeBooking({ bookingId })

  await expect(manager.updateBooking({ bookingId, body: { end: '2026-05-14' } })).rejects.toMatchObject({
    code: 'invalid_transition',
  })
  expect(await manager.updateBooking({ bookingId, body: { end: '2026-05-11', notes: 'Back early' } })).toMatchObject({
    subtotal: 5000,
    notes: 'Back early',
  })
})

test('moves only a request without an invoice to another client', async () => {
  const otherClient = await createClient(server, manager, { name: 'Olga Other' })
  const body = { clientId: otherClient.membershipId }
  const request = await createBooking(business)
  const invoiced = await createBooking(business)
  await manager.createInvoice({ body: { bookingId: invoiced.id } })

  await manager.updateBooking({ bookingId: request.id, body })

  expect((await otherClient.listBookings({ query: { search: 'olga' } })).data).toMatchObject([{ id: request.id }])
  for (const { id: bookingId } of [invoiced, await createConfirmedBooking(business)]) {
    await expect(manager.updateBooking({ bookingId, body })).rejects.toMatchObject({
      details: { reason: 'client_fixed' },
    })
  }
})

test('audits each real edit, and notifies the client only when the terms change', async () => {
  const { id: bookingId, itemId } = await createBooking(business, DATES)

  for (const body of [{ ...DATES, itemId }, { internalNotes: 'Call first' }, { end: '2026-05-14' }]) {
    await manager.updateBooking({ bookingId, body })
  }

  const { db } = server.createContext()
  expect(
    await db.select().from(auditEvents).where(eq(auditEvents.recordId, bookingId)).orderBy(auditEvents.id),
  ).toMatchObject([
    { action: 'created', recordLabel: '#1001', actorId: manager.membershipId },
    { action: 'updated', changes: { internalNotes: { from: '', to: 'Call first' } } },
    { action: 'updated', changes: { subtotal: { from: 15000, to: 20000 } } },
  ])
  expect(await listNotificationTypes(business.client)).toEqual(['booking_changed'])
})
