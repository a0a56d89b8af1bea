import type { Route } from '@rentlark/contract'
import {
  STATUSES_BY_DEPOSIT_STAGE,
  UNPAID_INVOICE_STATUSES,
  type DepositStage,
  type ReceivableAge,
  type ReportRange,
} from '@rentlark/domain'

// The lists whose rows add up to the figures of a report.

type RangeRouteGetter = (range: Partial<ReportRange>, filters?: Route['query']) => Route

const createRouteGetter =
  (
    name: 'revenueLines' | 'itemFigures' | 'rentals' | 'payments' | 'refunds',
    fixedFilters?: Route['query'],
  ): RangeRouteGetter =>
  ({ from, to }, filters) => ({ name, query: { from, to, ...fixedFilters, ...filters } })

export const getRevenueRoute = createRouteGetter('revenueLines')
export const getItemFiguresRoute = createRouteGetter('itemFigures')
export const getUtilizationRoute = createRouteGetter('itemFigures', { sort: '-utilization' })
export const getIdleItemsRoute = createRouteGetter('itemFigures', { idle: 'true', sort: 'name' })
export const getRentalsRoute = createRouteGetter('rentals')
export const getPaymentsRoute = createRouteGetter('payments', { status: 'succeeded' })
export const getRefundsRoute = createRouteGetter('refunds', { status: 'succeeded' })

export const getReceivablesRoute = (age?: ReceivableAge): Route => ({
  name: 'invoices',
  query: age ? { age } : { status: UNPAID_INVOICE_STATUSES.join(',') },
})

export const REFUNDS_DUE_ROUTE: Route = { name: 'invoices', query: { refundDue: 'true' } }

export const getDepositsRoute = (stage?: DepositStage): Route => ({
  name: 'bookings',
  query: { depositHeld: 'true', status: stage && STATUSES_BY_DEPOSIT_STAGE[stage].join(',') },
})
