import type { ApiKeyScope, ImportOptions, ImportPreview, ImportResource, ImportResult } from '@rentlark/contract'
import type { IsoDate } from '@rentlark/domain'
import type { BusinessRow } from '../models/businesses.model'
import type { MembershipRow } from '../models/memberships.model'

export interface ImportSource {
  resource: ImportResource
  /** A Buffer arrives in the worker process as a plain Uint8Array. */
  content: Uint8Array
  options: ImportOptions
}

/** The message that the server sends to a worker process. */
export interface ImportTask {
  databaseUrl: string
  /** The serializable part of the request's context. */
  scope: {
    business: BusinessRow
    membership: Pick<MembershipRow, 'id' | 'role' | 'name'>
    apiKey?: { id: string; businessId: string; scope: ApiKeyScope }
    now: number
    today: IsoDate
  }
  source: ImportSource
  idempotentRequest?: Record<'userId' | 'key' | 'requestHash', string>
}

/** The result of each function that import-worker.ts exports. */
export interface ImportTaskResults {
  checkFile: ImportPreview
  importFile: ImportResult
}

/** Runs imports in child processes, so that they use neither the event loop, the memory nor the connections of the server. */
export interface ImportWorkers {
  runTask: <Name extends keyof ImportTaskResults>(name: Name, task: ImportTask) => Promise<ImportTaskResults[Name]>
  stop: () => Promise<void>
}
