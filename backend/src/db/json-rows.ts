import { Column, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { PgTable, SelectedFieldsFlat } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'

const selectJsonValue = (column: SQLWrapper): SQLWrapper =>
  column instanceof Column && column.getSQLType().startsWith('timestamp')
    ? sql`(extract(epoch from ${column}) * 1000)::bigint`
    : column

/** A JSON object with one property per entry of `columns`. An instant column becomes epoch milliseconds. */
export const buildJsonObject = <Columns extends SelectedFieldsFlat>(
  columns: Columns,
): SQL<SelectResultFields<Columns>> =>
  sql`json_build_object(${sql.join(
    Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${selectJsonValue(column)}`),
    sql`, `,
  )})`

/** Selects the rows of a JSON array of complete `table` rows, so that one prepared statement inserts any count. */
export const selectJsonRows = (table: PgTable, rows: SQLWrapper): SQL =>
  sql`select * from json_to_recordset(${rows}) as json_row(${sql.join(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => !column.generated)
      .map(([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`),
    sql`, `,
  )})`
