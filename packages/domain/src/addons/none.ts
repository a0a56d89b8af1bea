import type { Addon } from './addon'

export const none: Addon = {
  itemFields: [],
  identifierKey: null,
  meterKey: null,
  requiredDocTypes: [],
  checklist: ['condition', 'completeness', 'cleanliness'],
  chargeKinds: ['cleaning', 'damage', 'late', 'other'],
  hasStock: false,
  hasCertificates: false,
}
