import { describe, expect, test } from '@jest/globals'
import { createManager, type TestMember } from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()

const createServices = async (names: string[]) => {
  const manager = await createManager(server)
  for (const [index, name] of names.entries()) {
    await manager.createService({ body: { name, price: 100 * (index % 2), per: 'day' } })
  }
  return manager
}

const listNames = async (manager: TestMember, query = {}) =>
  (await manager.listServices({ query })).data.map(({ name }) => name)

test('creates a service, and updates only the fields sent', async () => {
  const manager = await createManager(server)
  const { id: serviceId } = await manager.createService({ body: { name: ' Child seat ', price: 1000, per: 'day' } })

  await manager.updateService({ serviceId, body: { price: 1250 } })
  await manager.updateService({ serviceId, body: {} })

  expect(await manager.getService({ serviceId })).toEqual({
    id: serviceId,
    businessId: manager.business.id,
    name: 'Child seat',
    price: 1250,
    per: 'day',
    taxRateId: null,
    archivedAt: null,
  })
})

test('omits a deleted service from the list, and refuses to update it', async () => {
  const manager = await createServices(['Cleaning'])
  const { id: serviceId } = await manager.createService({ body: { name: 'Delivery', price: 0, per: 'booking' } })

  await manager.deleteService({ serviceId })

  expect(await listNames(manager)).toEqual(['Cleaning'])
  await expect(manager.updateService({ serviceId, body: { price: 1 } })).rejects.toMatchObject({ status: 404 })
})

describe('list', () => {
  test('sorts names by letter and number, ignoring case and accents', async () => {
    const manager = await createServices(['Zone 10', 'Étagère', 'zone 2', 'delivery'])

    expect(await listNames(manager)).toEqual(['delivery', 'Étagère', 'zone 2', 'Zone 10'])
  })

  test.each([
    ['ETAGERE', ['Étagère']],
    ['e\u0301tage\u0300re', ['Étagère']],
    ['strasse', ['Straße']],
    ['УБОРКА', ['Уборка']],
    ['%', ['100% cover']],
    ['％', ['100% cover']],
    ['100%  cover', ['100% cover']],
    ['_', []],
    ['\\', []],
  ])('matches search %j as literal text', async (search, expectedNames) => {
    const manager = await createServices(['Étagère', '100% cover', 'Straße', 'Уборка'])

    expect(await listNames(manager, { search })).toEqual(expectedNames)
  })

  test.each(['name', '-name', 'price', '-price'] as const)('returns each row once when paging by %s', async (sort) => {
    const manager = await createServices(['A', 'B', 'B', 'B', 'C'])
    const { data: expectedRows } = await manager.listServices({ query: { sort } })

    const firstPage = await manager.listServices({ query: { sort, limit: 2, includeTotal: true } })
    const lastPage = await manager.listServices({ query: { sort, limit: 3, cursor: firstPage.nextCursor! } })

    expect([...firstPage.data, ...lastPage.data]).toEqual(expectedRows)
    expect([firstPage.totalCount, lastPage.nextCursor]).toEqual([5, null])
  })

  test.each(['unreadable', Buffer.from('A\0not-a-uuid').toString('base64url')])(
    'returns 422 for cursor %s',
    async (cursor) => {
      const manager = await createManager(server)

      await expect(manager.listServices({ query: { cursor } })).rejects.toMatchObject({
        status: 422,
        details: { issues: [{ path: 'cursor' }] },
      })
    },
  )
})
