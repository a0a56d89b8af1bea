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
import type { ComponentType, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import {
  Caption,
  DetailList,
  FormFields,
  FormScreen,
  NoticeView,
  QueryView,
  RecordList,
  RelatedList,
  Screen,
  Section,
  Stepper,
} from '../../components'

interface ViewProps {
  onboarding: OnboardingModel
}

const StepHeader = ({ onboarding: { stepper, notice, heading } }: ViewProps): ReactNode => (
  <>
    {stepper && <Stepper {...stepper} />}
    <NoticeView notice={notice} />
    <View>
      <Text role="heading" variant="titleLarge">
        {heading.title}
      </Text>
      <Caption>{heading.description}</Caption>
    </View>
  </>
)

const ProfileStep = ({ onboarding }: ViewProps): ReactNode => {
  const form = useProfileForm(onboarding)
  return (
    <FormScreen form={form}>
      <StepHeader onboarding={onboarding} />
      <FormFields fields={form.fields} />
    </FormScreen>
  )
}

const DocumentsStep = ({ onboarding }: ViewProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <Screen title={t('onboarding.title')} actions={[...onboarding.backActions, onboarding.nextAction]}>
      <StepHeader onboarding={onboarding} />
      <Section isFlush>
        <QueryView query={useRequiredDocuments().query}>{(records) => <RecordList records={records} />}</QueryView>
      </Section>
    </Screen>
  )
}

const TermsStep = ({ onboarding }: ViewProps): ReactNode => {
  const form = useTermsForm(onboarding)
  return (
    <FormScreen form={form} secondaryActions={onboarding.backActions} footer={<FormFields fields={form.fields} />}>
      <StepHeader onboarding={onboarding} />
      <Section>
        <Text selectable variant="bodyMedium">
          {form.termsText}
        </Text>
      </Section>
    </FormScreen>
  )
}

const Summary = ({ onboarding }: ViewProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <Screen title={t('onboarding.title')} actions={[onboarding.nextAction]}>
      <NoticeView notice={onboarding.notice} />
      <RelatedList list={useRequiredDocuments()} />
      <Section title={t('onboarding.profile.title')}>
        <DetailList rows={onboarding.profileRows} />
      </Section>
    </Screen>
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
  return <ActiveView onboarding={onboarding} />
}

export const OnboardingScreen = (): ReactNode => (
  <QueryView query={useOwnMembership()}>{(client) => <OnboardingContent client={client} />}</QueryView>
)
