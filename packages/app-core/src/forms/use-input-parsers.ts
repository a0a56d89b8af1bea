import { parseAmount, parseDecimal } from '@rentlark/domain'
import { useMemo } from 'react'
import { useTranslation } from '../i18n/use-translation'
import { useOptionalBusiness } from '../session/business-context'
import type { InputParsers } from './form-definition'

export const useInputParsers = (): InputParsers => {
  const { locale } = useTranslation()
  const currency = useOptionalBusiness()?.business.currency ?? ''
  return useMemo(
    () => ({
      parseAmount: (text) => (text.trim() ? (parseAmount(text, currency, locale) ?? NaN) : undefined),
      parseNumber: (text) => (text.trim() ? (parseDecimal(text.replace(/%\s*$/, ''), locale) ?? NaN) : undefined),
    }),
    [currency, locale],
  )
}
