import type { TestServer } from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'

/** Returns the text of every row of every table. */
export const dumpDatabase = async (server: TestServer) => {
  const { db } = server.createContext()
  const tables = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables`)
  const selects = tables.rows.map(({ name }) => `select to_json(source) from ${name} as source`)
  return JSON.stringify((await db.execute(selects.join(' union all '))).rows)
}
