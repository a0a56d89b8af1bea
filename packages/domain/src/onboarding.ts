import type { IsoDate } from './dates'
import { ONBOARDING_STATES, type OnboardingState } from './enums'
import { RuleError } from './errors'
import { canTransition, type TransitionTable } from './transitions'

export type OnboardingAction = 'begin' | 'submit' | 'approve' | 'reject'

export const ONBOARDING_TRANSITIONS: TransitionTable<OnboardingState, OnboardingAction> = {
  begin: { from: ['invited'], to: 'in_progress' },
  submit: { from: ['invited', 'in_progress', 'rejected'], to: 'submitted' },
  approve: { from: ONBOARDING_STATES, to: 'approved' },
  reject: { from: ['invited', 'in_progress', 'submitted', 'approved'], to: 'rejected' },
}

export interface OnboardingProfile {
  legalName: string | null
  dateOfBirth: IsoDate | null
  address: string | null
}

const IDENTITY_FIELDS = ['legalName', 'dateOfBirth'] as const
const PROFILE_FIELDS = [...IDENTITY_FIELDS, 'address'] as const

export const isProfileComplete = (profile: OnboardingProfile): boolean =>
  PROFILE_FIELDS.every((field) => profile[field])

/** Returns the state after `fields` are saved: the first profile detail begins onboarding. */
export const getOnboardingAfterEdit = (state: OnboardingState, fields: Partial<OnboardingProfile>): OnboardingState =>
  PROFILE_FIELDS.some((field) => fields[field]) && canTransition(ONBOARDING_TRANSITIONS, state, 'begin')
    ? ONBOARDING_TRANSITIONS.begin.to
    : state

/** Throws if a client's own `update` changes the legal name or date of birth after approval. */
export const assertIdentityUnlocked = (
  client: OnboardingProfile & { onboarding: OnboardingState },
  update: Partial<OnboardingProfile>,
): void => {
  const changedField = IDENTITY_FIELDS.find((field) => update[field] !== undefined && update[field] !== client[field])
  if (changedField && client.onboarding === 'approved') {
    throw new RuleError('invalid_transition', `only a manager may change ${changedField} after approval`, {
      reason: 'profile_locked',
    })
  }
}

export const assertCurrentTerms = (termsVersion: number, currentVersion: number): void => {
  if (termsVersion !== currentVersion) {
    throw new RuleError(
      'invalid_transition',
      `termsVersion ${termsVersion} is not the current version ${currentVersion}`,
      {
        reason: 'terms_outdated',
      },
    )
  }
}

/** Throws unless the profile is complete, and each required document is approved or awaits review. */
export const assertOnboardingComplete = (
  profile: OnboardingProfile,
  missingDocuments: readonly { type: string; state: string }[],
): void => {
  if (!isProfileComplete(profile)) {
    throw new RuleError('invalid_transition', `onboarding requires ${PROFILE_FIELDS.join(', ')}`, {
      reason: 'profile_incomplete',
    })
  }
  const missingTypes = missingDocuments.filter(({ state }) => state !== 'pending').map(({ type }) => type)
  if (missingTypes.length > 0) {
    throw new RuleError('invalid_transition', `onboarding requires documents of type ${missingTypes.join(', ')}`, {
      reason: 'documents_missing',
    })
  }
}
