import type { PagedQueryModel } from '../..'
import { useAuditEntries, type AuditEntry } from './use-audit-entries'

const PAGE_SIZE = 5

/** The latest changes of a record and its parts, or without `recordId`, of the whole business. Managers only. */
export const useRecordHistory = (recordId?: string): PagedQueryModel<AuditEntry> =>
  useAuditEntries({ recordId, limit: PAGE_SIZE })
