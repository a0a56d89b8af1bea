import type { BookingDetail } from '@rentlark/contract'
import type { HandoverKind } from '@rentlark/domain'
import { compact, useBusiness, useTranslation, type RelatedListModel, type RelatedRecord } from '../..'
import { getHandoverRoute } from '../bookings'
import { useHandover } from './use-handover'
import { useHandoverPresenter } from './use-handover-presenter'
import { useLossAction } from './use-loss-action'
import { useProposalRecords } from './use-proposal-records'
import { useSwapNotices } from './use-swap-notices'

/** The sections of a booking's screen: the charges that Complete proposes, the guided flows and the signed agreements. */
export const useBookingHandover = (booking: BookingDetail): RelatedListModel[] => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { data: state, ...query } = useHandover(booking.id)
  const { subjects = [], agreements = [], proposedCharges = [] } = state ?? {}
  const { agreementRecords } = useHandoverPresenter({ booking, subjects, agreements })
  const { status, depositBalance } = booking
  const lossAction = useLossAction(booking)
  const proposalRecords = useProposalRecords(booking.id, status === 'completed' ? proposedCharges : [])
  const swapRecords = useSwapNotices(booking).map(({ title, lines, actions }) => ({
    key: title,
    title,
    lines,
    actions,
  }))

  const getFlowRecord = (kind: HandoverKind, isBegun: boolean): RelatedRecord => ({
    key: kind,
    title: t(`inspections.kinds.${kind}`),
    lines: [t(`handovers.hints.${kind}`)],
    actions: [
      {
        label: t(`handovers.${isBegun ? 'resume' : 'open'}.${kind}`),
        icon: kind,
        route: getHandoverRoute(booking, kind),
      },
    ],
  })
  const isInspected = (kind: HandoverKind): boolean => subjects.some((subject) => subject[kind])
  const flowRecords = compact<RelatedRecord>([
    (status === 'confirmed' || (status === 'active' && isInspected('pickup') && agreements.length === 0)) &&
      getFlowRecord('pickup', isInspected('pickup') || agreements.length > 0),
    ...(status === 'active' ? [...swapRecords, getFlowRecord('return', isInspected('return'))] : []),
    status === 'completed' &&
      (depositBalance > 0 || (isInspected('return') && state?.detail?.unbilledAmount !== 0)) &&
      getFlowRecord('return', true),
    // Stock is often counted after the booking is completed.
    status === 'completed' && lossAction && { key: 'loss', title: t('handovers.loss.prompt'), actions: [lossAction] },
  ])

  return [
    { title: t('handovers.proposals.title'), records: proposalRecords },
    { title: t('handovers.title'), records: [...agreementRecords, ...(isManager ? flowRecords : [])] },
  ].map(({ title, records }) => ({ title, query: { ...query, data: records, errorMessage: null } }))
}
