import type { Item } from '@rentlark/contract'
import { ADDONS, getItemIdentifier, isRentedByDay, type Addon, type ItemRates, type ItemStatus } from '@rentlark/domain'
import { useMemo } from 'react'
import { compact, useBusiness, useTranslation, type Badge, type Tone } from '../..'

const STATUS_TONES: Record<ItemStatus, Tone> = { available: 'success', maintenance: 'warning', retired: 'neutral' }

type ItemState = Pick<Item, 'status'> & Partial<Pick<Item, 'archivedAt'>>

export interface ItemLabels {
  addon: Addon
  getIdentifier: (item: Pick<Item, 'attrs' | 'code'>) => string | null
  /** Returns the identifier and the stock of more than one unit. The text can be empty. */
  describeUnits: (item: Pick<Item, 'attrs' | 'code' | 'stockQuantity'>) => string
  /** Returns the flat rate, or the rate of the shortest unit in which the item is rented. */
  formatRate: (rates: ItemRates) => string
  getStatusBadge: (item: ItemState) => Badge
  /** Returns the status badge of an item that cannot be booked, and otherwise none. */
  listBadges: (item: ItemState) => Badge[]
}

const selectDisplayedRate = (rates: ItemRates): ['Rental' | 'Day' | 'Week' | 'Month', number] => {
  if (rates.flatRate !== null) {
    return ['Rental', rates.flatRate]
  }
  if (isRentedByDay(rates)) {
    return ['Day', rates.dailyRate]
  }
  return rates.weeklyRate === null ? ['Month', rates.monthlyRate ?? 0] : ['Week', rates.weeklyRate]
}

export const useItemLabels = (): ItemLabels => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const addon = ADDONS[business.industryAddon]

  return useMemo(() => {
    const getStatusBadge = ({ status, archivedAt }: ItemState): Badge =>
      archivedAt
        ? { label: t('items.archived'), tone: 'neutral' }
        : { label: t(`items.statuses.${status}`), tone: STATUS_TONES[status] }
    return {
      addon,
      getIdentifier: (item) => getItemIdentifier(addon, item),
      describeUnits: (item) =>
        compact([
          getItemIdentifier(addon, item),
          item.stockQuantity > 1 && t('items.stockCount', { quantity: formatter.formatNumber(item.stockQuantity) }),
        ]).join(' · '),
      formatRate: (rates) => {
        const [unit, amount] = selectDisplayedRate(rates)
        return t(`items.ratePer${unit}`, { amount: formatter.formatAmount(amount) })
      },
      getStatusBadge,
      listBadges: (item) => (item.archivedAt || item.status !== 'available' ? [getStatusBadge(item)] : []),
    }
  }, [addon, formatter, t])
}
