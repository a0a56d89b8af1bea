import type { Item } from '@rentlark/contract'
import { ADDONS, getItemIdentifier, type Addon, type ItemStatus } from '@rentlark/domain'
import { useMemo } from 'react'
import { compact, useBusiness, useTranslation, type Badge, type Tone } from '../..'

const STATUS_TONES: Record<ItemStatus, Tone> = { available: 'success', maintenance: 'warning', retired: 'neutral' }

type ItemState = Pick<Item, 'status'> & Partial<Pick<Item, 'archivedAt'>>

export interface ItemLabels {
  addon: Addon
  getIdentifier: (item: Pick<Item, 'attrs' | 'code'>) => string | null
  /** Returns the identifier and the stock of more than one unit. The text can be empty. */
  describeUnits: (item: Pick<Item, 'attrs' | 'code' | 'stockQuantity'>) => string
  formatRate: (item: Pick<Item, 'dailyRate' | 'flatRate'>) => string
  getStatusBadge: (item: ItemState) => Badge
  /** Returns the status badge of an item that cannot be booked, and otherwise none. */
  listBadges: (item: ItemState) => Badge[]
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
      formatRate: ({ dailyRate, flatRate }) =>
        t(flatRate === null ? 'items.ratePerDay' : 'items.ratePerRental', {
          amount: formatter.formatAmount(flatRate ?? dailyRate),
        }),
      getStatusBadge,
      listBadges: (item) => (item.archivedAt || item.status !== 'available' ? [getStatusBadge(item)] : []),
    }
  }, [addon, formatter, t])
}
