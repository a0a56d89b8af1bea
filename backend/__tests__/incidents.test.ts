import { expect, test } from '@jest/globals'
import type { EndpointInput } from '@rentlark/contract'
import {
  createClient,
  createConfirmedBooking,
  createItem,
  createTestBusiness,
  uploadTestImage,
} from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()
const OCCURRED_AT = Date.parse('2024-05-01T10:00:00Z')

const setUpBooking = async () => {
  const business = await createTestBusiness(server)
  const booking = await createConfirmedBooking(business)
  const reportIncident = (fields: Partial<EndpointInput<'createIncident', 'body'>> = {}, reporter = business.client) =>
    reporter.createIncident({
      body: {
        bookingId: booking.id,
        type: 'damage',
        occurredAt: OCCURRED_AT,
        description: 'Dent in the rear door',
        ...fields,
      },
    })
  return { ...business, booking, reportIncident }
}

test('writes off lost units with their charge, unless another booking needs them', async () => {
  const business = await createTestBusiness(server)
  const { manager, client } = business
  const { id: itemId } = await createItem(manager, { name: 'Glass', stockQuantity: 60 })
  const { id: bookingId } = await createConfirmedBooking(business, { items: [{ itemId, qty: 59 }] })
  await createConfirmedBooking(business, { items: [{ itemId, qty: 55 }], start: '2131-06-01', end: '2131-06-02' })
  const reportLoss = (qty: number, reducesStock = true, reporter = manager) =>
    reporter.createIncident({
      body: {
        bookingId,
        type: 'damage',
        occurredAt: OCCURRED_AT,
        description: 'Broken glasses',
        charge: { label: 'Glasses', amount: qty * 350 },
        loss: { qty, reducesStock },
      },
    })
  await expect(reportLoss(5)).rejects.toMatchObject({ code: 'invalid_transition' })
  await manager.startBooking({ bookingId })

  await expect(reportLoss(5, true, client)).rejects.toMatchObject({ status: 403 })
  await expect(reportLoss(60, false)).rejects.toMatchObject({ details: { issues: [{ path: 'loss.qty', limit: 59 }] } })
  await expect(reportLoss(6)).rejects.toMatchObject({ details: { issues: [{ code: 'below_reserved', limit: 55 }] } })
  expect(await reportLoss(5)).toMatchObject({ status: 'closed', itemId })
  await reportLoss(1, false)

  expect(await manager.getItem({ itemId })).toMatchObject({ stockQuantity: 55 })
  expect(await manager.getBooking({ bookingId })).toMatchObject({ chargeTotal: 2100 })
  expect(await manager.completeBooking({ bookingId })).toMatchObject({ status: 'completed' })
})

test('creates an open incident with its names and photos, and notifies the manager', async () => {
  const { manager, client, item, booking, reportIncident } = await setUpBooking()
  const imageKeys = [await uploadTestImage(client), await uploadTestImage(client)]

  const incident = await reportIncident({ imageKeys })

  expect(incident).toMatchObject({
    status: 'open',
    occurredAt: OCCURRED_AT,
    imageKeys,
    bookingNumber: booking.number,
    itemId: item.id,
    itemName: 'Transit van',
    clientName: 'Carl Client',
    reporterId: client.membershipId,
    reporterName: 'Carl Client',
  })
  expect(await manager.getIncident({ incidentId: incident.id })).toEqual(incident)
  expect((await manager.listIncidents()).data).toEqual([incident])
  expect((await manager.listNotifications()).data).toMatchObject([{ type: 'incident_reported', recordId: incident.id }])
})

test.each([9, 2001])('returns 422 for a description of %i characters', async (length) => {
  const { reportIncident } = await setUpBooking()

  await expect(reportIncident({ description: 'x'.repeat(length) })).rejects.toMatchObject({
    status: 422,
    details: { issues: [{ path: 'description' }] },
  })
})

test('accepts 8 photos and refuses 9', async () => {
  const { client, reportIncident } = await setUpBooking()
  const imageKeys = await Promise.all(Array.from({ length: 9 }, () => uploadTestImage(client)))

  await expect(reportIncident({ imageKeys })).rejects.toMatchObject({
    details: { issues: [{ code: 'too_many', limit: 8 }] },
  })
  expect((await reportIncident({ imageKeys: imageKeys.slice(1) })).imageKeys).toHaveLength(8)
})

test('hides a booking and its incidents from another client', async () => {
  const { manager, reportIncident } = await setUpBooking()
  const otherClient = await createClient(server, manager)
  const { id: incidentId } = await reportIncident()

  await expect(reportIncident({}, otherClient)).rejects.toMatchObject({ status: 404 })
  await expect(otherClient.getIncident({ incidentId })).rejects.toMatchObject({ status: 404 })
  expect((await otherClient.listIncidents({ query: { search: 'dent' } })).data).toEqual([])
})

test('stores nothing when a photo belongs to someone else', async () => {
  const { manager, reportIncident } = await setUpBooking()

  await expect(reportIncident({ imageKeys: [await uploadTestImage(manager)] })).rejects.toMatchObject({ status: 404 })
  expect((await manager.listIncidents()).data).toEqual([])
})

test('returns 422 for an item outside the booking, and 404 for one outside the business', async () => {
  const { manager, reportIncident } = await setUpBooking()

  await expect(reportIncident({ itemId: (await createItem(manager)).id })).rejects.toMatchObject({ status: 422 })
  await expect(reportIncident({ itemId: (await createTestBusiness(server)).item.id })).rejects.toMatchObject({
    status: 404,
  })
})

test('notifies the client once of a reply and once of the closing', async () => {
  const { manager, client, reportIncident } = await setUpBooking()
  const { id: incidentId } = await reportIncident()

  for (const body of [
    { status: 'reviewing' },
    { resolution: 'Covered by insurance.' },
    { status: 'closed' },
    { status: 'closed' },
    {},
  ] as const) {
    await manager.updateIncident({ incidentId, body })
  }

  expect(await client.getIncident({ incidentId })).toMatchObject({
    status: 'closed',
    resolution: 'Covered by insurance.',
  })
  const { data } = await client.listNotifications({ query: { type: 'incident_replied,incident_closed' } })
  expect(data.map(({ type }) => type).sort()).toEqual(['incident_closed', 'incident_replied'])
})

test('filters, searches and pages the list', async () => {
  const { manager, reportIncident } = await setUpBooking()
  const damage = await reportIncident()
  await reportIncident({ type: 'accident', occurredAt: OCCURRED_AT + 1, description: 'Collision outside the café' })
  await manager.updateIncident({ incidentId: damage.id, body: { status: 'closed' } })
  const listTypes = async (query: EndpointInput<'listIncidents', 'query'>) =>
    (await manager.listIncidents({ query })).data.map(({ type }) => type)

  expect(await listTypes({ status: 'open,reviewing' })).toEqual(['accident'])
  expect(await listTypes({ type: 'damage' })).toEqual(['damage'])
  expect(await listTypes({ search: 'CAFE' })).toEqual(['accident'])
  expect(await listTypes({ search: 'carl', sort: 'occurredAt' })).toEqual(['damage', 'accident'])
  const firstPage = await manager.listIncidents({ query: { limit: 1, includeTotal: true } })
  expect(firstPage.totalCount).toBe(2)
  expect(await listTypes({ cursor: firstPage.nextCursor! })).toEqual(['damage'])
})
