import type { StandardDocumentType } from '../enums'
import type { ChargeKind } from '../pricing/terms'

/** One entry of an item's `attrs`. Values are strings: a number is `1234.5` and a boolean is `true` or `false`. */
export type ItemField =
  | { key: string; type: 'text' | 'integer' | 'year' | 'decimal' | 'boolean' }
  | { key: string; type: 'choice'; options: readonly string[] }

/** An industry's defaults. Field keys, options and checklist entries are also translation keys. */
export interface Addon {
  itemFields: readonly ItemField[]
  /** The item field that distinguishes items of the same name in lists and pickers. */
  identifierKey: string | null
  /** The item field that an inspection's reading updates. */
  meterKey: string | null
  requiredDocTypes: readonly StandardDocumentType[]
  checklist: readonly string[]
  /** The kinds that the charge form offers. The API accepts every kind. */
  chargeKinds: readonly ChargeKind[]
  /** Whether an item usually has many identical units, and a booking many items. */
  hasStock: boolean
  /** Whether an item usually has certificates or service intervals. */
  hasCertificates: boolean
}
