import { itIT as pickerLocale } from '@mui/x-date-pickers/locales'
import type { Locale } from 'date-fns'
import { it } from 'date-fns/locale/it'

export const { localeText } = pickerLocale.components.MuiLocalizationProvider.defaultProps

export const selectDateLocale = (): Locale => it
