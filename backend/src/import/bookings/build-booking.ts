import { randomUUID } from 'node:crypto'
import {
  assertClientReplaceable,
  assertTermsAllowed,
  BOOKING_STATUSES,
  DEFAULT_BILLING_OPTIONS,
  deriveBillingState,
  findTermsIssues,
  getEarlierDate,
  isBookingClosed,
  isRecurring,
  rebasePendingChange,
  resolveBillingOptions,
  RuleError,
  type BookingStatus,
  type IsoDate,
} from '@rentlark/domain'
import type { BusinessContext } from '../../context'
import type { BookingRecord } from '../../services/bookings.service'
import type { IssueLog } from '../issue-log'
import type { BookingEntry } from './booking-rows'
import type { Catalogue } from './catalogue'
import { buildItemLine, type ResolvedLine } from './item-lines'
import type { BookingIdentity } from './match-bookings'

/** An entry whose client and items are found. */
export interface ResolvedEntry extends BookingIdentity {
  entry: BookingEntry
  clientName: string
  lines: ResolvedLine[]
}

export type StoredBooking = BookingRecord & { hasInvoice: boolean }

const getDefaultBilledThrough = (
  booking: Pick<BookingRecord, 'status' | 'end' | 'billingPeriod'>,
  today: IsoDate,
): IsoDate | null => {
  if (booking.status === 'completed') {
    return booking.end
  }
  return isRecurring(booking) ? today : null
}

/** Returns the values of a new booking for the cells that are empty. It gets its number when it is saved. */
const createDefaults = (
  { business, now, today }: BusinessContext,
  { entry, reference, clientId, clientName, start, end }: ResolvedEntry,
): BookingRecord => {
  const { status = end < today ? 'completed' : 'confirmed', billingPeriod = DEFAULT_BILLING_OPTIONS.billingPeriod } =
    entry.input
  const data = entry.lines[0]?.input.data
  return {
    id: randomUUID(),
    businessId: business.id,
    number: 0,
    reference: reference ?? null,
    clientId,
    clientName,
    start,
    end,
    status,
    items: [],
    services: [],
    charges: [],
    swaps: [],
    pickupDate: data?.pickupDate ?? null,
    returnDate: data?.returnDate ?? null,
    pickupTime: null,
    returnTime: null,
    lastInspectionDate: null,
    pendingChange: null,
    changeRejection: null,
    pricesIncludeTax: data ? (data.pricesIncludeTax ?? false) : business.pricesIncludeTax,
    discount: null,
    billingPeriod,
    autoRenew: false,
    billedThrough: getDefaultBilledThrough({ status, end, billingPeriod }, today),
    subtotal: 0,
    billedElsewhere: 0,
    nextBillingDate: null,
    renewalFailure: null,
    billedAmount: 0,
    depositBalance: 0,
    notes: '',
    internalNotes: '',
    createdAt: now,
  }
}

/** Whether one or more of the booking actions lead from `current` to `next`. */
const isStatusReachable = (current: BookingStatus, next: BookingStatus): boolean =>
  next === 'cancelled'
    ? current !== 'active' && current !== 'completed'
    : BOOKING_STATUSES.indexOf(next) >= BOOKING_STATUSES.indexOf(current)

const findViolation = (assertRule: () => void): string | undefined => {
  try {
    return void assertRule()
  } catch (error) {
    if (error instanceof RuleError) {
      return error.message
    }
    throw error
  }
}

/** Returns a message by field. An imported booking's terms can be corrected in any status until it has an invoice. */
const findEditViolations = (current: StoredBooking, booking: BookingRecord): Record<string, string | undefined> => ({
  status: isStatusReachable(current.status, booking.status)
    ? undefined
    : `status ${current.status} cannot become ${booking.status}`,
  client:
    booking.clientId === current.clientId
      ? undefined
      : findViolation(() => assertClientReplaceable(current, current.hasInvoice)),
  reference:
    current.reference && !current.hasInvoice ? undefined : findViolation(() => assertTermsAllowed(current, booking)),
})

/** Returns the booking that `resolved` describes: `current` with the filled cells applied, or a new one. Null after an issue. */
export const buildBooking = (
  context: BusinessContext,
  { pricingRules, resolveServices }: Catalogue,
  issues: IssueLog,
  resolved: ResolvedEntry,
  current?: StoredBooking,
): BookingRecord | null => {
  const { entry, clientId, clientName, start, end } = resolved
  const { row, input } = entry
  const initialIssueCount = issues.count
  const base = current ?? createDefaults(context, resolved)
  const { status = base.status, billingPeriod, autoRenew, billedThrough } = input
  const lineContext = { pricingRules, issues, status, start, currentLines: base.items }
  // A date that only repeats the agreed one follows its correction.
  const getActualDate = (actualDate: IsoDate | null, key: 'start' | 'end'): IsoDate =>
    actualDate && actualDate !== base[key] ? actualDate : getEarlierDate(resolved[key], context.today)
  const booking: BookingRecord = {
    ...base,
    clientId,
    clientName,
    start,
    end,
    status,
    items: resolved.lines.map((line) => buildItemLine(line, lineContext)),
    services: resolveServices(entry, base.services),
    pickupDate: status === 'active' || status === 'completed' ? getActualDate(base.pickupDate, 'start') : null,
    returnDate: status === 'completed' ? getActualDate(base.returnDate, 'end') : null,
    pickupTime: input.pickupTime ?? base.pickupTime,
    returnTime: input.returnTime ?? base.returnTime,
    notes: input.notes ?? base.notes,
    internalNotes: input.internalNotes ?? base.internalNotes,
  }
  Object.assign(
    booking,
    resolveBillingOptions(
      { billingPeriod, autoRenew, billedThrough, discount: entry.lines[0]?.input.data?.discount },
      base,
    ),
  )

  findTermsIssues(booking).forEach((issue) =>
    issues.add(row, { ...issue, path: issue.path === 'items' ? 'item' : issue.path }),
  )
  for (const [path, message] of Object.entries(current ? findEditViolations(current, booking) : {})) {
    if (message) {
      issues.add(row, { path, code: 'read_only', reason: 'booking_fixed', message })
    }
  }
  if (issues.count > initialIssueCount) {
    return null
  }
  const changeRequest = isBookingClosed(booking)
    ? { pendingChange: null, changeRejection: null }
    : current && { pendingChange: rebasePendingChange(current, booking) }
  return Object.assign(booking, deriveBillingState(booking, current), changeRequest)
}
