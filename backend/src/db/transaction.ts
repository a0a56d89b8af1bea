import pg from 'pg'
import { getDatabase, type Database } from './database'
import { getDatabaseError } from './errors'

const MAX_ATTEMPT_COUNT = 5
const DEADLOCK_DETECTED = '40P01'

/** Thrown in a transaction to roll it back, call `prepare` outside any transaction, and run it again. */
export class TransactionRestart extends Error {
  override readonly name = 'TransactionRestart'

  constructor(
    reason: string,
    readonly prepare: (db: Database) => Promise<unknown>,
  ) {
    super(reason)
  }
}

const attemptTransaction = async <Result>(pool: pg.Pool, run: (db: Database) => Promise<Result>): Promise<Result> => {
  const connection = await pool.connect()
  let isBroken = false
  try {
    await connection.query('begin')
    const result = await run(getDatabase(connection))
    // After a statement error that `run` caught, PostgreSQL answers COMMIT with ROLLBACK and no error.
    const { command } = await connection.query('commit')
    if (command !== 'COMMIT') {
      throw new Error('transaction was aborted by a caught statement error')
    }
    return result
  } catch (error) {
    await connection.query('rollback').catch(() => (isBroken = true))
    throw error
  } finally {
    connection.release(isBroken)
  }
}

/**
 * Calls `run` with a context whose `db` is a transaction, or with `context` itself if it already has one. `run` can be
 * called more than once. Lock rows in this order: booking, items, invoices, business counters.
 */
export const runTransaction = async <Scope extends { db: Database }, Result>(
  context: Scope,
  run: (context: Scope) => Promise<Result>,
): Promise<Result> => {
  const pool = context.db.$client
  if (!(pool instanceof pg.Pool)) {
    return run(context)
  }
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(pool, (db) => run({ ...context, db }))
    } catch (error) {
      const isRestart = error instanceof TransactionRestart
      if (attemptCount === MAX_ATTEMPT_COUNT || !(isRestart || getDatabaseError(error)?.code === DEADLOCK_DETECTED)) {
        throw error
      }
      if (isRestart) {
        await error.prepare(context.db)
      }
    }
  }
}
