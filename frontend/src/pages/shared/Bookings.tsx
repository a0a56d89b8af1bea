import { useBookingList } from '@rentlark/app-core/bookings'
import { useListTransfer } from '@rentlark/app-core/exports'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Bookings = (): ReactNode => {
  const list = useBookingList()
  return <ListPage list={list} {...useListTransfer('bookings', list)} />
}

export default Bookings
