import type { ColumnFormat } from '@rentlark/contract'
import { getCurrencyDigits, parseDecimal, parseScaledInteger } from '@rentlark/domain'
import { LANGUAGES } from '@rentlark/lang'
import type { Cell } from '../files/sheet'
import { normalizeName } from '../vocabulary'
import type { CellReader } from './cell-reader'

const COUNT_UNITS = ['km', 'mi', 'miles', 'h', 'x', 'pcs', 'stk', 'stuck']
// The digits with their separators, between any signs or units.
const NUMBER_PARTS =
  /^((?:[\p{L}\p{Sc}\s+]|(?<=\p{L})\.)*)([\d.,](?:[\d.,'’\s]*[\d.,])?)((?:[\p{L}\p{Sc}\s]|(?<=\p{L})\.)*)$/u
const MAX_NUMBER_LENGTH = 60

/** Returns the number of text such as "4.950E+01". In "1.23E+11", a spreadsheet has dropped digits, so it stays text. */
const expandExponent = (cell: Cell): Cell => {
  const [text, fraction = '', exponent] = /^\d[.,](\d+)e([+-]?\d+)$/i.exec(String(cell)) ?? []
  return text && Number(exponent) <= fraction.length ? Number(text.replace(',', '.')) : cell
}

/** Returns a locale that has the decimal separator of `format`. */
const getLocale = (format: ColumnFormat | undefined): string => (format === 'decimal_comma' ? 'de' : 'en')

/** `digitCount` is the scale of an integer result, or null for a decimal number. `units` are normalized. */
const createReader = (
  digitCount: number | null,
  units: string[],
): CellReader & Required<Pick<CellReader, 'ambiguity'>> => {
  // Letters that touch a currency sign are part of it, as in "US$".
  const isUnit = (text: string): boolean =>
    ['', ...units].includes(normalizeName(text.replace(/[A-Z]{0,2}\p{Sc}/u, '')))

  /** Returns an empty string if `text` has anything but a number and known units. */
  const removeUnits = (text: string): string => {
    // "12,–" is a whole amount.
    const match =
      text.length <= MAX_NUMBER_LENGTH &&
      NUMBER_PARTS.exec(text.normalize('NFKC').replace(/(?<=\d)[.,][-–—]+(?!\d)/, ''))
    const [, prefix = '', digits = '', suffix = ''] = match || []
    return isUnit(prefix) && isUnit(suffix) ? digits : ''
  }

  const getReading = (text: string, format: ColumnFormat): number | null =>
    parseDecimal(removeUnits(text), getLocale(format))

  const detectFormat = (text: string): ColumnFormat | 'ambiguous' | undefined => {
    const [lastSeparator, previousSeparator] = removeUnits(text).match(/[.,]/g)?.reverse() ?? []
    const reading = lastSeparator ? getReading(text, 'decimal_point') : null
    if (reading === null) {
      return undefined
    }
    if (reading !== getReading(text, 'decimal_comma')) {
      return 'ambiguous'
    }
    // A separator that occurs twice groups the digits.
    return (lastSeparator === '.') === (lastSeparator !== previousSeparator) ? 'decimal_point' : 'decimal_comma'
  }

  return {
    parseCell: (rawCell, format) => {
      const cell = expandExponent(rawCell)
      const [text, locale] =
        typeof cell === 'number' ? [String(cell), getLocale('decimal_point')] : [removeUnits(cell), getLocale(format)]
      return digitCount === null ? parseDecimal(text, locale) : parseScaledInteger(text, digitCount, locale)
    },
    failure: {
      code: 'invalid_number',
      message: `value must be a number of 0 or more${digitCount === null ? '' : ` with at most ${digitCount} decimal places`}`,
    },
    ambiguity: { formats: ['decimal_point', 'decimal_comma'], detectFormat, getReading },
  }
}

/** A whole number has no fraction, so "1,200" fits only one reading. `isFraction` tells which groups can be one. */
const createWholeNumberReader = (units: string[], isFraction: (text: string) => boolean): CellReader => {
  const { ambiguity, ...reader } = createReader(0, units)
  const detectFormat: typeof ambiguity.detectFormat = (text) => {
    const format = ambiguity.detectFormat(text)
    const groupingFormat = /\d,\d/.test(text) ? 'decimal_point' : 'decimal_comma'
    return format === 'ambiguous' && !isFraction(text) ? groupingFormat : format
  }
  return { ...reader, ambiguity: { ...ambiguity, detectFormat } }
}

const listCurrencyNames = (currency: string): string[] =>
  LANGUAGES.flatMap((language) =>
    (['code', 'symbol', 'narrowSymbol', 'name'] as const).flatMap((currencyDisplay) =>
      new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay })
        .formatToParts(1)
        .flatMap(({ type, value }) => (type === 'currency' ? normalizeName(value) : [])),
    ),
  )

/** Reads major units, and returns minor units. */
export const createAmountReader = (currency: string): CellReader => {
  const digitCount = getCurrencyDigits(currency)
  const units = listCurrencyNames(currency)
  return digitCount === 0 ? createWholeNumberReader(units, () => false) : createReader(digitCount, units)
}

/** Stock programs write a quantity of one as "1.000". */
export const createIntegerReader = (): CellReader =>
  createWholeNumberReader(COUNT_UNITS, (text) => /[.,]000/.test(text))

export const createDecimalReader = (): CellReader => createReader(null, COUNT_UNITS)
