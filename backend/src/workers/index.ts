import type { ImportFunctions } from '../import/task'
import { IMPORT_WORKER_URL, RENDER_WORKER_URL } from '../paths'
import type * as renderFunctions from '../render-worker'
import { createProcessPool, type ProcessPool } from './process-pool'

const MAX_IMPORT_HEAP_MEGABYTES = 1536

/** Child processes for the work that would block the server's event loop, or leave it holding memory. */
export interface Workers {
  imports: ProcessPool<ImportFunctions>
  /** PDFs and images. */
  rendering: ProcessPool<typeof renderFunctions>
}

export const createWorkers = (): Workers => ({
  imports: createProcessPool({
    entryPointUrl: IMPORT_WORKER_URL,
    maxProcessCount: 2,
    maxTaskCountPerProcess: 1,
    idleTimeoutMs: 30_000,
    nodeArguments: [`--max-old-space-size=${MAX_IMPORT_HEAP_MEGABYTES}`],
  }),
  rendering: createProcessPool({
    entryPointUrl: RENDER_WORKER_URL,
    maxProcessCount: 1,
    maxTaskCountPerProcess: 4,
    idleTimeoutMs: 120_000,
  }),
})
