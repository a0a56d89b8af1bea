import { compact } from '@rentlark/app-core'
import { useItemList, useLabelSheetAction } from '@rentlark/app-core/items'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const ItemsScreen = (): ReactNode => {
  const list = useItemList()
  const labelAction = useLabelSheetAction(list)
  return <ListScreen list={{ ...list, actions: compact([...list.actions, labelAction]) }} />
}
