import { eq, getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import { statementBuilder, type Database } from './database'
import { buildSelectList, prepareQuery, type PreparedQuery } from './rows'

// A PATCH can name any subset of the columns, and every prepared statement takes memory on each connection.
const MAX_PREPARED_VARIANT_COUNT = 16

type RowWrite<Table extends PgTable, Values> = (db: Database, values: Values) => Promise<Table['$inferSelect']>

/** Prepares one statement per set of columns that have a value. */
const prepareWrite = <Table extends PgTable>(
  operation: string,
  table: Table,
  buildStatement: (placeholders: Record<string, SQL>, returning: Record<string, SQL>) => SQLWrapper,
): RowWrite<Table, Record<string, unknown>> => {
  const columns: Record<string, PgColumn> = getTableColumns(table)
  const writableColumns = Object.entries(columns).filter(([, column]) => !column.generated)
  const queries = new Map<string, PreparedQuery<Table['$inferSelect']>>()

  const prepareVariant = (keys: string[]): PreparedQuery<Table['$inferSelect']> => {
    const placeholders = Object.fromEntries(keys.map((key) => [key, sql`${sql.placeholder(key)}`]))
    const statement = buildStatement(placeholders, { row: buildSelectList(columns) })
    if (queries.size === MAX_PREPARED_VARIANT_COUNT) {
      return prepareQuery(undefined, statement)
    }
    const query = prepareQuery<Table['$inferSelect']>(`${operation}_${getTableName(table)}_${queries.size}`, statement)
    queries.set(keys.join(), query)
    return query
  }

  return async (db, values) => {
    const driverValues: Record<string, unknown> = {}
    for (const [key, column] of writableColumns) {
      if (values[key] !== undefined) {
        driverValues[key] = values[key] === null ? null : column.mapToDriverValue(values[key])
      }
    }
    const keys = Object.keys(driverValues)
    const [row] = await (queries.get(keys.join()) ?? prepareVariant(keys))(db, driverValues)
    if (!row) {
      throw new Error(`${operation} of id ${values.id} in table ${getTableName(table)} matched no row`)
    }
    return row
  }
}

/** Returns a function that inserts and returns one row. `expressions` can use the other values as placeholders. */
export const prepareInsert = <Table extends PgTable, Computed extends keyof Table['$inferInsert'] = never>(
  table: Table,
  expressions?: Record<Computed, SQL>,
): RowWrite<Table, Omit<Table['$inferInsert'], Computed>> =>
  prepareWrite('insert', table, (placeholders, returning) =>
    statementBuilder
      .insert(table as PgTable)
      .values({ ...placeholders, ...expressions })
      .returning(returning),
  )

/** Returns a function that updates and returns the row with `values.id`. Call it once per table. */
export const prepareUpdate = <Table extends PgTable & { id: PgColumn }>(
  table: Table,
): RowWrite<Table, Partial<Table['$inferInsert']> & { id: string }> =>
  prepareWrite('update', table, ({ id, ...placeholders }, returning) =>
    statementBuilder
      .update(table as PgTable)
      .set(placeholders)
      .where(eq(table.id, id))
      .returning(returning),
  )
