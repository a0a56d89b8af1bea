import { useRevenueLineList } from '@rentlark/app-core/reports'
import type { ReactNode } from 'react'
import { FigureListPage } from '@/components/reports/FigureListPage'

const RevenueLines = (): ReactNode => <FigureListPage list={useRevenueLineList()} />

export default RevenueLines
