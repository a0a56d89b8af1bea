import { useItemFigureList } from '@rentlark/app-core/reports'
import type { ReactNode } from 'react'
import { FigureListPage } from '@/components/reports/FigureListPage'

const ItemFigures = (): ReactNode => <FigureListPage list={useItemFigureList()} />

export default ItemFigures
