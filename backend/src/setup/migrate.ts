import { readMigrationFiles } from 'drizzle-orm/migrator'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { unwrapQueryError } from '../db/errors'
import { MIGRATIONS_DIRECTORY } from '../paths'
import { StartupError } from './startup-error'

/** Opens one connection. The error names the server, and omits the password. */
export const connectDatabase = async (databaseUrl: string): Promise<pg.Client> => {
  let client: pg.Client | undefined
  try {
    client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
    await client.connect()
    return client
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    const address = client ? ` at ${client.host}:${client.port}` : ''
    throw new StartupError(
      `Cannot connect to PostgreSQL${address} (${message || code}). Start it, or correct DATABASE_URL.`,
      { cause: error },
    )
  }
}

const applyMigrations = async (client: pg.Client): Promise<void> => {
  const options = { migrationsFolder: MIGRATIONS_DIRECTORY }
  await migrate(drizzle(client), options).catch((error: unknown) => {
    const { message } = unwrapQueryError(error) as Error
    throw new StartupError(
      `A migration failed, and none was applied (${message}). DATABASE_URL must name a UTF-8 database and its owner.`,
      { cause: error },
    )
  })
  const { rowCount: appliedCount } = await client.query('select from drizzle.__drizzle_migrations')
  const knownCount = readMigrationFiles(options).length
  if (appliedCount && appliedCount > knownCount) {
    throw new StartupError(
      `The database has ${appliedCount} migrations and this build knows ${knownCount}. Run the newer release, or restore a backup.`,
    )
  }
}

/**
 * Applies the pending migrations, and then calls `install` for the tables that a library creates. Replicas that start
 * together do this one at a time.
 */
export const migrateDatabase = async (databaseUrl: string, install: () => Promise<void>): Promise<void> => {
  const client = await connectDatabase(databaseUrl)
  try {
    await client.query("select pg_advisory_lock(hashtext('rentlark:migrations'))")
    await applyMigrations(client)
    await install()
  } finally {
    await client.end()
  }
}
