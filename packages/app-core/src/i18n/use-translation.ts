import type { Translator } from '@rentlark/lang'
import { createContext } from 'react'
import { useRequiredContext } from '../runtime/runtime-context'

export interface Translation extends Translator {
  /** The BCP 47 tag for dates and numbers. */
  locale: string
}

export const TranslationContext = createContext<Translation | null>(null)

export const useTranslation = (): Translation => useRequiredContext(TranslationContext, 'AppProvider')
