import { describe, expect, test } from '@jest/globals'
import { createBooking, createTestBusiness, waitUntil, type TestBusiness } from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'
import { runTransaction } from '../src/db/transaction'
import { setUpServer } from './support/server'

const server = setUpServer()

const waitForBlockedCount = (blockedCount: number) =>
  waitUntil(`${blockedCount} blocked transactions`, async () => {
    const { rowCount } = await server
      .createContext()
      .db.execute(sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`)
    return rowCount === blockedCount
  })

/** Starts the second request while the first is suspended at its audit event. Returns their error codes, or `ok`. */
const runOverlapping = async (...requests: (() => Promise<unknown>)[]) => {
  const results = await runTransaction(server.createContext(), async ({ db }) => {
    await db.execute(sql`lock table audit_events in share mode`)
    const pendingResults = []
    for (const sendRequest of requests) {
      pendingResults.push(
        sendRequest().then(
          () => 'ok',
          (error) => error.code,
        ),
      )
      await waitForBlockedCount(pendingResults.length)
    }
    return pendingResults
  })
  return Promise.all(results)
}

describe.each<[string, (business: TestBusiness) => Promise<unknown>, string, boolean]>([
  [
    'the client is archived',
    ({ manager, client }) => manager.deleteMembership({ membershipId: client.membershipId }),
    'item_in_use',
    false,
  ],
  ['the account is deleted', ({ client }) => client.deleteAccount(), 'invalid_transition', true],
  ['the item is deleted', ({ manager, item }) => manager.deleteItem({ itemId: item.id }), 'item_in_use', false],
])('a booking that is created while %s', (_, remove, expectedCode, confirm) => {
  test('prevents that if it starts first', async () => {
    const business = await createTestBusiness(server)

    expect(
      await runOverlapping(
        () => createBooking(business, { confirm }),
        () => remove(business),
      ),
    ).toEqual(['ok', expectedCode])
  })

  test('is refused if it starts second', async () => {
    const business = await createTestBusiness(server)

    expect(
      await runOverlapping(
        () => remove(business),
        () => createBooking(business, { confirm }),
      ),
    ).toEqual(['ok', 'not_found'])
  })
})

describe.each<[string, (business: TestBusiness, body: { name: string }) => Promise<unknown>]>([
  ['client', ({ manager, client }, body) => manager.updateMembership({ membershipId: client.membershipId, body })],
  ['item', ({ manager, item }, body) => manager.updateItem({ itemId: item.id, body })],
])('a booking that is created while its %s is renamed', (_, rename) => {
  test.each(['first', 'second'])('is found by the new name if it starts %s', async (position) => {
    const business = await createTestBusiness(server)
    const requests = [() => createBooking(business), () => rename(business, { name: 'Renamed' })]

    expect(await runOverlapping(...(position === 'first' ? requests : requests.toReversed()))).toEqual(['ok', 'ok'])
    expect((await business.manager.listBookings({ query: { search: 'Renamed' } })).data).toHaveLength(1)
  })
})
