import type { Route } from '@rentlark/contract'
import type { BookingStatus, HandoverKind } from '@rentlark/domain'
import {
  compact,
  useIsOffline,
  useNavigation,
  useTranslation,
  type Action,
  type AmountRow,
  type FormModel,
  type Notice,
  type RelatedListModel,
} from '../..'
import {
  getBookingRoute,
  getRefusalObstacles,
  useBookingActions,
  useBookingPresenter,
  useObstacleNotices,
} from '../bookings'
import type { InspectionComparison } from '../inspections'
import { useUploadNotice } from '../uploads'
import type { HandoverState } from './use-handover'

export type HandoverStep = 'inspection' | 'deposit' | 'signature' | 'start' | 'charges' | 'complete' | 'settlement'

/** A step shows its summary, or one of the two forms. */
export type HandoverView = HandoverStep | 'inspectionForm' | 'agreementForm' | 'unavailable'

/** The content of a view that is not a form, in display order. */
export interface StepSummary {
  notices?: Notice[]
  comparisons?: InspectionComparison[]
  amounts?: { title: string; rows: AmountRow[] }
  lists: RelatedListModel[]
  actions: Action[]
}

export interface HandoverFlow extends HandoverState {
  kind: HandoverKind
  view: HandoverView
  /** The index in `subjects` that the inspection form is for, or -1. */
  subjectIndex: number
  title: string
  subtitle: string
  bookingRoute: Route
  stepper: { steps: string[]; activeIndex: number; skippedIndexes: number[] } | null
  notices: Notice[]
  /** Start or Complete. */
  statusAction: Action | null
  /** Leaves the flow. */
  doneAction: Action
  /** `form` opens the step's form although its record exists. It is a subject's index, or any text for the agreement. */
  openStep: (step: HandoverStep | 'next', form?: string) => void
  /** Returns Back, and Continue or Skip. With `form`, both ask before they discard its input. */
  listStepActions: (nextLabel: 'continue' | 'skip' | null, form?: FormModel) => Action[]
}

const AVAILABLE_STATUSES: Record<HandoverKind, BookingStatus[]> = {
  pickup: ['confirmed', 'active'],
  return: ['active', 'completed'],
}

const listSteps = (kind: HandoverKind, { booking }: HandoverState): HandoverStep[] =>
  kind === 'pickup'
    ? compact<HandoverStep>(['inspection', booking.deposit > 0 && 'deposit', 'signature', 'start'])
    : ['inspection', 'charges', 'complete', 'settlement']

/** Whether the record that `step` saves is missing. */
const isStepUndone = (
  kind: HandoverKind,
  step: HandoverStep,
  { booking, subjects, agreements }: HandoverState,
): boolean =>
  (step === 'inspection' && !subjects.some((subject) => subject[kind])) ||
  (step === 'deposit' && booking.depositBalance === 0) ||
  (step === 'signature' && agreements.length === 0)

/** Returns the step at which a flow resumes. */
const findOpenStep = (
  kind: HandoverKind,
  { booking, subjects, agreements, proposedCharges }: HandoverState,
): HandoverStep => {
  const isInspected = subjects.every((subject) => subject[kind])
  if (booking.status === 'completed') {
    return proposedCharges.length > 0 ? 'charges' : 'settlement'
  }
  if (kind === 'return') {
    return isInspected ? 'charges' : 'inspection'
  }
  if (agreements.length > 0) {
    return 'start'
  }
  if (!isInspected) {
    return 'inspection'
  }
  return booking.depositBalance < booking.deposit ? 'deposit' : 'signature'
}

