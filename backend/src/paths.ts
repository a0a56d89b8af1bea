import { fileURLToPath } from 'node:url'

// This module is one directory below backend/, both in src/ and in the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url))
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../frontend/dist', import.meta.url))
