import { formatIsoDate, type DateRange, type IsoDate } from './dates'
import { createAmountFormatter, formatAmountInput, getCurrencySymbol } from './money'
import { formatDecimalInput } from './numbers'
import { PERCENT_DIGIT_COUNT } from './percentages'

/** Formats values for one locale and currency, in the apps and in mail. */
export interface Formatter {
  currencySymbol: string
  /** `amount` is in minor units. */
  formatAmount: (amount: number) => string
  formatNumber: (value: number) => string
  /** 8.875 gives "8.875%". */
  formatPercent: (percent: number) => string
  formatDate: (date: IsoDate) => string
  formatDateRange: (range: DateRange) => string
  /** `time` is `HH:MM`. */
  formatTime: (time: string) => string
  /** `instant` is in epoch milliseconds, and is shown in the host's time zone. */
  formatDateTime: (instant: number) => string
  /** Like `formatDateTime`, without the time. */
  formatInstantDate: (instant: number) => string
  /** Returns the initial text of an amount field. */
  formatAmountInput: (amount: number | null | undefined) => string
  /** Returns the initial text of a number field. */
  formatNumberInput: (value: number | null | undefined) => string
}

// Hermes has no `DateTimeFormat.formatRange`.
const RANGE_SEPARATORS: Record<string, string> = { ja: '～', zh: '至' }

export const createFormatter = (currency: string, locale: string): Formatter => {
  // Date.parse reads an IsoDate as UTC midnight.
  const dayOptions = { day: 'numeric', month: 'short', timeZone: 'UTC' } as const
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions)
  const dateFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' })
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  })
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' })
  const numberFormat = new Intl.NumberFormat(locale)
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: PERCENT_DIGIT_COUNT })
  const formatDate = (date: IsoDate): string => dateFormat.format(Date.parse(date))
  const rangeSeparator = RANGE_SEPARATORS[locale.slice(0, 2)] ?? ' – '

  const formatDateRange = ({ start, end }: DateRange): string => {
    const year = start.slice(0, 4)
    if (start === end) {
      return formatDate(start)
    }
    if (!end.startsWith(year)) {
      return `${formatDate(start)}${rangeSeparator}${formatDate(end)}`
    }
    return formatDate(start).startsWith(year)
      ? `${formatDate(start)}${rangeSeparator}${dayFormat.format(Date.parse(end))}`
      : `${dayFormat.format(Date.parse(start))}${rangeSeparator}${formatDate(end)}`
  }

  return {
    currencySymbol: getCurrencySymbol(currency, locale),
    formatAmount: createAmountFormatter(currency, locale),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatDate,
    formatDateRange,
    formatTime: (time) => timeFormat.format(Date.parse(`1970-01-01T${time}Z`)),
    formatDateTime: (instant) => dateTimeFormat.format(instant),
    formatInstantDate: (instant) => formatDate(formatIsoDate(new Date(instant))),
    formatAmountInput: (amount) => (typeof amount === 'number' ? formatAmountInput(amount, currency, locale) : ''),
    formatNumberInput: (value) => (typeof value === 'number' ? formatDecimalInput(value, locale) : ''),
  }
}
