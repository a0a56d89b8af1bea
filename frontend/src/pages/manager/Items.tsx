import { compact } from '@rentlark/app-core'
import { useListTransfer } from '@rentlark/app-core/exports'
import { useItemList, useLabelSheetAction } from '@rentlark/app-core/items'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Items = (): ReactNode => {
  const list = useItemList()
  const labelAction = useLabelSheetAction(list)
  const { menuActions, emptyAction } = useListTransfer('items', list)
  return <ListPage list={list} emptyAction={emptyAction} menuActions={compact([...menuActions, labelAction])} />
}

export default Items
