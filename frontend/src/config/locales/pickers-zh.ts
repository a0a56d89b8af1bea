import { zhCN as pickerLocale } from '@mui/x-date-pickers/locales'
import type { Locale } from 'date-fns'
import { zhCN } from 'date-fns/locale/zh-CN'

export const { localeText } = pickerLocale.components.MuiLocalizationProvider.defaultProps

export const selectDateLocale = (): Locale => zhCN
