import { Box, Divider, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useRequiredDocuments } from '@rentlark/app-core/documents'
import {
  useOnboarding,
  useOwnMembership,
  useProfileForm,
  useTermsForm,
  type OnboardingModel,
  type OnboardingView,
} from '@rentlark/app-core/onboarding'
import type { MembershipDetail } from '@rentlark/contract'
import { useEffect, type ComponentType, type ReactNode } from 'react'
import {
  ActionButton,
  DetailList,
  FormFields,
  FormView,
  NoticeView,
  Page,
  QueryView,
  RecordList,
  RelatedList,
  Section,
  Stepper,
} from '@/components'

interface ViewProps {
  onboarding: OnboardingModel
}

const StepButtons = ({ onboarding: { backActions, nextAction } }: ViewProps): ReactNode => (
  <Box sx={{ textAlign: 'end' }}>
    <Box sx={{ display: 'flex', justifyContent: 'flex-end', gap: 1, mb: 1, '& > *': { flexGrow: { xs: 1, sm: 0 } } }}>
      {[...backActions, nextAction].map((action) => (
        <ActionButton key={action.label} action={action} isReasonHidden />
      ))}
    </Box>
    <Typography component="p" variant="caption" color="textSecondary">
      {nextAction.disabledReason}
    </Typography>
  </Box>
)

const ProfileStep = ({ onboarding }: ViewProps): ReactNode => {
  const form = useProfileForm(onboarding)
  return (
    <FormView form={form}>
      <Section {...onboarding.heading}>
        <FormFields fields={form.fields} />
      </Section>
    </FormView>
  )
}

const DocumentsStep = ({ onboarding }: ViewProps): ReactNode => (
  <>
    <Section {...onboarding.heading} isFlush>
      <Divider />
      <QueryView query={useRequiredDocuments().query}>{(records) => <RecordList records={records} />}</QueryView>
    </Section>
    <StepButtons onboarding={onboarding} />
  </>
)

const TermsStep = ({ onboarding }: ViewProps): ReactNode => {
  const form = useTermsForm(onboarding)
  return (
    <FormView form={form} secondaryActions={onboarding.backActions}>
      <Section {...onboarding.heading}>
        <Typography
          variant="body2"
          sx={{ p: 2, borderRadius: 1, bgcolor: 'background.variant', whiteSpace: 'pre-wrap' }}
        >
          {form.termsText}
        </Typography>
        <FormFields fields={form.fields} />
      </Section>
    </FormView>
  )
}

const Summary = ({ onboarding }: ViewProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <>
      <RelatedList list={useRequiredDocuments()} />
      <Section title={t('onboarding.profile.title')}>
        <DetailList rows={onboarding.profileRows} />
      </Section>
      <StepButtons onboarding={onboarding} />
    </>
  )
}

const VIEWS: Record<OnboardingView, ComponentType<ViewProps>> = {
  profile: ProfileStep,
  documents: DocumentsStep,
  terms: TermsStep,
  summary: Summary,
}

const OnboardingContent = ({ client }: { client: MembershipDetail }): ReactNode => {
  const onboarding = useOnboarding(client)
  const ActiveView = VIEWS[onboarding.view]
  useEffect(() => {
    window.scrollTo(0, 0)
  }, [onboarding.view])
  return (
    <>
      {onboarding.stepper && <Stepper {...onboarding.stepper} />}
      <NoticeView notice={onboarding.notice} />
      <ActiveView onboarding={onboarding} />
    </>
  )
}

const Onboarding = (): ReactNode => {
  const { t } = useTranslation()
  return (
    <Page title={t('onboarding.title')} width="narrow">
      <QueryView query={useOwnMembership()}>{(client) => <OnboardingContent client={client} />}</QueryView>
    </Page>
  )
}

export default Onboarding
