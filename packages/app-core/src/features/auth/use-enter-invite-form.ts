import { inviteRedemptionSchema } from '@rentlark/contract'
import { useAccount, useAppForm, useNavigation, useRuntime, useTranslation, type FormModel } from '../..'

/** A share link only fills in the code: redeeming takes a submit. */
export const useEnterInviteForm = (): FormModel => {
  const { t } = useTranslation()
  const { api, session } = useRuntime()
  const { params, replace } = useNavigation()
  const { email } = useAccount().user

  return useAppForm({
    title: t('navigation.enterInvite'),
    description: t(params.code ? 'auth.invite.linkDescription' : 'auth.invite.description'),
    submitLabel: t('auth.invite.submit'),
    schema: inviteRedemptionSchema,
    initialValues: { code: params.code ?? '' },
    fields: { code: { type: 'code', label: t('auth.invite.label'), hint: t('auth.signedInAs', { email }) } },
    submit: async (body) => {
      const { businessId, role, onboarding } = await api.redeemInvite({ body })
      await session.synchronize()
      const requiresOnboarding = role === 'client' && onboarding !== 'approved' && onboarding !== 'submitted'
      replace({ name: requiresOnboarding ? 'onboarding' : 'home', businessId })
    },
    errorField: 'code',
  })
}
