import { deDE as pickerLocale } from '@mui/x-date-pickers/locales'
import type { Locale } from 'date-fns'
import { de } from 'date-fns/locale/de'
import { deAT } from 'date-fns/locale/de-AT'

export const { localeText } = pickerLocale.components.MuiLocalizationProvider.defaultProps

export const selectDateLocale = (locale: string): Locale => (locale === 'de-AT' ? deAT : de)
