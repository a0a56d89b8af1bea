import { useServiceList } from '@rentlark/app-core/services'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Services = (): ReactNode => <ListPage list={useServiceList()} />

export default Services
