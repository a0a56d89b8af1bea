import { readMigrationFiles } from 'drizzle-orm/migrator'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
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

/** Applies the pending migrations. Replicas that start together do so one at a time. */
export const migrateDatabase = async (databaseUrl: string): Promise<void> => {
  const client = await connectDatabase(databaseUrl)
  const options = { migrationsFolder: MIGRATIONS_DIRECTORY }
  try {
    await client.query("select pg_advisory_lock(hashtext('rentlark:migrations'))")
    await migrate(drizzle(client), options)
    const { rowCount: appliedCount } = await client.query('select from drizzle.__drizzle_migrations')
    const knownCount = readMigrationFiles(options).length
    if (appliedCount && appliedCount > knownCount) {
      throw new StartupError(
        `The database has ${appliedCount} migrations and this build knows ${knownCount}. Run the newer release, or restore a backup.`,
      )
    }
  } finally {
    await client.end()
  }
}
