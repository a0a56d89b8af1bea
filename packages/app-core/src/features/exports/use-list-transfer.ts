import { compact, useBusiness, useDownloadAction, useTranslation, type Action, type ListModel } from '../..'

const TRANSFERS = {
  items: { endpointName: 'exportItems', importRoute: 'importItems' },
  clients: { endpointName: 'exportClients', importRoute: 'importClients' },
  bookings: { endpointName: 'exportBookings', importRoute: 'importBookings' },
  invoices: { endpointName: 'exportInvoices' },
  payments: { endpointName: 'exportPayments' },
} as const

export interface ListTransfer {
  menuActions: Action[]
  /** The import, which an empty list offers beside its primary action. */
  emptyAction?: Action
}

/** Returns a manager's actions that import into a list, and that export it with its current filters. */
export const useListTransfer = (
  resource: keyof typeof TRANSFERS,
  { filterQuery, isFiltered, sort }: Pick<ListModel<unknown>, 'filterQuery' | 'isFiltered' | 'sort'>,
): ListTransfer => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const createDownloadAction = useDownloadAction()
  if (!isManager) {
    return { menuActions: [] }
  }
  const query: object = { ...filterQuery, sort }
  const exportAction = createDownloadAction(
    TRANSFERS[resource].endpointName,
    { query },
    { label: t(isFiltered ? 'imports.exportFiltered' : 'imports.export') },
  )
  const importAction: Action | undefined =
    resource === 'invoices' || resource === 'payments'
      ? undefined
      : { label: t(`imports.titles.${resource}`), icon: 'upload', route: { name: TRANSFERS[resource].importRoute } }
  return { menuActions: compact([importAction, exportAction]), emptyAction: importAction }
}
