import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'

// A lost or refused connection, insufficient resources, operator intervention, an I/O error, or a read-only standby.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|55000|53|57|58|25006)/
// node-postgres gives these failures no code.
const LOST_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/

/** Returns the driver's error. Drizzle's wrapper has the query's parameters in its message. */
export const unwrapQueryError = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error)

export const getDatabaseError = (error: unknown): pg.DatabaseError | undefined => {
  const cause = unwrapQueryError(error)
  return cause instanceof pg.DatabaseError ? cause : undefined
}

/** Whether PostgreSQL refused a value as unreadable or out of range. */
export const isDataException = (error: unknown): boolean => getDatabaseError(error)?.code?.startsWith('22') ?? false

export const isConstraintViolation = (error: unknown, constraintName: string): boolean =>
  getDatabaseError(error)?.constraint === constraintName

/** Whether the database, the network or the file system failed, so that the same request may succeed later. */
export const isInfrastructureFailure = (error: unknown): boolean => {
  const cause = unwrapQueryError(error) as (NodeJS.ErrnoException & Partial<AggregateError>) | undefined
  return (
    UNAVAILABLE_SQLSTATE.test(getDatabaseError(error)?.code ?? '') ||
    LOST_CONNECTION_MESSAGE.test(cause?.message ?? '') ||
    cause?.syscall !== undefined ||
    (cause?.errors?.some(isInfrastructureFailure) ?? false)
  )
}
