import { readdir, readFile } from 'node:fs/promises'
import { expect, test } from '@jest/globals'
import { findFreePort } from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'
import { createTestDeployment } from '../support/cluster'

const ROOT_URL = new URL('../../../', import.meta.url)

test('replicas that start together migrate once, and an older build refuses a newer schema', async () => {
  const { db, startReplica } = await createTestDeployment()
  const migrationFiles = (await readdir(new URL('backend/migrations', ROOT_URL))).filter((name) =>
    name.endsWith('.sql'),
  )

  await Promise.all([startReplica(), startReplica(), startReplica()])

  expect((await db.execute(sql`select from drizzle.__drizzle_migrations`)).rowCount).toBe(migrationFiles.length)
  await db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) select 'newer', max(created_at) + 1 from drizzle.__drizzle_migrations`,
  )
  await expect(startReplica()).rejects.toThrow(
    /code 1: The database has \d+ migrations and this build knows \d+\. .*\n$/,
  )
})

test('stops with one line that names an invalid setting or an unreachable database', async () => {
  const { startReplica } = await createTestDeployment()
  const closedPort = await findFreePort()

  await expect(
    startReplica({
      environment: { SESSION_SECRET: 'short', PUBLIC_URL: 'http://rentals.example.test', MAIL_FROM: '' },
    }),
  ).rejects.toThrow(
    'code 1: Invalid settings: PUBLIC_URL must use https:// unless its host is a loopback address; SESSION_SECRET must have at least 32 characters; MAIL_FROM is required. See .env.example.\n',
  )
  await expect(
    startReplica({ environment: { DATABASE_URL: `postgres://rentlark:hunter2@127.0.0.1:${closedPort}/rentlark` } }),
  ).rejects.toThrow(
    `code 1: Cannot connect to PostgreSQL at 127.0.0.1:${closedPort} (connect ECONNREFUSED 127.0.0.1:${closedPort}). Start it, or correct DATABASE_URL.\n`,
  )
  await expect(startReplica({ environment: { MEDIA_DIRECTORY: `${process.execPath}/media` } })).rejects.toThrow(
    /code 1: MEDIA_DIRECTORY .* is not writable .*\n$/,
  )
})

test.each(['backend/dist/', 'frontend/dist/assets/'])(
  '%s contains no test login and no stand-in',
  async (directory) => {
    const fileNames = (await readdir(new URL(directory, ROOT_URL))).filter((name) => name.endsWith('.js'))
    const sources = await Promise.all(fileNames.map((name) => readFile(new URL(directory + name, ROOT_URL), 'utf8')))

    expect(sources.length).toBeGreaterThan(0)
    expect(
      fileNames.filter((_, index) =>
        /dev\/src\/|Alex Morgan|Test accounts|checkout\.invalid|development-only/.test(sources[index]!),
      ),
    ).toEqual([])
  },
)
