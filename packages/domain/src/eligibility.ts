import type { IsoDate } from './dates'
import { findLatestApprovedDocument, findPendingDocument, getDocumentValidity, type DocumentSummary } from './documents'
import type { OnboardingState } from './enums'

/** What the eligibility rule reads of a client. */
interface EligibilityInput {
  onboarding: OnboardingState
  documents: readonly DocumentSummary[]
}

interface MissingDocument {
  type: string
  state: 'missing' | 'pending' | 'expired'
}

interface EligibilityAssessment {
  isEligible: boolean
  isOnboardingApproved: boolean
  missingDocuments: MissingDocument[]
}

/** A client may book once onboarding is approved and each required type has an approved, unexpired document. */
export const assessEligibility = (
  { onboarding, documents }: EligibilityInput,
  requiredDocTypes: readonly string[],
  today: IsoDate,
): EligibilityAssessment => {
  const isOnboardingApproved = onboarding === 'approved'
  const missingDocuments = requiredDocTypes.flatMap((type): MissingDocument[] => {
    const approvedDocument = findLatestApprovedDocument(documents, type)
    if (approvedDocument && getDocumentValidity(approvedDocument.expiry, today) !== 'expired') {
      return []
    }
    if (findPendingDocument(documents, type)) {
      return [{ type, state: 'pending' }]
    }
    return [{ type, state: approvedDocument ? 'expired' : 'missing' }]
  })
  return { isEligible: isOnboardingApproved && missingDocuments.length === 0, isOnboardingApproved, missingDocuments }
}

/** Returns the required documents whose latest approved expiry is before a rental's `end`. */
export const listDocumentWarnings = (
  documents: readonly DocumentSummary[],
  requiredDocTypes: readonly string[],
  end: IsoDate,
): { type: string; expiry: IsoDate }[] =>
  requiredDocTypes.flatMap((type) => {
    const expiry = findLatestApprovedDocument(documents, type)?.expiry
    return expiry && expiry < end ? [{ type, expiry }] : []
  })
