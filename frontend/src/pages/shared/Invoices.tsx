import { useListTransfer } from '@rentlark/app-core/exports'
import { useInvoiceList } from '@rentlark/app-core/invoices'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Invoices = (): ReactNode => {
  const list = useInvoiceList()
  return <ListPage list={list} {...useListTransfer('invoices', list)} />
}

export default Invoices
