import { randomBytes } from 'node:crypto'
import { userInfo } from 'node:os'
import { getDatabaseError } from '@rentlark/backend/db/errors'
import { connectDatabase } from '@rentlark/backend/setup/migrate'
import { StartupError } from '@rentlark/backend/setup/startup-error'
import pg from 'pg'

/** The usual ways into a local PostgreSQL: Homebrew and Postgres.app, a container, and Debian's peer authentication. */
const listLocalUrls = (): string[] => {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username)
  const port = process.env.PGPORT ?? 5432
  return [
    `postgres://${userName}@127.0.0.1:${port}/postgres`,
    `postgres://postgres@127.0.0.1:${port}/postgres`,
    `postgres://${userName}@localhost:${port}/postgres?host=/var/run/postgresql`,
  ]
}

/** Returns `DATABASE_URL`, or else the address of the local PostgreSQL. */
const findPostgresUrl = async (): Promise<string> => {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL
  }
  for (const url of listLocalUrls()) {
    const client = await connectDatabase(url).catch(() => null)
    if (client) {
      await client.end()
      return url
    }
  }
  throw new StartupError(
    'Cannot connect to a local PostgreSQL. Start it, or set DATABASE_URL=postgres://user:password@localhost:5432/rentlark_dev.',
  )
}

const replaceDatabaseName = (postgresUrl: string, databaseName: string): string => {
  const url = new URL(postgresUrl)
  url.pathname = `/${databaseName}`
  return url.href
}

/** Runs one statement on the maintenance database of the server at `postgresUrl`. */
export const runMaintenanceStatement = async (postgresUrl: string, statement: string): Promise<pg.QueryResult> => {
  const client = await connectDatabase(replaceDatabaseName(postgresUrl, 'postgres'))
  try {
    return await client.query(statement)
  } catch (error) {
    throw new StartupError(
      `PostgreSQL refused "${statement}" (${(error as Error).message}). Set DATABASE_URL to a role that may create databases.`,
      { cause: error },
    )
  } finally {
    await client.end()
  }
}

export const hasDatabase = async (name: string): Promise<boolean> => {
  const statement = `select from pg_database where datname = ${pg.escapeLiteral(name)}`
  return (await runMaintenanceStatement(await findPostgresUrl(), statement)).rowCount === 1
}

export const dropDatabase = async (name: string): Promise<void> => {
  await runMaintenanceStatement(await findPostgresUrl(), `drop database ${pg.escapeIdentifier(name)} with (force)`)
}

export const renameDatabase = async (name: string, newName: string): Promise<void> => {
  const statement = `alter database ${pg.escapeIdentifier(name)} rename to ${pg.escapeIdentifier(newName)}`
  await runMaintenanceStatement(await findPostgresUrl(), statement)
}

export interface TemporaryDatabase {
  name: string
  url: string
  drop: () => Promise<void>
}

const createRandomDatabase = async (creationOptions: string): Promise<TemporaryDatabase> => {
  const postgresUrl = await findPostgresUrl()
  const name = `rentlark_test_${randomBytes(6).toString('hex')}`
  await runMaintenanceStatement(postgresUrl, `create database ${pg.escapeIdentifier(name)} ${creationOptions}`)
  return { name, url: replaceDatabaseName(postgresUrl, name), drop: () => dropDatabase(name) }
}

/** Creates an empty database with a random name. */
export const createTemporaryDatabase = (): Promise<TemporaryDatabase> => createRandomDatabase('')

/** Creates a copy, with a random name, of the large database `sourceName`. */
export const copyDatabase = (sourceName: string): Promise<TemporaryDatabase> =>
  createRandomDatabase(`template ${pg.escapeIdentifier(sourceName)} strategy file_copy`)

const DEV_DATABASE_NAME = 'rentlark_dev'
const INVALID_CATALOG_NAME = '3D000'

/** Returns the address of the dev database, after creating it if it does not exist. */
export const prepareDevDatabase = async (): Promise<string> => {
  const databaseUrl = process.env.DATABASE_URL || replaceDatabaseName(await findPostgresUrl(), DEV_DATABASE_NAME)
  try {
    await (await connectDatabase(databaseUrl)).end()
  } catch (error) {
    if (getDatabaseError((error as Error).cause)?.code !== INVALID_CATALOG_NAME) {
      throw error
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
    await runMaintenanceStatement(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`)
  }
  return databaseUrl
}
