import { itemRequirementInputSchema, type EndpointInput, type ItemRequirement } from '@rentlark/contract'
import { ADDONS, STANDARD_CERTIFICATE_TYPES, type RequirementKind } from '@rentlark/domain'
import { defineForm, useApi, useBusiness, useTranslation, type AnyFormDefinition } from '../..'
import { useMeterLabel } from '../inspections/use-meter-label'

/** Edits `requirement`, or adds one to the item if there is none. */
type DefineRequirementForm = (itemId: string, requirement?: ItemRequirement) => AnyFormDefinition

const OTHER_TYPE = 'other'
const DEFAULT_SERVICE_TYPE = 'service'

export const useRequirementForms = (): Record<RequirementKind, DefineRequirementForm> => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const api = useApi()
  const meter = useMeterLabel()
  const hasMeter = ADDONS[business.industryAddon].meterKey !== null

  const getSharedOptions = (kind: RequirementKind, requirement: ItemRequirement | undefined) => ({
    title: t(`itemCompliance.${kind}.${requirement ? 'edit' : 'add'}`),
    schema: itemRequirementInputSchema,
    submit: (body: EndpointInput<'createItemRequirement', 'body'>) =>
      requirement
        ? api.updateItemRequirement({ requirementId: requirement.id, body })
        : api.createItemRequirement({ body }),
    successMessage: t('common.saved'),
  })

  const defineCertificateForm: DefineRequirementForm = (itemId, requirement) => {
    const options = STANDARD_CERTIFICATE_TYPES.map((value) => ({ value, label: t(`itemCompliance.types.${value}`) }))
    const storedType = requirement?.type ?? 'insurance'
    const isStandard = options.some(({ value }) => value === storedType)
    return defineForm({
      ...getSharedOptions('certificate', requirement),
      initialValues: {
        standardType: isStandard ? storedType : OTHER_TYPE,
        type: isStandard ? '' : storedType,
        dueDate: requirement?.dueDate ?? '',
        reference: requirement?.reference ?? '',
      },
      fields: ({ standardType }) => ({
        standardType: {
          type: 'select',
          label: t('common.type'),
          options: [...options, { value: OTHER_TYPE, label: t('itemCompliance.otherType') }],
        },
        type: standardType === OTHER_TYPE && { type: 'text', label: t('common.name') },
        dueDate: { type: 'date', label: t('itemCompliance.certificate.dueDate') },
        reference: { type: 'text', label: t('itemCompliance.certificate.reference'), isOptional: true },
      }),
      validate: ({ dueDate }) => ({ dueDate: !dueDate && t('validation.required') }),
      toInput: ({ standardType, type, ...values }) => ({
        ...values,
        itemId,
        kind: 'certificate' as const,
        type: standardType === OTHER_TYPE ? type : standardType,
      }),
    })
  }

  const defineServiceForm: DefineRequirementForm = (itemId, requirement) => {
    const dueOptions = { hint: t('itemCompliance.service.dueHint'), isOptional: true }
    return defineForm({
      ...getSharedOptions('service', requirement),
      description: hasMeter ? t('itemCompliance.service.description') : undefined,
      initialValues: {
        type: !requirement || requirement.type === DEFAULT_SERVICE_TYPE ? '' : requirement.type,
        intervalMonths: formatter.formatNumberInput(requirement?.intervalMonths),
        dueDate: requirement?.dueDate ?? '',
        intervalUsage: formatter.formatNumberInput(hasMeter ? requirement?.intervalUsage : null),
        dueReading: formatter.formatNumberInput(requirement?.dueReading),
      },
      fields: ({ intervalMonths, intervalUsage }) => ({
        type: { type: 'text', label: t('common.name'), hint: t('itemCompliance.service.nameHint'), isOptional: true },
        intervalMonths: { type: 'integer', label: t('itemCompliance.service.intervalMonths') },
        intervalUsage: hasMeter && { type: 'decimal', label: t('itemCompliance.service.intervalUsage', { meter }) },
        dueDate: intervalMonths !== '' && { type: 'date', label: t('itemCompliance.service.dueDate'), ...dueOptions },
        dueReading: intervalUsage !== '' && {
          type: 'decimal',
          label: t('itemCompliance.service.dueReading'),
          ...dueOptions,
        },
      }),
      toInput: (values, { parseNumber }) => ({
        itemId,
        kind: 'service' as const,
        type: values.type.trim() || DEFAULT_SERVICE_TYPE,
        intervalMonths: parseNumber(values.intervalMonths) ?? null,
        intervalUsage: parseNumber(values.intervalUsage) ?? null,
        dueDate: values.intervalMonths && values.dueDate,
        dueReading: parseNumber(values.intervalUsage && values.dueReading) ?? null,
      }),
    })
  }

  return { certificate: defineCertificateForm, service: defineServiceForm }
}
