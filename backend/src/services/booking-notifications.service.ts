import type { NotificationParams, NotificationType } from '@rentlark/contract'
import type { BusinessContext } from '../context'
import type { BookingRecord } from './bookings.service'
import { enqueueNotification } from './notifications.service'

const NOTIFIED_ITEM_COUNT = 3

/** Names the first items with their quantity and identifier, which is all that differs after a like-for-like swap. */
const describeItems = (items: BookingRecord['items']): string => {
  const names = items
    .slice(0, NOTIFIED_ITEM_COUNT)
    .map(({ name, qty, identifier }) => `${qty > 1 ? `${qty} × ` : ''}${name}${identifier ? ` (${identifier})` : ''}`)
  return (items.length > names.length ? [...names, '…'] : names).join(', ')
}

export const getBookingNotificationParams = ({
  number,
  clientName,
  items,
  start,
  end,
}: BookingRecord): NotificationParams => ({
  bookingNumber: number,
  clientName,
  itemName: describeItems(items),
  start,
  end,
})

/** Notifies the managers of what a client did to `booking`, or the client of what a manager did. */
export const notifyCounterparty = (
  context: BusinessContext,
  booking: BookingRecord,
  type: NotificationType,
  params?: NotificationParams,
): Promise<void> =>
  enqueueNotification(context, {
    recipient: context.membership?.role === 'client' ? 'managers' : { clientId: booking.clientId },
    type,
    recordId: booking.id,
    params: { ...getBookingNotificationParams(booking), ...params },
  })
