import { certificateRenewalSchema, serviceRecordSchema, type ItemRequirement } from '@rentlark/contract'
import { ADDONS } from '@rentlark/domain'
import { defineForm, useApi, useBusiness, useTranslation, type Action } from '../..'
import { useMeterLabel } from '../inspections/use-meter-label'
import { useRequirementForms } from './use-requirement-forms'
import { useRequirementPresenter } from './use-requirement-presenter'

/** Returns a function that lists a requirement's actions. The first is Renew or Record service. */
export const useRequirementActions = (): ((requirement: ItemRequirement) => Action[]) => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const api = useApi()
  const forms = useRequirementForms()
  const presentRequirement = useRequirementPresenter()
  const meterLabel = useMeterLabel()

  const createRenewAction = (
    { id: requirementId, dueDate: expiry, reference }: ItemRequirement,
    name: string,
  ): Action => ({
    label: t('itemCompliance.certificate.renew'),
    icon: 'retry',
    form: defineForm({
      title: t('itemCompliance.certificate.renewTitle', { name }),
      submitLabel: t('itemCompliance.certificate.renew'),
      schema: certificateRenewalSchema,
      initialValues: { dueDate: '', reference },
      fields: {
        dueDate: { type: 'date', label: t('itemCompliance.certificate.dueDate'), minDate: expiry ?? undefined },
        reference: { type: 'text', label: t('itemCompliance.certificate.reference'), isOptional: true },
      },
      validate: ({ dueDate }) => ({
        dueDate:
          expiry !== null &&
          dueDate !== '' &&
          dueDate <= expiry &&
          t('itemCompliance.certificate.renewalTooEarly', { date: formatter.formatDate(expiry) }),
      }),
      submit: (body) => api.updateItemRequirement({ requirementId, body }),
      successMessage: t('itemCompliance.certificate.renewed'),
    }),
  })

  const createRecordAction = (
    { id: requirementId, intervalUsage, currentReading }: ItemRequirement,
    name: string,
  ): Action => ({
    label: t('itemCompliance.service.record'),
    icon: 'approve',
    form: defineForm({
      title: t('itemCompliance.service.record'),
      description: t('itemCompliance.service.recordDescription', { name }),
      schema: serviceRecordSchema,
      initialValues: { date: business.today, reading: formatter.formatNumberInput(currentReading) },
      fields: {
        date: { type: 'date', label: t('common.date'), maxDate: business.today },
        reading: (intervalUsage ?? ADDONS[business.industryAddon].meterKey) !== null && {
          type: 'decimal',
          label: meterLabel,
          isOptional: intervalUsage === null,
        },
      },
      toInput: ({ date, reading }, { parseNumber }) => ({ date, reading: parseNumber(reading) }),
      submit: (body) => api.recordItemService({ requirementId, body }),
      successMessage: t('itemCompliance.service.recorded'),
    }),
  })

  return (requirement) => {
    const { id: requirementId, itemId, kind } = requirement
    const { name } = presentRequirement(requirement)
    return [
      (kind === 'certificate' ? createRenewAction : createRecordAction)(requirement, name),
      { label: t('common.edit'), icon: 'edit', form: forms[kind](itemId, requirement) },
      {
        label: t('common.delete'),
        icon: 'delete',
        variant: 'destructive',
        confirmation: { title: t('itemCompliance.deleteTitle', { name }), message: t('itemCompliance.deleteMessage') },
        perform: () => api.deleteItemRequirement({ requirementId }),
        successMessage: t('itemCompliance.deleted'),
      },
    ]
  }
}
