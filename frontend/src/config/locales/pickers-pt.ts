import { ptBR as pickerLocale } from '@mui/x-date-pickers/locales'
import type { Locale } from 'date-fns'
import { ptBR } from 'date-fns/locale/pt-BR'

export const { localeText } = pickerLocale.components.MuiLocalizationProvider.defaultProps

export const selectDateLocale = (): Locale => ptBR
