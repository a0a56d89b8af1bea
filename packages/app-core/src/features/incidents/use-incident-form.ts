import { LIMITS } from '@rentlark/domain'
import { useState } from 'react'
import { useAppForm, useBusiness, useNavigation, useTranslation, type FormModel, type Notice } from '../..'
import { useChosenBooking, useReportSubject } from '../booking-reports'
import { UPLOAD_SCHEMAS, useSubmitUpload, type UploadDraft } from '../uploads'
import { listIncidentTypeOptions } from './incident-options'

export interface IncidentForm extends FormModel {
  notice: Notice | null
}

/** Reports an incident through the upload queue, or corrects `draft`. */
export const useIncidentForm = (draft: UploadDraft<'incident'> | null): IncidentForm => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { replace } = useNavigation()
  const subject = useReportSubject(draft?.body)
  const submitUpload = useSubmitUpload('incident', draft)
  const [openedAt] = useState(Date.now)

  const form = useAppForm({
    title: t('incidents.report'),
    submitLabel: t('incidents.send'),
    schema: UPLOAD_SCHEMAS.incident,
    initialValues: {
      ...subject.initialValues,
      type: draft?.body.type ?? 'damage',
      occurredAt: draft?.body.occurredAt ?? openedAt,
      description: draft?.body.description ?? '',
      images: draft?.images ?? [],
    },
    fields: (values) => ({
      type: {
        type: 'choice',
        label: t('common.type'),
        options: listIncidentTypeOptions(t),
        hint: values.type === 'accident' && !isManager ? t('incidents.emergencyHint') : undefined,
      },
      ...subject.getFields(values),
      occurredAt: { type: 'dateTime', label: t('incidents.occurredAt') },
      description: {
        type: 'multiline',
        rowCount: 4,
        label: t('incidents.description'),
        hint: t(`incidents.descriptionHints.${values.type}`),
      },
      images: {
        type: 'images',
        maxCount: LIMITS.reportImageCount,
        label: t('media.photos'),
        hint: t('incidents.photoHint'),
        isOptional: true,
      },
    }),
    toInput: (values) => ({ ...values, itemId: subject.resolveItemId(values) }),
    // Only the form checks this, against the clock that supplied the time. The server's clock may differ from it.
    validate: ({ occurredAt }) => ({ occurredAt: occurredAt > Date.now() && t('validation.in_future') }),
    submit: async (input) => {
      const incidentId = await submitUpload(
        input,
        subject.buildLabel(t(`incidents.types.${input.type}`), input.bookingId),
      )
      replace(incidentId ? { name: 'incident', incidentId } : { name: 'uploads' })
    },
    isAvailableOffline: true,
  })
  useChosenBooking(form.values.bookingId)

  return { ...form, notice: subject.notice }
}
