import type { Item } from '@rentlark/contract'
import { useApiQuery, useBusiness, useTranslation, type RelatedListModel } from '../..'
import { useBookingPresenter } from './use-booking-presenter'

const ROW_COUNT = 20

/** The open bookings of an item that is in maintenance or retired, each with a swap. Hidden otherwise. */
export const useAffectedBookings = ({ id: itemId, status, archivedAt }: Item): RelatedListModel => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { getSummary, getSwapAction } = useBookingPresenter()
  const isVisible = isManager && status !== 'available' && archivedAt === null
  const query = useApiQuery(
    'listBookings',
    isVisible ? { query: { neededItemId: itemId, sort: 'start', limit: ROW_COUNT } } : null,
  )
  const records = query.data?.data.map((booking) => ({
    ...getSummary(booking),
    trailingText: undefined,
    actions: [getSwapAction(booking, itemId)],
  }))

  return {
    title: t('orders.affected.title'),
    emptyHint: isVisible ? t('orders.affected.emptyHint') : undefined,
    viewAllRoute: query.data?.nextCursor
      ? { name: 'bookings', query: { itemId, status: 'requested,confirmed,active', sort: 'start' } }
      : undefined,
    query: { ...query, data: isVisible ? records : [] },
  }
}
