import { expect, test } from '@jest/globals'
import type { EndpointInput } from '@rentlark/contract'
import { createBooking, createItem, createTestBusiness } from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()

type Fields = Partial<EndpointInput<'createItemRequirement', 'body'>>

/** Today is 31 January 2131, and the van's odometer shows 50,000. */
const createFleet = async () => {
  server.clock.setTime('2131-01-31T15:00:00Z')
  const business = await createTestBusiness(server, { industryAddon: 'vehicles' })
  const { manager, item } = business
  const itemId = item.id
  const setOdometer = (odometer: string) => manager.updateItem({ itemId, body: { attrs: { odometer } } })
  await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  await setOdometer('50000')
  return {
    ...business,
    itemId,
    setOdometer,
    addCertificate: (fields: Fields) =>
      manager.createItemRequirement({ body: { itemId, kind: 'certificate', type: 'insurance', ...fields } }),
    addService: (fields: Fields) =>
      manager.createItemRequirement({ body: { itemId, kind: 'service', type: 'service', ...fields } }),
  }
}

const expectFieldError = (request: Promise<unknown>, path: string) =>
  expect(request).rejects.toMatchObject({ status: 422, details: { issues: [{ path }] } })

test('a certificate is valid through its date, due soon from day 30, and cleared by a renewal', async () => {
  const { manager, addCertificate } = await createFleet()
  const certificates = await Promise.all(
    ['2131-01-30', '2131-01-31', '2131-03-02', '2131-03-03'].map((dueDate) => addCertificate({ dueDate })),
  )

  expect(certificates.map(({ state }) => state)).toEqual(['overdue', 'due_soon', 'due_soon', 'valid'])
  expect((await manager.getDashboard()).dueRequirementCount).toBe(3)
  expect((await manager.listCompliance({})).data).toEqual([])

  await manager.updateItemRequirement({ requirementId: certificates[0]!.id, body: { dueDate: '2132-01-30' } })
  await manager.deleteItemRequirement({ requirementId: certificates[1]!.id })
  expect((await manager.getDashboard()).dueRequirementCount).toBe(1)
})

test('a service follows the meter, and recording it schedules the next', async () => {
  const { manager, itemId, addService, setOdometer } = await createFleet()
  const service = await addService({ intervalMonths: 13, intervalUsage: 10_000 })
  expect(service).toMatchObject({ dueDate: '2132-02-29', dueReading: 60_000, state: 'valid' })

  const states = []
  for (const odometer of ['58999', '59000', '60000']) {
    await setOdometer(odometer)
    states.push((await manager.listItemRequirements({ query: { itemId } })).data[0]?.state)
  }
  expect(states).toEqual(['valid', 'due_soon', 'overdue'])

  expect(
    await manager.recordItemService({ requirementId: service.id, body: { date: '2131-01-15', reading: 60_250.5 } }),
  ).toMatchObject({
    lastServiceDate: '2131-01-15',
    dueDate: '2132-02-15',
    dueReading: 70_250.5,
    currentReading: 60_250.5,
    state: 'valid',
  })
})

test('a service that is entered late does not lower the meter', async () => {
  const { manager, addService } = await createFleet()
  const { id: requirementId } = await addService({ intervalUsage: 10_000 })

  expect(
    await manager.recordItemService({ requirementId, body: { date: '2130-12-01', reading: 45_000 } }),
  ).toMatchObject({ dueDate: null, dueReading: 55_000, currentReading: 50_000 })
})

test('returns 422 for a schedule that cannot fall due, and for a service in the future', async () => {
  const { manager, addCertificate, addService } = await createFleet()
  const unmeteredItem = await createItem(manager)
  const { id: requirementId } = await addService({ itemId: unmeteredItem.id, intervalUsage: 500, dueReading: 500 })

  await expectFieldError(addCertificate({}), 'dueDate')
  await expectFieldError(addService({}), 'intervalMonths')
  await expectFieldError(addService({ itemId: unmeteredItem.id, intervalUsage: 500 }), 'dueReading')
  await expectFieldError(manager.recordItemService({ requirementId, body: {} }), 'reading')
  await expectFieldError(manager.recordItemService({ requirementId, body: { date: '2131-02-01', reading: 1 } }), 'date')
})

test('pages by urgency, searches, and omits retired and deleted items', async () => {
  const { manager, addCertificate, addService } = await createFleet()
  const [retiredItem, deletedItem] = await Promise.all([
    createItem(manager, { status: 'retired' }),
    createItem(manager),
  ])
  await addCertificate({ type: 'registration', dueDate: '2131-12-01' })
  await addCertificate({ type: 'safety_test', dueDate: '2131-02-10' })
  await addService({ type: 'Oil change', intervalUsage: 10_000, dueReading: 49_000 })
  await addCertificate({ dueDate: '2131-01-01' })
  await Promise.all([retiredItem, deletedItem].map(({ id }) => addCertificate({ itemId: id, dueDate: '2130-01-01' })))
  await manager.deleteItem({ itemId: deletedItem.id })

  const firstPage = await manager.listItemRequirements({ query: { limit: 2, includeTotal: true } })
  const secondPage = await manager.listItemRequirements({ query: { cursor: firstPage.nextCursor! } })

  expect([...firstPage.data, ...secondPage.data].map(({ type }) => type)).toEqual([
    'insurance',
    'Oil change',
    'safety_test',
    'registration',
  ])
  expect(firstPage.totalCount).toBe(4)
  expect((await manager.listItemRequirements({ query: { search: 'safety test' } })).data).toHaveLength(1)
  expect((await manager.getDashboard()).dueRequirementCount).toBe(3)
})

test('warns a manager of what lapses before the end, and blocks neither Confirm nor Start', async () => {
  const fleet = await createFleet()
  const { manager, client, addCertificate } = fleet
  await addCertificate({ dueDate: '2131-01-01' })
  await addCertificate({ type: 'safety_test', dueDate: '2131-03-03' })
  await addCertificate({ type: 'registration', dueDate: '2131-03-04' })
  const { id: bookingId, start, end } = await createBooking(fleet, { start: '2131-03-01', end: '2131-03-04' })
  const body = { bookingId, start, end }

  expect((await manager.quoteBooking({ body })).itemWarnings.map(({ type }) => type)).toEqual([
    'insurance',
    'safety_test',
  ])
  expect((await client.quoteBooking({ body })).itemWarnings).toEqual([])
  await manager.confirmBooking({ bookingId })
  expect((await manager.startBooking({ bookingId })).status).toBe('active')
})
