import { expect, test } from '@jest/globals'
import { createItem, createManager } from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'
import type { Database } from '../src/db/database'
import { getDatabaseError } from '../src/db/errors'
import { awaitPipeline, deferStatement, runTransaction } from '../src/db/transaction'
import { updateItemRow } from '../src/services/items.service'
import { setUpServer } from './support/server'

const server = setUpServer()

/** Renames a new item and then calls `run`, in one transaction. Returns the error and the stored name. */
const renameItemThen = async (run: (db: Database, itemId: string) => Promise<unknown>) => {
  const manager = await createManager(server)
  const { id } = await createItem(manager, { name: 'Original' })
  const error = await runTransaction(server.createContext(), async ({ db }) => {
    await deferStatement(db, updateItemRow(db, { id, name: 'Renamed' }))
    await run(db, id)
  }).catch((error) => error)
  return { error, name: (await manager.getItem({ itemId: id })).name }
}

test('commits a deferred statement', async () => {
  expect(await renameItemThen(async () => {})).toEqual({ error: undefined, name: 'Renamed' })
})

test.each([false, true])(
  'rolls back and throws the error of a deferred statement, with a later statement: %s',
  async (hasLaterStatement) => {
    const { error, name } = await renameItemThen(async (db, id) => {
      await deferStatement(db, updateItemRow(db, { id, dailyRate: -1 }))
      if (hasLaterStatement) {
        await db.execute(sql`select 1`)
      }
    })

    expect([getDatabaseError(error)?.constraint, name]).toEqual(['items_amounts_check', 'Original'])
  },
)

test('rolls back when a deferred statement fails before it is sent', async () => {
  const { error, name } = await renameItemThen((db, id) =>
    deferStatement(db, updateItemRow(db, { id, archivedAt: NaN })),
  )

  expect([error.name, name]).toEqual(['RangeError', 'Original'])
})

test('keeps every step of a failed pipeline inside the transaction', async () => {
  const { error, name } = await renameItemThen((db, id) =>
    awaitPipeline([
      Promise.reject(new Error('first step failed')),
      db.execute(sql`select pg_sleep(0.02)`).then(() => updateItemRow(db, { id, name: 'Late' })),
    ]),
  )

  expect([error.message, name]).toEqual(['first step failed', 'Original'])
})

test('writes every subset of columns, beyond the count of prepared variants', async () => {
  const { id } = await createItem(await createManager(server))
  const keys = ['dailyRate', 'weeklyRate', 'monthlyRate', 'deposit', 'bufferDays']
  const expectedValues = {}

  for (let subset = 1; subset < 2 ** keys.length; subset++) {
    const update = Object.fromEntries(keys.filter((_, index) => subset & (1 << index)).map((key) => [key, subset]))
    expect(await updateItemRow(server.createContext().db, { ...update, id })).toMatchObject(
      Object.assign(expectedValues, update),
    )
  }
})
