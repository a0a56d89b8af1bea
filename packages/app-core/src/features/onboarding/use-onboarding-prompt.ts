import { useBusiness, useTranslation, type Notice } from '../..'
import { useEligibilityNotice } from '../documents'
import { createOnboardingNotice, getOnboardingStatus } from './onboarding-status'
import { hasDocumentsToUpload, useOwnMembership } from './use-onboarding'

/** The prompt on a client's Home: what is left to do, or to wait for, before they can book. Null if nothing is. */
export const useOnboardingPrompt = (): Notice | null => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const client = useOwnMembership().data
  const eligibilityNotice = useEligibilityNotice(client?.eligibility, client?.id)
  if (!client) {
    return null
  }
  const status = getOnboardingStatus(client, business)
  const isSubmitted = status !== 'unfinished' && status !== 'rejected'
  if (status === 'approved' || (isSubmitted && hasDocumentsToUpload(client))) {
    return eligibilityNotice
  }
  return {
    ...createOnboardingNotice(t, client, business),
    actions: [
      {
        label: t(`onboarding.notices.${status}.action`),
        variant: isSubmitted ? undefined : 'primary',
        route: { name: 'onboarding' },
      },
    ],
  }
}
