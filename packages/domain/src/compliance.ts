import type { IsoDate } from './dates'
import {
  findLatestApprovedDocument,
  getDocumentValidity,
  listDistinctDocumentTypes,
  type DocumentSummary,
} from './documents'
import type { ComplianceState } from './enums'

export interface ComplianceIssue {
  documentType: string
  state: ComplianceState
  /** The latest approved expiry; null when `state` is `missing`. */
  expiry: IsoDate | null
}

/** Returns at most one issue per document type of one client. Only a required type can be missing. */
export const listComplianceIssues = (
  documents: readonly DocumentSummary[],
  requiredDocTypes: readonly string[],
  today: IsoDate,
): ComplianceIssue[] =>
  listDistinctDocumentTypes([...requiredDocTypes, ...documents.map(({ type }) => type)]).flatMap(
    (type): ComplianceIssue[] => {
      const isRequired = requiredDocTypes.includes(type)
      const document = findLatestApprovedDocument(documents, type)
      if (!document) {
        return isRequired ? [{ documentType: type, state: 'missing', expiry: null }] : []
      }
      const state = getDocumentValidity(document.expiry, today)
      return state === 'valid'
        ? []
        : [{ documentType: isRequired ? type : document.type, state, expiry: document.expiry }]
    },
  )
