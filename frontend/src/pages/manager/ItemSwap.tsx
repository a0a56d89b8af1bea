import { getBookingRoute, useBooking, useSwapForm } from '@rentlark/app-core/bookings'
import type { Booking } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { QueryView } from '@/components'
import { ReservationFormPage } from '@/components/bookings/ReservationFormPage'

const SwapForm = ({ booking }: { booking: Booking }): ReactNode => (
  <ReservationFormPage form={useSwapForm(booking)} backRoute={getBookingRoute(booking)} />
)

const ItemSwap = (): ReactNode => (
  <QueryView query={useBooking()}>{(booking) => <SwapForm booking={booking} />}</QueryView>
)

export default ItemSwap
