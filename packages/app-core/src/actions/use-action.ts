import { useRef, useState } from 'react'
import { useErrorMessages } from '../i18n/use-error-messages'
import { useTranslation } from '../i18n/use-translation'
import { useNavigation } from '../navigation/navigation-context'
import { useIsOffline, useRuntime } from '../runtime/runtime-context'
import type { Action } from './action'

export interface ActionState {
  isPending: boolean
  disabledReason: string | null
  /** Never rejects. The app itself opens an action's `url`. */
  run: () => Promise<void>
}

/** Returns why a control is disabled while offline, or null while online. */
export const useOfflineReason = (): string | null => {
  const { t } = useTranslation()
  return useIsOffline() ? t('common.offline.disabledReason') : null
}

/** Returns why `action` is disabled, or null. `offlineReason` is the result of `useOfflineReason`. */
const getDisabledReason = (action: Action, offlineReason: string | null): string | null =>
  action.disabledReason ?? ((action.form ?? action.perform) && !action.isAvailableOffline ? offlineReason : null)

/** Returns each distinct reason for which any of `actions` is disabled. */
export const useDisabledReasons = (actions: Action[]): string[] => {
  const offlineReason = useOfflineReason()
  return [...new Set(actions.flatMap((action) => getDisabledReason(action, offlineReason) ?? []))]
}

/** The behaviour of the button that renders `action`. */
export const useAction = (action: Action): ActionState => {
  const { platform, dialogs } = useRuntime()
  const { navigate } = useNavigation()
  const { describeError } = useErrorMessages()
  const offlineReason = useOfflineReason()
  const [isPending, setIsPending] = useState(false)
  const isRunning = useRef(false)
  const { label, variant, route, form, perform, confirmation, loadWarning, successMessage } = action

  const dispatchAction = async (): Promise<void> => {
    if (route) {
      navigate(route)
    } else if (form) {
      await dialogs.openForm(form)
    } else if (
      !confirmation ||
      (await dialogs.requestConfirmation({
        confirmLabel: label,
        isDestructive: variant === 'destructive',
        ...confirmation,
      }))
    ) {
      setIsPending(true)
      // With no warning to load, `perform` runs within the press, which a browser requires for opening a tab.
      const warning = loadWarning && (await loadWarning())
      if (warning && !(await dialogs.requestConfirmation(warning))) {
        return
      }
      await perform?.()
      if (successMessage) {
        platform.showToast({ tone: 'success', message: successMessage })
      }
    }
  }

  const run = async (): Promise<void> => {
    // The second tap of a double tap arrives before `isPending` renders.
    if (isRunning.current) {
      return
    }
    isRunning.current = true
    try {
      await dispatchAction()
    } catch (error) {
      platform.showToast({ tone: 'danger', message: describeError(error) })
    } finally {
      isRunning.current = false
      setIsPending(false)
    }
  }

  return { isPending, disabledReason: getDisabledReason(action, offlineReason), run }
}
