import type { FigureListModel } from '@rentlark/app-core/reports'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

export const FigureListPage = <Row,>({ list }: { list: FigureListModel<Row> }): ReactNode => (
  <ListPage list={list} subtitle={list.totalText} backRoute={{ name: 'reports' }} />
)
