import { describe, expect, test } from '@jest/globals'
import {
  createBooking,
  createClient,
  createConfirmedBooking,
  createIssuedInvoice,
  createItem,
  createManager,
  createTestBusiness,
  uploadTestImage,
  type TestMember,
} from '@rentlark/dev/testing'
import { eq } from 'drizzle-orm'
import { items } from '../src/models/items.model'
import { setUpServer } from './support/server'

const server = setUpServer()

const listNames = async (member: TestMember, query = {}) =>
  (await member.listItems({ query })).data.map(({ name }) => name)

test('creates an item with defaults, and updates only the fields and attributes sent', async () => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  const { id: itemId } = await createItem(manager, { attrs: { registration: 'AB12 CDE', make: 'Ford', vin: '' } })

  await manager.updateItem({ itemId, body: { dailyRate: 7000, attrs: { make: '', odometer: '48200' } } })
  await manager.updateItem({ itemId, body: {} })

  expect(await manager.getItem({ itemId })).toMatchObject({
    name: 'Transit van',
    category: 'Vans',
    code: null,
    dailyRate: 7000,
    deposit: 0,
    status: 'available',
    stockQuantity: 1,
    bufferDays: 0,
  })
  expect((await manager.getItem({ itemId })).attrs).toEqual({ registration: 'AB12 CDE', odometer: '48200' })
})

test('returns 422 with the path of each invalid add-on attribute', async () => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })

  await expect(createItem(manager, { attrs: { year: '24', odometer: 'many' } })).rejects.toMatchObject({
    status: 422,
    details: { issues: [{ path: 'attrs.year' }, { path: 'attrs.odometer' }] },
  })
})

test('keeps codes unique within a business, ignoring case, and frees the code of a deleted item', async () => {
  const [manager, otherManager] = await Promise.all([createManager(server), createManager(server)])
  const first = await createItem(manager, { code: 'V-1' })
  const second = await createItem(manager)
  const expectedError = { status: 422, details: { issues: [{ path: 'code', code: 'duplicate' }] } }

  await expect(createItem(manager, { code: 'v-1' })).rejects.toMatchObject(expectedError)
  await expect(manager.updateItem({ itemId: second.id, body: { code: 'V-1' } })).rejects.toMatchObject(expectedError)
  await expect(createItem(otherManager, { code: 'V-1' })).resolves.toMatchObject({ code: 'V-1' })
  await manager.deleteItem({ itemId: first.id })
  await expect(createItem(manager, { code: 'V-1' })).resolves.toMatchObject({ code: 'V-1' })
})

test('stamps meterReadAt only when an edit changes the meter', async () => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  const { id: itemId } = await createItem(manager, { attrs: { odometer: '100' } })
  const readMeterTime = async () =>
    (await server.createContext().db.select().from(items).where(eq(items.id, itemId)))[0]?.meterReadAt

  await manager.updateItem({ itemId, body: { attrs: { odometer: '100', make: 'Ford' } } })
  expect(await readMeterTime()).toBeNull()

  const editTime = server.clock.getTime()
  await manager.updateItem({ itemId, body: { attrs: { odometer: '250' } } })
  expect(await readMeterTime()).toBeGreaterThanOrEqual(editTime)
})

test("shows an item's photos to clients until they are removed, and refuses another business's key", async () => {
  const { manager, client } = await createTestBusiness(server)
  const [key, foreignKey] = await Promise.all([
    uploadTestImage(manager),
    createManager(server).then((other) => uploadTestImage(other)),
  ])
  const { id: itemId } = await createItem(manager, { imageKeys: [key] })
  const readStatus = async () =>
    (
      await fetch(`${server.url}/api/media/${key}`, {
        method: 'HEAD',
        headers: { authorization: `Bearer ${client.token}` },
      })
    ).status

  expect(await readStatus()).toBe(200)
  await expect(manager.updateItem({ itemId, body: { imageKeys: [foreignKey] } })).rejects.toMatchObject({ status: 404 })
  await manager.updateItem({ itemId, body: { imageKeys: [] } })
  expect(await readStatus()).toBe(404)
})

test('finds the bookings of an item by its new code', async () => {
  const business = await createTestBusiness(server)
  const { manager, item } = business
  const booking = await createBooking(business)

  await manager.updateItem({ itemId: item.id, body: { code: 'ZX99' } })

  expect((await manager.listBookings({ query: { search: 'zx99' } })).data).toMatchObject([{ id: booking.id }])
})

