import { useRentalList } from '@rentlark/app-core/reports'
import type { ReactNode } from 'react'
import { FigureListPage } from '@/components/reports/FigureListPage'

const Rentals = (): ReactNode => <FigureListPage list={useRentalList()} />

export default Rentals
