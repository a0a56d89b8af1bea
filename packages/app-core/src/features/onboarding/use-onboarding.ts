import type { MembershipDetail } from '@rentlark/contract'
import { isProfileComplete } from '@rentlark/domain'
import { useEffect } from 'react'
import {
  compact,
  useApiQuery,
  useBusiness,
  useNavigation,
  useTranslation,
  type Action,
  type DetailRow,
  type Notice,
  type QueryModel,
} from '../..'
import { useProfileRows } from '../clients/use-profile-rows'
import { createOnboardingNotice, getOnboardingStatus } from './onboarding-status'

type OnboardingStep = 'profile' | 'documents' | 'terms'

export type OnboardingView = OnboardingStep | 'summary'

export interface OnboardingModel {
  client: MembershipDetail
  view: OnboardingView
  /** Null once onboarding is submitted. */
  stepper: { steps: string[]; activeIndex: number } | null
  /** The heading of a step; empty for the summary. */
  heading: { title?: string; description?: string }
  notice: Notice | null
  profileRows: DetailRow[]
  /** Back to the previous step; empty on the first. */
  backActions: Action[]
  /** The main action of a view that has no form. */
  nextAction: Action
  openNextStep: () => void
}

export const useOwnMembership = (): QueryModel<MembershipDetail> =>
  useApiQuery('getMembership', { membershipId: useBusiness().membership.id })

export const hasDocumentsToUpload = ({ eligibility }: MembershipDetail): boolean =>
  eligibility.missingDocuments.some(({ state }) => state !== 'pending')

const findUnfinishedStep = (client: MembershipDetail): OnboardingStep => {
  if (!isProfileComplete(client)) {
    return 'profile'
  }
  return hasDocumentsToUpload(client) ? 'documents' : 'terms'
}

/** Resumes at the first unfinished step, which the server's records decide. The route's `step` opens an earlier one. */
export const useOnboarding = (client: MembershipDetail): OnboardingModel => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { query, updateQuery } = useNavigation()
  const status = getOnboardingStatus(client, business)

  const steps = compact<OnboardingStep>(['profile', business.requiredDocTypes.length > 0 && 'documents', 'terms'])
  const unfinishedStep = findUnfinishedStep(client)
  const requestedStep =
    steps.find((step) => step === query.step) ?? (status === 'rejected' ? 'profile' : unfinishedStep)
  const activeIndex = Math.min(steps.indexOf(requestedStep), steps.indexOf(unfinishedStep))
  const activeStep = status === 'unfinished' || status === 'rejected' ? steps[activeIndex] : undefined
  const view = activeStep ?? (status === 'termsChanged' ? 'terms' : 'summary')

  useEffect(() => {
    // Otherwise the last upload would move the screen on before the client sees that it has arrived.
    if (view === 'documents' && query.step !== view) {
      updateQuery({ step: view })
    }
  }, [query.step, updateQuery, view])

  const openNextStep = (): void => updateQuery({ step: steps[activeIndex + 1] })
  const openPreviousStep = (): void => updateQuery({ step: steps[activeIndex - 1] })
  const continueAction: Action = {
    label: t('common.continue'),
    disabledReason: activeStep === unfinishedStep ? t('errors.reasons.documents_missing') : null,
    perform: openNextStep,
    isAvailableOffline: true,
  }
  const leaveAction: Action = { label: t('onboarding.browse'), icon: 'browse', route: { name: 'browse' } }

  return {
    client,
    view,
    stepper: activeStep ? { steps: steps.map((step) => t(`onboarding.steps.${step}`)), activeIndex } : null,
    heading:
      view === 'summary'
        ? {}
        : {
            title: t(`onboarding.${view}.title`),
            description: t(`onboarding.${view}.description`, { businessName: business.name }),
          },
    notice: status === 'unfinished' || status === 'termsChanged' ? null : createOnboardingNotice(t, client, business),
    profileRows: useProfileRows(client),
    backActions:
      activeStep && activeIndex > 0
        ? [{ label: t('common.back'), perform: openPreviousStep, isAvailableOffline: true }]
        : [],
    nextAction: { ...(activeStep ? continueAction : leaveAction), variant: 'primary' },
    openNextStep,
  }
}
