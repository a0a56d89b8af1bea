import { eq, getTableName, sql } from 'drizzle-orm'
import { foreignKey, type AnyPgColumn, type ForeignKeyBuilder } from 'drizzle-orm/pg-core'
import { memberships } from './memberships.model'

/** Makes PostgreSQL keep `clientName`, and so a search column that is generated from it, current after a rename. */
export const referenceClientName = (clientId: AnyPgColumn, clientName: AnyPgColumn): ForeignKeyBuilder =>
  foreignKey({
    name: `${getTableName(clientName.table)}_client_name_fk`,
    columns: [clientId, clientName],
    foreignColumns: [memberships.id, memberships.name],
  }).onUpdate('cascade')

/**
 * The `clientName` of a new row, for the placeholder `clientId`. The lock waits for a concurrent rename, which would
 * violate the foreign key.
 */
export const CLIENT_NAME = sql`(
  select ${memberships.name} from ${memberships} where ${eq(memberships.id, sql.placeholder('clientId'))} for key share
)`
