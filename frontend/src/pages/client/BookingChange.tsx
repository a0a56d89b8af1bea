import { getBookingRoute, useBooking, useChangeForm } from '@rentlark/app-core/bookings'
import type { BookingDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { QueryView } from '@/components'
import { BookingFormPage } from '@/components/bookings/BookingFormPage'

const ChangeForm = ({ booking }: { booking: BookingDetail }): ReactNode => (
  <BookingFormPage form={useChangeForm(booking)} backRoute={getBookingRoute(booking)} />
)

const BookingChange = (): ReactNode => (
  <QueryView query={useBooking()}>{(booking) => <ChangeForm booking={booking} />}</QueryView>
)

export default BookingChange
