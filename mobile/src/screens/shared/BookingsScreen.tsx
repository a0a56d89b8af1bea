import { useBookingList } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const BookingsScreen = (): ReactNode => <ListScreen list={useBookingList()} />
