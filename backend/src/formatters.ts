import { createFormatter, type Formatter } from '@rentlark/domain'
import { LRUCache } from 'lru-cache'

const formatters = new LRUCache<string, Formatter>({ max: 50 })

/** `createFormatter`, memoized: its `Intl` formats are slow to construct, and hold memory outside the heap. */
export const getFormatter = (currency: string, locale: string): Formatter => {
  const key = `${currency} ${locale}`
  const formatter = formatters.get(key) ?? createFormatter(currency, locale)
  formatters.set(key, formatter)
  return formatter
}
