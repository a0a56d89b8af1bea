import { compact, useIsOffline, useTranslation, type Action, type Notice } from '../..'
import { useBookingCharges } from '../charges'
import { useDepositActions, useDepositSection } from '../deposits'
import { useComparisonPresenter } from '../inspections'
import { useRelatedInvoices } from '../invoices'
import { useBillingRows, usePricePresenter } from '../bookings'
import { useBalanceActions } from '../payments'
import { useDamageList } from './use-damage-list'
import type { HandoverFlow, StepSummary } from './use-handover-flow'
import { useHandoverPresenter } from './use-handover-presenter'
import { useIssueAction } from './use-issue-action'
import { useProposalRecords } from './use-proposal-records'
import { useSwapNotices } from './use-swap-notices'

export const useChargesSummary = (flow: HandoverFlow): StepSummary => {
  const { t } = useTranslation()
  const { describeSubject } = useHandoverPresenter(flow)
  const compareInspection = useComparisonPresenter()
  const { booking, subjects, inspections, proposedCharges } = flow
  const charges = useBookingCharges(booking)
  const isAwaitingServer = useIsOffline() || subjects.some((subject) => subject.return?.id === null)

  return {
    notices: useSwapNotices(booking),
    comparisons: compact(
      subjects.map(
        (subject) =>
          subject.return &&
          compareInspection(subject.return, inspections, subjects.length > 1 ? describeSubject(subject) : undefined),
      ),
    ),
    lists: [
      flow.createList(useProposalRecords(booking.id, proposedCharges), {
        title: t('handovers.proposals.title'),
        emptyHint: isAwaitingServer ? t('handovers.proposals.offline') : undefined,
      }),
      useDamageList(flow),
      flow.createList(charges.list.query.data ?? [], {
        title: charges.list.title,
        emptyHint: t('handovers.proposals.none'),
        actions: charges.actions,
      }),
    ],
    actions: flow.listStepActions('continue'),
  }
}

const useUndecidedNotices = ({ proposedCharges: { length: count }, openStep }: HandoverFlow): Notice[] => {
  const { t } = useTranslation()
  return compact<Notice>([
    count > 0 && {
      tone: 'warning',
      title: t('handovers.complete.undecidedCount', { count }),
      actions: [
        { label: t('handovers.complete.review'), perform: () => openStep('charges'), isAvailableOffline: true },
      ],
    },
  ])
}

export const useCompletionSummary = (flow: HandoverFlow): StepSummary => {
  const { t } = useTranslation()
  const { listInspectionRecords, depositRecord } = useHandoverPresenter(flow)
  const charges = useBookingCharges(flow.booking).list
  return {
    notices: useUndecidedNotices(flow),
    lists: [
      flow.createList(compact([...listInspectionRecords('return'), depositRecord]), { title: t('handovers.summary') }),
      flow.createList(charges.query.data ?? [], { title: charges.title }),
    ],
    actions: compact([...flow.listStepActions(null), flow.statusAction]),
  }
}

/**
 * The main action is the next of: open proposals, the final bill, applying the deposit to it, a refund due, refunding the
 * rest of the deposit, a payment of the balance, and Done. A balance can stay open, so Done is offered beside its payment.
 */
export const useSettlementSummary = (flow: HandoverFlow): StepSummary => {
  const { t } = useTranslation()
  const { listPriceRows } = usePricePresenter()
  const { booking, detail } = flow
  const { apply, refund } = useDepositActions(booking)
  const billingRows = useBillingRows(booking)
  const { recordPayment, refundPayment } = useBalanceActions(booking.openInvoices)
  const finalBillAction = useIssueAction(detail)
  const [undecidedNotice] = useUndecidedNotices(flow)
  const requiredAction = undecidedNotice?.actions?.[0] ?? finalBillAction ?? apply ?? refundPayment ?? refund
  const mainAction = requiredAction ?? recordPayment ?? flow.doneAction

  return {
    notices: compact<Notice>([
      undecidedNotice && { ...undecidedNotice, actions: undefined },
      detail && mainAction === flow.doneAction && { tone: 'success', title: t('handovers.settlement.done') },
    ]),
    amounts: detail
      ? { title: t('handovers.settlement.title'), rows: [...listPriceRows(detail), ...billingRows] }
      : undefined,
    lists: [
      { ...useRelatedInvoices({ bookingId: booking.id }), emptyHint: undefined },
      { ...useDepositSection(booking), actions: [] },
    ],
    actions: compact<Action>([
      ...flow.listStepActions(null),
      mainAction === recordPayment && flow.doneAction,
      { ...mainAction, variant: 'primary' },
    ]),
  }
}
