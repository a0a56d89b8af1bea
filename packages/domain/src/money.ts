import * as currencies from 'dinero.js/currencies'
import { getDecimalSeparator, parseScaledInteger } from './numbers'

const CURRENCY_DIGITS = new Map<string, number>(
  // dinero.js lists MGA and MRU in base 5; ISO 4217 gives both 2 decimals.
  Object.values(currencies).map(({ code, base, exponent }) => [code, base === 10 ? exponent : 2]),
)

/** The ISO 4217 currency codes. */
export const CURRENCY_CODES: readonly string[] = [...CURRENCY_DIGITS.keys()]

/** Returns the ISO 4217 decimal count of `currency`, which differs from Intl's for HUF, IDR and IQD. */
export const getCurrencyDigits = (currency: string): number => {
  const digitCount = CURRENCY_DIGITS.get(currency)
  if (digitCount === undefined) {
    throw new RangeError(`currency ${currency} is not an ISO 4217 code`)
  }
  return digitCount
}

/** Returns a function that formats minor units of `currency` for display. */
export const createAmountFormatter = (currency: string, locale: string): ((amount: number) => string) => {
  const digitCount = getCurrencyDigits(currency)
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  })
  return (amount) => numberFormat.format(amount / 10 ** digitCount)
}

/** Returns the sign of `currency` in `locale`, such as "€" or "US$". */
export const getCurrencySymbol = (currency: string, locale: string): string =>
  createAmountFormatter(
    currency,
    locale,
  )(0)
    .replace(/0([.,]0+)?/, '')
    .trim()

/** Parses an amount typed in major units into minor units. Returns null if `text` is not an amount of `currency`. */
export const parseAmount = (text: string, currency: string, locale: string): number | null => {
  const number = text
    .replace(new RegExp(currency, 'i'), '')
    .replace(getCurrencySymbol(currency, locale), '')
    .replace(/^\s*\p{Sc}|[\p{Sc}円元]\s*$/u, '')
  return parseScaledInteger(number, getCurrencyDigits(currency), locale)
}

/** Returns minor units as the text of an input field, which `parseAmount` reads back. */
export const formatAmountInput = (amount: number, currency: string, locale: string): string => {
  const digitCount = getCurrencyDigits(currency)
  return (amount / 10 ** digitCount).toFixed(digitCount).replace('.', getDecimalSeparator(locale))
}
