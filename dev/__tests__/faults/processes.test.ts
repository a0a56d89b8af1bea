import { expect, test } from '@jest/globals'
import { createItem, waitUntil } from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'
import { startCluster } from '../support/cluster'
import { checkInvariants } from '../support/invariants'
import { startWorkload } from '../support/workload'

test('loses and repeats no write when a replica is killed 20 times during writes, uploads and jobs', async () => {
  const cluster = await startCluster()
  const workload = await startWorkload(cluster)
  let replica = cluster.replicas[1]

  for (let killCount = 0; killCount < 20; killCount++) {
    await workload.waitForProgress()
    expect(await replica.stop('SIGKILL')).toBeNull()
    replica = await cluster.deployment.startReplica({ port: Number(new URL(replica.url).port) })
  }

  await workload.verifyResult()
})

test('SIGTERM refuses new connections, and lets a running request finish', async () => {
  const { deployment, replicas, manager, directManager, client } = await startCluster()
  const item = await createItem(manager)
  const { id: bookingId } = await manager.createBooking({
    body: { clientId: client.id, itemId: item.id, start: '2131-01-01', end: '2131-01-04' },
  })

  const { confirmation, exit } = await deployment.db.transaction(async (transaction) => {
    await transaction.execute(sql`select from bookings where id = ${bookingId} for update`)
    const confirmation = directManager.confirmBooking({ bookingId })
    await waitUntil(
      'a request that waits for the lock',
      async () =>
        (
          await deployment.db.execute(
            sql`select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`,
          )
        ).rowCount,
    )
    const exit = replicas[0].stop('SIGTERM')
    await waitUntil('a refused connection', () =>
      fetch(`${replicas[0].url}/api/health`).then(
        () => false,
        () => true,
      ),
    )
    return { confirmation, exit }
  })

  expect(await confirmation).toMatchObject({ status: 'confirmed' })
  expect(await exit).toBe(0)
  expect((await checkInvariants(manager)).bookings).toMatchObject([{ id: bookingId, status: 'confirmed' }])
})
