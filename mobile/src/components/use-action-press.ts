import { useAction, useRuntime, useTranslation, type Action, type ActionState } from '@rentlark/app-core'
import { Linking } from 'react-native'

/** app-core's `useAction`, which also opens an action's `url` in the dialler, the mail app or the browser. */
export const useActionPress = (action: Action): ActionState => {
  const { t } = useTranslation()
  const { platform } = useRuntime()
  const state = useAction(action)
  const { url } = action

  const openUrl = (address: string): Promise<void> =>
    Linking.openURL(address).catch(() => platform.showToast({ tone: 'danger', message: t('phone.noAppForLink') }))

  return url ? { ...state, run: () => openUrl(url) } : state
}
