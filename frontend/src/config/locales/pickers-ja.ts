import { jaJP as pickerLocale } from '@mui/x-date-pickers/locales'
import type { Locale } from 'date-fns'
import { ja } from 'date-fns/locale/ja'

export const { localeText } = pickerLocale.components.MuiLocalizationProvider.defaultProps

export const selectDateLocale = (): Locale => ja
