import { beforeEach, expect, test } from '@jest/globals'
import type { EndpointInput } from '@rentlark/contract'
import {
  createBooking,
  createClient,
  createConfirmedBooking,
  createItem,
  createTestBusiness,
  waitUntil,
  type TestMember,
} from '@rentlark/dev/testing'
import { eq, sql } from 'drizzle-orm'
import { matchSearch } from '../src/db/conditions'
import { runTransaction } from '../src/db/transaction'
import { bookings } from '../src/models/bookings.model'
import { setUpServer } from './support/server'

type BookingQuery = EndpointInput<'listBookings', 'query'>

const server = setUpServer()

beforeEach(() => {
  server.clock.setTime('2026-05-10T12:00:00Z')
})

const listNumbers = async (member: TestMember, query: BookingQuery) =>
  (await member.listBookings({ query })).data.map(({ number }) => number)

test('filters, sorts and pages', async () => {
  const business = await createTestBusiness(server)
  const { manager, item } = business
  const client = await createClient(server, manager)
  const trailer = await createItem(manager, { dailyRate: 100 })
  const active = await createConfirmedBooking(business, { start: '2026-05-01', end: '2026-05-10' })
  await manager.startBooking({ bookingId: active.id })
  await createConfirmedBooking({ ...business, item: trailer }, { start: '2026-05-10', end: '2026-05-30' })
  const dates = { start: '2026-05-10', end: '2026-05-12' }
  const request = await createBooking(
    { ...business, client },
    { ...dates, items: [{ itemId: item.id }, { itemId: trailer.id }] },
  )
  await client.requestBookingChange({ bookingId: request.id, body: { ...dates, end: '2026-05-13' } })
  const { nextCursor } = await manager.listBookings({ query: { sort: 'start', limit: 2 } })

  const cases: [BookingQuery, number[]][] = [
    [{}, [1003, 1002, 1001]],
    [{ status: 'requested,active' }, [1003, 1001]],
    [{ clientId: client.membershipId }, [1003]],
    [{ itemId: trailer.id }, [1003, 1002]],
    [{ due: 'pickup' }, [1002]],
    [{ due: 'return' }, [1001]],
    [{ hasPendingChange: true }, [1003]],
    [{ hasPendingChange: false }, [1002, 1001]],
    [{ from: '2026-05-12' }, [1003, 1002]],
    [{ to: '2026-05-09' }, [1001]],
    [{ from: '2026-05-01', to: '2026-05-01' }, [1001]],
    [{ from: '2026-05-12', to: '2026-05-20' }, [1003, 1002]],
    [{ from: '2026-06-01', to: '2026-05-01' }, []],
    [{ from: '2026-05-10', to: '2026-05-10', sort: 'start', cursor: nextCursor ?? '' }, [1003]],
    [{ sort: '-end' }, [1002, 1003, 1001]],
    [{ sort: 'subtotal' }, [1002, 1003, 1001]],
    [{ sort: 'start', cursor: nextCursor ?? '' }, [1003]],
  ]
  for (const [query, expectedNumbers] of cases) {
    expect([query, await listNumbers(manager, query)]).toEqual([query, expectedNumbers])
  }
})

test('searches number, client, item name, code and identifier, and follows renames', async () => {
  const { manager } = await createTestBusiness(server, { industryAddon: 'vehicles' })
  await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  const client = await createClient(server, manager, { name: 'Zoë Müller' })
  const item = await createItem(manager, { name: 'Sprinter', code: 'V-77', attrs: { registration: 'AB12 CDE' } })
  expect((await createBooking({ manager, client, item })).items).toMatchObject([{ identifier: 'AB12 CDE' }])
  const filterMatches = async (searches: string[]) => {
    const results = await Promise.all(searches.map((search) => listNumbers(manager, { search })))
    return searches.filter((_, index) => results[index]?.length)
  }
  const searches = ['#1001', 'zoe mul', 'PRINT', 'v-77', 'b12 c', 'Nakamura', 'Crafter', 'XY99', '%']

  expect(await filterMatches(searches)).toEqual(['#1001', 'zoe mul', 'PRINT', 'v-77', 'b12 c'])

  await manager.updateMembership({ membershipId: client.membershipId, body: { name: 'Zoë Nakamura' } })
  expect(await filterMatches(['zoe mul', 'Nakamura'])).toEqual(['Nakamura'])

  await manager.updateItem({ itemId: item.id, body: { name: 'Crafter', code: null, attrs: { registration: 'XY99' } } })
  expect(await filterMatches(searches)).toEqual(['#1001', 'PRINT', 'Nakamura', 'Crafter', 'XY99'])
  expect((await manager.listBookings({})).data).toMatchObject([{ items: [{ name: 'Sprinter', identifier: 'XY99' }] }])
})

test('finds two letters through the search indexes, whatever follows them', async () => {
  const business = await createTestBusiness(server)
  const names = ['Aqxa', 'Qx5', 'Qx van', 'Qx-1', 'Van QX', 'Qxq', 'Qx北', 'Q x', 'Xq']
  for (const name of names) {
    await createBooking({ ...business, item: await createItem(business.manager, { name }) })
  }

  const rows = await runTransaction(server.createContext(), async ({ db }) => {
    await db.execute(sql`set local enable_seqscan = off`)
    return db.select({ number: bookings.number }).from(bookings).where(matchSearch(bookings.searchText, 'qX'))
  })

  expect(rows.map(({ number }) => number).sort()).toEqual([1001, 1002, 1003, 1004, 1005, 1006, 1007])
})

test('omits a booking that leaves the filter between the reads of the ids and of the records', async () => {
  const business = await createTestBusiness(server)
  const { id } = await createBooking(business)
  await createBooking(business)

  const { numbers } = await runTransaction(server.createContext(), async ({ db }) => {
    // Only the second read needs this table.
    await db.execute(sql`lock table booking_charges`)
    const pendingList = { numbers: listNumbers(business.manager, { status: 'requested' }) }
    await waitUntil(
      'the blocked read',
      async () =>
        (await db.execute(sql`select from pg_locks where relation = 'booking_charges'::regclass and not granted`))
          .rowCount,
    )
    await db.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.id, id))
    return pendingList
  })

  expect(await numbers).toEqual([1002])
})

test('pages through the matches of a number and of a name in order', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  for (const name of ['Lift 2000 b10', 'lift 2000 B9', 'Lift 2000 A']) {
    await createBooking({ ...business, item: await createItem(manager, { name }) })
  }
  const query = { search: '2000', limit: 2 }

  const [bookingPage, itemPage] = await Promise.all([manager.listBookings({ query }), manager.listItems({ query })])
  const lastItemPage = await manager.listItems({ query: { ...query, cursor: String(itemPage.nextCursor) } })

  expect(bookingPage.data.map(({ number }) => number)).toEqual([1003, 1002])
  expect(await listNumbers(manager, { ...query, cursor: String(bookingPage.nextCursor) })).toEqual([1001])
  expect([...itemPage.data, ...lastItemPage.data].map(({ name }) => name)).toEqual([
    'Lift 2000 A',
    'lift 2000 B9',
    'Lift 2000 b10',
  ])
})
