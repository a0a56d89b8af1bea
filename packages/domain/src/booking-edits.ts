import { isBookingClosed, type BookingState } from './bookings'
import type { DateRange } from './dates'
import { RuleError } from './errors'
import { calculateSubtotal, type BookingTerms } from './pricing'

/** The dates, the complete service list and the subtotal that a booking would have after approval. */
export interface ChangeRequest extends Pick<BookingTerms, 'start' | 'end' | 'services'> {
  id: string
  /** The item lines whose quantity changes, if any does. */
  quantities?: Line[]
  subtotal: number
  requestedAt: number
}

interface EditedBooking<Change> extends BookingState, BookingTerms {
  clientId: string
  pendingChange: Change | null
}

type BookingEdit = BookingTerms & { clientId: string }

type Line = { id: string; qty: number }

export const areLinesEqual = (first: Line[], second: Line[]): boolean =>
  first.length === second.length &&
  first.every(({ id, qty }, index) => id === second[index]?.id && qty === second[index].qty)

export const areRangesEqual = (first: DateRange, second: DateRange): boolean =>
  first.start === second.start && first.end === second.end

export const areTermsEqual = (first: BookingTerms, second: BookingTerms): boolean =>
  areRangesEqual(first, second) &&
  areLinesEqual(first.items, second.items) &&
  areLinesEqual(first.services, second.services) &&
  first.items.every(({ priceOverride }, index) => priceOverride === second.items[index]?.priceOverride) &&
  first.billingPeriod === second.billingPeriod &&
  first.discount?.type === second.discount?.type &&
  first.discount?.value === second.discount?.value

/** Whether `range` has a day outside `currentRange`, which requires the eligibility check. */
export const isExtension = (currentRange: DateRange, range: DateRange): boolean =>
  range.start < currentRange.start || range.end > currentRange.end

export const isStartFixed = ({ status }: Pick<BookingState, 'status'>): boolean =>
  status !== 'requested' && status !== 'confirmed'

export const assertBookingOpen = (booking: BookingState): void => {
  if (isBookingClosed(booking)) {
    throw new RuleError('invalid_transition', `a booking in status ${booking.status} cannot be changed`)
  }
}

/**
 * Throws `invalid_transition` unless the booking's status allows `terms`. The only change to a closed booking is an
 * earlier `end` of a completed one, which corrects the price after an early return.
 */
export const assertTermsAllowed = (booking: BookingState & BookingTerms, terms: BookingTerms): void => {
  const isShortened = booking.status === 'completed' && terms.end < booking.end
  if (!areTermsEqual(booking, isShortened ? { ...terms, end: booking.end } : terms)) {
    assertBookingOpen(booking)
  }
  if (isStartFixed(booking) && terms.start !== booking.start) {
    throw new RuleError('invalid_transition', `start ${booking.start} cannot change in status ${booking.status}`, {
      reason: 'start_fixed',
    })
  }
}

/** Invoices and reports name the client, so only a request that has none can move to another client. */
export const assertClientReplaceable = ({ status }: BookingState, hasInvoice: boolean): void => {
  if (status !== 'requested' || hasInvoice) {
    throw new RuleError('invalid_transition', 'clientId can change only on a requested booking with no invoice', {
      reason: 'client_fixed',
    })
  }
}

/** Returns the lines of `items` that `requests` give another quantity, or undefined if there are none. */
export const listQuantityChanges = (
  items: (Line & { itemId: string; name: string })[],
  requests: { itemId: string; qty: number }[] = [],
): (Line & { name: string })[] | undefined => {
  const changes = requests.flatMap(({ itemId, qty }) => {
    const line = items.find((item) => item.itemId === itemId)
    if (!line) {
      throw new RuleError('stale_change', `quantities names itemId ${itemId}, which the booking does not have`)
    }
    return line.qty === qty ? [] : { id: line.id, name: line.name, qty }
  })
  return changes.length > 0 ? changes : undefined
}

export const applyQuantities = <Item extends Line>(items: Item[], quantities: Line[] = []): Item[] =>
  items.map((item) => ({ ...item, qty: (quantities.find(({ id }) => id === item.id) ?? item).qty }))

/**
 * Returns the pending change after a manager's edit. An edit of the client, or of anything that the change sets,
 * discards it, because its approval would undo the edit. Any other edit keeps it, at the price of the new items.
 */
export const rebasePendingChange = <Change extends ChangeRequest>(
  booking: EditedBooking<Change>,
  edit: BookingEdit,
): Change | null => {
  const change = booking.pendingChange
  const isKept =
    booking.clientId === edit.clientId &&
    areRangesEqual(booking, edit) &&
    areLinesEqual(booking.services, edit.services) &&
    (!change?.quantities || areLinesEqual(booking.items, edit.items))
  if (!change || !isKept) {
    return null
  }
  const items = applyQuantities(edit.items, change.quantities)
  return { ...change, subtotal: calculateSubtotal({ ...edit, ...change, items }) }
}

/** Returns the pending change. Throws `stale_change` if there is none, or if it is not `changeId`. */
export const requirePendingChange = <Change extends ChangeRequest>(
  booking: EditedBooking<Change>,
  changeId?: string,
): Change => {
  assertBookingOpen(booking)
  const change = booking.pendingChange
  if (!change) {
    throw new RuleError('stale_change', 'the booking has no pending change')
  }
  if (changeId && changeId !== change.id) {
    throw new RuleError('stale_change', `changeId ${changeId} was replaced by changeId ${change.id}`)
  }
  return change
}
