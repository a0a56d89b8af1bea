import { describeTax } from '@rentlark/contract'
import type { NamedTaxRate } from '@rentlark/domain'
import { useApiQuery, useBusiness, useTranslation, type FieldSpec, type Option } from '../..'

export interface TaxRatesModel {
  options: Option[]
  /** The choice of a rate, whose empty value is the business's default. False while the business has no rates. */
  taxRateField: FieldSpec | false
}

/** `pricesIncludeTax` is a booking's own setting. The default is the business's current one. */
export const useTaxRates = (pricesIncludeTax?: boolean): TaxRatesModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { taxRates = [], defaultTaxRateId } = useApiQuery('getPricingRules', {}).data ?? {}
  const defaultRate = taxRates.find(({ id }) => id === defaultTaxRateId)

  const describeRate = (rate?: NamedTaxRate): string =>
    describeTax({ taxName: rate?.name ?? null, taxRate: rate?.percent ?? 0 }, { t, formatter })
  const options = taxRates.map((rate) => ({ value: rate.id, label: describeRate(rate) }))

  return {
    options,
    taxRateField: options.length > 0 && {
      type: 'select',
      label: t('pricing.tax.rate'),
      hint: t((pricesIncludeTax ?? business.pricesIncludeTax) ? 'pricing.tax.includedHint' : 'pricing.tax.addedHint'),
      options: [{ value: '', label: t('pricing.tax.defaultOption', { rate: describeRate(defaultRate) }) }, ...options],
    },
  }
}
