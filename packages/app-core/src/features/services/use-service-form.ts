import { serviceInputSchema, type ServiceOption } from '@rentlark/contract'
import {
  useApi,
  useAppForm,
  useEditedRecord,
  useFormatter,
  useNavigation,
  useTranslation,
  type FormModel,
  type QueryModel,
} from '../..'
import { useTaxRates } from '../pricing'
import { listServiceUnitOptions } from './service-options'

export const useEditedService = (): QueryModel<ServiceOption | null> => {
  const { serviceId } = useNavigation().params
  return useEditedRecord('getService', serviceId ? { serviceId } : null)
}

/** Edits `service`, or creates one if it is null. */
export const useServiceForm = (service: ServiceOption | null): FormModel => {
  const { t } = useTranslation()
  const { formatAmountInput } = useFormatter()
  const { goBack } = useNavigation()
  const api = useApi()
  const { taxRateField } = useTaxRates()

  return useAppForm({
    title: t(service ? 'services.edit' : 'services.add'),
    schema: serviceInputSchema,
    initialValues: {
      name: service?.name ?? '',
      price: formatAmountInput(service?.price),
      per: service?.per ?? 'booking',
      taxRateId: service?.taxRateId ?? '',
    },
    fields: {
      name: { type: 'text', label: t('common.name') },
      price: { type: 'amount', label: t('services.price') },
      per: { type: 'choice', label: t('services.per'), options: listServiceUnitOptions(t) },
      taxRateId: taxRateField,
    },
    toInput: (values, { parseAmount }) => ({
      ...values,
      price: parseAmount(values.price),
      taxRateId: values.taxRateId || null,
    }),
    submit: async (body) => {
      await (service ? api.updateService({ serviceId: service.id, body }) : api.createService({ body }))
      goBack({ name: 'services' })
    },
    successMessage: t('services.saved'),
  })
}
