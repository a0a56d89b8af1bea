import { sql } from 'drizzle-orm'
import { readSessionCookie } from '../middlewares/session-cookie'
import type { Handler } from '../routes/handler'

export const getHealth: Handler<'getHealth'> = async ({ db }) => {
  await db.execute(sql`select 1`)
  return { status: 'ok' }
}

export const getServerInfo: Handler<'getServerInfo'> = async ({ config }, { http }) => ({
  providerName: config.provider?.name ?? null,
  hasSessionCookie: readSessionCookie(http.request) !== undefined,
})

export const getOpenApiDocument: Handler<'getOpenApiDocument'> = async ({ config }) =>
  (await import('../openapi/document')).buildOpenApiDocument(config.publicUrl)
