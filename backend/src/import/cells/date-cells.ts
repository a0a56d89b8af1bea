import { dateSchema, type ColumnFormat } from '@rentlark/contract'
import { addDays, type IsoDate } from '@rentlark/domain'
import type { Cell } from '../files/sheet'
import { MONTH_NUMBERS, normalizeName } from '../vocabulary'
import type { CellReader } from './cell-reader'

const EXCEL_EPOCH = '1899-12-30'
const MAX_DATE_LENGTH = 80
const TIME_SUFFIX = /(?:T|,?\s+(?:\p{L}{2}\s+)?)\d{1,2}:\d{2}.*$/u
const TIME = /^(?:\S+[T ])?(\d{1,2})(?:[:.](\d{2})(?::\d{2})?)?\s*(?:([ap])\.?m\.?|h|uhr)?$/i

/** The year, month and day as written. */
type DateParts = (string | undefined)[]

/** Returns the numbers of a date, and the month that it names. Other words, such as a weekday, are ignored. */
const splitDate = (text: string): { numbers: string[]; namedMonth: number | undefined; hasTwoOrders: boolean } => {
  const date = text.length <= MAX_DATE_LENGTH ? text.normalize('NFKC').replace(TIME_SUFFIX, '') : ''
  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.match(/\d+/g) ?? []
  // A weekday comes before the month, and "mar." is also Tuesday in French, Spanish and Italian.
  const namedMonth = date
    .match(/\p{L}+/gu)
    ?.map((word) => MONTH_NUMBERS.get(normalizeName(word)))
    .findLast(Boolean)
  // No region writes the month first with dots.
  const hasTwoOrders = !namedMonth && numbers.length === 3 && numbers[0]?.length !== 4 && !/\d\./.test(date)
  return { numbers, namedMonth, hasTwoOrders }
}

const orderParts = (text: string, format: ColumnFormat | undefined): DateParts => {
  const { numbers, namedMonth, hasTwoOrders } = splitDate(text)
  const parts = namedMonth ? numbers.toSpliced(1, 0, String(namedMonth)) : numbers
  const [first, second, third] = parts.length === 3 ? parts : []
  if (first?.length === 4) {
    return [first, second, third]
  }
  return hasTwoOrders && format === 'month_first' ? [third, first, second] : [third, second, first]
}

/** A two-digit year is the latest such year up to `lastYear`. */
export const createDateReader = (lastYear: number): CellReader => {
  const parseCell = (cell: Cell, format?: ColumnFormat): IsoDate | null => {
    const text = String(cell)
    // A date cell that lost its format shows the count of days since Excel's epoch.
    if (/^\d{5}([.,]\d+)?$/.test(text)) {
      return addDays(EXCEL_EPOCH, parseInt(text))
    }
    const [year = '', month = '', day = ''] = orderParts(text, format)
    const fullYear = year.length === 2 ? lastYear - ((lastYear - Number(year)) % 100) : year
    return dateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null
  }

  const detectFormat = (text: string): ColumnFormat | 'ambiguous' | undefined => {
    const dayFirstDate = parseCell(text, 'day_first')
    const monthFirstDate = parseCell(text, 'month_first')
    if (dayFirstDate === monthFirstDate) {
      return undefined
    }
    const onlyFormat = dayFirstDate ? 'day_first' : 'month_first'
    return dayFirstDate && monthFirstDate ? 'ambiguous' : onlyFormat
  }

  return {
    parseCell,
    failure: {
      code: 'invalid_date',
      message: 'value must be a date from 1900 to 2200, in the day-month order of its column',
    },
    ambiguity: { formats: ['day_first', 'month_first'], detectFormat, getReading: parseCell },
  }
}

/** Returns `HH:MM`. */
export const TIME_READER: CellReader = {
  parseCell: (cell) => {
    const [, hour, minute = '00', meridiem] = (typeof cell === 'string' && TIME.exec(cell)) || []
    const dayHour = meridiem ? (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hour)
    return hour ? `${String(dayHour).padStart(2, '0')}:${minute}` : null
  },
  failure: { code: 'invalid', message: 'value must be a time of day, such as 14:30' },
}
