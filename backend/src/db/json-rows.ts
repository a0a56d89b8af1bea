import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'

/** A JSON object with one property per entry of `columns`. Values skip Drizzle's decoders: an instant stays text. */
export const buildJsonObject = (columns: Record<string, SQLWrapper>): SQL =>
  sql`json_build_object(${sql.join(
    Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`),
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
