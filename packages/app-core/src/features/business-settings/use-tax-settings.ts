import { taxRateInputSchema, type TaxRate } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import {
  defineForm,
  useApi,
  useBusiness,
  useRelatedList,
  useTranslation,
  type Action,
  type AnyFormDefinition,
  type FormModel,
  type RelatedListModel,
} from '../..'
import { useTaxRates } from '../pricing'
import { useSectionForm } from './use-section-form'

export const useTaxRateList = (): RelatedListModel => {
  const { t } = useTranslation()
  const {
    business: { defaultTaxRateId, pricesIncludeTax },
    formatter,
  } = useBusiness()
  const api = useApi()

  const defineRateForm = (rate?: TaxRate): AnyFormDefinition =>
    defineForm({
      title: t(rate ? 'pricing.tax.edit' : 'pricing.tax.add'),
      description: rate && t('pricing.tax.editHint'),
      schema: taxRateInputSchema,
      initialValues: {
        name: rate?.name ?? '',
        percent: formatter.formatNumberInput(rate?.percent),
        isDefault: !rate && !defaultTaxRateId,
        pricesIncludeTax,
      },
      fields: {
        name: { type: 'text', label: t('common.name'), hint: t('pricing.tax.nameHint') },
        percent: { type: 'decimal', label: t('pricing.percent'), unit: '%' },
        isDefault: !rate && { type: 'checkbox', label: t('pricing.tax.useAsDefault') },
        pricesIncludeTax: !rate && !defaultTaxRateId && { type: 'checkbox', label: t('pricing.tax.pricesIncludeTax') },
      },
      toInput: ({ name, percent }, { parseNumber }) => ({ name, percent: parseNumber(percent) }),
      submit: async (body, { values }) => {
        const { id } = await (rate ? api.updateTaxRate({ taxRateId: rate.id, body }) : api.createTaxRate({ body }))
        if (values.isDefault || values.pricesIncludeTax !== pricesIncludeTax) {
          await api.updateBusiness({
            body: { defaultTaxRateId: values.isDefault ? id : undefined, pricesIncludeTax: values.pricesIncludeTax },
          })
        }
      },
      successMessage: t('pricing.tax.saved'),
    })
  const createArchiveAction = ({ id, name }: TaxRate): Action => ({
    label: t('pricing.tax.archive'),
    icon: 'delete',
    variant: 'destructive',
    confirmation: {
      title: t('pricing.tax.archiveTitle', { name }),
      message: t(id === defaultTaxRateId ? 'pricing.tax.archiveDefaultMessage' : 'pricing.tax.archiveMessage'),
    },
    perform: () => api.deleteTaxRate({ taxRateId: id }),
    successMessage: t('pricing.tax.archived'),
  })

  return useRelatedList('listTaxRates', {
    title: t('pricing.tax.rates'),
    emptyHint: t('pricing.tax.emptyHint'),
    actions: [{ label: t('pricing.tax.add'), icon: 'add', form: defineRateForm() }],
    query: { limit: LIMITS.taxRateCount },
    getSummary: (rate) => ({
      key: rate.id,
      title: rate.name,
      trailingText: formatter.formatPercent(rate.percent),
      badges: rate.id === defaultTaxRateId ? [{ label: t('pricing.tax.default'), tone: 'accent' }] : [],
      menuActions: [{ label: t('common.edit'), icon: 'edit', form: defineRateForm(rate) }, createArchiveAction(rate)],
    }),
  })
}

/** The default rate, and whether prices include tax. Null while the business has no rates. */
export const useTaxForm = (): FormModel | null => {
  const { t } = useTranslation()
  const { defaultTaxRateId, pricesIncludeTax } = useBusiness().business
  const { options } = useTaxRates()

  const form = useSectionForm('tax', {
    initialValues: { defaultTaxRateId: defaultTaxRateId ?? '', pricesIncludeTax },
    fields: (values) => ({
      defaultTaxRateId: {
        type: 'select',
        label: t('pricing.tax.defaultRate'),
        hint: t('pricing.tax.defaultRateHint'),
        options: [{ value: '', label: t('invoices.noTax') }, ...options],
      },
      pricesIncludeTax: {
        type: 'switch',
        label: t('pricing.tax.pricesIncludeTax'),
        hint: t(values.pricesIncludeTax ? 'pricing.tax.includedHint' : 'pricing.tax.addedHint'),
      },
    }),
    toInput: (values) => ({ ...values, defaultTaxRateId: values.defaultTaxRateId || null }),
  })
  return options.length > 0 ? { ...form, title: t('pricing.tax.defaults') } : null
}
