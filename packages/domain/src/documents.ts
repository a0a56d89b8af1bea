import { countDays, type IsoDate } from './dates'
import type { DocumentStatus } from './enums'
import type { TransitionTable } from './transitions'

export const EXPIRY_WARNING_DAY_COUNT = 30
export const EXPIRY_REMINDER_DAY_COUNT = 7

/** A mistaken approval can be withdrawn. A rejection is final: a new upload replaces the document. */
export const DOCUMENT_TRANSITIONS: TransitionTable<DocumentStatus, 'approve' | 'reject'> = {
  approve: { from: ['pending'], to: 'approved' },
  reject: { from: ['pending', 'approved'], to: 'rejected' },
}

/** The fields of a document that the rules read. A null `expiry` never expires. */
export interface DocumentSummary {
  type: string
  status: DocumentStatus
  expiry: IsoDate | null
}

/** Returns what identifies a type, so that "Driving  Licence" is the type `driving_licence`. */
export const getDocumentTypeKey = (type: string): string =>
  type
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ \t\r\n_-]+/g, '')

/** Returns the element of `types` that names the same type as `type`. */
export const findDocumentType = <Type extends string>(types: readonly Type[], type: string): Type | undefined =>
  types.find((candidate) => getDocumentTypeKey(candidate) === getDocumentTypeKey(type))

/** Keeps the first spelling of each type. */
export const listDistinctDocumentTypes = (types: readonly string[]): string[] => [
  ...new Set(types.map((type) => findDocumentType(types, type) ?? type)),
]

export const filterDocumentsByType = <Document extends { type: string }>(
  documents: readonly Document[],
  type: string,
): Document[] => documents.filter((document) => getDocumentTypeKey(document.type) === getDocumentTypeKey(type))

const hasLaterExpiry = (first: DocumentSummary, second: DocumentSummary): boolean =>
  second.expiry !== null && (first.expiry === null || first.expiry > second.expiry)

/** Returns the approved document of `type` that is valid longest. */
export const findLatestApprovedDocument = <Document extends DocumentSummary>(
  documents: readonly Document[],
  type: string,
): Document | undefined =>
  filterDocumentsByType(documents, type)
    .filter(({ status }) => status === 'approved')
    .reduce<Document | undefined>(
      (latest, document) => (!latest || hasLaterExpiry(document, latest) ? document : latest),
      undefined,
    )

export const findPendingDocument = <Document extends DocumentSummary>(
  documents: readonly Document[],
  type: string,
): Document | undefined => filterDocumentsByType(documents, type).find(({ status }) => status === 'pending')

export type DocumentValidity = 'valid' | 'expiring' | 'expired'

/** A document is valid through its expiry date, and is expiring from 30 days before it. */
export const getDocumentValidity = (expiry: IsoDate | null, today: IsoDate): DocumentValidity => {
  if (expiry === null || countDays(today, expiry) > EXPIRY_WARNING_DAY_COUNT) {
    return 'valid'
  }
  return expiry < today ? 'expired' : 'expiring'
}
