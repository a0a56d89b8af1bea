import type { EndpointOutput } from '@rentlark/contract'
import {
  ADDONS,
  assertTermsAllowed,
  copyItemPrices,
  deriveBillingState,
  findTermsIssues,
  getItemIdentifier,
  isExtension,
  resolveBillingOptions,
  resolveLineTax,
  type BillingOptions,
  type BillingState,
  type DateRange,
} from '@rentlark/domain'
import type { MemberContext } from '../handler'
import { assertNoIssues, getRecord } from '../records'
import { createId, type StoredBooking } from '../store'
import { PRICING_RULES } from './catalogue'
import { assertClientEligible } from './memberships'

type Selection = EndpointOutput<'updateBooking', 'body'>
type Lines = Pick<StoredBooking, 'items' | 'services'>
type PricedTerms = DateRange & Lines & BillingOptions & BillingState

/** A line that `current` already has keeps its id and its prices. */
export const resolveLines = (
  context: MemberContext,
  selection: Selection,
  current: Lines = { items: [], services: [] },
): Lines => {
  const selectedItems: NonNullable<Selection['items']> =
    selection.items ?? (selection.itemId ? [{ itemId: selection.itemId, qty: 1 }] : current.items)
  assertNoIssues(
    selectedItems.length > 0
      ? []
      : [{ path: 'items', code: 'required', message: 'either items or itemId is required' }],
  )
  return {
    items: selectedItems.map((selected) => {
      const item = getRecord(context, 'items', selected.itemId)
      const identifier = getItemIdentifier(ADDONS[context.business.industryAddon], item)
      const storedLine = current.items.find(({ itemId }) => itemId === item.id)
      return {
        id: createId(),
        name: item.name,
        identifier,
        swapDate: null,
        ...copyItemPrices(item, PRICING_RULES),
        ...storedLine,
        ...selected,
      }
    }),
    services: (selection.services ?? current.services).map((selected) => ({
      ...getRecord(context, 'services', selected.serviceId),
      ...resolveLineTax(PRICING_RULES, null),
      id: createId(),
      ...current.services.find(({ serviceId }) => serviceId === selected.serviceId),
      ...selected,
    })),
  }
}

export const priceTerms = (
  revision: DateRange & Lines & Partial<BillingOptions>,
  booking?: StoredBooking,
): PricedTerms => {
  const { start, end, items, services } = revision
  const terms = { start, end, items, services, ...resolveBillingOptions(revision, booking) }
  assertNoIssues(findTermsIssues(terms))
  return { ...terms, ...deriveBillingState(terms, booking) }
}

export const reviseTerms = (
  context: MemberContext,
  booking: StoredBooking,
  revision: Partial<DateRange & Lines & BillingOptions>,
): PricedTerms => {
  const terms = priceTerms({ ...booking, ...revision }, booking)
  assertTermsAllowed(booking, terms)
  if (isExtension(booking, terms)) {
    assertClientEligible(context, booking.clientId)
  }
  return terms
}
