import { expect, test } from '@jest/globals'
import type { EndpointInput } from '@rentlark/contract'
import { createClient, createConfirmedBooking, createItem, createManager } from '@rentlark/dev/testing'
import type { AddonName } from '@rentlark/domain'
import { setUpServer } from './support/server'

const server = setUpServer()
const CAPTURED_AT = Date.parse('2024-05-01T10:00:00Z')

const setUpBooking = async (
  industryAddon: AddonName = 'vehicles',
  attrs: Record<string, string> = { make: 'Ford', odometer: '1000' },
) => {
  const manager = await createManager(server, { industryAddon })
  await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  const business = { manager, client: await createClient(server, manager), item: await createItem(manager, { attrs }) }
  const booking = await createConfirmedBooking(business)
  return {
    ...business,
    booking,
    submitInspection: (fields: Partial<EndpointInput<'createInspection', 'body'>> = {}, reporter = business.client) =>
      reporter.createInspection({
        body: { bookingId: booking.id, checklist: [{ label: 'tyres', result: 'ok' }], ...fields },
      }),
    readAttrs: async (itemId = business.item.id) => (await manager.getItem({ itemId })).attrs,
  }
}

test('stores the report and writes its reading to the item’s meter', async () => {
  const { manager, submitInspection, readAttrs } = await setUpBooking()

  const inspection = await submitInspection({ reading: 1250.5, at: CAPTURED_AT })

  expect(inspection).toMatchObject({
    kind: 'periodic',
    reading: 1250.5,
    previousReading: 1000,
    at: CAPTURED_AT,
    notes: '',
    reviewedAt: null,
  })
  expect(await manager.getInspection({ inspectionId: inspection.id })).toEqual(inspection)
  expect(await readAttrs()).toEqual({ make: 'Ford', odometer: '1250.5' })
})

test.each<[AddonName, Record<string, string>]>([
  ['equipment', { hours: '0' }],
  ['property', { utilityMeter: '0' }],
  ['events', {}],
])('applies a reading of 0 to the meter of add-on %s', async (addonName, expectedAttrs) => {
  const { submitInspection, readAttrs } = await setUpBooking(addonName, {})

  expect(await submitInspection({ reading: 0 })).toMatchObject({ reading: 0, previousReading: null })
  expect(await readAttrs()).toEqual(expectedAttrs)
})

test('keeps the newest reading, in whatever order reports arrive', async () => {
  const { submitInspection, readAttrs } = await setUpBooking()

  await Promise.all(
    [3, 6, 1, 5, 2, 4].map((offset) => submitInspection({ reading: 2000 + offset, at: CAPTURED_AT + offset })),
  )
  const lateReport = await submitInspection({ reading: 1500, at: CAPTURED_AT })

  expect(lateReport).toMatchObject({ reading: 1500, previousReading: null })
  expect(await readAttrs()).toMatchObject({ odometer: '2006' })
})

test('keeps a manager’s meter edit when an older report arrives', async () => {
  const { manager, item, submitInspection, readAttrs } = await setUpBooking()
  await manager.updateItem({ itemId: item.id, body: { attrs: { odometer: '3000' } } })

  await submitInspection({ reading: 1500, at: CAPTURED_AT })

  expect(await readAttrs()).toMatchObject({ odometer: '3000' })
})

test('accepts later readings after one from a device clock in the future', async () => {
  const { submitInspection, readAttrs } = await setUpBooking()

  await submitInspection({ reading: 1100, at: Date.parse('2199-01-01') })
  await submitInspection({ reading: 1200 })

  expect(await readAttrs()).toMatchObject({ odometer: '1200' })
})

test('requires itemId for a reading on a multi-item booking', async () => {
  const { submitInspection, readAttrs, ...business } = await setUpBooking()
  const trailer = await createItem(business.manager, { name: 'Trailer' })
  const items = [{ itemId: business.item.id }, { itemId: trailer.id }]
  const { id: bookingId } = await createConfirmedBooking(business, { items, start: '2131-06-01', end: '2131-06-02' })

  await expect(submitInspection({ bookingId, reading: 70 })).rejects.toMatchObject({
    details: { issues: [{ path: 'itemId', code: 'required' }] },
  })
  expect(await submitInspection({ bookingId })).toMatchObject({ itemId: null, itemName: null })
  expect(await submitInspection({ bookingId, reading: 70, itemId: trailer.id })).toMatchObject({ itemName: 'Trailer' })
  expect([await readAttrs(), await readAttrs(trailer.id)]).toMatchObject([{ odometer: '1000' }, { odometer: '70' }])
})

test('accepts a report after the booking completes', async () => {
  const { manager, booking, submitInspection } = await setUpBooking()
  await manager.startBooking({ bookingId: booking.id })
  await manager.completeBooking({ bookingId: booking.id })

  expect(await submitInspection({ reading: 1300 })).toMatchObject({ bookingId: booking.id, previousReading: 1000 })
})

test('filters by issue, review and kind, and keeps the time of the first review', async () => {
  const { manager, submitInspection } = await setUpBooking()
  const { id: inspectionId } = await submitInspection({
    checklist: [{ label: 'glass', result: 'issue' }],
    at: CAPTURED_AT,
  })
  await submitInspection({ kind: 'pickup' }, manager)
  const listKinds = async (query: EndpointInput<'listInspections', 'query'>) =>
    (await manager.listInspections({ query })).data.map(({ kind }) => kind)

  expect(await listKinds({ hasIssue: true })).toEqual(['periodic'])
  expect(await listKinds({ reviewed: false })).toEqual(['periodic'])
  expect(await listKinds({ kind: 'pickup,return' })).toEqual(['pickup'])
  expect(await listKinds({ search: 'transit' })).toEqual(['pickup', 'periodic'])
  expect(await listKinds({ search: 'marquee' })).toEqual([])

  const reviewed = await manager.reviewInspection({ inspectionId })
  expect(await manager.reviewInspection({ inspectionId })).toEqual(reviewed)
  expect(await listKinds({ reviewed: false })).toEqual([])
})

test('finds inspections and incidents by the current name of their client', async () => {
  const { manager, submitInspection } = await setUpBooking()
  const { bookingId, clientId } = await submitInspection({})
  await manager.createIncident({
    body: { bookingId, type: 'damage', occurredAt: CAPTURED_AT, description: 'Scratch on the door' },
  })
  const countMatches = async (search: string) =>
    [await manager.listInspections({ query: { search } }), await manager.listIncidents({ query: { search } })].map(
      ({ data }) => data.length,
    )

  await manager.updateMembership({ membershipId: clientId, body: { name: 'Rita Renamed' } })

  expect(await countMatches('rita')).toEqual([1, 1])
  expect(await countMatches('carl')).toEqual([0, 0])
})

test('hides an inspection from another client', async () => {
  const { manager, submitInspection } = await setUpBooking()
  const otherClient = await createClient(server, manager)
  const { id: inspectionId } = await submitInspection()

  await expect(otherClient.getInspection({ inspectionId })).rejects.toMatchObject({ status: 404 })
  expect((await otherClient.listInspections()).data).toEqual([])
})
