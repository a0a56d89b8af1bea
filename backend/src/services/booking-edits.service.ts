import {
  assertTermsAllowed,
  deriveBillingState,
  findTermsIssues,
  isExtension,
  resolveBillingOptions,
  type BillingOptions,
  type BillingState,
  type BookingIssue,
} from '@rentlark/domain'
import type { BusinessContext } from '../context'
import { createValidationError } from '../errors'
import type { BookingRecord } from './bookings.service'
import { lockEligibleClient } from './eligibility.service'

type Terms = Pick<BookingRecord, 'start' | 'end' | 'items' | 'services'> & BillingOptions

export const assertNoIssues = (issues: BookingIssue[]): void => {
  if (issues.length > 0) {
    throw createValidationError(issues)
  }
}

/** Checks the `terms` of a new booking, or of `booking` after an edit, against the limits, and adds what follows from them. */
export const priceTerms = (
  { business }: BusinessContext,
  terms: Terms,
  booking?: BookingRecord,
): Terms & BillingState => {
  assertNoIssues(findTermsIssues({ pricesIncludeTax: business.pricesIncludeTax, ...booking, ...terms }))
  return { ...terms, ...deriveBillingState(terms, booking) }
}

/** Returns the priced terms of `booking` after `revision`, if its status and its client's eligibility allow them. */
export const reviseTerms = async (
  context: BusinessContext,
  booking: BookingRecord,
  revision: Partial<Terms>,
): Promise<ReturnType<typeof priceTerms>> => {
  const { start = booking.start, end = booking.end, items = booking.items, services = booking.services } = revision
  const terms = { start, end, items, services, ...resolveBillingOptions(revision, booking) }
  assertTermsAllowed(booking, terms)
  const pricedTerms = priceTerms(context, terms, booking)
  if (isExtension(booking, terms)) {
    await lockEligibleClient(context, booking.clientId)
  }
  return pricedTerms
}
