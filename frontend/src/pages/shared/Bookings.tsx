import { useBookingList } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Bookings = (): ReactNode => <ListPage list={useBookingList()} />

export default Bookings
