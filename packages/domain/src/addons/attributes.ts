import type { Addon, ItemField } from './addon'

export type ItemAttributes = Record<string, string>

const VALUE_PATTERNS = {
  text: /^/,
  integer: /^\d{1,13}$/,
  year: /^(1[89]|2[01])\d\d$/,
  decimal: /^\d{1,13}(\.\d+)?$/,
  boolean: /^(true|false)$/,
}

/** An empty value is valid for every field, and means that the attribute is not set. */
export const isValidAttribute = (field: ItemField, value: string): boolean =>
  value === '' || (field.type === 'choice' ? field.options.includes(value) : VALUE_PATTERNS[field.type].test(value))

/** Applies `update` to `stored`. An empty value removes its key; choices and booleans are stored in lower case. */
export const mergeAttributes = (addon: Addon, stored: ItemAttributes, update: ItemAttributes): ItemAttributes => {
  const isEnumerated = (key: string): boolean =>
    addon.itemFields.some((field) => field.key === key && (field.type === 'choice' || field.type === 'boolean'))
  return Object.fromEntries(
    Object.entries({ ...stored, ...update })
      .filter(([, value]) => value !== '')
      .map(([key, value]) => [key, value !== stored[key] && isEnumerated(key) ? value.toLowerCase() : value]),
  )
}

/** Returns the add-on fields with an invalid value in `attrs`. A `stored` value may predate the add-on, and passes. */
export const listInvalidAttributes = (addon: Addon, stored: ItemAttributes, attrs: ItemAttributes): ItemField[] =>
  addon.itemFields.filter(
    (field) => attrs[field.key] !== stored[field.key] && !isValidAttribute(field, attrs[field.key] ?? ''),
  )

/** Returns what distinguishes an item from others of its name: the add-on's identifier, or else its code. */
export const getItemIdentifier = (
  { identifierKey }: Addon,
  { attrs, code }: { attrs: ItemAttributes; code: string | null },
): string | null => (identifierKey && attrs[identifierKey]) || code
