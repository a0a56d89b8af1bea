import type { IsoDate } from '@rentlark/domain'
import { createFieldError } from '../errors'

// Constructing a format takes longer than a simple query.
const dateFormats = new Map<string, Intl.DateTimeFormat>()

// Swedish dates are YYYY-MM-DD.
const createDateFormat = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' })

/** Returns the calendar date of `instant` in `timeZone`. */
export const getLocalDate = (instant: number, timeZone: string): IsoDate => {
  const dateFormat = dateFormats.get(timeZone) ?? createDateFormat(timeZone)
  dateFormats.set(timeZone, dateFormat)
  return dateFormat.format(instant)
}

/** Returns an instant whose calendar date in `timeZone` is `date`. */
export const getInstantOnDate = (date: IsoDate, timeZone: string): number => {
  const noon = Date.parse(`${date}T12:00:00Z`)
  // From UTC+12 eastwards, noon UTC is on the next day.
  return getLocalDate(noon, timeZone) === date ? noon : Date.parse(date)
}

/** Returns the date of `instant` at UTC+14. No business has a later one. */
export const getLatestLocalDate = (instant: number): IsoDate => getLocalDate(instant, 'Pacific/Kiritimati')

const isTimeZoneName = (timeZone: string): boolean => {
  try {
    // Node 22 and later also accept an offset such as +01:00.
    return /^[a-z]/i.test(createDateFormat(timeZone).resolvedOptions().timeZone)
  } catch {
    return false
  }
}

export const assertTimeZone = (timeZone: string): void => {
  if (!isTimeZoneName(timeZone)) {
    throw createFieldError('timeZone', 'invalid', 'value must be an IANA time zone name, such as Europe/Berlin')
  }
}
