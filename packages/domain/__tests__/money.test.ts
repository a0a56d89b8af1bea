import { describe, expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  createAmountFormatter,
  formatAmountInput,
  formatDecimalInput,
  getCurrencyDigits,
  LIMITS,
  parseAmount,
  parseDecimal,
} from '../src'

describe('amounts', () => {
  test.each([
    ['JPY', 0],
    ['USD', 2],
    ['BHD', 3],
    ['HUF', 2],
    ['IDR', 2],
    ['IQD', 3],
    ['MGA', 2],
  ])('gives %s its %i ISO 4217 decimals', (currency, expectedCount) => {
    expect(getCurrencyDigits(currency)).toBe(expectedCount)
  })

  test('throws for an unknown currency', () => {
    expect(() => getCurrencyDigits('ABC')).toThrow('currency ABC is not an ISO 4217 code')
  })

  test.each([
    ['5000', 'JPY', 'en-US', 5000],
    ['5,000', 'JPY', 'en-US', 5000],
    ['５０００', 'JPY', 'en-US', 5000],
    ['19.99', 'USD', 'en-US', 1999],
    ['0.10', 'USD', 'en-US', 10],
    ['.5', 'USD', 'en-US', 50],
    ['12,50', 'EUR', 'de-DE', 1250],
    ['12,50', 'EUR', 'en-GB', 1250],
    ['12.50', 'EUR', 'de-DE', 1250],
    ['1,234.50', 'EUR', 'de-DE', 123_450],
    ['1.234,50', 'EUR', 'en-GB', 123_450],
    ['1 234,5', 'EUR', 'de-DE', 123_450],
    ['1.234', 'EUR', 'de-DE', 123_400],
    ['1.234', 'BHD', 'en-GB', 1234],
    ["1'234.50", 'CHF', 'de-CH', 123_450],
    ['1,23,456', 'INR', 'en-IN', 12_345_600],
    ['$ 50', 'USD', 'en-US', 5000],
    ['50 eur', 'EUR', 'de-DE', 5000],
  ])('parses "%s" in %s and locale %s as %i minor units', (text, currency, locale, expectedAmount) => {
    expect(parseAmount(text, currency, locale)).toBe(expectedAmount)
  })

  test.each(['', '.', 'abc', '-5', '1e3', '1.234', '1,2,3', '12.50.1'])('refuses "%s" as a USD amount', (text) => {
    expect(parseAmount(text, 'USD', 'en-US')).toBeNull()
  })

  test.each([
    [5000, 'JPY', 'en-US', '¥5,000'],
    [2029, 'USD', 'en-US', '$20.29'],
    [123_450, 'EUR', 'de-DE', '1.234,50\u00a0€'],
    [1234, 'IQD', 'en-US', 'IQD\u00a01.234'],
  ])('formats %i minor units of %s in locale %s', (amount, currency, locale, expectedText) => {
    expect(createAmountFormatter(currency, locale)(amount)).toBe(expectedText)
  })

  test('reads back every amount from its input text', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: LIMITS.amount }),
        fc.constantFrom('JPY', 'USD', 'BHD'),
        fc.constantFrom('en-US', 'de-DE', 'de-CH'),
        (amount, currency, locale) => {
          expect(parseAmount(formatAmountInput(amount, currency, locale), currency, locale)).toBe(amount)
        },
      ),
      { seed: 1 },
    )
  })
})

describe('decimal numbers', () => {
  test.each([
    ['1.234,5', 'en-US', 1234.5],
    ['48,200', 'en-US', 48_200],
    ['48,200', 'de-DE', 48.2],
    ['0,125', 'en-US', 0.125],
    ['12 km', 'en-US', null],
  ])('parses "%s" in locale %s as %s', (text, locale, expectedValue) => {
    expect(parseDecimal(text, locale)).toBe(expectedValue)
  })

  test('formats input text with the separator of the locale and no grouping', () => {
    expect(formatDecimalInput(48_200.5, 'de-DE')).toBe('48200,5')
  })
})
