import { useItemList } from '@rentlark/app-core/items'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Items = (): ReactNode => <ListPage list={useItemList()} />

export default Items
