import { expect, test } from '@jest/globals'
import { createItem, createTestEmail } from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import { sql } from 'drizzle-orm'
import { countValues, getOutcome, listIndexes, mapConcurrently, startCluster, type Cluster } from '../support/cluster'
import { checkInvariants, listAll, listSortedIds } from '../support/invariants'

const CALLER_COUNT = 64

/** The server retries a deadlock, so only PostgreSQL's counter shows one. A connection reports it when it closes. */
const expectNoDeadlock = async ({ deployment, replicas }: Cluster) => {
  expect(await Promise.all(replicas.map((replica) => replica.stop()))).toEqual([0, 0])
  const { rows } = await deployment.db.execute(
    sql`select deadlocks::integer from pg_stat_database where datname = current_database()`,
  )
  expect(rows).toEqual([{ deadlocks: 0 }])
}

test('1,000 competing confirmations of multi-item orders in opposite order fill the stock exactly', async () => {
  const cluster = await startCluster()
  const { manager, client } = cluster
  const items = await Promise.all(
    listIndexes(4).map(async () => ({ itemId: (await createItem(manager, { stockQuantity: 3 })).id })),
  )
  // 20 separate date ranges, each requested by 50 orders.
  const requests = await mapConcurrently(listIndexes(1000), CALLER_COUNT, (index) => {
    const start = addDays('2131-01-01', 5 * Math.floor(index / 50))
    return manager.createBooking({
      body: {
        clientId: client.id,
        items: index % 2 ? items : items.toReversed(),
        start,
        end: addDays(start, 1 + (index % 4)),
      },
    })
  })

  const outcomes = await mapConcurrently(requests, CALLER_COUNT, ({ id }) =>
    getOutcome(manager.confirmBooking({ bookingId: id })),
  )

  expect(countValues(outcomes)).toEqual({ ok: 60, booking_conflict: 940 })
  const { bookings } = await checkInvariants(manager)
  expect(listSortedIds(bookings.filter(({ status }) => status === 'confirmed'))).toEqual(
    listSortedIds(requests.filter((_, index) => outcomes[index] === 'ok')),
  )
  await expectNoDeadlock(cluster)
})

test('competing issues number each invoice once, and competing payments stop at its total', async () => {
  const cluster = await startCluster()
  const { manager, client } = cluster
  const item = await createItem(manager, { stockQuantity: 100 })
  const drafts = await mapConcurrently(listIndexes(100), CALLER_COUNT, async () => {
    const booking = await manager.createBooking({
      body: { clientId: client.id, itemId: item.id, start: '2131-01-01', end: '2131-01-04', confirm: true },
    })
    return manager.createInvoice({ body: { bookingId: booking.id } })
  })
  const invoiceIds = drafts.flatMap(({ id }) => Array<string>(5).fill(id))

  const issueOutcomes = await mapConcurrently(invoiceIds, CALLER_COUNT, (invoiceId) =>
    getOutcome(manager.issueInvoice({ invoiceId })),
  )
  const paymentOutcomes = await mapConcurrently(invoiceIds, CALLER_COUNT, (invoiceId) =>
    getOutcome(manager.createPayment({ body: { invoiceId, amount: 5000, method: 'cash' } })),
  )

  expect(countValues(issueOutcomes)).toEqual({ ok: 100, invalid_transition: 400 })
  expect(countValues(paymentOutcomes)).toEqual({ ok: 300, amount_exceeds_balance: 200 })
  const { invoices, payments } = await checkInvariants(manager)
  expect([countValues(invoices.map(({ status }) => status)), payments.length]).toEqual([{ paid: 100 }, 300])
  await expectNoDeadlock(cluster)
})

test('of 10 users who redeem one invite at once, one becomes a client', async () => {
  const cluster = await startCluster()
  const { manager, signInNewUser } = cluster
  const users = await Promise.all(listIndexes(50).map(signInNewUser))
  const invites = await Promise.all(
    listIndexes(5).map(() => manager.createInvite({ body: { name: 'Ivy Invitee', email: createTestEmail() } })),
  )

  const outcomes = await Promise.all(
    users.map((user, index) => getOutcome(user.redeemInvite({ body: invites[index % 5]! }))),
  )

  expect(countValues(outcomes)).toEqual({ ok: 5, invite_invalid: 45 })
  const memberUserIds = (await listAll(manager.listMemberships)).flatMap(({ role, userId }) =>
    role === 'client' && userId ? [userId] : [],
  )
  expect(memberUserIds.sort()).toEqual(
    listSortedIds(users.filter((_, index) => outcomes[index] === 'ok').map(({ user }) => user)),
  )
  await checkInvariants(manager)
  await expectNoDeadlock(cluster)
})
