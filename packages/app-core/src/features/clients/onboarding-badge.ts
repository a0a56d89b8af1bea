import type { Membership } from '@rentlark/contract'
import type { OnboardingState } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import type { Badge, Tone } from '../..'

const ONBOARDING_TONES: Record<OnboardingState, Tone> = {
  invited: 'neutral',
  in_progress: 'info',
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
}

export const getOnboardingBadge = (
  t: Translate,
  { onboarding, userId }: Pick<Membership, 'onboarding' | 'userId'>,
): Badge => ({
  // A walk-in client starts in the same state as an invited one.
  label: t(onboarding === 'invited' && !userId ? 'clients.notStarted' : `clients.states.${onboarding}`),
  tone: ONBOARDING_TONES[onboarding],
})