/** The guided pickup or return. The route holds the step, and each step saves its own record, so the flow can be resumed. */
export const useHandoverFlow = (kind: HandoverKind, state: HandoverState): HandoverFlow => {
  const { t } = useTranslation()
  const { query, updateQuery, goBack } = useNavigation()
  const { describeItems } = useBookingPresenter()
  const { getNextAction, refusal } = useBookingActions()
  const isOffline = useIsOffline()
  const uploadNotice = useUploadNotice()
  const { booking, detail, subjects, agreements } = state
  const obstacleNotices = useObstacleNotices(
    {
      ...getRefusalObstacles(refusal?.error.details),
      eligibility: booking.status === 'confirmed' ? detail?.eligibility : null,
    },
    booking.clientId,
  )

  const bookingRoute = getBookingRoute(booking)
  const [initialStatus, finalStatus] = AVAILABLE_STATUSES[kind]
  const isAvailable = AVAILABLE_STATUSES[kind].includes(booking.status)
  const allSteps = listSteps(kind, state)
  const closedStep = booking.status === 'completed' ? 'complete' : 'settlement'
  const steps = allSteps.filter((name) => name !== closedStep)
  const requestedStep = query.step === 'complete' && closedStep === 'complete' ? 'settlement' : query.step
  const step = steps.find((name) => name === requestedStep) ?? findOpenStep(kind, state)
  const previousStep = steps[steps.indexOf(step) - 1]
  const subjectIndex = subjects.findIndex(
    (subject, index) => query.form === String(index) || (subjects.length === 1 && !subject[kind]),
  )
  const statusAction = booking.status === initialStatus ? getNextAction(booking) : null

  const resolveView = (): HandoverView => {
    if (step === 'inspection' && subjectIndex >= 0) {
      return 'inspectionForm'
    }
    return step === 'signature' && (agreements.length === 0 || query.form) ? 'agreementForm' : step
  }
  const openStep: HandoverFlow['openStep'] = (name, form) =>
    updateQuery({ step: name === 'next' ? steps[steps.indexOf(step) + 1] : name, form })
  const listStepActions: HandoverFlow['listStepActions'] = (nextLabel, form) => {
    const createAction = (label: string, name: HandoverStep | 'next'): Action => ({
      label,
      perform: async () => (await (form?.confirmDiscard() ?? true)) && openStep(name),
      isAvailableOffline: true,
    })
    if (query.form) {
      return [createAction(t('common.cancel'), step)]
    }
    return compact<Action>([
      previousStep && createAction(t('handovers.previous'), previousStep),
      nextLabel === 'skip' && createAction(t('handovers.skip'), 'next'),
      nextLabel === 'continue' && { ...createAction(t('common.continue'), 'next'), variant: 'primary' },
    ])
  }

  return {
    ...state,
    kind,
    view: isAvailable ? resolveView() : 'unavailable',
    subjectIndex,
    title: t(`handovers.titles.${kind}`, { number: booking.number }),
    subtitle: `${booking.clientName} · ${describeItems(booking)}`,
    bookingRoute,
    stepper: isAvailable
      ? {
          steps: allSteps.map((name) => t(`handovers.steps.${name}`)),
          activeIndex: allSteps.indexOf(step) + (step === 'start' && booking.status === finalStatus ? 1 : 0),
          skippedIndexes: allSteps
            .slice(0, allSteps.indexOf(step))
            .flatMap((name, index) => (isStepUndone(kind, name, state) ? [index] : [])),
        }
      : null,
    notices: compact([...obstacleNotices, uploadNotice?.tone === 'danger' && uploadNotice]),
    statusAction: statusAction && {
      ...statusAction,
      // Plain Complete announces the late charge, which the return flow has already shown.
      confirmation: kind === 'pickup' ? statusAction.confirmation : undefined,
      variant: 'primary',
      disabledReason: isOffline ? t(`handovers.${kind === 'pickup' ? 'start' : 'complete'}.offline`) : null,
    },
    doneAction: { label: t('common.done'), perform: () => goBack(bookingRoute), isAvailableOffline: true },
    openStep,
    listStepActions,
  }
}

export const useUnavailableSummary = ({ kind, bookingRoute }: HandoverFlow): StepSummary => {
  const { t } = useTranslation()
  return {
    notices: [{ tone: 'info', title: t(`handovers.unavailable.${kind}`) }],
    lists: [],
    actions: [{ label: t('handovers.openBooking'), variant: 'primary', route: bookingRoute }],
  }
}
