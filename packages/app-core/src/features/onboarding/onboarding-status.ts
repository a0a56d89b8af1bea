import type { Business, Membership } from '@rentlark/contract'
import type { Translate } from '@rentlark/lang'
import { compact, type Notice, type Tone } from '../..'

const STATUS_TONES = {
  unfinished: 'accent',
  rejected: 'danger',
  termsChanged: 'info',
  submitted: 'info',
  approved: 'success',
} satisfies Record<string, Tone>

/** Where a client stands, by what they have to do next. */
export type OnboardingStatus = keyof typeof STATUS_TONES

export const getOnboardingStatus = ({ onboarding, termsVersion }: Membership, business: Business): OnboardingStatus => {
  if (onboarding === 'invited' || onboarding === 'in_progress') {
    return 'unfinished'
  }
  return onboarding !== 'rejected' && (termsVersion ?? 0) < business.termsVersion ? 'termsChanged' : onboarding
}

export const createOnboardingNotice = (t: Translate, client: Membership, business: Business): Notice => {
  const status = getOnboardingStatus(client, business)
  return {
    tone: STATUS_TONES[status],
    title: t(`onboarding.notices.${status}.title`),
    lines: compact([
      client.rejectionReason && t('notifications.reason', { reason: client.rejectionReason }),
      t(`onboarding.notices.${status}.line`, { businessName: business.name }),
    ]),
  }
}
