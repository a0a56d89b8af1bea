import type { Item } from '@rentlark/contract'
import { CHECKLIST_RESULTS, getMeterValue, LIMITS, type ChecklistResult } from '@rentlark/domain'
import { useState } from 'react'
import {
  useApiQuery,
  useAppForm,
  useBusiness,
  useNavigation,
  useRuntime,
  useTranslation,
  type Action,
  type Field,
  type FormModel,
  type Notice,
} from '../..'
import { useChosenBooking, useReportSubject } from '../booking-reports'
import { UPLOAD_SCHEMAS, useSubmitUpload, type UploadDraft } from '../uploads'
import { listInspectionKindOptions } from './inspection-options'
import { useMeterLabel } from './use-meter-label'

/** `subjectFields`, `checklistFields` and `findingFields` are shown in this order. */
export interface InspectionForm extends FormModel {
  notice: Notice | null
  subjectFields: Field[]
  checklistFields: Field[]
  /** Sets the unanswered rows to OK. Null once every row has a result. */
  fillChecklistAction: Action | null
  findingFields: Field[]
}

interface ChecklistRow {
  label: string
  result: ChecklistResult | ''
}

/** Submits an inspection through the upload queue, or corrects `draft`. */
export const useInspectionForm = (draft: UploadDraft<'inspection'> | null): InspectionForm => {
  const { t, translateValue } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const { queryClient } = useRuntime()
  const { replace } = useNavigation()
  const meterLabel = useMeterLabel()
  const subject = useReportSubject(draft?.body)
  const submitUpload = useSubmitUpload('inspection', draft)
  // A change to the business's checklist must not move answers to other rows while the form is open.
  const [checklist] = useState<ChecklistRow[]>(
    draft?.body.checklist ?? business.checklist.map((label) => ({ label, result: '' })),
  )

  const findLastReading = (itemId: string | null | undefined): number | null => {
    const item = queryClient.getQueryData<Item>([business.id, 'getItem', { itemId }])
    return item ? getMeterValue(business.industryAddon, item) : null
  }

  const form = useAppForm({
    title: t('inspections.report'),
    submitLabel: t('inspections.send'),
    schema: UPLOAD_SCHEMAS.inspection,
    initialValues: {
      ...subject.initialValues,
      kind: draft?.body.kind ?? 'periodic',
      checklist,
      reading: formatter.formatNumberInput(draft?.body.reading),
      notes: draft?.body.notes ?? '',
      images: draft?.images ?? [],
    },
    fields: (values) => {
      const lastReading = findLastReading(subject.resolveItemId(values))
      const hasIssue = values.checklist.some(({ result }) => result === 'issue')
      return {
        ...subject.getFields(values),
        kind: isManager && { type: 'choice', label: t('common.type'), options: listInspectionKindOptions(t) },
        reading: {
          type: 'decimal',
          label: meterLabel,
          hint:
            lastReading === null
              ? undefined
              : t('inspections.lastReading', { value: formatter.formatNumber(lastReading) }),
          isOptional: true,
        },
        notes: {
          type: 'multiline',
          label: t('common.notes'),
          hint: hasIssue ? t('inspections.issueHint') : undefined,
          isOptional: true,
        },
        images: { type: 'images', maxCount: LIMITS.reportImageCount, label: t('media.photos'), isOptional: true },
      }
    },
    toInput: (values, { parseNumber }) => ({
      ...values,
      itemId: subject.resolveItemId(values),
      checklist: values.checklist.map(({ label, result }) => ({ label, result: result || undefined })),
      reading: parseNumber(values.reading),
      at: draft?.body.at ?? Date.now(),
    }),
    validate: (values) => ({
      itemId:
        values.reading.trim() &&
        subject.hasSeveralItems(values.bookingId) &&
        !subject.resolveItemId(values) &&
        t('inspections.itemRequired'),
    }),
    getConfirmation: ({ itemId, reading }) => {
      const lastReading = findLastReading(itemId)
      return typeof reading === 'number' && lastReading !== null && reading < lastReading
        ? {
            title: t('inspections.lowerReading.title'),
            message: t('inspections.lowerReading.message', {
              value: formatter.formatNumber(reading),
              previousValue: formatter.formatNumber(lastReading),
            }),
            confirmLabel: t('inspections.lowerReading.confirm'),
            cancelLabel: t('inspections.lowerReading.cancel'),
          }
        : null
    },
    submit: async (input, { values }) => {
      const inspectionId = await submitUpload(
        input,
        subject.buildLabel(t(`inspections.titles.${values.kind}`), input.bookingId),
      )
      replace(inspectionId ? { name: 'inspection', inspectionId } : { name: 'uploads' })
    },
    isAvailableOffline: true,
  })
  const { values, methods, fields } = form
  const itemId = subject.resolveItemId(values)
  useChosenBooking(values.bookingId)
  useApiQuery('getItem', itemId ? { itemId } : null)

  const options = CHECKLIST_RESULTS.map((result) => ({ value: result, label: t(`inspections.results.${result}`) }))
  const unansweredIndexes = values.checklist.flatMap(({ result }, index) => (result ? [] : [index]))
  const readingIndex = fields.findIndex(({ name }) => name === 'reading')

  return {
    ...form,
    notice: subject.notice,
    subjectFields: fields.slice(0, readingIndex),
    checklistFields: checklist.map(({ label }, index) =>
      form.bindField(`checklist.${index}.result`, {
        type: 'choice',
        label: translateValue('addons.checklist', label),
        options,
      }),
    ),
    fillChecklistAction:
      unansweredIndexes.length === 0
        ? null
        : {
            label: t(
              unansweredIndexes.length === checklist.length ? 'inspections.markAllOk' : 'inspections.markRestOk',
            ),
            perform: () =>
              unansweredIndexes.forEach((index) =>
                methods.setValue(`checklist.${index}.result`, 'ok', { shouldDirty: true, shouldValidate: true }),
              ),
            isAvailableOffline: true,
          },
    findingFields: fields.slice(readingIndex),
  }
}
