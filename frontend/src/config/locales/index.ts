import type { LocalizationProviderProps } from '@mui/x-date-pickers/LocalizationProvider'
import type { Language } from '@rentlark/lang'
import type { Locale } from 'date-fns'

/** The text and the date formats of the date pickers in one language. */
export interface PickerLanguage {
  localeText: LocalizationProviderProps<Locale>['localeText']
  /** `locale` is a BCP 47 tag of this language. */
  selectDateLocale: (locale: string) => Locale
}

const LOADERS: Record<Language, () => Promise<PickerLanguage>> = {
  en: () => import('./pickers-en'),
  de: () => import('./pickers-de'),
  fr: () => import('./pickers-fr'),
  es: () => import('./pickers-es'),
  pt: () => import('./pickers-pt'),
  it: () => import('./pickers-it'),
  zh: () => import('./pickers-zh'),
  ja: () => import('./pickers-ja'),
}

const promises: Partial<Record<Language, Promise<PickerLanguage>>> = {}

/** Returns the same promise for each call with one `language`, as React's `use` requires. */
export const loadPickerLanguage = (language: Language): Promise<PickerLanguage> =>
  (promises[language] ??= LOADERS[language]())
