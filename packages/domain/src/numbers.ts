const GROUP_SPACES = /[\s'’]/g
// Digit groups of three, or of two before the last as in 1,23,456.
const GROUPED_INTEGER = /^(?:[1-9]\d{0,2}(?:[.,]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})$/

/** Returns "." or "," as used by `locale`. */
export const getDecimalSeparator = (locale: string): string => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.')

/** Splits a typed non-negative number into its integer and fraction digits. */
const splitDigits = (text: string, locale: string): [string, string] | null => {
  // Chinese and Japanese keyboards type "。" and "、" on the full stop and comma keys.
  const compact = text.normalize('NFKC').replace(GROUP_SPACES, '').replace(/。/g, '.').replace(/、/g, ',')
  const separators = compact.match(/[.,]/g) ?? []
  const isUniform = separators.every((separator) => separator === separators[0])
  // Only "1,234" and "1.234" fit both readings, and the locale decides those.
  if (
    isUniform &&
    GROUPED_INTEGER.test(compact) &&
    (separators.length > 1 || separators[0] !== getDecimalSeparator(locale))
  ) {
    return [compact.replace(/[.,]/g, ''), '']
  }
  const [, integer = '', separator, fraction = ''] = /^([\d.,]*?)(?:([.,])(\d*))?$/.exec(compact) ?? []
  const isValidInteger = /^\d*$/.test(integer) || (GROUPED_INTEGER.test(integer) && !integer.includes(separator ?? ''))
  return isValidInteger && (integer || fraction) ? [integer.replace(/[.,]/g, ''), fraction] : null
}

/**
 * Parses a typed non-negative number into an integer scaled by `10 ** fractionDigitCount`, without floating-point
 * arithmetic. Returns null if `text` is not a number or has more significant fraction digits.
 */
export const parseScaledInteger = (text: string, fractionDigitCount: number, locale: string): number | null => {
  const digits = splitDigits(text, locale)
  if (!digits) {
    return null
  }
  const fraction = digits[1].replace(/0+$/, '')
  return fraction.length > fractionDigitCount ? null : Number(digits[0] + fraction.padEnd(fractionDigitCount, '0'))
}

/** Parses a typed non-negative number such as `1.234,5`. Returns null if `text` is not a number. */
export const parseDecimal = (text: string, locale: string): number | null => {
  const digits = splitDigits(text, locale)
  return digits && Number(`0${digits[0]}.${digits[1]}0`)
}

/** Returns `value` as the text of an input field, which `parseDecimal` reads back. */
export const formatDecimalInput = (value: number, locale: string): string =>
  String(value).replace('.', getDecimalSeparator(locale))
