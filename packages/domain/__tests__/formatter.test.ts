import { expect, test } from '@jest/globals'
import { createFormatter } from '../src'

test.each([
  ['en-GB', '2031-03-01', '2031-03-01', '1 Mar 2031'],
  ['en-GB', '2031-03-01', '2031-04-04', '1 Mar – 4 Apr 2031'],
  ['en-GB', '2031-12-30', '2032-01-02', '30 Dec 2031 – 2 Jan 2032'],
  ['en-US', '2031-03-01', '2031-03-04', 'Mar 1 – Mar 4, 2031'],
  ['de-DE', '2031-03-01', '2031-03-04', '1. März – 4. März 2031'],
  ['fr', '2031-03-01', '2031-04-04', '1 mars – 4 avr. 2031'],
  ['zh', '2031-03-01', '2031-03-04', '2031年3月1日至3月4日'],
  ['ja-JP', '2031-12-30', '2032-01-02', '2031年12月30日～2032年1月2日'],
])('formats in locale %s the range from %s to %s', (locale, start, end, expectedText) => {
  expect(createFormatter('EUR', locale).formatDateRange({ start, end })).toBe(expectedText)
})

test('formats the text of input fields, where 0 is a value and null is empty', () => {
  const { currencySymbol, formatAmountInput, formatNumberInput, formatNumber } = createFormatter('EUR', 'de-DE')

  expect(currencySymbol).toBe('€')
  expect([123_450, 0, null].map(formatAmountInput)).toEqual(['1234,50', '0,00', ''])
  expect([1.5, 0, undefined].map(formatNumberInput)).toEqual(['1,5', '0', ''])
  expect(formatNumber(48_200.5)).toBe('48.200,5')
})
