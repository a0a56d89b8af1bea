import { ADDONS, switchAddon, type AddonSettings } from '@rentlark/domain'
import { useEffect, useRef } from 'react'
import { useBusiness, useTranslation, type FormModel } from '../..'
import { listAddonOptions } from '../auth'
import { listDocumentTypeOptions } from '../documents'
import { useSectionForm } from './use-section-form'

/** The add-on with its required documents and checklist. Choosing another add-on previews its defaults in both lists. */
export const useAddonForm = (): FormModel => {
  const { t, translateValue } = useTranslation()
  const { business, formatter } = useBusiness()
  const { industryAddon, requiredDocTypes, checklist } = business
  const inspectionIntervalDays = formatter.formatNumberInput(business.inspectionIntervalDays)

  const form = useSectionForm<AddonSettings & { inspectionIntervalDays: string }>('addon', {
    initialValues: { industryAddon, requiredDocTypes, checklist, inspectionIntervalDays },
    fields: (values) => ({
      industryAddon: {
        type: 'select',
        label: t('addons.label'),
        hint: t(`addons.descriptions.${values.industryAddon}`),
        options: listAddonOptions(t),
      },
      requiredDocTypes: {
        type: 'tags',
        label: t('businessSettings.addon.requiredDocuments'),
        hint: t('businessSettings.addon.requiredDocumentsHint'),
        options: listDocumentTypeOptions(t, requiredDocTypes),
      },
      checklist: {
        type: 'tags',
        label: t('businessSettings.addon.checklist'),
        hint: t('businessSettings.addon.checklistHint'),
        options: [...new Set([...ADDONS[values.industryAddon].checklist, ...values.checklist])].map((value) => ({
          value,
          label: translateValue('addons.checklist', value),
        })),
      },
      inspectionIntervalDays: {
        type: 'integer',
        label: t('handovers.schedule.interval'),
        hint: t('handovers.schedule.intervalHint'),
        isOptional: true,
      },
    }),
    toInput: (values, { parseNumber }) => ({
      ...values,
      inspectionIntervalDays: parseNumber(values.inspectionIntervalDays) ?? null,
    }),
  })

  const { getValues, setValue } = form.methods
  const selectedAddon = form.values.industryAddon
  const previousAddon = useRef(selectedAddon)
  useEffect(() => {
    const settings = switchAddon({ ...getValues(), industryAddon: previousAddon.current }, selectedAddon)
    previousAddon.current = selectedAddon
    setValue('requiredDocTypes', settings.requiredDocTypes, { shouldDirty: true })
    setValue('checklist', settings.checklist, { shouldDirty: true })
  }, [getValues, selectedAddon, setValue])

  return form
}
