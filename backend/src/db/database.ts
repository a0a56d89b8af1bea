import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import { describeError, type Logger } from '../setup/logger'
import { BatchingSocket } from './batching-socket'

const CONNECTION_TIMEOUT_MS = 15_000
// A new connection has no prepared statements and no catalog cache, so its first requests are many times slower.
const IDLE_TIMEOUT_MS = 600_000
// Shorter than the idle timeouts of NAT gateways and load balancers.
const KEEP_ALIVE_DELAY_MS = 60_000

const SESSION_SETTINGS = [
  // Dates and instants are read as text.
  'TimeZone=UTC',
  'DateStyle=ISO',
  // JIT compilation takes longer than any of the queries.
  'jit=off',
  // The default assumes a rotating disk, and prefers a table scan to a search index.
  'random_page_cost=1.5',
  // The joins of a year's report then fit in memory.
  'work_mem=16MB',
  // Each search reads the whole pending list of its index, and the write that fills the list has to merge it.
  'gin_pending_list_limit=128kB',
]

export const COLUMN_CASING = 'snake_case'

/** Builds the statements that `prepareQuery` takes. It has no connection. */
export const statementBuilder = drizzle.mock({ casing: COLUMN_CASING })

export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient }

export const createPool = (databaseUrl: string, maxConnectionCount: number, logger: Logger): pg.Pool => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    pipeline: true,
    stream: () => new BatchingSocket(),
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    application_name: 'rentlark',
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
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
  const db = databases.get(client) ?? drizzle({ client, casing: COLUMN_CASING })
  databases.set(client, db)
  return db
}
