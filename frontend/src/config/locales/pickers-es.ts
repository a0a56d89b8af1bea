import { esES as pickerLocale } from '@mui/x-date-pickers/locales'
import type { Locale } from 'date-fns'
import { es } from 'date-fns/locale/es'

export const { localeText } = pickerLocale.components.MuiLocalizationProvider.defaultProps

export const selectDateLocale = (): Locale => es
