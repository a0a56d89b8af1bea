import { idSchema } from '@rentlark/contract'
import { addDays, type AuditChanges, type IsoDate } from '@rentlark/domain'
import { and, arrayContains, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { matchFilter, matchScope, matchSearch } from '../db/conditions'
import { bypassSortIndex } from '../db/pagination'
import { fetchSearchPage } from '../db/search-pages'
import { auditEvents } from '../models/audit.model'
import { taxRates } from '../models/businesses.model'
import { apiKeys } from '../models/credentials.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import type { Handler } from '../routes/handler'

const EVENT_ORDER = { keys: [auditEvents.at, auditEvents.id], isDescending: true }

const actors = alias(memberships, 'actors')

const selectStartOfDay = ({ business }: BusinessContext, date: IsoDate): SQL =>
  sql`(${date}::timestamp at time zone ${business.timeZone})`

const listReferencedIds = (changes: AuditChanges | null): string[] =>
  Object.entries(changes ?? {})
    .flatMap(([field, { from, to }]) => (field.endsWith('Id') ? [from, to] : []))
    .flatMap((value) => idSchema.safeParse(value).data ?? [])

/** Returns the names of the items and tax rates among `ids`, archived ones included. */
const loadReferenceNames = async (context: BusinessContext, ids: string[]): Promise<[id: string, name: string][]> => {
  const tables = ids.length > 0 ? [items, taxRates] : []
  const rows = await Promise.all(
    tables.map((table) =>
      context.db
        .select({ id: table.id, name: table.name })
        .from(table)
        .where(and(matchScope(context, table), inArray(table.id, ids))),
    ),
  )
  return rows.flat().map(({ id, name }) => [id, name])
}

export const listAuditEvents: Handler<'listAuditEvents'> = async (context, { query }) => {
  const { recordId, from, to } = query
  const page = await fetchSearchPage(context.db, query, {
    table: auditEvents,
    columns: {
      ...getTableColumns(auditEvents),
      actorName: actors.name,
      apiKeyName: apiKeys.name,
      recordRole: memberships.role,
    },
    joins: [
      [sql`${memberships} as ${actors}`, eq(actors.id, auditEvents.actorId)],
      [apiKeys, eq(apiKeys.id, auditEvents.apiKeyId)],
      [memberships, eq(memberships.id, auditEvents.recordId)],
    ],
    where: [
      matchScope(context, auditEvents),
      matchFilter(auditEvents.actorId, query.actorId),
      matchFilter(auditEvents.apiKeyId, query.apiKeyId),
      matchFilter(auditEvents.recordType, query.recordType),
      matchFilter(auditEvents.action, query.action),
      recordId ? or(eq(auditEvents.recordId, recordId), arrayContains(auditEvents.parentIds, [recordId])) : undefined,
      from ? sql`${auditEvents.at} >= ${selectStartOfDay(context, from)}` : undefined,
      to ? sql`${auditEvents.at} < ${selectStartOfDay(context, addDays(to, 1))}` : undefined,
    ],
    searchCondition: matchSearch(auditEvents.searchText, query.search),
    order: recordId ? bypassSortIndex(EVENT_ORDER) : EVENT_ORDER,
  })
  const names = await loadReferenceNames(
    context,
    page.data.flatMap(({ changes }) => listReferencedIds(changes)),
  )
  const data = page.data.map(({ changes, parentIds, ...event }) => {
    const ids = listReferencedIds(changes)
    const referenceNames = Object.fromEntries(names.filter(([id]) => ids.includes(id)))
    return { ...event, parentIds: parentIds ?? [], changes: changes ?? {}, referenceNames }
  })
  return { ...page, data }
}
