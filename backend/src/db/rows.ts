import {
  Column,
  fillPlaceholders,
  getTableColumns,
  sql,
  type Query,
  type SQL,
  type SQLWrapper,
  type Subquery,
} from 'drizzle-orm'
import { PgDialect, type PgTable, type SelectedFieldsFlat } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import pg from 'pg'
import { COLUMN_CASING, type Database } from './database'

// Drizzle takes longer to render a wide select list, and to decode a page of it, than PostgreSQL takes to answer. This
// module renders each column once, and lets node-postgres build the rows.

const dialect = new PgDialect({ casing: COLUMN_CASING })

const { builtins, getTypeParser } = pg.types

/** The decoders of the column types in `models/columns`. */
const PARSERS: Partial<Record<number, (text: string) => unknown>> = {
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
  [builtins.DATE]: String,
  [builtins.TIMESTAMPTZ]: Date.parse,
}

const TYPES: pg.CustomTypesConfig = { getTypeParser: (typeId) => PARSERS[typeId] ?? getTypeParser(typeId) }

const renderQuery = (statement: SQLWrapper): Query => dialect.sqlToQuery(statement.getSQL())

/** Renders a fragment that holds no request data once, for the functions of this module. It drops `mapWith`. */
export const precompile = <Value>(fragment: SQL<Value>): SQL<Value> =>
  sql.raw(renderQuery(sql`${fragment}`.inlineParams()).sql) as SQL<Value>

const columnNames = new WeakMap<Column, string>()

const getColumnName = (column: Column): string => {
  const name = columnNames.get(column) ?? renderQuery(column).sql
  columnNames.set(column, name)
  return name
}

/** Returns the select list in which each of `columns` has its key as its alias. */
export const buildSelectList = (columns: Record<string, SQLWrapper>): SQL => {
  const renderedColumns: string[] = []
  const fragments: SQL[] = []
  for (const [key, column] of Object.entries(columns)) {
    if (column instanceof Column) {
      renderedColumns.push(`${getColumnName(column)} as "${key}"`)
    } else {
      fragments.push(sql`${column} as ${sql.identifier(key)}`)
    }
  }
  return sql.join(renderedColumns.length > 0 ? [sql.raw(renderedColumns.join()), ...fragments] : fragments, sql`, `)
}

/** Runs a query whose select list comes from `buildSelectList`. With `name`, it is prepared once per connection. */
const runQuery = async <Row>({ $client }: Database, query: Query, name?: string): Promise<Row[]> =>
  (await $client.query({ name, text: query.sql, values: query.params, types: TYPES })).rows

export type PreparedQuery<Row> = (db: Database, placeholderValues: Record<string, unknown>) => Promise<Row[]>

export const prepareQuery = <Row = never>(name: string | undefined, statement: SQLWrapper): PreparedQuery<Row> => {
  const query = renderQuery(statement)
  return (db, values) => runQuery(db, { sql: query.sql, params: fillPlaceholders(query.params, values) }, name)
}

export interface RowSource<Columns extends SelectedFieldsFlat> {
  table: PgTable | Subquery | SQL
  /** Values are decoded by their PostgreSQL type, so `mapWith` has no effect. */
  columns: Columns
  /** Left joins on unique keys, which PostgreSQL skips when it counts. */
  joins?: [table: PgTable | SQL, on: SQL | undefined][]
  where: (SQL | undefined)[]
}

export const buildSelect = ({ table, columns, joins = [], where }: RowSource<SelectedFieldsFlat>, suffix?: SQL): SQL =>
  sql.join([
    sql`select ${buildSelectList(columns)} from ${table}`,
    ...joins.map(([joinedTable, on]) => sql` left join ${joinedTable} on ${on}`),
    sql` where true`,
    ...where.flatMap((condition) => (condition ? sql` and (${condition})` : [])),
    sql` ${suffix}`,
  ])

/** Reads the matching rows. `suffix` holds the clauses after WHERE. */
export const fetchRows = <Columns extends SelectedFieldsFlat>(
  db: Database,
  source: RowSource<Columns>,
  suffix?: SQL,
): Promise<SelectResultFields<Columns>[]> => runQuery(db, renderQuery(buildSelect(source, suffix)))

/** `fetchRows` as a prepared statement. */
export const prepareSelect = <Columns extends SelectedFieldsFlat>(
  name: string,
  source: RowSource<Columns>,
  suffix?: SQL,
): PreparedQuery<SelectResultFields<Columns>> => prepareQuery(name, buildSelect(source, suffix))

export const hasRow = async (db: Database, table: PgTable, condition: SQL | undefined): Promise<boolean> =>
  (await fetchRows(db, { table, columns: {}, where: [condition] }, sql`limit 1`)).length > 0

/** Returns the columns of `table`, except its search text. */
export const getRecordColumns = <Table extends PgTable>(table: Table): Omit<Table['_']['columns'], 'searchText'> => {
  const { searchText: _searchText, ...columns } = getTableColumns(table)
  return columns
}
