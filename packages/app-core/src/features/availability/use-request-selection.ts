import { ADDONS, type DateRange } from '@rentlark/domain'
import { compact, useBusiness, useNavigation, useTranslation, type Action } from '../..'
import type { SelectionPrompt } from './use-day-selection'

interface RequestSelection {
  /** Null while nothing is selected. */
  prompt: SelectionPrompt | null
  /** Returns the button of a free item. Where items are usually rented alone, it opens the request at once. */
  getItemAction: (item: { itemId: string; stockQuantity: number }) => Action
}

/** The items that a client collects for one request. The route holds them, so they outlast a search and Back. */
export const useRequestSelection = (range: DateRange): RequestSelection => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { query, updateQuery } = useNavigation()
  const itemIds = compact(query.itemIds?.split(',') ?? [])

  const createSelectionAction = (label: string, nextIds: string[]): Action => ({
    label,
    perform: () => updateQuery({ itemIds: nextIds.join() || undefined }),
    isAvailableOffline: true,
  })
  const createRequestAction = (itemId?: string): Action => ({
    label: t('bookings.add.client'),
    route: { name: 'newBooking', query: { ...range, itemId, itemIds: query.itemIds } },
  })

  return {
    prompt:
      itemIds.length === 0
        ? null
        : {
            title: t('availability.selectedCount', { count: itemIds.length }),
            hint: formatter.formatDateRange(range),
            actions: [createSelectionAction(t('common.clear'), []), { ...createRequestAction(), variant: 'primary' }],
          },
    getItemAction: ({ itemId, stockQuantity }) => {
      if (itemIds.includes(itemId)) {
        const otherIds = itemIds.filter((id) => id !== itemId)
        return { ...createSelectionAction(t('availability.deselectItem'), otherIds), icon: 'cancel' }
      }
      return ADDONS[business.industryAddon].hasStock || stockQuantity > 1 || itemIds.length > 0
        ? { ...createSelectionAction(t('availability.selectItem'), [...itemIds, itemId]), icon: 'add' }
        : createRequestAction(itemId)
    },
  }
}
