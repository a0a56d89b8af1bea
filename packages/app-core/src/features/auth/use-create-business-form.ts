import { accountUpdateSchema, businessInputSchema } from '@rentlark/contract'
import { useMemo } from 'react'
import { useAccount, useAppForm, useNavigation, useRuntime, useTranslation, type FormModel } from '../..'
import { getRegionDefaults, listAddonOptions, listCurrencyOptions, listTimeZoneOptions } from './business-options'

const formSchema = businessInputSchema.extend({ displayName: accountUpdateSchema.shape.displayName })

/** Also asks for the user's name, which a sign-in by email code does not provide. */
export const useCreateBusinessForm = (): FormModel => {
  const { user } = useAccount()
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
    schema: formSchema,
    initialValues: { name: '', displayName: '', ...regionDefaults, industryAddon: 'none' as const },
    fields: {
      name: { type: 'text', label: t('auth.business.name'), autoComplete: 'organization' },
      displayName: !user.displayName && {
        type: 'text',
        label: t('auth.business.managerName'),
        hint: t('auth.business.managerNameHint'),
        autoComplete: 'name',
        isOptional: true,
      },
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
    toInput: (values) => ({ ...values, displayName: values.displayName.trim() || undefined }),
    submit: async ({ displayName, ...body }) => {
      if (displayName) {
        await api.updateAccount({ body: { displayName } })
      }
      const { id } = await api.createBusiness({ body })
      await session.synchronize()
      replace({ name: 'home', businessId: id })
    },
  })
}
