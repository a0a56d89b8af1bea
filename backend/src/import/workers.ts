import { ApiError } from '@rentlark/contract'
import type { Tinypool } from 'tinypool'
import { IMPORT_WORKER_URL } from '../paths'
import type { ImportWorkers } from './task'

const MAX_WORKER_COUNT = 2
const MAX_HEAP_MEGABYTES = 1536
const IDLE_TIMEOUT_MS = 30_000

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
