import type { ItemAvailability, Route } from '@rentlark/contract'
import { addDays, LIMITS } from '@rentlark/domain'
import {
  useBusiness,
  useFilters,
  usePagedQuery,
  useTranslation,
  type Action,
  type Badge,
  type FilterModel,
  type PagedQueryModel,
} from '../..'
import { CATEGORY_SOURCE, useItemLabels } from '../items'
import { useItemPrices } from '../pricing'
import { groupRuns, type IndexRange } from './timeline-layout'
import type { SelectionPrompt } from './use-day-selection'
import { useRequestSelection } from './use-request-selection'
import { useRouteRange, type RangeInput } from './use-route-range'

const MAX_LISTED_RUN_COUNT = 2

export interface BrowseCard {
  key: string
  title: string
  category: string
  imageKey: string | null
  rate: string
  /** The price of one unit for the chosen dates, if they are free and more than one day. */
  total: string | null
  badge: Badge
  /** For an item that is free on only some of the chosen days. Each run's `key` is whether it is free. */
  partialAvailability: { runs: (IndexRange & { key: boolean })[]; text: string } | null
  route: Route
  action: Action
}

export interface BrowseModel extends FilterModel {
  title: string
  emptyHint: string
  dateInputs: RangeInput[]
  query: PagedQueryModel<BrowseCard>
  /** The items that are collected for one request. */
  prompt: SelectionPrompt | null
}

/** The route's `start` and `end` are those of the booking to request. */
export const useBrowse = (): BrowseModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { formatRate } = useItemLabels()
  const filterModel = useFilters([
    { name: 'category', type: 'picker', label: t('items.category'), source: CATEGORY_SOURCE },
    { name: 'availableOnly', type: 'flag', label: t('availability.availableOnly') },
  ])
  const { start, end, isDefault, dateInputs } = useRouteRange({
    defaultRange: { start: business.today, end: addDays(business.today, 1) },
    minDate: business.today,
    maxDayCount: LIMITS.availabilityDayCount,
    labels: { start: t('availability.pickup'), end: t('availability.return') },
  })
  const query = usePagedQuery(
    'listAvailability',
    { ...filterModel.filterQuery, start, end },
    { isTransient: !isDefault },
  )
  const { describeTotal } = useItemPrices()
  const { prompt, getItemAction } = useRequestSelection({ start, end })

  const describeDays = ({ days }: ItemAvailability): BrowseCard['partialAvailability'] => {
    const runs = groupRuns(days, ({ availableQuantity }) => availableQuantity > 0)
    const firstDate = days[0]?.date ?? start
    const bookedDates = runs
      .filter(({ key: isFree }) => !isFree)
      .map(({ startIndex, endIndex }) =>
        formatter.formatDateRange({ start: addDays(firstDate, startIndex), end: addDays(firstDate, endIndex - 1) }),
      )
    const dates =
      bookedDates.slice(0, MAX_LISTED_RUN_COUNT).join(t('common.separators.group')) +
      (bookedDates.length > MAX_LISTED_RUN_COUNT ? ' …' : '')
    return runs.length > 1 ? { runs, text: t('availability.bookedDates', { dates }) } : null
  }

  const getBadge = ({ bookableQuantity, stockQuantity, status, days }: ItemAvailability): Badge => {
    if (bookableQuantity > 0) {
      const quantity = formatter.formatNumber(bookableQuantity)
      return {
        label: t(stockQuantity > 1 ? 'availability.availableCount' : 'availability.available', { quantity }),
        tone: 'success',
      }
    }
    const freeDayCount = days.filter(({ availableQuantity }) => availableQuantity > 0).length
    // With every day free, it is the buffer days after them that are taken.
    if (status !== 'available' || freeDayCount === days.length) {
      return { label: t('availability.states.unavailable'), tone: 'neutral' }
    }
    return freeDayCount > 0
      ? { label: t('availability.partlyBooked'), tone: 'warning' }
      : { label: t('availability.states.booked'), tone: 'neutral' }
  }

  const createCard = (item: ItemAvailability): BrowseCard => {
    const { itemId } = item
    const isBookable = item.bookableQuantity > 0
    const route: Route = { name: 'item', itemId, query: { start, end } }
    return {
      key: itemId,
      title: item.name,
      category: item.category,
      imageKey: item.imageKeys[0] ?? null,
      rate: formatRate(item),
      total: isBookable ? describeTotal(item, { start, end }) : null,
      badge: getBadge(item),
      partialAvailability: describeDays(item),
      route,
      action: isBookable
        ? getItemAction(item)
        : { label: t(item.status === 'available' ? 'availability.viewFreeDates' : 'availability.viewDetails'), route },
    }
  }

  return {
    ...filterModel,
    title: t('navigation.browse'),
    emptyHint: t('availability.browseEmptyHint', { businessName: business.name }),
    dateInputs,
    prompt,
    query: { ...query, data: query.data?.map(createCard) },
  }
}
