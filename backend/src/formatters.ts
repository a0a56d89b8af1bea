import { createFormatter, type Formatter } from '@rentlark/domain'
import type { Language } from '@rentlark/lang'
import { LRUCache } from 'lru-cache'

/** For the languages whose default region is outside Europe. */
const EURO_LOCALES: Partial<Record<Language, string>> = { en: 'en-IE', pt: 'pt-PT' }

const formatters = new LRUCache<string, Formatter>({ max: 50 })

/**
 * Returns the variant of `language` for the country of `currency`, whose code starts with the country's: en-GB for GBP.
 * `Intl` ignores a region for which it has no variant.
 */
export const getBusinessLocale = (currency: string, language: Language): string =>
  currency === 'EUR' ? (EURO_LOCALES[language] ?? language) : `${language}-${currency.slice(0, 2)}`

/** The formats of mail, PDFs and feeds. Memoized: `Intl` formats are slow to construct, and hold memory outside the heap. */
export const getFormatter = (currency: string, language: Language): Formatter => {
  const key = `${currency} ${language}`
  const formatter = formatters.get(key) ?? createFormatter(currency, getBusinessLocale(currency, language))
  formatters.set(key, formatter)
  return formatter
}
