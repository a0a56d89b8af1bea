import type { Item } from '@rentlark/contract'
import {
  ADDONS,
  CHECKLIST_RESULTS,
  getMeterValue,
  LIMITS,
  type ChecklistResult,
  type HandoverKind,
} from '@rentlark/domain'
import { useState } from 'react'
import {
  createRevealAction,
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
import type { RecordedInspection } from './recorded-inspection'
import { useMeterLabel } from './use-meter-label'

/** `subjectFields`, `checklistFields`, `pickup` and `findingFields` are shown in this order. */
export interface InspectionForm extends FormModel {
  notice: Notice | null
  subjectFields: Field[]
  checklistFields: Field[]
  /** Sets the unanswered rows to OK. Null once every row has a result. */
  fillChecklistAction: Action | null
  /** The notes and photos of the pickup, during a return. */
  pickup: { title: string; notes: string; imageKeys: string[] } | null
  findingFields: Field[]
  /** Reveals the reading, for an add-on that has no meter. */
  readingAction: Action | null
}

/** Makes the form one step of a pickup or a return, which decides what is inspected. */
export interface HandoverPreset {
  kind: HandoverKind
  bookingId: string
  itemId: string | null
  /** The inspection that a return is compared with. */
  pickup: RecordedInspection | null
  onSaved: () => void
}

interface ChecklistRow {
  label: string
  result: ChecklistResult | ''
}

/** Submits an inspection through the upload queue, or corrects `draft`. */
export const useInspectionForm = (
  draft: UploadDraft<'inspection'> | null,
  handover?: HandoverPreset,
): InspectionForm => {
  const { t, translateValue } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const { queryClient } = useRuntime()
  const { replace } = useNavigation()
  const meterLabel = useMeterLabel()
  const subject = useReportSubject(handover ?? draft?.body)
  const pickup = handover?.pickup
  const pickupReading = pickup?.reading ?? null
  const submitUpload = useSubmitUpload('inspection', draft)
  // A change to the business's checklist must not move answers to other rows while the form is open.
  const [checklist] = useState<ChecklistRow[]>(
    draft?.body.checklist ?? business.checklist.map((label) => ({ label, result: '' })),
  )

  const [isReadingRevealed, setIsReadingRevealed] = useState(
    (ADDONS[business.industryAddon].meterKey ?? draft?.body.reading ?? pickupReading) !== null,
  )
  const acceptsReading = handover?.itemId !== null

  const findLastReading = (itemId: string | null | undefined): number | null => {
    const item = queryClient.getQueryData<Item>([business.id, 'getItem', { itemId }])
    return pickupReading ?? (item ? getMeterValue(business.industryAddon, item) : null)
  }

  const form = useAppForm({
    title: t('inspections.report'),
    submitLabel: t('inspections.send'),
    schema: UPLOAD_SCHEMAS.inspection,
    initialValues: {
      ...subject.initialValues,
      kind: handover?.kind ?? draft?.body.kind ?? 'periodic',
      checklist,
      reading: formatter.formatNumberInput(draft?.body.reading),
      notes: draft?.body.notes ?? '',
      images: draft?.images ?? [],
    },
    fields: (values) => {
      const lastReading = findLastReading(subject.resolveItemId(values))
      const hasIssue = values.checklist.some(({ result }) => result === 'issue')
      return {
        ...(!handover && subject.getFields(values)),
        kind: isManager &&
          !handover && { type: 'choice', label: t('common.type'), options: listInspectionKindOptions(t) },
        reading: acceptsReading &&
          isReadingRevealed && {
            type: 'decimal',
            label: meterLabel,
            hint:
              lastReading === null
                ? undefined
                : t(pickupReading === null ? 'inspections.lastReading' : 'handovers.inspection.atPickup', {
                    value: formatter.formatNumber(lastReading),
                  }),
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
        handover?.onSaved,
      )
      if (!handover) {
        replace(inspectionId ? { name: 'inspection', inspectionId } : { name: 'uploads' })
      }
    },
    isAvailableOffline: true,
  })
  const { values, methods, fields } = form
  const itemId = subject.resolveItemId(values)
  useChosenBooking(values.bookingId)
  const item = useApiQuery('getItem', itemId ? { itemId } : null).data
  if (item?.usagePrice && !isReadingRevealed) {
    setIsReadingRevealed(true)
  }

  const options = CHECKLIST_RESULTS.map((result) => ({ value: result, label: t(`inspections.results.${result}`) }))
  const unansweredIndexes = values.checklist.flatMap(({ result }, index) => (result ? [] : [index]))
  const findingIndex = fields.findIndex(({ name }) => name === 'reading' || name === 'notes')
  const describePickupResult = (label: string): string | undefined => {
    const result = pickup?.checklist.find((row) => row.label === label)?.result
    return result && t('handovers.inspection.atPickup', { value: t(`inspections.results.${result}`) })
  }

  return {
    ...form,
    notice: subject.notice,
    subjectFields: fields.slice(0, findingIndex),
    checklistFields: checklist.map(({ label }, index) =>
      form.bindField(`checklist.${index}.result`, {
        type: 'choice',
        label: translateValue('addons.checklist', label),
        hint: describePickupResult(label),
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
    pickup:
      pickup && (pickup.notes || pickup.imageKeys.length > 0)
        ? { ...pickup, title: t('handovers.comparison.pickup') }
        : null,
    findingFields: fields.slice(findingIndex),
    readingAction:
      acceptsReading && !isReadingRevealed ? createRevealAction(meterLabel, () => setIsReadingRevealed(true)) : null,
  }
}
