import type { ApiKeyScope, ImportOptions, ImportPreview, ImportResource, ImportResult } from '@rentlark/contract'
import type { IsoDate } from '@rentlark/domain'
import type { BusinessRow } from '../models/businesses.model'
import type { MembershipRow } from '../models/memberships.model'

export interface ImportSource {
  resource: ImportResource
  filePath: string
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

/** The functions that import-worker.ts exports. */
export interface ImportFunctions {
  checkFile: (task: ImportTask) => Promise<ImportPreview>
  importFile: (task: ImportTask) => Promise<ImportResult>
}
