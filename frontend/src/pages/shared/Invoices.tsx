import { useInvoiceList } from '@rentlark/app-core/invoices'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Invoices = (): ReactNode => <ListPage list={useInvoiceList()} />

export default Invoices
