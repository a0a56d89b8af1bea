import { loadTranslator, selectLocale, type MessageSet } from '@rentlark/lang'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { TranslationContext, type Translation } from '../i18n/use-translation'
import { useUploadToasts } from '../uploads/use-upload-toasts'
import type { Runtime } from './runtime'
import { RuntimeContext } from './runtime-context'

interface AppProviderProps {
  runtime: Runtime
  /** The translations that `children` need. */
  messageSet?: MessageSet
  /** Shown until the session and the translations are loaded. */
  fallback: ReactNode
  children: ReactNode
}

/** Starts `runtime`, and provides it and the active translations. */
export const AppProvider = ({ runtime, messageSet = 'all', fallback, children }: AppProviderProps): ReactNode => {
  const { isRestored, language } = useStore(runtime.session.store)
  const [translation, setTranslation] = useState<(Translation & { messageSet: MessageSet }) | null>(null)

  useEffect(() => runtime.start(), [runtime])
  useUploadToasts(runtime, translation?.t)

  useEffect(() => {
    let isCurrent = true
    if (isRestored) {
      const locale = selectLocale(language, runtime.platform.deviceLocales)
      void loadTranslator(language, messageSet, locale).then((translator) => {
        if (isCurrent) {
          setTranslation({ ...translator, messageSet, locale })
        }
      })
    }
    return () => {
      isCurrent = false
    }
  }, [isRestored, language, messageSet, runtime])

  if (!isRestored || translation?.messageSet !== messageSet) {
    return fallback
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <TranslationContext value={translation}>{children}</TranslationContext>
      </QueryClientProvider>
    </RuntimeContext>
  )
}
