import { useComplianceList } from '@rentlark/app-core/compliance'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Compliance = (): ReactNode => <ListPage list={useComplianceList()} />

export default Compliance
