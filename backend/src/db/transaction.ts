import { setImmediate } from 'node:timers/promises'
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

/** The errors of the deferred statements of each open transaction. */
const deferredErrors = new WeakMap<Database, unknown[]>()

/**
 * Continues a transaction without waiting for `statement`, which is one statement that is already sent. PostgreSQL
 * runs it before the next one, and its failure fails the transaction. Outside a transaction, it waits.
 */
export const deferStatement = async (db: Database, statement: Promise<unknown>): Promise<void> => {
  const errors = deferredErrors.get(db)
  if (errors) {
    statement.catch((error: unknown) => errors.push(error))
  } else {
    await statement
  }
}

/**
 * Waits for steps whose first statements share one round trip. PostgreSQL runs those in order, each with a snapshot of
 * its own. Unlike `Promise.all`, it waits for every step before it throws, so none outlasts its transaction.
 */
export const awaitPipeline = async <const Steps extends readonly unknown[]>(
  steps: Steps,
): Promise<{ -readonly [Index in keyof Steps]: Awaited<Steps[Index]> }> => {
  await Promise.allSettled(steps)
  return Promise.all(steps)
}

const attemptTransaction = async <Result>(pool: pg.Pool, run: (db: Database) => Promise<Result>): Promise<Result> => {
  const connection = await pool.connect()
  const db = getDatabase(connection)
  const errors: unknown[] = []
  let isBroken = false
  deferredErrors.set(db, errors)
  try {
    await deferStatement(db, connection.query('begin'))
    const result = await run(db)
    // After this, each deferred statement has either been sent, or failed before it reached PostgreSQL.
    await setImmediate()
    // After a statement error that was deferred or caught, PostgreSQL answers COMMIT with ROLLBACK and no error.
    if (errors.length > 0 || (await connection.query('commit')).command !== 'COMMIT') {
      throw new Error('transaction was aborted by a caught statement error')
    }
    return result
  } catch (error) {
    await connection.query('rollback').catch(() => (isBroken = true))
    // The statements after a failed one report only that the transaction is aborted.
    throw errors[0] ?? error
  } finally {
    deferredErrors.delete(db)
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
