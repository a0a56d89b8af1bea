import { ADDONS, type DateRange } from '@rentlark/domain'
import { useBusiness, useTranslation, type Action } from '../..'
import { useSelectedItems } from '../items'
import type { SelectionPrompt } from './use-day-selection'

interface RequestSelection {
  /** Null while nothing is selected. */
  prompt: SelectionPrompt | null
  /** Returns the button of a free item. Where items are usually rented alone, it opens the request at once. */
  getItemAction: (item: { itemId: string; stockQuantity: number }) => Action
}

/** The controls with which a client collects items for one request. */
export const useRequestSelection = (range: DateRange): RequestSelection => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { itemIds, setItemIds } = useSelectedItems()

  const createSelectionAction = (label: string, nextIds: string[]): Action => ({
    label,
    perform: () => setItemIds(nextIds),
    isAvailableOffline: true,
  })
  const createRequestAction = (itemId?: string): Action => ({
    label: t('bookings.add.client'),
    route: { name: 'newBooking', query: { ...range, itemId, itemIds: itemIds.join() || undefined } },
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
