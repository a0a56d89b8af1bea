import { businessUpdateSchema, type EndpointInput } from '@rentlark/contract'
import type { FieldValues } from 'react-hook-form'
import { useApi, useAppForm, useRuntime, useTranslation, type AppForm, type FormDefinition } from '../..'
import type { SettingsSectionName } from './use-settings-sections'

type BusinessUpdate = EndpointInput<'updateBusiness', 'body'>

/** The form of one section, which saves its own fields of the business. */
export const useSectionForm = <Values extends FieldValues>(
  section: SettingsSectionName,
  definition: Omit<FormDefinition<Values, BusinessUpdate>, 'title' | 'schema' | 'submit'>,
): AppForm<Values> => {
  const { t } = useTranslation()
  const { session } = useRuntime()
  const api = useApi()

  return useAppForm<Values, BusinessUpdate>({
    title: t(`businessSettings.${section}.title`),
    description: t(`businessSettings.${section}.description`),
    schema: businessUpdateSchema,
    submit: async (body) => {
      await api.updateBusiness({ body })
      // The business switcher takes its names from the account.
      await session.synchronize()
    },
    successMessage: t('common.saved'),
    ...definition,
  })
}
