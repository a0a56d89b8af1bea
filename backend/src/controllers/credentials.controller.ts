import { randomUUID } from 'node:crypto'
import { API_PREFIX, buildPath, ENDPOINTS, type Credential, type ListQuery, type Page } from '@rentlark/contract'
import { eq, getTableColumns, sql } from 'drizzle-orm'
import type { SelectedFieldsFlat } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import type { MemberContext } from '../context'
import { matchSearch } from '../db/conditions'
import { fetchPage, type PageSource } from '../db/pagination'
import { requireRow } from '../errors'
import { hashText } from '../hashing'
import { generateApiKey } from '../middlewares/api-keys'
import { apiKeys, calendarFeeds } from '../models/credentials.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import type { Handler } from '../routes/handler'
import { recordAuditEvent } from '../services/audit.service'
import {
  assertCredentialLimit,
  CREDENTIAL_TABLES,
  matchActiveCredentials,
  revokeCredentials,
  type CredentialType,
} from '../services/credentials.service'
import { lockItem } from '../services/items.service'
import { lockMembership } from '../services/memberships.service'

const creatorName = sql<string>`${memberships.name}`

const fetchCredentialPage = <Columns extends SelectedFieldsFlat>(
  context: MemberContext,
  type: CredentialType,
  query: ListQuery,
  { columns, joins = [] }: Pick<PageSource<Columns>, 'columns' | 'joins'>,
): Promise<Page<SelectResultFields<Columns>>> => {
  const table = CREDENTIAL_TABLES[type]
  return fetchPage(context.db, query, {
    table,
    columns,
    joins: [[memberships, eq(memberships.id, table.creatorId)], ...joins],
    where: [matchActiveCredentials(context, type), matchSearch(table.searchText, query.search)],
    order: { keys: [table.createdAt, table.id], isDescending: true },
  })
}

/** Checks the limit, records the audit event, and returns the fields that both types of credential have. */
const prepareCredential = async (
  context: MemberContext,
  type: CredentialType,
  name: string,
  secret: string,
): Promise<Credential & { creatorId: string; secretHash: string }> => {
  const id = randomUUID()
  // A concurrent removal of the caller waits for this lock, and then revokes the new credential too.
  const creator = await lockMembership(context, context.membership.id)
  await assertCredentialLimit(context, type)
  await recordAuditEvent(context, { recordType: type, recordId: id, recordLabel: name, action: 'created' })
  return {
    id,
    businessId: creator.businessId,
    creatorId: creator.id,
    creatorName: creator.name,
    name,
    secretHash: hashText(secret),
    createdAt: context.now,
    lastUsedAt: null,
  }
}

export const listApiKeys: Handler<'listApiKeys'> = (context, { query }) =>
  fetchCredentialPage(context, 'api_key', query, { columns: { ...getTableColumns(apiKeys), creatorName } })

export const createApiKey: Handler<'createApiKey'> = async (context, { body: { name, scope } }) => {
  const secret = generateApiKey()
  const apiKey = {
    ...(await prepareCredential(context, 'api_key', name, secret)),
    scope,
    secretSuffix: secret.slice(-4),
  }
  await context.db.insert(apiKeys).values(apiKey)
  return { ...apiKey, secret }
}

export const revokeApiKey: Handler<'revokeApiKey'> = async (context, { params: { apiKeyId } }) => {
  requireRow(await revokeCredentials(context, 'api_key', eq(apiKeys.id, apiKeyId)), `apiKeyId ${apiKeyId}`)
}

export const listCalendarFeeds: Handler<'listCalendarFeeds'> = (context, { query }) =>
  fetchCredentialPage(context, 'calendar_feed', query, {
    columns: { ...getTableColumns(calendarFeeds), creatorName, itemName: items.name },
    joins: [[items, eq(items.id, calendarFeeds.itemId)]],
  })

export const createCalendarFeed: Handler<'createCalendarFeed'> = async (context, { body: { name, itemId = null } }) => {
  const feedToken = randomUUID()
  const item = itemId === null ? null : await lockItem(context, itemId)
  const feed = { ...(await prepareCredential(context, 'calendar_feed', name, feedToken)), itemId }
  await context.db.insert(calendarFeeds).values(feed)
  const url = context.config.publicUrl + API_PREFIX + buildPath(ENDPOINTS.getCalendar.path, { feedToken })
  return { ...feed, itemName: item?.name ?? null, url }
}

export const revokeCalendarFeed: Handler<'revokeCalendarFeed'> = async (context, { params: { feedId } }) => {
  requireRow(await revokeCredentials(context, 'calendar_feed', eq(calendarFeeds.id, feedId)), `feedId ${feedId}`)
}
