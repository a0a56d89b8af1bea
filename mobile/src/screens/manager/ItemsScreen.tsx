import { useItemList } from '@rentlark/app-core/items'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const ItemsScreen = (): ReactNode => <ListScreen list={useItemList()} />
