import { accountUpdateSchema, type EndpointInput } from '@rentlark/contract'
import { useEffect, useEffectEvent } from 'react'
import { useAccount, useAppForm, useOfflineReason, useRuntime, useTranslation, type FormModel } from '../..'
import { LANGUAGE_OPTIONS } from '../auth'

const useSaveAccount = (): ((body: EndpointInput<'updateAccount', 'body'>) => Promise<void>) => {
  const { api, session, queryClient } = useRuntime()
  return async (body) => {
    await session.setAccount(await api.updateAccount({ body }))
    // The server passes the name and the phone on to the user's memberships.
    void queryClient.invalidateQueries()
  }
}

export const useProfileForm = (): FormModel => {
  const { t } = useTranslation()
  const { user } = useAccount()

  return useAppForm({
    title: t('settings.profile'),
    description: t('auth.signedInAs', { email: user.email }),
    schema: accountUpdateSchema,
    initialValues: { displayName: user.displayName, phone: user.phone ?? '' },
    fields: {
      displayName: { type: 'text', label: t('common.personName'), autoComplete: 'name' },
      phone: { type: 'phone', label: t('common.phone'), hint: t('settings.phoneHint'), isOptional: true },
    },
    submit: useSaveAccount(),
    successMessage: t('settings.profileSaved'),
  })
}

/** A form with no submit button: each change is saved at once, and undone if that fails. */
export const usePreferencesForm = (): FormModel => {
  const { t } = useTranslation()
  const { language, emailNotifications } = useAccount().user
  const offlineReason = useOfflineReason()
  const isDisabled = offlineReason !== null

  const form = useAppForm({
    title: t('settings.preferences'),
    description: offlineReason ?? undefined,
    schema: accountUpdateSchema,
    initialValues: { language, emailNotifications },
    fields: {
      language: { type: 'choice', label: t('auth.language'), options: LANGUAGE_OPTIONS, isDisabled },
      emailNotifications: {
        type: 'switch',
        label: t('settings.emailNotifications'),
        hint: t('settings.emailNotificationsHint'),
        isDisabled,
      },
    },
    submit: useSaveAccount(),
  })
  const { subscribe, reset } = form.methods

  const saveChange = useEffectEvent(async () => {
    if (!(await form.submit())) {
      reset({ language, emailNotifications }, { keepDirtyValues: false })
    }
  })
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') {
            void saveChange()
          }
        },
      }),
    [subscribe],
  )

  return form
}
