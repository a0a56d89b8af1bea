import { findDocumentType, LIMITS } from '@rentlark/domain'
import { compact, useAppForm, useBusiness, useNavigation, useTranslation, type FormModel } from '../..'
import { CLIENT_SOURCE } from '../clients'
import { UPLOAD_SCHEMAS, useSubmitUpload, type UploadDraft } from '../uploads'
import { listDocumentTypeOptions } from './document-types'
import { useDocumentPresenter } from './use-document-presenter'

/** Uploads a document through the upload queue, or corrects `draft`. The route can preset `clientId` and `type`. */
export const useDocumentForm = (draft: UploadDraft<'document'> | null): FormModel => {
  const { t } = useTranslation()
  const { business, isManager, membership } = useBusiness()
  const { query, goBack, replace } = useNavigation()
  const { getTypeName, getExpiryConfirmation } = useDocumentPresenter()
  const submitUpload = useSubmitUpload('document', draft)

  const { requiredDocTypes } = business
  const presetType = draft?.body.type ?? query.type ?? (requiredDocTypes.length === 1 ? requiredDocTypes[0] : undefined)
  const typeOptions = listDocumentTypeOptions(t, compact([...requiredDocTypes, presetType]))

  return useAppForm({
    title: t('documents.upload'),
    submitLabel: t('documents.uploadSubmit'),
    schema: UPLOAD_SCHEMAS.document,
    initialValues: {
      clientId: isManager ? (draft?.body.clientId ?? query.clientId ?? '') : membership.id,
      type: presetType ? (findDocumentType(requiredDocTypes, presetType) ?? presetType) : '',
      typeName: '',
      expiry: draft?.body.expiry ?? '',
      images: draft?.images ?? [],
    },
    fields: ({ type }) => ({
      clientId: isManager && { type: 'picker', label: t('common.client'), source: CLIENT_SOURCE },
      type: { type: 'select', label: t('documents.type'), options: typeOptions },
      typeName: type === 'other' && { type: 'text', label: t('documents.typeName'), isOptional: true },
      expiry: { type: 'date', label: t('documents.expiry'), hint: t('documents.expiryHint') },
      images: {
        type: 'images',
        maxCount: LIMITS.documentImageCount,
        label: t('documents.images'),
        hint: t('documents.imagesHint'),
      },
    }),
    toInput: ({ type, typeName, ...values }) => ({ ...values, type: (type === 'other' && typeName.trim()) || type }),
    getConfirmation: ({ expiry }) => getExpiryConfirmation(expiry),
    submit: async (input) => {
      const documentId = await submitUpload(input, getTypeName(input.type))
      if (isManager && documentId) {
        // The client is waiting at the counter, so the decision must not lead on to other clients' documents.
        replace({ name: 'document', documentId, query: { clientId: input.clientId } })
      } else {
        goBack({ name: 'documents' })
      }
    },
    isAvailableOffline: true,
  })
}
