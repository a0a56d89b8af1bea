import { useRouteParam, useTranslation } from '@rentlark/app-core'
import {
  createSummarySteps,
  useAgreementForm,
  useHandover,
  useHandoverFlow,
  useHandoverInspectionForm,
  type HandoverFlow,
  type HandoverState,
  type UseStepSummary,
} from '@rentlark/app-core/handovers'
import type { HandoverKind } from '@rentlark/domain'
import type { ReactNode } from 'react'
import { Divider, Text } from 'react-native-paper'
import {
  AmountList,
  DetailList,
  FormFields,
  FormScreen,
  QueryView,
  RelatedList,
  Screen,
  Section,
  Stepper,
} from '../../components'
import { NoticeList } from '../../components/bookings/NoticeList'
import { ComparisonSection } from '../../components/inspections/ComparisonSection'
import { InspectionFields } from '../../components/inspections/InspectionFields'

interface StepProps {
  flow: HandoverFlow
}

const StepHeader = ({ flow: { stepper, notices } }: StepProps): ReactNode => (
  <>
    {stepper && <Stepper {...stepper} />}
    <NoticeList notices={notices} />
  </>
)

const InspectionStep = ({ flow }: StepProps): ReactNode => {
  const form = useHandoverInspectionForm(flow)
  return (
    <FormScreen form={form} secondaryActions={form.secondaryActions}>
      <StepHeader flow={flow} />
      {form.subjectName !== null && (
        <Text role="heading" variant="titleLarge">
          {form.subjectName}
        </Text>
      )}
      {form.countList && (
        <Section title={form.countList.title} actions={form.countList.actions}>
          <AmountList rows={form.countList.rows} />
        </Section>
      )}
      <InspectionFields form={form} />
    </FormScreen>
  )
}

const AgreementStep = ({ flow }: StepProps): ReactNode => {
  const { t } = useTranslation()
  const form = useAgreementForm(flow)
  const { text, terms } = form
  return (
    <FormScreen form={form} secondaryActions={form.secondaryActions}>
      <StepHeader flow={flow} />
      <Section title={t('handovers.agreement.title')}>
        <DetailList rows={text.rentalRows} />
        <Divider />
        <AmountList rows={[...text.priceRows, ...text.totalRows]} />
      </Section>
      {text.conditions.map(({ title, rows }, index) => (
        <Section key={index} title={title}>
          <DetailList rows={rows} />
        </Section>
      ))}
      <Section title={terms.title}>
        <Text variant="bodyMedium">{terms.text}</Text>
      </Section>
      <Section title={t('handovers.steps.signature')} description={t('handovers.agreement.declaration')}>
        <FormFields fields={form.fields} />
      </Section>
    </FormScreen>
  )
}

const SummaryStep = ({ flow, useSummary }: StepProps & { useSummary: UseStepSummary }): ReactNode => {
  const { notices = [], comparisons = [], amounts, lists, actions } = useSummary(flow)
  return (
    <Screen title={flow.title} subtitle={flow.subtitle} actions={actions}>
      <StepHeader flow={flow} />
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
    </Screen>
  )
}

const STEPS = {
  ...createSummarySteps((useSummary) => ({ flow }: StepProps): ReactNode => (
    <SummaryStep flow={flow} useSummary={useSummary} />
  )),
  inspectionForm: InspectionStep,
  agreementForm: AgreementStep,
}

const FlowView = ({ kind, state }: { kind: HandoverKind; state: HandoverState }): ReactNode => {
  const flow = useHandoverFlow(kind, state)
  const { view, subjectIndex } = flow
  const Step = STEPS[view]
  // A new key opens each step scrolled to its top.
  return <Step key={view + subjectIndex} flow={flow} />
}

const HandoverScreen = ({ kind }: { kind: HandoverKind }): ReactNode => (
  <QueryView query={useHandover(useRouteParam('bookingId'))} title={useTranslation().t(`inspections.kinds.${kind}`)}>
    {(state) => <FlowView kind={kind} state={state} />}
  </QueryView>
)

export const PickupScreen = (): ReactNode => <HandoverScreen kind="pickup" />

export const ReturnScreen = (): ReactNode => <HandoverScreen kind="return" />
