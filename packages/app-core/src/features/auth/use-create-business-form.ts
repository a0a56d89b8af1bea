import { businessInputSchema } from '@rentlark/contract'
import { useMemo } from 'react'
import { useAppForm, useNavigation, useRuntime, useTranslation, type FormModel } from '../..'
import { getRegionDefaults, listAddonOptions, listCurrencyOptions, listTimeZoneOptions } from './business-options'

export const useCreateBusinessForm = (): FormModel => {
  const { t, locale } = useTranslation()
  const { api, session } = useRuntime()
  const { replace } = useNavigation()
  const regionDefaults = useMemo(() => getRegionDefaults(new Intl.DateTimeFormat().resolvedOptions().timeZone), [])
  const currencyOptions = useMemo(() => listCurrencyOptions(locale), [locale])
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(), [])

  return useAppForm({
    title: t('navigation.createBusiness'),
    description: t('auth.business.description'),
    submitLabel: t('navigation.createBusiness'),
    schema: businessInputSchema,
    initialValues: { name: '', ...regionDefaults, industryAddon: 'none' },
    fields: {
      name: { type: 'text', label: t('auth.business.name'), autoComplete: 'organization' },
      currency: {
        type: 'select',
        label: t('auth.business.currency'),
        hint: t('auth.business.currencyHint'),
        options: currencyOptions,
      },
      timeZone: {
        type: 'select',
        label: t('auth.business.timeZone'),
        hint: t('auth.business.timeZoneHint'),
        options: timeZoneOptions,
      },
      industryAddon: { type: 'choice', label: t('auth.business.addon'), options: listAddonOptions(t) },
    },
    submit: async (body) => {
      const { id } = await api.createBusiness({ body })
      await session.synchronize()
      replace({ name: 'home', businessId: id })
    },
  })
}
