import { extname } from 'node:path'
import { fileURLToPath } from 'node:url'

// This module is one directory below backend/, both in src/ and in the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url))
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../frontend/dist', import.meta.url))

const resolveEntryPoint = (name: string): string => new URL(name + extname(import.meta.url), import.meta.url).href

export const SERVER_THREAD_URL = resolveEntryPoint('server-thread')
export const IMPORT_WORKER_URL = resolveEntryPoint('import-worker')
export const RENDER_WORKER_URL = resolveEntryPoint('render-worker')
