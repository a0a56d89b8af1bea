import type { Booking } from '@rentlark/contract'
import { formatIsoDate, LIMITS } from '@rentlark/domain'
import { useApiQuery, useBusiness, useTranslation, type Notice } from '../..'
import { useBookingPresenter } from '../bookings'

/** Asks a manager for the last meter reading of each swapped-out item whose use is charged. */
export const useSwapNotices = ({ id: bookingId, items, swaps }: Booking): Notice[] => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { describeLine } = useBookingPresenter()
  const meteredSwaps = swaps.filter((swap) => items.find(({ id }) => id === swap.bookingItemId)?.usagePrice)
  const readings = useApiQuery(
    'listInspections',
    isManager && meteredSwaps.length > 0 ? { query: { bookingId, hasReading: true, limit: LIMITS.pageSize } } : null,
  ).data?.data
  if (!readings) {
    return []
  }

  const hasFinalReading = ({ itemId, end }: Booking['swaps'][number]): boolean =>
    readings.some(
      (reading) => reading.itemId === itemId && reading.kind !== 'pickup' && formatIsoDate(new Date(reading.at)) >= end,
    )

  return meteredSwaps
    .filter((swap) => !hasFinalReading(swap))
    .map((swap) => ({
      tone: 'warning',
      title: t('handovers.swap.title', { name: describeLine(swap) }),
      lines: [t('handovers.swap.hint')],
      actions: [
        {
          label: t('handovers.inspection.inspect'),
          route: { name: 'newInspection', query: { bookingId, itemId: swap.itemId } },
        },
      ],
    }))
}
