import type { ClientDocument } from '@rentlark/contract'
import { filterDocumentsByType, findLatestApprovedDocument, findPendingDocument, LIMITS } from '@rentlark/domain'
import { compact, useApiQuery, useBusiness, useTranslation, type RelatedListModel, type RelatedRecord } from '../..'
import { useQueuedUploads, useUploadList } from '../uploads'
import { useDocumentPresenter } from './use-document-presenter'

/** One row per required type for the signed-in client, with its state and the next step. */
export const useRequiredDocuments = (): RelatedListModel => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { getBadge, getState, getSummary, getTypeName, getUploadAction } = useDocumentPresenter()
  const query = useApiQuery('listDocuments', { query: { limit: LIMITS.pageSize } })
  const queuedDocuments = useQueuedUploads('document').map(({ id, body }) => ({ id, type: body.type }))
  const uploadRows = useUploadList('document')

  /** `documents` are newest first. */
  const findRelevantDocument = (documents: ClientDocument[], type: string): ClientDocument | undefined => {
    const approvedDocument = findLatestApprovedDocument(documents, type)
    const validDocument = approvedDocument && getState(approvedDocument) !== 'expired' ? approvedDocument : undefined
    return findPendingDocument(documents, type) ?? validDocument ?? filterDocumentsByType(documents, type)[0]
  }

  const describeType = (documents: ClientDocument[], type: string): RelatedRecord => {
    const heading = { key: type, title: getTypeName(type) }
    const entryId = filterDocumentsByType(queuedDocuments, type)[0]?.id
    const upload = uploadRows.find(({ key }) => key === entryId)
    if (upload) {
      return { ...heading, lines: compact([upload.failureMessage]), badges: [upload.badge], route: { name: 'uploads' } }
    }
    const document = findRelevantDocument(documents, type)
    const state = document ? getState(document) : 'missing'
    return {
      ...(document && getSummary(document)),
      ...heading,
      badges: [getBadge(state)],
      actions: state === 'pending' || state === 'approved' ? [] : [getUploadAction(state, { type })],
    }
  }

  const documents = query.data?.data
  return {
    title: t('documents.requiredDocuments'),
    query: { ...query, data: documents && business.requiredDocTypes.map((type) => describeType(documents, type)) },
  }
}
