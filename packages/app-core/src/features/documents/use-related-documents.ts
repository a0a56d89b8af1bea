import { useRelatedList, useTranslation, type RelatedListModel } from '../..'
import { useDocumentPresenter } from './use-document-presenter'

/** One client's newest documents, as a section of a manager's screen. */
export const useRelatedDocuments = ({ clientId }: { clientId: string }): RelatedListModel => {
  const { t } = useTranslation()
  const { getSummary, getUploadRoute } = useDocumentPresenter()

  return useRelatedList('listDocuments', {
    title: t('navigation.documents'),
    emptyHint: t('documents.emptyHint.related'),
    actions: [{ label: t('documents.upload'), icon: 'upload', route: getUploadRoute({ clientId }) }],
    viewAllRoute: { name: 'documents', query: { clientId } },
    query: { clientId },
    getSummary: (document) => {
      const summary = getSummary(document)
      const reviewAction = { label: t('documents.review.open'), route: summary.route }
      return { ...summary, actions: document.status === 'pending' ? [reviewAction] : [] }
    },
  })
}
