import { useTranslation } from '../i18n/use-translation'
import { useRuntime } from '../runtime/runtime-context'
import type { Action } from './action'

/** Returns a function that creates the action which copies `text` to the clipboard. */
export const useCopyAction = (): ((label: string, text: string) => Action) => {
  const { t } = useTranslation()
  const { platform } = useRuntime()
  return (label, text) => ({
    label,
    icon: 'copy',
    perform: () => platform.copyText(text),
    successMessage: t('common.copied'),
    isAvailableOffline: true,
  })
}
