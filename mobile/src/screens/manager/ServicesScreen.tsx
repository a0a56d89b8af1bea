import { useServiceList } from '@rentlark/app-core/services'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const ServicesScreen = (): ReactNode => <ListScreen list={useServiceList()} />
