import type { ListQuery, Page } from '@rentlark/contract'
import { and, sql, type SQL } from 'drizzle-orm'
import type { PgTable, SelectedFieldsFlat } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import type { Database } from './database'
import {
  buildOrderClause,
  bypassSortIndex,
  fetchPage,
  matchRowsAfter,
  type PageOrder,
  type PageSource,
} from './pagination'

export const TRIGRAM_LENGTH = 3

/** A text that matches at least one in this many rows is found faster by a scan than through the trigram index. */
const SCANNED_ROWS_PER_MATCH = 80

/** A number or a part of one, which is never frequent. */
const NUMBER_PATTERN = /\d{3}/

export interface SearchSource<Columns extends SelectedFieldsFlat> extends PageSource<Columns> {
  /** The only table that `where` and `order` refer to. */
  table: PgTable
  searchCondition: SQL | undefined
}

/**
 * `fetchPage` for a search of a large table. The planner cannot tell a frequent text from a rare one, and either wrong
 * plan reads much of the table. So this scans a bounded count of rows in order, and uses the index if too few match.
 */
export const fetchSearchPage = async <Columns extends SelectedFieldsFlat>(
  db: Database,
  query: ListQuery,
  source: SearchSource<Columns>,
): Promise<Page<SelectResultFields<Columns>>> => {
  const { table, where, order, searchCondition } = source
  if (!searchCondition) {
    return fetchPage(db, query, source)
  }
  if (!query.includeTotal && !NUMBER_PATTERN.test(query.search ?? '')) {
    const firstRows = sql`(
      select *, xmin from ${table} where ${and(...where, matchRowsAfter(query.cursor, order))}
      ${buildOrderClause(order)} limit ${(query.limit + 1) * SCANNED_ROWS_PER_MATCH}
    ) as ${table}`
    const page = await fetchPage(db, query, { ...source, table: firstRows, where: [searchCondition] })
    if (page.nextCursor) {
      return page
    }
  }
  return fetchPage(db, query, { ...source, where: [...where, searchCondition], order: bypassSortIndex(order) })
}

/** The order of a list that is searched and sorted by name, where the names that start with `search` are adjacent. */
export const planNameSearchOrder = (search: string | undefined, order: PageOrder): PageOrder =>
  search && search.length >= TRIGRAM_LENGTH ? bypassSortIndex(order) : order
