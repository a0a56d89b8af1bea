import { useRefundList } from '@rentlark/app-core/payments'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Refunds = (): ReactNode => <ListPage list={useRefundList()} backRoute={{ name: 'payments' }} />

export default Refunds
