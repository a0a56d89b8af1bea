import { useItemFigureList, useRentalList, useRevenueLineList, type FigureListModel } from '@rentlark/app-core/reports'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { ListScreen } from '../../components'

// The lists' only action is their export, which is on the web only.
const FigureListScreen = <Row,>({ list }: { list: FigureListModel<Row> }): ReactNode => (
  <ListScreen list={{ ...list, actions: [] }}>
    {list.totalText ? <Text variant="titleMedium">{list.totalText}</Text> : null}
  </ListScreen>
)

export const RevenueLinesScreen = (): ReactNode => <FigureListScreen list={useRevenueLineList()} />

export const ItemFiguresScreen = (): ReactNode => <FigureListScreen list={useItemFigureList()} />

export const RentalsScreen = (): ReactNode => <FigureListScreen list={useRentalList()} />
