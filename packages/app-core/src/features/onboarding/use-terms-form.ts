import { ENDPOINTS, getTermsText } from '@rentlark/contract'
import { useEffect } from 'react'
import { useApi, useAppForm, useBusiness, useNavigation, useTranslation, type FormModel } from '../..'
import type { OnboardingModel } from './use-onboarding'

export interface TermsForm extends FormModel {
  termsText: string
}

/** As the last step, accepts the terms and submits onboarding. Afterwards, accepts a newer version of the terms. */
export const useTermsForm = ({ client, stepper }: OnboardingModel): TermsForm => {
  const { t } = useTranslation()
  const { name, terms, termsVersion } = useBusiness().business
  const { updateQuery } = useNavigation()
  const api = useApi()
  const isLastStep = stepper !== null

  const form = useAppForm({
    title: t('onboarding.title'),
    submitLabel: t(isLastStep ? 'onboarding.terms.submit' : 'onboarding.terms.accept'),
    schema: ENDPOINTS.acceptTerms.body,
    initialValues: { isAccepted: false },
    fields: { isAccepted: { type: 'checkbox', label: t('onboarding.terms.acceptance') } },
    toInput: () => ({ termsVersion }),
    validate: ({ isAccepted }) => ({ isAccepted: !isAccepted && t('onboarding.terms.acceptanceRequired') }),
    submit: async (body) => {
      await api[isLastStep ? 'submitOnboarding' : 'acceptTerms']({ membershipId: client.id, body })
      updateQuery({ step: undefined })
    },
    isDraftDisabled: true,
    successMessage: isLastStep ? undefined : t('onboarding.terms.accepted'),
  })

  // A tick applies only to the text that was on the screen.
  const { resetField } = form.methods
  useEffect(() => resetField('isAccepted'), [resetField, termsVersion])

  return { ...form, termsText: getTermsText(t, { name, terms }) }
}
