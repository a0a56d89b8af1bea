import { useTranslation } from '@rentlark/app-core'
import { useBookingForm, useEditedBooking } from '@rentlark/app-core/bookings'
import type { BookingDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { QueryView } from '../../components'
import { BookingFormLayout } from '../../components/bookings/BookingFormLayout'

const BookingForm = ({ booking }: { booking: BookingDetail | null }): ReactNode => (
  <BookingFormLayout form={useBookingForm(booking)} />
)

export const BookingFormScreen = (): ReactNode => (
  <QueryView query={useEditedBooking()} title={useTranslation().t('common.booking')}>
    {(booking) => <BookingForm booking={booking} />}
  </QueryView>
)
