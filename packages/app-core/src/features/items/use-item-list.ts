import type { Item, Route } from '@rentlark/contract'
import { isRentedByDay } from '@rentlark/domain'
import { compact, useFormatter, useList, useTranslation, type ListModel } from '../..'
import { listItemStatusOptions } from './item-options'
import { CATEGORY_SOURCE } from './item-sources'
import { useItemLabels } from './use-item-labels'

const getItemRoute = ({ id }: Item): Route => ({ name: 'item', itemId: id })

export const useItemList = (): ListModel<Item> => {
  const { t } = useTranslation()
  const { formatAmount } = useFormatter()
  const { describeUnits, getStatusBadge, listBadges, formatRate } = useItemLabels()
  const describeRate: typeof formatRate = (item) =>
    item.flatRate === null && isRentedByDay(item) ? formatAmount(item.dailyRate) : formatRate(item)

  return useList('listItems', {
    title: t('navigation.items'),
    icon: 'items',
    emptyHint: t('items.emptyHint'),
    actions: [{ label: t('items.add'), icon: 'add', variant: 'primary', route: { name: 'newItem' } }],
    filters: [
      { name: 'category', type: 'picker', label: t('items.category'), source: CATEGORY_SOURCE },
      { name: 'status', type: 'multiple', label: t('common.status'), options: listItemStatusOptions(t) },
    ],
    defaultSort: 'name',
    columns: [
      {
        key: 'name',
        label: t('common.name'),
        isSortable: true,
        getCell: (item) => ({
          text: item.name,
          secondaryText: describeUnits(item),
          imageKey: item.imageKeys[0] ?? null,
          route: getItemRoute(item),
        }),
      },
      {
        key: 'category',
        label: t('items.category'),
        isSortable: true,
        getCell: ({ category }) => ({ text: category }),
      },
      { key: 'status', label: t('common.status'), getCell: (item) => ({ badges: [getStatusBadge(item)] }) },
      {
        key: 'dailyRate',
        label: t('items.dailyRate'),
        isSortable: true,
        isNumeric: true,
        getCell: (item) => ({ text: describeRate(item) }),
      },
    ],
    getSummary: (item) => ({
      key: item.id,
      title: item.name,
      lines: [compact([describeUnits(item), item.category]).join(' · ')],
      trailingText: describeRate(item),
      badges: listBadges(item),
      imageKey: item.imageKeys[0] ?? null,
      route: getItemRoute(item),
    }),
  })
}
