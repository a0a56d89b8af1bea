import { useClientList } from '@rentlark/app-core/clients'
import { useListTransfer } from '@rentlark/app-core/exports'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const Clients = (): ReactNode => {
  const { actions, ...list } = useClientList()
  const { menuActions, emptyAction } = useListTransfer('clients', list)
  const buttonCount = useIsNarrow() ? 1 : actions.length
  return (
    <ListPage
      list={{ ...list, actions: actions.slice(0, buttonCount) }}
      menuActions={[...actions.slice(buttonCount), ...menuActions]}
      emptyAction={emptyAction}
    />
  )
}

export default Clients
