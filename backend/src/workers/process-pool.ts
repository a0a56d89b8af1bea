import { isNativeError } from 'node:util/types'
import { ApiError } from '@rentlark/contract'
import pLimit from 'p-limit'
import { Tinypool } from 'tinypool'

type TaskFunctions<Functions> = Record<keyof Functions, (task: never) => Promise<unknown>>

/** Calls the functions that an entry point exports, in child processes. A Buffer arrives as a plain Uint8Array. */
export interface ProcessPool<Functions extends TaskFunctions<Functions>> {
  runTask: <Name extends keyof Functions & string>(
    name: Name,
    task: Parameters<Functions[Name]>[0],
  ) => Promise<Awaited<ReturnType<Functions[Name]>>>
  stop: () => Promise<void>
}

interface ProcessPoolOptions {
  entryPointUrl: string
  maxProcessCount: number
  maxTaskCountPerProcess: number
  idleTimeoutMs: number
  nodeArguments?: string[]
}

/** A task's own error arrives as a plain object, so an instance of Error means that its process failed. */
const restoreError = (error: ApiError): Error => {
  const { name, code, message, details } = error
  if (name === 'ApiError') {
    return new ApiError(code, message, details)
  }
  return isNativeError(error) ? new ApiError('service_unavailable', 'a worker process failed; retry later') : error
}

/** No process starts before the first task, and each exits after `idleTimeoutMs` without one. */
export const createProcessPool = <Functions extends TaskFunctions<Functions>>({
  entryPointUrl,
  maxProcessCount,
  maxTaskCountPerProcess,
  idleTimeoutMs,
  nodeArguments = [],
}: ProcessPoolOptions): ProcessPool<Functions> => {
  const pool = new Tinypool({
    filename: entryPointUrl,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: maxProcessCount,
    concurrentTasksPerWorker: maxTaskCountPerProcess,
    idleTimeout: idleTimeoutMs,
    // The default lacks PGPASSWORD and NODE_EXTRA_CA_CERTS. Few arenas, as sharp advises, limit glibc's fragmentation.
    env: { MALLOC_ARENA_MAX: '2', ...(process.env as Record<string, string>) },
    // Without the bundle, the entry point is TypeScript.
    execArgv: [...nodeArguments, ...(entryPointUrl.endsWith('.ts') ? ['--import=tsx'] : [])],
  })
  // Emitted when a process dies while it is idle or starting. With no listener, it would end the server.
  pool.on('error', () => pool.cancelPendingTasks())
  // Tasks wait here, because tinypool does not replace a process that died for the tasks in its own queue.
  const limitConcurrency = pLimit(maxProcessCount * maxTaskCountPerProcess)
  return {
    runTask: (name, task) =>
      limitConcurrency(() => pool.run(task, { name })).catch((error: ApiError) => {
        throw restoreError(error)
      }),
    stop: () => {
      limitConcurrency.clearQueue()
      return pool.destroy()
    },
  }
}
