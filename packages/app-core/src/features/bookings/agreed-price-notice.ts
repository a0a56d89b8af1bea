import { dateSchema, type Booking } from '@rentlark/contract'
import { countRentalDays, isRecurring, type DateRange } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import type { Notice } from '../..'

type PricedTerms = DateRange & { items: { itemId: string; priceOverride?: number | null }[] }

/** Warns when `terms` change the length of `booking` and keep a price that was agreed for the whole rental. */
export const createAgreedPriceNotice = (
  t: Translate,
  booking: PricedTerms & Pick<Booking, 'billingPeriod'>,
  terms: PricedTerms,
): Notice | null => {
  const keepsAgreedPrice = booking.items.some(
    ({ itemId, priceOverride }) =>
      priceOverride && terms.items.some((item) => item.itemId === itemId && item.priceOverride === priceOverride),
  )
  const hasValidDates = [terms.start, terms.end].every((date) => dateSchema.safeParse(date).success)
  if (!keepsAgreedPrice || !hasValidDates || isRecurring(booking)) {
    return null
  }
  const before = t('common.dayCount', { count: countRentalDays(booking) })
  const after = t('common.dayCount', { count: countRentalDays(terms) })
  return before === after
    ? null
    : {
        tone: 'warning',
        title: t('pricing.options.fixedPriceTitle'),
        lines: [t('pricing.options.fixedPriceHint', { before, after })],
      }
}
