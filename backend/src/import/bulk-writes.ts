import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import type { Database } from '../db/database'
import { auditEvents } from '../models/audit.model'
import { buildAuditRow, type AuditEvent } from '../services/audit.service'
import { matchIds } from '../services/item-usage.service'
import { groupByKey, splitIntoBatches } from './collections'

type IdentifiedTable = PgTable & { id: PgColumn }

/** Refers to a property of the row that is being written. */
export const selectSourceValue = (key: string): SQL => sql`source.${sql.identifier(key)}`

/** A row holds an instant as epoch milliseconds. */
const isInstant = (column: PgColumn): boolean => column.getSQLType().startsWith('timestamp')

/** The values of further columns, in terms of `selectSourceValue`. */
type Expressions = Record<string, SQL>

/**
 * Runs one statement per batch of rows that define the same columns, so that an undefined value keeps the column's
 * default or stored value.
 */
const writeRows = async (
  db: Database,
  table: PgTable,
  rows: object[],
  expressions: Expressions,
  buildStatement: (names: SQL, values: SQL, source: SQL) => SQL,
): Promise<void> => {
  const allColumns = Object.entries(getTableColumns(table))
  const isWritten = (row: object, key: string): boolean =>
    (row as Record<string, unknown>)[key] !== undefined || key in expressions
  for (const group of groupByKey(rows, (row) =>
    allColumns.reduce((mask, [key]) => mask * 2 + Number(isWritten(row, key)), 0),
  ).values()) {
    const columns = allColumns.filter(([key]) => isWritten(group[0], key))
    const names = sql.join(
      columns.map(([, { name }]) => sql.identifier(toSnakeCase(name))),
      sql`, `,
    )
    const values = sql.join(
      columns.map(
        ([key, column]) =>
          expressions[key] ??
          (isInstant(column) ? sql`to_timestamp(${selectSourceValue(key)} / 1000.0)` : selectSourceValue(key)),
      ),
      sql`, `,
    )
    const definitions = sql.join(
      columns.map(
        ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(isInstant(column) ? 'bigint' : column.getSQLType())}`,
      ),
      sql`, `,
    )
    for (const batch of splitIntoBatches(group)) {
      await db.execute(
        buildStatement(names, values, sql`json_to_recordset(${JSON.stringify(batch)}) as source(${definitions})`),
      )
    }
  }
}

export const insertRows = <Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
  expressions: Expressions = {},
): Promise<void> =>
  writeRows(
    db,
    table,
    rows,
    expressions,
    (names, values, source) => sql`insert into ${table} (${names}) select ${values} from ${source}`,
  )

/** Locks in id order, as every other writer of several rows does. */
export const lockRows = async (db: Database, table: IdentifiedTable, ids: string[]): Promise<void> => {
  await db.execute(
    sql`select count(*) from (select from ${table} where ${matchIds(table.id, ids)} order by ${table.id} for no key update) as locked`,
  )
}

/** Sets only the columns that each of `updates` defines. */
export const updateRows = <Table extends IdentifiedTable>(
  db: Database,
  table: Table,
  updates: (Partial<Table['$inferInsert']> & { id: string })[],
  expressions: Expressions = {},
): Promise<void> =>
  writeRows(
    db,
    table,
    updates,
    expressions,
    (names, values, source) =>
      sql`update ${table} set (${names}) = row(${values}) from ${source} where ${table.id} = source.id`,
  )

export type RecordChange = AuditEvent & { changes: NonNullable<AuditEvent['changes']> }

/** Writes the new values of `recordChanges`, and their audit events. A concurrent edit of another field is kept. */
export const applyChanges = async (
  context: BusinessContext,
  table: IdentifiedTable,
  recordChanges: RecordChange[],
): Promise<void> => {
  const { db } = context
  await lockRows(
    db,
    table,
    recordChanges.map(({ recordId }) => recordId),
  )
  await updateRows(
    db,
    table,
    recordChanges.map(({ recordId, changes }) => ({
      ...Object.fromEntries(Object.entries(changes).map(([key, { to }]) => [key, to])),
      id: recordId,
    })),
  )
  await insertRows(
    db,
    auditEvents,
    recordChanges.map((event) => buildAuditRow(context, event)),
  )
}
