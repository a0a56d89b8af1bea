import { useBusiness, useRelatedList, useTranslation, type RelatedListModel } from '../..'
import { useBookingPresenter } from './use-booking-presenter'

/** The latest bookings of a client or an item, with the action that makes another. */
export const useRelatedBookings = (filter: Partial<Record<'clientId' | 'itemId', string>>): RelatedListModel => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { getSummary, getCreateAction } = useBookingPresenter()

  return useRelatedList('listBookings', {
    title: t('navigation.bookings'),
    emptyHint: t('bookings.noneYet'),
    actions: [getCreateAction(filter)],
    query: filter,
    viewAllRoute: { name: 'bookings', query: filter },
    getSummary: (booking) => getSummary(booking, { hasClientName: isManager && !filter.clientId }),
  })
}
