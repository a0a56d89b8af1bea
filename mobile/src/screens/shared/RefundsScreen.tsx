import { useRefundList } from '@rentlark/app-core/payments'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const RefundsScreen = (): ReactNode => <ListScreen list={useRefundList()} />
