import type { ListQuery, Page, SortOrder } from '@rentlark/contract'
import { and, asc, count, desc, sql, type SQL, type Subquery } from 'drizzle-orm'
import type { PgColumn, PgSelect, PgTable, SelectedFields } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import { createFieldError } from '../errors'
import type { Database } from './database'
import { isDataException } from './errors'

type SortKey = PgColumn | SQL

/** No key is nullable, and the keys together are unique. An index on the filter columns and the keys serves every page. */
export interface PageOrder {
  keys: SortKey[]
  isDescending: boolean
}

export interface PageSource<Columns extends SelectedFields> {
  table: PgTable | Subquery | SQL
  columns: Columns
  /** Left joins on unique keys, which PostgreSQL skips when it counts. */
  joins?: [table: PgTable, on: SQL | undefined][]
  where: (SQL | undefined)[]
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

export const TRIGRAM_LENGTH = 3

/** The order of a list that is searched and sorted by name, where the names that start with `search` are adjacent. */
export const planNameSearchOrder = (search: string | undefined, order: PageOrder): PageOrder =>
  search && search.length >= TRIGRAM_LENGTH ? bypassSortIndex(order) : order

/** The order of a list of numbered records, where those that match a part such as "#204" or "INV-103" are adjacent. */
export const planNumberSearchOrder = (search: string | undefined, order: PageOrder): PageOrder =>
  search && /[#\d-]\d{3}/.test(search) ? bypassSortIndex(order) : order

// PostgreSQL's text cannot hold NUL, so it separates the key values unambiguously.
const CURSOR_SEPARATOR = '\0'

export const createCursorError = (): Error =>
  createFieldError('cursor', 'invalid', 'cursor is not a nextCursor of this list and sort order')

const matchRowsAfter = (cursor: string, { keys, isDescending }: PageOrder): SQL => {
  const values = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR)
  if (values.length !== keys.length) {
    throw createCursorError()
  }
  return sql`${keys} ${sql.raw(isDescending ? '<' : '>')} ${values}`
}

const selectJoinedFields = (
  db: Database,
  { table, joins = [] }: Pick<PageSource<SelectedFields>, 'table' | 'joins'>,
  fields: SelectedFields,
): PgSelect =>
  joins.reduce<PgSelect>(
    (select, [joinedTable, on]) => select.leftJoin(joinedTable, on),
    db.select(fields).from(table).$dynamic(),
  )

/** Reads all matching rows, so that a detail can share the columns and joins of its list. */
export const fetchRows = async <Columns extends SelectedFields>(
  db: Database,
  source: Omit<PageSource<Columns>, 'order'>,
): Promise<SelectResultFields<Columns>[]> =>
  (await selectJoinedFields(db, source, source.columns).where(and(...source.where))) as SelectResultFields<Columns>[]

export const hasRow = async (db: Database, table: PgTable, condition: SQL | undefined): Promise<boolean> =>
  (
    await db
      .select({ isFound: sql`true` })
      .from(table)
      .where(condition)
      .limit(1)
  ).length > 0

/** Reads one page by keyset pagination, so that the last page costs what the first does. */
export const fetchPage = async <Columns extends SelectedFields>(
  db: Database,
  { limit, cursor, includeTotal }: ListQuery,
  { table, columns, joins, where, order }: PageSource<Columns>,
): Promise<Page<SelectResultFields<Columns>>> => {
  const selectFields = (fields: SelectedFields): PgSelect => selectJoinedFields(db, { table, joins }, fields)
  const cursorValues = sql<string[]>`json_build_array(${sql.join(
    order.keys.map((key) => sql`(${key})::text`),
    sql`, `,
  )})`

  const [rows, countRows] = await Promise.all([
    selectFields({ ...columns, cursorValues })
      .where(and(...where, cursor ? matchRowsAfter(cursor, order) : undefined))
      .orderBy(...order.keys.map(order.isDescending ? desc : asc))
      .limit(limit + 1),
    includeTotal ? selectFields({ totalCount: count() }).where(and(...where)) : undefined,
  ]).catch((error: unknown) => {
    throw cursor && isDataException(error) ? createCursorError() : error
  })

  const lastValues = rows.length > limit ? (rows[limit - 1]?.cursorValues as string[]) : undefined
  return {
    data: rows.slice(0, limit) as SelectResultFields<Columns>[],
    nextCursor: lastValues ? Buffer.from(lastValues.join(CURSOR_SEPARATOR)).toString('base64url') : null,
    totalCount: countRows?.[0]?.totalCount as number | undefined,
  }
}
