import { useApiQuery, useBusiness, useTranslation, type Notice } from '../..'
import { useBookingPresenter } from '../bookings'
import { useQueuedUploads } from '../uploads'

/** One prompt per booking whose regular inspection is due, and does not already wait in the upload queue. */
export const useInspectionPrompts = (): Notice[] => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { describeItems } = useBookingPresenter()
  const entries = useQueuedUploads('inspection')
  const query = useApiQuery(
    'listBookings',
    business.inspectionIntervalDays === null ? null : { query: { inspection: 'due' } },
  )

  return (query.data?.data ?? [])
    .filter(({ id }) => !entries.some(({ body, failure }) => body.bookingId === id && !failure))
    .map((booking) => {
      const dueDate = booking.inspectionDueDate ?? business.today
      const isOverdue = dueDate < business.today
      return {
        tone: isOverdue ? 'warning' : 'info',
        title: t(`handovers.schedule.${isOverdue ? 'overdue' : 'due'}`),
        lines: [
          t(`handovers.schedule.${isOverdue ? 'prompt' : 'promptToday'}`, {
            name: describeItems(booking),
            date: formatter.formatDate(dueDate),
          }),
        ],
        actions: [
          {
            label: t('handovers.schedule.action'),
            icon: 'inspections',
            route: { name: 'newInspection', query: { bookingId: booking.id } },
          },
        ],
      }
    })
}
