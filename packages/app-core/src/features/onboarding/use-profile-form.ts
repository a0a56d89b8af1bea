import { membershipInputSchema } from '@rentlark/contract'
import { useApi, useAppForm, useBusiness, useTranslation, type FormModel } from '../..'
import type { OnboardingModel } from './use-onboarding'

const profileSchema = membershipInputSchema.pick({ legalName: true, dateOfBirth: true, address: true })

export const useProfileForm = ({ client, openNextStep }: OnboardingModel): FormModel => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const api = useApi()

  return useAppForm({
    title: t('onboarding.title'),
    submitLabel: t('common.continue'),
    schema: profileSchema,
    initialValues: {
      legalName: client.legalName ?? client.name,
      dateOfBirth: client.dateOfBirth ?? '',
      address: client.address ?? '',
    },
    fields: {
      legalName: {
        type: 'text',
        autoComplete: 'name',
        label: t('clients.legalName'),
        hint: t('onboarding.profile.legalNameHint'),
      },
      dateOfBirth: { type: 'date', label: t('clients.dateOfBirth'), maxDate: business.today },
      address: { type: 'multiline', rowCount: 3, label: t('clients.address') },
    },
    // The request may clear each field, and onboarding needs all of them.
    validate: (values) =>
      Object.fromEntries(
        Object.entries(values).map(([name, value]) => [name, !value.trim() && t('validation.required')]),
      ),
    submit: async (body) => {
      await api.updateMembership({ membershipId: client.id, body })
      openNextStep()
    },
  })
}
