import { getMeterLabel } from '@rentlark/contract'
import { ADDONS, type UsageTerms } from '@rentlark/domain'
import { useState } from 'react'
import { useBusiness, useInputParsers, useTranslation, type Action, type FieldSpec } from '../..'

type UsageValues = Record<keyof UsageTerms, string>

interface UsageFields {
  initialValues: UsageValues
  specs: Record<keyof UsageTerms, FieldSpec | false>
  parseValues: (values: UsageValues) => UsageTerms
  /** Null once the fields show, and for an add-on with no meter. */
  revealAction: Action | null
}

/** The item form's daily allowance and usage price. */
export const useUsageFields = (item: UsageTerms | null): UsageFields => {
  const { t, translateValue } = useTranslation()
  const { business, formatter } = useBusiness()
  const { parseAmount, parseNumber } = useInputParsers()
  const [isRevealed, setIsRevealed] = useState(false)
  const addonName = business.industryAddon
  const { meterKey } = ADDONS[addonName]
  const isVisible = isRevealed || typeof (item?.dailyAllowance ?? item?.usagePrice) === 'number'

  const createSpec = (name: keyof UsageTerms, type: 'decimal' | 'amount'): FieldSpec | false =>
    isVisible && {
      type,
      label: t(`handovers.usage.${name}`),
      hint: t(`handovers.usage.${name}Hint`, { meter: getMeterLabel({ t, translateValue, addonName }) }),
      isOptional: true,
    }

  return {
    initialValues: {
      dailyAllowance: formatter.formatNumberInput(item?.dailyAllowance),
      usagePrice: formatter.formatAmountInput(item?.usagePrice),
    },
    specs: { dailyAllowance: createSpec('dailyAllowance', 'decimal'), usagePrice: createSpec('usagePrice', 'amount') },
    parseValues: (values) => ({
      dailyAllowance: parseNumber(values.dailyAllowance) ?? null,
      usagePrice: parseAmount(values.usagePrice) ?? null,
    }),
    revealAction:
      isVisible || !meterKey
        ? null
        : {
            label: translateValue('addons.allowances', meterKey),
            icon: 'add',
            perform: () => setIsRevealed(true),
            isAvailableOffline: true,
          },
  }
}
