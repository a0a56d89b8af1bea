import type { Route } from '@rentlark/contract'
import { useBusiness, useRelatedList, useTranslation, type RelatedListModel } from '../..'
import { useDocumentPresenter } from './use-document-presenter'

/** One client's newest documents, as a section of a manager's screen. */
export const useRelatedDocuments = ({ clientId }: { clientId: string }): RelatedListModel => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { getSummary, getUploadRoute } = useDocumentPresenter()

  return useRelatedList('listDocuments', {
    title: t('navigation.documents'),
    emptyHint: business.requiredDocTypes.length > 0 ? t('documents.emptyHint.related') : undefined,
    actions: [{ label: t('documents.upload'), icon: 'upload', route: getUploadRoute({ clientId }) }],
    viewAllRoute: { name: 'documents', query: { clientId } },
    query: { clientId },
    getSummary: (document) => {
      // With `clientId`, the review returns here after this client's last pending document.
      const route: Route = { name: 'document', documentId: document.id, query: { clientId } }
      const actions = document.status === 'pending' ? [{ label: t('documents.review.open'), route }] : []
      return { ...getSummary(document), route, actions }
    },
  })
}
