import { reasonBodySchema, type ClientDocument } from '@rentlark/contract'
import { defineForm, useApi, useTranslation, type Action } from '../..'

/** Rejects a pending or an approved document, with a reason. */
export const useRejectionForm = (document: ClientDocument, onRejected?: () => void): Action['form'] => {
  const { t } = useTranslation()
  const api = useApi()
  return defineForm({
    title: t('documents.review.rejectTitle'),
    description: t('documents.review.rejectDescription', { name: document.clientName }),
    submitLabel: t('common.reject'),
    schema: reasonBodySchema,
    initialValues: { reason: '' },
    fields: { reason: { type: 'multiline', rowCount: 3, label: t('common.reason') } },
    submit: async (body) => {
      await api.rejectDocument({ documentId: document.id, body })
      onRejected?.()
    },
    successMessage: t('documents.review.rejected'),
  })
}
