import { useFormatter, useTranslation, type Action, type AmountRow, type RelatedRecord } from '../..'
import { useBookingPresenter, useItemFolding } from '../bookings'
import { useInspectionForm, type InspectionForm } from '../inspections'
import type { HandoverFlow, StepSummary } from './use-handover-flow'
import { useHandoverPresenter } from './use-handover-presenter'

export interface HandoverInspectionForm extends InspectionForm {
  /** Null if the booking takes only one inspection. */
  subjectName: string | null
  /** The units that the inspection covers. Null for one unit. */
  countList: { title: string; rows: AmountRow[]; actions: Action[] } | null
  secondaryActions: Action[]
}

export const useHandoverInspectionForm = (flow: HandoverFlow): HandoverInspectionForm => {
  const { t } = useTranslation()
  const { describeSubject } = useHandoverPresenter(flow)
  const { kind, booking, subjects, subjectIndex } = flow
  const subject = subjects[subjectIndex] ?? { itemId: null, pickup: null, return: null }
  const isLast = subjects.every((other) => other === subject || other[kind])
  const form = useInspectionForm(null, {
    kind,
    bookingId: booking.id,
    itemId: subject.itemId,
    pickup: kind === 'return' ? subject.pickup : null,
    onSaved: () => flow.openStep(isLast ? 'next' : 'inspection'),
  })
  const { formatNumber } = useFormatter()
  const { describeLine } = useBookingPresenter()
  const lines = booking.items.filter(({ itemId }) =>
    subject.itemId ? itemId === subject.itemId : subjects.every((other) => other.itemId !== itemId),
  )
  const { maxItemCount, actions } = useItemFolding(lines.length)
  const rows = lines
    .slice(0, maxItemCount)
    .map((line) => ({ label: describeLine({ ...line, qty: 1 }), amount: formatNumber(line.qty) }))

  return {
    ...form,
    countList:
      lines.length > 1 || lines.some(({ qty }) => qty > 1) ? { title: t('navigation.items'), rows, actions } : null,
    title: flow.title,
    description: flow.subtitle,
    subjectName: subjects.length > 1 ? describeSubject(subject) : null,
    submitLabel: t('handovers.inspection.save'),
    secondaryActions: flow.listStepActions('skip', form),
  }
}

/** Lists what is inspected and what is not. */
export const useInspectionSummary = (flow: HandoverFlow): StepSummary => {
  const { t } = useTranslation()
  const { listInspectionRecords } = useHandoverPresenter(flow)
  const { kind, subjects } = flow
  const openIndex = subjects.findIndex((subject) => !subject[kind])
  const records = listInspectionRecords(kind).map((record, index): RelatedRecord => ({
    ...record,
    actions: [
      {
        label: t(`handovers.inspection.${subjects[index]?.[kind] ? 'repeat' : 'inspect'}`),
        variant: index === openIndex ? 'primary' : undefined,
        perform: () => flow.openStep('inspection', String(index)),
        isAvailableOffline: true,
      },
    ],
  }))
  return {
    lists: [flow.createList(records, { title: t('handovers.steps.inspection') })],
    actions: flow.listStepActions(openIndex < 0 ? 'continue' : 'skip'),
  }
}
