import { useBookingForm, useEditedBooking, getBookingRoute } from '@rentlark/app-core/bookings'
import type { BookingDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { QueryView } from '@/components'
import { BookingFormPage } from '@/components/bookings/BookingFormPage'

const BookingForm = ({ booking }: { booking: BookingDetail | null }): ReactNode => (
  <BookingFormPage
    form={useBookingForm(booking)}
    backRoute={booking ? getBookingRoute(booking) : { name: 'bookings' }}
  />
)

const BookingEditor = (): ReactNode => (
  <QueryView query={useEditedBooking()}>{(booking) => <BookingForm booking={booking} />}</QueryView>
)

export default BookingEditor
