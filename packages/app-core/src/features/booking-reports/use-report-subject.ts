import type { Booking, Page } from '@rentlark/contract'
import { listBookedItems, type BookingStatus, type ItemReference } from '@rentlark/domain'
import type { InfiniteData, QueryClient } from '@tanstack/react-query'
import {
  useApiQuery,
  useBusiness,
  useIsOffline,
  useNavigation,
  useRuntime,
  useTranslation,
  compact,
  type FieldSpecs,
  type Notice,
  type Option,
  type OptionSource,
} from '../..'

/** In the order in which a report is likely to concern them. */
const REPORTABLE_STATUSES: BookingStatus[] = ['active', 'confirmed', 'completed']

export interface ReportSubjectValues {
  bookingId: string
  itemId: string
}

/** The booking and item fields of a report form. */
export interface ReportSubject {
  initialValues: ReportSubjectValues
  /** Explains an empty booking field. */
  notice: Notice | null
  getFields: (values: ReportSubjectValues) => FieldSpecs<ReportSubjectValues>
  /** Returns the chosen item if it is part of the chosen booking, or that booking's only item. */
  resolveItemId: (values: ReportSubjectValues) => string | undefined
  hasSeveralItems: (bookingId: string) => boolean
  /** Appends the booking's number and item to `title`. */
  buildLabel: (title: string, bookingId: string) => string
}

/** Returns the latest copy of each booking that any screen has loaded, which is all that is known while offline. */
export const readCachedBookings = (queryClient: QueryClient, businessId: string): Map<string, Booking> => {
  const bookings = ['listBookings', 'getBooking']
    .flatMap((name) => queryClient.getQueryCache().findAll({ queryKey: [businessId, name] }))
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Booking | Page<Booking> | InfiniteData<Page<Booking>> | undefined) ?? [])
    .flatMap((data): (Booking | Page<Booking>)[] => ('pages' in data ? data.pages : [data]))
    .flatMap((data) => ('data' in data ? data.data : [data]))
  return new Map(bookings.map((booking) => [booking.id, booking]))
}

/** Loads the booking that a form has chosen, so that `useReportSubject` knows its items. */
export const useChosenBooking = (bookingId: string): void => {
  useApiQuery('getBooking', bookingId ? { bookingId } : null)
}

/** The booking is that of `draft`, or of the route, or a client's only active one. Works offline. */
export const useReportSubject = (draft: { bookingId: string; itemId?: string | null } | undefined): ReportSubject => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const { queryClient } = useRuntime()
  const { query } = useNavigation()
  const isOffline = useIsOffline()
  const status = REPORTABLE_STATUSES.join()
  const recentQuery = useApiQuery('listBookings', { query: { status } })
  useApiQuery('listBookings', { query: { status: 'active' } })
  const cachedBookings = readCachedBookings(queryClient, business.id)
  const presetId = draft?.bookingId ?? query.bookingId
  const bookings = [...cachedBookings.values()]
    .filter((booking) => booking.id === presetId || REPORTABLE_STATUSES.includes(booking.status))
    .sort(
      (first, second) =>
        REPORTABLE_STATUSES.indexOf(first.status) - REPORTABLE_STATUSES.indexOf(second.status) ||
        second.number - first.number,
    )
  const topRankedBookings = bookings.filter((booking) => booking.status === bookings[0]?.status)
  const defaultId = !isManager && topRankedBookings.length === 1 ? bookings[0]?.id : undefined

  const describeBooking = (booking: Booking): Option => ({
    value: booking.id,
    label: `#${booking.number} · ${booking.itemName}`,
    description: compact([isManager && booking.clientName, formatter.formatDateRange(booking)]).join(' · '),
  })
  const source: OptionSource = {
    key: 'reportableBookings',
    searchOptions: async (api, search) =>
      (await api.listBookings({ query: { status, search } })).data.map(describeBooking),
    loadOption: async (api, bookingId) => describeBooking(await api.getBooking({ bookingId })),
  }
  const listItems = (bookingId: string): ItemReference[] =>
    listBookedItems(cachedBookings.get(bookingId) ?? { items: [], swaps: [] })
  const hasSeveralItems = (bookingId: string): boolean => (cachedBookings.get(bookingId)?.items.length ?? 0) > 1
  const getOnlyItemId = (bookingId: string): string | undefined =>
    hasSeveralItems(bookingId) ? undefined : cachedBookings.get(bookingId)?.itemId

  const getFields: ReportSubject['getFields'] = ({ bookingId }) => {
    const label = t('common.booking')
    const isUnknown = bookingId !== '' && !bookings.some(({ id }) => id === bookingId)
    const options = compact([
      isUnknown && { value: bookingId, label: t('incidents.chosenBooking') },
      ...bookings.map(describeBooking),
    ])
    return {
      bookingId:
        !isOffline && (isManager || recentQuery.data?.nextCursor)
          ? { type: 'picker', label, source }
          : { type: 'select', label, options },
      itemId: listItems(bookingId).length > 1 && {
        type: 'select',
        label: t('common.item'),
        isOptional: true,
        options: listItems(bookingId).map(({ itemId, name, identifier }) => ({
          value: itemId,
          label: compact([name, identifier]).join(' · '),
        })),
      },
    }
  }

  return {
    initialValues: { bookingId: presetId ?? defaultId ?? '', itemId: draft?.itemId ?? query.itemId ?? '' },
    notice:
      bookings.length === 0 && !presetId && !recentQuery.isFetching
        ? { tone: 'info', title: t(isOffline ? 'incidents.noSavedBooking' : 'incidents.noBooking') }
        : null,
    getFields,
    resolveItemId: ({ bookingId, itemId }) =>
      cachedBookings.has(bookingId)
        ? (listItems(bookingId).find((item) => item.itemId === itemId)?.itemId ?? getOnlyItemId(bookingId))
        : itemId || undefined,
    hasSeveralItems,
    buildLabel: (title, bookingId) => {
      const booking = cachedBookings.get(bookingId)
      return booking ? `${title} · ${describeBooking(booking).label}` : title
    },
  }
}
