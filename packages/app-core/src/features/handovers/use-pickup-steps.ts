import {
  compact,
  useFormatter,
  useIsOffline,
  useTranslation,
  type Action,
  type RelatedListModel,
  type RelatedRecord,
} from '../..'
import { useDepositActions } from '../deposits'
import { useRelatedInvoices } from '../invoices'
import { useItemWarningNotice } from '../item-compliance'
import { useBalanceActions } from '../payments'
import type { HandoverFlow, StepSummary } from './use-handover-flow'
import { useHandoverPresenter } from './use-handover-presenter'
import { useIssueAction } from './use-issue-action'

export const useDepositSummary = (flow: HandoverFlow): StepSummary => {
  const { t } = useTranslation()
  const { depositRecord } = useHandoverPresenter(flow)
  const { collect } = useDepositActions(flow.booking)
  const form: Action['form'] = collect?.form && {
    ...collect.form,
    submit: async (input, context) => {
      await collect.form?.submit(input, context)
      flow.openStep('signature')
    },
  }
  return {
    lists: [flow.createList(compact([depositRecord]), { title: t('handovers.steps.deposit') })],
    actions: collect
      ? [...flow.listStepActions('skip'), { ...collect, form, variant: 'primary' }]
      : flow.listStepActions('continue'),
  }
}

export const useSignatureSummary = (flow: HandoverFlow): StepSummary => {
  const { t } = useTranslation()
  const { agreementRecords } = useHandoverPresenter(flow)
  const signAction: Action = {
    label: t('handovers.agreement.signAgain'),
    perform: () => flow.openStep('signature', 'agreement'),
    isAvailableOffline: true,
  }
  return {
    lists: [flow.createList(agreementRecords, { title: t('handovers.steps.signature'), actions: [signAction] })],
    actions: flow.listStepActions('continue'),
  }
}

/** The booking's invoices, with the next step for a business that is paid at the counter. */
const useCounterInvoices = ({ booking, detail }: HandoverFlow): RelatedListModel => {
  const { t } = useTranslation()
  const issueAction = useIssueAction(detail?.isInvoiceable ? detail : null)
  const { recordPayment } = useBalanceActions(booking.openInvoices)
  return {
    ...useRelatedInvoices({ bookingId: booking.id }),
    actions: compact([issueAction ? { ...issueAction, label: t('invoices.create') } : recordPayment]),
  }
}

export const useStartSummary = (flow: HandoverFlow): StepSummary => {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { listInspectionRecords, depositRecord, agreementRecords } = useHandoverPresenter(flow)
  const { booking, statusAction } = flow
  const warningNotice = useItemWarningNotice(booking)
  const records = compact<RelatedRecord>([
    ...listInspectionRecords('pickup'),
    depositRecord,
    agreementRecords[0] ?? {
      key: 'agreement',
      title: t('handovers.agreement.title'),
      badges: [{ label: t('handovers.states.unsigned'), tone: 'neutral' }],
    },
  ])
  const invoices = useCounterInvoices(flow)
  const isOffline = useIsOffline()
  const lists = compact([flow.createList(records, { title: t('handovers.summary') }), !isOffline && invoices])
  if (statusAction) {
    return { notices: compact([warningNotice]), lists, actions: [...flow.listStepActions(null), statusAction] }
  }
  return {
    notices: [
      {
        tone: 'success',
        title: t('handovers.start.done'),
        lines: [t('handovers.start.doneHint', { date: formatDate(booking.end) })],
      },
    ],
    lists,
    actions: [...flow.listStepActions(null), { ...flow.doneAction, variant: 'primary' }],
  }
}
