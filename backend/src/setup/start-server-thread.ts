import { once } from 'node:events'
import { Worker, type ResourceLimits } from 'node:worker_threads'
import { SERVER_THREAD_URL } from '../paths'
import { StartupError } from './startup-error'

const HEAP_LIMITS: ResourceLimits = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 1024 }

/**
 * Runs the server in a thread, because only a thread's heap can be sized in code. V8 sizes the main heap by the host's
 * memory, and then lets garbage grow to 128 MB in the young generation and to three times the live data in the old.
 */
export const startServerThread = async (): Promise<{ stop: () => Promise<void> }> => {
  const thread = new Worker(new URL(SERVER_THREAD_URL), { resourceLimits: HEAP_LIMITS })
  await once(thread, 'message').catch((error: Error) => {
    // An error from another thread keeps its name, but not its class.
    throw error.name === 'StartupError' ? new StartupError(error.message) : error
  })
  return {
    stop: async () => {
      thread.postMessage('stop')
      await once(thread, 'message')
    },
  }
}
