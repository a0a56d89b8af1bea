import { execFile } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { promisify } from 'node:util'
import { expect, test } from '@jest/globals'
import { createHttpApi } from '@rentlark/app-core/api'
import type { Deployment } from '@rentlark/dev/production'
import { createIssuedInvoice, loadMember, type TestMember } from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'
import { createTestDeployment, startCluster } from '../support/cluster'
import { checkInvariants, listAll } from '../support/invariants'
import { startWorkload } from '../support/workload'

const DEPLOYMENT_PAGE_URL = new URL('../../../docs/deployment.md', import.meta.url)

/** Runs the shell block of the deployment page that contains `command`. */
const runDocumentedSteps = async (
  command: string,
  { databaseUrl, mediaDirectory }: Deployment,
  backupDirectory: string,
) => {
  const blocks = [...(await readFile(DEPLOYMENT_PAGE_URL, 'utf8')).matchAll(/```sh\n(.*?)```/gs)].map(
    (match) => match[1]!,
  )
  await promisify(execFile)('sh', ['-ec', blocks.find((block) => block.includes(command))!], {
    cwd: backupDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
  })
}

const readTables = async ({ db }: Deployment) => {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  )
  return Promise.all(
    rows.map(async ({ name }) => [
      name,
      (await db.execute(sql`select record::text from ${sql.identifier(name)} as record order by 1`)).rows,
    ]),
  )
}

const readRecords = async (manager: TestMember) => {
  const incidents = await listAll(manager.listIncidents)
  return {
    ...(await checkInvariants(manager)),
    incidents,
    matchingClients: await manager.listMemberships({ query: { search: 'CÄRL' } }),
    images: await Promise.all(incidents.map(({ imageKeys }) => manager.getMedia({ key: imageKeys[0]! }))),
  }
}

test('restores the documented backup into an empty database, reads everything back, and continues the numbering', async () => {
  const environment = { SESSION_SECRET: 'the-same-secret-before-and-after-the-restore' }
  const cluster = await startCluster({ environment })
  const { deployment, manager, client } = cluster
  const workload = await startWorkload(cluster)
  await workload.verifyResult()
  const expectedRecords = await readRecords(manager)
  const backupDirectory = dirname(deployment.mediaDirectory)
  const target = await createTestDeployment()

  await runDocumentedSteps('pg_dump', deployment, backupDirectory)
  await runDocumentedSteps('pg_restore', target, backupDirectory)

  expect(await readTables(target)).toEqual(await readTables(deployment))
  const { url: serverUrl } = await target.startReplica({ environment })
  const restoredManager = await loadMember(
    { ...manager, ...createHttpApi({ serverUrl, getToken: () => manager.token }) },
    manager.business.id,
  )
  expect(await readRecords(restoredManager)).toEqual(expectedRecords)
  const booking = await restoredManager.createBooking({
    body: {
      clientId: client.id,
      itemId: expectedRecords.bookings[0]!.itemId,
      start: '2131-01-01',
      end: '2131-01-02',
      confirm: true,
    },
  })
  expect([booking.number, (await createIssuedInvoice(restoredManager, { bookingId: booking.id })).number]).toEqual([
    1005,
    'INV-0005',
  ])
})
