import { useClientList } from '@rentlark/app-core/clients'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const ClientsScreen = (): ReactNode => <ListScreen list={useClientList()} />
