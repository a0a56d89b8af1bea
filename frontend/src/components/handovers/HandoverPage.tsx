import { Box, Typography } from '@mui/material'
import { useRouteParam } from '@rentlark/app-core'
import {
  createSummarySteps,
  useHandover,
  useHandoverFlow,
  useHandoverInspectionForm,
  type HandoverFlow,
  type HandoverState,
  type UseStepSummary,
} from '@rentlark/app-core/handovers'
import type { HandoverKind } from '@rentlark/domain'
import { useEffect, useRef, type ReactNode } from 'react'
import { ActionBar, AmountList, FormView, Page, QueryView, RelatedList, Section, Stepper } from '@/components'
import { NoticeList } from '../bookings/NoticeList'
import { ComparisonSection } from '../inspections/ComparisonSection'
import { InspectionFields } from '../inspections/InspectionFields'
import { AgreementStep } from './AgreementStep'

const InspectionStep = ({ flow }: { flow: HandoverFlow }): ReactNode => {
  const form = useHandoverInspectionForm(flow)
  return (
    <FormView form={form} secondaryActions={form.secondaryActions}>
      {form.subjectName && <Typography variant="h2">{form.subjectName}</Typography>}
      {form.countList && (
        <Section title={form.countList.title} actions={form.countList.actions}>
          <AmountList rows={form.countList.rows} />
        </Section>
      )}
      <InspectionFields form={form} />
    </FormView>
  )
}

const SummaryStep = ({ flow, useSummary }: { flow: HandoverFlow; useSummary: UseStepSummary }): ReactNode => {
  const { notices = [], comparisons = [], amounts, lists, actions } = useSummary(flow)
  return (
    <>
      <NoticeList notices={notices} />
      {comparisons.map((comparison, index) => (
        <ComparisonSection key={index} comparison={comparison} />
      ))}
      {amounts && (
        <Section title={amounts.title}>
          <AmountList rows={amounts.rows} />
        </Section>
      )}
      {lists.map((list) => (
        <RelatedList key={list.title} list={list} />
      ))}
      <Box sx={{ alignSelf: { sm: 'flex-end' }, textAlign: 'end', '& > div > div': { justifyContent: 'flex-end' } }}>
        <ActionBar actions={actions} isStretched />
      </Box>
    </>
  )
}

const STEPS = {
  ...createSummarySteps((useSummary) => ({ flow }: { flow: HandoverFlow }): ReactNode => (
    <SummaryStep flow={flow} useSummary={useSummary} />
  )),
  inspectionForm: InspectionStep,
  agreementForm: AgreementStep,
}

const FlowPage = ({ kind, state }: { kind: HandoverKind; state: HandoverState }): ReactNode => {
  const flow = useHandoverFlow(kind, state)
  const { view, subjectIndex, stepper } = flow
  const stepperRef = useRef<HTMLElement>(null)
  const Step = STEPS[view]
  // The button that had the focus leaves with its step.
  useEffect(() => {
    window.scrollTo(0, 0)
    stepperRef.current?.focus({ preventScroll: true })
  }, [view])
  return (
    <Page title={flow.title} subtitle={flow.subtitle} backRoute={flow.bookingRoute} width="narrow">
      {stepper && (
        <Box ref={stepperRef} tabIndex={-1} sx={{ py: 1, outline: 'none' }}>
          <Stepper {...stepper} />
        </Box>
      )}
      <NoticeList notices={flow.notices} />
      <Step key={subjectIndex} flow={flow} />
    </Page>
  )
}

export const HandoverPage = ({ kind }: { kind: HandoverKind }): ReactNode => (
  <QueryView query={useHandover(useRouteParam('bookingId'))}>
    {(state) => <FlowPage kind={kind} state={state} />}
  </QueryView>
)
