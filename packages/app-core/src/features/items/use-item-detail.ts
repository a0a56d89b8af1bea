import { describeUsageTerms, quoteRequestSchema, type Item } from '@rentlark/contract'
import { useState } from 'react'
import {
  compact,
  useApi,
  useApiQuery,
  useBusiness,
  useDownloadAction,
  useNavigation,
  useRouteParam,
  useRuntime,
  useTranslation,
  type Action,
  type Badge,
  type DetailRow,
  type Notice,
  type QueryModel,
} from '../..'
import { hasErrorCode } from '../../api'
import { useItemPrices } from '../pricing'
import { useAttributeFields } from './use-attribute-fields'
import { useItemLabels } from './use-item-labels'
import { useSelectedItems } from './use-selected-items'

export interface ItemDetailModel {
  title: string
  subtitle: string
  badges: Badge[]
  rows: DetailRow[]
  actions: Action[]
  menuActions: Action[]
  /** Why the deletion was refused. */
  notice: Notice | null
}

export const useItem = (): QueryModel<Item> => useApiQuery('getItem', { itemId: useRouteParam('itemId') })

const useItemDeletion = ({ id: itemId, name }: Item): { action: Action; notice: Notice | null } => {
  const { t } = useTranslation()
  const { platform } = useRuntime()
  const { goBack } = useNavigation()
  const api = useApi()
  const [isRefused, setIsRefused] = useState(false)

  const deleteItem = async (): Promise<void> => {
    try {
      await api.deleteItem({ itemId })
      platform.showToast({ tone: 'success', message: t('items.deleted') })
      goBack({ name: 'items' })
    } catch (error) {
      if (!hasErrorCode(error, 'item_in_use')) {
        throw error
      }
      setIsRefused(true)
    }
  }

  const viewAction: Action = {
    label: t('items.viewBookings'),
    route: { name: 'bookings', query: { itemId, status: 'requested,confirmed,active' } },
  }
  return {
    action: {
      label: t('common.delete'),
      icon: 'delete',
      variant: 'destructive',
      confirmation: { title: t('items.deleteTitle', { name }), message: t('items.deleteMessage') },
      perform: deleteItem,
    },
    notice: isRefused
      ? { tone: 'warning', title: t('items.inUseTitle'), lines: [t('items.inUseMessage')], actions: [viewAction] }
      : null,
  }
}

/** `recordActions` come first in the menu. */
export const useItemDetail = (item: Item, recordActions: Action[]): ItemDetailModel => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { start, end } = useNavigation().query
  const itemIds = useSelectedItems().itemIds.join() || undefined
  const { getIdentifier, listBadges } = useItemLabels()
  const attributes = useAttributeFields(item.attrs)
  const usageTerms = describeUsageTerms(item, { t, formatter })
  const deletion = useItemDeletion(item)
  const labelAction = useDownloadAction()(
    'getItemLabelsPdf',
    { query: { itemId: item.id } },
    { label: t('pdf.labels.printOne'), title: t('pdf.labels.title'), icon: 'print' },
  )
  const { listPriceRows, describeTotal } = useItemPrices()
  const range = quoteRequestSchema.safeParse({ start, end }).data
  const total = range && describeTotal(item, range)

  const actions = compact<Action>([
    {
      label: t(isManager ? 'bookings.add.manager' : 'bookings.add.client'),
      icon: 'add',
      variant: 'primary',
      route: { name: 'newBooking', query: { itemId: item.id, itemIds, start, end } },
      disabledReason: item.status === 'available' ? null : t('items.notBookable'),
    },
    isManager && { label: t('common.edit'), icon: 'edit', route: { name: 'editItem', itemId: item.id } },
  ])

  return {
    title: item.name,
    subtitle: compact([item.category, getIdentifier(item)]).join(' · '),
    badges: listBadges(item),
    rows: compact<DetailRow>([
      total && { label: t('common.total'), text: total, secondaryText: formatter.formatDateRange(range) },
      ...listPriceRows(item),
      usageTerms && { label: t('handovers.usage.title'), text: usageTerms },
      item.deposit > 0 && { label: t('items.deposit'), text: formatter.formatAmount(item.deposit) },
      ...attributes.rows,
      item.stockQuantity > 1 && { label: t('items.stockQuantity'), text: formatter.formatNumber(item.stockQuantity) },
      isManager &&
        item.bufferDays > 0 && { label: t('items.bufferDays'), text: formatter.formatNumber(item.bufferDays) },
      isManager && item.code && { label: t('items.code'), text: item.code },
    ]),
    actions: item.archivedAt === null ? actions : [],
    menuActions: isManager && item.archivedAt === null ? [...recordActions, labelAction, deletion.action] : [],
    notice: deletion.notice,
  }
}
