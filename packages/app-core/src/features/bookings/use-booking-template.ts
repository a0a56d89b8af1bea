import type { Booking } from '@rentlark/contract'
import { addDays, countDays, getLaterDate, isBookingClosed } from '@rentlark/domain'
import { useApiQuery, useBusiness, useNavigation, useTranslation, type Notice } from '../..'

/**
 * The booking that the route's `duplicateOf` names, as the start of a new one. It keeps its length, and begins today or
 * when the original ends. `notice` says which values are missing, and why.
 */
export const useBookingTemplate = (): { template: Booking | null; notice: Notice | null } => {
  const { t } = useTranslation()
  const { business, isManager } = useBusiness()
  const bookingId = useNavigation().query.duplicateOf
  const input = isManager && bookingId ? { bookingId } : null
  const { data, errorMessage, refetch } = useApiQuery('getBookingTemplate', input, { isTransient: true })
  if (!data) {
    const notice: Notice = errorMessage
      ? { tone: 'danger', title: errorMessage, actions: [{ label: t('common.retry'), perform: refetch }] }
      : { tone: 'info', title: t('common.loading') }
    return { template: null, notice: input && notice }
  }

  const start = isBookingClosed(data) ? business.today : getLaterDate(business.today, data.end)
  const names = data.omittedNames.join(t('common.separators.list'))
  return {
    template: { ...data, start, end: addDays(start, countDays(data.start, data.end)), billedThrough: null },
    notice: names ? { tone: 'warning', title: t('orders.duplicate.omitted', { names }) } : null,
  }
}
