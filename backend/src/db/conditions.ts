import type { IsoDate } from '@rentlark/domain'
import { and, eq, gte, inArray, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { matchNonAsciiText } from '../models/columns'

interface ScopedTable {
  businessId: PgColumn
  clientId?: PgColumn
}

/** Matches the rows that the caller may read: the business's, and for a client, only their own of a table with `clientId`. */
export const matchScope = ({ business, membership }: BusinessContext, table: ScopedTable): SQL =>
  membership?.role === 'client' && table.clientId
    ? sql`${eq(table.businessId, business.id)} and ${eq(table.clientId, membership.id)}`
    : eq(table.businessId, business.id)

/** Matches the row `id`, if the caller may read it. */
export const matchRecord = (context: BusinessContext, table: ScopedTable & { id: PgColumn }, id: string): SQL =>
  sql`${eq(table.id, id)} and ${matchScope(context, table)}`

/** `matchRecord` for a prepared statement, whose placeholder values come from `identifyRecord`. */
export const matchIdentifiedRecord = (table: ScopedTable & { id: PgColumn }): SQL | undefined =>
  and(
    eq(table.id, sql.placeholder('id')),
    eq(table.businessId, sql.placeholder('businessId')),
    table.clientId && sql`${table.clientId} = coalesce(${sql.placeholder('callerClientId')}, ${table.clientId})`,
  )

export const identifyRecord = ({ business, membership }: BusinessContext, id: string): Record<string, unknown> => ({
  id,
  businessId: business.id,
  callerClientId: membership?.role === 'client' ? membership.id : null,
})

/** Matches one value or any of several. An undefined filter gives no condition. */
export const matchFilter = <Column extends PgColumn>(
  column: Column,
  filter: Column['_']['data'] | Column['_']['data'][] | undefined,
): SQL | undefined => (filter === undefined ? undefined : inArray(column as PgColumn, [filter].flat()))

/** Matches the rows that satisfy `condition` if `flag` is true, and the others if it is false. */
export const matchFlag = (condition: SQL, flag: boolean | undefined): SQL | undefined =>
  (flag ? condition : sql`(${condition}) is not true`).if(flag !== undefined)

/** Both bounds are optional and inclusive. */
export const matchDateRange = (column: PgColumn, { from, to }: { from?: IsoDate; to?: IsoDate }): SQL | undefined =>
  and(from ? gte(column, from) : undefined, to ? lte(column, to) : undefined)

/**
 * Matches two ASCII letters or digits, which contain no trigram. The second condition lists everything that can follow
 * them, so it excludes no match, and lets the search indexes find a rare pair without a table scan. Unlike LIKE,
 * `strpos` leaves the planner's row estimate to that condition.
 */
const matchCharacterPair = (searchText: SQLWrapper, pair: string): SQL => sql`(
  strpos(${searchText}, ${pair}) <> 0
  and (${searchText} ~ ${`${pair}[[:ascii:]]`} or ${searchText} like ${`%${pair}`} or ${matchNonAsciiText(searchText)})
)`

/**
 * Matches `search` as literal text anywhere in a column of normalized search text. An empty search gives no condition.
 * Keep it out of named prepared statements, whose generic plan skips the trigram index.
 */
export const matchSearch = (searchText: SQLWrapper, search = ''): SQL | undefined =>
  /^[a-z\d]{2}$/i.test(search)
    ? matchCharacterPair(searchText, search.toLowerCase())
    : sql`${searchText} like build_search_pattern(${search})`.if(search)
