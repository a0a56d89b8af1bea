import { useInvoiceList } from '@rentlark/app-core/invoices'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const InvoicesScreen = (): ReactNode => <ListScreen list={useInvoiceList()} />
