import { extname } from 'node:path'
import { fileURLToPath } from 'node:url'

// This module is one directory below backend/, both in src/ and in the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url))
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../frontend/dist', import.meta.url))
export const IMPORT_WORKER_URL = new URL(`import-worker${extname(import.meta.url)}`, import.meta.url).href
