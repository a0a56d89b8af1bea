import { describePercentChange, describeTax, type Item } from '@rentlark/contract'
import {
  countRentalDays,
  isRentedByDay,
  listCategorySeasons,
  quoteItem,
  resolveLineTax,
  type CatalogueItem,
  type DateRange,
} from '@rentlark/domain'
import { compact, useApiQuery, useBusiness, useTranslation, type DetailRow } from '../..'

const MAX_LISTED_SEASON_COUNT = 3

type PricedItem = CatalogueItem & Pick<Item, 'name'>

export interface ItemPrices {
  /** Returns the rates, the tax and the next seasons. */
  listPriceRows: (item: PricedItem) => DetailRow[]
  /** Returns what one unit costs for `range`, with season and tax. Null if that is the rate that the item shows. */
  describeTotal: (item: PricedItem, range: DateRange) => string | null
}

export const useItemPrices = (): ItemPrices => {
  const { t } = useTranslation()
  const {
    business: { pricesIncludeTax },
    formatter,
  } = useBusiness()
  const rules = useApiQuery('getPricingRules', {}).data

  const listRateRows = (item: PricedItem): DetailRow[] =>
    (item.flatRate === null ? (['dailyRate', 'weeklyRate', 'monthlyRate'] as const) : (['flatRate'] as const)).flatMap(
      (name) => {
        const rate = name === 'dailyRate' && !isRentedByDay(item) ? null : item[name]
        return rate === null ? [] : [{ label: t(`items.${name}`), text: formatter.formatAmount(rate) }]
      },
    )

  return {
    listPriceRows: (item) => {
      const tax = rules && resolveLineTax(rules, item.taxRateId)
      const seasons = listCategorySeasons(rules?.seasons ?? [], item.category).slice(0, MAX_LISTED_SEASON_COUNT)
      return compact<DetailRow>([
        ...listRateRows(item),
        tax?.taxName && {
          label: t('pricing.tax.title'),
          text: t(`pricing.tax.${pricesIncludeTax ? 'included' : 'added'}`, {
            rate: describeTax(tax, { t, formatter }),
          }),
        },
        ...seasons.map((season) => ({
          label: season.name,
          text: describePercentChange(season.percent, formatter),
          secondaryText: t('pricing.seasons.forStarts', { dates: formatter.formatDateRange(season) }),
        })),
      ])
    },
    describeTotal: (item, range) => {
      const price = rules && quoteItem(item, range, { ...rules, pricesIncludeTax })
      const count = countRentalDays(range)
      if (!price || price.total === (item.flatRate ?? item.dailyRate)) {
        return null
      }
      const total = t('pricing.totalFor', { amount: formatter.formatAmount(price.total), count })
      return price.taxTotal > 0 ? t('pricing.tax.withTax', { total }) : total
    },
  }
}
