import { LANGUAGE_DEFINITIONS, LANGUAGES, type Language } from '@rentlark/lang'
import { useRuntime, useTranslation } from '../..'

export interface LanguageChoice {
  label: string
  value: Language
  options: { value: Language; label: string }[]
  setValue: (language: Language) => void
}

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_DEFINITIONS[value].name }))

/** The language of the screens before sign-in, which also becomes the language of a new account. */
export const useLanguageChoice = (): LanguageChoice => {
  const { t, language } = useTranslation()
  const { session } = useRuntime()
  return {
    label: t('auth.language'),
    value: language,
    options: LANGUAGE_OPTIONS,
    setValue: (value) => void session.setLanguage(value),
  }
}
