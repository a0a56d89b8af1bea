import type { Dashboard, Route } from '@rentlark/contract'
import { useApiQuery, useBusiness, useTranslation, type Action, type IconName, type QueryModel, type Tone } from '../..'
import { useBookingPresenter } from '../bookings'
import { useSetupChecklist, type SetupChecklistModel } from './use-setup-checklist'

/** A count that links to the list it counts. */
export interface DashboardCount {
  label: string
  value: string
  icon: IconName
  /** Neutral at zero. */
  tone: Tone
  route: Route
}

export interface DashboardSummary {
  counts: DashboardCount[]
  /** Only the counts above zero. */
  review: { title: string; emptyHint: string; counts: DashboardCount[] }
  checklist: SetupChecklistModel | null
}

export interface DashboardModel {
  title: string
  subtitle: string
  actions: Action[]
  query: QueryModel<DashboardSummary>
}

type CountSpec = [name: Exclude<keyof Dashboard, 'setup'>, icon: IconName, tone: Tone, route: Route]

const MAIN_COUNTS: CountSpec[] = [
  ['pickupCount', 'pickup', 'accent', { name: 'bookings', query: { due: 'pickup' } }],
  ['returnCount', 'return', 'accent', { name: 'bookings', query: { due: 'return' } }],
  ['overdueInvoiceCount', 'invoices', 'danger', { name: 'invoices', query: { overdue: 'true' } }],
  ['pendingDocumentCount', 'documents', 'warning', { name: 'documents', query: { status: 'pending' } }],
  ['openIncidentCount', 'incidents', 'danger', { name: 'incidents', query: { status: 'open,reviewing' } }],
]

const REVIEW_COUNTS: CountSpec[] = [
  ['requestCount', 'bookings', 'warning', { name: 'bookings', query: { status: 'requested' } }],
  ['pendingChangeCount', 'edit', 'warning', { name: 'bookings', query: { hasPendingChange: 'true' } }],
  ['submittedOnboardingCount', 'clients', 'warning', { name: 'clients', query: { onboarding: 'submitted' } }],
  // The unfiltered list starts with these transfers and their Confirm buttons.
  ['pendingTransferCount', 'transfer', 'warning', { name: 'payments' }],
  [
    'unbilledBookingCount',
    'invoices',
    'warning',
    { name: 'bookings', query: { unbilled: 'true', status: 'completed,cancelled' } },
  ],
  [
    'unsettledDepositCount',
    'deposit',
    'warning',
    { name: 'bookings', query: { depositHeld: 'true', status: 'completed,cancelled' } },
  ],
  ['refundDueCount', 'refund', 'warning', { name: 'invoices', query: { refundDue: 'true' } }],
  ['dueRequirementCount', 'compliance', 'warning', { name: 'compliance', query: { view: 'items' } }],
  ['overdueInspectionCount', 'inspections', 'warning', { name: 'bookings', query: { inspection: 'overdue' } }],
]

export const useDashboard = (): DashboardModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { getCreateAction } = useBookingPresenter()
  const createChecklist = useSetupChecklist()
  const query = useApiQuery('getDashboard', {})

  const summarizeDashboard = (dashboard: Dashboard): DashboardSummary => {
    const describeCount = ([name, icon, tone, route]: CountSpec): DashboardCount => ({
      label: t(`dashboard.counts.${name}`),
      value: formatter.formatNumber(dashboard[name]),
      icon,
      tone: dashboard[name] > 0 ? tone : 'neutral',
      route,
    })
    return {
      counts: MAIN_COUNTS.map(describeCount),
      review: {
        title: t('dashboard.review.title'),
        emptyHint: t('dashboard.review.emptyHint'),
        counts: REVIEW_COUNTS.filter(([name]) => dashboard[name] > 0).map(describeCount),
      },
      checklist: createChecklist(dashboard.setup),
    }
  }

  return {
    title: t('navigation.dashboard'),
    subtitle: t('dashboard.today', { date: formatter.formatDate(business.today) }),
    actions: [{ ...getCreateAction(), variant: 'primary' }],
    query: { ...query, data: query.data && summarizeDashboard(query.data) },
  }
}
