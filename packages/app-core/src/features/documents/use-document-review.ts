import { ENDPOINTS, type ClientDocument } from '@rentlark/contract'
import { filterDocumentsByType } from '@rentlark/domain'
import { useApi, useApiQuery, useAppForm, useNavigation, useTranslation, type Action, type FormModel } from '../..'
import { useDocumentPresenter } from './use-document-presenter'
import { useRejectionForm } from './use-rejection-form'

export interface DocumentReviewModel {
  /** Approves the document, with the expiry as corrected. */
  form: FormModel
  rejectAction: Action
  /** Opens the next pending document without a decision; empty if there is none. */
  skipActions: Action[]
}

/** A decision leads to the next pending document, of the route's `clientId` if it has one, and after the last, back. */
export const useDocumentReview = (document: ClientDocument): DocumentReviewModel => {
  const { t } = useTranslation()
  const { query, goBack, replace } = useNavigation()
  const { getExpiryConfirmation } = useDocumentPresenter()
  const api = useApi()
  const { id: documentId, clientId } = document

  const pendingPage = useApiQuery('listDocuments', {
    query: { status: 'pending', clientId: query.clientId, sort: 'createdAt', includeTotal: true },
  }).data
  const otherDocuments = pendingPage?.data.filter(({ id }) => id !== documentId) ?? []
  const nextDocument = otherDocuments.find(({ createdAt }) => createdAt > document.createdAt) ?? otherDocuments[0]
  const remainingCount = Math.max(otherDocuments.length, (pendingPage?.totalCount ?? 0) - 1)

  const client = useApiQuery('getMembership', { membershipId: clientId }).data
  const missingDocuments = client?.eligibility.missingDocuments ?? []
  // The manager has the profile beside the images, so the last document can decide the onboarding too.
  const completesOnboarding =
    client?.id === clientId &&
    client.onboarding === 'submitted' &&
    filterDocumentsByType(missingDocuments, document.type).length === missingDocuments.length

  const openNextDocument = (): void =>
    nextDocument
      ? replace({ name: 'document', documentId: nextDocument.id, query: { clientId: query.clientId } })
      : goBack({ name: 'client', clientId })

  const form = useAppForm({
    title: t('documents.review.decision'),
    description: remainingCount > 0 ? t('documents.review.remaining', { count: remainingCount }) : undefined,
    submitLabel: t('common.approve'),
    schema: ENDPOINTS.approveDocument.body,
    initialValues: { expiry: document.expiry ?? '', approvesClient: true },
    fields: {
      expiry: { type: 'date', label: t('documents.expiry'), hint: t('documents.review.expiryHint') },
      approvesClient: completesOnboarding && {
        type: 'checkbox',
        label: t('documents.review.approveClient', { name: document.clientName }),
      },
    },
    toInput: ({ expiry }) => ({ expiry }),
    getConfirmation: ({ expiry }) => getExpiryConfirmation(expiry),
    submit: async (body, { values }) => {
      // The onboarding is first, because its approval can be repeated after a failure.
      if (completesOnboarding && values.approvesClient) {
        await api.approveOnboarding({ membershipId: clientId })
      }
      await api.approveDocument({ documentId, body })
      openNextDocument()
    },
    successMessage: t('documents.review.approved'),
  })

  const rejectForm = useRejectionForm(document, openNextDocument)

  return {
    form,
    rejectAction: { label: t('common.reject'), variant: 'destructive', form: rejectForm },
    skipActions: nextDocument
      ? [{ label: t('documents.review.skip'), perform: openNextDocument, isAvailableOffline: true }]
      : [],
  }
}
