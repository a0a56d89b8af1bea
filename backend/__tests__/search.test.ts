import { beforeAll, expect, test } from '@jest/globals'
import {
  createBooking,
  createIssuedInvoice,
  createItem,
  createTestBusiness,
  type TestBusiness,
} from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()
let business: TestBusiness

const searchRecords = (search: string) => business.manager.searchRecords({ query: { search } })
const listNames = ({ data }: { data: { name: string }[] }) => data.map(({ name }) => name)

beforeAll(async () => {
  business = await createTestBusiness(server, { industryAddon: 'vehicles' })
  const { manager } = business
  await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  const phonesByName = {
    'Adam Joanna': '+44 7700 900123',
    'Anna Berg': '030 / 123 45',
    Anna: '+44 (0)20 7946 0958',
    'Zoë Müller': '(415) 555-0199',
  }
  for (const [name, phone] of Object.entries(phonesByName)) {
    await manager.createMembership({ body: { name, phone } })
  }
  for (const [name, registration] of Object.entries({ Sprinter: 'AB12 CDE', Luton: 'XY70ZZZ', Crafter: 'M-RL 204' })) {
    await createBooking({ ...business, item: await createItem(manager, { name, attrs: { registration } }) })
  }
  for (let index = 0; index < 11; index++) {
    await createIssuedInvoice(manager, { bookingId: (await createBooking(business)).id })
  }
}, 120_000)

test.each([
  ['07700 900123', 'Adam Joanna'],
  ['07700900123', 'Adam Joanna'],
  ['0044 7700-900-123', 'Adam Joanna'],
  ['447700900123', 'Adam Joanna'],
  ['\u202a+44 7700 900123\u202c', 'Adam Joanna'],
  ['07700 9', 'Adam Joanna'],
  ['+49 30 12345', 'Anna Berg'],
  ['020 7946 0958', 'Anna'],
  ['+442079460958', 'Anna'],
  ['+1 415.555.0199', 'Zoë Müller'],
  ['1-415-555-0199', 'Zoë Müller'],
  ['zoe muller', 'Zoë Müller'],
])('finds a client by %s, as the client list does', async (search, expectedName) => {
  expect(listNames((await searchRecords(search)).clients)).toEqual([expectedName])
  expect(listNames(await business.manager.listMemberships({ query: { search } }))).toEqual([expectedName])
})

test.each([
  ['AB12 CDE', 'Sprinter'],
  ['ab12cde', 'Sprinter'],
  ['XY70 ZZZ', 'Luton'],
  ['m rl 204', 'Crafter'],
  ['MRL204', 'Crafter'],
])('finds an item and its booking by registration %s, as their lists do', async (search, name) => {
  expect(await searchRecords(search)).toMatchObject({
    items: { data: [{ name }], hasExactMatch: true },
    bookings: { data: [{ itemName: name }], hasExactMatch: false },
  })
  expect((await business.manager.listItems({ query: { search } })).data).toMatchObject([{ name }])
  expect((await business.manager.listBookings({ query: { search } })).data).toMatchObject([{ itemName: name }])
})

test('ranks a whole name before the start of a word, and that before any other match', async () => {
  expect(listNames((await searchRecords('anna')).clients)).toEqual(['Anna', 'Anna Berg', 'Adam Joanna'])
})

test.each(['INV-1', 'inv 1', 'inv1', 'inv-0001', '1'])('puts INV-0001 before newer matches of %s', async (search) => {
  const { invoices } = await searchRecords(search)

  expect([invoices.data[0]?.number, invoices.hasExactMatch]).toEqual(['INV-0001', true])
  expect((await business.manager.listInvoices({ query: { search } })).data.at(-1)?.number).toBe('INV-0001')
})

test('finds a booking once by its number, with or without the hash', async () => {
  const { id, number } = await createBooking(business)

  for (const search of [`#${number}`, `# ${number}`, `${number}`]) {
    expect((await searchRecords(search)).bookings).toMatchObject({
      data: [{ id }],
      hasExactMatch: true,
      hasMore: false,
    })
  }
})

test('finds a credit note by its number', async () => {
  const { id: bookingId } = await createBooking(business)
  await createIssuedInvoice(business.manager, { bookingId })
  await business.manager.cancelBooking({ bookingId })
  const { id } = await business.manager.createCreditNote({ body: { bookingId } })

  expect((await searchRecords('cn-1')).invoices.data).toMatchObject([{ id, total: -15_000 }])
})

test('returns 5 rows per group, and reports that there are more', async () => {
  const groups = Object.values(await searchRecords('carl'))

  expect(groups.map(({ data, hasMore }) => [data.length, hasMore])).toEqual([
    [1, false],
    [0, false],
    [5, true],
    [5, true],
  ])
})

test.each(['%', '_', '\\', "'", '#99999999999999999999', '+999 0000 000'])('matches nothing for %s', async (search) => {
  expect(Object.values(await searchRecords(search)).flatMap(({ data }): unknown[] => data)).toEqual([])
})

test("omits archived records, managers and other businesses' records", async () => {
  const { manager, client, item } = await createTestBusiness(server)
  await manager.deleteItem({ itemId: item.id })
  await manager.deleteMembership({ membershipId: client.membershipId })

  for (const search of ['a', '1']) {
    expect(
      Object.values(await manager.searchRecords({ query: { search } })).flatMap(({ data }): unknown[] => data),
    ).toEqual([])
  }
})

test('returns 403 to a client, and 422 for blank text', async () => {
  await expect(business.client.searchRecords({ query: { search: 'a' } })).rejects.toMatchObject({ status: 403 })
  await expect(searchRecords('  ')).rejects.toMatchObject({ status: 422 })
})
