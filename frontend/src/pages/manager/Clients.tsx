import { useClientList } from '@rentlark/app-core/clients'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Clients = (): ReactNode => <ListPage list={useClientList()} />

export default Clients
