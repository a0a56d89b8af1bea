import { ApiError } from '@rentlark/contract'
import type { Tinypool } from 'tinypool'
import type { MemberContext } from '../context'
import type * as worker from '../import-worker'
import type { IdempotentRequest } from '../middlewares/idempotency'
import { IMPORT_WORKER_URL } from '../paths'
import type { ImportSource } from './table'

const MAX_WORKER_COUNT = 2
const MAX_HEAP_MEGABYTES = 1536
const IDLE_TIMEOUT_MS = 30_000

export interface ImportTask {
  databaseUrl: string
  scope: Pick<MemberContext, 'business' | 'membership' | 'apiKey' | 'now' | 'today'>
  source: ImportSource
  idempotentRequest?: IdempotentRequest
}

type WorkerFunctions = typeof worker

/** Runs imports in child processes, so that they use neither the event loop, the memory nor the connections of the server. */
export interface ImportWorkers {
  runTask: <Name extends keyof WorkerFunctions>(
    name: Name,
    task: ImportTask,
  ) => Promise<Awaited<ReturnType<WorkerFunctions[Name]>>>
  stop: () => Promise<void>
}

const startPool = async (): Promise<Tinypool> => {
  const { Tinypool } = await import('tinypool')
  return new Tinypool({
    filename: IMPORT_WORKER_URL,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: MAX_WORKER_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Without the bundle, the entry point is TypeScript.
    execArgv: [
      `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
      ...(IMPORT_WORKER_URL.endsWith('.ts') ? ['--import=tsx'] : []),
    ],
  })
}

/** No process starts before the first task. */
export const createImportWorkers = (): ImportWorkers => {
  let pool: Promise<Tinypool> | undefined
  return {
    runTask: async (name, task) => {
      pool ??= startPool()
      // An error arrives as a plain object.
      return (await pool).run(task, { name }).catch((error: ApiError) => {
        throw error.name === 'ApiError' ? new ApiError(error.code, error.message, error.details) : error
      })
    },
    stop: async () => (await pool)?.destroy(),
  }
}
