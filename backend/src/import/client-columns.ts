import type { ImportRow } from './table'

type Values = ImportRow['values']

const EAST_ASIAN_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u

const isEastAsian = (value: unknown): value is string => typeof value === 'string' && EAST_ASIAN_SCRIPT.test(value)

const joinParts = (separator: string, parts: unknown[]): string | undefined =>
  parts.filter(Boolean).join(separator) || undefined

/** `name` is the family name, or the whole name. */
const joinName = ({ firstName, name }: Values): unknown => {
  if (isEastAsian(firstName) && isEastAsian(name)) {
    // Chinese family names have one character, with rare exceptions, and no space follows them.
    const separator = [...name].length === 1 ? '' : ' '
    return name !== firstName && name.endsWith(firstName) ? name : joinParts(separator, [name, firstName])
  }
  return name && ` ${name} `.includes(` ${firstName} `) ? name : joinParts(' ', [firstName, name])
}

/** A Chinese or Japanese address starts with its largest unit. */
const joinAddress = ({ address, houseNumber, addressLine2, postcode, city, country }: Values): string | undefined =>
  joinParts(
    '\n',
    isEastAsian(address)
      ? [country, postcode, joinParts('', [!address.includes(`${city}`) && city, address, houseNumber]), addressLine2]
      : [joinParts(' ', [address, houseNumber]), addressLine2, joinParts(' ', [postcode, city]), country],
  )

/** Joins the parts of a name and an address that the file has in separate columns. A company needs no contact. */
export const mergeClientColumns = (values: Values): object => ({
  ...values,
  name: joinName(values) ?? values.legalName,
  address: joinAddress(values),
})
