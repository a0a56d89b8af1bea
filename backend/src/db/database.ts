import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import { describeError, type Logger } from '../setup/logger'

const CONNECTION_TIMEOUT_MS = 15_000

export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient }

export const createPool = (databaseUrl: string, maxConnectionCount: number, logger: Logger): pg.Pool => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'rentlark',
    // Dates and instants are read as text. JIT compilation takes longer than any of the queries.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  })
  // An error event with no listener ends the process. The pool replaces a lost connection by itself.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn('database connection lost', describeError(error))),
  )
  pool.on('error', () => undefined)
  return pool
}

const databases = new WeakMap<Database['$client'], Database>()

/** Returns the one Drizzle instance of a pool or a connection. */
export const getDatabase = (client: Database['$client']): Database => {
  const db = databases.get(client) ?? drizzle({ client, casing: 'snake_case' })
  databases.set(client, db)
  return db
}

/**
 * Defines a prepared statement. It is prepared once per pool and once per connection, because a statement that is
 * prepared on the pool would run outside the caller's transaction.
 */
export const defineStatement = <Statement>(prepare: (db: Database) => Statement): ((db: Database) => Statement) => {
  const statements = new WeakMap<Database, Statement>()
  return (db) => {
    const statement = statements.get(db) ?? prepare(db)
    statements.set(db, statement)
    return statement
  }
}
