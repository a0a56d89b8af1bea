/** Returns the `tel:` URI of a typed phone number, without separators or the trunk prefix of "+44 (0)20". */
export const buildPhoneUri = (phone: string): string =>
  `tel:${phone.replace(/^(\s*(?:\+|00)\s*\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`

/** Returns a `mailto:` URI in which `email` cannot add header fields. */
export const buildEmailUri = (email: string): string => `mailto:${encodeURIComponent(email).replace('%40', '@')}`
