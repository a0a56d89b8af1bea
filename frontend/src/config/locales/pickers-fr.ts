import { frFR as pickerLocale } from '@mui/x-date-pickers/locales'
import type { Locale } from 'date-fns'
import { fr } from 'date-fns/locale/fr'
import { frCA } from 'date-fns/locale/fr-CA'

export const { localeText } = pickerLocale.components.MuiLocalizationProvider.defaultProps

export const selectDateLocale = (locale: string): Locale => (locale === 'fr-CA' ? frCA : fr)
