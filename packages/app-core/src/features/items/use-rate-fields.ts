import type { Item } from '@rentlark/contract'
import { useState } from 'react'
import { createRevealAction, useFormatter, useInputParsers, useTranslation, type Action, type FieldSpec } from '../..'
import { useTaxRates } from '../pricing'

type RateFieldName = 'weeklyRate' | 'monthlyRate' | 'flatRate' | 'taxRateId'
type RateValues = Record<RateFieldName, string>

interface RateFields {
  initialValues: RateValues
  specs: Record<RateFieldName, FieldSpec | false>
  parseValues: (values: RateValues) => Pick<Item, RateFieldName>
  /** Whether a rate is entered that makes the daily rate optional. */
  hasOtherRate: (values: RateValues) => boolean
  /** Null once the weekly, monthly and flat rates show. */
  revealAction: Action | null
}

/** The item form's tax rate, and its rates other than the daily one. */
export const useRateFields = (item: Item | null): RateFields => {
  const { t } = useTranslation()
  const { formatAmountInput } = useFormatter()
  const { parseAmount } = useInputParsers()
  const { taxRateField } = useTaxRates()
  const [isRevealed, setIsRevealed] = useState(false)
  const isVisible = isRevealed || typeof (item?.weeklyRate ?? item?.monthlyRate ?? item?.flatRate) === 'number'

  const createSpec = (name: Exclude<RateFieldName, 'taxRateId'>, hint?: string): FieldSpec | false =>
    isVisible && { type: 'amount', label: t(`items.${name}`), hint, isOptional: true }

  return {
    initialValues: {
      weeklyRate: formatAmountInput(item?.weeklyRate),
      monthlyRate: formatAmountInput(item?.monthlyRate),
      flatRate: formatAmountInput(item?.flatRate),
      taxRateId: item?.taxRateId ?? '',
    },
    specs: {
      taxRateId: taxRateField,
      weeklyRate: createSpec('weeklyRate', t('items.rateMixHint')),
      monthlyRate: createSpec('monthlyRate', t('items.wholePeriodsHint')),
      flatRate: createSpec('flatRate', t('items.flatRateHint')),
    },
    parseValues: (values) => ({
      weeklyRate: parseAmount(values.weeklyRate) ?? null,
      monthlyRate: parseAmount(values.monthlyRate) ?? null,
      flatRate: parseAmount(values.flatRate) ?? null,
      taxRateId: values.taxRateId || null,
    }),
    hasOtherRate: ({ weeklyRate, monthlyRate, flatRate }) =>
      [weeklyRate, monthlyRate, flatRate].some((text) => text.trim()),
    revealAction: isVisible ? null : createRevealAction(t('items.ratesSection'), () => setIsRevealed(true)),
  }
}
