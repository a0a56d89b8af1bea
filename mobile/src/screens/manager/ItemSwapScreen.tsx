import { useTranslation } from '@rentlark/app-core'
import { useBooking, useSwapForm } from '@rentlark/app-core/bookings'
import type { Booking } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { QueryView } from '../../components'
import { ReservationFormLayout } from '../../components/bookings/ReservationFormLayout'

const SwapForm = ({ booking }: { booking: Booking }): ReactNode => <ReservationFormLayout form={useSwapForm(booking)} />

export const ItemSwapScreen = (): ReactNode => (
  <QueryView query={useBooking()} title={useTranslation().t('orders.swap.action')}>
    {(booking) => <SwapForm booking={booking} />}
  </QueryView>
)