describe('lists', () => {
  const createCatalogue = async () => {
    const manager = await createManager(server)
    await createItem(manager, { name: 'Van 10', dailyRate: 100, attrs: { registration: 'AB12 CDE' } })
    await createItem(manager, { name: 'van 2', dailyRate: 300, code: '50%', status: 'maintenance' })
    await createItem(manager, { name: 'Citroën C3', dailyRate: 200, category: 'Cars', status: 'retired' })
    return manager
  }

  test('searches names, codes and attribute values as literal text', async () => {
    const manager = await createCatalogue()

    expect(await listNames(manager, { search: 'citroen' })).toEqual(['Citroën C3'])
    expect(await listNames(manager, { search: 'b12 c' })).toEqual(['Van 10'])
    expect(await listNames(manager, { search: '%' })).toEqual(['van 2'])
    expect(await listNames(manager, { search: 'registration' })).toEqual([])
  })

  test('filters and sorts', async () => {
    const manager = await createCatalogue()

    expect(await listNames(manager, { category: 'Vans' })).toEqual(['van 2', 'Van 10'])
    expect(await listNames(manager, { status: 'maintenance,retired' })).toEqual(['Citroën C3', 'van 2'])
    expect(await listNames(manager, { sort: '-dailyRate' })).toEqual(['van 2', 'Citroën C3', 'Van 10'])
  })

  test('pages and searches categories', async () => {
    const manager = await createCatalogue()
    const firstPage = await manager.listCategories({ query: { limit: 1, includeTotal: true } })

    expect(firstPage).toMatchObject({ data: [{ name: 'Cars', itemCount: 1 }], totalCount: 2 })
    expect(await manager.listCategories({ query: { cursor: firstPage.nextCursor ?? '' } })).toEqual({
      data: [{ name: 'Vans', itemCount: 2 }],
      nextCursor: null,
    })
    expect((await manager.listCategories({ query: { search: 'VAN' } })).data).toMatchObject([{ name: 'Vans' }])
  })

  test('omits retired items and their categories for a client', async () => {
    const client = await createClient(server, await createCatalogue())

    expect(await listNames(client)).toEqual(['van 2', 'Van 10'])
    expect((await client.listCategories({ query: {} })).data).toMatchObject([{ name: 'Vans' }])
  })
})

test('refuses stock below the peak of the reservations', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const { id: itemId } = await createItem(manager, { stockQuantity: 200 })
  await createConfirmedBooking(business, { items: [{ itemId, qty: 120 }], start: '2131-03-01', end: '2131-03-04' })
  await createConfirmedBooking(business, { items: [{ itemId, qty: 30 }], start: '2131-03-03', end: '2131-03-06' })
  await createConfirmedBooking(business, { items: [{ itemId, qty: 100 }], start: '2131-03-04', end: '2131-03-06' })

  await expect(manager.updateItem({ itemId, body: { stockQuantity: 149 } })).rejects.toMatchObject({
    status: 409,
    code: 'item_in_use',
    details: { issues: [{ path: 'stockQuantity', code: 'below_reserved', limit: 150 }] },
  })
  expect(await manager.updateItem({ itemId, body: { stockQuantity: 150 } })).toMatchObject({ stockQuantity: 150 })
})

describe('deletion', () => {
  test('removes an item that was never booked', async () => {
    const { manager, item } = await createTestBusiness(server)

    await manager.deleteItem({ itemId: item.id })

    await expect(manager.getItem({ itemId: item.id })).rejects.toMatchObject({ status: 404 })
    await expect(manager.deleteItem({ itemId: item.id })).rejects.toMatchObject({ status: 404 })
  })

  test('is refused for a future request until that is cancelled', async () => {
    const business = await createTestBusiness(server)
    const { manager, item } = business
    const booking = await createBooking(business)

    await expect(manager.deleteItem({ itemId: item.id })).rejects.toMatchObject({ status: 409, code: 'item_in_use' })
    await manager.cancelBooking({ bookingId: booking.id })
    await manager.deleteItem({ itemId: item.id })

    expect(await listNames(manager)).toEqual([])
  })

  test('is refused for an overdue rental, and keeps the completed, invoiced booking intact', async () => {
    const business = await createTestBusiness(server)
    const { manager, item } = business
    const { id: bookingId } = await createConfirmedBooking(business, { start: '2020-03-01', end: '2020-03-04' })
    await manager.startBooking({ bookingId })
    await expect(manager.deleteItem({ itemId: item.id })).rejects.toMatchObject({ code: 'item_in_use' })
    await manager.completeBooking({ bookingId, body: {} })
    const invoice = await createIssuedInvoice(manager, { bookingId })

    await manager.deleteItem({ itemId: item.id })

    expect(await listNames(manager)).toEqual([])
    expect(await manager.getItem({ itemId: item.id })).toMatchObject({ archivedAt: expect.any(Number) })
    expect(await manager.getBooking({ bookingId })).toMatchObject({ itemName: 'Transit van' })
    expect((await manager.getInvoice({ invoiceId: invoice.id })).lines[0]?.label).toContain('Transit van')
  })
})
