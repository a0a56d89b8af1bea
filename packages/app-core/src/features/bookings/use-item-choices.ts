import { dateSchema, type ItemAvailability } from '@rentlark/contract'
import { addDays, getEarlierDate, getLaterDate, LIMITS, type DateRange } from '@rentlark/domain'
import { useState } from 'react'
import {
  compact,
  useBusiness,
  useDebouncedValue,
  usePagedQuery,
  useTranslation,
  type Option,
  type OptionSource,
  type PagedQueryModel,
} from '../..'
import { useItemLabels, useItemSource } from '../items'

/** The dates that a form holds, which can be incomplete, and the items of the booking that it edits. */
interface ChoiceScope extends DateRange {
  ownItemIds: string[]
}

/** The items of a booking form, for the list in which they are ticked. */
export interface ItemSelection {
  title: string
  scope: ChoiceScope
  itemIds: string[]
  toggleItem: (itemId: string) => void
}

interface ItemChoicesModel {
  searchText: string
  setSearchText: (text: string) => void
  query: PagedQueryModel<Option>
}

const useAvailabilityOptions = (
  scope: ChoiceScope,
): { range: DateRange; createOption: (item: ItemAvailability) => Option } => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { getIdentifier, formatRate, listBadges } = useItemLabels()
  const start = dateSchema.safeParse(scope.start).data ?? business.today
  const typedEnd = getLaterDate(start, dateSchema.safeParse(scope.end).data ?? start)
  const end = getEarlierDate(typedEnd, addDays(start, LIMITS.availabilityDayCount))

  const describeAvailability = ({ itemId, bookableQuantity, stockQuantity }: ItemAvailability): string | false => {
    // `bookableQuantity` counts the edited booking's own units as taken.
    if (start !== scope.start || scope.ownItemIds.includes(itemId)) {
      return false
    }
    return bookableQuantity === 0
      ? t('orders.rows.notFree')
      : stockQuantity > 1 && t('availability.availableCount', { quantity: formatter.formatNumber(bookableQuantity) })
  }

  return {
    range: { start, end },
    createOption: (item) => ({
      value: item.itemId,
      label: compact([item.name, getIdentifier(item)]).join(' · '),
      description: compact([
        listBadges(item)[0]?.label ?? describeAvailability(item),
        item.category,
        formatRate(item),
      ]).join(' · '),
    }),
  }
}

/** The items for a picker, each with what is free for the dates. */
export const useBookableItemSource = (scope: ChoiceScope): OptionSource => {
  const { range, createOption } = useAvailabilityOptions(scope)
  return {
    ...useItemSource(),
    searchScope: scope,
    searchOptions: async (api, search) =>
      (await api.listAvailability({ query: { ...range, search } })).data.map(createOption),
  }
}

/** The same options as a list that searches and pages. */
export const useItemChoices = ({ scope }: ItemSelection): ItemChoicesModel => {
  const { range, createOption } = useAvailabilityOptions(scope)
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim())
  const query = usePagedQuery('listAvailability', { ...range, search }, { isTransient: true })
  return { searchText, setSearchText, query: { ...query, data: query.data?.map(createOption) } }
}
