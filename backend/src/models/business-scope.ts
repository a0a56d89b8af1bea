import { getTableName, type NotNull } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import {
  foreignKey,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core'
import { businesses } from './businesses.model'

/** Not needed by a table with a non-null `referenceInBusiness`, which already proves that the business exists. */
export const businessIdColumn = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => businesses.id)

/** A composite foreign key, so that `column` cannot point into another business. */
export const referenceInBusiness = (
  businessId: AnyPgColumn,
  column: AnyPgColumn,
  target: { id: AnyPgColumn; businessId: AnyPgColumn },
): ForeignKeyBuilder =>
  foreignKey({
    name: `${getTableName(column.table)}_${toSnakeCase(column.name)}_fk`,
    columns: [column, businessId],
    foreignColumns: [target.id, target.businessId],
  })
