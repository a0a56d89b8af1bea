import { bindBusiness, createHttpApi } from '@rentlark/app-core/api'
import type { ApiKeyScope } from '@rentlark/contract'
import type { TestMember, TestServer } from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'

/** Returns the API of the manager's business, authenticated by a new API key. */
export const createKeyCaller = async (server: TestServer, manager: TestMember, scope: ApiKeyScope) => {
  const { id: apiKeyId, secret } = await manager.createApiKey({ body: { name: 'Website', scope } })
  const token = secret ?? ''
  const api = createHttpApi({ serverUrl: server.url, getToken: () => token })
  return { ...bindBusiness(api, manager.business.id), apiKeyId, token }
}

/** Returns the text of every row of every table. */
export const dumpDatabase = async (server: TestServer) => {
  const { db } = server.createContext()
  const tables = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables`)
  const selects = tables.rows.map(({ name }) => `select to_json(source) from ${name} as source`)
  return JSON.stringify((await db.execute(selects.join(' union all '))).rows)
}
