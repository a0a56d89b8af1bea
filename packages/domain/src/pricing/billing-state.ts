import { getEarlierDate, type IsoDate } from '../dates'
import { sumAmounts } from '../sums'
import { getNextPeriodStart, isRecurring } from './billing-periods'
import { listStartedPeriods } from './due-lines'
import { calculateSubtotal, pricePeriods } from './period-prices'
import type { BookingTerms } from './terms'

export const RENEWAL_FAILURES = ['conflict', 'ineligible', 'limit'] as const
export type RenewalFailure = (typeof RENEWAL_FAILURES)[number]

export interface BillingOptions extends Pick<BookingTerms, 'billingPeriod' | 'discount'> {
  autoRenew: boolean
  /** Rent up to this date was billed elsewhere. On a recurring booking, that is every period that starts by then. */
  billedThrough: IsoDate | null
}

export const DEFAULT_BILLING_OPTIONS: BillingOptions = {
  billingPeriod: 'once',
  discount: null,
  autoRenew: false,
  billedThrough: null,
}

/** The stored fields that follow from a booking's terms and options. */
export interface BillingState {
  subtotal: number
  billedElsewhere: number
  /** The first period boundary that the recurring job has not invoiced. It can be at or after `end`. */
  nextBillingDate: IsoDate | null
  /** Why the renewal at the current `end` failed. */
  renewalFailure: RenewalFailure | null
}

type BilledTerms = BookingTerms & BillingOptions

/** Returns `current` with the defined fields of `revision`. Only a recurring booking renews. */
export const resolveBillingOptions = (
  revision: Partial<BillingOptions>,
  current = DEFAULT_BILLING_OPTIONS,
): BillingOptions => {
  const {
    billingPeriod = current.billingPeriod,
    discount = current.discount,
    autoRenew = current.autoRenew,
    billedThrough = current.billedThrough,
  } = revision
  return { billingPeriod, discount, autoRenew: autoRenew && isRecurring({ billingPeriod }), billedThrough }
}

const calculateBilledElsewhere = (terms: BilledTerms): number => {
  const { billedThrough } = terms
  if (billedThrough === null) {
    return 0
  }
  // Renewals up to billedThrough add periods that were billed elsewhere too.
  const renewedEnd =
    terms.autoRenew && terms.end <= billedThrough ? getNextPeriodStart(terms, billedThrough) : terms.end
  const end = isRecurring(terms) ? renewedEnd : getEarlierDate(terms.end, billedThrough)
  return sumAmounts(listStartedPeriods(pricePeriods({ ...terms, end }), billedThrough))
}

const getFirstBillingDate = (terms: BilledTerms): IsoDate | null => {
  if (!isRecurring(terms)) {
    return null
  }
  return terms.billedThrough === null ? terms.start : getNextPeriodStart(terms, terms.billedThrough)
}

/** Returns the state of a new booking with `terms`, or of the booking `current` after an edit to `terms`. */
export const deriveBillingState = (terms: BilledTerms, current?: BilledTerms & BillingState): BillingState => {
  const getKeptState = (...fields: (keyof BilledTerms)[]): BillingState | undefined =>
    fields.every((field) => current?.[field] === terms[field]) ? current : undefined
  return {
    subtotal: calculateSubtotal(terms),
    billedElsewhere: getKeptState('billedThrough')?.billedElsewhere ?? calculateBilledElsewhere(terms),
    nextBillingDate:
      getKeptState('start', 'billingPeriod', 'billedThrough')?.nextBillingDate ?? getFirstBillingDate(terms),
    renewalFailure: getKeptState('end', 'autoRenew')?.renewalFailure ?? null,
  }
}
