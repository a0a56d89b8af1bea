import type { ListQuery, Page, SortOrder } from '@rentlark/contract'
import { asc, count, desc, sql, type SQL } from 'drizzle-orm'
import type { PgColumn, SelectedFieldsFlat } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import { createFieldError } from '../errors'
import type { Database } from './database'
import { isDataException } from './errors'
import { fetchRows, type RowSource } from './rows'

type SortKey = PgColumn | SQL

/** No key is nullable, and the keys together are unique. An index on the filter columns and the keys serves every page. */
export interface PageOrder {
  keys: SortKey[]
  isDescending: boolean
}

export interface PageSource<Columns extends SelectedFieldsFlat> extends RowSource<Columns> {
  order: PageOrder
}

/** Returns the order of a `sort` parameter. */
export const resolveOrder = <Field extends string>(
  sort: NoInfer<SortOrder<Field>>,
  keysByField: Record<Field, SortKey[]>,
): PageOrder => ({
  keys: keysByField[sort.replace('-', '') as Field],
  isDescending: sort.startsWith('-'),
})

/**
 * Returns an equivalent of `order` that no index provides, so that PostgreSQL finds the matching rows and then sorts
 * them. Use it where they are adjacent in the sort index: the planner assumes that they are spread evenly, and would
 * scan all the rows before them.
 */
export const bypassSortIndex = (order: PageOrder): PageOrder => ({
  ...order,
  keys: order.keys.map((key) => sql`coalesce(${key}, ${key})`),
})

export const buildOrderClause = ({ keys, isDescending }: PageOrder): SQL =>
  sql`order by ${sql.join(keys.map(isDescending ? desc : asc), sql`, `)}`

// PostgreSQL's text cannot hold NUL, so it separates the key values unambiguously.
const CURSOR_SEPARATOR = '\0'

export const createCursorError = (): Error =>
  createFieldError('cursor', 'invalid', 'cursor is not a nextCursor of this list and sort order')

export const matchRowsAfter = (cursor: string | undefined, { keys, isDescending }: PageOrder): SQL | undefined => {
  if (!cursor) {
    return undefined
  }
  const values = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR)
  if (values.length !== keys.length) {
    throw createCursorError()
  }
  return sql`${keys} ${sql.raw(isDescending ? '<' : '>')} ${values}`
}

/** Returns the cursor after the row whose sort keys have the text `values`. */
export const encodeCursor = (values: unknown[]): string =>
  Buffer.from(values.join(CURSOR_SEPARATOR)).toString('base64url')

/** Reads one page by keyset pagination, so that the last page costs what the first does. */
export const fetchPage = async <Columns extends SelectedFieldsFlat>(
  db: Database,
  { limit, cursor, includeTotal }: ListQuery,
  { table, columns, joins, where, order }: PageSource<Columns>,
): Promise<Page<SelectResultFields<Columns>>> => {
  const cursorColumns = Object.fromEntries(order.keys.map((key, index) => [`cursorValue${index}`, sql`(${key})::text`]))

  const [rows, countRows] = await Promise.all([
    fetchRows<SelectedFieldsFlat>(
      db,
      {
        table,
        joins,
        columns: { ...columns, ...cursorColumns },
        where: [...where, matchRowsAfter(cursor, order)],
      },
      sql`${buildOrderClause(order)} limit ${limit + 1}`,
    ),
    includeTotal ? fetchRows(db, { table, joins, where, columns: { totalCount: count() } }) : undefined,
  ]).catch((error: unknown) => {
    throw cursor && isDataException(error) ? createCursorError() : error
  })

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined
  return {
    data: rows.slice(0, limit) as SelectResultFields<Columns>[],
    nextCursor: lastRow ? encodeCursor(Object.keys(cursorColumns).map((key) => lastRow[key])) : null,
    totalCount: countRows?.[0]?.totalCount,
  }
}
