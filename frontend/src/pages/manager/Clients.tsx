import { useClientList } from '@rentlark/app-core/clients'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const Clients = (): ReactNode => {
  const { actions, ...list } = useClientList()
  const buttonCount = useIsNarrow() ? 1 : actions.length
  return (
    <ListPage list={{ ...list, actions: actions.slice(0, buttonCount) }} menuActions={actions.slice(buttonCount)} />
  )
}

export default Clients
