import { expect, test } from '@jest/globals'
import type { BillingPeriod } from '@rentlark/domain'
import { loadTranslator } from '@rentlark/lang'
import { createAgreedPriceNotice } from '../src/features/bookings/agreed-price-notice'

const createTerms = (end: string, priceOverride: number | null = 20_000) => ({
  start: '2031-03-01',
  end,
  items: [{ itemId: 'van', priceOverride }],
})

test.each<[BillingPeriod, ReturnType<typeof createTerms>, string[] | undefined]>([
  ['once', createTerms('2031-03-07'), ['It was agreed for 4 days, and would now cover 6 days.']],
  ['once', createTerms('2031-03-07', 30_000), undefined],
  ['once', createTerms('2031-03-07', null), undefined],
  ['once', createTerms('2031-03-05'), undefined],
  ['once', createTerms('incomplete'), undefined],
  ['week', createTerms('2031-03-07'), undefined],
])('a 4-day booking billed %s and changed to %j has the warning %j', async (billingPeriod, terms, expected) => {
  const { t } = await loadTranslator('en')

  expect(createAgreedPriceNotice(t, { ...createTerms('2031-03-05'), billingPeriod }, terms)?.lines).toEqual(expected)
})
