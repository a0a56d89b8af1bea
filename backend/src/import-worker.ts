import { ApiError } from '@rentlark/contract'
import type { MemberContext } from './context'
import { createPool, getDatabase } from './db/database'
import { isInfrastructureFailure, unwrapQueryError } from './db/errors'
import { checkImport, runImport } from './import/run-import'
import type { ImportFunctions, ImportTask } from './import/task'
import { createLogger } from './setup/logger'

// The entry point of the processes that run imports.

/** One for the transaction, and one for its progress. */
const CONNECTION_COUNT = 2

const logger = createLogger()

/** The context has no mailer and no job queue: an import sends nothing. */
const runWithContext = async <Result>(
  { databaseUrl, scope }: ImportTask,
  run: (context: MemberContext) => Promise<Result>,
): Promise<Result> => {
  const pool = createPool(databaseUrl, CONNECTION_COUNT, logger)
  try {
    return await run({ ...scope, logger, db: getDatabase(pool) } as MemberContext)
  } catch (error) {
    throw isInfrastructureFailure(error)
      ? new ApiError('service_unavailable', 'the database is unavailable; retry later')
      : unwrapQueryError(error)
  } finally {
    await pool.end()
  }
}

/** @public The process pool calls it by name. */
export const checkFile: ImportFunctions['checkFile'] = (task) =>
  runWithContext(task, (context) => checkImport(context, task.source))

/** @public The process pool calls it by name. */
export const importFile: ImportFunctions['importFile'] = (task) =>
  runWithContext(task, (context) => runImport(context, task.source, task.idempotentRequest))
