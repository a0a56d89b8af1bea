import type { ClientDocument } from '@rentlark/contract'
import {
  compact,
  useApiQuery,
  useBusiness,
  useRouteParam,
  useTranslation,
  type Action,
  type Badge,
  type DetailRow,
  type Notice,
  type QueryModel,
} from '../..'
import { useProfileRows } from '../clients/use-profile-rows'
import { useDocumentPresenter } from './use-document-presenter'
import { useRejectionForm } from './use-rejection-form'

export interface DocumentDetailModel {
  title: string
  badges: Badge[]
  actions: Action[]
  menuActions: Action[]
  notice: Notice | null
  rows: DetailRow[]
  /** What a manager compares the images with. Null for a client. */
  profileRows: DetailRow[] | null
  canReview: boolean
}

export const useDocument = (): QueryModel<ClientDocument> =>
  useApiQuery('getDocument', { documentId: useRouteParam('documentId') })

export const useDocumentDetail = (document: ClientDocument): DocumentDetailModel => {
  const { t } = useTranslation()
  const { business, formatter, isManager } = useBusiness()
  const { getBadge, getState, getTypeName, getUploadAction } = useDocumentPresenter()
  const { clientId, clientName, expiry, reason, reviewedAt, status } = document
  const profileRows = useProfileRows(useApiQuery('getMembership', isManager ? { membershipId: clientId } : null).data)
  const rejectionForm = useRejectionForm(document)
  const state = getState(document)

  const getNotice = (): Notice | null => {
    if (status === 'rejected') {
      return { tone: 'danger', title: t('documents.notices.rejected'), lines: compact([reason]) }
    }
    const title = t('documents.notices.pending', { businessName: business.name })
    return status === 'pending' && !isManager
      ? { tone: 'info', title, lines: [t('documents.notices.pendingLine')] }
      : null
  }

  return {
    title: getTypeName(document.type),
    badges: [getBadge(state)],
    actions:
      state === 'pending'
        ? []
        : [{ ...getUploadAction(state, document), variant: state === 'approved' ? undefined : 'primary' }],
    menuActions:
      isManager && status === 'approved'
        ? [{ label: t('clients.review.withdraw'), variant: 'destructive', form: rejectionForm }]
        : [],
    notice: getNotice(),
    rows: compact([
      { label: t('documents.expiry'), text: expiry ? formatter.formatDate(expiry) : t('documents.noExpiry') },
      { label: t('documents.uploadedAt'), text: formatter.formatDateTime(document.createdAt) },
      reviewedAt !== null && { label: t('documents.reviewedAt'), text: formatter.formatDateTime(reviewedAt) },
    ]),
    profileRows: isManager
      ? [{ label: t('common.personName'), text: clientName, route: { name: 'client', clientId } }, ...profileRows]
      : null,
    canReview: isManager && status === 'pending',
  }
}
