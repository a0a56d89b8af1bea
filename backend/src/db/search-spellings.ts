import { or, type SQL, type SQLWrapper } from 'drizzle-orm'
import { parsePhoneNumberFromString } from 'libphonenumber-js'
import { matchSearch } from './conditions'

const MIN_PHONE_DIGIT_COUNT = 4
// The digits before these can be a trunk prefix, or a country code that was typed without its plus sign.
const SUBSCRIBER_DIGIT_COUNT = 9

// \p{Cf} covers the direction marks that contact apps add to a copied number.
const PHONE_PATTERN = /^[\d\s+()./\p{Pd}\p{Cf}]+$/u

/** Returns the digits that the national and the international form of a typed phone number share. */
const extractPhoneDigits = (search: string): string | undefined => {
  if (!PHONE_PATTERN.test(search)) {
    return undefined
  }
  const number = search.replace(/[^\d+]/g, '').replace(/^00/, '+')
  const nationalNumber = parsePhoneNumberFromString(number)?.nationalNumber ?? number.slice(-SUBSCRIBER_DIGIT_COUNT)
  const digits = nationalNumber.replace(/^0+/, '')
  return digits.length >= MIN_PHONE_DIGIT_COUNT ? digits : undefined
}

/** Returns a registration, code or invoice number without its separators, a form that search columns also hold. */
export const compactIdentifier = (search: string): string =>
  /\d/.test(search) ? search.replace(/[\s\p{Pd}]/gu, '') : search

const matchSpellings = (searchText: SQLWrapper, ...spellings: (string | undefined)[]): SQL | undefined =>
  or(...[...new Set(spellings)].map((spelling) => matchSearch(searchText, spelling)))

/** Like `matchSearch`, and also finds a phone number in any spelling. */
export const matchPhoneSearch = (searchText: SQLWrapper, search = ''): SQL | undefined =>
  matchSpellings(searchText, search, extractPhoneDigits(search))

/** Like `matchSearch`, and also finds an identifier with or without its spaces and hyphens. */
export const matchIdentifierSearch = (searchText: SQLWrapper, search = ''): SQL | undefined =>
  matchSpellings(searchText, search, compactIdentifier(search))
