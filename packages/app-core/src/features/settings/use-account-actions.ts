import { emailSchema } from '@rentlark/contract'
import * as z from 'zod'
import { defineForm, useAccount, useRuntime, useTranslation, type Action } from '../..'
import { useUnsentUploadCount } from '../uploads'

const deletionSchema = z.object({ email: emailSchema })

export const useSignOutAction = (): Action => {
  const { t } = useTranslation()
  const { session, platform } = useRuntime()
  const count = useUnsentUploadCount()
  return {
    label: t('settings.signOut.label'),
    icon: 'signOut',
    confirmation:
      count > 0
        ? { title: t('settings.signOut.unsentTitle', { count }), message: t('settings.signOut.unsentMessage') }
        : undefined,
    perform: session.signOut,
    // Only the server can remove the web app's cookie.
    isAvailableOffline: platform.tokenStore !== null,
  }
}

export const useDeleteAccountAction = (): Action => {
  const { t } = useTranslation()
  const { api, session, uploadQueue } = useRuntime()
  const { email } = useAccount().user
  const instruction = t('settings.deletion.instruction', { email })
  return {
    label: t('settings.deletion.label'),
    icon: 'delete',
    variant: 'destructive',
    form: defineForm({
      title: t('settings.deletion.title'),
      description: t('settings.deletion.description'),
      submitLabel: t('settings.deletion.label'),
      schema: deletionSchema,
      initialValues: { email: '' },
      fields: { email: { type: 'email', label: t('common.email'), hint: instruction } },
      validate: (values) => ({ email: deletionSchema.safeParse(values).data?.email !== email && instruction }),
      submit: async () => {
        await api.deleteAccount()
        await uploadQueue.discardAllEntries()
        await session.clear()
      },
      successMessage: t('settings.deletion.done'),
    }),
  }
}
