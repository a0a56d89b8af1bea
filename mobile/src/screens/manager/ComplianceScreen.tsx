import { useComplianceList } from '@rentlark/app-core/compliance'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const ComplianceScreen = (): ReactNode => <ListScreen list={useComplianceList()} />
