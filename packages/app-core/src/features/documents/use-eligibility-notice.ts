import type { DocumentWarning, Eligibility } from '@rentlark/contract'
import { filterDocumentsByType } from '@rentlark/domain'
import { compact, useApiQuery, useBusiness, useNavigation, useTranslation, type Action, type Notice } from '../..'
import { useDocumentPresenter } from './use-document-presenter'

/** Says why a client cannot book, and offers a way to fix each cause. Returns null if they can. */
export const useEligibilityNotice = (
  eligibility: Eligibility | null | undefined,
  clientId: string | null | undefined,
): Notice | null => {
  const { t } = useTranslation()
  const { business, isManager, membership } = useBusiness()
  const { params } = useNavigation()
  const { getTypeName, getUploadRoute } = useDocumentPresenter()
  const hasPendingDocument = eligibility?.missingDocuments.some(({ state }) => state === 'pending')
  const pendingDocument = useApiQuery(
    'listDocuments',
    isManager && hasPendingDocument && clientId
      ? { query: { clientId, status: 'pending', sort: 'createdAt', limit: 1 } }
      : null,
  ).data?.data[0]
  const hasMissingDocument = eligibility?.missingDocuments.some(({ state }) => state !== 'pending')
  const rejectedDocuments = useApiQuery(
    'listDocuments',
    hasMissingDocument && clientId ? { query: { clientId, status: 'rejected' } } : null,
  ).data?.data
  if (!eligibility || eligibility.isEligible || !clientId) {
    return null
  }

  const { isOnboardingApproved, missingDocuments } = eligibility
  const documentsToUpload = missingDocuments.filter(({ state }) => state !== 'pending')
  const isClientScreen = params.clientId === clientId
  const uploadActions = documentsToUpload.map(({ type }): Action => ({
    label: t('documents.uploadType', { type: getTypeName(type) }),
    route: getUploadRoute({ clientId, type }),
  }))
  const managerActions = compact<Action>([
    !isOnboardingApproved &&
      !isClientScreen && { label: t('documents.eligibility.openClient'), route: { name: 'client', clientId } },
    pendingDocument && {
      label: t('documents.review.openPending'),
      route: { name: 'document', documentId: pendingDocument.id, query: { clientId } },
    },
    ...uploadActions,
  ])
  const describeMissingDocument = ({ type, state }: Eligibility['missingDocuments'][number]): string[] => {
    const [rejection] = filterDocumentsByType(rejectedDocuments ?? [], type)
    const isRenewalRejected = state === 'expired' && (rejection?.expiry ?? '') >= business.today
    const reason = (state === 'missing' || isRenewalRejected) && rejection?.reason
    return reason
      ? [
          t('notifications.types.document_rejected.title', { documentType: getTypeName(type) }),
          t('notifications.reason', { reason }),
        ]
      : [t(`documents.eligibility.${state}`, { type: getTypeName(type) })]
  }
  // An onboarding that is still open includes the uploads.
  const clientActions: Action[] =
    isOnboardingApproved || membership.onboarding === 'submitted'
      ? uploadActions
      : [{ label: t('documents.eligibility.openOnboarding'), route: { name: 'onboarding' } }]

  return {
    tone: 'warning',
    title: t(`documents.eligibility.${membership.role}.title`),
    lines: compact([
      !isOnboardingApproved && t(`documents.eligibility.${membership.role}.onboarding`),
      ...missingDocuments.flatMap(describeMissingDocument),
    ]),
    actions: isManager ? managerActions : clientActions,
  }
}

/** Warns of the documents that expire during a rental. One that has already expired is left to the eligibility notice. */
export const useDocumentWarningNotice = (
  warnings: DocumentWarning[] | undefined,
  clientId: string | null | undefined,
): Notice | null => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { getTypeName, getUploadRoute } = useDocumentPresenter()
  const upcomingWarnings = warnings?.filter(({ expiry }) => expiry >= business.today) ?? []
  if (!upcomingWarnings[0] || !clientId) {
    return null
  }
  return {
    tone: 'warning',
    title: t('documents.warning.title', { count: upcomingWarnings.length }),
    lines: upcomingWarnings.map(({ type, expiry }) =>
      t('documents.warning.line', { type: getTypeName(type), date: formatter.formatDate(expiry) }),
    ),
    actions: [{ label: t('documents.renew'), route: getUploadRoute({ clientId, type: upcomingWarnings[0].type }) }],
  }
}
