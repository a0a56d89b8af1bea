import { addDays, countDays, LIMITS } from '@rentlark/domain'
import { useMemo } from 'react'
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
import { CATEGORY_SOURCE, useItemSource } from '../items'
import { useCalendarLabels, type CalendarDay, type PeriodNavigation } from './use-calendar-labels'
import { useRouteRange, type RangeInput } from './use-route-range'
import { getBarBadge, getBlockBadge, useTimelineRows, type TimelineRow } from './use-timeline-rows'

const DEFAULT_DAY_COUNT = 21

export interface TimelineModel extends FilterModel {
  title: string
  actions: Action[]
  emptyHint: string
  emptyAction: Action
  dateInputs: RangeInput[]
  period: PeriodNavigation
  /** The days of the loaded rows, which lag behind the dates while those load. */
  columns: CalendarDay[]
  query: PagedQueryModel<TimelineRow>
  legend: Badge[]
}

/** The route's `start` and `end` are the first and the last day shown. */
export const useTimeline = (): TimelineModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const describeDay = useCalendarLabels()
  const filterModel = useFilters([
    { name: 'category', type: 'picker', label: t('items.category'), source: CATEGORY_SOURCE },
    { name: 'itemId', type: 'picker', label: t('common.item'), source: useItemSource() },
  ])
  // Yesterday is the last occupied day of the bookings that are due back today.
  const defaultStart = addDays(business.today, -1)
  const { start, end, isDefault, dateInputs, moveStart } = useRouteRange({
    defaultRange: { start: defaultStart, end: addDays(defaultStart, DEFAULT_DAY_COUNT - 1) },
    maxDayCount: LIMITS.availabilityDayCount - 1,
    labels: { start: t('availability.from'), end: t('availability.to') },
  })
  const dayCount = countDays(start, end) + 1
  const { filterQuery } = filterModel
  const query = usePagedQuery(
    'listAvailability',
    { ...filterQuery, start, end: addDays(end, 1), includeBookings: true },
    { isTransient: !isDefault },
  )
  const days = query.data?.[0]?.days

  return {
    ...filterModel,
    title: t('navigation.availability'),
    actions: [
      {
        label: t('bookings.add.manager'),
        icon: 'add',
        variant: 'primary',
        route: { name: 'newBooking', query: { itemId: filterQuery.itemId } },
      },
    ],
    emptyHint: t('availability.emptyHint'),
    emptyAction: { label: t('items.add'), icon: 'add', route: { name: 'newItem' } },
    dateInputs,
    period: {
      label: formatter.formatDateRange({ start, end }),
      showPrevious: () => moveStart(addDays(start, -dayCount)),
      showNext: () => moveStart(addDays(start, dayCount)),
      showToday: () => moveStart(dayCount > 1 ? defaultStart : business.today),
    },
    columns: useMemo(() => days?.map(({ date }) => describeDay(date)) ?? [], [days, describeDay]),
    query: { ...query, data: useTimelineRows(query.data) },
    legend: [
      ...(['requested', 'confirmed', 'active'] as const).map((status) => getBarBadge(t, { status, isOverdue: false })),
      getBarBadge(t, { status: 'active', isOverdue: true }),
      getBarBadge(t, { status: 'completed', isOverdue: false }),
      getBlockBadge(t),
    ],
  }
}
