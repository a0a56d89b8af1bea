import type { ReactNode } from 'react'
import { ImportPage } from '@/components/imports/ImportPage'

const ImportBookings = (): ReactNode => <ImportPage resource="bookings" />

export default ImportBookings
