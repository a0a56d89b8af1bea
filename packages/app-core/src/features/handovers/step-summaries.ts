import { useUnavailableSummary, type HandoverFlow, type HandoverView, type StepSummary } from './use-handover-flow'
import { useInspectionSummary } from './use-inspection-step'
import { useDepositSummary, useSignatureSummary, useStartSummary } from './use-pickup-steps'
import { useChargesSummary, useCompletionSummary, useSettlementSummary } from './use-return-steps'

type SummaryView = Exclude<HandoverView, 'inspectionForm' | 'agreementForm'>

export type UseStepSummary = (flow: HandoverFlow) => StepSummary

/** Returns an app's component for each view that is not a form. Each component calls only its own view's hook. */
export const createSummarySteps = <Step>(
  createStep: (useSummary: UseStepSummary) => Step,
): Record<SummaryView, Step> => ({
  inspection: createStep(useInspectionSummary),
  deposit: createStep(useDepositSummary),
  signature: createStep(useSignatureSummary),
  start: createStep(useStartSummary),
  charges: createStep(useChargesSummary),
  complete: createStep(useCompletionSummary),
  settlement: createStep(useSettlementSummary),
  unavailable: createStep(useUnavailableSummary),
})
