import type { Booking } from '@rentlark/contract'
import { useMemo } from 'react'
import { compact, useBusiness, useTranslation, type Option, type OptionSource } from '../..'
import { useBookingPresenter } from './use-booking-presenter'

/** The caller's bookings, for pickers and filters. `status` is comma-separated; the default is any. */
export const useBookingSource = (status?: string): OptionSource => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { describeItems } = useBookingPresenter()

  return useMemo(() => {
    const createOption = (booking: Booking): Option => ({
      value: booking.id,
      label: `#${booking.number} · ${describeItems(booking)}`,
      description: compact([
        isManager && booking.clientName,
        formatter.formatDateRange(booking),
        t(`bookings.statuses.${booking.status}`),
      ]).join(' · '),
    })
    return {
      key: `bookings:${status ?? ''}`,
      searchOptions: async (api, search) =>
        (await api.listBookings({ query: { search, status } })).data.map(createOption),
      loadOption: async (api, bookingId) => createOption(await api.getBooking({ bookingId })),
    }
  }, [describeItems, formatter, isManager, status, t])
}
