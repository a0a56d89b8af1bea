import { enUS as pickerLocale } from '@mui/x-date-pickers/locales'
import type { Locale } from 'date-fns'
import { enCA } from 'date-fns/locale/en-CA'
import { enGB } from 'date-fns/locale/en-GB'
import { enUS } from 'date-fns/locale/en-US'
import { enZA } from 'date-fns/locale/en-ZA'

// Every other English-speaking region writes the day first.
const DATE_LOCALES: Record<string, Locale> = { en: enUS, 'en-US': enUS, 'en-PH': enUS, 'en-CA': enCA, 'en-ZA': enZA }

export const { localeText } = pickerLocale.components.MuiLocalizationProvider.defaultProps

export const selectDateLocale = (locale: string): Locale => DATE_LOCALES[locale] ?? enGB
