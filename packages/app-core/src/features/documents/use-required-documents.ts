import type { ClientDocument } from '@rentlark/contract'
import { filterDocumentsByType, findLatestApprovedDocument, findPendingDocument, LIMITS } from '@rentlark/domain'
import { compact, useApiQuery, useBusiness, useTranslation, type RelatedListModel, type RelatedRecord } from '../..'
import { useQueuedUploads, useUploadList } from '../uploads'
import { useDocumentPresenter, type DocumentState } from './use-document-presenter'

/** One row per required type for the signed-in client, with its state and the next step. */
export const useRequiredDocuments = (): RelatedListModel => {
  const { t } = useTranslation()
  const { business, membership } = useBusiness()
  const { getBadge, getState, getSummary, getTypeName, getUploadAction } = useDocumentPresenter()
  const query = useApiQuery('listDocuments', { query: { limit: LIMITS.pageSize } })
  const eligibility = useApiQuery('getMembership', { membershipId: membership.id }).data?.eligibility
  const queuedDocuments = useQueuedUploads('document').map(({ id, body }) => ({ id, type: body.type }))
  const uploadRows = useUploadList('document')

  /** `documents` are newest first. */
  const findRelevantDocument = (documents: ClientDocument[], type: string): ClientDocument | undefined => {
    const approvedDocument = findLatestApprovedDocument(documents, type)
    const validDocument = approvedDocument && getState(approvedDocument) !== 'expired' ? approvedDocument : undefined
    return findPendingDocument(documents, type) ?? validDocument ?? filterDocumentsByType(documents, type)[0]
  }

  const documents = query.data?.data

  /** Until the documents have loaded once, as on a first visit while offline, the membership gives each state. */
  const getStateWithoutDocument = (type: string): DocumentState =>
    documents || !eligibility
      ? 'missing'
      : (filterDocumentsByType(eligibility.missingDocuments, type)[0]?.state ?? 'approved')

  const describeType = (type: string): RelatedRecord => {
    const heading = { key: type, title: getTypeName(type) }
    const entryId = filterDocumentsByType(queuedDocuments, type)[0]?.id
    const upload = uploadRows.find(({ key }) => key === entryId)
    if (upload) {
      return { ...heading, lines: compact([upload.failureMessage]), badges: [upload.badge], route: { name: 'uploads' } }
    }
    const document = documents && findRelevantDocument(documents, type)
    const state = document ? getState(document) : getStateWithoutDocument(type)
    return {
      ...(document && getSummary(document)),
      ...heading,
      badges: [getBadge(state)],
      actions: state === 'pending' || state === 'approved' ? [] : [getUploadAction(state, { type })],
    }
  }

  return {
    title: t('documents.requiredDocuments'),
    query: { ...query, data: (documents ?? eligibility) && business.requiredDocTypes.map(describeType) },
  }
}
