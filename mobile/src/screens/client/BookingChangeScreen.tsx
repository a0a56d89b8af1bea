import { useTranslation } from '@rentlark/app-core'
import { useBooking, useChangeForm } from '@rentlark/app-core/bookings'
import type { BookingDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { QueryView } from '../../components'
import { BookingFormLayout } from '../../components/bookings/BookingFormLayout'

const ChangeForm = ({ booking }: { booking: BookingDetail }): ReactNode => (
  <BookingFormLayout form={useChangeForm(booking)} />
)

export const BookingChangeScreen = (): ReactNode => (
  <QueryView query={useBooking()} title={useTranslation().t('bookings.change.request')}>
    {(booking) => <ChangeForm booking={booking} />}
  </QueryView>
)
